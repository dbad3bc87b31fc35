// Writes every example's image and labels for train.py. An interrupted run can be resumed.
// Usage: tsx engine/training/describe/prepare.ts DATA_DIRECTORY WORK_DIRECTORY
import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { crc32 } from 'node:zlib';
import { SUBTYPES } from '@hemline/domain';
import sharp from 'sharp';
import { centreCutout } from '../../src/garment/describe/networkInput';
import { SCORED } from '../../src/garment/describe/vocabulary';
import { Dice } from '../garment/drawing';
import { drawnExamples } from './drawnExamples';
import { listHomeExamples } from './homeExamples';
import { streetExamples } from './streetExamples';

const [dataDirectory, workDirectory] = process.argv.slice(2);
const imagesDirectory = join(workDirectory, 'images');
const masksDirectory = join(workDirectory, 'masks');
await mkdir(imagesDirectory, { recursive: true });
await mkdir(masksDirectory, { recursive: true });
sharp.concurrency(1);

const examples = [
  ...drawnExamples(),
  ...(await streetExamples(dataDirectory)),
  ...(await listHomeExamples(dataDirectory, masksDirectory)),
];
const manifest = { scored: SCORED, categories: SUBTYPES, examples };
await writeFile(join(workDirectory, 'examples.json'), JSON.stringify(manifest));

for (const { name, cutOut } of examples) {
  const imagePath = join(imagesDirectory, `${name}.rgba`);
  if (existsSync(imagePath)) continue;
  const image = await centreCutout(await cutOut(new Dice(crc32(name) / 2 ** 32)));
  await writeFile(imagePath, image.data);
}
