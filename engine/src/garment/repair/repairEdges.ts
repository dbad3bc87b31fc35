import { add, scale, smoothstep } from '../../geometry';
import {
  alphaOf,
  areaOf,
  blankMask,
  cropMask,
  dilate,
  INSIDE,
  maskWhere,
  padBox,
} from '../../raster';
import {
  resizeMask,
  toMask,
  toPicture,
  toSharp,
  type Mask,
  type Picture,
  type Size,
} from '../../raster';
import { scoreColour, type ColourModel } from '../cutout/palette';
import { moveShape } from '../moveShape';
import type { ClothShape } from '../parts/vocabulary';
import { Part } from '../reading';
import { growThrough } from './grow';
import { inpaintCloth } from './inpaint';
import { fillNotches } from './notches';
import { smoothOutline } from './outline';
import { findSideFringes } from './sideFringes';

interface PartedCutout {
  cutout: Picture;
  parts: Mask;
  shape: ClothShape;
}

const GRID_SIDE = 256;
/** Empty cells around the grid, since a blur repeats its border. */
const GRID_MARGIN = 12;
/** Opacity rises between these levels of the soft outline. Both are above half, to cut off the fringe. */
const [EDGE_START, EDGE_END] = [140, 185];
const MAX_BACKDROP_SCORE = -0.7;

// Fractions of the garment's size, which is the square root of its area.
const MAX_NOTCH_HEIGHT = 0.25;
const MAX_FRINGE_WIDTH = 0.07;
const PATCH_RADIUS = 0.05;

/** A copy whose long side is `GRID_SIDE`, within a margin. */
async function toGrid({ cutout, parts, shape }: PartedCutout): Promise<PartedCutout> {
  const shrink = (raster: Picture | Mask) =>
    toSharp(raster).resize(GRID_SIDE, GRID_SIDE, { fit: 'inside', kernel: 'nearest' }).extend({
      top: GRID_MARGIN,
      bottom: GRID_MARGIN,
      left: GRID_MARGIN,
      right: GRID_MARGIN,
      background: '#0000',
    });
  const gridScale = GRID_SIDE / Math.max(cutout.width, cutout.height);
  return {
    cutout: await toPicture(shrink(cutout)),
    parts: await toMask(shrink(parts)),
    shape: moveShape(shape, point =>
      add(scale(point, gridScale), { x: GRID_MARGIN, y: GRID_MARGIN }),
    ),
  };
}

function fromGrid(mask: Mask, size: Size): Promise<Mask> {
  return resizeMask(cropMask(mask, padBox({ ...mask, left: 0, top: 0 }, -GRID_MARGIN, mask)), size);
}

/** Backdrop that the mask kept beside a seam, as under an arm or between the legs. */
function findTrappedBackdrop(
  { cutout, parts, shape }: PartedCutout,
  colourModel: ColourModel,
  maxWidth: number,
): Mask {
  const bodyTop = shape.kind === 'torso' ? shape.armpit.left.y : 0;
  const fringes = findSideFringes(cutout, { parts, visible: parts, bodyTop, maxWidth });
  const isBackdrop = (cell: number) =>
    fringes.data[cell] > 0 && scoreColour(colourModel, cutout, cell) < MAX_BACKDROP_SCORE;
  return dilate(maskWhere(fringes, isBackdrop), 1.5);
}

/** Smooths, in place, an outline that was cut from an uneven backdrop, and inpaints what that adds. */
export async function repairEdges(garment: PartedCutout, colourModel: ColourModel): Promise<void> {
  const { cutout, parts } = garment;
  const grid = await toGrid(garment);
  const gridAlpha = alphaOf(grid.cutout);
  const garmentSize = Math.sqrt(areaOf(gridAlpha));
  const backdrop = await fromGrid(
    findTrappedBackdrop(grid, colourModel, MAX_FRINGE_WIDTH * garmentSize),
    cutout,
  );
  fillNotches(gridAlpha, grid.parts, grid.shape, MAX_NOTCH_HEIGHT * garmentSize);
  const outline = await fromGrid(
    smoothOutline(gridAlpha, grid.parts, grid.shape, garmentSize),
    cutout,
  );

  const [region, known] = [blankMask(cutout), blankMask(cutout)];
  for (let pixel = 0; pixel < outline.data.length; pixel++) {
    region.data[pixel] = 255 * smoothstep(EDGE_START, EDGE_END, outline.data[pixel]);
    if (region.data[pixel] === 0) parts.data[pixel] = Part.none;
    else if (cutout.data[pixel * 4 + 3] === 255 && backdrop.data[pixel] < INSIDE)
      known.data[pixel] = 255;
    cutout.data[pixel * 4 + 3] = region.data[pixel];
  }
  const pixelsPerCell = Math.max(cutout.width, cutout.height) / GRID_SIDE;
  const patchRadius = PATCH_RADIUS * garmentSize * pixelsPerCell;
  inpaintCloth(cutout, { region, known, source: known, patchRadius });
  growThrough(parts, region);
}
