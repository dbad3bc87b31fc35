import type { PhotoFailure } from '@hemline/domain';
import { direction, middleOf, SIDES, type Side } from '../../geometry';
import { torsoLength, type Pose } from '../pose';

/** Shoulders are about 0.65 of a torso length apart from the front. */
const NARROWEST_SHOULDERS = 0.46;
const MAX_LEAN = Math.cos((25 * Math.PI) / 180);

/** Shoulder width in torso lengths: near 0 from the side, and negative from behind. */
export const facingOf = (pose: Pose): number =>
  (pose.shoulder.right.x - pose.shoulder.left.x) / torsoLength(pose);

export function stanceFailures(pose: Pose, legsInView: boolean): PhotoFailure[] {
  const torso = torsoLength(pose);
  const bearsWeight = (side: Side) =>
    pose.knee[side].y - pose.hip[side].y > 0.5 * torso &&
    pose.ankle[side].y - pose.knee[side].y > 0.35 * torso;

  if (direction(middleOf(pose.shoulder), middleOf(pose.hip)).y < MAX_LEAN) return ['not_standing'];
  if (legsInView && !SIDES.some(bearsWeight)) return ['not_standing'];
  if (facingOf(pose) < -NARROWEST_SHOULDERS) return ['back_view'];
  return facingOf(pose) < NARROWEST_SHOULDERS ? ['side_view'] : [];
}
