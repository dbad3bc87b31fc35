import { range } from 'd3-array';
import { expect, test } from 'vitest';
import { thinFrames } from './zoom';

const createFrames = (count, step) =>
  range(count).map(index => ({
    view: { width: 100 },
    origin: { x: index * step, y: 0 },
    correlation: 1,
  }));

const listPositions = frames => frames.map(({ origin }) => origin.x);

test('a slow sweep keeps one frame in each interval, and the last', () => {
  expect(listPositions(thinFrames(createFrames(11, 1), 4))).toEqual([0, 4, 8, 10]);
});

test('a fast sweep keeps enough frames to overlap', () => {
  expect(listPositions(thinFrames(createFrames(5, -10), 4)).map(Math.abs)).toEqual([0, 20, 40]);
});

test('a kept frame takes the lowest correlation of the frames dropped before it', () => {
  const frames = createFrames(5, 1);
  frames[2].correlation = 0.3;
  expect(thinFrames(frames, 4)[1].correlation).toBe(0.3);
});
