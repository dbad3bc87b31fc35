import { expect, test } from 'vitest';
import { chartFit } from './chartFit';

const body = { chestCm: 97, waistCm: 62.1, hipsCm: 99 };

function fitOf(row, garment = {}) {
  const sizeChart = [{ size: 'M', ...row }];
  return chartFit({ category: 'top', chartKind: 'garment', sizeChart, ...garment }, body, 'M');
}

test.each([
  [94, 'fitted', -3],
  [98.9, 'fitted', 1.9],
  [99, 'regular', 2],
  [100, 'regular', 3],
  [105, 'regular', 8],
  [105.1, 'loose', 8.1],
])('a chest of %d on 97 is %s', (chestCm, fit, easeCm) => {
  expect(fitOf({ chestCm })).toMatchObject({ fit, easeCm });
});

test('ease is compared in whole millimetres', () => {
  expect(fitOf({ waistCm: 64.1 })).toMatchObject({ fit: 'regular', easeCm: 2 });
});

test('the waist decides for bottoms, and for anything with no chest', () => {
  const row = { chestCm: 100, waistCm: 80 };
  expect(fitOf(row)).toMatchObject({ girth: 'chestCm', ease: { chestCm: 3, waistCm: 17.9 } });
  expect(fitOf(row, { category: 'bottom' }).girth).toBe('waistCm');
  expect(fitOf({ waistCm: 80 }, { category: 'dress' }).girth).toBe('waistCm');
});

test('flat widths are doubled', () => {
  expect(fitOf({ chestCm: 50 }, { chartKind: 'flat' }).easeCm).toBe(3);
});

test('a chart that does not measure the garment gives no fit', () => {
  expect(fitOf({ chestCm: 100 }, { chartKind: 'body' })).toBeNull();
  expect(fitOf({ chestCm: 100 }, { category: 'shoes' })).toBeNull();
  expect(fitOf({ chestCm: 100, size: 'L' })).toBeNull();
  expect(fitOf({ lengthCm: 70 })).toBeNull();
});
