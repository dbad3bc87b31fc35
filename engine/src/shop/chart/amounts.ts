import { amountIn, lengthCm } from '@hemline/domain';
import { fold } from '../words';
import { unitOf, type Unit } from './headings';

export interface Amount {
  /** The upper end of a range. */
  value: number;
  unit: Unit | null;
  isRange: boolean;
}

const FRACTION = String.raw`(?:[ -][1357][/⁄][248](?!\d)| ?[¼-¾⅛-⅞])`;
const NUMBER = String.raw`(?<!\d)\d+(?:[.,]\d+)?(?:e\+\d+)?${FRACTION}?`;
const UNIT = String.raw`(?: ?(?:(?:cms?|см|mm|inch(?:es)?|ins?|zoll)(?![a-z])\.?|["”″]|['′’]{2}))`;
const JOINER = String.raw` ?(?:[-‐-―−~/]|\.{2,3}|to|bis|[aà]|tot|do) ?`;
const SPAN = `${NUMBER}${UNIT}?(?:${JOINER}${NUMBER}${UNIT}?){0,3}`;

/** A measure as running text gives it, with any conversion in brackets. */
export const AMOUNT_PATTERN = String.raw`${SPAN}(?: ?\(${SPAN}\))?`;

const MEASURED = new RegExp(`(${NUMBER})(${UNIT})?`, 'g');
const FILLER = new RegExp(String.raw`approx|about|ca|up|max|${JOINER}|[\s().*+<>≤≥≈=']`, 'g');
const LONGEST_CELL = 60;

/** Reads `92,5`, `36 ½"`, `86–91 cm`, `34" (86 cm)` or `48 × 2`. Null for anything else. */
export function amountOf(cell: string): Amount | null {
  if (cell.length > LONGEST_CELL || !/\p{N}/u.test(cell)) return null;
  // Folding would run a fraction's digits into the number before it.
  const spelt = fold(cell.replace(/ ?([¼-¾⅛-⅞])/g, ' $1')).replace(/(?:±|\+\/?-) ?[\d.,]+/, '');
  const text = spelt.replace(/ ?[x×*] ?2(?!\d)/, '');
  if (text.replace(MEASURED, '').replace(FILLER, '') !== '') return null;

  const matches = [...text.matchAll(MEASURED)];
  const numbers = matches.map((match, index) => ({
    value: amountIn(match[1].replace('-', ' ')) * (text === spelt ? 1 : 2),
    unit: unitOf(matches.slice(index).find(later => later[2])?.[0] ?? ''),
  }));
  if (numbers.length === 0 || numbers.some(({ value }) => !Number.isFinite(value))) return null;

  const largest = numbers.reduce((most, next) => (next.value > most.value ? next : most));
  const isInInchesToo = numbers.some(
    ({ value }) => Math.abs(lengthCm(value, 'in') / largest.value - 1) < 0.03,
  );
  if (isInInchesToo) return { value: largest.value, unit: 'cm', isRange: numbers.length > 2 };
  return { ...largest, isRange: numbers.length > 1 };
}
