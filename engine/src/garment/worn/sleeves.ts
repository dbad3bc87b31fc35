// Measures each sleeve in arm coordinates: `along` the bone from the shoulder joint, and `across` it,
// positive away from the body.
import { greatest, mean, quantile, range } from 'd3-array';
import { add, clamp, direction, dot, evenSteps, lengthOf, mix, OUTWARD } from '../../geometry';
import { pairOf, pointAt, respace, scale, smoothPath } from '../../geometry';
import type { Curve, Pair, Path, Point, Side } from '../../geometry';
import { Region } from '../../person/reading';
import { valueAt } from '../../raster';
import { findFirst, fitEdge } from './edges';
import { OPPOSITE_SIDE } from './panel';
import type { Upright } from './upright';

export interface Sleeve {
  /** The arm that it was measured on. */
  side: Side;
  length: number;
  /** The change of `length` for each pixel across the arm. */
  cuffSlope: number;
  /** The length of bare arm below the cuff. */
  bareLength: number;
  /** From 0 for a sleeve that is occluded or folded at the elbow, to 1 for a straight, visible one. */
  quality: number;
  /** The distance from the bone to each edge. */
  outer: Curve;
  inner: Curve;
  toUpright: (along: number, across: number) => Point;
}

const MIN_LENGTH_CM = 4;
/** The usual width of a sleeve at the wrist, relative to the upper arm. */
const CUFF_TAPER = 0.55;
/** A sleeve whose quality is this far below the other's is replaced by it. */
const MAX_QUALITY_GAP = 0.3;

function measureSleeve(upright: Upright, side: Side): Sleeve {
  const { pose, regions, cm, isCloth, isHidden } = upright;
  const joints: Path = [pose.shoulder[side], pose.elbow[side], pose.wrist[side]];
  const bone = smoothPath(respace(joints, 41), 5);
  const armLength = lengthOf(joints);
  const toUpright = (along: number, across: number) => {
    const [before, after] = [-3, 3].map(gap => pointAt(bone, (along + gap * cm) / armLength));
    const { x, y } = direction(before, after);
    return add(pointAt(bone, along / armLength), scale({ x: y, y: -x }, OUTWARD[side] * across));
  };
  const testAt = (test: typeof isCloth, along: number, across: number) => {
    const { x, y } = toUpright(along, across);
    return test(x, y);
  };
  const isSkin = (x: number, y: number) => valueAt(regions, x, y) === Region.skin;
  const isBackground = (x: number, y: number) => valueAt(regions, x, y) === Region.background;

  const isBare = (along: number) =>
    [-2, -1, 0, 1, 2].filter(acrossCm => testAt(isSkin, along, acrossCm * cm)).length >= 2;
  const staysBare = (along: number) => [0, 1.5, 3].every(gapCm => isBare(along + gapCm * cm));
  const cuff = findFirst(0, armLength + 3 * cm, staysBare) ?? armLength;
  const coveredCm = range(0, cuff, cm).filter(along => testAt(isCloth, along, 1.5 * cm)).length;
  const [innerCuff, outerCuff] = [-2, 2].map(
    acrossCm =>
      findFirst(cuff - 3 * cm, cuff + 4 * cm, along => testAt(isSkin, along, acrossCm * cm)) ??
      cuff,
  );
  const length = coveredCm < MIN_LENGTH_CM ? 0 : (innerCuff + outerCuff) / 2;
  // An upper arm that shows neither cloth nor skin says nothing about its sleeve.
  const isOccluded = length === 0 && cuff > armLength / 3;

  const measureEdge = (along: number, sign: number, limit: number) => {
    const edge = findFirst(0, limit, across => !testAt(isCloth, along, sign * across));
    return edge && !testAt(isHidden, along, sign * (edge + 1)) ? edge : null;
  };
  const end = Math.max(length - 2 * cm, MIN_LENGTH_CM * cm);
  // A forearm held across the body has cloth all around it, so the upper arm sets a limit.
  const upperArm = range(0, Math.min(end, 22 * cm), cm);
  const upperRadius = quantile(upperArm, 0.7, along => measureEdge(along, 1, 13 * cm)) ?? 5 * cm;
  const measureOuter = (along: number) => {
    const edge = measureEdge(along, 1, 1.5 * upperRadius);
    const isSilhouette = edge !== null && testAt(isBackground, along, edge + cm);
    if (isSilhouette || along < armLength / 2) return edge;
    return Math.min(edge ?? Infinity, upperRadius * mix(1, CUFF_TAPER, along / armLength));
  };
  const outer = fitEdge([0, end], cm, measureOuter, 5 * cm);
  // Against the body the inner edge is invisible, but a sleeve is about as wide on each side.
  const measureInner = (along: number) => {
    const usual = Math.max(outer(along), mix(11, 7, along / armLength) * cm - outer(along));
    return Math.max(measureEdge(along, -1, usual + 1.5 * cm) ?? 0.85 * usual, 0.6 * usual);
  };

  const visibleFraction =
    mean(evenSteps(0, end, 20), along => Number(testAt(isCloth, along, cm))) ?? 0;
  const straightness = dot(direction(joints[0], joints[1]), direction(joints[1], joints[2]));
  return {
    side,
    length,
    cuffSlope: clamp((outerCuff - innerCuff) / (4 * cm), -0.8, 0.4),
    bareLength: isOccluded ? 0 : range(cuff, armLength, cm).filter(isBare).length * cm,
    quality: visibleFraction * (length > 0.6 * armLength ? Math.max(0, straightness) : 1),
    outer,
    inner: fitEdge([0, end], cm, measureInner, 5 * cm),
    toUpright,
  };
}

/** Null for a sleeveless garment. A sleeve that is occluded or folded is replaced by the other. */
export function measureSleeves(upright: Upright): Pair<Sleeve> | null {
  const { cm } = upright;
  const sleeves = pairOf(side => measureSleeve(upright, side));
  // A long bare arm proves where a sleeve ends. A short run of skin may be the other hand.
  const reference = greatest(Object.values(sleeves), ({ bareLength, length }) =>
    bareLength > 12 * cm ? 100 * bareLength : length,
  );
  if (!reference || reference.length < MIN_LENGTH_CM * cm) return null;
  const lengthGap = Math.abs(sleeves.left.length - sleeves.right.length);
  if (lengthGap > Math.max(4 * cm, 0.25 * reference.length)) return pairOf(() => reference);
  return pairOf(side => {
    const other = sleeves[OPPOSITE_SIDE[side]];
    return other.quality - sleeves[side].quality > MAX_QUALITY_GAP ? other : sleeves[side];
  });
}
