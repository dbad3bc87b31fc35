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
  const sumA = a[0] + a[1] + a[2] + 24;
  const sumB = b[0] + b[1] + b[2] + 24;
  let squared = 0;
  for (let channel = 0; channel < 3; channel++) {
    squared += ((a[channel] + 8) / sumA - (b[channel] + 8) / sumB) ** 2;
  }
  return Math.sqrt(squared);
}

export const colourGap = (a: Rgb, b: Rgb): number =>
  Math.sqrt((a[0] - b[0]) ** 2 + (a[1] - b[1]) ** 2 + (a[2] - b[2]) ** 2);
