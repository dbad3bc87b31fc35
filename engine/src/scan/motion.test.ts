import { expect, test } from 'vitest';
import { sampleGarment } from '../../../dev/samples/garments';
import { hangOnRail } from '../../../dev/samples/sweeps';
import { cropPicture } from '../raster';
import { brightnessOf, shiftBetween } from './motion';

test.each([
  [7, 2],
  [-61, -9],
])('a move of %i across and %i down is measured', async (across, down) => {
  const { cutout } = (await sampleGarment('shirt')).reading;
  const { picture } = await hangOnRail([cutout], { height: 400 });
  const at = (left, top) =>
    brightnessOf(cropPicture(picture, { left, top, width: 192, height: 352 }));
  const shift = shiftBetween(at(80, 20), at(80 + across, 20 + down), { x: 0, y: 0 });
  expect(shift).toMatchObject({ x: expect.closeTo(-across, 0), y: expect.closeTo(-down, 0) });
});
