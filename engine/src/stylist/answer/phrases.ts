import { dateOf, type Day, daysBetween } from '@hemline/domain';
import { format } from 'date-fns/format';
import { isEnglish } from '../request/spelling';
import type { When } from '../request/when';
import { isClothesWord, type Piece } from '../wardrobe/piece';

const andList = new Intl.ListFormat('en-GB');

export const listOf = (items: string[]): string => andList.format(items);

export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

export const sentences = (...parts: (string | false | undefined)[]): string =>
  parts.filter(Boolean).join(' ');

const PLACES = /^(Breton|Chelsea|Hawaiian|Oxford|Panama)$/;
const isCommon = (word: string) => !PLACES.test(word) && (isClothesWord(word) || isEnglish(word));

/** A name as it reads mid-sentence, where only brands and places keep their capitals. */
export function nameOf({ name }: Piece): string {
  return name
    .trim()
    .replace(/\b[A-Z][a-z]+/g, word => (isCommon(word) ? word.toLowerCase() : word));
}

export const yours = (pieces: Piece[]): string => `your ${listOf(pieces.map(nameOf))}`;

export const isPlural = (name: string): boolean => /[^s]s$/i.test(name.trim());

export function withArticle(name: string): string {
  return isPlural(name) ? name : `${/^[aeiou]/i.test(name) ? 'an' : 'a'} ${name}`;
}

export function whenPhrase({ day, exact, tonight }: When, today: Day): string {
  const ahead = daysBetween(today, day);
  if (!exact) return format(dateOf(day), "'in' MMMM");
  if (tonight) return 'tonight';
  if (ahead < 2) return ahead === 0 ? 'today' : 'tomorrow';
  return format(dateOf(day), ahead < 7 ? "'on' EEEE" : "'on' d MMMM");
}
