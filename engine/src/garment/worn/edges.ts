import { mean, median, range } from 'd3-array';
import { curveThrough, rolling, type Curve } from '../../geometry';

const MIN_SAMPLE_COUNT = 3;

/**
 * Fits a smooth curve to `measure`, sampled every `spacing` over an interval. Null samples are
 * occluded and skipped. The curve is the constant `fallback` when too few samples remain.
 */
export function fitEdge(
  [start, end]: readonly [number, number],
  spacing: number,
  measure: (position: number) => number | null,
  fallback: number,
): Curve {
  const samples = range(start, end, spacing).flatMap(position => {
    const value = measure(position);
    return value === null ? [] : [{ position, value }];
  });
  if (samples.length < MIN_SAMPLE_COUNT) return () => fallback;
  const values = samples.map(({ value }) => value);
  const medians = values.map(
    (value, i) => median(values.slice(Math.max(0, i - 3), i + 4)) ?? value,
  );
  const smoothed = rolling(medians, 2, mean);
  return curveThrough(samples.map(({ position }, i) => [position, smoothed[i]]));
}

/** The first position that satisfies `predicate`, in steps of one pixel from `start` toward `end`. */
export function findFirst(
  start: number,
  end: number,
  predicate: (position: number) => boolean,
): number | null {
  const step = Math.sign(end - start);
  for (let position = start; (end - position) * step > 0; position += step) {
    if (predicate(position)) return position;
  }
  return null;
}

/** Removes the local minima that a hand or a bag leaves in `width` over `rows`. */
export function fillConcavities(width: Curve, rows: readonly number[]): Curve {
  if (rows.length < 2) return width;
  const widths = rows.map(width);
  const filled = widths.map((_, i) =>
    Math.min(Math.max(...widths.slice(0, i + 1)), Math.max(...widths.slice(i))),
  );
  const smoothed = curveThrough(rolling(filled, 5, mean).map((value, i) => [rows[i], value]));
  return y => (y < rows[0] ? width(y) : smoothed(y));
}
