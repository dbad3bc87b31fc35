// Smooth quantities, computed on cells of several pixels.
import { blur } from './blur';
import { distanceTo } from './distance';
import { blankMask, type Field, type Mask } from './raster';
import { listBorderPixels } from './rings';
import { sampleAt } from './sample';

export interface CoarseField {
  cells: Field;
  /** In pixels. */
  cellSize: number;
}

/** Reads the pixel nearest the middle of each cell. */
function downsample({ width, height, data }: Mask, cellSize: number): Mask {
  const step = cellSize | 0;
  const cells = blankMask({ width: Math.ceil(width / step), height: Math.ceil(height / step) });
  const [lastX, columnCount] = [(width - 1) | 0, cells.width | 0];
  for (let row = 0, cell = 0; row < cells.height; row++) {
    const rowStart = (Math.min(height - 1, row * step + (step >> 1)) * width) | 0;
    for (let column = 0; column < columnCount; column++, cell++) {
      cells.data[cell] = data[rowStart + Math.min(lastX, column * step + (step >> 1))];
    }
  }
  return cells;
}

/** Bilinear. `x` and `y` are in pixels. */
export function sampleCoarse({ cells, cellSize }: CoarseField, x: number, y: number): number {
  return sampleAt(cells, (x + 0.5) / cellSize - 0.5, (y + 0.5) / cellSize - 0.5);
}

export function blurCoarsely(mask: Mask, radius: number): CoarseField {
  const cellSize = Math.max(1, Math.round(radius / 2.5));
  return { cells: blur(downsample(mask, cellSize), radius / cellSize), cellSize };
}

/** The distance in pixels to the inside of a mask, to within `cellSize`. */
export function measureCoarseDistance(mask: Mask, cellSize: number): CoarseField {
  const { width } = mask;
  const occupied = downsample(mask, cellSize);
  // Sampling alone would miss slivers, which are all border.
  for (const pixel of listBorderPixels(mask)) {
    const y = (pixel / width) | 0;
    const column = ((pixel - y * width) / cellSize) | 0;
    occupied.data[((y / cellSize) | 0) * occupied.width + column] = 255;
  }
  const cells = distanceTo(occupied);
  for (let cell = 0; cell < cells.data.length; cell++) cells.data[cell] *= cellSize;
  return { cells, cellSize };
}
