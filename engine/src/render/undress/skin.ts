import { clamp, mix, smoothstep } from '../../geometry';
import {
  blankMask,
  blankPicture,
  buildColourGrid,
  copyMask,
  getChannel,
  listPixels,
} from '../../raster';
import {
  findOccupiedBox,
  measureCoarseDistance,
  sampleCoarse,
  sampleColourGrid,
} from '../../raster';
import type { CoarseField, ColourGrid, Mask, Picture } from '../../raster';
import { speckle } from '../noise';
import type { Wearer } from '../wearer';
import { getSkinShade } from './complexion';
import type { Flesh } from './flesh';
import { getTextureIndex, SKIN_TEXTURE } from './skinTexture';
import { matchesSkinTone } from './skinTone';

/** Old hems leave shadows on the skin beside them, which new skin fades out over. */
const BLEND_CM = { from: 0.2, to: 2.7 };
const MIN_SAMPLE_DISTANCE_CM = 1.2;

/** From here on, real skin says no more about the colour than the wearer's usual tone does. */
const REMOTE_CM = 9;

const HEM_SHADOW = { depth: 0.18, lengthCm: 13 };

export interface SkinPatch {
  flesh: Flesh;
  /** How fully each pixel needs new skin. */
  bared: Mask;
  /** The real skin of the same limbs, which the new skin carries on from. */
  real: Mask;
  /** The y of a new hem, which shades the legs below it. */
  hemY: number;
}

/** The real skin near a patch, with the body's shading divided out. */
interface NearbySkin {
  tones: ColourGrid;
  distances: CoarseField;
}

export function paintSkin(target: Picture, wearer: Wearer, patch: SkinPatch): void {
  if (findOccupiedBox(patch.bared).width === 0) return;
  const alpha = copyMask(patch.bared);
  const nearby = sampleRealSkin(wearer, patch, alpha);
  const pixels = listPixels(alpha);
  for (let index = 0; index < pixels.length; index++) {
    paintPixel(target, wearer, patch, nearby, pixels[index], alpha.data[pixels[index]]);
  }
}

/** Also extends `alpha` over the real skin next to the patch. */
function sampleRealSkin(
  { stage, body, complexion }: Wearer,
  { flesh, bared, real }: SkinPatch,
  alpha: Mask,
): NearbySkin {
  const { photo } = stage;
  const { levels, pixelsPerCm } = body;
  const width = photo.width | 0;
  const cellSize = Math.ceil(pixelsPerCm);
  const fromBared = measureCoarseDistance(bared, cellSize);
  const trusted = blankMask(photo);
  const unlit = blankPicture(photo);
  const pixels = listPixels(real);
  for (let index = 0; index < pixels.length; index++) {
    const pixel = pixels[index];
    const y = (pixel / width) | 0;
    // A skirt or shorts stand further off than a sleeve, and shade more of the leg.
    const distanceCm =
      sampleCoarse(fromBared, pixel - y * width, y) / pixelsPerCm / (y > levels.midThigh ? 2.5 : 1);
    if (distanceCm > REMOTE_CM) continue;
    const inset = flesh.inset.data[pixel];
    const fade = 255 * smoothstep(BLEND_CM.to, BLEND_CM.from, distanceCm) * clamp(inset, 0, 1);
    if (fade > alpha.data[pixel]) alpha.data[pixel] = fade;

    const isUnshaded = distanceCm > MIN_SAMPLE_DISTANCE_CM && inset > 0.4 * pixelsPerCm;
    if (!isUnshaded || !matchesSkinTone(photo.data, pixel * 4, complexion.tone)) continue;
    trusted.data[pixel] = 255;
    for (let channel = 0, at = pixel * 4; channel < 3; channel++, at++) {
      unlit.data[at] =
        photo.data[at] /
        getSkinShade(complexion, flesh.across.data[pixel], flesh.relief.data[pixel], channel);
    }
  }
  return {
    tones: buildColourGrid(unlit, trusted, 1.4 * pixelsPerCm),
    distances: measureCoarseDistance(trusted, 2 * cellSize),
  };
}

function paintPixel(
  target: Picture,
  { body, figure, light, complexion }: Wearer,
  { flesh, hemY }: SkinPatch,
  nearby: NearbySkin,
  pixel: number,
  alpha: number,
): void {
  const { levels, pixelsPerCm } = body;
  const { tone, neckTone, legTone } = complexion;
  const y = (pixel / target.width) | 0;
  const x = (pixel - y * target.width) | 0;
  const texel = getTextureIndex(x / pixelsPerCm, y / pixelsPerCm);
  const grain = (light.grain + 1) * speckle(x, y);
  const isLeg = flesh === figure.core && y > levels.hip;
  const remote = smoothstep(1, REMOTE_CM, sampleCoarse(nearby.distances, x, y) / pixelsPerCm);
  const hemShadow = isLeg
    ? HEM_SHADOW.depth * smoothstep(HEM_SHADOW.lengthCm, 0, (y - hemY) / pixelsPerCm)
    : 0;
  const relief = flesh.relief.data[pixel] + SKIN_TEXTURE.mottle[texel] - hemShadow * remote;
  const neckWeight = smoothstep(levels.armpit, levels.chin, y);
  const nearbyTone = remote < 1 ? sampleColourGrid(nearby.tones, x, y) : 0;
  for (let channel = 0, at = pixel * 4; channel < 3; channel++, at++) {
    const usual = isLeg ? legTone[channel] : mix(tone[channel], neckTone[channel], neckWeight);
    const redness = channel === 0 ? SKIN_TEXTURE.redness[texel] : 0;
    const shade = getSkinShade(complexion, flesh.across.data[pixel], relief + redness, channel);
    const lit = mix(getChannel(nearbyTone, channel), usual, remote) * shade;
    target.data[at] = mix(target.data[at], lit + grain, alpha / 255);
  }
}
