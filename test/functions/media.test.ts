import { randomBytes, randomUUID } from 'node:crypto';
import { requestMedia } from '@hemline/dev/clients';
import {
  analyseGarmentCall,
  MAX_PICTURE_BYTES,
  MAX_VIDEO_BYTES,
  RATES,
  UPLOAD_PART_BYTES,
  uploads,
} from '@hemline/domain';
import { expect, test } from 'vitest';
import { admin, expectNoUploads, expectRefusal, newShopper, spendRate, stack } from './harness';

const [owner, other] = [await newShopper(), await newShopper()];
const note = Buffer.from('private');
const path = `${owner.profileId}/garments/note.webp`;
await admin.mediaStore.put(path, note);

function put({ user }, query, body = note) {
  const usual = { uploadId: randomUUID(), kind: 'garmentPhoto', bytes: body.length, part: 0 };
  return requestMedia(stack, user, { ...usual, ...query }, body);
}

test('only its owner downloads a file', async () => {
  expect(await owner.download(path)).toEqual(note);
  await expectRefusal(other.download(path), 'not_found');
  await expectRefusal(other.download(`${other.profileId}/../${path}`), 'not_found');
  await expectRefusal(requestMedia(stack, null, { path }), 'signed_out');
  await expectRefusal(put({ user: null }, {}), 'signed_out');
});

test('a folder or a missing file is not found', async () => {
  await expectRefusal(owner.download(`${owner.profileId}/garments`), 'not_found');
  await expectRefusal(owner.download(`${path}/more`), 'not_found');
});

test('a large file arrives whole in parts, with an expiry on record', async () => {
  const shopper = await newShopper();
  const file = randomBytes(UPLOAD_PART_BYTES + 10);
  await shopper.upload('garmentPhoto', file);

  const parts = await Promise.all(
    (await admin.files(shopper.profileId)).map(admin.mediaStore.read),
  );
  expect(Buffer.concat(parts).equals(file)).toBe(true);
  const [{ expiresAt }] = await admin.list(uploads, shopper.profileId);
  expect(expiresAt - Date.now()).toBeLessThanOrEqual(60 * 60_000);
});

test('a part can be sent again, but not as part of another file', async () => {
  const uploadId = randomUUID();
  await put(owner, { uploadId });
  await put(owner, { uploadId });
  await expectRefusal(put(owner, { uploadId }, Buffer.from('other')), 'invalid_request');
});

test('the limit is 25 MB, and an unfinished upload cannot be used', async () => {
  const shopper = await newShopper();
  const [uploadId, part] = [randomUUID(), Buffer.alloc(UPLOAD_PART_BYTES)];
  await expect(put(shopper, { bytes: MAX_PICTURE_BYTES + 1 }, part)).rejects.toThrow('25 MB');
  await put(shopper, { uploadId, bytes: MAX_PICTURE_BYTES }, part);

  const request = { garmentId: randomUUID(), uploadId };
  await expectRefusal(shopper.call(analyseGarmentCall, request), 'upload_missing');
  await expectNoUploads(shopper);
});

test('the limit for a video is 200 MB', async () => {
  const putVideo = bytes =>
    put(owner, { kind: 'scanVideo', bytes }, Buffer.alloc(UPLOAD_PART_BYTES));
  await putVideo(MAX_VIDEO_BYTES);
  await expect(putVideo(MAX_VIDEO_BYTES + 1)).rejects.toThrow('200 MB');
});

test.each([{ bytes: 3 }, { part: 1 }, { kind: 'script' }, { uploadId: '../garments' }])(
  'an upload with %j is refused',
  query => expectRefusal(put(owner, query), 'invalid_request'),
);

test('uploads stop at the rate, for that account alone', async () => {
  const shopper = await newShopper();
  await spendRate(shopper.profileId, 'uploadPart');
  await expectRefusal(put(shopper, {}), 'too_many_requests');

  await spendRate(other.profileId, 'uploadPart', RATES.uploadPart, RATES.uploadPart.calls - 1);
  await put(other, {});
});
