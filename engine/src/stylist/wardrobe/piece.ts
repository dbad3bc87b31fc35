import {
  type Category,
  type ColourName,
  type Garment,
  type Occasion,
  OCCASIONS,
  type Season,
} from '@hemline/domain';
import { mean, sum } from 'd3-array';
import { type Situation, situationsIn } from '../situations';
import { phrasebook, wordsOf } from '../words';
import { readColour } from './colours';
import { DESCRIPTORS } from './descriptors';
import type { Feature } from './features';
import { type Kind, KINDS } from './kinds';
import type { Trait } from './traits';

export type WardrobeItem = Pick<
  Garment,
  'id' | 'name' | 'category' | 'material' | 'colours' | 'seasons' | 'occasions'
> &
  Partial<Pick<Garment, 'subtype' | 'brand' | 'lastWornOn'>>;

/** An item as a stylist sees it. */
export interface Piece {
  id: string;
  name: string;
  category: Category;
  kind: Kind;
  features: Feature[];
  colour: ColourName | undefined;
  formality: number;
  warmth: number;
  traits: Set<Trait>;
  /** Empty where the owner has named none. */
  seasons: Season[];
  occasions: Occasion[];
  /** What the occasions that the owner typed refer to, such as "weddings". */
  situations: Situation[];
  /** Those occasions themselves. */
  tags: string[];
  /** Every word of its name and brand. */
  words: string[];
  lastWornOn: string | null;
}

const OCCASION_FORMALITY: Record<Occasion, number> = {
  home: 1,
  sport: 1,
  beach: 1.5,
  casual: 2.1,
  party: 3.6,
  work: 3.7,
  formal: 4.6,
};

/** Cloth and cut adjust a kind, but never turn it into another. */
const withinReach = (change: number) => Math.max(-1.5, Math.min(1.2, change));

const clothesWords = phrasebook(DESCRIPTORS);
const describe = (words: string[]) => clothesWords.read(words).flatMap(({ meanings }) => meanings);

export const isClothesWord = (word: string): boolean =>
  wordsOf(word).every(part => clothesWords.vocabulary.has(part));

export const isGeneric = (kind: Kind): boolean => kind.family === kind.category;

/** For a piece that goes by its brand alone. */
function impliedSubtype({ category, material, occasions }: WardrobeItem): Trait | null {
  if (category === 'bottom' && /denim/i.test(material)) return 'jeans';
  return category === 'shoes' && occasions.includes('sport') ? 'trainers' : null;
}

/** A special kind says most, as in "pyjama trousers". Otherwise the last noun is the head. */
function namedKind(named: Kind[], item: WardrobeItem): Kind | undefined {
  const { category } = item;
  const specific = named.filter(kind => !isGeneric(kind));
  const own = specific.filter(kind => kind.category === category);
  const head = own.at(-1);
  const narrower = own.find(
    ({ traits, family }) => !family && traits.some(trait => trait === head?.family),
  );
  const family = item.subtype ?? impliedSubtype(item);
  const recorded = KINDS.find(kind => kind.family === family && !isGeneric(kind));
  const borrowed = named.some(kind => kind.category === category) ? undefined : specific.at(-1);
  return (
    specific.find(({ traits }) => traits.includes('sleep') || traits.includes('swim')) ??
    narrower ??
    head ??
    recorded ??
    borrowed
  );
}

function readOccasions(given: string[]) {
  const labels = given.map(label => label.trim().toLowerCase());
  const standard = OCCASIONS.filter(occasion => labels.includes(occasion));
  const typed = labels.filter(label => !standard.some(occasion => occasion === label)).map(wordsOf);
  const situations = typed.flatMap(situationsIn);
  const implied = situations.flatMap(({ occasions }) => occasions.slice(0, 1));
  return {
    occasions: [...new Set([...standard, ...implied])],
    situations,
    tags: typed.map(words => words.join(' ')),
  };
}

export function readPiece(item: WardrobeItem): Piece {
  const { id, name, category, seasons } = item;
  const words = wordsOf(name);
  const inName = describe(words);
  const inDetails = describe(
    wordsOf(`${item.material}, ${item.colours.filter(colour => !colour.startsWith('#')).join()}`),
  );
  const described = [...inName, ...inDetails];

  const known = namedKind(
    inName.flatMap(({ kind }) => kind ?? []),
    item,
  );
  const kind = known ?? KINDS.filter(({ family }) => family === category)[0];
  const features = [...new Set(described.flatMap(({ feature }) => feature ?? []))];
  const traits = new Set([category, ...kind.traits, ...features.flatMap(({ traits }) => traits)]);
  // Jeans are not made less formal by being denim, nor running shoes by being for sport.
  const telling = features.filter(({ traits: [first] }) => !kind.traits.includes(first));

  const named = described.find(({ colour }) => colour)?.colour;
  const { colour, traits: tones } = readColour(named, item.colours.at(0), traits.has('denim'));
  tones.forEach(tone => traits.add(tone));

  const use = readOccasions(item.occasions);
  const isOnlyFor = (occasion: Occasion) => use.occasions.join() === occasion;
  if (isOnlyFor('sport') && !traits.has('rugged') && !traits.has('swim')) traits.add('sporty');
  if (isOnlyFor('home')) traits.add('lounge');
  if (category === 'dress') traits.add('womenswear');
  if (!traits.has('patterned')) traits.add('plain');
  else if (category === 'top' && traits.has('colourful')) traits.add('bright');
  if (traits.has('heels')) traits.delete('flat');

  const adjusted = kind.formality + withinReach(sum(telling, ({ formality }) => formality));
  const byName = Math.max(adjusted, Math.min(kind.formality, 1));
  const isForBest = ['party,formal', 'formal,party'].includes(use.occasions.join());
  const uses: Occasion[] = isForBest ? ['formal'] : use.occasions;
  const byUse = mean(uses, occasion => OCCASION_FORMALITY[occasion]) ?? byName;
  const trustInName = known ? 0.7 : 0.4;
  const warmth = kind.warmth + withinReach(sum(telling, feature => feature.warmth));
  if (traits.has('scarf') && !traits.has('silky') && warmth > 3) traits.add('wintry');

  return {
    id,
    name,
    category,
    kind,
    features,
    colour,
    formality: byName * trustInName + byUse * (1 - trustInName),
    warmth: Math.max(0, Math.min(4, warmth)),
    traits,
    seasons,
    ...use,
    words: [...words, ...wordsOf(item.brand ?? '')],
    lastWornOn: item.lastWornOn ?? null,
  };
}

export const idsOf = (pieces: Piece[]): string[] => pieces.map(({ id }) => id);

export const hasAny = ({ traits }: Piece, ...wanted: Trait[]): boolean =>
  wanted.some(trait => traits.has(trait));
