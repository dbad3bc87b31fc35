import { truncateName } from '@hemline/domain';

/** Anything longer that looks like a brand is a sentence or a title. */
export const LONGEST_BRAND = 32;

/** Format characters, except the joiners that emoji and scripts such as Persian are spelt with. */
const INVISIBLE = /(?!(?<=[^\p{ASCII}\p{sc=Latin}])\p{Join_Control})\p{Cf}/gu;

/** Visible text on one line. */
export function tidy(text: string): string {
  return text
    .replace(INVISIBLE, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

export const asName = (text: string | null | undefined): string | null =>
  text ? truncateName(text) : null;

const PLAIN_LETTERS: Record<string, string> = { ß: 'ss', ł: 'l', ø: 'o', æ: 'ae', ı: 'i' };

/** Lower case without accents, which is how the vocabularies are spelt. */
export function fold(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .replace(/[ßłøæı]/g, letter => PLAIN_LETTERS[letter]);
}

/** Letters and digits alone, for telling whether two texts say the same. */
export const gist = (text: string): string => fold(text).replace(/[^\p{L}\p{N}]+/gu, '');

const LETTER = '[a-zа-я]';

/**
 * Matches any word of a list in folded text. `*` lets a word run on at that end, as compounds and
 * endings need, and `_` stands for a space, a hyphen or nothing.
 */
export function anyOf(list: string): RegExp {
  const words = list.trim().split(/\s+/);
  const either = (some: string[]) =>
    some.map(word => word.replaceAll('*', '').replaceAll('_', '[ -]?')).join('|') || '[]';
  const ended = (some: string[]) =>
    `(?:${either(some.filter(word => !word.endsWith('*')))})(?!${LETTER})|${either(some.filter(word => word.endsWith('*')))}`;
  const opening = words.filter(word => !word.startsWith('*'));
  return new RegExp(
    `(?<!${LETTER})(?:${ended(opening)})|${ended(words.filter(word => word.startsWith('*')))}`,
  );
}
