import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import type { z } from 'zod';

export async function readTable<Row>(csvFile: string, schema: z.ZodType<Row>): Promise<Row[]> {
  return schema.array().parse(parse(await readFile(csvFile), { columns: true, bom: true }));
}

/** Such as "75.0% (3 of 4)". */
export function percent(outcomes: boolean[]): string {
  const count = outcomes.filter(Boolean).length;
  return `${((100 * count) / outcomes.length).toFixed(1)}% (${count} of ${outcomes.length})`;
}
