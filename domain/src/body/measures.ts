import { z } from 'zod';

/** Inclusive. Shoulders is a width, leg is the inseam, and the rest are circumferences. */
export const BODY_BOUNDS_CM = {
  shouldersCm: { min: 20, max: 200 },
  chestCm: { min: 20, max: 200 },
  waistCm: { min: 20, max: 200 },
  hipsCm: { min: 20, max: 200 },
  legCm: { min: 40, max: 130 },
  heightCm: { min: 100, max: 250 },
} as const;

/** A photo has no scale, so this stands in until a height is given. */
export const ASSUMED_HEIGHT_CM = 170;

const within = ({ min, max }: { min: number; max: number }) => z.number().min(min).max(max);

export const heightSchema = within(BODY_BOUNDS_CM.heightCm).int();

export const bodyMeasuresSchema = z.object({
  shouldersCm: within(BODY_BOUNDS_CM.shouldersCm),
  chestCm: within(BODY_BOUNDS_CM.chestCm),
  waistCm: within(BODY_BOUNDS_CM.waistCm),
  hipsCm: within(BODY_BOUNDS_CM.hipsCm),
  legCm: within(BODY_BOUNDS_CM.legCm),
});
export type BodyMeasures = z.infer<typeof bodyMeasuresSchema>;
