export function clamp(value: number, min: number, max: number): number {
  return value < min ? min : value > max ? max : value;
}

export function mix(from: number, to: number, share: number): number {
  return from + (to - from) * share;
}

/** Eases from 0 at `start` to 1 at `end`, which may come in either order. */
export function smoothstep(start: number, end: number, value: number): number {
  const share = clamp((value - start) / (end - start), 0, 1);
  return share * share * (3 - 2 * share);
}

export const sigmoid = (logit: number): number => 1 / (1 + Math.exp(-logit));

/** The nearest rank, or 0 if there are no values. A native sort is several times faster than d3's. */
export function computeQuantile(values: ArrayLike<number>, share: number): number {
  return new Float32Array(values).sort().at(Math.round(share * (values.length - 1))) ?? 0;
}
