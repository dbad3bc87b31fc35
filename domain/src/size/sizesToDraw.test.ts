import { expect, test } from 'vitest';
import { sizesToDraw } from './sizesToDraw';

const sizeChart = ['XS', 'S', 'M', 'L', 'XL'].map((size, step) => ({
  size,
  chestCm: 44 + 3 * step,
  lengthCm: 60 + step,
}));
const top = { category: 'top', chartKind: 'flat', sizeChart };
const advice = size => ({ kind: 'recommended', size, brandSteps: 0 });

test.each([
  [advice('L'), ['L', 'M', 'XL']],
  [advice('XS'), ['XS', 'S']],
  [{ kind: 'noneLargeEnough', size: 'XL' }, ['XL', 'L']],
  [{ kind: 'noMeasurements' }, ['M', 'S', 'L']],
])('%j draws %j', (given, sizes) => {
  expect(sizesToDraw(top, given).map(({ size }) => size)).toEqual(sizes);
});

test('a flat chart is drawn with its girths doubled and its length as it is', () => {
  const [, smaller] = sizesToDraw(top, advice('M'));
  expect(smaller.draw).toEqual({ chestCm: 94, lengthCm: 61, stepsFromRecommended: -1 });
});

test('a body chart says whom the size is cut for', () => {
  const [{ draw }] = sizesToDraw({ ...top, chartKind: 'body' }, advice('M'));
  expect(draw).toEqual({ cutFor: { chestCm: 50 }, lengthCm: 62, stepsFromRecommended: 0 });
});

test('with no chart, and for shoes, there is one picture', () => {
  const one = [{ size: null, draw: {} }];
  expect(sizesToDraw({ ...top, sizeChart: [] }, { kind: 'noChart' })).toEqual(one);
  expect(sizesToDraw({ ...top, category: 'shoes' }, { kind: 'notSized' })).toEqual(one);
});
