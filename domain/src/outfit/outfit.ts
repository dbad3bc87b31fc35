import { z } from 'zod';
import { defineCollection, idSchema, instantSchema, ownedFields } from '../documents/collection';
import { validEntries } from '../garment/garment';
import { LIMITS } from '../limits';

export const outfitNameSchema = z.string().trim().min(1).max(LIMITS.nameCharacters);

/** Garment ids as a client wrote them, each kept once. */
export const pieceIdsSchema = validEntries(idSchema).transform(ids => [...new Set(ids)]);

const outfitSchema = z.object({
  ...ownedFields,
  name: z.string(),
  itemIds: pieceIdsSchema,
  source: z.enum(['manual', 'stylist']),
  createdAt: instantSchema,
});
export type Outfit = z.infer<typeof outfitSchema>;
export const outfits = defineCollection('outfits', outfitSchema);

export function areSamePieces(some: string[], others: string[]): boolean {
  return some.length === others.length && some.every(id => others.includes(id));
}
