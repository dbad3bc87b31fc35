import {
  type BodyMeasures,
  bodyMeasuresSchema,
  heightSchema,
  type MeasurementsEntry,
  type MeasurementsEstimate,
} from '@hemline/domain';
import { z } from 'zod';

export const MEASURES = bodyMeasuresSchema.keyof().options;
export type Measure = keyof BodyMeasures;
export type DraftField = Measure | 'heightCm';

/** The form's values in centimetres; see `LengthField`. */
export type Draft = Record<DraftField, number | null>;

const completeSchema = bodyMeasuresSchema.extend({ heightCm: heightSchema.nullable() });
export type CompleteDraft = z.infer<typeof completeSchema>;
export const draftSchema = z.custom<Draft>().pipe(completeSchema);

/** The values that came from a photo. One stops being an estimate when the draft differs from it. */
export type Estimates = Pick<MeasurementsEstimate, 'measures' | 'errorCm'>;

export function draftOf(saved: MeasurementsEntry | null): Draft {
  if (saved) return completeSchema.parse(saved);
  return {
    heightCm: null,
    shouldersCm: null,
    chestCm: null,
    waistCm: null,
    hipsCm: null,
    legCm: null,
  };
}

export function errorRanges(draft: Draft, estimates: Estimates | null): Estimates['errorCm'] {
  return Object.fromEntries(
    MEASURES.flatMap(measure => {
      const errorCm = estimates?.errorCm[measure];
      const untouched = draft[measure] === estimates?.measures[measure];
      return untouched && errorCm !== undefined ? [[measure, errorCm]] : [];
    }),
  );
}

/** The measures that the owner gave themselves. */
export function typedMeasures(draft: Draft, estimates: Estimates | null): Measure[] {
  const estimated = errorRanges(draft, estimates);
  return MEASURES.filter(measure => draft[measure] !== null && !(measure in estimated));
}

export function entryOf(draft: CompleteDraft, estimates: Estimates | null): MeasurementsEntry {
  const source = typedMeasures(draft, estimates).length > 0 ? 'edited' : 'estimated';
  return { ...draft, source, errorCm: errorRanges(draft, estimates) };
}
