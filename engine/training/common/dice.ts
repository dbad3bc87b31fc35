import { sum } from 'd3-array';
import { randomLcg } from 'd3-random';

/** Seeded chance, so that the same seed always draws the same picture. */
export class Dice {
  readonly roll: () => number;

  constructor(seed: number) {
    this.roll = randomLcg(seed);
  }

  within(low: number, high: number): number {
    return low + (high - low) * this.roll();
  }

  /** Up to `reach` either side of zero, and more often near it. */
  around(reach: number): number {
    return (this.roll() - this.roll()) * reach;
  }

  whole(low: number, high: number): number {
    return Math.floor(this.within(low, high + 1));
  }

  chance(share: number): boolean {
    return this.roll() < share;
  }

  /** Zero, except for a `share` of the rolls. */
  sometimes(share: number, low: number, high: number): number {
    return this.chance(share) ? this.within(low, high) : 0;
  }

  pick<T>(options: readonly T[]): T {
    return options[Math.floor(this.roll() * options.length)];
  }

  weighted<Choice extends string>(weights: Record<Choice, number>): Choice {
    const entries = Object.entries(weights) as [Choice, number][];
    let left = this.roll() * sum(entries, ([, weight]) => weight);
    return (entries.find(([, weight]) => (left -= weight) < 0) ?? entries[0])[0];
  }

  several<T>(low: number, high: number, make: (index: number) => T): T[] {
    return Array.from({ length: this.whole(low, high) }, (_, index) => make(index));
  }
}
