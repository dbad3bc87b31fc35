import { clamp } from '../../geometry';
import { Region } from '../../person/reading';
import { areaOf, blankMask, fillFrom, type Mask, type Picture } from '../../raster';
import type { Wearer } from '../wearer';
import type { Plan } from './plan';

/** A hem that has been taken off shaded the cloth under it for about this far. */
const OLD_SHADOW_CM = 1.5;

interface Gap {
  erased: Mask;
  fromRemoved: Float32Array;
}

/** Carries the clothes that stay on across the gap that those taken off have left. */
export function mendClothes(patch: Picture, wearer: Wearer, plan: Plan, gap: Gap): void {
  const { levels, pixelsPerCm } = wearer.body;
  const { upper, lower } = plan;
  if (plan.top === 'under' || plan.top === 'tucked') {
    const waist = lower ? lower.cut.top + 7 * pixelsPerCm : levels.waistband;
    mend(patch, wearer, gap, Region.upper, [levels.chest, waist]);
  }
  if (plan.bottom === 'kept' && upper) {
    const waist = clamp(upper.hem - 4 * pixelsPerCm, levels.waist, levels.waistband);
    mend(patch, wearer, gap, Region.lower, [waist, wearer.oldClothes.hem]);
  }
}

function mend(
  patch: Picture,
  wearer: Wearer,
  gap: Gap,
  region: Region,
  [from, to]: number[],
): void {
  const { stage, body, figure, oldClothes, arms } = wearer;
  const { photo, regions } = stage;
  const shadow = OLD_SHADOW_CM * body.pixelsPerCm;
  const [known, wanted] = [blankMask(regions), blankMask(regions)];

  for (let y = 0; y < regions.height; y++) {
    const [left, right] = [oldClothes.hips.left(y), oldClothes.hips.right(y)];
    for (let x = 0, pixel = y * regions.width; x < regions.width; x++, pixel++) {
      if (regions.data[pixel] === Region.background) continue;
      const own = regions.data[pixel] === region && !arms.sleeves.data[pixel];
      if (own && gap.fromRemoved[pixel] > shadow) known.data[pixel] = 255;
      else if (y >= from && y <= to && (own || gap.erased.data[pixel] > 0)) {
        const within = Math.max(figure.core.inset.data[pixel], Math.min(x - left, right - x));
        const fade = own ? 2 - (2 * gap.fromRemoved[pixel]) / shadow : gap.erased.data[pixel] / 255;
        wanted.data[pixel] = 255 * clamp(Math.min(fade, within + 1.5), 0, 1);
      }
    }
  }
  if (areaOf(wanted) > 0)
    fillFrom(photo, patch, { known, wanted, along: 'columns', grain: 2.5 * body.pixelsPerCm });
}
