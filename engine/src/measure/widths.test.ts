import { expect, test } from 'vitest';
import { OUTWARD } from '../geometry';
import { Region } from '../person/reading';
import { blankMask } from '../raster';
import { readHipWidth } from './widths';

/** One row of a body 36 cm wide, at one pixel a centimetre. */
function createStance(ankleSpanCm) {
  const regions = blankMask({ width: 60, height: 1 });
  regions.data.fill(Region.skin, 12, 48);
  return {
    regions,
    pixelsPerCm: 1,
    rowAt: () => 0,
    spineAt: () => 30,
    armAt: () => null,
    legAt: side => 30 + (OUTWARD[side] * ankleSpanCm) / 2,
  };
}

test('with the heels together, the hips are as wide as their outline', () => {
  expect(readHipWidth(createStance(8), 0).cm).toBe(36);
});

test('the spread of a wide stance is not counted as hips', () => {
  expect(readHipWidth(createStance(48), 0).cm).toBeCloseTo(33.6);
});
