import { categorySchema, isSubtypeOf, SUBTYPES } from '@hemline/domain';
import type { Category, Subtype } from '@hemline/domain';
import { maxIndex, sum } from 'd3-array';
import { mix } from '../../geometry';
import { onnxNetwork, type Tensor } from '../../models/onnx';
import type { Picture } from '../../raster';
import { createNetworkInput } from './networkInput';
import { SCORED } from './vocabulary';

/** What is already known of a piece, and is kept. Where the two disagree, the category wins. */
export interface Hints {
  category?: Category;
  subtype?: Subtype;
}

/** A factor on a subtype's odds, from evidence outside the describer. */
export type SubtypePrior = (subtype: Subtype) => number;

/** Outputs logits, then the feature vector. Stored embeddings depend on these exact weights. */
const describer = onnxNetwork('garment-describer.onnx', ['mobilenet-weights.bin']);
/** Outputs logits only. */
const classifier = onnxNetwork('garment-classifier.onnx', ['mobilenet-small-weights.bin']);

const CLASSIFIER_WEIGHT = 0.5;
/** Corrects for the classifier's drawings, which hold 110 trainers but only 30 formal shoes. */
const SAMPLING_CORRECTIONS: Partial<Record<Subtype, number>> = {
  trainers: (30 / 110) ** CLASSIFIER_WEIGHT,
};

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
  const getCorrectedOdds = (subtype: Subtype) =>
    getHintedOdds(subtype) * (SAMPLING_CORRECTIONS[subtype] ?? 1);
  return { category, subtype: selectMostLikely(subtypes, getCorrectedOdds) };
}

/** Averages the output for an image and for its mirror image. */
function averageViews({ data, dims: [, length] }: Tensor): number[] {
  return Array.from({ length }, (_, index) => (data[index] + data[length + index]) / 2);
}

/** The two networks have different pretraining and data, so their errors partly cancel. */
async function runNetworks(cutout: Picture) {
  const input = await createNetworkInput(cutout);
  const describerOutput = averageViews(await describer(input));
  const logits = averageViews(await classifier(input)).map((logit, index) =>
    mix(describerOutput[index], logit, CLASSIFIER_WEIGHT),
  );
  return { logits, features: describerOutput.slice(logits.length) };
}

export async function recogniseGarment(
  cutout: Picture,
  hints: Hints,
  getPrior: SubtypePrior = () => 1,
) {
  const { logits: remainingLogits, features } = await runNetworks(cutout);
  const readOdds = <T>(choices: readonly T[]) => {
    const logits = remainingLogits.splice(0, choices.length);
    return (choice: T) => Math.exp(logits[choices.indexOf(choice)]);
  };
  const getOdds = readOdds(SCORED.subtype);
  const { category, subtype } = selectSubtype(name => getOdds(name) * getPrior(name), hints);
  const pattern = selectMostLikely(SCORED.pattern, readOdds(SCORED.pattern));
  const surface = selectMostLikely(SCORED.surface, readOdds(SCORED.surface));
  const norm = Math.hypot(...features);
  return {
    category,
    subtype,
    // Patterns were trained on cloth only, and a shoe's straps and laces are misread as one.
    pattern: category === 'shoes' ? 'plain' : pattern,
    surface,
    featureVector: features.map(value => value / norm),
  };
}
