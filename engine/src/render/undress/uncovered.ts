// Where skin must be painted: the body that the old clothes hid and the new ones do not.
import { clamp, SIDES, smoothstep, type Side } from '../../geometry';
import { blankMask, listPixels, selectLabels, type Mask } from '../../raster';
import type { Wearer } from '../wearer';
import { SIDE_LABEL } from './flesh';
import type { Plan } from './plan';

const getCoverage = (inset: number) => clamp(inset * 0.7 + 0.5, 0, 1);

export function findUncoveredCore({ figure }: Wearer, shown: Mask): Mask {
  const inset = figure.core.inset.data;
  const uncovered = blankMask(shown);
  const pixels = listPixels(shown);
  for (let index = 0; index < pixels.length; index++) {
    const pixel = pixels[index];
    uncovered.data[pixel] = shown.data[pixel] * getCoverage(inset[pixel]);
  }
  return uncovered;
}

export function findUncoveredArms(wearer: Wearer, plan: Plan, erased: Mask): Mask {
  const uncovered = blankMask(erased);
  if (plan.top !== 'off' && plan.sleeves === 0) return uncovered;
  for (const side of SIDES)
    markUncoveredArm(uncovered, wearer, side, Math.max(0, plan.sleeves - 0.25), erased);
  return uncovered;
}

function markUncoveredArm(
  uncovered: Mask,
  wearer: Wearer,
  side: Side,
  fromShare: number,
  erased: Mask,
): void {
  const { body, figure, arms, head, held } = wearer;
  const isBehindBack = body.isArmBehindBack[side];
  const sleeveEnd = isBehindBack ? Infinity : body.sleeveEnd[side];
  const cuffEnd = isBehindBack ? Infinity : arms.sleeveEnd[side];
  const pixels = listPixels(selectLabels(figure.arms.sides, SIDE_LABEL[side]));
  for (let index = 0; index < pixels.length; index++) {
    const pixel = pixels[index];
    const inset = figure.arms.inset.data[pixel];
    if (inset < -1 || held.data[pixel] > erased.data[pixel] || head.face.data[pixel] > 0) continue;
    const along = figure.arms.along.data[pixel];
    const coreInset = figure.core.inset.data[pixel];
    // Below the cuff, a hole is a tattoo that was read as cloth, unless the trunk hides the arm there.
    if (along > cuffEnd && (arms.bare.data[pixel] > 0 || inset < 1.5 || coreInset > 0)) continue;
    // Near the cuff the photo may show real skin, so only erased pixels are repainted there.
    const repainted = along < sleeveEnd ? 255 - head.hair.alpha.data[pixel] : 0;
    const occlusion = isBehindBack && along > 0.5 ? clamp(coreInset + 1.5, 0, 1) : 0;
    uncovered.data[pixel] =
      Math.max(erased.data[pixel], repainted) *
      smoothstep(fromShare, fromShare + 0.1, along) *
      getCoverage(inset) *
      (1 - occlusion);
  }
}
