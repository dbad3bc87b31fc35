import { Region } from '../../person/reading';
import { addMasks, copyMask, copyPicture, intersectMasks } from '../../raster';
import { selectLabels, subtractMasks, viewAsPacked, type Mask, type Picture } from '../../raster';
import type { Wearer } from '../wearer';
import { fillBackdrop } from './backdrop';
import { planErasure } from './erasure';
import { paintHiddenShoes } from './hiddenShoes';
import { restoreFringe } from './matting';
import { inpaintKeptClothes } from './mend';
import type { Plan } from './plan';
import { paintSkin } from './skin';
import { findUncoveredArms, findUncoveredCore } from './uncovered';

/** The person with the old clothes out of the way, in the stage's pixels. */
export interface Undressed {
  patch: Picture;
  /** Where `patch` replaces the photo. */
  changed: Mask;
  /** What is left of the person, new skin included. */
  person: Mask;
  /** Their arms, real and new, with any sleeves that stay on. */
  arms: Mask;
  /** The head with its hair, a bag in the hand, and an old top that hangs over new bottoms. */
  foreground: Mask;
}

/** `covered` is where new cloth will lie. */
export function undress(wearer: Wearer, plan: Plan, covered: Mask): Undressed {
  const { stage, figure, head, arms, held } = wearer;
  const { photo, regions, matte } = stage;
  const erasure = planErasure(wearer, plan, covered);
  const { removed, erased, shown } = erasure;

  const patch = copyPicture(photo);
  fillBackdrop(patch, wearer, erasure);
  const newSkin = findUncoveredCore(wearer, shown);
  const real = subtractMasks(selectLabels(regions, Region.skin), arms.bare, head.face);
  paintSkin(patch, wearer, { flesh: figure.core, bared: newSkin, real, hemY: plan.hemY });
  if (plan.bottom === 'off' && plan.shoes === 'kept') paintHiddenShoes(patch, wearer);
  inpaintKeptClothes(patch, wearer, plan, erasure);

  const realArms = subtractMasks(arms.edges.alpha, intersectMasks(arms.bare, removed));
  restoreFringe(patch, { alpha: realArms, colours: arms.edges.colours }, erased, covered);
  const newArms = findUncoveredArms(wearer, plan, erased);
  paintSkin(patch, wearer, {
    flesh: figure.arms,
    bared: newArms,
    real: arms.bare,
    hemY: plan.hemY,
  });
  if (plan.hat === 'kept') restoreFringe(patch, head.hair, erased, covered);

  const allArms = addMasks(realArms, newArms);
  const foreground = [head.hair.alpha, subtractMasks(held, removed)];
  if (plan.top === 'kept' && plan.lower) {
    foreground.push(subtractMasks(selectLabels(regions, Region.upper, Region.lower), erased));
  }
  if (!plan.upper) foreground.push(subtractMasks(selectLabels(regions, Region.carried), removed));
  return {
    patch,
    changed: markChanged(photo, patch, shown),
    person: addMasks(subtractMasks(matte, erased), newSkin, allArms),
    arms: plan.top === 'off' ? allArms : addMasks(allArms, subtractMasks(arms.sleeves, erased)),
    foreground: addMasks(head.face, ...foreground),
  };
}

/** `shown`, plus every pixel that differs between the two pictures. */
function markChanged(photo: Picture, patch: Picture, shown: Mask): Mask {
  const [before, after] = [viewAsPacked(photo).data, viewAsPacked(patch).data];
  const changed = copyMask(shown);
  for (let pixel = 0; pixel < before.length; pixel++) {
    if (before[pixel] !== after[pixel]) changed.data[pixel] = 255;
  }
  return changed;
}
