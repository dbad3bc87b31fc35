import { sum } from 'd3-array';
import type { Population } from './dimensions';

export interface Belief extends Population {
  /** How well the belief foresaw all that it has been told, as a log likelihood. */
  evidence: number;
}

/** A noisy look at a weighted sum of the unknowns. */
export interface Observation {
  weights: number[];
  value: number;
  variance: number;
}

const weigh = (values: number[], weights: number[]) => sum(values, (v, i) => v * weights[i]);

/** How far the observation is from what the belief expects, and the variance it expects of that. */
export function surpriseAt({ mean, covariance }: Belief, observation: Observation) {
  const { weights, value } = observation;
  const pull = covariance.map(row => weigh(row, weights));
  const variance = weigh(pull, weights) + observation.variance;
  return { miss: value - weigh(mean, weights), variance, pull };
}

/** One Kalman update. */
export function observe(belief: Belief, observation: Observation): Belief {
  const { miss, variance, pull } = surpriseAt(belief, observation);
  return {
    mean: belief.mean.map((value, i) => value + (pull[i] * miss) / variance),
    covariance: belief.covariance.map((row, i) =>
      row.map((value, j) => value - (pull[i] * pull[j]) / variance),
    ),
    evidence: belief.evidence - (miss ** 2 / variance + Math.log(variance)) / 2,
  };
}
