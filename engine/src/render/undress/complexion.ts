import { mean, median, sum } from 'd3-array';
import {
  between,
  curveThrough,
  evenSteps,
  mix,
  SIDES,
  type Pair,
  type Point,
} from '../../geometry';
import { Region } from '../../person/reading';
import { faceColour, pixelsAround } from '../../pose/face';
import { meanColour, valueAt } from '../../raster';
import type { Body } from '../body/body';
import type { Limb } from '../body/limbs';
import { roundness, type Light } from '../light';
import type { Stage } from '../stage';

/** How the wearer's skin looks in this light. */
export interface Complexion {
  /** Red, green and blue. */
  tone: number[];
  /** Bare legs are often darker than the face and arms, which are nearer the light. */
  legTone: number[];
  /** A channel's brightness round a limb (`across`, from −1 to 1) where its form adds `relief`. */
  shadeAt: (across: number, relief: number, channel: number) => number;
}

const CHANNELS = [0, 1, 2];
const ACROSS = evenSteps(-0.86, 0.86, 9);
const STEPS = 64;

/** Light scatters under skin, so its shadows keep more red than blue. */
const SCATTER = [0.86, 1.06, 1.18];
const USUAL_TONE = [190, 145, 120];

/** Learns from any bare arms and legs, and otherwise goes by the face. */
export function readComplexion(stage: Stage, body: Body, light: Light): Complexion {
  const face = faceAndHands(stage);
  const [armSections, legSections] = [body.observedArms, body.legs].map(limbs =>
    sampleBareSections(stage, limbs)
      .map(colours => ({
        colours,
        tone: CHANNELS.map(channel => mean(colours, colour => colour[channel] + 1) ?? 1),
      }))
      .filter(({ tone }) => resembles(tone, 0, face)),
  );
  const sections = [...armSections, ...legSections];
  const seen = getConfidence(sections);

  const shades = CHANNELS.map(channel => {
    const lit = curveThrough(
      ACROSS.map((across, i) => [
        across,
        median(sections, ({ colours, tone }) => colours[i][channel] / tone[channel]) ?? 1,
      ]),
    );
    return Float32Array.from(evenSteps(-1, 1, 2 * STEPS + 1), across => {
      const usual = 1 + (roundness(light, across, 0.55) - 1) * SCATTER[channel];
      return mix(usual, lit(across) * (1 - 0.08 * across ** 8), 0.8 * seen);
    });
  });
  const blendTone = (prior: number[], samples: typeof sections, weight: number) =>
    prior.map((value, channel) =>
      mix(value, median(samples, ({ tone }) => tone[channel]) ?? 0, weight),
    );
  const tone = blendTone(face, sections, 0.7 * seen);
  return {
    tone,
    legTone: blendTone(
      tone.map(value => value * 0.95),
      legSections,
      getConfidence(legSections),
    ),
    shadeAt: (across, relief, channel) =>
      shades[channel][Math.round((across + 1) * STEPS)] + relief * SCATTER[channel],
  };
}

const getConfidence = ({ length }: unknown[]) => length / (length + 9);

/** Cheeks are redder than limbs, and a beard or a brim darkens them, so the hands have a say. */
function faceAndHands({ photo, pose, regions }: Stage): number[] {
  const face = faceColour(photo, pose) ?? USUAL_TONE;
  const hands = SIDES.flatMap(side =>
    pixelsAround(photo, between(pose.wrist[side], pose.knuckles[side], 0.5), 2),
  ).filter(pixel => regions.data[pixel] === Region.skin && resembles(photo.data, pixel * 4, face));
  const handColour = meanColour(photo, hands);
  // A hand in the shadow of a cuff gives the skin's hue, but not its brightness.
  const gain = Math.max(1, (0.85 * sum(face)) / (sum(handColour) + 1));
  const [red, green, blue] = handColour.map((value, channel) =>
    mix(face[channel], value * gain, hands.length / 110),
  );
  return [mix(red, green, 0.08), mix(green, red, 0.1), blue];
}

/** The colours across each stretch of bare limb, from left to right. */
function sampleBareSections({ photo, regions }: Stage, limbs: Pair<Limb>): Uint8ClampedArray[][] {
  const colourAt = ({ x, y }: Point) => {
    const at = (Math.round(y) * photo.width + Math.round(x)) * 4;
    return photo.data.subarray(at, at + 3);
  };
  return Object.values(limbs).flatMap(({ outer, inner }) =>
    outer.slice(0, -2).flatMap((point, i) => {
      const [left, right] = [point, inner[i]].sort((a, b) => a.x - b.x);
      const points = ACROSS.map(across => between(left, right, (across + 1) / 2));
      const bare = i > 5 && points.every(({ x, y }) => valueAt(regions, x, y) === Region.skin);
      return bare ? [points.map(colourAt)] : [];
    }),
  );
}

/** Whether the colour at `data[at]` is like a tone. Tattoos, deep shadow and most cloth are not. */
export function resembles(data: ArrayLike<number>, at: number, tone: readonly number[]): boolean {
  const total = data[at] + data[at + 1] + data[at + 2] + 1;
  const usual = tone[0] + tone[1] + tone[2] + 1;
  const redder = data[at] / total - tone[0] / usual;
  const bluer = data[at + 2] / total - tone[2] / usual;
  return Math.abs(redder) + Math.abs(bluer) < 0.14 && total > usual * 0.5 && total < usual * 1.6;
}
