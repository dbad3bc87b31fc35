import { expect, test } from 'vitest';
import { isFragment, isPart } from './hanging';

const FRAME_WIDTH = 300;

const createRegion = (left, top, width, height) => ({
  bounds: { left, top, width, height },
  pixels: new Array(width * height),
});

test('a region within the columns of a larger one is a part', () => {
  const print = createRegion(40, 15, 20, 30);
  expect(isPart(print, [createRegion(20, 10, 60, 100), print], FRAME_WIDTH)).toBe(true);
});

test('a narrow region that begins below both neighbours is a fragment', () => {
  const shadow = createRegion(50, 30, 8, 80);
  const regions = [createRegion(20, 10, 30, 100), shadow, createRegion(58, 10, 30, 100)];
  expect(isFragment(shadow, regions)).toBe(true);
});

test('a narrow piece on a sloping rail is no fragment', () => {
  const piece = createRegion(50, 30, 8, 100);
  const regions = [createRegion(20, 10, 30, 100), piece, createRegion(58, 50, 30, 100)];
  expect(isFragment(piece, regions)).toBe(false);
});
