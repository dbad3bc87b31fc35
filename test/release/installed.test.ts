// One call for each model or data file that the functions load, from an installed release.
import { randomUUID } from 'node:crypto';
import { drawFigure } from '@hemline/dev/samples/figure';
import { drawChart } from '@hemline/dev/samples/shopPictures';
import { sampleSweep } from '@hemline/dev/samples/sweeps';
import { sampleShopUrl } from '@hemline/dev/stack';
import {
  estimateMeasurementsCall,
  fetchProductCall,
  readChartPictureCall,
  searchCityCall,
  stylistCall,
} from '@hemline/domain';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { admin, PERSON, readyShopper, stack } from '../functions/harness';

const { shopper, tee } = await readyShopper();

test('a try-on is rendered', async () => {
  const { resultUrl } = await admin.ended(
    await shopper.submitTryOn(await drawFigure({ height: 1280 }), [tee]),
  );
  expect((await sharp(await shopper.download(resultUrl)).metadata()).height).toBe(1280);
});

test('measurements are estimated', async () => {
  const uploadId = await shopper.upload('referencePhoto', PERSON);
  const { measures } = await shopper.call(estimateMeasurementsCall, { uploadId, heightCm: 170 });
  expect(measures.chestCm).toBeGreaterThan(70);
});

test('a rail is scanned', async () => {
  const { detected } = await shopper.scan(await sampleSweep(['tee'], { seconds: 1 }));
  expect(detected).toHaveLength(1);
});

test('a shop page is read', async () => {
  const text = sampleShopUrl(stack, 'quay-shirt');
  expect((await shopper.call(fetchProductCall, { text })).title).toBe('Quay linen shirt');
});

test('a chart picture is read', async () => {
  const picture = drawChart([
    ['Size', 'Chest'],
    ['M', '100'],
  ]);
  const uploadId = await shopper.upload('garmentPhoto', picture);
  const [{ readings }] = await shopper.call(readChartPictureCall, { uploadId });
  expect(readings[0].sizeChart).toEqual([{ size: 'M', chestCm: 100 }]);
});

test('the stylist answers', async () => {
  const request = { requestId: randomUUID(), text: 'What goes with this?', garmentId: tee.id };
  const [, answer] = await shopper.call(stylistCall, request);
  expect(answer.ownedItemIds).toContain(tee.id);
});

test('a city is found', async () => {
  const [city] = await shopper.call(searchCityCall, { query: 'lyon' });
  expect(city.country).toBe('France');
});
