import { median, range } from 'd3-array';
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
  const [start, end] = [fromY, toY].map(y => Math.round(y) * regions.width);
  return range(start, end, SAMPLE_STRIDE).filter(pixel => regions.data[pixel] === region);
}

/** Black if `pixels` is empty. */
export function computeMedianColour({ data }: Picture, pixels: number[]): Rgb {
  const getMedian = (channel: number) => median(pixels, pixel => data[pixel * 4 + channel]) ?? 0;
  return [getMedian(0), getMedian(1), getMedian(2)];
}

export function getPixelColour({ data }: Picture, pixel: number): Rgb {
  return [data[pixel * 4], data[pixel * 4 + 1], data[pixel * 4 + 2]];
}
