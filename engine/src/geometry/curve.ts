export type Curve = (at: number) => number;
export type Knot = readonly [at: number, value: number];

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

  const positions = new Float64Array(knots.map(knot => knot[0]));
  const values = new Float64Array(knots.map(knot => knot[1]));
  const spline = { positions, values, slopes: new Float64Array(slopes) };
  return at => evaluateHermite(spline, at);
}

type HermiteSpline = Record<'positions' | 'values' | 'slopes', Float64Array>;

function evaluateHermite({ positions, values, slopes }: HermiteSpline, at: number): number {
  const last = positions.length - 1;
  if (at <= positions[0]) return values[0];
  if (!(at < positions[last])) return values[last];
  // Knots are nearly evenly spaced, so this guess is seldom more than a step out.
  let i = (((at - positions[0]) / (positions[last] - positions[0])) * last) | 0;
  while (positions[i] > at) i--;
  while (positions[i + 1] <= at) i++;
  const span = positions[i + 1] - positions[i];
  const t = (at - positions[i]) / span;
  const rise = values[i + 1] - values[i];
  const bend = (1 - t) * (slopes[i] * span - rise) + t * (rise - slopes[i + 1] * span);
  return values[i] + t * rise + t * (1 - t) * bend;
}

/** `count` evenly spaced numbers, both ends included. */
export function evenSteps(from: number, to: number, count: number): number[] {
  const steps: number[] = [];
  for (let i = 0; i <= count - 1; i++) steps.push(from + ((to - from) * i) / (count - 1));
  return steps;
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
