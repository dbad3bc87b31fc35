import { cross, greatest, quantile, range } from 'd3-array';
import { between, evenSteps, OUTWARD, type Curve, type Point, type Side } from '../../geometry';
import { outOfFrame } from '../../pose/frame';
import { colourGap, meanColour } from '../../raster';
import { findClothTop, type Upright } from './upright';

/** The RGB distance by which most of a strap differs from the skin on both sides of it. */
const MIN_STRAP_CONTRAST = 22;

/** How much a point differs from both of its horizontal neighbours, less their own difference. */
function measureRidgeContrast({ photo, frame, cm, isHidden }: Upright, { x, y }: Point): number {
  if (isHidden(x, y)) return 0;
  const [left, centre, right] = [-1.2, 0, 1.2].map(offsetCm => {
    const point = outOfFrame(frame, { x: x + offsetCm * cm, y });
    return meanColour(photo, [Math.round(point.y) * photo.width + Math.round(point.x)]);
  });
  return Math.min(colourGap(centre, left), colourGap(centre, right)) - colourGap(left, right) / 2;
}

/**
 * Looks for a strap that the parser labelled as skin: a straight ridge from the shoulder line to the
 * top of the cloth. Returns the distance of its top from `neckX`, or null.
 */
export function findThinStrap(
  upright: Upright,
  side: Side,
  neckX: number,
  shoulderLine: Curve,
): number | null {
  const { cm } = upright;
  const columns = range(5 * cm, 16 * cm, 0.35 * cm).map(offset => neckX + OUTWARD[side] * offset);
  const tops = columns.map(x => ({ x, y: shoulderLine(x) }));
  const bottoms = columns.flatMap(x => {
    const y = findClothTop(upright, x);
    return y === null ? [] : [{ x, y }];
  });
  const lines = cross(tops, bottoms, (top, bottom) => {
    const points = evenSteps(0.15, 0.85, 8).map(fraction => between(top, bottom, fraction));
    const contrast = quantile(points, 0.3, point => measureRidgeContrast(upright, point)) ?? 0;
    return { top, contrast };
  });
  const best = greatest(lines, ({ contrast }) => contrast);
  return best && best.contrast > MIN_STRAP_CONTRAST ? Math.abs(best.top.x - neckX) : null;
}
