import type { Garment } from '../garment/garment';
import type { Category } from '../garment/vocabulary';

/** How many pieces each slot holds. A dress takes the bottom's. */
export const SLOT_PLACES = { top: 1, bottom: 1, jacket: 1, shoes: 1, accessory: 3 } as const;
export type Slot = keyof typeof SLOT_PLACES;

export const SLOTS = Object.keys(SLOT_PLACES) as Slot[];
export const MAX_OUTFIT_PIECES = SLOTS.reduce((sum, slot) => sum + SLOT_PLACES[slot], 0);

export const slotOf = (category: Category): Slot => (category === 'dress' ? 'bottom' : category);

/** Takes a piece off, or puts it on in place of whatever has filled its slot longest. */
export function togglePiece<Piece extends Pick<Garment, 'id' | 'category'>>(
  pieces: Piece[],
  piece: Piece,
): Piece[] {
  const others = pieces.filter(({ id }) => id !== piece.id);
  if (others.length < pieces.length) return others;

  const slot = slotOf(piece.category);
  const rivals = pieces.filter(({ category }) => slotOf(category) === slot);
  if (rivals.length < SLOT_PLACES[slot]) return [...pieces, piece];
  const successors = [...rivals.slice(1), piece];
  return pieces.map(worn => successors[rivals.indexOf(worn)] ?? worn);
}
