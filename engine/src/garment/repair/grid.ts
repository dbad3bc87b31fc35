// Outlines are repaired on a coarse grid, so that the cost does not grow with the photo.
import { range } from 'd3-array';
import { blankMask, blankPicture, cropMask, padBox, resizeMask } from '../../raster';
import type { Mask, Picture, Size } from '../../raster';
import { moveShape } from '../moveShape';
import type { ClothShape } from '../parts/vocabulary';

export interface PartedCutout {
  cutout: Picture;
  parts: Mask;
  shape: ClothShape;
}

interface Grid extends PartedCutout {
  /** In pixels of the full-size cut-out. */
  cellSide: number;
}

const LONG_SIDE = 224;
/** Empty cells around the garment, since a blur repeats its border. */
const MARGIN = 12;

/** Converts a grid coordinate to pixels, on an axis of `gridLength` cells and `length` pixels. */
const toPixels = (coordinate: number, gridLength: number, length: number) =>
  Math.floor(((coordinate - MARGIN) * length) / (gridLength - 2 * MARGIN));

/** Samples the centre of each cell. */
export function createGrid({ cutout, parts, shape }: PartedCutout): Grid {
  const cellSide = Math.max(cutout.width, cutout.height) / LONG_SIDE;
  const [columnCount, rowCount] = [cutout.width, cutout.height].map(length =>
    Math.ceil(length / cellSide),
  );
  const size = { width: columnCount + 2 * MARGIN, height: rowCount + 2 * MARGIN };
  const grid = {
    cellSide,
    cutout: blankPicture(size),
    parts: blankMask(size),
    shape: moveShape(shape, ({ x, y }) => ({ x: x / cellSide + MARGIN, y: y / cellSide + MARGIN })),
  };
  for (let row = MARGIN; row < MARGIN + rowCount; row++) {
    const rowStart = toPixels(row + 0.5, size.height, cutout.height) * cutout.width;
    for (let column = MARGIN; column < MARGIN + columnCount; column++) {
      const pixel = rowStart + toPixels(column + 0.5, size.width, cutout.width);
      const cell = row * size.width + column;
      grid.parts.data[cell] = parts.data[pixel];
      for (let channel = 0; channel < 4; channel++) {
        grid.cutout.data[cell * 4 + channel] = cutout.data[pixel * 4 + channel];
      }
    }
  }
  return grid;
}

export function upsampleGridMask(mask: Mask, size: Size): Promise<Mask> {
  return resizeMask(cropMask(mask, padBox({ ...mask, left: 0, top: 0 }, -MARGIN, mask)), size);
}

/** The pixels of a cut-out of `size` that lie in the non-zero cells of `mask`. */
export function listCellPixels(mask: Mask, size: Size): number[] {
  const listSpan = (coordinate: number, axis: keyof Size) =>
    range(
      toPixels(coordinate, mask[axis], size[axis]),
      toPixels(coordinate + 1, mask[axis], size[axis]),
    ).filter(position => position >= 0 && position < size[axis]);
  return range(mask.data.length)
    .filter(cell => mask.data[cell] > 0)
    .flatMap(cell => {
      const columns = listSpan(cell % mask.width, 'width');
      const rows = listSpan(Math.floor(cell / mask.width), 'height');
      return rows.flatMap(y => columns.map(x => y * size.width + x));
    });
}
