import fc from 'fast-check';
import { expect, test } from 'vitest';
import { lengthIn, parseLengthCm } from './lengths';

test.each([
  ['92,5', 92.5],
  [' 92.5 cm', 92.5],
  ['92.5\u00a0CM', 92.5],
  ['92.', 92],
  ['925mm', 92.5],
  ['٩٢٫٥', 92.5],
  ['36 in', 91.4],
  ['36"', 91.4],
  ['36 ½ inches', 92.7],
  ['36 1/2”', 92.7],
  [`5'7"`, 170.2],
  ['5 ft 7 in', 170.2],
  ['6ft', 182.9],
  ['1,75 m', 175],
  ['1m75', 175],
])('%j is %d cm', (text, cm) => {
  expect(parseLengthCm(text, 'cm')).toBe(cm);
});

test('a bare number is in the display unit, and a stated unit wins', () => {
  expect(parseLengthCm('36', 'in')).toBe(91.4);
  expect(parseLengthCm('92 cm', 'in')).toBe(92);
});

test.each(['', ' ', 'cm', 'tall', '-5', '90-95', '9 2', '1,2,3', '92 kg', '1/0', '1e999'])(
  '%j is no length',
  text => expect(parseLengthCm(text, 'cm')).toBeNull(),
);

test('any text gives a length or null', () => {
  const keypad = fc.string({ unit: fc.constantFrom(...`0123456789.,/ '"½-ecminft`) });
  fc.assert(
    fc.property(fc.oneof(keypad, fc.string({ unit: 'binary' })), text => {
      const cm = parseLengthCm(text, 'in');
      return cm === null || (cm >= 0 && Number.isFinite(cm));
    }),
    { seed: 1, numRuns: 3000 },
  );
});

test('a typed value is shown again as it was typed', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 2500 }), fc.constantFrom('cm', 'in'), (tenths, unit) => {
      expect(lengthIn(unit, parseLengthCm(String(tenths / 10), unit))).toBe(tenths / 10);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
