import { expect, test } from 'vitest';
import { scanAllowance, suggestedPieces } from './scan';

const detected = ['a', 'b', 'c', 'd'].map(id => ({ id, duplicateOf: id === 'b' ? 'a' : null }));

test('only running Premium lifts the cap', () => {
  expect(scanAllowance({ plan: 'free', premiumUntil: null }, 5)).toBe(10);
  expect(scanAllowance({ plan: 'premium', premiumUntil: 5 }, 5)).toBe(10);
  expect(scanAllowance({ plan: 'premium', premiumUntil: 6 }, 5)).toBe(Infinity);
});

test('duplicates start unticked, and use up none of the allowance', () => {
  expect(suggestedPieces({ detected, chosenIds: [] }, 2)).toEqual(['a', 'c']);
  expect(suggestedPieces({ detected, chosenIds: [] }, Infinity)).toEqual(['a', 'c', 'd']);
});

test('a confirmation that broke off is offered again as it was', () => {
  expect(suggestedPieces({ detected, chosenIds: ['b', 'd'] }, 10)).toEqual(['b', 'd']);
});
