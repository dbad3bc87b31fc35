import { Region } from '../../person/reading';
import { addMasks, blankMask, islandsOf, listRings, selectLabels, type Mask } from '../../raster';
import type { Wearer } from '../wearer';
import type { Plan } from './plan';

/** The parser often misses a bag's corners, tags and straps. */
const MARGIN_CM = 3.5;
const MAX_REMOVED_SHARE = 0.2;
const MAX_CUT_LENGTH_CM = 14;
/** Cloth further than this from the body may be a mislabelled part of a bag. */
const MIN_CLEARANCE_CM = 4;

/** Changes `removed` so that no bag is left half erased. */
export function keepOrRemoveWholeBags(wearer: Wearer, plan: Plan, removed: Mask): void {
  const { stage, body, held } = wearer;
  const erasedBags = blankMask(removed);
  for (const bag of islandsOf(addMasks(selectLabels(stage.regions, Region.carried), held))) {
    const { removedCount, cutLength } = measureDamage(wearer, bag, removed);
    const isBesideKeptBottom =
      plan.bottom === 'kept' && bag[0] / removed.width > body.levels.waistband;
    const isDamaged =
      removedCount > MAX_REMOVED_SHARE * bag.length ||
      (!isBesideKeptBottom && cutLength > MAX_CUT_LENGTH_CM * body.pixelsPerCm);
    for (let index = 0; index < bag.length; index++) {
      removed.data[bag[index]] = erasedBags.data[bag[index]] = isDamaged ? 255 : 0;
    }
  }
  for (const pixel of listRings(erasedBags, MARGIN_CM * body.pixelsPerCm).flat()) {
    if (stage.regions.data[pixel] === Region.background) removed.data[pixel] = 255;
  }
}

/** `cutLength` counts the bag's pixels that touch removed cloth away from the body. */
function measureDamage({ body, figure, arms }: Wearer, bag: Int32Array, { width, data }: Mask) {
  const maxInset = -MIN_CLEARANCE_CM * body.pixelsPerCm;
  const offsets = [-width, -1, 1, width];
  let [removedCount, cutLength] = [0, 0];
  for (let index = 0; index < bag.length; index++) {
    const pixel = bag[index];
    if (data[pixel] > 0) removedCount++;
    if (data[pixel] > 0 || figure.core.inset.data[pixel] > maxInset) continue;
    const isCut = offsets.some(offset => data[pixel + offset] > arms.sleeves.data[pixel + offset]);
    if (isCut) cutLength++;
  }
  return { removedCount, cutLength };
}
