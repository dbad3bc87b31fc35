import { greatest, quantile, range } from 'd3-array';
import { clamp, evenSteps, middleOf, mix, OUTWARD, pairOf, SIDES } from '../../geometry';
import type { Curve, Pair, Side } from '../../geometry';
import { findFirst, fitEdge } from './edges';
import { getLast, pinSides, type Edge } from './panel';
import type { Upright } from './upright';

/** A column whose cloth ends further from the hem than this fraction of the length is not on it. */
const MAX_HEM_DEVIATION = 0.14;
const OPEN_FRONT_OFFSETS_CM = range(8, 20);
/** An outline that turns inward faster than this is the hem's curve, and no longer the side seam. */
const MAX_SEAM_TAPER = 0.4;
const CROSS_EDGE_POINT_COUNT = 5;

/** The y of the hem for each x, for cloth that starts at `top`. */
export function measureHem(
  { regions, cm, isCloth, isHidden }: Upright,
  top: number,
  isOnArm: (x: number, y: number) => boolean,
): Curve {
  const centre = regions.width / 2;
  const findBottom = (x: number) => {
    const y = findFirst(regions.height, top, row => isCloth(x, row) && isCloth(x, row - 2 * cm));
    return y === null || isOnArm(x, y) || isHidden(x, y + cm) ? null : y;
  };
  const centreLevel =
    quantile(range(centre - 12 * cm, centre + 12 * cm, cm), 0.6, findBottom) ?? top + 30 * cm;
  // The two fronts of an open jacket hang below the top that shows between them.
  const frontLevels = SIDES.map(
    side =>
      quantile(
        OPEN_FRONT_OFFSETS_CM,
        0.6,
        offsetCm => findBottom(centre + OUTWARD[side] * offsetCm * cm) ?? top,
      ) ?? top,
  );
  const level = Math.max(centreLevel, Math.min(...frontLevels));
  const tolerance = Math.max(4 * cm, MAX_HEM_DEVIATION * (level - top));
  const findHem = (x: number) => {
    const y = findBottom(x);
    return y !== null && Math.abs(y - level) < tolerance ? y : null;
  };
  return fitEdge([centre - 50 * cm, centre + 50 * cm], cm, findHem, level);
}

/** The y at which a skirt's side `seam`, traced from `top` to `bottom`, meets its hem. */
export function findHemCornerY(seam: Curve, side: Side, top: number, bottom: number): number {
  const rows = evenSteps(mix(top, bottom, 0.8), bottom, 20);
  return greatest(rows, y => OUTWARD[side] * seam(y) + MAX_SEAM_TAPER * y) ?? bottom;
}

/**
 * Pins a hem or a waistline, from the last point of each side seam to the centre. Its flat form is a
 * parabola that sags as `observedY` does, by `maxSag` of its half-width at most.
 */
export function pinCrossEdge(seams: Pair<Edge>, observedY: Curve, maxSag: number): Pair<Edge> {
  const corners = pairOf(side => getLast(seams[side]).to);
  const centre = middleOf(corners);
  const observed = pairOf(side =>
    evenSteps(corners[side].x, centre.x, CROSS_EDGE_POINT_COUNT).map(x => ({ x, y: observedY(x) })),
  );
  const flatCorner = getLast(seams.right).from;
  const sag = clamp(observedY(centre.x) - centre.y, 0.03 * flatCorner.x, maxSag * flatCorner.x);
  const flat = evenSteps(1, 0, CROSS_EDGE_POINT_COUNT).map(fraction => ({
    x: fraction * flatCorner.x,
    y: flatCorner.y + sag * (1 - fraction ** 2),
  }));
  return pinSides(observed, flat);
}
