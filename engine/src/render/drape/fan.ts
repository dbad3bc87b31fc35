import { least, mean } from 'd3-array';
import type { TrousersShape } from '../../garment/reading';
import { clamp, evenSteps, middleOf, SIDES, type Curve, type Pair } from '../../geometry';

/**
 * A flared skirt laid flat is a fan, whose level rings are arcs. Gives, for each row at the centre front,
 * how many pixels higher its arc meets the side seams. A shirt's curved tails have no flare, and stay.
 */
export function measureFanRise(
  seams: Pair<Curve>,
  rows: { seamTop: number; hemCorners: number; hem: number },
): Curve {
  const { seamTop, hemCorners, hem } = rows;
  const getHalfWidth = (y: number) => (seams.right(y) - seams.left(y)) / 2;
  const waist = least(evenSteps(seamTop, (seamTop + hemCorners) / 2, 12), getHalfWidth) ?? seamTop;
  const seamAngle = Math.atan2(getHalfWidth(hemCorners) - getHalfWidth(waist), hemCorners - waist);
  const arcRise = getHalfWidth(hemCorners) * Math.tan(seamAngle / 2);
  const rise = Math.max(0, Math.min(arcRise, hem - hemCorners));
  return row => rise * clamp((row - waist) / Math.max(1, hem - waist), 0, 1);
}

/** The same for shorts, whose legs splay so far when flat that the cuffs can end above the crotch. */
export function measureSplayRise({ waist, crotch, cuffs }: TrousersShape): Curve {
  const top = middleOf(waist).y;
  const depth = Math.max(1, crotch.y - top);
  const cuffRise = mean(SIDES, side => cuffs[side].inner.y - cuffs[side].outer.y) ?? 0;
  const outerLength = (mean(SIDES, side => cuffs[side].outer.y) ?? 0) - crotch.y;
  const rise = clamp(Math.min(cuffRise, 0.5 * depth - outerLength), 0, 0.4 * depth);
  return row => rise * clamp((row - top) / depth, 0, 1);
}
