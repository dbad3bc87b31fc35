// Poses an arm that the old sleeve hides, so that it does not end in mid-air once it is redrawn.
import { add, between, clamp, distance, mix, OUTWARD, pointAt, scale } from '../../geometry';
import { smoothstep, subtract, type Point, type Side } from '../../geometry';
import type { HandBase } from './hands';
import { computeOutwardNormals, STATIONS, type Limb } from './limbs';
import type { Stature } from './stature';
import type { Flanks } from './trunk';

const MAX_WRIST_HALF_WIDTH_CM = 3.4;

/** Distances from the trunk's edge, outward. */
const HIDDEN_ARM_OFFSET_CM = { minElbow: 2, maxElbow: 9, wrist: -7 };

/** Moves the forearm's end onto the visible hand, and matches their widths. */
export function attachArmToHand(arm: Limb, hand: HandBase, stature: Stature, side: Side): Limb {
  const wristHalfWidth = getHalfWidth(arm, 1);
  const widening = clamp(
    hand.halfWidth - wristHalfWidth,
    0,
    Math.max(0, MAX_WRIST_HALF_WIDTH_CM * stature.pixelsPerCm - wristHalfWidth),
  );
  return moveJoints(arm, side, { elbow: getCentre(arm, 0.5), wrist: hand.centre }, widening);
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
    elbow: offsetFromFlank(elbowY, clamp(elbowOffsetCm, minElbow, maxElbow)),
    wrist: offsetFromFlank(Math.max(levels.hip, elbowY + 15 * pixelsPerCm), wrist),
  });
}

const getCentre = ({ outer, inner }: Limb, share: number): Point =>
  between(pointAt(outer, share), pointAt(inner, share), 0.5);

const getHalfWidth = ({ outer, inner }: Limb, share: number): number =>
  distance(pointAt(outer, share), pointAt(inner, share)) / 2;

function moveJoints(
  arm: Limb,
  side: Side,
  { elbow, wrist }: { elbow: Point; wrist: Point },
  wristWidening = 0,
): Limb {
  const offsets = [
    { x: 0, y: 0 },
    subtract(elbow, getCentre(arm, 0.5)),
    subtract(wrist, getCentre(arm, 1)),
  ];
  // Averaging over both sides of a station rounds the elbow.
  const getOffset = (share: number) =>
    between(pointAt(offsets, share - 0.07), pointAt(offsets, share + 0.07), 0.5);
  const centres = STATIONS.map(share => add(getCentre(arm, share), getOffset(share)));
  const bone = arm.bone.map((point, index) => add(point, getOffset(STATIONS[index])));
  const outward = computeOutwardNormals(bone, side);
  const buildEdge = (sign: number) =>
    STATIONS.map((share, index) => {
      const halfWidth = getHalfWidth(arm, share) + wristWidening * smoothstep(0.9, 1, share);
      return add(centres[index], scale(outward[index], sign * halfWidth));
    });
  return { ...arm, outer: buildEdge(1), inner: buildEdge(-1), bone, outward };
}
