import { type BodyGirths, isSized, type SizedGarment } from '../size/advice';
import { type Girths, mapGirths, orderedSizes } from '../size/chart';
import type { Fit, Girth } from './drawnFit';
import { easeCm, fitForEase } from './ease';

export interface ChartFit {
  size: string;
  fit: Fit;
  /** The girth that decided the fit, and its ease: negative where the garment is too tight. */
  girth: Girth;
  easeCm: number;
  /** The ease at every girth that the chart gives. */
  ease: Girths;
}

/**
 * How a size sits, from its chart alone. Null where the chart does not measure the garment at the
 * deciding girth; only a render can tell then.
 */
export function chartFit(
  garment: SizedGarment,
  body: BodyGirths | null,
  size: string | null,
): ChartFit | null {
  if (!body || !isSized(garment.category) || garment.chartKind === 'body') return null;
  const row = orderedSizes(garment).find(candidate => candidate.size === size);
  if (!row) return null;
  const ease = mapGirths(row, (cm, girth) => easeCm(cm, body[girth]));
  const girth = garment.category === 'bottom' || row.chestCm === undefined ? 'waistCm' : 'chestCm';
  const deciding = ease[girth];
  if (deciding === undefined) return null;
  return { size: row.size, fit: fitForEase(deciding), girth, easeCm: deciding, ease };
}
