import { median, range } from 'd3-array';
import { OUTWARD, pairOf, type Pair, type Side } from '../../geometry';
import { Region } from '../../person/reading';
import { valueAt, type Mask } from '../../raster';
import type { Body } from './body';
import { probe } from './probe';
import { computeLegsOutline } from './trunk';

const MIN_TAIL_LENGTH_CM = 6;
const TROUSER_EASE_CM = { min: 0.6, max: 7 };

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

/** How many pixels the trousers stand off the outside of a leg, where that shows below `fromY`. */
export function measureTrouserEase(
  regions: Mask,
  { legs, pixelsPerCm }: Body,
  side: Side,
  fromY: number,
): number {
  const { outer, outward, covering } = legs[side];
  const isPastCloth = (region: number) => region !== Region.lower;
  const ease = median(outer, (point, index) =>
    covering[index] === Region.lower && point.y > fromY
      ? probe(regions, point, outward[index], TROUSER_EASE_CM.max * pixelsPerCm, isPastCloth)
      : null,
  );
  return Math.max(ease ?? 0, TROUSER_EASE_CM.min * pixelsPerCm);
}
