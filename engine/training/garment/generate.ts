// Writes drawn examples for train.py: tsx generate.ts FILE COUNT SEED
import { createWriteStream } from 'node:fs';
import { rename } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { Dice } from './drawing';
import { randomExample } from './example';

function* records(count: number, dice: Dice) {
  for (let made = 0; made < count; made++) {
    const { view, labels, facts } = randomExample(dice);
    const fields = [view.data, ...labels.map(({ data }) => data), facts];
    yield Buffer.concat(fields.map(({ buffer }) => new Uint8Array(buffer)));
  }
}

const [file, count, seed] = process.argv.slice(2);
await pipeline(records(Number(count), new Dice(Number(seed))), createWriteStream(`${file}.part`));
await rename(`${file}.part`, file);
