// A small perceptron that says whether two regions are one piece. See training/rail/fit_merge.py.
import { sum } from 'd3-array';
import { clamp } from '../geometry';
import { valueAt, type Field } from '../raster';
import { computeDistances } from './affinity';
import type { Border } from './borders';
import weights from './mergeWeights.json' with { type: 'json' };
import { comparePalettes, getSharedWidth, type Region } from './region';
import type { Survey } from './survey';

export interface RegionPair {
  larger: Region;
  smaller: Region;
  /** Undefined if the regions do not touch. */
  border?: Border;
}

const MIDPOINT_COUNT = 12;
/** Keeps the ratio of two dark regions' lumas near 1. */
const LUMA_OFFSET = 15;

/** Another piece can part two regions of one garment, but the wall seldom does. */
function measureClothBetween(first: Region, second: Region, cloth: Field): number {
  const { width } = cloth;
  const midpoints = first.sample.slice(0, MIDPOINT_COUNT).map((pixel, index) => {
    const other = second.sample[index];
    return valueAt(
      cloth,
      ((pixel % width) + (other % width)) / 2,
      Math.floor((pixel + other) / (2 * width)),
    );
  });
  return sum(midpoints) / MIDPOINT_COUNT;
}

function describeRegion({ pixels, bounds, shown, features }: Region): number[] {
  const meanWidth = pixels.length / bounds.height;
  return [Math.log(meanWidth), Math.log(bounds.height), shown, features[0].logPrecision];
}

function describeLayout({ bounds: larger }: Region, { bounds: smaller }: Region): number[] {
  const columnOverlap = getSharedWidth(larger, smaller) / Math.min(larger.width, smaller.width);
  const height = Math.max(larger.height, smaller.height);
  const topOffset = (smaller.top - larger.top) / height;
  const bottomOffset = topOffset + (smaller.height - larger.height) / height;
  return [columnOverlap, topOffset, bottomOffset].map(value => clamp(value, -1, 1));
}

export function computeMergeFeatures({ larger, smaller, border }: RegionPair, { cloth }: Survey) {
  const distances = larger.features.flatMap((features, scale) =>
    computeDistances(features, smaller.features[scale]),
  );
  const contact = Math.log1p((border?.length ?? 0) / Math.sqrt(smaller.pixels.length));
  const edgeStrength = border ? border.total / border.length : 1;
  return [
    ...distances.map(Math.log1p),
    contact,
    edgeStrength,
    border ? 1 : measureClothBetween(larger, smaller, cloth),
    comparePalettes(larger, smaller) ** 2,
    Math.log((smaller.luma + LUMA_OFFSET) / (larger.luma + LUMA_OFFSET)),
    ...describeLayout(larger, smaller),
    ...describeRegion(larger),
    ...describeRegion(smaller),
    Math.log1p(larger.exposedWidth),
    Math.log1p(smaller.exposedWidth),
    border ? border.topTotal / border.topLength : 1,
  ];
}

const computeDotProduct = (first: number[], second: number[]) =>
  first.reduce((total, value, index) => total + value * second[index], 0);

/** The logit that the two regions are one piece. */
export function scoreMerge(pair: RegionPair, survey: Survey): number {
  const features = computeMergeFeatures(pair, survey);
  const hidden = weights.hidden.map((row, index) =>
    Math.tanh(computeDotProduct(row, features) + weights.hiddenBiases[index]),
  );
  return computeDotProduct(weights.output, hidden) + weights.outputBias;
}
