import { computeQuantile, SIDES, smoothstep } from '../geometry';
import { Region } from '../person/reading';
import { blankField, boxBlur, lumaAt, sampleCoarse, valueAt } from '../raster';
import type { CoarseField, Field } from '../raster';
import type { Body } from './body/body';
import type { Mesh } from './mesh';
import type { Stage } from './stage';

const CELL_CM = 0.9;
/** Shading between these radii is the body's form and the folds over it. Seams are finer. */
const BAND_CM = { fine: 0.5, coarse: 9 };
/** Folds in darker cloth are lost in the camera's noise. */
const MIN_LUMA = 55;
/** Prints and stripes have more log-luma contrast than this. */
const MAX_PLAIN_CONTRAST = 0.2;
const MAX_RELIEF = 0.085;
/** A long-sleeved top is often a shirt or jacket, whose placket and lapels would show through. */
const MAX_SLEEVE_END = 0.7;

/** Extracts the shading of a plain old top, to apply to new cloth. Null for any other top. */
export function extractOldFolds({ photo, regions }: Stage, body: Body): CoarseField | null {
  if (SIDES.every(side => body.sleeveEnd[side] > MAX_SLEEVE_END)) return null;
  const cellSize = CELL_CM * body.pixelsPerCm;
  const grid = {
    width: Math.floor(photo.width / cellSize),
    height: Math.floor(Math.min(photo.height, body.levels.crotch) / cellSize),
  };
  const [logLuma, weights] = [blankField(grid), blankField(grid)];
  const cells: number[] = [];
  for (let cell = 0; cell < logLuma.data.length; cell++) {
    const x = Math.floor(((cell % grid.width) + 0.5) * cellSize);
    const y = Math.floor((Math.floor(cell / grid.width) + 0.5) * cellSize);
    if (valueAt(regions, x, y) !== Region.upper) continue;
    logLuma.data[cell] = Math.log(lumaAt(photo, y * photo.width + x) + 1);
    weights.data[cell] = 1;
    cells.push(cell);
  }
  if (
    computeQuantile(
      cells.map(cell => logLuma.data[cell]),
      0.5,
    ) < Math.log(MIN_LUMA)
  )
    return null;

  const [fine, coarse] = [BAND_CM.fine, BAND_CM.coarse].map(radiusCm =>
    blurWeighted(logLuma, weights, radiusCm / CELL_CM),
  );
  const contrast = computeQuantile(
    cells.map(cell => Math.abs(logLuma.data[cell] - coarse[cell])),
    0.85,
  );
  if (contrast > MAX_PLAIN_CONTRAST) return null;

  // A small logo or a necklace passes the test above, so its surroundings are excluded too.
  for (const cell of cells) {
    if (Math.abs(logLuma.data[cell] - coarse[cell]) > 3 * MAX_PLAIN_CONTRAST)
      weights.data[cell] = -2;
  }
  const interior = boxBlur(weights, 2 / CELL_CM).data;
  const relief = blankField(grid);
  for (const cell of cells) {
    const limited = MAX_RELIEF * Math.tanh((fine[cell] - coarse[cell]) / MAX_RELIEF);
    relief.data[cell] = limited * smoothstep(0.7, 1, interior[cell]);
  }
  return { cells: relief, cellSize };
}

function blurWeighted(values: Field, weights: Field, radius: number): Float32Array {
  const [sums, totals] = [boxBlur(values, radius).data, boxBlur(weights, radius).data];
  for (let cell = 0; cell < sums.length; cell++) sums[cell] /= totals[cell];
  return sums;
}

export function addOldFolds(mesh: Mesh, folds: CoarseField): void {
  for (const row of mesh) {
    for (const vertex of row) vertex.relief += sampleCoarse(folds, vertex.x, vertex.y);
  }
}
