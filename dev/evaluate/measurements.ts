import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { roundToTenth } from '@hemline/domain';
import { estimateFromSilhouette } from '@hemline/engine/measure';
import { mean } from 'd3-array';
import { z } from 'zod';
import { percent, readTable } from './tables';

const rowSchema = z.object({
  front: z.string(),
  height_cm: z.coerce.number(),
  chest: z.coerce.number(),
  waist: z.coerce.number(),
  hip: z.coerce.number(),
});

const GIRTHS = [
  ['chestCm', 'chest'],
  ['waistCm', 'waist'],
  ['hipsCm', 'hip'],
] as const;

/** The method was worked out on the first 150 silhouettes and every other one after them. */
const isHeldOut = (_: unknown, row: number) => row >= 150 && row % 2 === 1;

/** Prints the error against BodyM's measurements, and writes out every estimate. */
export async function evaluateMeasurements(dataFolder: string, outFolder: string): Promise<void> {
  const folder = join(dataFolder, 'body');
  const rows = (await readTable(join(folder, 'bodym.csv'), rowSchema)).filter(isHeldOut);
  const results = [];
  for (const truth of rows) {
    const silhouette = await readFile(join(folder, truth.front));
    const estimate = await estimateFromSilhouette(silhouette, Math.round(truth.height_cm));
    results.push({ truth, ...estimate });
  }
  await writeFile(join(outFolder, 'measurements.json'), JSON.stringify(results, null, 2));

  const table: Record<string, object> = {};
  for (const [girth, column] of GIRTHS) {
    const misses = results.map(({ truth, measures, errorCm }) => ({
      cm: measures[girth] - truth[column],
      range: errorCm[girth] ?? 0,
    }));
    table[girth] = {
      'mean error': roundToTenth(mean(misses, ({ cm }) => Math.abs(cm)) ?? NaN),
      bias: roundToTenth(mean(misses, ({ cm }) => cm) ?? NaN),
      'stated range': roundToTenth(mean(misses, ({ range }) => range) ?? NaN),
      'within it': percent(misses.map(({ cm, range }) => Math.abs(cm) <= range)),
    };
  }
  console.log('Measurements from silhouettes, in cm (targets 4.0, 3.2 and 2.7)');
  console.table(table);
}
