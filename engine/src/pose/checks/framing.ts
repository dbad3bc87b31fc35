import type { PhotoFailure } from '@hemline/domain';
import { middleOf, SIDES } from '../../geometry';
import type { Size } from '../../raster/raster';
import { torsoLength, type Pose } from '../pose';

/** From the eyes up to the hairline, in torso lengths. A trimmed bun or hat is no fault. */
const FOREHEAD = 0.14;
/** From the eyes to the ankles, as a share of the picture's height. */
const SMALLEST_FIGURE = 0.38;

export function framingFailures(pose: Pose, { width, height }: Size): PhotoFailure[] {
  const torso = torsoLength(pose);
  const eyes = middleOf(pose.eye);
  const ankles = SIDES.map(side => pose.ankle[side]);
  const flanks = SIDES.flatMap(side =>
    [pose.shoulder, pose.elbow, pose.wrist, pose.hip].map(joints => joints[side].x),
  );

  const failures: PhotoFailure[] = [];
  if (ankles.some(({ y, presence }) => y > height - 0.03 * torso || presence < 0.5)) {
    failures.push('cropped_legs');
  }
  if (eyes.y < FOREHEAD * torso) failures.push('cropped_head');
  if (flanks.some(x => x < 0 || x > width)) failures.push('cropped_side');
  // The torso stands in for legs that are bent.
  if (Math.max(middleOf(pose.ankle).y - eyes.y, 2.8 * torso) < SMALLEST_FIGURE * height) {
    failures.push('too_far');
  }
  return failures;
}
