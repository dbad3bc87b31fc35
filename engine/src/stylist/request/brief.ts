import type { Day } from '@hemline/domain';
import { extent } from 'd3-array';
import { chillAt, JACKET_WEATHER } from '../climate';
import { type Situation, SITUATIONS, situationsHintedBy } from '../situations';
import { isGeneric, type Piece } from '../wardrobe/piece';
import { covers, type Mention, readMentions } from './mentions';
import { isClothes, readTerms, type Term } from './terms';
import { readCelsius, readWhen, type When } from './when';
import { mergeWishes, type Wishes } from './wishes';

/** All that has been asked for, over a request and its follow-ups. */
export interface Brief {
  /** The leading one first. */
  situations: Situation[];
  /** The owner's own occasions that it names. */
  tags: string[];
  wishes: Wishes;
  when: When | undefined;
  wanted: Mention[];
  excluded: Mention[];
  /** The piece that the owner picked to have styled. */
  around: Piece | undefined;
  /** The outfits offered so far, the latest last. */
  offered: Piece[][];
  /** Offered pieces that were turned down. */
  rejected: Piece[];
  /** Those that the latest request turned down. */
  swapping: Piece[];
  /** True where it seems to name a place or an event that is not known. */
  puzzling: boolean;
}

export interface Turn {
  text: string;
  around?: Piece;
}

function situationsOf(terms: Term[], spokenFor: string[]): Situation[] {
  // "Nothing to wear to a wedding" still means a wedding, but "no work today" means no work.
  const isRuledOut = (index: number) =>
    terms.slice(0, index).findLast(({ role }) => role !== 'article')?.role === 'denial';
  const meant = terms.filter((_, index) => !isRuledOut(index));
  const named = SITUATIONS.filter(one => meant.some(({ situation }) => situation === one));
  if (named.length > 0) return named;

  const hinted = meant
    .filter(({ text, cue }) => !cue && !spokenFor.includes(text))
    .flatMap(({ text }) => situationsHintedBy(text));
  return SITUATIONS.filter(one => hinted.includes(one)).slice(0, 1);
}

function wishesOf(terms: Term[], text: string): Wishes {
  const celsius = readCelsius(text);
  const cued = terms.map(({ cue, denied }) => (denied ? cue?.[2] : cue?.[1]) ?? {});
  const wishes = cued.reduce(mergeWishes, {});
  if (celsius !== undefined) return { ...wishes, chill: chillAt(celsius) };
  // A cold morning and a warm afternoon call for a layer that comes off.
  const [warmest = 0, coldest = 0] = extent(cued, ({ chill }) => chill);
  return coldest - warmest > 1.5 ? { ...wishes, chill: JACKET_WEATHER } : wishes;
}

/** "For my cousin's ceilidh": a preposition, an article, and then nothing that is known. */
function namesUnknownEvent(terms: Term[]): boolean {
  const isUnknown = (term?: Term) =>
    term !== undefined &&
    /^[a-z]{3}/.test(term.text) &&
    !(term.role ?? term.cue) &&
    !isClothes(term);
  return terms.some(
    ({ text }, index) =>
      /^(to|for|at|on|as)$/.test(text) &&
      /^(a|an|the|my)$/.test(terms.at(index + 1)?.text ?? '') &&
      isUnknown(terms.at(index + 2)) &&
      terms[index + 2].text !== 'day',
  );
}

