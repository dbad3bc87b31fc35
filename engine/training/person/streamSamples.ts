// Writes endless training samples to standard output: feature planes, then a plane of regions.
import { pipeline } from 'node:stream/promises';
import { bisectRight, cumsum } from 'd3-array';
import { featuresOf } from '../../src/person/features';
import { faceColour } from '../../src/pose/face';
import { boxBlur, type Picture } from '../../src/raster';
import { diceOf } from './dice';
import { growAfro } from './hair';
import { regionsOf } from './labels';
import { anyTone, paleTone } from './palette';
import { loadPhotos, type LabelledPhoto } from './photos';
import { recolour } from './recolour';
import { moveIndoors } from './room';
import { stageOf, type Crop } from './stage';

const SHOP_CROPS: Crop[] = ['toThighs', 'toThighs', 'headless', 'fromWaist'];

const [photos, figures, width, height, seed] = process.argv.slice(2);
const size = { width: Number(width), height: Number(height) };
const dice = diceOf(Number(seed));
const sources = await loadPhotos({ photos, figures }, 'training');
const odds = cumsum(sources, weightOf);

/** The guide asks for bare arms and legs, while most of these people wear coats. */
function weightOf({ photo, items, kinds, figure }: LabelledPhoto): number {
  const person = items.data.filter(item => item > 0);
  const bare = person.filter(item => kinds[item] === 'skin').length / person.length;
  const [, green] = faceColour(photo, figure.pose) ?? [0, 255];
  return (0.4 + Math.min(bare, 0.35) * 10) * (green < 105 ? 2 : 1);
}

/** Another camera: exposure, white balance, contrast and grain. */
function reshoot({ data }: Picture): void {
  const [gain, gamma] = [dice.between(0.8, 1.1), dice.between(0.8, 1.25)];
  const grain = dice.chance(0.4) ? dice.between(1, 9) : 0;
  const [red, green, blue] = [0.06, 0.02, 0.06].map(cast => {
    const white = 255 * gain * dice.between(1 - cast, 1 + cast);
    return Float32Array.from({ length: 256 }, (_, value) => white * (value / 255) ** gamma);
  });
  for (let at = 0; at < data.length; at += 4) {
    const noise = grain && grain * (dice.next() - 0.5);
    data[at] = red[data[at]] + noise;
    data[at + 1] = green[data[at + 1]] + noise;
    data[at + 2] = blue[data[at + 2]] + noise;
  }
}

function* samples(): Generator<Uint8Array> {
  for (;;) {
    const source = sources[bisectRight(odds, dice.next() * odds[odds.length - 1])];
    const crop = dice.chance(0.75) ? 'whole' : dice.pick(SHOP_CROPS);
    const stage = stageOf(source, size, crop, dice);
    const indoors = dice.chance(crop === 'whole' ? 0.45 : 0.8);
    const wall = dice.chance(0.75) ? paleTone(dice) : anyTone(dice);
    const matching = indoors && dice.chance(0.25) ? wall : null;

    recolour(stage, { matching, prints: dice.pick(sources).photo }, dice);
    if (dice.chance(0.1)) growAfro(stage, dice);
    if (indoors) moveIndoors(stage, wall, dice);
    reshoot(stage.view);

    const matte = dice.chance(0.25) ? boxBlur(stage.matte, size.height / 90) : stage.matte;
    const unposed = crop === 'fromWaist' || (crop === 'headless' && dice.chance(0.4));
    yield featuresOf({ view: stage.view, matte, pose: unposed ? null : stage.pose });
    yield regionsOf(stage.items, stage.kinds, stage.pose).data;
  }
}

await pipeline(samples, process.stdout).catch((error: unknown) => {
  // The trainer closes the pipe when it has had enough.
  if ((error as NodeJS.ErrnoException).code !== 'EPIPE') throw error;
});
