import { findOccupiedBox } from './occupied';
import { blankField, type Field, type Mask } from './raster';

/** The mean over a square of side 2 × radius + 1, with edges repeated outward. */
export function boxBlur(source: Field | Mask, radius: number): Field {
  const { width, height, data } = source;
  const reach = Math.max(1, Math.round(radius)) | 0;
  const blurred = blankField(source);
  const box = findOccupiedBox(source, reach);
  // Sums down each column, with room on both sides for the repeated edges.
  const padded = new Float64Array(box.width + 2 * reach + 1);
  const columns = padded.subarray(reach, reach + box.width);
  const getRowStart = (y: number) => (Math.min(height - 1, Math.max(0, y)) * width + box.left) | 0;

  for (let y = box.top - reach - 1; y < box.top + reach; y++) {
    const start = getRowStart(y);
    for (let x = 0; x < columns.length; x++) columns[x] += data[start + x];
  }
  for (let y = box.top; y < box.top + box.height; y++) {
    const entering = getRowStart(y + reach);
    const leaving = getRowStart(y - reach - 1);
    for (let x = 0; x < columns.length; x++) columns[x] += data[entering + x] - data[leaving + x];
    padded.fill(columns[0], 0, reach).fill(columns[box.width - 1], reach + box.width);
    averageRow(padded, 2 * reach + 1, blurred.data, getRowStart(y));
  }
  return blurred;
}

function averageRow(
  columns: Float64Array,
  side: number,
  target: Float32Array,
  start: number,
): void {
  const weight = 1 / side ** 2;
  const count = columns.length - side;
  let sum = 0;
  for (let x = 0; x < side; x++) sum += columns[x];
  for (let x = 0; x < count; x++) {
    target[start + x] = sum * weight;
    sum += columns[x + side] - columns[x];
  }
}

/** Close to a Gaussian that fades out at `radius`, in a time that does not depend on it. */
export function blur(source: Field | Mask, radius: number): Field {
  return boxBlur(boxBlur(source, radius / 2), radius / 2);
}
