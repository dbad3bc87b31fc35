import { CHART_MEASURES, sizeChartSchema, type SizeRow, sizeRowSchema } from '@hemline/domain';
import { z } from 'zod';

export type CellProblem = 'nameMissing' | 'nameRepeated' | 'outOfRange';

const nameOf = (row: SizeRow) => row.size.trim().toLowerCase();

function isBlank(row: SizeRow): boolean {
  return nameOf(row) === '' && CHART_MEASURES.every(measure => row[measure] === undefined);
}

/** What is wrong with each cell of one row. A blank row is fine: it is dropped on saving. */
export function rowProblems(
  row: SizeRow,
  rows: SizeRow[],
): Partial<Record<keyof SizeRow, CellProblem>> {
  if (isBlank(row)) return {};
  const wrong = CHART_MEASURES.filter(
    measure => !sizeRowSchema.shape[measure].safeParse(row[measure]).success,
  );
  const repeated = rows.find(other => nameOf(other) === nameOf(row)) !== row;
  return {
    ...Object.fromEntries(wrong.map(measure => [measure, 'outOfRange'])),
    ...(repeated && { size: 'nameRepeated' }),
    ...(nameOf(row) === '' && { size: 'nameMissing' }),
  };
}

/** The rows that advice can use while others are still being typed. */
export function soundRows(rows: SizeRow[]): SizeRow[] {
  return rows.filter(row => Object.keys(rowProblems(row, rows)).length === 0);
}

export const chartDraftSchema = z
  .custom<SizeRow[]>()
  .refine(rows => soundRows(rows).length === rows.length)
  .transform(rows => rows.filter(row => !isBlank(row)))
  .pipe(sizeChartSchema);
