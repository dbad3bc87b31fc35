import { randomUUID } from 'node:crypto';
import { drawChart, drawScreenshot } from '@hemline/dev/samples/shopPictures';
import { sampleShopUrl } from '@hemline/dev/stack';
import {
  fetchProductCall,
  garments,
  importProductCall,
  readChartPictureCall,
  readChartTextCall,
  readScreenshotCall,
} from '@hemline/domain';
import { expect, test } from 'vitest';
import {
  admin,
  expectNoUploads,
  expectRefusal,
  newShopper,
  spendRate,
  stack,
  TEE,
} from './harness';

const fetchFrom = (shopper, path) =>
  shopper.call(fetchProductCall, { text: `Look at this! ${sampleShopUrl(stack, path)}` });

test('a link gives the product, which joins the wishlist once', async () => {
  const shopper = await newShopper();
  const { title, brand, productUrl, pictures, charts } = await fetchFrom(shopper, 'quay-shirt');
  expect([title, brand]).toEqual(['Quay linen shirt', 'Fennel & Flax']);
  expect(pictures).toHaveLength(3);
  expect(pictures[0].url).toMatch(/front\.jpg\?width=1600$/);
  expect(await admin.files(shopper.profileId)).toEqual([]);

  const { sizeChart, chartKind } = charts[0].readings[0];
  const details = { name: title, brand, sizeChart, chartKind };
  const request = {
    garmentId: randomUUID(),
    details,
    from: { productUrl, pictureUrl: pictures[0].url },
  };
  await shopper.call(importProductCall, request);
  await shopper.call(importProductCall, request);

  expect(await admin.list(garments, shopper.profileId)).toMatchObject([
    {
      ...details,
      chartKind: 'flat',
      subtype: 'shirt',
      source: 'shop',
      status: 'wishlist',
      owned: false,
      productUrl,
    },
  ]);
  await expectRefusal((await newShopper()).call(importProductCall, request), 'invalid_request');
});

test('a link that fails says why, and reading is rate-limited', async () => {
  const shopper = await newShopper();
  await expectRefusal(fetchFrom(shopper, 'guarded'), 'shop_blocked');
  await expectRefusal(fetchFrom(shopper, ''), 'not_a_product');
  await expectRefusal(fetchFrom(shopper, 'sold-out'), 'shop_unreachable');
  await expectRefusal(shopper.call(fetchProductCall, { text: 'A green dress' }), 'no_link');
  await spendRate(shopper.profileId, 'shopReading');
  await expectRefusal(fetchFrom(shopper, 'quay-shirt'), 'too_many_requests');
});

test('only the crop of a screenshot is kept', async () => {
  const shopper = await newShopper();
  const screenshot = await drawScreenshot({
    photo: TEE,
    brand: 'Northloom',
    title: ['Harbour cotton T-shirt'],
  });
  const uploaded = async () => ({ uploadId: await shopper.upload('garmentPhoto', screenshot) });

  const { brand, crop } = await shopper.call(readScreenshotCall, await uploaded());
  const garment = await shopper.call(importProductCall, {
    garmentId: randomUUID(),
    details: { name: null, brand, sizeChart: [], chartKind: 'garment' },
    from: { ...(await uploaded()), crop, productUrl: null },
  });

  expect(garment).toMatchObject({ brand: 'Northloom', category: 'top', status: 'wishlist' });
  await expectNoUploads(shopper);
});

test('a chart reads the same from text and from a picture', async () => {
  const shopper = await newShopper();
  const rows = [
    ['Size', 'Chest', 'Length'],
    ['S', '94', '68'],
    ['M', '100', '70'],
  ];
  const uploadId = await shopper.upload('garmentPhoto', drawChart(rows));

  const fromText = await shopper.call(readChartTextCall, { text: rows.join('\n') });
  expect(fromText[0].readings[0].sizeChart[1]).toEqual({ size: 'M', chestCm: 100, lengthCm: 70 });
  expect(await shopper.call(readChartPictureCall, { uploadId })).toEqual(fromText);
  await expectNoUploads(shopper);
});
