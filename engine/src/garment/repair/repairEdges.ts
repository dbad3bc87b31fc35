import { smoothstep } from '../../geometry';
import { alphaOf, areaOf, blankMask, islandsOf, maskWhere, type Mask } from '../../raster';
import type { ColourModel } from '../cutout/palette';
import { Part } from '../reading';
import { findForeignCells } from './foreignCells';
import { createGrid, listCellPixels, upsampleGridMask, type PartedCutout } from './grid';
import { growThrough } from './grow';
import { inpaintCloth } from './inpaint';
import { fillNotches } from './notches';
import { smoothOutline } from './outline';

/** Alpha for each level of the soft outline. It starts above half, which cuts off the fringe. */
const ALPHA_BY_LEVEL = Uint8Array.from(
  { length: 256 },
  (_, level) => 255 * smoothstep(140, 185, level),
);

/** As a fraction of the garment's area. */
const MAX_SPECK_AREA = 0.03;

// Fractions of the garment's size, which is the square root of its area.
const MAX_NOTCH_LENGTH = 0.25;
const PATCH_RADIUS = 0.05;

/** Erases the slivers that erased backdrop leaves behind, which `fillNotches` would join to the garment. */
function eraseSpecks({ cutout, parts }: PartedCutout): void {
  const islands = islandsOf(maskWhere(parts, cell => parts.data[cell] !== Part.none));
  for (const speck of islands.filter(({ length }) => length < MAX_SPECK_AREA * islands[0].length)) {
    for (const cell of speck) {
      parts.data[cell] = Part.none;
      cutout.data[cell * 4 + 3] = 0;
    }
  }
}

/** Sets alpha from `outline`. Returns the new alpha, and the pixels within it that were opaque. */
function applyOutline({ cutout, parts, shape }: PartedCutout, outline: Mask) {
  const [region, known] = [blankMask(cutout), blankMask(cutout)];
  // Straps can be thinner than a grid cell, so above the neckline they keep their own outline.
  const hasStraps = shape.kind === 'torso' && shape.hangsFrom !== 'shoulders';
  const strapsEnd = hasStraps ? Math.round(shape.neckline.y) * cutout.width : 0;
  for (let pixel = 0; pixel < outline.data.length; pixel++) {
    const alpha =
      pixel < strapsEnd ? cutout.data[pixel * 4 + 3] : ALPHA_BY_LEVEL[outline.data[pixel]];
    if (alpha === 0) parts.data[pixel] = Part.none;
    else if (pixel < strapsEnd || cutout.data[pixel * 4 + 3] === 255) known.data[pixel] = 255;
    region.data[pixel] = alpha;
    cutout.data[pixel * 4 + 3] = alpha;
  }
  return { region, known };
}

/** Smooths, in place, an outline that was cut from an uneven backdrop, and inpaints what that adds. */
export async function repairEdges(garment: PartedCutout, colourModel: ColourModel): Promise<void> {
  const { cutout, parts } = garment;
  const grid = createGrid(garment);
  eraseSpecks(grid);
  const gridAlpha = alphaOf(grid.cutout);
  const garmentSize = Math.sqrt(areaOf(gridAlpha));
  const filledParts = { ...grid.parts, data: grid.parts.data.slice() };
  fillNotches(gridAlpha, filledParts, grid.shape, MAX_NOTCH_LENGTH * garmentSize);
  const outline = smoothOutline(gridAlpha, filledParts, grid.shape, garmentSize);
  // The resize runs on another thread while the foreign cells are found.
  const pendingOutline = upsampleGridMask(outline, cutout);
  const foreignCells = findForeignCells(grid, colourModel, garmentSize);

  const { region, known } = applyOutline(garment, await pendingOutline);
  for (const pixel of listCellPixels(foreignCells, cutout)) known.data[pixel] = 0;
  const patchRadius = PATCH_RADIUS * garmentSize * grid.cellSide;
  inpaintCloth(cutout, { region, known, source: known, patchRadius });
  growThrough(parts, region);
}
