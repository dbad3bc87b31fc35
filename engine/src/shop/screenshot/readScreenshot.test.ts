import { sampleGarment } from '../../../../dev/samples/garments';
import { drawScreenshot, SCREENSHOT_PHOTO } from '../../../../dev/samples/shopPictures';
import { expect, test } from 'vitest';
import { readScreenshot } from './readScreenshot';

test.each([
  ['light', 'letteredTee', ['Harbour cotton T-shirt'], 'top'],
  ['dark', 'dress', ['Colette sleeveless midi dress in', 'washed linen'], 'dress'],
])(
  'a %s screenshot gives its title, its brand and the garment alone',
  async (scheme, garment, title, category) => {
    const { photo } = await sampleGarment(garment);
    const { crop, ...labels } = await readScreenshot(
      await drawScreenshot({ photo, brand: 'Northloom', title, scheme }),
    );

    expect(labels).toMatchObject({ title: title.join(' '), brand: 'Northloom', category });
    expect(crop.top).toBeGreaterThan(SCREENSHOT_PHOTO.top - 0.002);
    expect(crop.bottom).toBeLessThan(SCREENSHOT_PHOTO.bottom + 0.002);
    expect(crop.bottom - crop.top).toBeGreaterThan(0.3);
  },
);

test('a plain photo is kept whole', async () => {
  expect(await readScreenshot((await sampleGarment('tee')).photo)).toMatchObject({
    title: null,
    brand: null,
    category: null,
    crop: { left: 0, top: 0, right: 1, bottom: 1 },
  });
});
