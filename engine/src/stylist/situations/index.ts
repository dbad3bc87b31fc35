import { stemmer } from 'stemmer';
import { phrasebook, wordsOf } from '../words';
import { ACTIVE, BEACH } from './active';
import { BLACK_TIE, CEREMONIES, FUNERAL, WEDDING } from './ceremonies';
import { EVERYDAY, FESTIVAL, HOME, SPECTATING, TRAVEL } from './everyday';
import { HINTS } from './hints';
import type { Situation } from './situation';
import { DAYTIME, EVENINGS, OUTINGS, PARTY, RELAXED_PARTY } from './social';
import { BIG_DAY, HOME_OFFICE, INTERVIEW, WORK, WORK_EVENT } from './working';

export { BEACH, WORKOUT } from './active';
export { FUNERAL, WEDDING } from './ceremonies';
export { EVERYDAY, HOME } from './everyday';
export { EVERYDAY_WEAR, type Situation, TOO_RELAXED } from './situation';
export { PARTY } from './social';
export { INTERVIEW, WORK } from './working';

/** Where a request names several, as "a beach wedding" does, the earliest here leads. */
export const SITUATIONS: Situation[] = [
  FUNERAL,
  BLACK_TIE,
  WEDDING,
  INTERVIEW,
  ...CEREMONIES,
  BIG_DAY,
  WORK_EVENT,
  SPECTATING,
  ...ACTIVE,
  FESTIVAL,
  ...EVENINGS,
  RELAXED_PARTY,
  ...OUTINGS,
  PARTY,
  BEACH,
  HOME_OFFICE,
  WORK,
  HOME,
  ...TRAVEL,
  ...DAYTIME,
  EVERYDAY,
];

const situationWords = phrasebook(SITUATIONS.map(situation => [situation.words, situation]));

export function situationsIn(words: string[]): Situation[] {
  return situationWords.read(words).flatMap(({ meanings }) => meanings.slice(0, 1));
}

const hinted = new Map(
  Object.entries(HINTS).flatMap(([phrase, hints]) =>
    wordsOf(hints).map(hint => [stemmer(hint), situationsIn(wordsOf(phrase))] as const),
  ),
);

export const situationsHintedBy = (word: string): Situation[] => hinted.get(stemmer(word)) ?? [];
