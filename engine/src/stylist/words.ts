import anyAscii from 'any-ascii';
import pluralize from 'pluralize';

/** In the singular these would mean something else, or nothing. */
const KEPT_PLURAL = new Set(
  `shorts flats glasses tights sweats slides shades trunks cords tails pants overalls vans docs
  khakis races courts trousers has was is its this does yes less us his as christmas xmas tennis pilates
  minus besides always whats thats theres lets celsius`.split(/\s+/),
);

export const singular = (word: string): string =>
  word.endsWith('s') && !KEPT_PLURAL.has(word) ? pluralize.singular(word) || word : word;

/** The words and the marks that end a clause, without accents or apostrophes. */
export function tokensOf(text: string): string[] {
  return (
    anyAscii(text)
      .replace(/['`]/g, '')
      .match(/[a-z]+|\d+|[,.;!?]/gi) ?? []
  );
}

export const wordsOf = (text: string): string[] =>
  tokensOf(text.toLowerCase()).map(token => singular(token.toLowerCase()));

export interface Match<Meaning> {
  words: string[];
  /** In the order they were listed. Empty for a word that is in no phrase. */
  meanings: Meaning[];
}

/** Looks phrases up in running text. Each entry gives a comma-separated list and what it means. */
export function phrasebook<Meaning>(entries: (readonly [phrases: string, meaning: Meaning])[]) {
  const meanings = new Map<string, Meaning[]>();
  const vocabulary = new Set<string>();
  let longest = 1;
  for (const [phrases, meaning] of entries) {
    for (const words of phrases.split(',').map(wordsOf)) {
      const phrase = words.join(' ');
      meanings.set(phrase, [...(meanings.get(phrase) ?? []), meaning]);
      words.forEach(word => vocabulary.add(word));
      longest = Math.max(longest, words.length);
    }
  }

  /** Splits the words into the longest phrases that fit, from the left. */
  function read(text: string[]): Match<Meaning>[] {
    const matches: Match<Meaning>[] = [];
    for (let start = 0; start < text.length;) {
      const words = text.slice(start, start + longest);
      while (words.length > 1 && !meanings.has(words.join(' '))) words.pop();
      matches.push({ words, meanings: meanings.get(words.join(' ')) ?? [] });
      start += words.length;
    }
    return matches;
  }

  return { read, vocabulary };
}
