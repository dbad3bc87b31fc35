import { z } from 'zod';
import { girthSchema, type Girth } from '../fit/drawnFit';
import { LIMITS } from '../limits';

export const CHART_BOUNDS_CM = { min: 5, max: 400 } as const;
export const SIZE_NAME_CHARACTERS = 24;
/** No size is this many times the one before it. */
const FARTHEST_STEP = 1.25;

const measureSchema = z.number().min(CHART_BOUNDS_CM.min).max(CHART_BOUNDS_CM.max).optional();

export const sizeNameSchema = z.string().trim().min(1).max(SIZE_NAME_CHARACTERS);

export const sizeRowSchema = z.object({
  size: sizeNameSchema,
  chestCm: measureSchema,
  waistCm: measureSchema,
  hipsCm: measureSchema,
  lengthCm: measureSchema,
});
export type SizeRow = z.infer<typeof sizeRowSchema>;

export const CHART_MEASURES = ['chestCm', 'waistCm', 'hipsCm', 'lengthCm'] as const;
export type ChartMeasure = (typeof CHART_MEASURES)[number];

export const sizeChartSchema = z.array(sizeRowSchema).max(LIMITS.sizeChartRows);

/** What a chart's girths measure: round the garment, across it laid flat, or the body it is for. */
export const chartKindSchema = z.enum(['garment', 'flat', 'body']);
export type ChartKind = z.infer<typeof chartKindSchema>;

/** The numbers are stored as the shop lists them, so correcting the kind loses nothing. */
export interface Charted {
  sizeChart: SizeRow[];
  chartKind: ChartKind;
}

export type Girths = Partial<Record<Girth, number>>;

export function girthsOf(girths: Girths): { girth: Girth; cm: number }[] {
  return girthSchema.options.flatMap(girth => {
    const cm = girths[girth];
    return cm === undefined ? [] : [{ girth, cm }];
  });
}

/** Only the girths that are given, each passed through `change`. */
export function mapGirths(girths: Girths, change: (cm: number, girth: Girth) => number): Girths {
  return Object.fromEntries(girthsOf(girths).map(({ girth, cm }) => [girth, change(cm, girth)]));
}

/** The chart from smallest to largest by measurement, with flat widths doubled. */
export function orderedSizes({ sizeChart, chartKind }: Charted): SizeRow[] {
  const factor = chartKind === 'flat' ? 2 : 1;
  return sizeChart.map(row => ({ ...row, ...mapGirths(row, cm => cm * factor) })).sort(bySize);
}

function bySize(a: SizeRow, b: SizeRow): number {
  const wider = girthsOf(a).reduce((sum, { girth, cm }) => sum + cm - (b[girth] ?? cm), 0);
  const longer = a.lengthCm === undefined ? 0 : a.lengthCm - (b.lengthCm ?? a.lengthCm);
  // A size with no girth compares with no other, and would split the ordering if left in place.
  const unmeasuredLast = Number(hasGirth(b)) - Number(hasGirth(a));
  return unmeasuredLast || wider || longer;
}

/** Cells worth checking against the shop: a blank in a full column, or a girth out of step. */
export function oddCells(rows: SizeRow[]): { size: string; measure: ChartMeasure }[] {
  return CHART_MEASURES.flatMap(measure => {
    const values = rows.map(row => row[measure]);
    const given = values.filter(cm => cm !== undefined);
    const isOdd = (cm: number | undefined, index: number) => {
      if (cm === undefined) return given.length > rows.length / 2;
      const beside = [values[index - 1], values[index + 1]].filter(other => other !== undefined);
      const slack = beside.length === 2 ? 1 : FARTHEST_STEP;
      return (
        beside.length > 0 && (cm < Math.min(...beside) / slack || cm > Math.max(...beside) * slack)
      );
    };
    return rows
      .filter((row, index) => isOdd(row[measure], index))
      .map(({ size }) => ({ size, measure }));
  });
}

export function hasGirth(row: SizeRow): boolean {
  return girthsOf(row).length > 0;
}
