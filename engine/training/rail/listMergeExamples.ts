// Prints the pairs of regions that the current merge model compares on generated rails, as JSON lines.
// Usage: tsx rail/listMergeExamples.ts DATA_DIRECTORY MASKS_DIRECTORY | python -m rail.fit_merge OUTPUT
import { Dice } from '../common/dice';
import { filmScene } from './film';
import { collectMergeExamples } from './mergeExamples';
import { randomRail } from './randomRail';
import { loadStock } from './stock';

const SIZES = [
  { width: 352, height: 192 },
  { width: 192, height: 352 },
  { width: 288, height: 288 },
];
const SCENE_COUNT = 330;

const [dataDirectory, masksDirectory] = process.argv.slice(2);
const dice = new Dice(99);
const stock = await loadStock(dataDirectory, masksDirectory, dice);
for (let index = 0; index < SCENE_COUNT; index++) {
  const scene = randomRail(SIZES[index % SIZES.length], stock, dice);
  filmScene(scene, dice);
  for (const example of await collectMergeExamples(scene)) console.log(JSON.stringify(example));
}
