import { expect, test } from 'vitest';
import { garmentSchema, needsRereading } from './garment';

test('list entries that no form would have saved are left out on reading', () => {
  const good = { size: 'M', chestCm: 100 };
  const rows = [{ size: 'S', chestCm: 1e9 }, 'L', null, good, { chestCm: 90 }];
  expect(garmentSchema.shape.sizeChart.parse(rows)).toEqual([good]);
  expect(garmentSchema.shape.occasions.parse(['work', 7, '', 'x'.repeat(41)])).toEqual(['work']);
});

test('a garment needs reading again once its kind has been changed', () => {
  const readAs = { category: 'top', subtype: 'tee' };
  expect(needsRereading({ ...readAs, readAs })).toBe(false);
  expect(needsRereading({ ...readAs, subtype: 'hoodie', readAs })).toBe(true);
});
