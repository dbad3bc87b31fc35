import { type Garment, GARMENT_LIMITS, garmentDetailsSchema, OCCASIONS } from '@hemline/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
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
  .transform(({ typedOccasion, ...details }) => ({
    ...details,
    occasions: withOccasion(details.occasions, typedOccasion),
  }));

export function useDetailsForm(garment: Garment) {
  return useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { ...garment, brand: garment.brand ?? '', typedOccasion: '' },
  });
}

export type DetailsControl = ReturnType<typeof useDetailsForm>['control'];
