import type { Subtype } from '@hemline/domain';
import { evenSteps, middleOf, pairOf, spanOf } from '../../geometry';
import { INSIDE, valueAt, type Mask } from '../../raster';
import { usuallyHasSleeves } from '../parts/surveyWhole';
import type { TorsoShape } from '../reading';

/** The height from the shoulder to the armpit, as a fraction of the chest's width. */
const ARMHOLE_DEPTH = { min: 0.25, usual: 0.36 };

/**
 * Where a short sleeve is folded or cropped, the network can put its armpit at the shoulder, or read the
 * garment as strapless. Moves such an armpit down to the edge of `alpha` at a plausible depth.
 */
export function deepenArmholes(shape: TorsoShape, alpha: Mask, subtype: Subtype): TorsoShape {
  if (
    shape.hangsFrom !== 'shoulders' &&
    !(shape.hangsFrom === 'bust' && usuallyHasSleeves(subtype))
  ) {
    return shape;
  }
  const { shoulder, armpit } = shape;
  const chestWidth = spanOf(armpit);
  const depths = pairOf(side => armpit[side].y - shoulder[side].y);
  const depth = Math.max(depths.left, depths.right, ARMHOLE_DEPTH.usual * chestWidth);
  const repaired = pairOf(side => {
    if (depths[side] >= ARMHOLE_DEPTH.min * chestWidth) return armpit[side];
    const y = shoulder[side].y + depth;
    const columns = evenSteps(armpit[side].x, middleOf(armpit).x, 50);
    return { x: columns.find(x => valueAt(alpha, x, y) >= INSIDE) ?? armpit[side].x, y };
  });
  return { ...shape, hangsFrom: 'shoulders', armpit: repaired };
}
