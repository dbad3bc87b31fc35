import type { Girth } from '../fit/drawnFit';
import { easeCm, REGULAR_EASE_CM } from '../fit/ease';
import type { Category } from '../garment/vocabulary';
import { offsetSteps } from './brandFit';
import { type Charted, girthsOf, hasGirth, orderedSizes, type SizeRow } from './chart';

export type SizedGarment = Charted & { category: Category };
export type BodyGirths = Record<Girth, number>;

export type SizeAdvice =
  /** Shoes and accessories. */
  | { kind: 'notSized' }
  /** No size lists a chest, waist or hips. */
  | { kind: 'noChart' }
  | { kind: 'noMeasurements' }
  /** Even the largest size, `size`, lacks `shortfallCm` at `girth` to be recommended. */
  | { kind: 'noneLargeEnough'; size: string; girth: Girth; shortfallCm: number }
  /** `brandSteps` is how many sizes the brand's offset really moved the advice. */
  | { kind: 'recommended'; size: string; brandSteps: number };

export function isSized(category: Category): boolean {
  return category !== 'shoes' && category !== 'accessory';
}

/** The brand whose advice a verdict refines. Shoes say nothing about a brand's clothes. */
export function teachableBrand(piece: { brand: string | null; category: Category }): string | null {
  return (isSized(piece.category) && piece.brand?.trim()) || null;
}

export function adviseSize(
  garment: SizedGarment,
  body: BodyGirths | null,
  brandOffset: number,
): SizeAdvice {
  if (!isSized(garment.category)) return { kind: 'notSized' };
  const sizes = orderedSizes(garment).filter(hasGirth);
  const largest = sizes.at(-1);
  if (!largest) return { kind: 'noChart' };
  if (!body) return { kind: 'noMeasurements' };

  // A body chart has the garment's ease built in.
  const roomCm = garment.chartKind === 'body' ? 0 : REGULAR_EASE_CM.min;
  const fitting = sizes.findIndex(row => tightest(row, body, roomCm).shortfallCm <= 0);
  if (fitting < 0) {
    return { kind: 'noneLargeEnough', size: largest.size, ...tightest(largest, body, roomCm) };
  }
  const advised = Math.min(Math.max(fitting + offsetSteps(brandOffset), 0), sizes.length - 1);
  const { size } = sizes[advised] ?? largest;
  return { kind: 'recommended', size, brandSteps: advised - fitting };
}

function tightest(row: SizeRow, body: BodyGirths, roomCm: number) {
  return girthsOf(row)
    .map(({ girth, cm }) => ({ girth, shortfallCm: easeCm(body[girth] + roomCm, cm) }))
    .reduce((worst, next) => (next.shortfallCm > worst.shortfallCm ? next : worst));
}

/** The size that advice points at, even where that is only the least too small. */
export function advisedSize(advice: SizeAdvice): string | null {
  return 'size' in advice ? advice.size : null;
}
