import { meanColour } from '../../src/raster';
import type { Dice } from '../common/dice';
import { near } from './palette';
import { dye, pixelsByItem } from './recolour';
import type { Stage } from './stage';

/** Recolours and relabels the shoes as skin: the photos have no bare feet, and users at home do. */
export function drawBareFeet(stage: Stage, dice: Dice): void {
  const { view, items, kinds } = stage;
  const itemPixels = pixelsByItem(stage);
  const skinItem = kinds.indexOf('skin');
  const shoePixels = itemPixels.filter((_, item) => kinds[item] === 'shoes').flat();
  const tone = near(meanColour(view, itemPixels[skinItem]), 0.03, dice);
  dye(view, shoePixels, tone, dice.within(0.15, 0.4));
  for (const pixel of shoePixels) items.data[pixel] = skinItem;
}
