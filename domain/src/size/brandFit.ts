import { z } from 'zod';
import { defineCollection, idSchema } from '../documents/collection';

export const MAX_BRAND_OFFSET = 2;

const brandFitSchema = z.object({
  id: z.string(),
  profileId: idSchema,
  brand: z.string(),
  /** In sizes. Positive where the brand runs small on this person. */
  offset: z.number().min(-MAX_BRAND_OFFSET).max(MAX_BRAND_OFFSET),
  samples: z.int().min(0),
  lastKeptSize: z.string().nullable(),
});
export type BrandFit = z.infer<typeof brandFitSchema>;
export const brandFits = defineCollection('brandFits', brandFitSchema);

/** Brand names ignore case and spacing. */
export function brandKey(brand: string): string {
  return brand.normalize('NFKC').toLowerCase().replace(/\s+/g, '');
}

export function brandOffset(
  fits: readonly Pick<BrandFit, 'brand' | 'offset'>[],
  brand: string | null,
): number {
  if (brand === null) return 0;
  return fits.find(fit => brandKey(fit.brand) === brandKey(brand))?.offset ?? 0;
}

/** Whole sizes, with halves rounded away from zero. */
export function offsetSteps(offset: number): number {
  const steps = Math.round(Math.min(Math.abs(offset), MAX_BRAND_OFFSET));
  return offset < 0 ? 0 - steps : steps;
}
