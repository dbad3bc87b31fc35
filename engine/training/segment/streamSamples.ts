// Writes endless RGBA training samples to standard output. Alpha is the garment's mask.
// Usage: tsx segment/streamSamples.ts DATA_DIRECTORY MASKS_DIRECTORY SEED | python -m segment.train
import sharp from 'sharp';
import { Dice } from '../common/dice';
import { streamOut } from '../common/streamOut';
import { filmScene } from '../rail/film';
import { loadStock } from '../rail/stock';
import { composePhoto } from './composePhoto';

const SIZE = { width: 160, height: 160 };

const [dataDirectory, masksDirectory, seed] = process.argv.slice(2);
const dice = new Dice(Number(seed));
sharp.concurrency(1);
const stock = await loadStock(dataDirectory, masksDirectory, dice);

function* generateSamples(): Generator<Uint8Array> {
  for (;;) {
    const scene = composePhoto(SIZE, stock, dice);
    filmScene(scene, dice);
    const sample = new Uint8Array(scene.view.data);
    scene.pieces.data.forEach((piece, pixel) => (sample[pixel * 4 + 3] = 255 * piece));
    yield sample;
  }
}

await streamOut(generateSamples);
