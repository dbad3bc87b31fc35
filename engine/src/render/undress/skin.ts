import { clamp, evenSteps, mix, smoothstep } from '../../geometry';
import { Region } from '../../person/reading';
import { faceColour, meanColour, type Rgb } from '../../pose/face';
import { blankMask, blankPicture, distanceTo, washOf, type Mask, type Picture } from '../../raster';
import { ripple, speckle } from '../noise';
import type { Stage } from '../stage';
import type { Wearer } from '../wearer';
import type { Flesh } from './figure';

/** Light scatters under skin, so its shadows keep more red than blue. */
const SHADE_BY_CHANNEL = [0.88, 1.06, 1.16];

const shaded = (shade: number, channel: number) => 1 + (shade - 1) * SHADE_BY_CHANNEL[channel];

/** The colour of the wearer's skin: the face's, moved toward that of any like skin on the body. */
export function readSkinTone({ photo, pose, regions }: Stage, face: Mask): Rgb {
  const skin = evenSteps(0, regions.data.length - 1, 12_000)
    .map(Math.round)
    .filter(pixel => regions.data[pixel] === Region.skin);
  const cheeks = faceColour(photo, pose) ?? meanColour(photo, skin);
  const onBody = skin.filter(pixel => face.data[pixel] === 0 && resembles(photo, pixel, cheeks));
  const share = onBody.length / (onBody.length + 60);
  const [red, green, blue] = meanColour(photo, onBody).map((value, i) =>
    mix(cheeks[i], value, share),
  );
  return [red, green, blue];
}

/** Rules out tattoos, straps, deep shadow and cloth that was misread as skin. */
function resembles({ data }: Picture, pixel: number, tone: Rgb): boolean {
  const total = data[pixel * 4] + data[pixel * 4 + 1] + data[pixel * 4 + 2] + 1;
  const usual = tone[0] + tone[1] + tone[2] + 1;
  const redder = data[pixel * 4] / total - tone[0] / usual;
  const bluer = data[pixel * 4 + 2] / total - tone[2] / usual;
  return Math.abs(redder) + Math.abs(bluer) < 0.11 && total > usual * 0.55 && total < usual * 1.6;
}

/** Old hems leave shadows on the skin beside them, which new skin fades out over. */
const BLEND_CM = { from: 0.5, to: 3 };

export interface SkinPatch {
  flesh: Flesh;
  /** How fully each pixel needs new skin. */
  bared: Mask;
  /** The real skin of the same limbs, which the new skin carries on from. */
  real: Mask;
}

export function paintSkin(
  target: Picture,
  wearer: Wearer,
  { flesh, bared, real }: SkinPatch,
): void {
  const { stage, body, light, skinTone } = wearer;
  const { photo } = stage;
  const { pixelsPerCm } = body;
  const [inset, shade] = [flesh.inset.data, flesh.shade.data];
  const fromBared = distanceTo(bared).data;

  const trusted = blankMask(photo);
  const unlit = blankPicture(photo);
  for (let pixel = 0; pixel < inset.length; pixel++) {
    if (real.data[pixel] === 0 || inset[pixel] < 0.4 * pixelsPerCm) continue;
    if (fromBared[pixel] < 1.3 * pixelsPerCm || !resembles(photo, pixel, skinTone)) continue;
    trusted.data[pixel] = 255;
    for (let channel = 0, at = pixel * 4; channel < 3; channel++, at++) {
      unlit.data[at] = photo.data[at] / shaded(shade[pixel], channel);
    }
  }
  const nearbyTone = washOf(unlit, trusted, 0.9 * pixelsPerCm);
  const fromTrusted = distanceTo(trusted).data;

  for (let pixel = 0; pixel < inset.length; pixel++) {
    let alpha = bared.data[pixel] / 255;
    if (real.data[pixel] > 0) {
      const fade = smoothstep(BLEND_CM.to, BLEND_CM.from, fromBared[pixel] / pixelsPerCm);
      alpha = Math.max(alpha, fade * clamp(inset[pixel], 0, 1));
    }
    if (alpha === 0) continue;
    const [x, y] = [pixel % photo.width, Math.floor(pixel / photo.width)];
    const [xCm, yCm] = [x / pixelsPerCm, y / pixelsPerCm];
    const mottle = 0.022 * ripple(xCm / 2.6, yCm / 4.5) + 0.011 * ripple(xCm * 1.3, yCm);
    const grain = (light.grain + 0.8) * speckle(x, y);
    const remote = smoothstep(2, 20, fromTrusted[pixel] / pixelsPerCm);
    for (let channel = 0, at = pixel * 4; channel < 3; channel++, at++) {
      const tone = mix(nearbyTone(x, y, channel), skinTone[channel], remote);
      target.data[at] = mix(
        target.data[at],
        tone * shaded(shade[pixel] + mottle, channel) + grain,
        alpha,
      );
    }
  }
}
