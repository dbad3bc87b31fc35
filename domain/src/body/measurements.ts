import { z } from 'zod';
import { defineCollection, idSchema, ownedFields, stampSchema } from '../documents/collection';
import { defineCall } from '../documents/contract';
import { bodyMeasuresSchema, heightSchema } from './measures';

/** How far, either way, each estimated value may be out. A corrected value has no entry. */
const errorRangesSchema = z.partialRecord(bodyMeasuresSchema.keyof(), z.number().min(0).max(100));

/** What the owner saves. */
export const measurementsEntrySchema = bodyMeasuresSchema.extend({
  heightCm: heightSchema.nullable(),
  source: z.enum(['estimated', 'edited']),
  errorCm: errorRangesSchema,
});
export type MeasurementsEntry = z.infer<typeof measurementsEntrySchema>;

const measurementsSchema = measurementsEntrySchema.extend({
  ...ownedFields,
  updatedAt: stampSchema,
});
export type Measurements = z.infer<typeof measurementsSchema>;

/** One document for each profile, under the profile's id. */
export const measurements = defineCollection('measurements', measurementsSchema);

const estimateSchema = z.object({
  measures: bodyMeasuresSchema,
  errorCm: errorRangesSchema,
  /** The height that gave the photo its scale. */
  heightCm: heightSchema,
  heightAssumed: z.boolean(),
});
export type MeasurementsEstimate = z.infer<typeof estimateSchema>;

export const estimateMeasurementsCall = defineCall(
  'estimateMeasurements',
  z.strictObject({ uploadId: idSchema, heightCm: heightSchema.nullable() }),
  estimateSchema,
);
