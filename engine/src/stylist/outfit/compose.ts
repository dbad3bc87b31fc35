import { type Category, SLOT_PLACES } from '@hemline/domain';
import { greatest, group, sort, sum } from 'd3-array';
import { MILD } from '../climate';
import { hasAny, type Piece } from '../wardrobe/piece';
import type { Trait } from '../wardrobe/traits';
import { goTogether, harmony } from './harmony';
import type { Need } from './need';
import { isExercise, needsCover, suitability, UNWEARABLE } from './suitability';

export interface Search {
  need: Need;
  pieces: Piece[];
  /** The outfit takes one piece from each of these lists, where they fit in one outfit. */
  required?: Piece[][];
  taste?: (piece: Piece) => number;
}

interface Draft {
  pieces: Piece[];
  score: number;
}

const SHORTLIST = 14;
const BEAM = 24;
const REQUIRED = 1000;

/** One of each is enough. */
const ACCESSORY_GROUPS: Trait[] = ['bag', 'hat', 'glasses', 'jewellery', 'tie', 'belt', 'scarf'];

/** What it is worth to have a jacket at all. */
function jacketWorth(piece: Piece, need: Need): number {
  const { chill, formality, goesOut, likes } = need;
  if (!goesOut) return -9;
  if (isExercise(need) && !hasAny(piece, 'sporty', 'rugged')) return -9;
  if (needsCover(need)) return piece.traits.has('blazer') && (chill ?? MILD) > 3 ? 5.5 : 9;
  const finishes = piece.traits.has('blazer') && (likes.includes('tailored') || formality >= 3.4);
  if (finishes) return (chill ?? MILD) < 0.4 ? -2 : formality > 3.8 ? 0.5 : -0.8;
  if (chill === undefined)
    return piece.warmth > 2.8 || formality < 2 || piece.traits.has('rugged') ? -4 : -2.2;
  return (chill - 2) * 3.5;
}

function hasPurpose(accessory: Piece, outfit: Piece[], need: Need): boolean {
  const { chill = MILD, wet, formality } = need;
  const wears = (...traits: Trait[]) => outfit.some(piece => hasAny(piece, ...traits));
  const is = (trait: Trait) => accessory.traits.has(trait);
  if (is('underwear') || !need.goesOut) return false;
  if (is('rainproof') && !is('bag')) return wet && chill < 3.8;
  if (is('wintry')) return chill >= 2.8;
  if (is('sunny')) return !wet && !need.situation?.indoors && chill < 1;
  if (is('tie'))
    return (
      formality >= 3.85 && wears('shirt') && wears('tailored') && !wears('womenswear', 'denim')
    );
  if (is('belt')) return wears('trousers') && formality >= 2.8;
  if (is('hat') && formality < 3.6) return false;
  const isFor = accessory.occasions.includes(need.occasions[0]);
  return isFor || (accessory.occasions.length === 0 && !isExercise(need));
}

/** The best outfit that the pieces make: a dress or a top and bottom, shoes, and what else helps. */
export function compose({ need, pieces, required = [], taste = () => 0 }: Search): Piece[] {
  const wanted = new Set(required.flat());
  const certain = required.flatMap(list => (list.length === 1 ? list : []));
  const merits = new Map(pieces.map(piece => [piece, suitability(piece, need) + taste(piece)]));
  const merit = (piece: Piece) => merits.get(piece) ?? 0;
  const byCategory = group(pieces, ({ category }) => category);

  function shortlist(category: Category): Piece[] {
    const promise = (piece: Piece) =>
      merit(piece) +
      sum(certain, other => harmony(piece, other)) +
      (wanted.has(piece) ? REQUIRED : 0);
    const ranked = sort(byCategory.get(category) ?? [], piece => -promise(piece));
    // A dozen black jumpers would leave no room for the one that suits the trousers.
    const alike = group(ranked, ({ kind, colour }) => `${kind.names} ${String(colour)}`);
    return [...alike.values()]
      .map(([best]) => best)
      .slice(0, SHORTLIST * (category === 'accessory' ? 3 : 1));
  }

  function add(draft: Draft, piece: Piece, worth = merit(piece)): Draft {
    const meets = required.some(
      list => list.includes(piece) && !draft.pieces.some(worn => list.includes(worn)),
    );
    // A dress meets each later piece once, where a top and a bottom meet it twice.
    const fit = sum(
      draft.pieces,
      worn => harmony(worn, piece) * (worn.category === 'dress' ? 2 : 1),
    );
    // In bad weather the right coat is worn, whatever is under it.
    const weight = piece.category === 'jacket' && needsCover(need) ? 0.4 : 1;
    const score = draft.score + worth + fit * weight + (meets ? REQUIRED : 0);
    return { pieces: [...draft.pieces, piece], score };
  }

  /** Every draft with each candidate, and without any at the cost given. */
  function extend(drafts: Draft[], category: Category, without: number, worth = merit): Draft[] {
    const candidates = shortlist(category);
    const grown = drafts.flatMap(draft => [
      { ...draft, score: draft.score + without },
      ...candidates.map(piece => add(draft, piece, worth(piece))),
    ]);
    return sort(grown, ({ score }) => -score).slice(0, BEAM);
  }

  function accessorise(draft: Draft): Piece[] {
    const worn = draft.pieces.filter(({ category }) => category === 'accessory');
    const repeats = (piece: Piece) =>
      worn.some(
        other =>
          other.kind === piece.kind ||
          ACCESSORY_GROUPS.some(trait => other.traits.has(trait) && piece.traits.has(trait)),
      );
    const suits = (piece: Piece) =>
      hasPurpose(piece, draft.pieces, need) &&
      draft.pieces.every(other => goTogether(piece, other) || piece.traits.has('wintry'));
    const options = accessories
      .filter(piece => !repeats(piece) && (wanted.has(piece) || suits(piece)))
      .map(piece =>
        add(
          draft,
          piece,
          merit(piece) +
            (hasAny(piece, 'wintry', 'sunny', 'rainproof') ? 1.5 : -0.6 - worn.length * 0.7),
        ),
      );
    const best = greatest(options, ({ score }) => score);
    const hasRoom = worn.length < SLOT_PLACES.accessory;
    return best && best.score > draft.score && hasRoom ? accessorise(best) : draft.pieces;
  }

  const accessories = shortlist('accessory');
  const bare: Draft = { pieces: [], score: 0 };
  const separates = extend(extend([bare], 'top', UNWEARABLE), 'bottom', UNWEARABLE);
  const dresses = shortlist('dress').map(dress => add(bare, dress, merit(dress) * 2));
  const shod = extend([...separates, ...dresses], 'shoes', need.goesOut ? UNWEARABLE : 0, piece =>
    need.goesOut || piece.traits.has('sleep') ? merit(piece) : UNWEARABLE,
  );
  const [best] = extend(shod, 'jacket', 0, piece => merit(piece) + jacketWorth(piece, need));
  return accessorise(best);
}
