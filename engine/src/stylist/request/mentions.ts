import type { ColourName } from '@hemline/domain';
import { max } from 'd3-array';
import { areNeighbours } from '../wardrobe/colours';
import type { Feature } from '../wardrobe/features';
import type { Kind } from '../wardrobe/kinds';
import { isGeneric, type Piece } from '../wardrobe/piece';
import { wordsOf } from '../words';
import { isClothes, type Role, type Term } from './terms';

/** Clothes that a request names: "my navy Levi's jeans", "heels", "anything floral". */
export interface Mention {
  /** As it could be said back. */
  text: string;
  /** Empty where only a colour or a cloth was named. */
  kinds: Kind[];
  colours: ColourName[];
  features: Feature[];
  /** Its words, to tell between pieces that otherwise fit alike. */
  words: string[];
  /** True for a noun with nothing to narrow it. */
  unqualified: boolean;
  denied: boolean;
  /** The small words just before it. */
  after: Role[];
}

/** Terms are in the singular, so a kind is said as its table spells it. */
function spelling({ text, kinds }: Term): string {
  const names = kinds.flatMap(kind => kind.names.split(', '));
  return names.find(name => wordsOf(name).join(' ') === text) ?? text;
}

function toMention(group: Term[], before: Term[], following: Term[]): Mention {
  const nearby = before.slice(-2).filter(term => !isClothes(term));
  const untilNext = following.slice(0, 4);
  const stop = untilNext.findIndex(term => isClothes(term) || term.text === ',');
  const predicate = stop < 0 ? untilNext : untilNext.slice(0, stop);
  return {
    text: group.map(spelling).join(' '),
    kinds: group.findLast(({ kinds }) => kinds.length > 0)?.kinds ?? [],
    colours: group.flatMap(({ colour }) => colour ?? []),
    features: group.flatMap(({ feature }) => feature ?? []),
    words: group.flatMap(({ text }) => text.split(' ')),
    unqualified: group.length === 1,
    denied: group[0].denied || predicate.some(({ role }) => role === 'laterDenial'),
    after: nearby.flatMap(({ role }) => role ?? []),
  };
}

/** `nameWords` lets a brand or a pet name from the wardrobe be part of a mention. */
export function readMentions(terms: Term[], nameWords: Set<string>): Mention[] {
  const isLabel = ({ text, role, cue, situation }: Term) =>
    text.length > 2 && nameWords.has(text) && !(role ?? cue ?? situation);

  function continues(index: number): boolean {
    const [previous, term, next] = [terms[index - 1], terms.at(index), terms.at(index + 1)];
    if (!term) return false;
    // "Cargo shorts" is one piece, but "jeans boots" is two.
    const alike = ({ category }: Kind) => term.kinds.some(kind => kind.category === category);
    if (previous.kinds.length > 0) return previous.kinds.some(alike);
    if (term.text === 'and') return Boolean(previous.colour && next?.colour);
    return isClothes(term) || isLabel(term);
  }

  const mentions: Mention[] = [];
  for (let start = 0; start < terms.length; start++) {
    if (!isClothes(terms[start]) && !isLabel(terms[start])) continue;
    let end = start + 1;
    while (continues(end)) end++;
    const group = terms.slice(start, end);
    const mention = toMention(group, terms.slice(0, start), terms.slice(end));
    if (group.some(isClothes) || mention.after.includes('mine')) mentions.push(mention);
    start = end - 1;
  }
  return mentions;
}

export function isOfKind(piece: Piece, kind: Kind): boolean {
  return piece.kind === kind || (kind.family !== undefined && piece.traits.has(kind.family));
}

function hasFeature(piece: Piece, feature: Feature): boolean {
  const { family } = feature;
  return piece.features.includes(feature) || (family !== undefined && piece.traits.has(family));
}

function colourFit({ colour }: Piece, colours: ColourName[]): number {
  if (!colour) return 0;
  if (colours.includes(colour)) return 1;
  return colours.some(named => areNeighbours(named, colour)) ? 0.5 : 0;
}

/** True for every piece that the words cover, as an exclusion needs. */
export function covers({ kinds, colours, features, words }: Mention, piece: Piece): boolean {
  const named = words.every(word => piece.words.includes(word));
  if (kinds.length + colours.length + features.length === 0) return named;
  const ofKind = (kind: Kind) => isOfKind(piece, kind) || (named && !kind.family);
  return (
    (kinds.length === 0 || kinds.some(ofKind)) &&
    (colours.length === 0 || colourFit(piece, colours) > 0 || named) &&
    (features.every(feature => hasFeature(piece, feature)) || named)
  );
}

/** A piece's name may lack the cloth, or even the noun, that its owner calls it by. */
function resembles(mention: Mention, piece: Piece): boolean {
  const { kinds, colours, words } = mention;
  if (!kinds.some(({ category }) => category === piece.category)) return false;
  if (!isGeneric(piece.kind))
    return colours.length > 0 && covers({ ...mention, features: [] }, piece);
  if (colours.length > 0) return colourFit(piece, colours) > 0;
  return words.some(word => piece.words.includes(word));
}

/** The pieces that are most likely meant. */
export function piecesMeant(mention: Mention, wardrobe: Piece[]): Piece[] {
  const exact = wardrobe.filter(piece => covers(mention, piece));
  const found = exact.length > 0 ? exact : wardrobe.filter(piece => resembles(mention, piece));
  if (mention.kinds.length === 0 || mention.unqualified) return found;

  const closeness = (piece: Piece) =>
    colourFit(piece, mention.colours) * 3 +
    mention.words.filter(word => piece.words.includes(word)).length;
  const closest = max(found, closeness);
  return found.filter(piece => closeness(piece) === closest);
}
