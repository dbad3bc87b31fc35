import type { ColourName } from '@hemline/domain';
import type { Piece } from '../wardrobe/piece';
import type { Trait } from '../wardrobe/traits';

const FLATTERING: Partial<Record<ColourName, ColourName[]>> = {
  navy: ['white', 'beige', 'brown', 'lightBlue', 'grey', 'pink', 'burgundy', 'yellow', 'orange'],
  black: ['white', 'grey', 'beige', 'red'],
  white: ['blue', 'olive', 'beige', 'green', 'red'],
  beige: ['olive', 'brown', 'burgundy', 'lightBlue', 'blue', 'green'],
  grey: ['pink', 'burgundy', 'lightBlue', 'purple'],
  brown: ['lightBlue', 'blue', 'olive', 'green', 'orange'],
  blue: ['yellow', 'orange'],
  burgundy: ['pink'],
};

const MUDDY: Partial<Record<ColourName, ColourName[]>> = {
  black: ['brown', 'navy'],
  olive: ['green', 'red', 'purple'],
};

/** Pairs of traits that do not belong in one outfit. */
const AT_ODDS: [Trait, Trait, penalty: number][] = [
  ['patterned', 'patterned', 2.5],
  ['denim', 'denim', 2],
  ['sparkly', 'sparkly', 1],
  ['sporty', 'tailored', 2.5],
  ['sporty', 'heels', 3],
  ['sporty', 'silky', 2.5],
  ['sporty', 'shirt', 1.5],
  ['sporty', 'dress', 1.5],
  ['hoodie', 'tailored', 1.5],
  ['shorts', 'tailored', 1.5],
  ['shorts', 'boots', 0.8],
  ['shorts', 'coat', 1.2],
  ['rugged', 'evening', 2],
  ['blazer', 'dress', 0.45],
  ['wintry', 'open', 3],
];

function isListed(table: typeof FLATTERING, one: ColourName, other: ColourName): boolean {
  return Boolean(table[one]?.includes(other)) || Boolean(table[other]?.includes(one));
}

export function flatter({ colour: one }: Piece, { colour: other }: Piece): boolean {
  return Boolean(one && other && isListed(FLATTERING, one, other));
}

const both = (one: Piece, other: Piece, trait: Trait) =>
  one.traits.has(trait) && other.traits.has(trait);

function colourHarmony(one: Piece, other: Piece): number {
  if (!one.colour || !other.colour) return 0;
  if (flatter(one, other)) return 0.4;
  if (one.colour === other.colour) {
    if (both(one, other, 'tailored') || both(one, other, 'leather')) return 0.8;
    return one.colour === 'black' ? 0.3 : -0.3;
  }
  if (isListed(MUDDY, one.colour, other.colour)) {
    return one.traits.has('denim') || other.traits.has('denim') ? 0.2 : -0.3;
  }
  return one.traits.has('neutral') || other.traits.has('neutral') ? 0.15 : -1.8;
}

function areApart(some: string[], others: string[]): boolean {
  return some.length > 0 && others.length > 0 && !some.some(label => others.includes(label));
}

/** How well two pieces sit together: about zero is fine, and a clash is well below. */
export function harmony(one: Piece, other: Piece): number {
  let score = colourHarmony(one, other);
  for (const [first, second, penalty] of AT_ODDS) {
    const meet = (a: Piece, b: Piece) => a.traits.has(first) && b.traits.has(second);
    if (meet(one, other) || meet(other, one)) score -= penalty;
  }
  if (areApart(one.seasons, other.seasons)) score -= 1.5;
  if (areApart(one.occasions, other.occasions)) score -= 0.45;
  score -= Math.max(0, Math.abs(one.warmth - other.warmth) - 2.2);
  return score - Math.max(0, Math.abs(one.formality - other.formality) - 1.2) * 1.2;
}

export const goTogether = (one: Piece, other: Piece): boolean => harmony(one, other) > -0.5;
