import { clamp } from '../geometry';
import type { Field, Mask } from './raster';

/** The value of the nearest pixel, or 0 beyond the edges. */
export function valueAt({ width, height, data }: Mask | Field, x: number, y: number): number {
  const column = Math.round(x);
  const row = Math.round(y);
  return column >= 0 && row >= 0 && column < width && row < height ? data[row * width + column] : 0;
}

/** Bilinear, with edges repeated outward. */
export function sampleAt({ width, height, data }: Mask | Field, x: number, y: number): number {
  const across = clamp(x, 0, width - 1);
  const down = clamp(y, 0, height - 1);
  const column = across | 0;
  const row = down | 0;
  const above = (row * width + column) | 0;
  const below = row < height - 1 ? (above + width) | 0 : above;
  const next = column < width - 1 ? 1 : 0;
  const top = data[above] + (data[above + next] - data[above]) * (across - column);
  const bottom = data[below] + (data[below + next] - data[below]) * (across - column);
  return top + (bottom - top) * (down - row);
}
