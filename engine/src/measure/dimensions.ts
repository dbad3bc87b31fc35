/** What the population model knows of a body: first the five measures, then what a photo shows. */
export const DIMENSIONS = [
  'shouldersCm',
  'chestCm',
  'waistCm',
  'hipsCm',
  'legCm',
  'height',
  'neckWidth',
  'deltoidWidth',
  'chestWidth',
  'waistWidth',
  'hipWidth',
  'thighWidth',
  'calfWidth',
] as const;
export type Dimension = (typeof DIMENSIONS)[number];

/** One dimension as read from a picture. */
export interface Sighting {
  dimension: Dimension;
  cm: number;
  /** The standard deviation of this reading alone, as a share of it. */
  doubt: number;
  /** How much of the outline is cloth here, from 0 to 1. */
  clothed: number;
}

/** A normal distribution over the logarithms of the `DIMENSIONS`, in their order. */
export interface Population {
  mean: number[];
  covariance: number[][];
}
