import { findOccupiedRows } from './box';
import { blankField, type Field, type Mask } from './raster';

/** The mean over a square of side 2 × radius + 1, with edges repeated outward. */
export function boxBlur(source: Field | Mask, radius: number): Field {
  const { width, height, data } = source;
  const reach = Math.max(1, Math.round(radius)) | 0;
  const side = 2 * reach + 1;
  const weight = 1 / side ** 2;
  const blurred = blankField(source);
  const out = blurred.data;
  // Sums down each column, with room on both sides for the repeated edges.
  const columns = new Float64Array(width + side);
  const rowStart = (y: number) => Math.min(height - 1, Math.max(0, y)) * width;
  const { top, bottom } = findOccupiedRows(source, reach);

  for (let y = top - reach - 1; y < top + reach; y++) {
    const row = rowStart(y);
    for (let x = 0; x < width; x++) columns[x + reach] += data[row + x];
  }
  for (let y = top; y < bottom; y++) {
    const entering = rowStart(y + reach);
    const leaving = rowStart(y - reach - 1);
    for (let x = 0; x < width; x++) columns[x + reach] += data[entering + x] - data[leaving + x];
    columns.fill(columns[reach], 0, reach).fill(columns[width + reach - 1], width + reach);

    let sum = 0;
    for (let x = 0; x < side; x++) sum += columns[x];
    for (let x = 0, pixel = y * width; x < width; x++, pixel++) {
      out[pixel] = sum * weight;
      sum += columns[x + side] - columns[x];
    }
  }
  return blurred;
}

/** Close to a Gaussian that fades out at `radius`, in a time that does not depend on it. */
export function blur(source: Field | Mask, radius: number): Field {
  return boxBlur(boxBlur(source, radius / 2), radius / 2);
}
