import { max, sum } from 'd3-array';
import type { GarmentReading, TorsoShape } from '../../garment/reading';
import { distance, lengthOf, pairOf, SIDES, spanOf, type Pair, type Side } from '../../geometry';
import { findLabelRuns } from '../../raster';
import type { Body } from '../body/body';
import type { Cut } from './cut';
import { ARM_LENGTH } from './scale';
import { LIMB_PART } from './tube';

/** Where long sleeves are expected, a shorter one is folded or cropped by the photo's frame. */
const MIN_LONG_SHARE = { expected: 0.55, other: 0.78 };

const isLongSleevedStyle = ({ category, subtype }: GarmentReading) =>
  category === 'jacket' || ['longSleeve', 'jumper', 'cardigan', 'hoodie'].includes(subtype);

/** The side that each sleeve is cut from. One that is folded, cropped or torn takes after the other. */
export function sleeveSources({ parts }: GarmentReading<TorsoShape>): Pair<Side> {
  const areas = pairOf(side =>
    sum(findLabelRuns(parts, LIMB_PART[side]), ({ start, end }) => end - start),
  );
  const fuller = areas.left > areas.right ? 'left' : 'right';
  return pairOf(side => (areas[side] < 0.7 * areas[fuller] ? fuller : side));
}

/** The share of the arm that the sleeves cover. */
export function sleeveReach(garment: GarmentReading<TorsoShape>, cut: Cut, body: Body): number {
  const { neck, shoulder, cuffs } = garment.shape;
  if (!cuffs) return 0;
  const fromNape = (side: Side) =>
    distance(neck.left, neck.right) / 2 +
    distance(neck[side], shoulder[side]) +
    distance(shoulder[side], cuffs[side].outer);
  const { left, right } = body.shoulders;
  const toArmCm =
    (distance(left[0], right[0]) + lengthOf(left) + lengthOf(right)) / 2 / body.pixelsPerCm;
  const sleeveCm = (max(SIDES, fromNape) ?? 0) * cut.cmPerPixel;
  const share = (sleeveCm - toArmCm) / (ARM_LENGTH * body.heightCm);
  // A sleeve this long is meant to reach the wrist, and any more bunches there.
  const isLong =
    share > (isLongSleevedStyle(garment) ? MIN_LONG_SHARE.expected : MIN_LONG_SHARE.other) ||
    // A turned model's shoulders look narrow, and their height gives the scale instead.
    (!garment.worn &&
      SIDES.some(side => distance(shoulder[side], cuffs[side].outer) > 1.3 * spanOf(shoulder)));
  const intended = isLong ? 1.03 : Math.max(share, 0.06);
  return Math.min(1.08, intended * cut.grade);
}
