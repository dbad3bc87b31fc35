// Writes endless training samples to standard output: planes of red, green and blue, then of each
// pixel's piece, how much of that piece's front shows, and its category.
// Usage: tsx engine/training/rail/streamSamples.ts DATA_FOLDER MASKS_FOLDER SEED | python -m rail.train
import sharp from 'sharp';
import { Dice } from '../common/dice';
import { streamOut } from '../common/streamOut';
import { filmScene } from './film';
import { randomRail } from './randomRail';
import { loadStock } from './stock';

const SIZE = { width: 224, height: 224 };
const AREA = SIZE.width * SIZE.height;

const [dataFolder, masks, seed] = process.argv.slice(2);
const dice = new Dice(Number(seed));
sharp.concurrency(1);
const stock = await loadStock(dataFolder, masks, dice);

function* samples(): Generator<Uint8Array> {
  for (;;) {
    const rail = randomRail(SIZE, stock, dice);
    filmScene(rail, dice);
    const planes = new Uint8Array(6 * AREA);
    rail.pieces.data.forEach((piece, pixel) => {
      for (let channel = 0; channel < 3; channel++) {
        planes[channel * AREA + pixel] = rail.view.data[pixel * 4 + channel];
      }
      const facts = rail.facts.get(piece);
      planes[3 * AREA + pixel] = piece;
      planes[4 * AREA + pixel] = 255 * (facts?.shown ?? 0);
      planes[5 * AREA + pixel] = facts?.category ?? 0;
    });
    yield planes;
  }
}

await streamOut(samples);
