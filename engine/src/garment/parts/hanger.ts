import { quantile, range } from 'd3-array';
import { middleOf, mix, spanOf } from '../../geometry';
import { dilate, INSIDE, islandsOf, maskWhere } from '../../raster';
import { createColourDistance } from '../repair/colourTest';
import type { LabelGrid } from './labelGrid';
import { Label } from './vocabulary';

const MIN_HANGER_CONTRAST = 40;
/** Far below a half, since the network sees a contrasting collar as no hanger at all. */
const MIN_HANGER_PROBABILITY = 0.08;
/** As a fraction of the cut-out's height. */
const MAX_HANGER_TOP = 0.02;

/**
 * The network misses the arms of a wide hanger, and a hanger whose hook is cropped. Labels as hanger, in
 * place, a region above the shoulders that is the cut-out's highest point and has none of its colours.
 */
export function extendHanger({ chances, colours, cover, shape }: LabelGrid): void {
  if (shape.kind !== 'torso' || shape.hangsFrom !== 'shoulders') return;
  const { width, data } = cover;
  const shoulderY = middleOf(shape.shoulder).y;
  const listCells = (top: number, bottom: number) =>
    range(Math.round(top) * width, Math.round(bottom) * width).filter(cell => data[cell] >= INSIDE);
  const yoke = listCells(shoulderY, mix(shoulderY, middleOf(shape.armpit).y, 0.8));
  const measureDistance = createColourDistance(colours, yoke);
  const end = (shoulderY + 0.03 * spanOf(shape.shoulder)) * width;
  const foreign = maskWhere(
    cover,
    cell => cell < end && data[cell] >= INSIDE && measureDistance(cell) > MIN_HANGER_CONTRAST,
  );
  const hanger = chances[Label.hanger].data;
  for (const patch of islandsOf(foreign)) {
    const isHighest = patch[0] < MAX_HANGER_TOP * data.length;
    const probability = quantile(patch, 0.9, cell => hanger[cell]) ?? 0;
    if (isHighest && probability > MIN_HANGER_PROBABILITY) continue;
    for (const cell of patch) foreign.data[cell] = 0;
  }
  dilate(foreign, 1).data.forEach((isHanger, cell) => {
    if (isHanger)
      chances.forEach((field, label) => (field.data[cell] = Number(label === Label.hanger)));
  });
}
