import type { SizeToDraw } from '../fit/drawnFit';
import { advisedSize, isSized, type SizeAdvice, type SizedGarment } from './advice';
import { type ChartKind, hasGirth, mapGirths, orderedSizes, type SizeRow } from './chart';

export interface PlannedSize {
  /** Null where there is no chart, and the garment's own proportions are drawn. */
  size: string | null;
  draw: SizeToDraw;
}

/**
 * What one credit renders, in order: the advised size, the one below and the one above. Where
 * nothing can be advised, the middle of the chart stands in.
 */
export function sizesToDraw(
  garment: SizedGarment,
  advice: SizeAdvice,
): [PlannedSize, ...PlannedSize[]] {
  const listed = isSized(garment.category) ? orderedSizes(garment) : [];
  const sizes = listed.filter(listed.some(hasGirth) ? hasGirth : row => row.lengthCm !== undefined);
  const advised = sizes.findIndex(row => row.size === advisedSize(advice));
  const centre = advised < 0 ? Math.floor((sizes.length - 1) / 2) : advised;

  const [first = { size: null, draw: {} }, ...neighbours] = [0, -1, 1].flatMap(steps => {
    const row = sizes[centre + steps];
    return row ? [{ size: row.size, draw: toDraw(row, garment.chartKind, steps) }] : [];
  });
  return [first, ...neighbours];
}

function toDraw(row: SizeRow, kind: ChartKind, stepsFromRecommended: number): SizeToDraw {
  const girths = mapGirths(row, cm => cm);
  return {
    ...(kind === 'body' ? { cutFor: girths } : girths),
    ...(row.lengthCm !== undefined && { lengthCm: row.lengthCm }),
    stepsFromRecommended,
  };
}
