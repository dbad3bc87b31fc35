import type { Category } from '@hemline/domain';
import { JACKET_WEATHER, MILD, seasonsFor } from '../climate';
import { FUNERAL, WEDDING } from '../situations';
import { hasAny, type Piece } from '../wardrobe/piece';
import type { Trait } from '../wardrobe/traits';
import type { Need } from './need';

/** Below this a piece is only a stand-in for one that is missing. */
export const MAKESHIFT = -2.6;
/** Below this it is better left out. */
export const UNWEARABLE = -7;

/** Worn for their own purpose only. */
const SPECIAL: [Trait, penalty: number][] = [
  ['sleep', 9],
  ['swim', 9],
  ['underwear', 3],
  ['sporty', 1.8],
  ['lounge', 1.2],
];

/** How far a piece's warmth may fall short of the chill, and exceed it. A coat covers a thin top. */
const LEEWAY: Record<Category, [short: number, over: number, costOfCold: number]> = {
  top: [1.1, 0.9, 1.4],
  bottom: [1.7, 1.1, 2],
  dress: [1.5, 1.1, 1.1],
  jacket: [0.6, 0.9, 3.2],
  shoes: [1.4, 1.4, 2],
  accessory: [2, 2, 2],
};

const count = (piece: Piece, traits: Trait[]) =>
  traits.filter(trait => piece.traits.has(trait)).length;

export const isExercise = ({ formality, occasions }: Need): boolean =>
  formality <= 1 && occasions[0] === 'sport';

export const needsCover = ({ chill = MILD, wet, goesOut }: Need): boolean =>
  goesOut && (wet || chill >= JACKET_WEATHER);

function formalityFit(piece: Piece, need: Need): number {
  const gap = piece.formality - need.formality;
  const beyond = Math.max(0, Math.abs(gap) - 0.5);
  const penalty = Math.abs(gap) * 0.5 + beyond * 1.2 + beyond ** 2;
  const isShelter = piece.category === 'jacket' && !piece.traits.has('blazer') && needsCover(need);
  return (
    -penalty * (gap > 0 ? 0.7 : 1) * (isShelter ? 0.65 : piece.category === 'shoes' ? 0.75 : 1)
  );
}

function occasionFit({ occasions, situations, tags }: Piece, need: Need): number {
  const isMeantForIt =
    tags.some(tag => need.tags.includes(tag)) || situations.some(one => one === need.situation);
  if (isMeantForIt) return need.situation ? 2 : 8;
  if (occasions.includes(need.occasions[0])) return 1.2;
  if (occasions.some(occasion => need.occasions.includes(occasion))) return 0.6;
  return occasions.length > 0 ? -1.2 : 0;
}

function styleFit(
  piece: Piece,
  { likes, dislikes, forbids, formality, occasions, situation }: Need,
): number {
  const hasPurpose = SPECIAL.some(([trait]) => piece.traits.has(trait) && likes.includes(trait));
  const special = SPECIAL.find(([trait]) => piece.traits.has(trait) && !likes.includes(trait));
  const offPurpose = (special?.[1] ?? 0) * (hasPurpose && special?.[0] !== 'swim' ? 0.2 : 1);
  const isEvening =
    likes.includes('evening') || (!situation && formality > 3.7) || occasions[0] === 'party';
  return (
    Math.min(2, count(piece, likes)) * 0.7 -
    Math.min(2, count(piece, dislikes)) * 1.6 -
    (hasAny(piece, ...forbids) ? 8 : 0) -
    (piece.traits.has('evening') && !isEvening ? 3 : 0) -
    offPurpose
  );
}

/** Mourners wear dark clothes, a plain shirt aside, and guests leave white to the bride. */
function customFit(piece: Piece, { situation, onSand }: Need): number {
  const { traits, category } = piece;
  if (onSand && traits.has('sandals')) return 4;
  if (situation === WEDDING && category === 'dress') {
    if (traits.has('white') && traits.has('plain')) return -12;
    return traits.has('black') ? -1.2 : 0;
  }
  if (situation !== FUNERAL || traits.has('jewellery')) return 0;
  if (traits.has('dark')) return traits.has('neutral') ? 0.5 : -1.5;
  const isQuiet = traits.has('grey') || (category === 'top' && hasAny(piece, 'white', 'lightBlue'));
  if (isQuiet) return -0.3;
  if (!traits.has('neutral')) return -6;
  return traits.has('coat') ? -1 : -2.8;
}

function warmthFit({ category, warmth, seasons }: Piece, { chill, situation }: Need): number {
  const [short, over, costOfCold] = LEEWAY[category];
  const felt =
    situation?.indoors && category !== 'jacket' ? Math.min(chill ?? MILD, 2.4) : (chill ?? MILD);
  const miss = Math.max(0, felt - warmth - short) + Math.max(0, warmth - felt - over) * 1.3;
  const inSeason = seasons.length === 0 || seasonsFor(felt).some(one => seasons.includes(one));
  if (chill === undefined) return -miss * 0.9 - (inSeason ? 0 : 0.8);
  return -miss * (felt > warmth ? costOfCold : 2) - (inSeason ? 0 : 1.2);
}

function rainFit(piece: Piece): number {
  const exposed = piece.category === 'jacket' || piece.category === 'shoes';
  if (piece.traits.has('rainproof')) return piece.category === 'shoes' ? 2 : 3;
  if (!exposed) return hasAny(piece, 'delicate', 'maxiDress') ? -0.4 : 0;
  if (hasAny(piece, 'open', 'delicate')) return -3;
  if (hasAny(piece, 'blazer', 'knit', 'denim', 'gilet', 'hoodie')) return -4;
  return piece.traits.has('boots') ? 2.2 : 0;
}

/** How right a piece is for a need, by itself: above zero is good. */
export function suitability(piece: Piece, need: Need): number {
  return (
    (formalityFit(piece, need) + occasionFit(piece, need)) * need.strictness +
    styleFit(piece, need) +
    customFit(piece, need) +
    warmthFit(piece, need) +
    (need.wet && need.goesOut ? rainFit(piece) : 0)
  );
}
