// A pixel as one 32-bit integer, whose four channels are interpolated two at a time.
import type { Picture, Size } from './raster';

/** Red is the lowest byte of each pixel, and alpha the highest. */
export interface PackedPicture extends Size {
  data: Int32Array;
}

/** `samplePixel` takes integer coordinates, in this many steps to a pixel. */
export const SUBPIXELS = 256;
export const RGB_BITS = 0xffffff;

const EVEN_BYTES = 0x00ff00ff;
const ROUNDING = 0x00800080;

/** A view that shares the picture's memory. */
export function viewAsPacked({ width, height, data }: Picture): PackedPicture {
  return { width, height, data: new Int32Array(data.buffer, data.byteOffset, width * height) };
}

/** Channels 0 to 3 are red, green, blue and alpha. */
export const getChannel = (pixel: number, channel: number): number =>
  (pixel >> (8 * channel)) & 255;

/** `weight` is that of `to`, from 0 to `SUBPIXELS`. */
export function blendPixels(from: number, to: number, weight: number): number {
  const rest = 256 - weight;
  const even = Math.imul(from & EVEN_BYTES, rest) + Math.imul(to & EVEN_BYTES, weight);
  const odd = Math.imul((from >> 8) & EVEN_BYTES, rest) + Math.imul((to >> 8) & EVEN_BYTES, weight);
  return (((even + ROUNDING) >> 8) & EVEN_BYTES) | ((odd + ROUNDING) & ~EVEN_BYTES);
}

/** Bilinear, with edges repeated outward. A picture with transparency must be premultiplied. */
export function samplePixel(picture: PackedPicture, subpixelX: number, subpixelY: number): number {
  const { data } = picture;
  const width = picture.width | 0;
  const x = Math.max(0, Math.min(subpixelX, (width - 1) << 8));
  const y = Math.max(0, Math.min(subpixelY, (picture.height - 1) << 8));
  const above = Math.imul(y >> 8, width) + (x >> 8);
  const below = y & 255 ? above + width : above;
  const next = x & 255 ? 1 : 0;
  return blendPixels(
    blendPixels(data[above], data[above + next], x & 255),
    blendPixels(data[below], data[below + next], x & 255),
    y & 255,
  );
}
