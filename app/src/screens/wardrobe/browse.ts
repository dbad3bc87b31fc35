import {
  type Category,
  type ColourName,
  colourNameOf,
  type Garment,
  type Season,
} from '@hemline/domain';
import { t } from 'i18next';
import { occasionLabel } from '../garment/labels';

export const SEGMENTS = ['owned', 'wishlist'] as const;
export type Segment = (typeof SEGMENTS)[number];

/** A garment passes a list where it has any of its entries, and always passes an empty one. */
export interface Filters {
  colours: ColourName[];
  seasons: Season[];
  occasions: string[];
}

export const NO_FILTERS: Filters = { colours: [], seasons: [], occasions: [] };

const alphabet = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

const ORDERS = {
  newest: (a, b) => b.createdAt - a.createdAt,
  oldest: (a, b) => a.createdAt - b.createdAt,
  name: (a, b) => alphabet.compare(a.name, b.name),
  mostWorn: (a, b) => b.wearCount - a.wearCount,
  leastWorn: (a, b) => a.wearCount - b.wearCount,
} satisfies Record<string, (a: Garment, b: Garment) => number>;

export type Order = keyof typeof ORDERS;
export const ORDER_NAMES = Object.keys(ORDERS) as Order[];

export interface Browsing extends Filters {
  segment: Segment;
  category: Category | null;
  /** Null while the search field is closed. */
  search: string | null;
  order: Order;
}

export const EVERYTHING = { ...NO_FILTERS, category: null, search: null };

export function filterCount({ colours, seasons, occasions }: Filters): number {
  return colours.length + seasons.length + occasions.length;
}

/** Without case, accents or apostrophes, so that "levis" finds "Levi’s" and "ecru" finds "Écru". */
function folded(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
}

const wordsIn = (text: string) => text.split(/[\s!-/:-@[-`{-~“”–—·]+/).filter(Boolean);

function remembered<Key, Value>(
  known: { get: (key: Key) => Value | undefined; set: (key: Key, value: Value) => unknown },
  workOut: (key: Key) => Value,
) {
  return (key: Key): Value => {
    const value = known.get(key) ?? workOut(key);
    known.set(key, value);
    return value;
  };
}

const labelOf = remembered(new Map<Parameters<typeof translate>[0], string>(), translate);

function translate(
  key:
    | `subtype.${Garment['subtype']}`
    | `category.${Category}`
    | `colour.${ColourName}`
    | `season.${Season}`,
): string {
  return t(`garment:${key}`);
}

const occasionLabelOf = remembered(new Map<string, string>(), occasionLabel);

/** What a garment is found by. An edited garment is a new object, so it is worked out afresh. */
export const entryOf = remembered(
  new WeakMap<Garment, { colours: ColourName[]; text: string }>(),
  ({ name, brand, material, category, subtype, seasons, occasions, ...garment }) => {
    const colours = garment.colours.map(colourNameOf);
    const text = folded(
      [
        ...[name, brand, material, labelOf(`category.${category}`), labelOf(`subtype.${subtype}`)],
        ...colours.map(colour => labelOf(`colour.${colour}`)),
        ...seasons.map(season => labelOf(`season.${season}`)),
        ...occasions.map(occasionLabelOf),
      ].join(' '),
    );
    const closedUp = text.match(/\S+[-&]\S+/g)?.map(word => wordsIn(word).join('')) ?? [];
    return { colours, text: ['', ...wordsIn(text), ...closedUp].join(' ') };
  },
);

/** Each word must begin one of the garment's, plural or not. Some scripts have no gaps to go by. */
function needlesOf(search: string): string[] {
  return wordsIn(folded(search)).map(word =>
    /^\w/.test(word) ? ` ${word.replace(/(\w{3})(ies|es|s)$/, '$1')}` : word,
  );
}

const sharesAny = <Entry>(wanted: Entry[], has: Entry[]) => wanted.some(one => has.includes(one));

/** Purchases that await a verdict come first, and what went back to the shop last. */
const URGENCY: Record<Garment['status'], number> = {
  bought: 0,
  wishlist: 1,
  owned: 1,
  kept: 1,
  returned: 2,
};

export function inSegment(garments: Garment[], segment: Segment): Garment[] {
  return garments.filter(({ owned }) => owned === (segment === 'owned'));
}

export function browse(garments: Garment[], browsing: Browsing): Garment[] {
  const { category, colours, seasons, occasions, search, order } = browsing;
  const needles = needlesOf(search ?? '');
  const passes = (garment: Garment) =>
    (!category || garment.category === category) &&
    (seasons.length === 0 || sharesAny(seasons, garment.seasons)) &&
    (occasions.length === 0 || sharesAny(occasions, garment.occasions)) &&
    (colours.length === 0 || sharesAny(colours, entryOf(garment).colours)) &&
    needles.every(needle => entryOf(garment).text.includes(needle));
  return garments
    .filter(passes)
    .sort((a, b) => URGENCY[a.status] - URGENCY[b.status] || ORDERS[order](a, b));
}
