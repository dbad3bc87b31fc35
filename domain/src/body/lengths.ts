import { normalizeDigits, numericQuantity } from 'numeric-quantity';
import { z } from 'zod';

export const lengthUnitSchema = z.enum(['cm', 'in']);
export type LengthUnit = z.infer<typeof lengthUnitSchema>;

const CM_IN = { mm: 0.1, cm: 1, m: 100, in: 2.54, ft: 30.48 } as const;

const INCHES = String.raw`(?:inch(?:es)?|ins?\.?|["″”“]|['′’]{2})`;
const FEET = String.raw`(?:feet|foot|ft\.?|['′’‘])`;
const METRES = String.raw`met(?:re|er)s?`;

const SUFFIXES = [
  { pattern: new RegExp(`(?:mm|milli${METRES})$`), cm: CM_IN.mm },
  { pattern: new RegExp(String.raw`(?:cms?\.?|centi${METRES})$`), cm: CM_IN.cm },
  { pattern: new RegExp(`(?:m|${METRES})$`), cm: CM_IN.m },
  { pattern: new RegExp(`${INCHES}$`), cm: CM_IN.in },
  { pattern: new RegExp(`${FEET}$`), cm: CM_IN.ft },
];

/** Heights as people say them: 5'7" and 1m75. */
const COMPOUNDS = [
  { pattern: new RegExp(`^([0-8]) ?${FEET} ?([0-9].*?)${INCHES}?$`), cm: CM_IN.ft, rest: CM_IN.in },
  { pattern: /^([0-2]) ?m ?(\d\d) ?(?:cm)?$/, cm: CM_IN.m, rest: CM_IN.cm },
];

export function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

/**
 * Reads `92,5`, ` 92.5 cm`, `36 ½ in` or `5'7"` as centimetres, to the millimetre. A bare number
 * is in `unit`. Null where the text is not a length.
 */
export function parseLengthCm(text: string, unit: LengthUnit): number | null {
  const cm = centimetresIn(normalizeDigits(text).toLowerCase().replace(/\s+/g, ' ').trim(), unit);
  return cm >= 0 && Number.isFinite(cm * 10) ? roundToTenth(cm) : null;
}

function centimetresIn(text: string, unit: LengthUnit): number {
  for (const { pattern, cm, rest } of COMPOUNDS) {
    const [, large, small] = pattern.exec(text) ?? [];
    if (large && small) return amountIn(large) * cm + amountIn(small) * rest;
  }
  const suffix = SUFFIXES.find(({ pattern }) => pattern.test(text));
  if (!suffix) return amountIn(text) * CM_IN[unit];
  return amountIn(text.replace(suffix.pattern, '')) * suffix.cm;
}

/** Reads `92,5` or `36 ½`. NaN where the text is not a number. */
export function amountIn(text: string): number {
  // A keypad leaves "92." behind when the decimals are rubbed out.
  return numericQuantity(text.replace(/[,٫]/g, '.').trim().replace(/\.$/, ''));
}

export function lengthCm(amount: number, unit: keyof typeof CM_IN): number {
  return amount * CM_IN[unit];
}

/** A stored length as a number of `unit`, to one decimal place. */
export function lengthIn(unit: LengthUnit, cm: number): number {
  return roundToTenth(cm / CM_IN[unit]);
}
