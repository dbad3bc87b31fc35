import { lumaAt, type Box, type Picture } from '../raster';
import { averageFeatures, type MeanFeatures } from './affinity';
import type { Survey } from './survey';

/** A stretch of cloth within one outline. */
export interface Region {
  pixels: number[];
  bounds: Box;
  /** An even sample of the pixels. */
  sample: number[];
  /** How many of the sample have each of a few colours. */
  palette: Float32Array;
  shown: number;
  luma: number;
  /** The count of its pixels that have no cloth above them, as below a hanger. */
  exposedWidth: number;
  /** The network's mean features at each scale, finest first. */
  features: MeanFeatures[];
}

const SAMPLE_SIZE = 200;
const GOLDEN = (Math.sqrt(5) - 1) / 2;
const TONES = 5;

function paletteOf({ data }: Picture, sample: number[]): Float32Array {
  const palette = new Float32Array(TONES ** 3);
  sample.forEach((pixel, i) => {
    // Dithered, so that a colour on the line between two tones counts for both.
    const toneOf = (channel: number) =>
      Math.floor((data[pixel * 4 + channel] / 256) * (TONES - 1) + ((i * Math.SQRT2) % 1));
    palette[(toneOf(0) * TONES + toneOf(1)) * TONES + toneOf(2)]++;
  });
  return palette;
}

export function createRegion(pixels: number[], view: Picture, seen: Survey): Region {
  let [left, right, first, last] = [view.width, 0, Infinity, 0];
  let exposedWidth = 0;
  for (const pixel of pixels) {
    if (pixel < view.width || seen.cloth.data[pixel - view.width] < 0.5) exposedWidth++;
    left = Math.min(left, pixel % view.width);
    right = Math.max(right, pixel % view.width);
    first = Math.min(first, pixel);
    last = Math.max(last, pixel);
  }
  const [top, bottom] = [Math.floor(first / view.width), Math.floor(last / view.width)];
  const sample = Array.from(
    { length: SAMPLE_SIZE },
    (_, i) => pixels[Math.floor(((i * GOLDEN) % 1) * pixels.length)],
  );
  const getMean = (getValue: (pixel: number) => number) =>
    sample.reduce((total, pixel) => total + getValue(pixel), 0) / SAMPLE_SIZE;
  return {
    pixels,
    sample,
    exposedWidth,
    bounds: { left, top, width: right - left + 1, height: bottom - top + 1 },
    palette: paletteOf(view, sample),
    shown: getMean(seen.shown),
    luma: getMean(pixel => lumaAt(view, pixel)),
    features: seen.scales.map(cells => averageFeatures(cells, view, sample)),
  };
}

/** From 0 for no colour in common to 1 for the same cloth. */
export function comparePalettes(one: Region, other: Region): number {
  return (
    one.palette.reduce((total, count, i) => total + Math.sqrt(count * other.palette[i]), 0) /
    SAMPLE_SIZE
  );
}

/** How many columns two boxes share; negative for a gap. */
export const getSharedWidth = (one: Box, other: Box): number =>
  Math.min(one.left + one.width, other.left + other.width) - Math.max(one.left, other.left);
