import { expect, test } from 'vitest';
import { COLOUR_NAMES, colourNameOf, swatchOf } from './colours';

test('each swatch goes by its own name', () => {
  expect(COLOUR_NAMES.map(name => colourNameOf(swatchOf(name)))).toEqual(COLOUR_NAMES);
});

test.each([
  ['#FFFFFF', 'white'],
  ['#101014', 'black'],
  ['#1b2440', 'navy'],
  ['#5577a0', 'blue'],
  ['#ff0000', 'red'],
  ['#556b2f', 'olive'],
  ['#d2b48c', 'beige'],
])('%s is %s', (hex, name) => {
  expect(colourNameOf(hex)).toBe(name);
});
