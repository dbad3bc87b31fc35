// The outlines that the new pieces confine the old ones to. What lies outside is erased.
import { middleOf, OUTWARD, SIDES } from '../../geometry';
import { buildRowSpans, type RowSpans } from '../rowSpans';
import type { Wearer } from '../wearer';
import type { Plan } from './plan';

const UNBOUNDED = buildRowSpans(0, () => 0);

export function outlineKeptTop(wearer: Wearer, { top, upper, lower }: Plan): RowSpans {
  const { height } = wearer.stage.regions;
  const { levels, pixelsPerCm } = wearer.body;
  if (top === 'under' && upper) {
    const end =
      Math.max(levels.waistband, lower?.cut.top ?? upper.hem - 4 * pixelsPerCm) + pixelsPerCm;
    return buildRowSpans(height, (side, y) => OUTWARD[side] * (y > end ? -Infinity : Infinity));
  }
  if (top === 'off' || !lower) return UNBOUNDED;
  if (top === 'kept') return outlineShortenedCoat(wearer);

  const waist = lower.cut.top;
  return buildRowSpans(height, (side, y) => {
    if (y <= levels.chest) return OUTWARD[side] * Infinity;
    if (y > waist + 2 * pixelsPerCm) return -OUTWARD[side] * Infinity;
    const riseCm = Math.max(0, waist - y) / pixelsPerCm;
    const blousingCm = 0.7 * Math.sqrt(riseCm) + riseCm ** 2 / 40;
    return lower.outline[side](waist) + OUTWARD[side] * blousingCm * pixelsPerCm;
  });
}

/** A coat is shortened to a jacket, so that the new garment shows. */
function outlineShortenedCoat({ stage, body, oldClothes }: Wearer): RowSpans {
  const { levels, pose, pixelsPerCm } = body;
  const pocketYs = SIDES.filter(side => !body.isHandVisible[side]).map(
    side => pose.knuckles[side].y,
  );
  const hemY =
    oldClothes.isTopLong || !oldClothes.isTopHemVisible
      ? Math.min(Math.max(levels.hip, ...pocketYs), levels.crotch)
      : levels.midThigh;
  const centreX = middleOf(pose.hip).x;
  // The hem is a parabola that rises toward the sides.
  return buildRowSpans(
    stage.regions.height,
    (side, y) =>
      centreX + OUTWARD[side] * (y > hemY ? -1 : Math.sqrt(160 * pixelsPerCm * (hemY - y))),
  );
}

/** A full skirt is held in by the top over it, and spreads again below its hem. */
export function outlineKeptBottom(
  { stage, oldClothes }: Wearer,
  { bottom, upper }: Plan,
): RowSpans {
  if (bottom === 'off' || !upper) return UNBOUNDED;
  const { outline, hem } = upper;
  return buildRowSpans(stage.regions.height, (side, y) => {
    const outward = OUTWARD[side];
    const underHem = outward * outline[side](Math.min(y, hem)) + Math.max(0, y - hem) * 0.55 - 1;
    return outward * Math.min(underHem, outward * oldClothes.legwearLimits[side][y]);
  });
}
