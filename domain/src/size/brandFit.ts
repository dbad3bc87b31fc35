import { v5 as uuidFrom } from 'uuid';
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

/** Brand names ignore case, spacing and the accents that reading a screenshot loses. */
export function brandKey(brand: string): string {
  return brand
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\s\u0300-\u036f]+/g, '');
}

/** A name may hold any character, and a document id may not. */
export function brandFitId(profileId: string, brand: string): string {
  return `${profileId}_${uuidFrom(JSON.stringify(brandKey(brand)), profileId)}`;
}

export function findBrandFit<Fit extends Pick<BrandFit, 'brand'>>(
  fits: readonly Fit[],
  brand: string | null,
): Fit | undefined {
  return brand === null ? undefined : fits.find(fit => brandKey(fit.brand) === brandKey(brand));
}

export function brandOffset(
  fits: readonly Pick<BrandFit, 'brand' | 'offset'>[],
  brand: string | null,
): number {
  return findBrandFit(fits, brand)?.offset ?? 0;
}

/** How a purchase ended: kept, or returned for one of three reasons. */
export const verdictSchema = z.enum(['kept', 'tooSmall', 'tooLarge', 'otherReason']);
export type Verdict = z.infer<typeof verdictSchema>;

const NEXT_OFFSET: Record<Verdict, (offset: number) => number> = {
  kept: offset => offset * 0.9,
  tooSmall: offset => Math.min(offset + 0.5, MAX_BRAND_OFFSET),
  tooLarge: offset => Math.max(offset - 0.5, -MAX_BRAND_OFFSET),
  otherReason: offset => offset,
};

type Experience = Pick<BrandFit, 'offset' | 'samples' | 'lastKeptSize'>;

export function learnFrom(
  verdict: Verdict,
  boughtSize: string | null,
  { offset, samples, lastKeptSize }: Experience = { offset: 0, samples: 0, lastKeptSize: null },
): Experience {
  return {
    offset: NEXT_OFFSET[verdict](offset),
    samples: samples + 1,
    lastKeptSize: verdict === 'kept' ? (boughtSize ?? lastKeptSize) : lastKeptSize,
  };
}

/** Whole sizes, with halves rounded away from zero. */
export function offsetSteps(offset: number): number {
  const steps = Math.round(Math.min(Math.abs(offset), MAX_BRAND_OFFSET));
  return offset < 0 ? 0 - steps : steps;
}
