import type { Subtype } from '@hemline/domain';
import { blankMask, colourGap, dilate, meanColour, type Mask, type Picture } from '../../raster';
import type { Chances } from './chances';
import { Label, type ClothShape } from './vocabulary';

/** Everything is on the grid of the chances. */
export interface LabelGrid {
  chances: Chances;
  colours: Picture;
  cover: Mask;
  shape: ClothShape;
  subtype: Subtype;
}

/** In grid cells. */
const SURROUND_RADIUS = 14;

export function createCellMask({ cover }: LabelGrid, cells: Iterable<number>): Mask {
  const mask = blankMask(cover);
  for (const cell of cells) mask.data[cell] = 255;
  return mask;
}

/** The mean colours of `patch` and of the body around it, and their gap relative to their brightness. */
export function compareWithSurround(grid: LabelGrid, patch: Int32Array) {
  const body = grid.chances[Label.body].data;
  const near = dilate(createCellMask(grid, patch), SURROUND_RADIUS).data;
  const surround = [...near.keys()].filter(
    cell => near[cell] && grid.cover.data[cell] === 255 && body[cell] > 0.8,
  );
  const [inner, outer] = [patch, surround].map(cells => meanColour(grid.colours, cells));
  const brightness = 30 + Math.max(Math.hypot(...inner), Math.hypot(...outer));
  return { inner, outer, contrast: colourGap(inner, outer) / brightness };
}
