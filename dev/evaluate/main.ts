import { mkdir } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { evaluateCategories } from './categories';
import { evaluateCutouts } from './cutouts';
import { evaluateMeasurements } from './measurements';
import { evaluatePhotoChecks } from './photoChecks';
import { evaluateScans } from './scans';
import { evaluateShops } from './shops';
import { evaluateStylist } from './stylist';
import { evaluateTryOns } from './tryOns';

const EVALUATIONS = {
  'try-ons': evaluateTryOns,
  'cut-outs': evaluateCutouts,
  measurements: evaluateMeasurements,
  'photo-checks': evaluatePhotoChecks,
  categories: evaluateCategories,
  scans: evaluateScans,
  shops: evaluateShops,
  stylist: evaluateStylist,
};

const text = { type: 'string' } as const;
const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { only: text, out: text, pairs: text, seed: text, among: text },
});
const fromCaller = (path: string) => resolve(process.env.INIT_CWD ?? '.', path);
const request = z
  .object({
    folder: z.string().transform(fromCaller),
    only: z.enum(Object.keys(EVALUATIONS)).optional(),
    out: z.string().transform(fromCaller).default(resolve('.hemline/evaluation')),
    pairs: z.coerce.number().int().positive().default(32),
    seed: z.coerce.number().int().nonnegative().default(1),
    among: z
      .string()
      .transform(names => names.split(','))
      .optional(),
  })
  .safeParse({ ...values, folder: positionals[0] });

if (!request.success) {
  console.error(z.prettifyError(request.error));
  console.error(
    'Usage: npm run evaluate -- FOLDER [--only NAME] [--out DIR] [--pairs N] [--seed N] [--among A,B]',
  );
  process.exit(2);
}

const { folder, only, out, ...choice } = request.data;
await mkdir(out, { recursive: true });
for (const [name, evaluate] of Object.entries(EVALUATIONS)) {
  if (!only || name === only) await evaluate(folder, out, choice);
}
console.log(`Pictures are in ${out}`);
