import { z } from 'zod';

export const categorySchema = z.enum(['top', 'bottom', 'dress', 'jacket', 'shoes', 'accessory']);
export type Category = z.infer<typeof categorySchema>;

/** The first subtype of each category stands in where nothing more is known. */
export const SUBTYPES = {
  top: ['tee', 'longSleeve', 'shirt', 'polo', 'sleeveless', 'jumper', 'cardigan', 'hoodie'],
  bottom: ['trousers', 'jeans', 'leggings', 'shorts', 'skirt'],
  dress: ['midiDress', 'miniDress', 'maxiDress'],
  jacket: ['jacket', 'blazer', 'puffer', 'coat', 'gilet'],
  shoes: ['shoes', 'trainers', 'boots', 'heels', 'sandals'],
  accessory: ['bag', 'hat', 'glasses', 'necklace', 'tie', 'belt', 'scarf'],
} as const satisfies Record<Category, readonly string[]>;

export const subtypeSchema = z.enum(Object.values(SUBTYPES).flat());
export type Subtype = z.infer<typeof subtypeSchema>;

export function isSubtypeOf(category: Category, subtype: Subtype): boolean {
  return SUBTYPES[category].some(candidate => candidate === subtype);
}

export const seasonSchema = z.enum(['spring', 'summer', 'autumn', 'winter']);
export type Season = z.infer<typeof seasonSchema>;

/** Suggested by the analysis; owners may type others. */
export const OCCASIONS = ['casual', 'work', 'formal', 'party', 'sport', 'beach', 'home'] as const;
export type Occasion = (typeof OCCASIONS)[number];
