import type { ColourName } from '@hemline/domain';
import { type Situation, SITUATIONS } from '../situations';
import { type Descriptor, DESCRIPTORS } from '../wardrobe/descriptors';
import type { Feature } from '../wardrobe/features';
import type { Kind } from '../wardrobe/kinds';
import { phrasebook, singular, tokensOf } from '../words';
import { type Cue, CUES } from './cues';
import { speller } from './spelling';

const GRAMMAR = {
  denial: `no, not, non, without, never, nothing, nothing with, avoid, avoiding, except, excluding,
    exclude, skip, hate, dislike, dont, cant, cannot, wont, isnt, wouldnt, shouldnt, neither, instead of,
    rather than, other than, anything but, apart from, sick of, tired of, bored of, bored with, lose, ditch,
    drop, remove, leave out, not for`,
  laterDenial: `in the wash, in the laundry, at the cleaners, at the dry cleaners, dirty, stained, broken, hurt,
    dont fit, doesnt fit, too tight, too small, not allowed, arent allowed, isnt allowed, banned, are out, is out`,
  pause:
    'but, with, for, so, because, as, its, it is, im, when, just, only, maybe, prefer, at, and i',
  swap: 'other, another, different, change, swap, switch, replace, alternative',
  question: 'what, which',
  mine: 'my, mine',
  pointer: 'the, that, those, these, this',
  article: 'a, an, some, any, new, all, something, in, of',
  link: 'and, or, nor',
  /** Listed so that they are neither read as clothes or places nor mended into them. */
  filler: `dont know, not sure, no idea, no clue, cant decide, dont mind, suit me, would suit, will suit, that suit,
    to suit, what suit, that work, would work, will work, what work, could work, work for, pair of, on top, up to date,
    out of date, ice cream, should, could, please, need, want, going, today, tonight, tomorrow, morning, afternoon,
    evening, monday, tuesday, wednesday, thursday, friday, saturday, sunday, january, february, march, april, june,
    july, august, september, october, november, december, wardrobe, closet, weather, degree, celsius, fahrenheit,
    colour, color, favourite, favorite, mum, mom, ive, whats, about, how, next`,
};
export type Role = keyof typeof GRAMMAR;

type Meaning = Descriptor & { role?: Role; cue?: Cue; situation?: Situation };

/** A word or phrase of a request. */
export interface Term {
  text: string;
  role?: Role;
  cue?: Cue;
  situation?: Situation;
  /** Every kind that goes by this name: a vest is a top to some and a gilet to others. */
  kinds: Kind[];
  feature?: Feature;
  colour?: ColourName;
  denied: boolean;
}

const book = phrasebook<Meaning>([
  ...Object.entries(GRAMMAR).map(([role, phrases]) => [phrases, { role: role as Role }] as const),
  ...CUES.map(cue => [cue[0], { cue }] as const),
  ...SITUATIONS.map(situation => [situation.words, { situation }] as const),
  ...DESCRIPTORS,
]);

/** These are clothes only after a word such as "my" or "black". */
const ALSO_OTHER_THINGS = new Set(
  `dress watch ring chain layer mac shell cap tie pump platform cape stole runner oxford derby check
  band flower stone sand rose lemon cherry chocolate champagne salmon mint lime peach tan heavy
  thick thin solid technical tropical mini`.split(/\s+/),
);

export const isClothes = (term?: Term): boolean =>
  Boolean(term && (term.kinds.length > 0 || (term.feature ?? term.colour)));

function toTerm(words: string[], meanings: Meaning[]): Term {
  const plain = { text: words.join(' '), kinds: [], denied: false };
  const { role, cue, situation } = meanings.at(0) ?? {};
  if (role ?? cue ?? situation) return { ...plain, role, cue, situation };
  return {
    ...plain,
    kinds: meanings.flatMap(({ kind }) => kind ?? []),
    feature: meanings.find(({ feature }) => feature)?.feature,
    colour: meanings.find(({ colour }) => colour)?.colour,
  };
}

function settleSense(term: Term, index: number, terms: Term[]): Term {
  if (!ALSO_OTHER_THINGS.has(term.text)) return term;
  const before = index > 0 ? terms[index - 1] : undefined;
  const leadsToNoun = before?.role !== undefined && before.role !== 'filler';
  const isNoun =
    term.kinds.length > 0 && (leadsToNoun || isClothes(before) || Boolean(before?.cue));
  return isNoun || isClothes(terms.at(index + 1))
    ? term
    : toTerm([term.text], term.text === 'dress' ? [{ cue: ['dress', { asks: true }] }] : []);
}

/** A denial lasts to the end of its clause, or of a list such as "no heels, skirts or dresses". */
function markDenials(terms: Term[]): Term[] {
  let denied = false;
  return terms.map((term, index) => {
    const ahead = terms.slice(index + 1, index + 6);
    const continuesList = isClothes(ahead.at(0)) && ahead.some(({ text }) => /^n?or$/.test(text));
    const joinsOtherMatter = term.text === 'and' && !isClothes(ahead.at(0));
    const endsClause = /^[.;!?]$/.test(term.text) || (term.text === ',' && !continuesList);
    if (term.role === 'pause' || term.role === 'question' || endsClause || joinsOtherMatter)
      denied = false;
    if (term.role === 'denial') denied = true;
    return { ...term, denied };
  });
}

/** `ownWords` are those of the wardrobe's names and labels, which are never taken for slips. */
export function readTerms(request: string, ownWords: Set<string>) {
  const mended = tokensOf(request).map(speller(book.vocabulary, ownWords));
  const terms = book
    .read(mended.map(singular))
    .map(({ words, meanings }) => toTerm(words, meanings));
  return { terms: markDenials(terms.map(settleSense)), mended: mended.join(' ') };
}
