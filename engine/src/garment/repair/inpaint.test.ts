import { mean } from 'd3-array';
import { expect, test } from 'vitest';
import { blankPicture, maskWhere } from '../../raster';
import { inpaintCloth } from './inpaint';

const SIZE = { width: 200, height: 200 };

function drawGreyPicture(getLevel) {
  const picture = blankPicture(SIZE);
  for (let pixel = 0; pixel < SIZE.width * SIZE.height; pixel++) {
    const level = getLevel(pixel % SIZE.width, Math.floor(pixel / SIZE.width));
    picture.data.set([level, level, level, 255], pixel * 4);
  }
  return picture;
}

const isInGap = (x, y) => Math.hypot(x - 100, y - 100) < 30;

test.each([
  ['diagonal stripes', (x, y) => ((x + y) % 20 < 10 ? 30 : 220)],
  ['checks', (x, y) => (x % 16 < 8 === y % 16 < 8 ? 30 : 220)],
])('continues %s across a gap', (_, getLevel) => {
  const expected = drawGreyPicture(getLevel);
  const picture = drawGreyPicture((x, y) => (isInGap(x, y) ? 128 : getLevel(x, y)));
  const known = maskWhere(SIZE, pixel => picture.data[pixel * 4] !== 128);

  inpaintCloth(picture, {
    region: maskWhere(SIZE, () => true),
    known,
    source: known,
    patchRadius: 14,
  });

  const meanError = mean(known.data, (isKnown, pixel) =>
    isKnown ? undefined : Math.abs(picture.data[pixel * 4] - expected.data[pixel * 4]),
  );
  expect(meanError).toBeLessThan(8);
});
