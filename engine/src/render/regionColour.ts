import { cumsum } from 'd3-array';
import { clamp } from '../geometry';
import type { PersonReading, Region } from '../person/reading';
import type { Picture, Rgb } from '../raster';

const SAMPLE_STRIDE = 7;

/** A sparse sample of the indices of a region's pixels between two rows. */
export function sampleRegion(
  { regions }: PersonReading,
  region: Region,
  fromY = 0,
  toY = regions.height,
): number[] {
  const [start, end] = [fromY, toY].map(
    y => clamp(Math.round(y), 0, regions.height) * regions.width,
  );
  const pixels: number[] = [];
  for (let pixel = start | 0; pixel < end; pixel += SAMPLE_STRIDE) {
    if (regions.data[pixel] === region) pixels.push(pixel);
  }
  return pixels;
}

/** Black if `pixels` is empty. */
export function computeMedianColour({ data }: Picture, pixels: number[]): Rgb {
  const getMedian = (channel: number) => computeMedianLevel(data, pixels, channel);
  return [getMedian(0), getMedian(1), getMedian(2)];
}

function computeMedianLevel(data: Uint8ClampedArray, pixels: number[], channel: number): number {
  const histogram = new Int32Array(256);
  for (const pixel of pixels) histogram[data[pixel * 4 + channel]]++;
  return cumsum(histogram).findIndex(count => count >= pixels.length / 2);
}

export function getPixelColour({ data }: Picture, pixel: number): Rgb {
  return [data[pixel * 4], data[pixel * 4 + 1], data[pixel * 4 + 2]];
}
