import { categorySchema, isSubtypeOf, SUBTYPES } from '@hemline/domain';
import type { Category, Subtype } from '@hemline/domain';
import { maxIndex, sum } from 'd3-array';
import { onnxNetwork } from '../../models/onnx';
import type { Picture } from '../../raster';
import { featuresOf } from './features';
import { SCORED } from './vocabulary';

/** What is already known of a piece, and is kept. Where the two disagree, the category wins. */
export interface Hints {
  category?: Category;
  subtype?: Subtype;
}

const network = onnxNetwork('garment-describer.onnx');

function likeliest<T>(choices: readonly T[], odds: (choice: T) => number): T {
  return choices[maxIndex(choices, odds)];
}

function identify(odds: (subtype: Subtype) => number, hints: Hints) {
  const hinted = (subtype: Subtype) => (subtype === hints.subtype ? Infinity : odds(subtype));
  // A piece that could be any of several tops is a top, even if "dress" is the best single guess.
  const category =
    hints.category ?? likeliest(categorySchema.options, name => sum(SUBTYPES[name], hinted));
  const subtypes = SCORED.subtype.filter(subtype => isSubtypeOf(category, subtype));
  return { category, subtype: likeliest(subtypes, hinted) };
}

export async function recognise(cutout: Picture, hints: Hints) {
  const features = await featuresOf(cutout);
  const unread = [...(await network({ data: features, dims: [1, 1, 1, features.length] })).data];
  const readOdds = <T>(choices: readonly T[]) => {
    const scores = unread.splice(0, choices.length);
    return (choice: T) => Math.exp(scores[choices.indexOf(choice)]);
  };
  const kind = identify(readOdds(SCORED.subtype), hints);
  const pattern = likeliest(SCORED.pattern, readOdds(SCORED.pattern));
  return {
    ...kind,
    // The network learnt patterns on cloth, and takes a shoe's straps and laces for one.
    pattern: kind.category === 'shoes' ? 'plain' : pattern,
    surface: likeliest(SCORED.surface, readOdds(SCORED.surface)),
    likeness: unread,
  };
}
