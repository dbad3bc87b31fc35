import { clamp, mix } from '../../src/geometry';
import type { Picture } from '../../src/raster';

/** Writes the bilinear sample at (`x`, `y`) into `texel`, as RGBA. */
export function readTexel(
  { width, height, data }: Picture,
  x: number,
  y: number,
  texel: Float32Array,
) {
  const [column, row] = [clamp(x, 0, width - 1.01), clamp(y, 0, height - 1.01)];
  const corner = (Math.floor(row) * width + Math.floor(column)) * 4;
  const [right, lower] = [column - Math.floor(column), row - Math.floor(row)];
  for (let channel = 0, above = corner; channel < 4; channel++, above++) {
    const below = above + width * 4;
    const upper = mix(data[above], data[above + 4], right);
    texel[channel] = mix(upper, mix(data[below], data[below + 4], right), lower);
  }
}
