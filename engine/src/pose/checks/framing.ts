import type { PhotoFailure } from '@hemline/domain';
import { range } from 'd3-array';
import { evenSteps, middleOf, SIDES } from '../../geometry';
import type { Size } from '../../raster/raster';
import { covers, type Figure } from '../locate';
import { torsoLength } from '../pose';

/** From the eyes up to the hairline, in torso lengths. A trimmed bun or hat is no fault. */
const FOREHEAD = 0.14;
const HEAD_WIDTH = 0.3;
/** From the eyes to the ankles, as a share of the picture's height. */
const SMALLEST_FIGURE = 0.38;

export function framingFailures(figure: Figure, { width, height }: Size): PhotoFailure[] {
  const { pose } = figure;
  const torso = torsoLength(pose);
  const eyes = middleOf(pose.eye);
  const ankles = SIDES.map(side => pose.ankle[side]);
  // The landmark model folds a missing arm or head into the picture, but the matte still meets the edge.
  const rows = evenSteps(middleOf(pose.shoulder).y, middleOf(pose.knee).y, 40);
  const isCutAt = (x: number) => rows.filter(y => covers(figure, { x, y })).length > 4;
  const alongTop = range(width).filter(x => covers(figure, { x, y: 0.02 * torso }));

  const failures: PhotoFailure[] = [];
  if (ankles.some(({ y, presence }) => y > height - 0.03 * torso || presence < 0.5)) {
    failures.push('cropped_legs');
  }
  if (eyes.y < FOREHEAD * torso || alongTop.length > HEAD_WIDTH * torso)
    failures.push('cropped_head');
  if (isCutAt(0.03 * torso) || isCutAt(width - 0.03 * torso)) failures.push('cropped_side');
  // The torso stands in for legs that are bent.
  if (Math.max(middleOf(pose.ankle).y - eyes.y, 2.8 * torso) < SMALLEST_FIGURE * height) {
    failures.push('too_far');
  }
  return failures;
}
