import { expect, test } from 'vitest';
import { fieldOf } from '../raster';
import { separatePieces } from './separate';

const size = { width: 60, height: 90 };
const field = valueAt => fieldOf(size, pixel => valueAt(pixel % 60, Math.floor(pixel / 60)));
const cloth = field(x => Number(x >= 10));
const areasWith = outline => separatePieces(cloth, field(outline)).map(({ length }) => length);

test('an outline with a gap in it still parts two pieces', () => {
  const areas = areasWith((x, y) => (x === 34 || x === 35 ? (y > 35 && y < 55 ? 0.1 : 0.9) : 0));
  expect(areas).toHaveLength(2);
  for (const area of areas) expect(area / (25 * 90)).toBeCloseTo(1, 1);
});

test('a short crease parts nothing', () => {
  expect(areasWith((x, y) => (x === 34 && y < 15 ? 0.9 : 0))).toEqual([50 * 90]);
});
