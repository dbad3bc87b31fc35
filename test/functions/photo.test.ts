import { drawFigure } from '@hemline/dev/samples/figure';
import { checkPhotoCall, estimateMeasurementsCall } from '@hemline/domain';
import { afterEach, expect, test } from 'vitest';
import { admin, expectNoUploads, expectRefusal, newShopper, PERSON, spendRate } from './harness';

const shopper = await newShopper();
await shopper.consent();

async function estimate(photo, heightCm = 172, who = shopper) {
  const uploadId = await who.upload('referencePhoto', photo);
  return who.call(estimateMeasurementsCall, { uploadId, heightCm });
}

async function check(photo) {
  return shopper.call(checkPhotoCall, { uploadId: await shopper.upload('referencePhoto', photo) });
}

// However a call ends, no copy of the photo is left.
afterEach(async () => {
  await expectNoUploads(shopper);
  expect(await admin.files(shopper.profileId)).toEqual([]);
});

test('the estimate follows the height given, or says that it assumed one', async () => {
  const [assumed, tall] = [await estimate(PERSON, null), await estimate(PERSON, 195)];
  expect(assumed).toMatchObject({ heightCm: 170, heightAssumed: true });
  expect(tall).toMatchObject({ heightCm: 195, heightAssumed: false });
  expect(tall.measures.legCm).toBeGreaterThan(assumed.measures.legCm + 5);
});

test('the server runs the photo checks', async () => {
  expect(await check(PERSON)).toMatchObject({ passed: true });
  const cropped = await check(await drawFigure({ framing: 'kneeCropped' }));
  expect(cropped).toMatchObject({ passed: false, failures: ['cropped_legs'] });
});

test('a bad file is refused with its cause', async () => {
  await expectRefusal(estimate(Buffer.alloc(0)), 'not_a_picture');
  await expectRefusal(estimate(PERSON.subarray(0, PERSON.length / 2)), 'picture_cut_short');
  await expectRefusal(estimate(await drawFigure({ framing: 'empty' })), 'no_person');
});

test("another account's upload can be neither used nor spent", async () => {
  const other = await newShopper();
  await other.consent();
  const request = { uploadId: await other.upload('referencePhoto', PERSON), heightCm: null };
  await expectRefusal(shopper.call(estimateMeasurementsCall, request), 'upload_missing');
  expect(await admin.files(other.profileId)).toHaveLength(1);
});

test('past the rate, the photo is refused and still deleted', async () => {
  const eager = await newShopper();
  await eager.consent();
  await spendRate(eager.profileId, 'photoReading');
  await expectRefusal(estimate(PERSON, 172, eager), 'too_many_requests');
  await expectNoUploads(eager);
});
