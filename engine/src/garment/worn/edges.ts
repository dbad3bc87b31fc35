import { mean, median, range } from 'd3-array';
import { curveThrough, rolling, type Curve } from '../../geometry';

/**
 * A smooth edge from measurements taken every `spacing` between two places. It passes over those
 * that give null because something is in the way, and is `otherwise` if they nearly all do.
 */
export function edgeThrough(
  [from, to]: readonly [number, number],
  spacing: number,
  measure: (at: number) => number | null,
  otherwise: number,
): Curve {
  const seen = range(from, to, spacing).flatMap(at => {
    const value = measure(at);
    return value === null ? [] : [{ at, value }];
  });
  if (seen.length < 3) return () => otherwise;
  const values = seen.map(({ value }) => value);
  const steady = values.map((value, i) => median(values.slice(Math.max(0, i - 3), i + 4)) ?? value);
  const smooth = rolling(steady, 2, mean);
  return curveThrough(seen.map(({ at }, i) => [at, smooth[i]]));
}

/** The first place that passes a test, going a pixel at a time from one place toward another. */
export function firstWhere(from: number, to: number, test: (at: number) => boolean): number | null {
  const step = Math.sign(to - from);
  for (let at = from; (to - at) * step > 0; at += step) if (test(at)) return at;
  return null;
}

/** Fills the dents that a hand or a bag leaves in a skirt's width, from the first of the rows down. */
export function withoutDents(width: Curve, rows: readonly number[]): Curve {
  if (rows.length < 2) return width;
  const widths = rows.map(width);
  const filled = widths.map((_, i) =>
    Math.min(Math.max(...widths.slice(0, i + 1)), Math.max(...widths.slice(i))),
  );
  const smooth = curveThrough(rolling(filled, 5, mean).map((value, i) => [rows[i], value]));
  return y => (y < rows[0] ? width(y) : smooth(y));
}
