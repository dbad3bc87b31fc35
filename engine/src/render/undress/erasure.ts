import { clamp } from '../../geometry';
import { copyMask, findOccupiedBox, INSIDE, listRings, type Mask } from '../../raster';
import type { Wearer } from '../wearer';
import type { Plan } from './plan';
import { markRemoved } from './removal';

export interface Erasure {
  removed: Mask;
  /** What was removed, and the pixels round it that took some of its colour. */
  erased: Mask;
  /** The part of `erased` that needs painting, since it is not well inside the new cloth. */
  shown: Mask;
  /** The background beside a garment takes its colour for this many pixels. */
  halo: number;
}

const HALO_CM = 1.3;
const COVERED_MARGIN_PIXELS = 3;

export function planErasure(wearer: Wearer, plan: Plan, covered: Mask): Erasure {
  const halo = Math.max(3, HALO_CM * wearer.body.pixelsPerCm);
  const removed = markRemoved(wearer, plan);
  const erased = addFringe(wearer, removed, halo);
  return { removed, erased, shown: dropCovered(erased, covered), halo };
}

function addFringe({ stage: { matte }, head }: Wearer, removed: Mask, halo: number): Mask {
  const erased = copyMask(removed);
  const rings = listRings(removed, Math.ceil(halo));
  for (const [ringIndex, ring] of rings.entries()) {
    const alpha = 255 * clamp(2 - (2 * (ringIndex + 1)) / (halo + 1), 0, 1);
    for (const pixel of ring) {
      if (head.face.data[pixel] > 0) continue;
      const isFringe = ringIndex === 0 || (ringIndex === 1 && matte.data[pixel] < INSIDE);
      if (isFringe || matte.data[pixel] === 0) erased.data[pixel] = alpha;
    }
  }
  return erased;
}

function dropCovered(mask: Mask, covered: Mask): Mask {
  const { data } = covered;
  const across = COVERED_MARGIN_PIXELS;
  const down = (across * covered.width) | 0;
  const result = copyMask(mask);
  const { top, height } = findOccupiedBox(covered);
  const end = ((top + height) * covered.width - down) | 0;
  for (let pixel = (top * covered.width + down) | 0; pixel < end; pixel++) {
    if (data[pixel] < 255) continue;
    const around =
      data[pixel - across] & data[pixel + across] & data[pixel - down] & data[pixel + down];
    if (around === 255) result.data[pixel] = 0;
  }
  return result;
}
