import type { Category, Occasion } from '@hemline/domain';
import { type Piece, readPiece } from '../wardrobe/piece';

/** A piece known only by what it is called. */
export function imagined(name: string, category: Category, occasions: Occasion[] = []): Piece {
  return readPiece({ id: name, name, category, material: '', colours: [], seasons: [], occasions });
}

const ROWS: [name: string, Category, Occasion[]][] = [
  ['White cotton tee', 'top', ['casual', 'beach', 'home']],
  ['White shirt', 'top', ['work', 'formal', 'party']],
  ['Grey wool jumper', 'top', ['casual', 'work']],
  ['Black sports top', 'top', ['sport']],
  ['Dark blue jeans', 'bottom', ['casual', 'party']],
  ['Beige chinos', 'bottom', ['casual', 'work']],
  ['Black tailored trousers', 'bottom', ['work', 'formal', 'party']],
  ['Beige linen shorts', 'bottom', ['casual', 'beach']],
  ['Black joggers', 'bottom', ['sport', 'home']],
  ['Navy cocktail dress', 'dress', ['formal', 'party']],
  ['Black midi dress', 'dress', ['work', 'formal']],
  ['Navy blazer', 'jacket', ['work', 'formal', 'party']],
  ['Charcoal wool coat', 'jacket', ['casual', 'work', 'formal']],
  ['Black puffer jacket', 'jacket', ['casual', 'sport']],
  ['Navy trench coat', 'jacket', ['casual', 'work', 'formal']],
  ['Navy rain jacket', 'jacket', ['casual', 'sport']],
  ['White trainers', 'shoes', ['casual']],
  ['Black running shoes', 'shoes', ['sport']],
  ['Black leather loafers', 'shoes', ['work', 'formal', 'party']],
  ['Black leather dress shoes', 'shoes', ['formal', 'work']],
  ['Black leather ankle boots', 'shoes', ['casual', 'work']],
  ['Brown walking boots', 'shoes', ['sport', 'casual']],
  ['Tan flat sandals', 'shoes', ['casual', 'beach']],
];

/** All that the stylist ever suggests buying. */
export const STAPLES: Piece[] = ROWS.map(row => imagined(...row));
