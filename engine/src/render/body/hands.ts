import { mean, quantile } from 'd3-array';
import { add, direction, distanceToPath, dot, scale, subtract } from '../../geometry';
import type { Point, Side } from '../../geometry';
import { Region, type PersonReading } from '../../person/reading';
import { islandsOf, maskWhere, padBox, valueAt } from '../../raster';

/** The cross-section of a visible hand that is nearest to the elbow. */
export interface HandBase {
  centre: Point;
  halfWidth: number;
}

export const HAND_LENGTH_CM = 17;

const SEARCH_RADIUS_CM = 6.5;
const BASE_DEPTH_CM = 2.5;
/** A whole hand covers 55 to 110 cm². Less is a wrist above a pocket, or a few fingers. */
const MIN_VISIBLE_AREA_CM2 = 38;
const MIN_VISIBLE_LENGTH_CM = 8;

/** Returns null for a hand that is gloved, in a pocket or behind the back. */
export function findHandBase(
  { pose, regions }: PersonReading,
  pixelsPerCm: number,
  side: Side,
): HandBase | null {
  const wrist = pose.wrist[side];
  const axis = direction(wrist, pose.knuckles[side]);
  const bone = [wrist, add(wrist, scale(axis, HAND_LENGTH_CM * pixelsPerCm))];
  const box = padBox(
    { left: wrist.x, top: wrist.y, width: 1, height: 1 },
    (HAND_LENGTH_CM + SEARCH_RADIUS_CM) * pixelsPerCm,
    regions,
  );
  const toPoint = (index: number): Point => ({
    x: box.left + (index % box.width),
    y: box.top + Math.floor(index / box.width),
  });
  const skin = maskWhere(box, index => {
    const point = toPoint(index);
    return (
      valueAt(regions, point.x, point.y) === Region.skin &&
      distanceToPath(point, bone) < SEARCH_RADIUS_CM * pixelsPerCm
    );
  });
  const points = Array.from(islandsOf(skin).at(0) ?? [], toPoint);
  if (points.length < MIN_VISIBLE_AREA_CM2 * pixelsPerCm ** 2) return null;

  const getDepth = (point: Point) => dot(subtract(point, wrist), axis);
  // A slanted cuff uncovers one corner of the hand first, which the quantile skips.
  const start = quantile(points, 0.07, getDepth) ?? 0;
  if ((quantile(points, 0.98, getDepth) ?? 0) - start < MIN_VISIBLE_LENGTH_CM * pixelsPerCm)
    return null;
  const depth = BASE_DEPTH_CM * pixelsPerCm;
  const section = points.filter(
    point => getDepth(point) >= start && getDepth(point) < start + depth,
  );
  const centroid = { x: mean(section, ({ x }) => x) ?? 0, y: mean(section, ({ y }) => y) ?? 0 };
  return {
    centre: add(centroid, scale(axis, -depth / 2)),
    halfWidth: section.length / depth / 2,
  };
}
