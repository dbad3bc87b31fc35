import { expect, test } from 'vitest';
import { COLOUR_NAMES, colourNameOf, colourWordOf, swatchOf } from './colours';

test('each swatch goes by its own name', () => {
  expect(COLOUR_NAMES.map(name => colourNameOf(swatchOf(name)))).toEqual(COLOUR_NAMES);
});

test.each([
  ['#FFFFFF', 'white'],
  ['#101014', 'black'],
  ['#0a070d', 'black'],
  ['#0d0307', 'black'],
  ['#000020', 'navy'],
  ['#1b2440', 'navy'],
  ['#5577a0', 'blue'],
  ['#ff0000', 'red'],
  ['#556b2f', 'olive'],
  ['#d2b48c', 'beige'],
])('%s is %s', (hex, name) => {
  expect(colourNameOf(hex)).toBe(name);
});

test.each(
  Object.entries({
    navy: '#1f2a44',
    black: '#1b1b1e',
    grey: '#8d8f92',
    cream: '#f3ead3',
    beige: '#d2bfa3',
    tan: '#b08a5c',
    brown: '#5a3a26',
    burgundy: '#6d1f2f',
    olive: '#5d6238',
    pink: '#f2b6c6',
    orange: '#ee7a21',
    green: '#2c7a45',
    'light blue': '#a9c8ea',
    purple: '#64359c',
  }),
)('%s is the word for %s', (name, hex) => {
  expect(colourWordOf(hex)).toBe(name);
});
