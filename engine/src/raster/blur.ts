import { blankField, type Field, type Mask } from './raster';

/** The mean over a square of side 2 × radius + 1, with edges repeated outward. */
export function boxBlur(source: Field | Mask, radius: number): Field {
  const { width, height } = source;
  const data = source.data instanceof Float32Array ? source.data : new Float32Array(source.data);
  const reach = Math.max(1, Math.round(radius));
  const weight = 1 / (2 * reach + 1) ** 2;
  const blurred = blankField(source);
  const out = blurred.data;
  const columns = new Float64Array(width);
  const rowStart = (y: number) => Math.min(height - 1, Math.max(0, y)) * width;

  for (let y = -reach - 1; y < reach; y++) {
    const row = rowStart(y);
    for (let x = 0; x < width; x++) columns[x] += data[row + x];
  }
  for (let y = 0; y < height; y++) {
    const entering = rowStart(y + reach);
    const leaving = rowStart(y - reach - 1);
    for (let x = 0; x < width; x++) columns[x] += data[entering + x] - data[leaving + x];

    let sum = columns[0] * (reach + 1);
    for (let x = 0; x < reach; x++) sum += columns[Math.min(x, width - 1)];
    for (let x = 0, pixel = y * width; x < width; x++, pixel++) {
      sum += columns[Math.min(x + reach, width - 1)] - columns[Math.max(x - reach - 1, 0)];
      out[pixel] = sum * weight;
    }
  }
  return blurred;
}

/** Close to a Gaussian that fades out at `radius`, in a time that does not depend on it. */
export function blur(source: Field | Mask, radius: number): Field {
  return boxBlur(boxBlur(source, radius / 2), radius / 2);
}
