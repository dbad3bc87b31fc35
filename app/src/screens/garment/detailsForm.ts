import {
  type Garment,
  GARMENT_LIMITS,
  garmentDetailsSchema,
  isSubtypeOf,
  OCCASIONS,
  SUBTYPES,
} from '@hemline/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { describeLengthIssue } from '../shared/textLimits';
import { chartDraftSchema } from '../size/chartDraft';

/** Adds a typed occasion, unless it is blank or is there already in other capitals. */
export function withOccasion(occasions: string[], typed: string): string[] {
  const name = typed.trim();
  if (name === '' || occasions.length >= GARMENT_LIMITS.occasions) return occasions;
  const known = [...occasions, ...OCCASIONS].find(
    each => each.toLowerCase() === name.toLowerCase(),
  );
  return [...new Set([...occasions, known ?? name])];
}

const formSchema = garmentDetailsSchema
  .extend({
    brand: garmentDetailsSchema.shape.brand.unwrap().transform(brand => brand || null),
    sizeChart: chartDraftSchema,
    /** Typed but not yet added. Saving adds it. */
    typedOccasion: z.string(),
  })
  .transform(({ typedOccasion, subtype, ...details }) => ({
    ...details,
    subtype: isSubtypeOf(details.category, subtype) ? subtype : SUBTYPES[details.category][0],
    occasions: withOccasion(details.occasions, typedOccasion),
  }));

/** Untouched fields follow the garment, which a redone cut-out can turn into another piece. */
export function useDetailsForm(garment: Garment) {
  const values: z.input<typeof formSchema> = {
    ...garment,
    brand: garment.brand ?? '',
    typedOccasion: '',
  };
  return useForm({
    resolver: zodResolver(formSchema, { error: describeLengthIssue }),
    values,
    resetOptions: { keepDirtyValues: true },
  });
}

export type DetailsControl = ReturnType<typeof useDetailsForm>['control'];
