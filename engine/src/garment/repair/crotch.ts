import { between, middleOf, pairOf, spanOf } from '../../geometry';
import type { TrousersShape } from '../reading';

/** The height from the waist to the crotch, as a fraction of the length of long trousers. */
const RISE = { usual: 0.32, max: 0.55 };
/** In waist widths. Shorts are shorter, and their crotch really is low. */
const MIN_LENGTH = 2;

/** Corrects long trousers whose legs touch, where the network puts the crotch at the top of the gap. */
export function raiseCrotch(shape: TrousersShape): TrousersShape {
  const waist = middleOf(shape.waist);
  const length = middleOf(pairOf(side => shape.cuffs[side].inner)).y - waist.y;
  const rise = (shape.crotch.y - waist.y) / length;
  if (rise <= RISE.max || length < MIN_LENGTH * spanOf(shape.waist)) return shape;
  return { ...shape, crotch: between(waist, shape.crotch, RISE.usual / rise) };
}
