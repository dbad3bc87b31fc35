import { findOccupiedBox } from './occupied';
import { blendPixels, getChannel, samplePixel, SUBPIXELS, type PackedPicture } from './packed';
import { INSIDE, type Box, type Mask, type Picture, type Size } from './raster';

/** A picture's colours without their detail, as red, green or blue (0, 1, 2) at any point. */
export type Wash = (x: number, y: number, channel: number) => number;

/** The cells behind a `Wash`, for callers that sample it often. */
export interface ColourGrid {
  cells: PackedPicture;
  cellSize: number;
  /** The pixel where the first cell starts. */
  left: number;
  top: number;
}

/** For each cell: its weighted sums of red, green and blue, and its weight. */
interface Level extends Size {
  data: Float32Array;
}

/** The grid reaches this far past the known pixels, and its edges repeat from there. */
const MARGIN_CELLS = 8;

export function washOf(picture: Picture, known: Mask, side: number): Wash {
  const grid = buildColourGrid(picture, known, side);
  return (x, y, channel) => getChannel(sampleColourGrid(grid, x, y), channel);
}

/** Averages the known pixels over cells of a given side, and carries them on smoothly beyond. */
export function buildColourGrid(picture: Picture, known: Mask, side: number): ColourGrid {
  const cellSize = Math.max(2, Math.round(side));
  const box = findOccupiedBox(known, MARGIN_CELLS * cellSize);
  const cells = pushAndPull(sumCells(picture, known, box, cellSize));
  return { cells, cellSize, left: box.left, top: box.top };
}

/** Returns a packed pixel. */
export function sampleColourGrid(grid: ColourGrid, x: number, y: number): number {
  const scale = SUBPIXELS / grid.cellSize;
  return samplePixel(
    grid.cells,
    ((x + 0.5 - grid.left) * scale - SUBPIXELS / 2) | 0,
    ((y + 0.5 - grid.top) * scale - SUBPIXELS / 2) | 0,
  );
}

function createLevel(size: Size, cellSize: number): Level {
  const width = Math.max(1, Math.ceil(size.width / cellSize));
  const height = Math.max(1, Math.ceil(size.height / cellSize));
  return { width, height, data: new Float32Array(width * height * 4) };
}

function sumCells({ width, data }: Picture, known: Mask, box: Box, cellSize: number): Level {
  const level = createLevel(box, cellSize);
  const sums = level.data;
  const stride = Math.ceil(cellSize / 3) | 0;
  const weight = 2 * (stride / cellSize) ** 2;
  for (let y = 0; y < box.height; y += stride) {
    const firstCell = ((y / cellSize) | 0) * level.width;
    const firstPixel = ((box.top + y) * width + box.left) | 0;
    for (let x = 0; x < box.width; x += stride) {
      if (known.data[firstPixel + x] < INSIDE) continue;
      const from = (firstPixel + x) * 4;
      const to = ((firstCell + x / cellSize) | 0) * 4;
      sums[to] += data[from] * weight;
      sums[to + 1] += data[from + 1] * weight;
      sums[to + 2] += data[from + 2] * weight;
      sums[to + 3] += weight;
    }
  }
  return level;
}

function halveLevel(level: Level): Level {
  const { width, height, data } = level;
  const coarse = createLevel(level, 2);
  for (let y = 0, from = 0; y < height; y++) {
    for (let x = 0; x < width; x++, from += 4) {
      if (data[from + 3] === 0) continue;
      const gain = Math.min(1, 1 / data[from + 3]);
      const to = (((y >> 1) * coarse.width + (x >> 1)) * 4) | 0;
      for (let channel = 0; channel < 4; channel++) {
        coarse.data[to + channel] += data[from + channel] * gain;
      }
    }
  }
  return coarse;
}

/** Gives each cell its own mean where it has one, and otherwise that of an ever coarser copy. */
function pushAndPull(level: Level): PackedPicture {
  const { width, height, data: sums } = level;
  const coarse = width * height > 1 ? pushAndPull(halveLevel(level)) : null;
  const data = new Int32Array(width * height);
  const means = new Uint8ClampedArray(data.buffer);
  const quarter = SUBPIXELS / 4;
  for (let y = 0, cell = 0; y < height; y++) {
    for (let x = 0; x < width; x++, cell++) {
      const weight = sums[cell * 4 + 3];
      for (let index = cell * 4; weight > 0 && index < cell * 4 + 3; index++) {
        means[index] = sums[index] / weight;
      }
      if (weight >= 1 || !coarse) continue;
      const fallback = samplePixel(coarse, (2 * x - 1) * quarter, (2 * y - 1) * quarter);
      data[cell] = blendPixels(fallback, data[cell], (weight * SUBPIXELS) | 0);
    }
  }
  return { width, height, data };
}
