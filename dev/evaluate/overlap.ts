import { areaOf, type Mask } from '@hemline/engine/raster';

/** Intersection over union of two masks of one size. */
export function overlapOf(one: Mask, other: Mask): number {
  const data = one.data.map((cover, pixel) => Math.min(cover, other.data[pixel] ?? 0));
  const shared = areaOf({ ...one, data });
  return shared / (areaOf(one) + areaOf(other) - shared);
}
