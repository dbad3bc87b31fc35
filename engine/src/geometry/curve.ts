import { bisector } from 'd3-array';

export type Curve = (at: number) => number;
export type Knot = readonly [at: number, value: number];

const byPlace = bisector(([at]: Knot) => at);

/** A smooth curve through rising knots that never overshoots them, and is level beyond its ends. */
export function curveThrough(knots: readonly Knot[]): Curve {
  const last = knots.length - 1;
  const secant = (i: number) => (knots[i + 1][1] - knots[i][1]) / (knots[i + 1][0] - knots[i][0]);
  const slopes = knots.map((_, i) => {
    if (last === 0) return 0;
    const before = secant(Math.max(0, i - 1));
    const after = secant(Math.min(last - 1, i));
    return before * after > 0 && Number.isFinite(before + after)
      ? (2 * before * after) / (before + after)
      : 0;
  });

  return at => {
    if (at <= knots[0][0]) return knots[0][1];
    if (!(at < knots[last][0])) return knots[last][1];
    const i = byPlace.right(knots, at) - 1;
    const span = knots[i + 1][0] - knots[i][0];
    const t = (at - knots[i][0]) / span;
    const rise = knots[i + 1][1] - knots[i][1];
    const bend = (1 - t) * (slopes[i] * span - rise) + t * (rise - slopes[i + 1] * span);
    return knots[i][1] + t * rise + t * (1 - t) * bend;
  };
}

/** `count` evenly spaced numbers, both ends included. */
export function evenSteps(from: number, to: number, count: number): number[] {
  return Array.from({ length: count }, (_, i) => from + ((to - from) * i) / (count - 1));
}

/** Replaces each value by a summary of its neighbourhood, which narrows toward the ends. */
export function rolling(
  values: readonly number[],
  radius: number,
  summarise: (window: number[]) => number | undefined,
): number[] {
  return values.map((value, i) => {
    const reach = Math.min(radius, i, values.length - 1 - i);
    return summarise(values.slice(i - reach, i + reach + 1)) ?? value;
  });
}
