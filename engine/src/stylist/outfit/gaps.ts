import type { Category, MissingSuggestion } from '@hemline/domain';
import { greatest, group, max, rollup, sum } from 'd3-array';
import { isOfKind } from '../request/mentions';
import { FUNERAL } from '../situations';
import { isGeneric, type Piece } from '../wardrobe/piece';
import { goTogether, harmony } from './harmony';
import type { Need } from './need';
import { STAPLES } from './staples';
import { isExercise, MAKESHIFT, needsCover, suitability } from './suitability';

/** Jeans are trousers and a trench is a coat, but neither does the job of every other. */
function isSameThing(piece: Piece, staple: Piece): boolean {
  if (piece.kind === staple.kind && !isGeneric(staple.kind)) return true;
  const apart = [piece.formality - staple.formality, piece.warmth - staple.warmth].map(Math.abs);
  return isOfKind(piece, staple.kind) && Math.max(...apart) < 0.9;
}

/** Another colour of the same thing is no gap, unless it is the colour that rules a piece out. */
function isOwned(staple: Piece, wardrobe: Piece[], need: Need): boolean {
  return wardrobe.some(
    piece =>
      isSameThing(piece, staple) &&
      (need.situation !== FUNERAL || piece.traits.has('dark') || piece.colour === staple.colour),
  );
}

function categoriesNeeded(outfit: Piece[], wardrobe: Piece[], need: Need): Category[] {
  const has = (pieces: Piece[], wanted: Category) =>
    pieces.some(({ category }) => category === wanted);
  const separates = outfit.filter(({ category }) => category === 'top' || category === 'bottom');
  const hasHalf = separates.some(piece => suitability(piece, need) >= MAKESHIFT);
  // One dress is less to buy than two separates, for someone who wears dresses.
  const prefersDress = !hasHalf && need.formality > 3.5 && has(wardrobe, 'dress');
  const dressWillDo = outfit.some(
    piece => piece.category === 'dress' && suitability(piece, need) >= MAKESHIFT,
  );
  return [
    ...(dressWillDo || prefersDress ? (['dress'] as const) : (['top', 'bottom'] as const)),
    ...(need.goesOut ? (['shoes'] as const) : []),
    ...(needsCover(need) && !isExercise(need) ? (['jacket'] as const) : []),
  ];
}

/** Staples for the parts of an outfit where nothing that is owned and allowed will do. */
export function gapsIn(
  outfit: Piece[],
  wardrobe: Piece[],
  need: Need,
  allows: (piece: Piece) => boolean = () => true,
): Piece[] {
  return categoriesNeeded(outfit, wardrobe, need).flatMap(category => {
    const among = (pieces: Piece[]) =>
      pieces.filter(piece => piece.category === category && allows(piece));
    const best = max(among([...wardrobe, ...outfit]), piece => suitability(piece, need));
    if (best !== undefined && best >= MAKESHIFT) return [];
    const rest = outfit.filter(piece => piece.category !== category);
    const staple = greatest(
      among(STAPLES),
      piece => suitability(piece, need) + sum(rest, other => harmony(piece, other)) / 4,
    );
    const helps = staple && suitability(staple, need) > MAKESHIFT + 1;
    return helps && !isOwned(staple, wardrobe, need) ? [staple] : [];
  });
}

/** Pieces that pair alike, as one of them and their number, so that large wardrobes count quickly. */
function alike(pieces: Piece[] = []): [Piece, number][] {
  const likeness = ({ traits, seasons, formality }: Piece) =>
    [...traits, ...seasons, formality.toFixed(1)].join();
  return [...rollup(pieces, (same): [Piece, number] => [same[0], same.length], likeness).values()];
}

/** The dresses and top-and-bottom pairs that a new piece would make or finish. */
export function outfitsOpenedBy(piece: Piece, wardrobe: Piece[]): number {
  const partners = group(
    wardrobe.filter(other => goTogether(piece, other)),
    ({ category }) => category,
  );
  const countOf = (category: Category) => partners.get(category)?.length ?? 0;
  if (piece.category === 'top') return countOf('bottom');
  if (piece.category === 'bottom') return countOf('top');
  if (piece.category === 'dress') return Math.max(1, countOf('shoes'));
  const bottoms = alike(partners.get('bottom'));
  const pairs = sum(alike(partners.get('top')), ([top, tops]) =>
    sum(bottoms, ([bottom, count]) => (goTogether(top, bottom) ? tops * count : 0)),
  );
  return pairs + countOf('dress');
}

/** It always opens at least the outfit that it was found to be missing from. */
export function suggestionFor(staple: Piece, wardrobe: Piece[]): MissingSuggestion {
  const newOutfits = Math.max(1, outfitsOpenedBy(staple, wardrobe));
  return { category: staple.category, description: staple.name, newOutfits };
}
