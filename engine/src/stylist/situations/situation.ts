import type { Occasion } from '@hemline/domain';
import type { Trait } from '../wardrobe/traits';

/** Somewhere to dress for. */
export interface Situation {
  /** Follows "for" in an answer. */
  phrase: string;
  words: string;
  /** On the scale of a `Kind`. */
  formality: number;
  /** The wardrobe's own labels that suit it, the best first. */
  occasions: Occasion[];
  likes?: Trait[];
  dislikes?: Trait[];
  forbids?: Trait[];
  /** The usual weather there, where it is not simply the day's. */
  chill?: number;
  /** True where the weather outside does not decide what is worn. */
  indoors?: boolean;
  /** True where hours are spent outside, so that a layer is taken unless it is known to be warm. */
  exposed?: boolean;
  /** True where neither shoes nor a coat are called for. */
  staysIn?: boolean;
  /** What makes an outfit right for it. */
  aim: string;
}

/** Situations that call for the same clothes, each with its own phrase and words. */
export function alike(
  shared: Omit<Situation, 'phrase' | 'words'>,
  words: Record<string, string>,
): Situation[] {
  return Object.entries(words).map(([phrase, own]) => ({ ...shared, phrase, words: own }));
}

export const TOO_RELAXED: Trait[] = ['hoodie', 'shorts', 'graphic', 'scruffy', 'leggings'];
export const EVERYDAY_WEAR: Trait[] = ['denim', 'trainers', 'tee', 'rugged'];
export const TOO_FINE: Trait[] = ['heels', 'delicate', 'tailored'];
