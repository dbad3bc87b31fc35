import { sigmoid } from '../geometry';
import type { Size } from '../raster';
import type { CellFeatures } from './railNetwork';
import type { Region } from './region';

/** The logit that two cells with equal features are one piece, as in `training/rail/train.py`. */
const AFFINITY_BIAS = 4;
const PAIR_COUNT = 24;
/** Bounds the result to about ±6. */
const MIN_PROBABILITY = 0.002;

function getCellIndex({ centre: grid }: CellFeatures, view: Size, pixel: number): number {
  const column = Math.floor(((pixel % view.width) * grid.width) / view.width);
  const row = Math.floor((Math.floor(pixel / view.width) * grid.height) / view.height);
  return row * grid.width + column;
}

function computeCellDistance(
  { centre, logPrecision, embedding }: CellFeatures,
  first: number,
  second: number,
): number {
  let squaredDistance = 0;
  for (const { data } of embedding) squaredDistance += (data[first] - data[second]) ** 2;
  const precision = Math.exp((logPrecision.data[first] + logPrecision.data[second]) / 2);
  return (
    precision * Math.abs(centre.data[first] - centre.data[second]) + Math.sqrt(squaredDistance)
  );
}

/** The network's logit that two regions of `view` lie on one piece. */
export function computeAffinity(
  cells: CellFeatures,
  view: Size,
  first: Region,
  second: Region,
): number {
  let probability = 0;
  for (let index = 0; index < PAIR_COUNT; index++) {
    const firstCell = getCellIndex(cells, view, first.sample[index]);
    const secondCell = getCellIndex(cells, view, second.sample[index]);
    probability +=
      sigmoid(AFFINITY_BIAS - computeCellDistance(cells, firstCell, secondCell)) / PAIR_COUNT;
  }
  return Math.log((probability + MIN_PROBABILITY) / (1 - probability + MIN_PROBABILITY));
}
