import { categorySchema, isSubtypeOf, SUBTYPES } from '@hemline/domain';
import type { Category, Subtype } from '@hemline/domain';
import { maxIndex, sum } from 'd3-array';
import { onnxNetwork } from '../../models/onnx';
import type { Picture } from '../../raster';
import { createNetworkInput } from './networkInput';
import { SCORED } from './vocabulary';

/** What is already known of a piece, and is kept. Where the two disagree, the category wins. */
export interface Hints {
  category?: Category;
  subtype?: Subtype;
}

const network = onnxNetwork('garment-describer.onnx', ['mobilenet-weights.bin']);

function selectMostLikely<T>(choices: readonly T[], getOdds: (choice: T) => number): T {
  return choices[maxIndex(choices, getOdds)];
}

function selectSubtype(getOdds: (subtype: Subtype) => number, hints: Hints) {
  const getHintedOdds = (subtype: Subtype) =>
    subtype === hints.subtype ? Infinity : getOdds(subtype);
  // A piece that could be any of several tops is a top, even if "dress" is the best single guess.
  const category =
    hints.category ??
    selectMostLikely(categorySchema.options, name => sum(SUBTYPES[name], getHintedOdds));
  const subtypes = SCORED.subtype.filter(subtype => isSubtypeOf(category, subtype));
  return { category, subtype: selectMostLikely(subtypes, getHintedOdds) };
}

/** The network's output, averaged over `cutout` and its mirror image. */
async function runNetwork(cutout: Picture): Promise<number[]> {
  const { data, dims } = await network(await createNetworkInput(cutout));
  const [, length] = dims;
  return Array.from({ length }, (_, index) => (data[index] + data[length + index]) / 2);
}

export async function recogniseGarment(cutout: Picture, hints: Hints) {
  const remainingOutput = await runNetwork(cutout);
  const readOdds = <T>(choices: readonly T[]) => {
    const logits = remainingOutput.splice(0, choices.length);
    return (choice: T) => Math.exp(logits[choices.indexOf(choice)]);
  };
  const { category, subtype } = selectSubtype(readOdds(SCORED.subtype), hints);
  const pattern = selectMostLikely(SCORED.pattern, readOdds(SCORED.pattern));
  const surface = selectMostLikely(SCORED.surface, readOdds(SCORED.surface));
  const norm = Math.hypot(...remainingOutput);
  return {
    category,
    subtype,
    // Patterns were trained on cloth only, and a shoe's straps and laces are misread as one.
    pattern: category === 'shoes' ? 'plain' : pattern,
    surface,
    featureVector: remainingOutput.map(value => value / norm),
  };
}
