// A logistic model of whether two regions are one piece, fitted by training/rail/fitMergeModel.ts.
import { sum } from 'd3-array';
import { valueAt, type Field } from '../raster';
import { computeAffinity } from './affinity';
import type { Border } from './borders';
import { comparePalettes, getSharedWidth, type Region } from './region';
import type { Survey } from './survey';

export interface RegionPair {
  larger: Region;
  smaller: Region;
  /** Undefined if the regions do not touch. */
  border?: Border;
}

const MIDPOINT_COUNT = 12;

const WEIGHTS = {
  bias: -3.97,
  fineAffinity: 0.52,
  coarseAffinity: 0.42,
  contact: 2.34,
  edgeStrength: -4.06,
  paletteSimilarity: 2.39,
  columnOverlap: -0.27,
  clothBetween: 2.93,
};

type MergeFeatures = typeof WEIGHTS;

export const MERGE_FEATURE_NAMES = Object.keys(WEIGHTS) as (keyof MergeFeatures)[];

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

export function computeMergeFeatures(
  { larger, smaller, border }: RegionPair,
  { cloth, scales }: Survey,
): MergeFeatures {
  const [first, second] = [larger.bounds, smaller.bounds];
  const [fineAffinity, coarseAffinity] = scales.map(cells =>
    computeAffinity(cells, cloth, larger, smaller),
  );
  const contact = Math.min(1, (border?.length ?? 0) / (2 * Math.sqrt(smaller.pixels.length)));
  const sharedWidth = getSharedWidth(first, second);
  return {
    bias: 1,
    fineAffinity,
    coarseAffinity,
    contact,
    edgeStrength: border ? (contact * border.total) / border.length : 0,
    paletteSimilarity: comparePalettes(larger, smaller) ** 4,
    columnOverlap: Math.max(-1, sharedWidth / Math.min(first.width, second.width)),
    clothBetween: border ? 1 : measureClothBetween(larger, smaller, cloth),
  };
}

/** The logit that the two regions are one piece. */
export function scoreMerge(pair: RegionPair, survey: Survey): number {
  const features = computeMergeFeatures(pair, survey);
  return sum(MERGE_FEATURE_NAMES, name => WEIGHTS[name] * features[name]);
}
