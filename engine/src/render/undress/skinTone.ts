import { sort, sum } from 'd3-array';
import { between, mix, SIDES } from '../../geometry';
import { Region } from '../../person/reading';
import { pixelsAround } from '../../pose/face';
import { lumaAt, meanColour } from '../../raster';
import type { Body } from '../body/body';
import { sampleRegion } from '../regionColour';
import type { Stage } from '../stage';

const DEFAULT_TONE = [190, 145, 120];
/** The least that skin's red exceeds its green, and its green its blue, as ratios. */
const MIN_WARMTH = { redToGreen: 1.16, greenToBlue: 1.1 };

/** The lit skin of the face. Sunglasses, beards and nostrils are in its darker half. */
export function measureFaceTone(stage: Stage, { levels }: Body): number[] {
  const { photo } = stage;
  const pixels = sort(sampleRegion(stage, Region.skin, 0, levels.chin), pixel =>
    lumaAt(photo, pixel),
  );
  if (pixels.length < 10) return DEFAULT_TONE;
  const [red, green, blue] = meanColour(
    photo,
    pixels.slice(0.5 * pixels.length, 0.88 * pixels.length),
  );
  const warmGreen = Math.min(green, red / MIN_WARMTH.redToGreen);
  return [red, warmGreen, Math.min(blue, warmGreen / MIN_WARMTH.greenToBlue)];
}

/** A brim darkens the face and make-up tints it, so the hands are averaged in. */
export function blendWithHandTone({ photo, pose, regions }: Stage, face: number[]): number[] {
  const hands = SIDES.flatMap(side =>
    pixelsAround(photo, between(pose.wrist[side], pose.knuckles[side], 0.5), 2),
  ).filter(
    pixel => regions.data[pixel] === Region.skin && matchesSkinTone(photo.data, pixel * 4, face),
  );
  const handColour = meanColour(photo, hands);
  // A hand in the shadow of a cuff gives the skin's hue, but not its brightness.
  const gain = Math.max(1, (0.85 * sum(face)) / (sum(handColour) + 1));
  return handColour.map((value, channel) => mix(face[channel], value * gain, hands.length / 110));
}

/** Whether the RGB at `data[offset]` is close to `tone`. Tattoos, deep shadow and most cloth are not. */
export function matchesSkinTone(
  data: ArrayLike<number>,
  offset: number,
  tone: readonly number[],
): boolean {
  const total = data[offset] + data[offset + 1] + data[offset + 2] + 1;
  const toneTotal = tone[0] + tone[1] + tone[2] + 1;
  const redGap = data[offset] / total - tone[0] / toneTotal;
  const blueGap = data[offset + 2] / total - tone[2] / toneTotal;
  return (
    Math.abs(redGap) + Math.abs(blueGap) < 0.14 &&
    total > toneTotal * 0.5 &&
    total < toneTotal * 1.6
  );
}
