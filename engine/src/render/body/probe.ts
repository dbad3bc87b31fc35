import type { Point } from '../../geometry';
import { Region } from '../../person/reading';
import { valueAt, type Mask } from '../../raster';

/** How far a ray runs before it meets a region that stops it, or null if none does within reach. */
export function probe(
  regions: Mask,
  from: Point,
  heading: Point,
  reach: number,
  stops: (region: number) => boolean = region => region === Region.background,
): number | null {
  for (let step = 0; step <= reach; step++) {
    if (stops(valueAt(regions, from.x + heading.x * step, from.y + heading.y * step))) {
      return Math.max(0, step - 0.5);
    }
  }
  return null;
}
