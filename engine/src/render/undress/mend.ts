import { clamp, mix, smoothstep } from '../../geometry';
import { Region } from '../../person/reading';
import {
  blankMask,
  copyMask,
  fillFrom,
  findOccupiedBox,
  listPixels,
  listRings,
} from '../../raster';
import { measureCoarseDistance, sampleCoarse, selectLabels, subtractMasks } from '../../raster';
import type { Mask, Picture } from '../../raster';
import { jointCreases } from '../drape/folds';
import { roundness } from '../light';
import type { Wearer } from '../wearer';
import { buildClothTexture, sampleClothTexture } from './clothTexture';
import type { Erasure } from './erasure';
import { modelLegwearOutline } from './legwear';
import type { Plan } from './plan';

/** A hem that has been taken off shaded the cloth under it for about this far. */
const OLD_SHADOW_CM = 1.5;
/** Mirrored texture repeats visibly over this distance, so synthesised texture takes over. */
const MIRROR_RANGE_CM = { from: 3, to: 9 };

/** A kept garment and the area that it would cover if nothing had hidden it. */
interface KeptGarment {
  region: Region;
  fromY: number;
  toY: number;
  getInset: (x: number, y: number) => number;
}

/** Extends the clothes that stay on across the gap that the removed ones leave. */
export function inpaintKeptClothes(
  patch: Picture,
  wearer: Wearer,
  plan: Plan,
  erasure: Erasure,
): void {
  const { levels, pixelsPerCm } = wearer.body;
  const { inset } = wearer.figure.core;
  const { upper, lower } = plan;
  if (plan.top === 'under' || plan.top === 'tucked') {
    inpaintGarment(patch, wearer, erasure, {
      region: Region.upper,
      fromY: levels.chest,
      toY: lower ? lower.cut.top + 7 * pixelsPerCm : levels.waistband,
      getInset: (x, y) => inset.data[y * inset.width + x] + 1,
    });
  }
  if (plan.bottom === 'kept' && upper) {
    inpaintGarment(patch, wearer, erasure, {
      region: Region.lower,
      fromY: clamp(upper.hem - 4 * pixelsPerCm, levels.waist, levels.waistband),
      toY: wearer.oldClothes.hem,
      getInset: modelLegwearOutline(wearer),
    });
  }
}

function inpaintGarment(
  patch: Picture,
  wearer: Wearer,
  { removed, shown }: Erasure,
  garment: KeptGarment,
): void {
  const { stage, body, arms } = wearer;
  const known = subtractMasks(selectLabels(stage.regions, garment.region), arms.sleeves, removed);
  const gap = copyMask(shown);
  const shadowWidth = OLD_SHADOW_CM * body.pixelsPerCm;
  for (const [index, ring] of listRings(removed, Math.floor(shadowWidth)).entries()) {
    const alpha = 255 * Math.min(1, 2 - (2 * (index + 1)) / shadowWidth);
    for (const pixel of ring) {
      if (known.data[pixel] > 0) gap.data[pixel] = alpha;
      known.data[pixel] = 0;
    }
  }
  const missing = clipToGarment(gap, stage.regions, garment);
  if (findOccupiedBox(missing).width === 0) return;
  const grain = 2.5 * body.pixelsPerCm;
  fillFrom(stage.photo, patch, { known, wanted: missing, along: 'columns', grain });
  paintDistantCloth(patch, wearer, known, missing);
}

function clipToGarment(gap: Mask, regions: Mask, { fromY, toY, getInset }: KeptGarment): Mask {
  const width = gap.width | 0;
  const clipped = blankMask(gap);
  const pixels = listPixels(gap);
  for (let index = 0; index < pixels.length; index++) {
    const pixel = pixels[index];
    const y = (pixel / width) | 0;
    if (y < fromY || y > toY || regions.data[pixel] === Region.background) continue;
    clipped.data[pixel] = clamp(255 * (getInset(pixel - y * width, y) + 0.5), 0, gap.data[pixel]);
  }
  return clipped;
}

function paintDistantCloth(patch: Picture, wearer: Wearer, known: Mask, missing: Mask): void {
  const { stage, body, light } = wearer;
  const { across, along } = wearer.figure.core;
  const width = patch.width | 0;
  const distant = selectDistant(missing, known, body.pixelsPerCm);
  const pixels = listPixels(distant);
  const texture = pixels.length > 0 && buildClothTexture(stage.photo, known, 4 * body.pixelsPerCm);
  if (!texture) return;
  const rgb = new Float32Array(3);
  for (let index = 0; index < pixels.length; index++) {
    const pixel = pixels[index];
    const gain =
      roundness(light, across.data[pixel], 0.4) +
      2 * jointCreases(across.data[pixel], along.data[pixel], 0);
    sampleClothTexture(texture, pixel % width, (pixel / width) | 0, rgb);
    for (let channel = 0, at = pixel * 4; channel < 3; channel++, at++) {
      patch.data[at] = mix(patch.data[at], rgb[channel] * gain, distant.data[pixel] / 255);
    }
  }
}

/** The part of `missing` that is too far from `known` to mirror its texture. */
function selectDistant(missing: Mask, known: Mask, pixelsPerCm: number): Mask {
  const width = missing.width | 0;
  const distances = measureCoarseDistance(known, Math.ceil(1.5 * pixelsPerCm));
  const distant = blankMask(missing);
  const pixels = listPixels(missing);
  for (let index = 0; index < pixels.length; index++) {
    const pixel = pixels[index];
    const distanceCm = sampleCoarse(distances, pixel % width, (pixel / width) | 0) / pixelsPerCm;
    distant.data[pixel] =
      missing.data[pixel] * smoothstep(MIRROR_RANGE_CM.from, MIRROR_RANGE_CM.to, distanceCm);
  }
  return distant;
}
