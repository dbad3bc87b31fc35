import { expect, test } from 'vitest';
import { RATES, rateWindowAt } from './rates';

const rate = { calls: 1, minutes: 1 };

test('calls share a counter until its window expires', () => {
  const window = rateWindowAt('ann', 'work', rate, 61_000);
  expect(window.expiresAt).toBe(120_000);
  expect(rateWindowAt('ann', 'work', rate, 119_999)).toEqual(window);
  expect(rateWindowAt('ann', 'work', rate, 120_000).id).not.toBe(window.id);
  expect(rateWindowAt('bob', 'work', rate, 61_000).id).not.toBe(window.id);
});

test.each(['uploadPart', 'garmentAnalysis', 'shopReading'])(
  'the %s rate allows two calls for each of 250 garments',
  work => expect(RATES[work].calls).toBeGreaterThanOrEqual(2 * 250),
);
