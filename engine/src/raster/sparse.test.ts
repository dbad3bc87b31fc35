import { range } from 'd3-array';
import { expect, test } from 'vitest';
import { blankMask, blankPicture, boxBlur, distanceTo, findLabelRuns, findOccupiedBox } from '.';
import { getChannel, listPixels, listRings, samplePixel, SUBPIXELS, viewAsPacked } from '.';

// The width is no multiple of the block size, so blocks straddle rows.
const SIZE = { width: 21, height: 13 };

function createMask(...pixels) {
  const mask = blankMask(SIZE);
  for (const pixel of pixels) mask.data[pixel] = 255;
  return mask;
}

test('listPixels finds the first and last pixels', () => {
  expect([...listPixels(createMask(0, 20, 21, 272))]).toEqual([0, 20, 21, 272]);
});

test('the occupied box holds a single pixel, wherever it is', () => {
  const missedPixels = range(SIZE.width * SIZE.height).filter(pixel => {
    const { left, top, width, height } = findOccupiedBox(createMask(pixel));
    const [x, y] = [pixel % SIZE.width, Math.floor(pixel / SIZE.width)];
    return x < left || x >= left + width || top !== y || height !== 1;
  });
  expect(missedPixels).toEqual([]);
});

test('the occupied box of an empty mask is empty', () => {
  expect(findOccupiedBox(createMask(), 5)).toMatchObject({ width: 0, height: 0 });
});

test('a run of labels may end on the last pixel', () => {
  expect(findLabelRuns(createMask(3, ...range(262, 273)), 255)).toEqual([
    { start: 3, end: 4 },
    { start: 262, end: 273 },
  ]);
});

test('rings do not wrap around the edge of a row', () => {
  expect(listRings(createMask(6 * 21), 1)).toEqual([[5 * 21, 6 * 21 + 1, 7 * 21]]);
});

test('a blur spreads beyond the occupied pixels', () => {
  expect(boxBlur(createMask(6 * 21 + 8), 2).data[4 * 21 + 6]).toBeCloseTo(255 / 25);
});

test('distances are exact up to the reach', () => {
  expect(distanceTo(createMask(6 * 21 + 8), 'inside', 3).data[6 * 21 + 5]).toBe(3);
});

test('packed pixels interpolate each channel on its own', () => {
  const picture = blankPicture({ width: 2, height: 1 });
  picture.data.set([255, 0, 100, 255, 0, 255, 200, 55]);
  const pixel = samplePixel(viewAsPacked(picture), SUBPIXELS / 4, 0);
  expect(range(4).map(channel => getChannel(pixel, channel))).toEqual([191, 64, 125, 205]);
});
