import { appendUnit, heightNotation } from './lengthText';

test.each([
  ['36', 'in', '36 in'],
  ['36 in', 'cm', '36 cm'],
  ['92,', 'cm', '92 cm'],
  ['', 'in', ''],
])('%j followed by the %s key gives %j', (text, unit, expected) => {
  expect(appendUnit(text, unit)).toBe(expected);
});

test('the unit keys enter a height in feet and inches', () => {
  const text = appendUnit(`${appendUnit('5', 'ft')}7`, 'in');
  expect(heightNotation.read(text, 'cm')).toBe(170);
});
