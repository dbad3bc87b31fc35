// Finds the pose in every labelled photo once, since each is drawn on many times in training.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { readdirSync } from 'node:fs';
import { join, parse } from 'node:path';
import { serialize } from 'node:v8';
import { poseNetworks } from '../../src/models/litert';
import { findPeople } from '../../src/pose';
import { decodePicture } from '../../src/raster';

const [photos, figures] = process.argv.slice(2);
const networks = await poseNetworks();
await mkdir(figures, { recursive: true });

for (const file of readdirSync(photos).filter(name => name.endsWith('.jpg'))) {
  const photo = await decodePicture(await readFile(join(photos, file)), 1280);
  const people = await findPeople(photo, networks);
  if (people) await writeFile(join(figures, parse(file).name), serialize(people.main));
  else console.warn(`Nobody found in ${file}`);
}
