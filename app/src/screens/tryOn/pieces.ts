import type { Category, Garment } from '@hemline/domain';

type Piece = Pick<Garment, 'id' | 'category'>;

const MAX_ACCESSORIES = 3;

const slotOf = (category: Category) => (category === 'dress' ? 'bottom' : category);

/** Puts a piece on, in place of whatever it cannot be worn with, or takes it off unless it is the last. */
export function togglePiece<Item extends Piece>(pieces: Item[], piece: Item): Item[] {
  const others = pieces.filter(({ id }) => id !== piece.id);
  if (others.length < pieces.length) return others.length > 0 ? others : pieces;

  const rivals = pieces.filter(({ category }) => slotOf(category) === slotOf(piece.category));
  const places = piece.category === 'accessory' ? MAX_ACCESSORIES : 1;
  if (rivals.length < places) return [...pieces, piece];
  return pieces.map(worn => (worn === rivals[0] ? piece : worn));
}
