import '@/translations';
import { aGarment } from '../../../jest/documents';
import { browse, EVERYTHING, inSegment } from './browse';

const wardrobe = [
  aGarment({ name: 'Écru tee', colours: ['#ecdfc4'], createdAt: 4, wearCount: 2 }),
  aGarment({
    name: '501',
    brand: 'Levi’s',
    category: 'bottom',
    subtype: 'jeans',
    seasons: ['winter'],
    createdAt: 3,
  }),
  aGarment({
    name: '红色连衣裙',
    category: 'dress',
    subtype: 'midiDress',
    colours: ['#c8232c'],
    occasions: ['Hiking'],
    createdAt: 2,
    wearCount: 9,
  }),
  aGarment({
    name: 'Tailored (wool)',
    brand: 'H&M',
    category: 'jacket',
    subtype: 'blazer',
    createdAt: 1,
    wearCount: 1,
  }),
];

const namesFor = (browsing, garments = wardrobe) =>
  browse(garments, { ...EVERYTHING, order: 'newest', ...browsing }).map(({ name }) => name);

test.each([
  ['  ECRU ', ['Écru tee']],
  ['tshirts', ['Écru tee']],
  ['t-shirt', ['Écru tee']],
  ["levi's", ['501']],
  ['jeans navy', ['501']],
  ['连衣裙', ['红色连衣裙']],
  ['dresses', ['红色连衣裙']],
  ['red', ['红色连衣裙']],
  ['hik', ['红色连衣裙']],
  ['(wool', ['Tailored (wool)']],
  ['hm', ['Tailored (wool)']],
  ['jeans red', []],
])('a search for %j finds %j', (search, names) => expect(namesFor({ search })).toEqual(names));

test('filters of one kind widen, and of different kinds narrow', () => {
  expect(namesFor({ colours: ['red', 'beige'] })).toEqual(['Écru tee', '红色连衣裙']);
  expect(namesFor({ colours: ['navy'], seasons: ['winter'] })).toEqual(['501']);
  expect(namesFor({ colours: ['navy'], occasions: ['Hiking'] })).toEqual([]);
});

test.each([
  ['oldest', 'Tailored (wool)'],
  ['name', '501'],
  ['mostWorn', '红色连衣裙'],
  ['leastWorn', '501'],
])('sorted by %s, %s leads', (order, name) => expect(namesFor({ order })[0]).toBe(name));

test('the wishlist has purchases that await a verdict on top', () => {
  const wished = ['returned', 'wishlist', 'bought'].map(status =>
    aGarment({ name: status, status, owned: false }),
  );
  expect(namesFor({}, inSegment([...wardrobe, ...wished], 'wishlist'))).toEqual([
    'bought',
    'wishlist',
    'returned',
  ]);
});
