import { seasonSchema, type Occasion, type Season, type Subtype } from '@hemline/domain';
import type { Pattern, Surface } from './vocabulary';

interface Traits {
  noun: string;
  material: string;
  seasons: Season[];
  occasions: Occasion[];
}

const ALL_YEAR = seasonSchema.options;
const HOT: Season[] = ['summer'];
const WARM: Season[] = ['spring', 'summer'];
const MILD: Season[] = ['spring', 'summer', 'autumn'];
const COOL: Season[] = ['spring', 'autumn', 'winter'];
const COLD: Season[] = ['autumn', 'winter'];

const USUAL: Record<Subtype, [noun: string, material: string, Season[], Occasion[]]> = {
  tee: ['tee', 'Cotton', MILD, ['casual', 'sport', 'home']],
  longSleeve: ['long-sleeved top', 'Cotton', COOL, ['casual', 'home']],
  shirt: ['shirt', 'Cotton', ALL_YEAR, ['casual', 'work', 'formal']],
  polo: ['polo', 'Cotton', MILD, ['casual', 'work', 'sport']],
  sleeveless: ['sleeveless top', 'Cotton', WARM, ['casual', 'sport', 'beach']],
  jumper: ['jumper', 'Knit', COOL, ['casual', 'work', 'home']],
  cardigan: ['cardigan', 'Knit', COOL, ['casual', 'work', 'home']],
  hoodie: ['hoodie', 'Cotton', COOL, ['casual', 'sport', 'home']],
  trousers: ['trousers', 'Cotton', ALL_YEAR, ['casual', 'work', 'formal']],
  jeans: ['jeans', 'Denim', ALL_YEAR, ['casual', 'party']],
  leggings: ['leggings', 'Jersey', ALL_YEAR, ['casual', 'sport', 'home']],
  shorts: ['shorts', 'Cotton', HOT, ['casual', 'sport', 'beach']],
  skirt: ['skirt', 'Cotton', MILD, ['casual', 'work', 'party']],
  midiDress: ['midi dress', 'Viscose', MILD, ['casual', 'work', 'formal', 'party']],
  miniDress: ['short dress', 'Viscose', WARM, ['casual', 'party']],
  maxiDress: ['maxi dress', 'Viscose', MILD, ['casual', 'formal', 'party']],
  jacket: ['jacket', 'Polyester', ['spring', 'autumn'], ['casual']],
  blazer: ['blazer', 'Wool', ALL_YEAR, ['work', 'formal', 'party']],
  puffer: ['puffer jacket', 'Nylon', COLD, ['casual']],
  coat: ['coat', 'Wool', COLD, ['casual', 'work', 'formal']],
  gilet: ['gilet', 'Nylon', COOL, ['casual', 'sport']],
  shoes: ['shoes', 'Leather', ALL_YEAR, ['casual', 'work', 'formal']],
  trainers: ['trainers', 'Textile', ALL_YEAR, ['casual', 'sport']],
  boots: ['boots', 'Leather', COOL, ['casual', 'work']],
  heels: ['heels', 'Leather', ALL_YEAR, ['work', 'formal', 'party']],
  sandals: ['sandals', 'Leather', HOT, ['casual', 'beach']],
  bag: ['bag', 'Leather', ALL_YEAR, ['casual', 'work', 'party']],
  hat: ['hat', 'Cotton', ALL_YEAR, ['casual']],
  glasses: ['glasses', 'Acetate', ALL_YEAR, ['casual', 'beach']],
  necklace: ['necklace', 'Metal', ALL_YEAR, ['casual', 'formal', 'party']],
  tie: ['tie', 'Silk', ALL_YEAR, ['work', 'formal']],
  belt: ['belt', 'Leather', ALL_YEAR, ['casual', 'work', 'formal']],
  scarf: ['scarf', 'Wool', COLD, ['casual', 'work']],
};

const SEEN_MATERIALS = { other: null, denim: 'Denim', leather: 'Leather' };

const RULED_OUT: Partial<Record<Pattern | Surface, Occasion[]>> = {
  graphic: ['work', 'formal'],
  denim: ['formal', 'sport'],
  leather: ['home'],
};

/** What such a piece usually is, amended by what the photo shows of this one. */
export function traitsOf(subtype: Subtype, pattern: Pattern, surface: Surface): Traits {
  const [noun, usualMaterial, seasons, occasions] = USUAL[subtype];
  const material = SEEN_MATERIALS[surface] ?? usualMaterial;
  const ruledOut = [pattern, surface].flatMap(look => RULED_OUT[look] ?? []);
  const suited = occasions.filter(occasion => !ruledOut.includes(occasion));
  return {
    noun: material === usualMaterial ? noun : `${surface} ${noun}`,
    material,
    seasons: [...seasons],
    occasions: suited.length > 0 ? suited : ['casual'],
  };
}
