// A band of another colour along a hem or a waistband is a trim if it runs evenly from
// side to side. Otherwise it is the inside of the back, a hanger or backdrop.
import { greatestIndex, cumsum, mean, median, quantile, range } from 'd3-array';
import { mix, rolling, type Pair, type Point } from '../../geometry';
import { blankMask, meanColour, type Mask, type Picture } from '../../raster';
import { Part } from '../reading';
import { createColourDistance } from './colourTest';
import { createGrid, listCellPixels, type PartedCutout } from './grid';

/** A band is looked for to this depth, as a fraction of the edge's width. Cloth is sampled beyond it. */
const MAX_BAND_DEPTH = 0.14;
const MAX_WAIST_SAG = 0.22;
/** Colour distances from the cloth. A trim need only be faint, and anything hidden must be distinct. */
const BAND_CONTRAST = { faint: 16, distinct: 34 };
/** In grid cells. Averaging along a row evens out a small print, and keeps a band. */
const ROW_BLUR_RADIUS = 3;
const COLUMN_SMOOTHING_RADIUS = 4;
/** At its thinnest, a trim has this fraction of its median depth. */
const MIN_TRIM_EVENNESS = 0.5;

function blurRows({ cutout, parts }: PartedCutout, cells: number[]): Picture {
  const data = cutout.data.slice();
  for (const cell of cells) {
    const window = range(cell - ROW_BLUR_RADIUS, cell + ROW_BLUR_RADIUS + 1);
    const cloth = window.filter(other => parts.data[other] === Part.body);
    data.set(meanColour(cutout, cloth), cell * 4);
  }
  return { ...cutout, data };
}

/** The body's cells in each column between `ends`, in order from the top or the bottom. */
function listColumns({ width, data }: Mask, ends: Pair<Point>, edge: 'top' | 'bottom'): number[][] {
  return range(Math.ceil(ends.left.x), ends.right.x)
    .map(x => range(x, data.length, width).filter(cell => data[cell] === Part.body))
    .map(cells => (edge === 'top' ? cells : cells.reverse()));
}

/** The depth in each column of a band at its start. Empty where the band is a trim. */
function measureUnevenBand(grid: PartedCutout, columns: number[][]): number[] {
  const maxDepth = Math.round(MAX_BAND_DEPTH * columns.length);
  const picture = blurRows(
    grid,
    columns.flatMap(cells => cells.slice(0, 2 * maxDepth)),
  );
  const clothCells = columns.flatMap(cells => cells.slice(maxDepth, 2 * maxDepth));
  const measureDistance = createColourDistance(picture, clothCells);
  const distances = columns.map(cells => cells.slice(0, maxDepth).map(measureDistance));
  const measureDepths = (contrast: number) => {
    const depths = distances.map(column => {
      const votes = column.map(distance => (distance > contrast ? 1 : -0.7));
      return greatestIndex(cumsum([0, ...votes])) ?? 0;
    });
    return rolling(depths, COLUMN_SMOOTHING_RADIUS, median);
  };

  const faint = measureDepths(BAND_CONTRAST.faint);
  const isTrim = (quantile(faint, 0.15) ?? 0) > MIN_TRIM_EVENNESS * (median(faint) ?? 0);
  const depths = measureDepths(BAND_CONTRAST.distinct);
  const isPanel = (quantile(depths, 0.9) ?? 0) >= maxDepth - 1;
  return isTrim || isPanel ? [] : depths;
}

function findHemBand(grid: PartedCutout, hem: Pair<Point>): number[] {
  const columns = listColumns(grid.parts, hem, 'bottom');
  const depths = rolling(measureUnevenBand(grid, columns), COLUMN_SMOOTHING_RADIUS, mean);
  return depths.flatMap((depth, i) => columns[i].slice(0, Math.round(1.2 * depth)));
}

/** The front of a waistband sags in one curve, which passes below whatever shows of the back. */
function findWaistBand(grid: PartedCutout, waist: Pair<Point>): number[] {
  const columns = listColumns(grid.parts, waist, 'top');
  const getSag = (cell: number, index: number) => {
    const fraction = (index + 0.5) / columns.length;
    const drop = cell / grid.parts.width - mix(waist.left.y, waist.right.y, fraction);
    return drop / (4 * fraction * (1 - fraction));
  };
  const sags = measureUnevenBand(grid, columns).flatMap((depth, i) =>
    depth >= 1 && Math.abs(i / columns.length - 0.5) < 0.3
      ? getSag(columns[i][Math.round(depth)], i)
      : [],
  );
  const sag = quantile(sags, 0.8) ?? Infinity;
  if (sag > MAX_WAIST_SAG * columns.length) return [];
  return columns.flatMap((cells, i) => cells.filter(cell => getSag(cell, i) < sag));
}

/** Labels, in place, an uneven band along the waistband or hem as the inside, which a wearer hides. */
export function hideEdgeBands(garment: PartedCutout, includesHem: boolean): void {
  if (!includesHem && garment.shape.kind === 'torso') return;
  const grid = createGrid(garment);
  const { parts, shape } = grid;
  const waistBand = shape.kind === 'torso' ? [] : findWaistBand(grid, shape.waist);
  const hemBand = shape.kind === 'trousers' || !includesHem ? [] : findHemBand(grid, shape.hem);
  const bands = blankMask(parts);
  for (const cell of [...waistBand, ...hemBand]) {
    bands.data[cell] = 255;
    // The outline crosses the empty cells beside a band.
    for (const other of [cell - parts.width, cell + parts.width, cell - 1, cell + 1]) {
      if (parts.data[other] !== Part.body) bands.data[other] = 255;
    }
  }
  for (const pixel of listCellPixels(bands, garment.parts)) {
    if (garment.parts.data[pixel] === Part.body) garment.parts.data[pixel] = Part.innerBack;
  }
}
