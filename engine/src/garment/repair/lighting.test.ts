import { expect, test } from 'vitest';
import { smoothstep } from '../../geometry';
import { blankPicture, lumaAt } from '../../raster';
import { flattenLighting } from './lighting';

const SIDE = 200;

async function flattenGreyCloth(getLevel) {
  const picture = blankPicture({ width: SIDE, height: SIDE });
  for (let pixel = 0; pixel < SIDE ** 2; pixel++) {
    const level = getLevel(Math.floor(pixel / SIDE));
    picture.data.set([level, level, level, 255], pixel * 4);
  }
  await flattenLighting(picture);
  return y => lumaAt(picture, y * SIDE + SIDE / 2);
}

test('lifts a soft shadow nearly to the lit colour', async () => {
  const getLuma = await flattenGreyCloth(y => 160 - 60 * smoothstep(110, 160, y));
  expect(getLuma(20)).toBeCloseTo(160, -1);
  expect(getLuma(185)).toBeGreaterThan(140);
});

test('keeps a darker panel with a sharp edge', async () => {
  const getLuma = await flattenGreyCloth(y => (y < 125 ? 160 : 70));
  expect(getLuma(185)).toBeCloseTo(70, -1);
});

test('keeps a white trim white beside brightly lit cloth', async () => {
  const getLuma = await flattenGreyCloth(y => (y < 15 ? 240 : 130 - 0.4 * y));
  expect(getLuma(8)).toBeGreaterThan(235);
});
