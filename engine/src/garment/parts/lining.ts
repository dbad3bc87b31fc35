import { greatest, group, mean, median, range } from 'd3-array';
import { middleOf, mix, rolling, spanOf } from '../../geometry';
import { areaOf, blur, colourGap, islandsOf, maskWhere, meanColour } from '../../raster';
import type { TorsoShape } from '../reading';
import { compareWithSurround, type LabelGrid } from './labelGrid';
import type { Opening } from './opening';
import { Label } from './vocabulary';

// The network sees only a strip of the lining. The strip's colour then selects a patch, which is tested.
const MIN_PROBABILITY = { strip: 0.4, patch: 0.28 };
/** As fractions of the garment's area. */
const MIN_AREA = { strip: 0.006, patch: 0.025 };
const MIN_CONTRAST = { strip: 0.1, patch: 0.26 };
/** As a fraction of the chest's width. A wider patch is a panel of the front itself. */
const MAX_MEAN_WIDTH = 0.33;
/** In grid cells. */
const EDGE_SMOOTHING_RADIUS = 10;

/** Keeps one smooth run of each row of `patch`, which drops the dark creases that branch off it. */
function keepMainRuns({ chances, cover }: LabelGrid, patch: Int32Array): number[] {
  const { width } = cover;
  const inside = chances[Label.innerBack].data;
  const rows = [...group(patch, cell => Math.floor(cell / width))].sort(([a], [b]) => a - b);
  const [lefts, rights] = [-1, 1].map(step => {
    const ends = rows.map(([, cells]) => {
      let end = greatest(cells, cell => inside[cell]) ?? 0;
      while (cells.includes(end + step)) end += step;
      return end % width;
    });
    return rolling(rolling(ends, EDGE_SMOOTHING_RADIUS, median), EDGE_SMOOTHING_RADIUS / 2, mean);
  });
  return rows.flatMap(([y], i) =>
    range(Math.round(lefts[i]) - 2, rights[i] + 3).map(x => y * width + x),
  );
}

/** The cells of lining that show down the open front of a jacket, below its neck `opening`. */
export function findLining(grid: LabelGrid, shape: TorsoShape, opening: Opening): number[] {
  const { chances, colours, cover } = grid;
  const { width, data } = cover;
  const inside = chances[Label.innerBack].data;
  const area = areaOf(cover);
  const reach = 0.35 * spanOf(shape.armpit);
  const top = mix(middleOf(shape.neck).y, opening.y, 0.7);
  const isOnFront = (cell: number) =>
    cell > top * width && data[cell] > 0 && Math.abs((cell % width) - opening.x) < reach;
  // A ribbed hem looks like the inside too, so the strip stops above it.
  const bottom = mix(middleOf(shape.neck).y, middleOf(shape.hem).y, 0.88);
  const isInStrip = (cell: number) =>
    cell > opening.y * width && cell < bottom * width && inside[cell] > MIN_PROBABILITY.strip;
  const strip = islandsOf(maskWhere(cover, cell => isOnFront(cell) && isInStrip(cell))).at(0);
  if (!strip || strip.length < MIN_AREA.strip * area) return [];
  const { inner, outer, contrast } = compareWithSurround(grid, strip);
  if (contrast < MIN_CONTRAST.strip) return [];

  const hasLiningColour = (cell: number) => {
    const colour = meanColour(colours, [cell]);
    return colourGap(colour, inner) < colourGap(colour, outer);
  };
  const matches = maskWhere(cover, cell => isOnFront(cell) && hasLiningColour(cell));
  const votes = blur(matches, 4).data;
  const isLining = (patch: Int32Array) =>
    patch.length > MIN_AREA.patch * area &&
    (mean(patch, cell => inside[cell]) ?? 0) > MIN_PROBABILITY.patch &&
    compareWithSurround(grid, patch).contrast > MIN_CONTRAST.patch;
  const lining = islandsOf(maskWhere(cover, cell => votes[cell] > 170)).find(isLining);
  const cells = lining ? keepMainRuns(grid, lining) : [];
  const rowCount = new Set(cells.map(cell => Math.floor(cell / width))).size;
  return cells.length > MAX_MEAN_WIDTH * spanOf(shape.armpit) * rowCount ? [] : cells;
}
