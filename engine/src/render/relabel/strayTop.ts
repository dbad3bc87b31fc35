import { Region } from '../../person/reading';
import { islandsOf, selectLabels } from '../../raster';
import type { Body } from '../body/body';
import type { Stage } from '../stage';

/** A patch of top that starts below the hips is part of the trousers, and would leave a hole in them. */
export function relabelStrayTop({ regions }: Stage, { levels }: Body): void {
  const { width, data } = regions;
  const firstRow = Math.max(0, Math.round(levels.hip));
  const belowHips = selectLabels(regions, Region.upper);
  belowHips.data.fill(0, 0, firstRow * width);
  for (const island of islandsOf(belowHips)) {
    if (island[0] < (firstRow + 1) * width) continue;
    for (const pixel of island) data[pixel] = Region.lower;
  }
}
