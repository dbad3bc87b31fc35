import { BODY_BOUNDS_CM, parseLengthCm } from '@hemline/domain';
import { z } from 'zod';

/** Takes a length as the app's fields do: `92,5`, `92.5cm` or `36in`. */
export function lengthWithin({ min, max }: { min: number; max: number }) {
  const error = `Must be a length from ${min} to ${max} cm`;
  return z.coerce
    .string()
    .transform(text => parseLengthCm(text, 'cm'))
    .pipe(z.number(error).min(min, error).max(max, error));
}

export const height = lengthWithin(BODY_BOUNDS_CM.heightCm).transform(Math.round);
