import { expect, test } from 'vitest';
import { oddCells } from './chart';

test.each([
  [[88, 94, 100, 106], []],
  [[106, 100, 100, 88], []],
  [[88, undefined, 100, 106], ['1']],
  [[8, 94, 100, 106], ['0']],
  [
    [88, 94, 190, 106],
    ['2', '3'],
  ],
])('chests of %j are doubted in rows %j', (chests, sizes) => {
  const rows = chests.map((chestCm, index) => ({ size: String(index), chestCm }));
  expect(oddCells(rows)).toEqual(sizes.map(size => ({ size, measure: 'chestCm' })));
});
