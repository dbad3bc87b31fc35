import type { Fit } from './drawnFit';

export const REGULAR_EASE_CM = { min: 2, max: 8 } as const;

/** Subtracts in whole millimetres, because 64.1 − 62.1 is below 2 in floating point. */
export function easeCm(garmentCm: number, bodyCm: number): number {
  return (Math.round(garmentCm * 10) - Math.round(bodyCm * 10)) / 10;
}

export function fitForEase(ease: number): Fit {
  if (ease < REGULAR_EASE_CM.min) return 'fitted';
  return ease > REGULAR_EASE_CM.max ? 'loose' : 'regular';
}
