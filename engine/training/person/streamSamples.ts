// Writes endless training samples to standard output: feature planes, then a plane of regions.
import { bisectRight, cumsum } from 'd3-array';
import { featuresOf } from '../../src/person/features';
import type { Scene } from '../../src/person/scene';
import { faceColour } from '../../src/pose/face';
import { movePose, torsoLength } from '../../src/pose/pose';
import { boxBlur, fieldOf } from '../../src/raster';
import { Dice } from '../common/dice';
import { reshoot } from '../common/reshoot';
import { streamOut } from '../common/streamOut';
import { drawBareFeet } from './feet';
import { openArmGaps } from './gaps';
import { growAfro } from './hair';
import { moveHem } from './hem';
import { regionsOf } from './labels';
import { anyTone, paleTone } from './palette';
import { loadPhotos, type LabelledPhoto } from './photos';
import { recolour } from './recolour';
import { moveIndoors } from './room';
import { stageOf, type Crop } from './stage';

const SHOP_CROPS: Crop[] = ['toThighs', 'toThighs', 'headless', 'fromWaist'];

const [photos, figures, width, height, seed] = process.argv.slice(2);
const size = { width: Number(width), height: Number(height) };
const dice = new Dice(Number(seed));
const sources = await loadPhotos({ photos, figures }, 'training');
const odds = cumsum(sources, weightOf);

/** The guide asks for bare arms and legs, while most of these people wear coats. */
function weightOf({ photo, items, kinds, figure }: LabelledPhoto): number {
  const person = items.data.filter(item => item > 0);
  const bare = person.filter(item => kinds[item] === 'skin').length / person.length;
  const [, green] = faceColour(photo, figure.pose) ?? [0, 255];
  return (0.4 + Math.min(bare, 0.35) * 10) * (green < 105 ? 2 : 1);
}

/** The pose model's mistakes: a matte that swells over gaps, and joints out of place. */
function misread({ view, matte, pose }: Scene, crop: Crop): Scene {
  const slip = torsoLength(pose) * (crop === 'fromWaist' ? 0.1 : 0.02);
  const slipped = (value: number) => value + dice.within(-slip, slip);
  const moved = movePose(pose, ({ x, y }) => ({ x: slipped(x), y: slipped(y) }));
  if (dice.chance(0.6)) return { view, matte, pose: moved };
  const { data } = boxBlur(matte, size.height * dice.within(0.004, 0.014));
  const swell = dice.within(0.9, 1.9);
  return { view, matte: fieldOf(view, pixel => Math.min(1, data[pixel] * swell)), pose: moved };
}

function* samples(): Generator<Uint8Array> {
  for (;;) {
    const source = sources[bisectRight(odds, dice.roll() * odds[odds.length - 1])];
    const crop = dice.chance(0.7) ? 'whole' : dice.pick(SHOP_CROPS);
    const stage = stageOf(source, size, crop, dice);
    const indoors = dice.chance(crop === 'whole' ? 0.45 : 0.8);
    const wall = dice.chance(0.75) ? paleTone(dice) : anyTone(dice);
    const matching = indoors && dice.chance(0.25) ? wall : null;

    recolour(stage, { matching, prints: dice.pick(sources).photo }, dice);
    if (!matching && dice.chance(0.22)) moveHem(stage, dice);
    if (dice.chance(0.1)) growAfro(stage, dice);
    if (indoors && dice.chance(0.15)) drawBareFeet(stage, dice);
    if (indoors && dice.chance(0.75)) openArmGaps(stage, dice);
    if (indoors) moveIndoors(stage, wall, dice);
    reshoot(stage.view, dice);

    yield featuresOf(misread(stage, crop));
    yield regionsOf(stage.items, stage.kinds, stage.pose).data;
  }
}

await streamOut(samples);
