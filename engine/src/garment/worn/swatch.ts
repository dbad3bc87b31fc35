import { sum } from 'd3-array';
import type { Mask, Picture } from '../../raster';

const STRIDE = 3;

/** An even scattering of the pixels that hold any of some labels. */
export function pixelsOf({ width, height, data }: Mask, labels: readonly number[]): number[] {
  const pixels: number[] = [];
  for (let y = 0; y < height; y += STRIDE) {
    for (let pixel = y * width; pixel < (y + 1) * width; pixel += STRIDE) {
      if (labels.includes(data[pixel])) pixels.push(pixel);
    }
  }
  return pixels;
}

const LEVELS = 6;

/** The share of the pixels near each of 216 colours. Each is spread over the eight around it. */
export function paletteOf({ data }: Picture, pixels: readonly number[]): Float32Array {
  const palette = new Float32Array(LEVELS ** 3);
  for (const pixel of pixels) {
    for (let corner = 0; corner < 8; corner++) {
      let [bin, weight] = [0, 1 / pixels.length];
      for (let channel = 0; channel < 3; channel++) {
        const place = (data[pixel * 4 + channel] / 256) * (LEVELS - 1);
        const above = (corner >> channel) & 1;
        bin = bin * LEVELS + Math.floor(place) + above;
        weight *= above ? place % 1 : 1 - (place % 1);
      }
      palette[bin] += weight;
    }
  }
  return palette;
}

/** 1 for the same cloth, 0 for two that share no colour. */
export const overlapOf = (a: Float32Array, b: Float32Array): number =>
  sum(a, (share, bin) => Math.min(share, b[bin]));
