import { randomUUID } from 'node:crypto';
import { sampleShopUrl } from '@hemline/dev/stack';
import {
  brandFits,
  deleteAccountCall,
  garments,
  importProductCall,
  LIMITS,
  RATES,
  readChartTextCall,
  reportPurchaseCall,
  stylistCall,
} from '@hemline/domain';
import { expect, onTestFinished, test } from 'vitest';
import { admin, expectRefusal, newShopper, spendRate, stack, TEE } from './harness';

const SPECIAL_TEXT = `<b>"Zoë's" ../\\ {{0}} 👩\u200d💻 连衣裙 فستان</b>`;

const createChart = rowCount =>
  Array.from({ length: rowCount }, (_, index) => ({ size: `${index}`, chestCm: 80 + index }));

function importProduct(shopper, details) {
  const productUrl = sampleShopUrl(stack, 'harbour-tee');
  return shopper.call(importProductCall, {
    garmentId: randomUUID(),
    details: { name: 'Tee', brand: null, sizeChart: [], chartKind: 'garment', ...details },
    from: { productUrl, pictureUrl: `${productUrl}/front.jpg` },
  });
}

const shopper = await newShopper();
const longestDetails = {
  name: SPECIAL_TEXT.padEnd(LIMITS.nameCharacters, 'x'),
  brand: SPECIAL_TEXT.padEnd(LIMITS.nameCharacters, 'y'),
  sizeChart: createChart(LIMITS.sizeChartRows),
};
const imported = await importProduct(shopper, longestDetails);

test('the longest name, brand and chart are stored unchanged', async () => {
  expect(await admin.get(garments, imported.id)).toMatchObject(longestDetails);
});

test.each([
  ['name', 'x'.repeat(LIMITS.nameCharacters + 1), '120'],
  ['brand', 'x'.repeat(LIMITS.nameCharacters + 1), '120'],
  ['sizeChart', createChart(LIMITS.sizeChartRows + 1), '40'],
])('a %s over the limit is refused with that limit', (field, value, limit) =>
  expect(importProduct(shopper, { [field]: value })).rejects.toThrow(limit),
);

test('a brand with special characters gets its fit feedback', async () => {
  await admin.update(garments, imported.id, { status: 'bought' });
  await shopper.call(reportPurchaseCall, { garmentId: imported.id, verdict: 'tooSmall' });
  expect(await admin.list(brandFits, shopper.profileId)).toMatchObject([
    { brand: longestDetails.brand, offset: 0.5 },
  ]);
});

test('the stylist takes special characters in a request and a garment name as text', async () => {
  const request = { requestId: randomUUID(), text: SPECIAL_TEXT, garmentId: imported.id };
  const [question] = await shopper.call(stylistCall, request);
  expect(question.text).toBe(SPECIAL_TEXT);
});

test('the last call within a rate succeeds, and the next is refused with the rate', async () => {
  const { call, profileId } = await newShopper();
  const rate = RATES.shopReading;
  const readChart = () => call(readChartTextCall, { text: 'Size,Chest\nM,100' });
  await spendRate(profileId, 'shopReading', rate, rate.calls - 1);
  await readChart();
  await spendRate(profileId, 'shopReading', rate, rate.calls);
  await expect(readChart()).rejects.toMatchObject({
    rate,
    message: expect.stringContaining(`${rate.calls} in ${rate.minutes} minutes`),
  });
});

test('a wardrobe takes its 5,000th garment, and refuses the next', async () => {
  const { addGarment, call, profileId } = await newShopper();
  onTestFinished(() => call(deleteAccountCall, {}));
  const batch = admin.firestore.batch();
  for (let count = 1; count < LIMITS.garments; count++) {
    batch.create(admin.firestore.collection(garments.name).doc(), { profileId });
  }
  await batch.commit();

  await addGarment(TEE);
  await expectRefusal(addGarment(TEE), 'wardrobe_full');
});
