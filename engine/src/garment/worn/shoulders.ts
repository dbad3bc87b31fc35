// Finds the shoulder seams or straps of a worn garment. A side under hair is copied from the other.
import { least, mean, median, range } from 'd3-array';
import { clamp, evenSteps, middleOf, mix, OUTWARD, pairOf, SIDES, spanOf } from '../../geometry';
import type { Curve, Pair, Path, Side } from '../../geometry';
import { Region } from '../../person/reading';
import { valueAt } from '../../raster';
import { findFirst } from './edges';
import { OPPOSITE_SIDE } from './panel';
import { findThinStrap } from './straps';
import { findClothTop, type Upright } from './upright';

const NECK_RADIUS_CM = 6;
/** Cloth whose top is within this distance below the shoulder line rests on the shoulder. */
const MAX_SHOULDER_GAP_CM = 3.5;
const THIN_STRAP_CM = 1.3;
const SEAM_POINT_COUNT = 7;

/** A seam's ends as distances from the neck's centre. Null where hair occludes one. */
interface SeamExtent {
  inner: number | null;
  outer: number | null;
}

/** The x of the neck's centre, which is off the shoulders' midpoint on a turned model. */
function findNeckCentre({ pose, regions, cm, isHidden }: Upright): number {
  const { x: centre, y: shoulderY } = middleOf(pose.shoulder);
  const findRowCentre = (y: number) => {
    const isNotSkin = (x: number) => valueAt(regions, x, y) !== Region.skin;
    const { left, right } = pairOf(side =>
      findFirst(centre, centre + OUTWARD[side] * 13 * cm, isNotSkin),
    );
    if (left === null || right === null || right - left < 6 * cm) return null;
    return isHidden(left, y) || isHidden(right, y) ? null : (left + right) / 2;
  };
  const rows = range(shoulderY - 9 * cm, shoulderY - 2 * cm, cm / 2);
  return clamp(median(rows, findRowCentre) ?? centre, centre - 4 * cm, centre + 4 * cm);
}

/** The y of the top of the shoulders for each x: the usual slope, moved onto the silhouette. */
function fitShoulderLine({ pose, regions, cm, isHidden }: Upright): Curve {
  const { left, right } = pose.shoulder;
  const centre = middleOf(pose.shoulder).x;
  const slopeWidth = Math.max(cm, spanOf(pose.shoulder) / 2 - NECK_RADIUS_CM * cm);
  const toFraction = (x: number) => clamp((x - left.x) / (right.x - left.x), 0, 1);
  const predictY = (x: number) =>
    mix(left.y, right.y, toFraction(x)) -
    cm * mix(8, 4, (Math.abs(x - centre) - NECK_RADIUS_CM * cm) / slopeWidth);
  const measureOffset = (x: number) => {
    const start = predictY(x) - 5 * cm;
    const y = findFirst(
      start,
      start + 10 * cm,
      row => valueAt(regions, x, row) !== Region.background,
    );
    return y === null || y === start || isHidden(x, y + 1) ? null : y - predictY(x);
  };
  const offsets = pairOf(side =>
    median(
      evenSteps(mix(centre, pose.shoulder[side].x, 0.6), pose.shoulder[side].x, 9),
      measureOffset,
    ),
  );
  const [leftOffset, rightOffset] = SIDES.map(
    side => offsets[side] ?? offsets[OPPOSITE_SIDE[side]] ?? 0,
  );
  return x => predictY(x) + mix(leftOffset, rightOffset, toFraction(x));
}