export function briefReader(wardrobe: Piece[], today: Day): (turn: Turn) => Brief {
  const nameWords = new Set(wardrobe.flatMap(({ words }) => words));
  const tags = new Set(wardrobe.flatMap(piece => piece.tags));
  const ownWords = new Set([...nameWords, ...[...tags].flatMap(tag => tag.split(' '))]);

  return ({ text, around }) => {
    // A picked piece is named in the request, and its name says nothing about the day.
    const { terms, mended } = readTerms(around ? text.replace(around.name, '') : text, ownWords);
    const mentions = readMentions(terms, nameWords);
    const when = readWhen(text, today) ?? readWhen(mended, today);
    const isOnlyDay = when && terms.every(({ role, text: word }) => role ?? word.length < 3);
    const wishes: Wishes = { ...wishesOf(terms, text), ...(isOnlyDay && { onlyDay: true }) };
    const refuses = terms.length <= 3 && terms.every(({ role }) => role) && terms[0]?.denied;
    const said = ` ${terms.map(term => (term.denied ? '' : term.text)).join(' ')} `;
    const tagged = [...tags].filter(tag => tag && said.includes(` ${tag} `));
    const spokenFor = [...tagged, ...mentions.flatMap(({ words }) => words)];
    const swaps = terms.some(({ role }) => role === 'swap');
    return {
      situations: situationsOf(terms, spokenFor),
      tags: tagged,
      wishes: (swaps || refuses) && mentions.length === 0 ? { ...wishes, another: true } : wishes,
      when,
      wanted: mentions.filter(({ denied }) => !denied),
      excluded: mentions.filter(({ denied }) => denied),
      around,
      offered: [],
      rejected: [],
      swapping: [],
      puzzling: Boolean(wishes.goesSomewhere) || namesUnknownEvent(terms),
    };
  };
}

/** True where a request says anything about what the outfit should be like. */
export function shapesOutfit({ wishes, wanted, excluded }: Brief): boolean {
  const { onlyDay, another, unworn, dressCode, dressier, chill, colder, wet, season } = wishes;
  const lists = [wanted, excluded, wishes.likes, wishes.forbids];
  return (
    [onlyDay, another, unworn, dressCode, dressier, chill, colder, wet, season].some(
      wish => wish !== undefined,
    ) || lists.some(list => list?.length)
  );
}

function isFollowUp(next: Brief): boolean {
  const { situations, tags, around, wishes, excluded } = next;
  if (situations.length + tags.length > 0 || around || wishes.pairs || wishes.question)
    return false;
  if (!wishes.asks) return shapesOutfit(next);
  return (
    excluded.length > 0 ||
    Boolean(wishes.another ?? wishes.colder) ||
    Math.abs(wishes.dressier ?? 0) === 1
  );
}

/** "Other shoes" and "not that top" turn down what was offered; "no jacket" rules all jackets out. */
function turnsDown({ after, denied, kinds }: Mention): boolean {
  return after.includes('swap') || (denied && after.includes('pointer') && kinds.some(isGeneric));
}

/** Reads a request in the light of the outfit just offered, unless it starts a new subject. */
export function followUp(earlier: Brief, offered: Piece[], next: Brief): Brief {
  if (!isFollowUp(next)) return next;
  const mentions = [...next.wanted, ...next.excluded];
  const swaps = mentions.filter(
    mention => turnsDown(mention) && offered.some(piece => covers(mention, piece)),
  );
  const swapping = offered.filter(piece => swaps.some(mention => covers(mention, piece)));
  const isRevised = ({ kinds }: Mention) =>
    kinds.some(({ category }) => mentions.some(later => later.kinds.at(0)?.category === category));
  const revise = (before: Mention[], now: Mention[]) => [
    ...before.filter(
      mention => !isRevised(mention) || (mention.denied && next.wanted.length === swaps.length),
    ),
    ...now.filter(mention => !swaps.includes(mention)),
  ];
  return {
    ...earlier,
    wishes: mergeWishes(
      { ...earlier.wishes, another: undefined, question: undefined },
      next.wishes,
    ),
    when: next.when ?? earlier.when,
    wanted: revise(earlier.wanted, next.wanted),
    excluded: revise(earlier.excluded, next.excluded),
    around: swapping.some(piece => piece === earlier.around) ? undefined : earlier.around,
    offered: offered.length > 0 ? [...earlier.offered, offered] : earlier.offered,
    rejected: [...earlier.rejected, ...swapping],
    swapping,
    puzzling: false,
  };
}
