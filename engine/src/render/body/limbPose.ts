// Poses a limb that the old clothes hide, so that it does not end in mid-air once it is redrawn.
import { add, between, clamp, distance, mix, OUTWARD, pointAt, scale } from '../../geometry';
import { smoothstep, subtract, type Point, type Side } from '../../geometry';
import type { ExtremityBase } from './extremities';
import { computeOutwardNormals, STATIONS, type Limb } from './limbs';
import type { Stature } from './stature';
import type { Flanks } from './trunk';

const MAX_END_HALF_WIDTH_CM = 3.4;

/** Distances from the trunk's edge, outward. */
const HIDDEN_ARM_OFFSET_CM = { minElbow: 2, maxElbow: 9, wrist: -7 };

/** Moves a limb's end onto the visible hand or shoe, and matches their widths. */
export function attachLimb(limb: Limb, base: ExtremityBase, stature: Stature, side: Side): Limb {
  const endHalfWidth = getHalfWidth(limb, 1);
  const widening = clamp(
    base.halfWidth - endHalfWidth,
    0,
    Math.max(0, MAX_END_HALF_WIDTH_CM * stature.pixelsPerCm - endHalfWidth),
  );
  return moveJoints(limb, side, { middle: getCentre(limb, 0.5), end: base.centre }, widening);
}

/** Bends the forearm behind the back, where a missing hand is expected. */
export function bendArmBehindBack(arm: Limb, flanks: Flanks, stature: Stature, side: Side): Limb {
  const { pixelsPerCm, levels } = stature;
  const { minElbow, maxElbow, wrist } = HIDDEN_ARM_OFFSET_CM;
  const offsetFromFlank = (y: number, offsetCm: number) => ({
    x: flanks[side](y) + OUTWARD[side] * offsetCm * pixelsPerCm,
    y,
  });
  const elbow = getCentre(arm, 0.5);
  const elbowY = Math.max(elbow.y, mix(levels.chest, levels.waist, 0.6));
  const elbowOffsetCm = (OUTWARD[side] * (elbow.x - flanks[side](elbowY))) / pixelsPerCm;
  return moveJoints(arm, side, {
    middle: offsetFromFlank(elbowY, clamp(elbowOffsetCm, minElbow, maxElbow)),
    end: offsetFromFlank(Math.max(levels.hip, elbowY + 15 * pixelsPerCm), wrist),
  });
}

const getCentre = ({ outer, inner }: Limb, share: number): Point =>
  between(pointAt(outer, share), pointAt(inner, share), 0.5);

const getHalfWidth = ({ outer, inner }: Limb, share: number): number =>
  distance(pointAt(outer, share), pointAt(inner, share)) / 2;

function moveJoints(
  limb: Limb,
  side: Side,
  { middle, end }: { middle: Point; end: Point },
  endWidening = 0,
): Limb {
  const offsets = [
    { x: 0, y: 0 },
    subtract(middle, getCentre(limb, 0.5)),
    subtract(end, getCentre(limb, 1)),
  ];
  // Averaging over both sides of a station rounds the middle.
  const getOffset = (share: number) =>
    between(pointAt(offsets, share - 0.07), pointAt(offsets, share + 0.07), 0.5);
  const centres = STATIONS.map(share => add(getCentre(limb, share), getOffset(share)));
  const bone = limb.bone.map((point, index) => add(point, getOffset(STATIONS[index])));
  const outward = computeOutwardNormals(bone, side);
  const buildEdge = (sign: number) =>
    STATIONS.map((share, index) => {
      const halfWidth = getHalfWidth(limb, share) + endWidening * smoothstep(0.9, 1, share);
      return add(centres[index], scale(outward[index], sign * halfWidth));
    });
  return { ...limb, outer: buildEdge(1), inner: buildEdge(-1), bone, outward };
}
