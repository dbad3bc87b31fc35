import { expect, test } from 'vitest';
import { measureFanRise } from './fan';

const ROWS = { seamTop: 0, hemCorners: 100, hem: 115 };
const createSeams = flare => ({ left: y => -20 - flare * y, right: y => 20 + flare * y });

test('the curved hem of a flared skirt is one level ring', () => {
  expect(measureFanRise(createSeams(0.6), ROWS)(ROWS.hem)).toBe(15);
});

test('the curved tails of a straight shirt stay curved', () => {
  expect(measureFanRise(createSeams(0), ROWS)(ROWS.hem)).toBe(0);
});