/** Null where no cloth is visible on the shoulder. */
function measureSeamExtent(
  upright: Upright,
  side: Side,
  neckX: number,
  shoulderLine: Curve,
): SeamExtent | null {
  const { pose, cm, isHidden } = upright;
  const toX = (offset: number) => neckX + OUTWARD[side] * offset;
  const getTop = (offset: number) => findClothTop(upright, toX(offset)) ?? Infinity;
  const getGap = (offset: number) => getTop(offset) - shoulderLine(toX(offset));
  const limit = Math.abs(pose.shoulder[side].x - neckX) + 2 * cm;
  const start = findFirst(5 * cm, limit, offset => getGap(offset) < MAX_SHOULDER_GAP_CM * cm);
  if (start === null) return null;

  const inner =
    least(range(start, start + 5 * cm), offset => getTop(offset) + 0.25 * offset) ?? start;
  const maxGap = Math.max(0, getGap(inner)) + 1.8 * cm;
  const outer = (findFirst(inner, limit, offset => getGap(offset) > maxGap) ?? limit) - 1;
  const isOccluded = (offset: number, direction: number) =>
    isHidden(toX(offset + direction * 0.8 * cm), getTop(offset) + 0.8 * cm);
  return {
    inner: isOccluded(start, -1) || isOccluded(inner, -1) ? null : inner,
    outer: isOccluded(outer, 1) ? null : outer,
  };
}

/** Straps too thin for the parser, or entirely under hair. Null for a strapless garment. */
function inferStraps(upright: Upright, neckX: number, shoulderLine: Curve): SeamExtent | null {
  const { cm, isHidden } = upright;
  const isUnderHair = (side: Side) =>
    [8, 10, 12].every(offsetCm => {
      const x = neckX + OUTWARD[side] * offsetCm * cm;
      return isHidden(x, shoulderLine(x) + 5 * cm);
    });
  const offset =
    mean(SIDES, side => findThinStrap(upright, side, neckX, shoulderLine)) ??
    (SIDES.every(isUnderHair) ? 10 * cm : null);
  if (offset === null) return null;
  return { inner: offset - (THIN_STRAP_CM * cm) / 2, outer: offset + (THIN_STRAP_CM * cm) / 2 };
}

/** Each seam from the neck opening to the armhole, or null for a strapless garment. */
export function traceShoulderSeams(upright: Upright, hasSleeves: boolean): Pair<Path> | null {
  const { pose, cm, isHidden } = upright;
  const neckX = findNeckCentre(upright);
  const shoulderLine = fitShoulderLine(upright);
  const measured = pairOf(side => measureSeamExtent(upright, side, neckX, shoulderLine));
  const isShoulderBare = !hasSleeves && !measured.left && !measured.right;
  const inferred = isShoulderBare ? inferStraps(upright, neckX, shoulderLine) : null;
  if (isShoulderBare && !inferred) return null;

  const columns = pairOf(side => {
    const getEnd = (end: keyof SeamExtent) =>
      measured[side]?.[end] ?? measured[OPPOSITE_SIDE[side]]?.[end] ?? inferred?.[end];
    const outer = hasSleeves
      ? Math.max(Math.abs(pose.shoulder[side].x - neckX) + cm, 10 * cm)
      : (getEnd('outer') ?? (getEnd('inner') ?? 9 * cm) + 4 * cm);
    const minWidth = (hasSleeves ? 3 : THIN_STRAP_CM) * cm;
    const inner = Math.min(getEnd('inner') ?? (hasSleeves ? 7 : 8.5) * cm, outer - minWidth);
    return evenSteps(inner, outer, SEAM_POINT_COUNT).map(offset => neckX + OUTWARD[side] * offset);
  });
  const measureGap = (x: number) => {
    const y = findClothTop(upright, x);
    if (y === null || isHidden(x, y - cm / 2)) return null;
    const gap = y - shoulderLine(x);
    return gap < MAX_SHOULDER_GAP_CM * cm ? Math.max(gap, -6 * cm) : null;
  };
  return pairOf(side =>
    columns[side].map((x, i) => ({
      x,
      y: shoulderLine(x) + (measureGap(x) ?? measureGap(columns[OPPOSITE_SIDE[side]][i]) ?? 0),
    })),
  );
}
