import type { Season } from '@hemline/domain';
import type { Trait } from '../wardrobe/traits';

/** What a request says besides where it is for and which pieces it names. */
export interface Wishes {
  /** Speaks of getting dressed at all. */
  asks?: true;
  /** Set where it wants something other than an outfit. */
  question?: 'gaps' | 'inventory';
  pleasantry?: 'greeting' | 'thanks';
  /** Asks what goes with a piece. */
  pairs?: true;
  /** Names a day and nothing else, as "and tomorrow?" does. */
  onlyDay?: true;
  /** Asks whether a piece would do. */
  doubts?: true;
  /** Opens like a question on any subject, so an occasion in it is not enough to go on. */
  offTopic?: true;
  goesSomewhere?: true;
  another?: true;
  unworn?: true;
  dressCode?: number;
  /** Added to the formality. */
  dressier?: number;
  chill?: number;
  /** Added to the chill. */
  colder?: number;
  wet?: boolean;
  season?: Season;
  likes?: Trait[];
  forbids?: Trait[];
}

const add = (one?: number, other?: number) => (one === undefined ? other : one + (other ?? 0));

/** Changes add up, and anything else that is said twice is as it was said last. */
export function mergeWishes(earlier: Wishes, later: Wishes): Wishes {
  const join = (kept: Trait[] = [], added: Trait[] = [], withdrawn: Trait[] = []) => [
    ...kept.filter(trait => !withdrawn.includes(trait)),
    ...added,
  ];
  return {
    ...earlier,
    ...later,
    dressier: add(earlier.dressier, later.dressier),
    colder: add(earlier.colder, later.colder),
    likes: join(earlier.likes, later.likes, later.forbids),
    forbids: join(earlier.forbids, later.forbids, later.likes),
  };
}
