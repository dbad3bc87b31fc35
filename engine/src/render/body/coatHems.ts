import { range } from 'd3-array';
import { OUTWARD, pairOf, type Pair } from '../../geometry';
import { Region } from '../../person/reading';
import { valueAt, type Mask } from '../../raster';
import type { Body } from './body';
import { computeLegsOutline } from './trunk';

const MIN_TAIL_LENGTH_CM = 6;

/** The y where a long coat ends beside each leg, or −Infinity where there is none. */
export function findCoatHems(regions: Mask, { legs, levels, pixelsPerCm }: Body): Pair<number> {
  const outline = computeLegsOutline(legs);
  return pairOf(side => {
    const rows = range(levels.crotch, levels.knee + 20 * pixelsPerCm, pixelsPerCm).filter(y =>
      [-2, 1].some(
        cm =>
          valueAt(regions, outline[side](y) + OUTWARD[side] * cm * pixelsPerCm, y) === Region.upper,
      ),
    );
    return rows.length < MIN_TAIL_LENGTH_CM ? -Infinity : rows[rows.length - 1];
  });
}
