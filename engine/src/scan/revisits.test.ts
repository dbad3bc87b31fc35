import { range } from 'd3-array';
import { expect, test } from 'vitest';
import { removeRevisits } from './revisits';

const VIEW = { width: 100, height: 100 };
const [BLACK, WHITE, RED] = [
  [20, 20, 20],
  [230, 230, 230],
  [200, 30, 30],
];

/** Thirty frames, of which the middle ten have `middleCorrelation`. */
const createFrames = middleCorrelation =>
  range(30).map(index => ({
    index,
    view: VIEW,
    correlation: index >= 10 && index < 20 ? middleCorrelation : 1,
  }));

const createTracks = (frames, colours, bounds = { width: 40, height: 60 }) =>
  colours.map(colour => frames.map(frame => ({ frame, colour, bounds })));

function countPieces(middleCorrelation, laterColours) {
  const frames = createFrames(middleCorrelation);
  const earlier = createTracks(frames.slice(0, 10), [BLACK, WHITE]);
  return removeRevisits([...earlier, ...createTracks(frames.slice(25), laterColours)], frames)
    .length;
}

function countPiecesWithCloseUp(middleCorrelation) {
  const frames = createFrames(middleCorrelation);
  const closeUp = createTracks(frames.slice(12, 18), [RED], VIEW);
  return removeRevisits([...createTracks(frames.slice(0, 10), [BLACK]), ...closeUp], frames).length;
}

test('pieces seen again after the camera lost its position count once', () => {
  expect(countPieces(0.3, [BLACK, WHITE])).toBe(2);
});

test('pieces of the same colours further along a steady sweep are kept', () => {
  expect(countPieces(0.95, [BLACK, WHITE])).toBe(4);
});

test('a different row after a jerk is kept whole', () => {
  expect(countPieces(0.3, [BLACK, RED])).toBe(4);
});

test('a detail filmed during a zoom is removed', () => {
  expect(countPiecesWithCloseUp(0.3)).toBe(1);
});

test('a piece that fills the frame of a steady sweep is kept', () => {
  expect(countPiecesWithCloseUp(0.95)).toBe(2);
});
