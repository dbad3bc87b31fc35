// The rail network gives the cells of one piece the same centre and the same embedding.
import type { Field, Size } from '../raster';
import type { CellFeatures } from './railNetwork';

export interface MeanFeatures {
  centre: number;
  logPrecision: number;
  embedding: number[];
}

function getCellIndex({ centre: grid }: CellFeatures, view: Size, pixel: number): number {
  const column = Math.floor(((pixel % view.width) * grid.width) / view.width);
  const row = Math.floor((Math.floor(pixel / view.width) * grid.height) / view.height);
  return row * grid.width + column;
}

export function averageFeatures(cells: CellFeatures, view: Size, pixels: number[]): MeanFeatures {
  const indices = pixels.map(pixel => getCellIndex(cells, view, pixel));
  const getMean = ({ data }: Field) =>
    indices.reduce((total, index) => total + data[index], 0) / indices.length;
  return {
    centre: getMean(cells.centre),
    logPrecision: getMean(cells.logPrecision),
    embedding: cells.embedding.map(getMean),
  };
}

/** The two distances that `training/rail/train.py` minimises within a piece. */
export function computeDistances(first: MeanFeatures, second: MeanFeatures): number[] {
  const precision = Math.exp((first.logPrecision + second.logPrecision) / 2);
  return [
    precision * Math.abs(first.centre - second.centre),
    Math.hypot(...first.embedding.map((value, index) => value - second.embedding[index])),
  ];
}
