import { sum } from 'd3-array';
import type { Picture } from './raster';

export type Rgb = readonly [red: number, green: number, blue: number];

export function meanColour({ data }: Picture, pixels: ArrayLike<number>): Rgb {
  let [red, green, blue] = [0, 0, 0];
  for (let i = 0; i < pixels.length; i++) {
    red += data[pixels[i] * 4];
    green += data[pixels[i] * 4 + 1];
    blue += data[pixels[i] * 4 + 2];
  }
  const count = Math.max(1, pixels.length);
  return [red / count, green / count, blue / count];
}

/** How far apart two colours are once brightness is set aside. One person's skin stays under 0.06. */
export function hueGap(a: Rgb, b: Rgb): number {
  const shares = (colour: Rgb) => colour.map(value => (value + 8) / (sum(colour) + 24));
  const [first, second] = [shares(a), shares(b)];
  return Math.hypot(...first.map((share, channel) => share - second[channel]));
}

export const colourGap = (a: Rgb, b: Rgb): number =>
  Math.hypot(a[0] - b[0], a[1] - b[1], a[2] - b[2]);
