import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { roundToTenth, type MeasurementsEstimate } from '@hemline/domain';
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

const LARGE_HIPS_CM = 120;

/** The method was worked out on the first 150 silhouettes and every other one after them. */
const isHeldOut = (_: unknown, row: number) => row >= 150 && row % 2 === 1;

type Result = MeasurementsEstimate & { truth: z.infer<typeof rowSchema> };

function printErrors(label: string, results: Result[]): void {
  const table: Record<string, object> = {};
  for (const [girth, column] of GIRTHS) {
    const misses = results.map(({ truth, measures, errorCm }) => ({
      cm: measures[girth] - truth[column],
      range: errorCm[girth] ?? 0,
    }));
    table[girth] = {
      'mean error': Number(mean(misses, ({ cm }) => Math.abs(cm))?.toFixed(2)),
      bias: roundToTenth(mean(misses, ({ cm }) => cm) ?? NaN),
      'stated range': roundToTenth(mean(misses, ({ range }) => range) ?? NaN),
      'within it': percent(misses.map(({ cm, range }) => Math.abs(cm) <= range)),
    };
  }
  console.log(`${label} (${results.length})`);
  console.table(table);
}

/** Prints the error against BodyM's measurements, and writes out every estimate. */
export async function evaluateMeasurements(dataFolder: string, outFolder: string): Promise<void> {
  const folder = join(dataFolder, 'body');
  const results: Result[] = [];
  for (const truth of await readTable(join(folder, 'bodym.csv'), rowSchema)) {
    const silhouette = await readFile(join(folder, truth.front));
    const estimate = await estimateFromSilhouette(silhouette, Math.round(truth.height_cm));
    results.push({ truth, ...estimate });
  }
  await writeFile(join(outFolder, 'measurements.json'), JSON.stringify(results, null, 2));

  const large = results.filter(({ truth }) => truth.hip > LARGE_HIPS_CM);
  console.log('Measurements from silhouettes, in cm (targets 4.0, 3.2 and 2.7)');
  printErrors('All', results);
  printErrors('Held out', results.filter(isHeldOut));
  printErrors(`Hips over ${LARGE_HIPS_CM} cm`, large);
}
