import { rm } from 'node:fs/promises';
import path from 'node:path';
import { buildRelease } from './release';

const outputDirectory = path.join(import.meta.dirname, '../build');
await rm(outputDirectory, { recursive: true, force: true });
await buildRelease(outputDirectory);
console.log(`Built ${outputDirectory}`);
