import { mode, sum } from 'd3-array';
import memoize from 'memoize';
import { gatherPieces } from '../../src/scan/gather';
import { computeMergeFeatures, scoreMerge } from '../../src/scan/mergeModel';
import type { Region } from '../../src/scan/region';
import { separatePieces } from '../../src/scan/separate';
import { survey } from '../../src/scan/survey';
import type { Scene } from './scene';

/** Most pairs are far apart and plainly different, and teach nothing. */
const MIN_DETACHED_SCORE = -5;

interface MergeExample {
  features: number[];
  isOnePiece: boolean;
  weight: number;
}

/** Every pair that the current model compares while it merges the scene's regions. */
export async function collectMergeExamples({ view, pieces }: Scene): Promise<MergeExample[]> {
  const seen = await survey(view);
  const getPiece = memoize(({ sample }: Region) => mode(sample, pixel => pieces.data[pixel]));
  const examples: MergeExample[] = [];
  gatherPieces(separatePieces(seen.cloth, seen.edge), { view, seen }, pair => {
    const score = scoreMerge(pair, seen);
    if (pair.border || score > MIN_DETACHED_SCORE)
      examples.push({
        features: computeMergeFeatures(pair, seen),
        isOnePiece: getPiece(pair.larger) > 0 && getPiece(pair.larger) === getPiece(pair.smaller),
        weight: pair.smaller.pixels.length,
      });
    return score;
  });
  // A packed rail has a hundred times the pairs of one with a few pieces, and must not outweigh it.
  const divisor = Math.sqrt(sum(examples, ({ weight }) => weight) + pieces.data.length);
  return examples.map(example => ({ ...example, weight: example.weight / divisor }));
}
