import { expect, test } from 'vitest';
import { findDuplicate } from './duplicates';

const createPiece = cosine => ({ embedding: [cosine, Math.sqrt(1 - cosine ** 2)] });

test.each([
  [0.921, true],
  [0.919, false],
])('a cosine of %f is a duplicate: %s', (cosine, expected) => {
  expect(findDuplicate([1, 0], [createPiece(cosine)]) !== null).toBe(expected);
});
