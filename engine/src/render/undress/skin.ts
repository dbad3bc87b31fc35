import { clamp, mix, smoothstep } from '../../geometry';
import { blankMask, blankPicture, distanceTo, washOf, type Mask, type Picture } from '../../raster';
import { ripple, speckle } from '../noise';
import type { Wearer } from '../wearer';
import { matchesSkinTone } from './skinTone';
import type { Flesh } from './figure';

/** Old hems leave shadows on the skin beside them, which new skin fades out over. */
const BLEND_CM = { from: 0.5, to: 3 };

/** From here on, real skin says no more about the colour than the wearer's usual tone does. */
const REMOTE_CM = 9;

const HEM_SHADOW = { depth: 0.22, lengthCm: 18 };

export interface SkinPatch {
  flesh: Flesh;
  /** How fully each pixel needs new skin. */
  bared: Mask;
  /** The real skin of the same limbs, which the new skin carries on from. */
  real: Mask;
  /** The y of a new hem, which shades the legs below it. */
  hemY?: number;
}

export function paintSkin(
  target: Picture,
  wearer: Wearer,
  { flesh, bared, real, hemY = -Infinity }: SkinPatch,
): void {
  const { photo } = wearer.stage;
  const { levels, pixelsPerCm } = wearer.body;
  const { tone, neckTone, legTone, shadeAt } = wearer.complexion;
  const [inset, across, relief] = [flesh.inset.data, flesh.across.data, flesh.relief.data];
  const fromBared = distanceTo(bared, 'inside', REMOTE_CM * pixelsPerCm).data;

  // A skirt or shorts stand further off than a sleeve, and shade more of the leg.
  const legsFrom = Math.round(levels.midThigh) * photo.width;
  for (let pixel = legsFrom; pixel < fromBared.length; pixel++) fromBared[pixel] /= 2.5;

  const trusted = blankMask(photo);
  const unlit = blankPicture(photo);
  for (let pixel = 0; pixel < inset.length; pixel++) {
    if (fromBared[pixel] > REMOTE_CM * pixelsPerCm) continue;
    if (real.data[pixel] === 0 || inset[pixel] < 0.4 * pixelsPerCm) continue;
    if (fromBared[pixel] < 1.6 * pixelsPerCm || !matchesSkinTone(photo.data, pixel * 4, tone))
      continue;
    trusted.data[pixel] = 255;
    for (let channel = 0, at = pixel * 4; channel < 3; channel++, at++) {
      unlit.data[at] = photo.data[at] / shadeAt(across[pixel], relief[pixel], channel);
    }
  }
  const nearbyTone = washOf(unlit, trusted, 1.2 * pixelsPerCm);
  const fromTrusted = distanceTo(trusted, 'inside', REMOTE_CM * pixelsPerCm).data;

  for (let pixel = 0; pixel < inset.length; pixel++) {
    if (fromBared[pixel] > BLEND_CM.to * pixelsPerCm) continue;
    let alpha = bared.data[pixel] / 255;
    if (real.data[pixel] > 0) {
      const fade = smoothstep(BLEND_CM.to, BLEND_CM.from, fromBared[pixel] / pixelsPerCm);
      alpha = Math.max(alpha, fade * clamp(inset[pixel], 0, 1));
    }
    if (alpha === 0) continue;
    const x = pixel % photo.width;
    const y = (pixel - x) / photo.width;
    const xCm = x / pixelsPerCm;
    const yCm = y / pixelsPerCm;
    const mottle = 0.028 * ripple(xCm / 2.6, yCm / 4.5) + 0.022 * ripple(xCm * 1.5, yCm);
    const redness = 0.02 * ripple(xCm / 3.5 + 40, yCm / 6);
    const grain = (wearer.light.grain + 1) * speckle(x, y);
    const isLeg = flesh === wearer.figure.core && y > levels.hip;
    const hemShadow = isLeg
      ? HEM_SHADOW.depth * smoothstep(HEM_SHADOW.lengthCm, 0, (y - hemY) / pixelsPerCm)
      : 0;
    const neckWeight = smoothstep(levels.armpit, levels.chin, y);
    const remote = smoothstep(1, REMOTE_CM, fromTrusted[pixel] / pixelsPerCm);
    for (let channel = 0, at = pixel * 4; channel < 3; channel++, at++) {
      const usual = isLeg ? legTone[channel] : mix(tone[channel], neckTone[channel], neckWeight);
      const colour = remote < 1 ? mix(nearbyTone(x, y, channel), usual, remote) : usual;
      const lit =
        colour *
        shadeAt(
          across[pixel],
          relief[pixel] + mottle - hemShadow * remote + (channel === 0 ? redness : 0),
          channel,
        );
      target.data[at] = mix(target.data[at], lit + grain, alpha);
    }
  }
}
