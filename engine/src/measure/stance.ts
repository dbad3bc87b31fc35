import { sum } from 'd3-array';
import { between, clamp, curveThrough, middleOf, mix, pairOf, SIDES, spanOf } from '../geometry';
import type { Path, Side } from '../geometry';
import type { PersonReading } from '../person/reading';
import type { Pose } from '../pose/pose';
import type { Mask } from '../raster';
import type { Sighting } from './dimensions';
import { tiltShowing } from './tilt';

/** Where a standing body is in a picture, whether a pose or only an outline told us. */
export interface Stance {
  /** A `Region` for each pixel. */
  regions: Mask;
  pixelsPerCm: number;
  /** The camera's, as tilt.ts defines it. */
  tilt: number;
  /** The y of a level, given as a share of the height above the floor. */
  rowAt: (level: number) => number;
  spineAt: (y: number) => number;
  /** The x of the middle of a limb, or null on a row that it does not cross. */
  armAt: (side: Side, y: number) => number | null;
  legAt: (side: Side, y: number) => number | null;
  /** What was seen while finding the stance, apart from the outline's widths. */
  lengths: Sighting[];
}

/** Half the thickness of an arm near the elbow. */
export const ARM_RADIUS_CM = 4.2;

/** The levels of the pose's landmarks on an adult. */
const LEVELS = { ankle: 0.06, knee: 0.275, hip: 0.51, shoulder: 0.8, eye: 0.932 };
/** The pose marks the shoulder joints, which lie inside the shoulders' bony tips. */
const SHOULDER_TIPS_OVER_JOINTS = 1.1;
const CROTCH_BELOW_HIP_JOINTS = 0.04;

/** The scale comes from the eyes, which unlike the crown no hair or hat moves. */
export function standingScale(pose: Pose, heightCm: number) {
  const floor = Math.max(...SIDES.map(side => mix(pose.heel[side].y, pose.toe[side].y, 0.7)));
  return { floor, pixelsPerCm: (floor - middleOf(pose.eye).y) / (LEVELS.eye * heightCm) };
}

function crossing(bones: Path, y: number): number | null {
  for (let i = 1; i < bones.length; i++) {
    const share = (y - bones[i - 1].y) / (bones[i].y - bones[i - 1].y);
    if (share >= 0 && share <= 1) return mix(bones[i - 1].x, bones[i].x, share);
  }
  return null;
}

export function stanceOfPerson({ pose, regions }: PersonReading, heightCm: number): Stance {
  const { floor, pixelsPerCm } = standingScale(pose, heightCm);
  const [top, hips] = [middleOf(pose.shoulder), middleOf(pose.hip)];
  const fingertips = pairOf(side => between(pose.wrist[side], pose.knuckles[side], 2));
  const joints = ['ankle', 'knee', 'hip', 'shoulder', 'eye'] as const;
  const shouldersCm = (spanOf(pose.shoulder) * SHOULDER_TIPS_OVER_JOINTS) / pixelsPerCm;
  const legCm = (floor - hips.y) / pixelsPerCm - CROTCH_BELOW_HIP_JOINTS * heightCm;
  const tiltAt = (joint: 'shoulder' | 'hip') =>
    tiltShowing(LEVELS[joint], (floor - middleOf(pose[joint]).y) / pixelsPerCm / heightCm);
  return {
    regions,
    pixelsPerCm,
    tilt: clamp(sum([tiltAt('shoulder'), tiltAt('hip')]) / 3, -0.4, 0.4),
    rowAt: curveThrough(joints.map(joint => [LEVELS[joint], middleOf(pose[joint]).y])),
    spineAt: y => mix(top.x, hips.x, clamp((y - top.y) / (hips.y - top.y), 0, 1)),
    armAt: (side, y) =>
      crossing([pose.shoulder[side], pose.elbow[side], pose.wrist[side], fingertips[side]], y),
    legAt: (side, y) => crossing([pose.hip[side], pose.knee[side], pose.ankle[side]], y),
    lengths: [
      { dimension: 'shouldersCm', cm: shouldersCm, doubt: 0.05, clothed: 0 },
      { dimension: 'legCm', cm: legCm, doubt: 0.05, clothed: 0 },
    ],
  };
}
