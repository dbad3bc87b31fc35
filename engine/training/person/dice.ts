import { randomLcg } from 'd3-random';
import { mix } from '../../src/geometry';

export type Dice = ReturnType<typeof diceOf>;

export function diceOf(seed: number) {
  const next = randomLcg(seed);
  return {
    next,
    between: (low: number, high: number) => mix(low, high, next()),
    chance: (share: number) => next() < share,
    pick: <T>(options: readonly T[]): T => options[Math.floor(next() * options.length)],
  };
}
