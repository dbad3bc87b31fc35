// Writes endless training samples to standard output: planes of red, green and blue, then of each
// pixel's piece, how much of that piece's front shows, and its category.
// Usage: tsx engine/training/rail/streamSamples.ts DATA_FOLDER MASKS_FOLDER SEED | python -m rail.train
import sharp from 'sharp';
import { Dice } from '../common/dice';
import { reshoot } from '../common/reshoot';
import { streamOut } from '../common/streamOut';
import { clouds } from '../garment/photograph';
import { randomRail } from './randomRail';
import { darken, type Scene } from './scene';
import { loadStock } from './stock';

const SIZE = { width: 160, height: 160 };
const AREA = SIZE.width * SIZE.height;

const [dataFolder, masks, seed] = process.argv.slice(2);
const dice = new Dice(Number(seed));
sharp.concurrency(1);
const stock = await loadStock(dataFolder, masks, dice);

/** Blends each pixel with those `step` pixels before and after it. */
function smear({ view: { data } }: Scene, step: number, share: number): void {
  const crisp = data.slice();
  for (let byte = step * 4; byte < data.length - step * 4; byte++) {
    data[byte] += share * (crisp[byte - step * 4] + crisp[byte + step * 4] - 2 * crisp[byte]);
  }
}

/** A moving phone: uneven light, soft focus and blur along the sweep. */
function film(scene: Scene): void {
  const light = clouds(SIZE, dice.whole(1, 3), dice.whole(1, 3), dice);
  const unevenness = dice.sometimes(0.7, 0, 0.3);
  light.data.forEach((value, pixel) => darken(scene, pixel, 1 + unevenness * value));
  for (let pass = dice.pick([0, 0, 1, 1, 1, 2, 4]); pass > 0; pass--) {
    smear(scene, pass > 3 ? 2 : 1, dice.within(0.1, 0.33));
  }
  if (dice.chance(0.4)) smear(scene, SIZE.width, dice.within(0.1, 0.33));
  reshoot(scene.view, dice);
}

function* samples(): Generator<Uint8Array> {
  for (;;) {
    const rail = randomRail(SIZE, stock, dice);
    film(rail);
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
