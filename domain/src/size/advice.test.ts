import fc from 'fast-check';
import { expect, test } from 'vitest';
import { adviseSize } from './advice';

const sizeChart = [
  { size: 'L', chestCm: 106, waistCm: 96 },
  { size: 'S', chestCm: 94, waistCm: 84, lengthCm: 90 },
  { size: 'XL', chestCm: 112, waistCm: 102 },
  { size: 'M', chestCm: 100, waistCm: 90 },
];
const top = { category: 'top', chartKind: 'garment', sizeChart };
const body = { chestCm: 97, waistCm: 80, hipsCm: 99 };

test.each([
  [{}, 'M'],
  [{ chestCm: 98 }, 'M'],
  [{ chestCm: 98.1 }, 'L'],
  [{ waistCm: 95 }, 'XL'],
  [{ chestCm: 70, hipsCm: 150 }, 'S'],
])('a body with %j takes the smallest size with 2 cm to spare: %s', (changes, size) => {
  expect(adviseSize(top, { ...body, ...changes }, 0).size).toBe(size);
});

test('a body chart needs nothing to spare', () => {
  expect(adviseSize({ ...top, chartKind: 'body' }, { ...body, chestCm: 100 }, 0).size).toBe('M');
});

test('where none is large enough, it gives the shortfall of the largest', () => {
  expect(adviseSize(top, { ...body, chestCm: 111, waistCm: 104.5 }, -2)).toEqual({
    kind: 'noneLargeEnough',
    size: 'XL',
    girth: 'waistCm',
    shortfallCm: 4.5,
  });
});

test.each([
  [0.45, 'M', 0],
  [0.5, 'L', 1],
  [-0.5, 'S', -1],
  [-2, 'S', -1],
  [5, 'XL', 2],
])('a brand offset of %d gives %s', (offset, size, brandSteps) => {
  expect(adviseSize(top, body, offset)).toMatchObject({ kind: 'recommended', size, brandSteps });
});

test('it says why there is no advice', () => {
  expect(adviseSize({ ...top, category: 'accessory' }, body, 0).kind).toBe('notSized');
  const lengthsOnly = { ...top, sizeChart: [{ size: 'M', lengthCm: 70 }] };
  expect(adviseSize(lengthsOnly, body, 0).kind).toBe('noChart');
  expect(adviseSize(top, null, 0).kind).toBe('noMeasurements');
});

const cm = (min, max) => fc.integer({ min: min * 10, max: max * 10 }).map(tenths => tenths / 10);
const girths = (min, max) =>
  fc.record({ chestCm: cm(min, max), waistCm: cm(min, max), hipsCm: cm(min, max) });
const grown = (from, by, times = 1) =>
  Object.fromEntries(Object.keys(from).map(girth => [girth, from[girth] + times * by[girth]]));

/** Graded sizes named by their rank, listed in any order. */
const charts = fc
  .tuple(girths(60, 100), girths(1, 8), fc.integer({ min: 1, max: 12 }))
  .map(([smallest, grade, length]) =>
    Array.from({ length }, (_, rank) => ({ size: String(rank), ...grown(smallest, grade, rank) })),
  )
  .chain(rows => fc.shuffledSubarray(rows, { minLength: rows.length }));

test('a larger body never gets a smaller size, however the chart is listed', () => {
  const garments = fc.record({
    category: fc.constant('dress'),
    chartKind: fc.constantFrom('garment', 'flat', 'body'),
    sizeChart: charts,
  });
  fc.assert(
    fc.property(
      garments,
      girths(60, 140),
      girths(0, 20),
      cm(-2, 2),
      (garment, small, gain, offset) => {
        const rankFor = wearer => Number(adviseSize(garment, wearer, offset).size);
        return rankFor(grown(small, gain)) >= rankFor(small);
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});
