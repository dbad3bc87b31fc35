// Writes the features of every example, and their labels, for train.py. It can be stopped and rerun.
// Usage: tsx engine/training/describe/prepare.ts DATA_FOLDER WORK_FOLDER
import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { crc32 } from 'node:zlib';
import { SUBTYPES } from '@hemline/domain';
import sharp from 'sharp';
import { featuresOf } from '../../src/garment/describe/features';
import { SCORED } from '../../src/garment/describe/vocabulary';
import { Dice } from '../garment/drawing';
import { drawnExamples } from './drawnExamples';
import { homeExamples } from './homeExamples';
import { streetExamples } from './streetExamples';

/** Features are stored as whole thousandths. */
const FEATURE_SCALE = 1000;

const [data, work] = process.argv.slice(2);
const [features, masks] = [join(work, 'features'), join(work, 'masks')];
await Promise.all([features, masks].map(folder => mkdir(folder, { recursive: true })));
sharp.concurrency(1);

const examples = [
  ...(await homeExamples(data, masks)),
  ...drawnExamples(),
  ...(await streetExamples(data)),
];
const manifest = { scale: FEATURE_SCALE, scored: SCORED, categories: SUBTYPES, examples };
await writeFile(join(work, 'examples.json'), JSON.stringify(manifest));

for (const { name, cutOut } of examples) {
  if (existsSync(join(features, name))) continue;
  const values = await featuresOf(await cutOut(new Dice(crc32(name) / 2 ** 32)));
  await writeFile(join(features, name), new Int16Array(values.map(v => v * FEATURE_SCALE)));
}
