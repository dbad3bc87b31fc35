import { expect, test } from 'vitest';
import { kindOfTitle } from './kindOfTitle';

test.each([
  ['Belted shirt dress', { category: 'dress' }],
  ['Slim dress shirt', { category: 'top', subtype: 'shirt' }],
  ['Robe chemise à ceinture', { category: 'dress' }],
  ['Long-sleeved T-shirt', { category: 'top' }],
  ['Cap sleeve top', { category: 'top' }],
  ['High-top trainers', { category: 'shoes', subtype: 'trainers' }],
  ['Wrap skirt with shorts', { category: 'bottom', subtype: 'skirt' }],
  ['Tweed waistcoat', { category: 'jacket', subtype: 'gilet' }],
  ['Übergangsjacke', { category: 'jacket' }],
  ['Lange Strickjacke', { category: 'top', subtype: 'cardigan' }],
  ['The Colette', {}],
])('"%s" is %j', (title, kind) => expect(kindOfTitle(title)).toEqual(kind));

test('a garment in the brand’s name does not count', () => {
  expect(kindOfTitle('Dockside Jeans Colette', 'DOCKSIDE JEANS')).toEqual({});
});
