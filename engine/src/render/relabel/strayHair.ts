import { Region } from '../../person/reading';
import { islandsOf, selectLabels } from '../../raster';
import type { Body } from '../body/body';
import type { Stage } from '../stage';

/** Hair that starts below the chin is a strap or a fold, and would stay in front of the new cloth. */
export function relabelStrayHair({ regions }: Stage, { levels }: Body): void {
  const { width, data } = regions;
  const upperBody = { ...regions, height: Math.max(1, Math.round(levels.hip)) };
  for (const island of islandsOf(selectLabels(upperBody, Region.hair))) {
    if (island[0] / width < levels.chin) continue;
    for (const pixel of island) data[pixel] = Region.upper;
  }
}
