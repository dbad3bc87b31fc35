// Prints the weights of engine/src/scan/mergeModel.ts, fitted on painted rails.
// Usage: tsx engine/training/rail/fitMergeModel.ts DATA_DIRECTORY MASKS_DIRECTORY
import { mode, sum } from 'd3-array';
import { sigmoid } from '../../src/geometry';
import { gatherPieces } from '../../src/scan/gather';
import { computeMergeFeatures, MERGE_FEATURE_NAMES, scoreMerge } from '../../src/scan/mergeModel';
import type { Region } from '../../src/scan/region';
import { separatePieces } from '../../src/scan/separate';
import { survey } from '../../src/scan/survey';
import { Dice } from '../common/dice';
import { filmScene } from './film';
import { randomRail } from './randomRail';
import type { Scene } from './scene';
import { loadStock } from './stock';

const SIZE = { width: 256, height: 256 };
const SCENE_COUNT = 250;
const STEP_COUNT = 600;
const LEARNING_RATE = 0.2;
const MOMENTUM = 0.97;

interface Example {
  features: number[];
  isOnePiece: boolean;
  weight: number;
}

/** Every pair that the current model compares while it merges the scene's regions. */
async function collectExamples({ view, pieces }: Scene): Promise<Example[]> {
  const seen = await survey(view);
  const getPiece = ({ sample }: Region) => mode(sample, pixel => pieces.data[pixel]);
  const examples: Example[] = [];
  gatherPieces(separatePieces(seen.cloth, seen.edge), { view, seen }, pair => {
    const features = computeMergeFeatures(pair, seen);
    examples.push({
      features: MERGE_FEATURE_NAMES.map(name => features[name]),
      isOnePiece: getPiece(pair.larger) > 0 && getPiece(pair.larger) === getPiece(pair.smaller),
      weight: pair.smaller.pixels.length,
    });
    return scoreMerge(pair, seen);
  });
  // A packed rail has a hundred times the pairs of one with a few pieces, and must not outweigh it.
  const totalWeight = sum(examples, ({ weight }) => weight) + pieces.data.length;
  return examples.map(example => ({ ...example, weight: example.weight / totalWeight }));
}

/** Logistic regression, by gradient descent with momentum. */
function fitWeights(examples: Example[]): number[] {
  const rate = LEARNING_RATE / sum(examples, ({ weight }) => weight);
  const weights = MERGE_FEATURE_NAMES.map(() => 0);
  const velocities = [...weights];
  for (let step = 0; step < STEP_COUNT; step++) {
    for (const { features, isOnePiece, weight } of examples) {
      const logit = features.reduce((total, value, index) => total + value * weights[index], 0);
      const error = rate * weight * (Number(isOnePiece) - sigmoid(logit));
      features.forEach((value, index) => (velocities[index] += error * value));
    }
    for (const index of weights.keys()) {
      weights[index] += velocities[index];
      velocities[index] *= MOMENTUM;
    }
  }
  return weights;
}

const [dataDirectory, masksDirectory] = process.argv.slice(2);
const dice = new Dice(99);
const stock = await loadStock(dataDirectory, masksDirectory, dice);
const examples: Example[] = [];
for (let index = 0; index < SCENE_COUNT; index++) {
  const scene = randomRail(SIZE, stock, dice);
  filmScene(scene, dice);
  examples.push(...(await collectExamples(scene)));
}
fitWeights(examples).forEach((weight, index) => {
  console.log(`${MERGE_FEATURE_NAMES[index]}: ${weight.toFixed(2)},`);
});
