import { converter } from 'culori';
import { clamp } from '../../geometry';
import { INSIDE, lumaAt, type Picture } from '../../raster';

/** A colour in Oklab, and the share of the piece that has it. */
export interface Shade {
  l: number;
  a: number;
  b: number;
  share: number;
}

const SAMPLES = 2500;
/** A step in brightness this large is an edge between two colours, not a fold. */
const EDGE_CONTRAST = 60;

const toOklab = converter('oklab');

/** A pixel on an edge is a blend that the cloth doesn't have, so it counts as the nearer side. */
function unblended(cutout: Picture, pixel: number, reach: number): number {
  const { width, data } = cutout;
  const ownLuma = lumaAt(cutout, pixel);
  let [darkest, lightest] = [pixel, pixel];
  let [low, high] = [ownLuma, ownLuma];
  for (let down = -2; down <= 2; down++) {
    for (let across = -2; across <= 2; across++) {
      const other = clamp(pixel + (down * width + across) * reach, 0, data.length / 4 - 1);
      // By the outline, the other side of an edge may be backdrop.
      if (data[other * 4 + 3] < INSIDE) return pixel;
      const luma = lumaAt(cutout, other);
      if (luma < low) [darkest, low] = [other, luma];
      if (luma > high) [lightest, high] = [other, luma];
    }
  }
  if (high - low < EDGE_CONTRAST) return pixel;
  return ownLuma < (low + high) / 2 ? darkest : lightest;
}

function countOpaquePixels({ data }: Picture): number {
  let count = 0;
  for (let offset = 3; offset < data.length; offset += 4) if (data[offset] >= INSIDE) count++;
  return count;
}

/** An even sample of the piece's pixels. */
export function shadesOf(cutout: Picture): Shade[] {
  const { width, height, data } = cutout;
  const area = countOpaquePixels(cutout);
  const reach = Math.ceil(Math.max(width, height) / 1200);
  const shades: Omit<Shade, 'share'>[] = [];
  for (let pixel = 0, seen = 0, next = 0; pixel < width * height; pixel++) {
    if (data[pixel * 4 + 3] < INSIDE || seen++ < next) continue;
    const [r, g, b] = data.subarray(unblended(cutout, pixel, reach) * 4);
    shades.push(toOklab({ mode: 'rgb', r: r / 255, g: g / 255, b: b / 255 }));
    // Uneven steps, or they could keep time with a stripe and see only one of its colours.
    next = ((shades.length + ((shades.length * Math.SQRT2) % 1)) * area) / SAMPLES;
  }
  return shades.map(({ l, a, b }) => ({ l, a, b, share: 1 / shades.length }));
}

/** Hue and saturation, which stay the same where cloth falls into shadow. */
export function tintOf({ l, a, b }: Omit<Shade, 'share'>) {
  return { x: a / (l + 0.2), y: b / (l + 0.2) };
}
