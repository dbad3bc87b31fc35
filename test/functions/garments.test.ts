import {
  analyseGarmentCall,
  deleteGarmentCall,
  garmentCompanions,
  garmentDeletions,
  garments,
  previewGarmentCall,
  rereadGarmentCall,
} from '@hemline/domain';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import {
  admin,
  expectCredits,
  expectNoUploads,
  expectRefusal,
  newShopper,
  readyShopper,
  spendRate,
  TEE,
} from './harness';

const blank = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: '#fff' } })
    .jpeg()
    .toBuffer();

test('a photo becomes a garment with its pictures, once and for no credit', async () => {
  const shopper = await newShopper();
  const tee = await shopper.addGarment(TEE);
  expect(tee).toMatchObject({ category: 'top', source: 'photo', status: 'owned', owned: true });
  const cutout = await sharp(await shopper.download(tee.imageUrl)).metadata();
  expect(cutout).toMatchObject({ hasAlpha: true, width: tee.cutout.width });
  const thumbnail = await sharp(await shopper.download(tee.thumbnailUrl)).metadata();
  expect(thumbnail.width).toBeLessThanOrEqual(400);

  const { embedding, originalPath } = await admin.get(garmentCompanions, tee.id);
  expect(embedding.length).toBeGreaterThan(0);
  expect(TEE.equals(await admin.mediaStore.read(originalPath))).toBe(true);

  const retry = { garmentId: tee.id, uploadId: await shopper.upload('garmentPhoto', TEE) };
  expect((await shopper.call(analyseGarmentCall, retry)).imageUrl).toBe(tee.imageUrl);
  expect(await admin.list(garments, shopper.profileId)).toHaveLength(1);
  await expectNoUploads(shopper);
  await expectCredits(shopper, 3);
});

test('a bad file is refused with its cause, and leaves nothing', async () => {
  const shopper = await newShopper();
  await expectRefusal(shopper.addGarment(Buffer.from('%PDF-1.7')), 'not_a_picture');
  await expectRefusal(shopper.addGarment(TEE.subarray(0, TEE.length / 2)), 'picture_cut_short');
  await expectRefusal(shopper.addGarment(await blank(8001, 8000)), 'picture_too_large');
  await expectRefusal(shopper.addGarment(await blank(600, 800)), 'no_garment');
  await spendRate(shopper.profileId, 'garmentAnalysis');
  await expectRefusal(shopper.addGarment(TEE), 'too_many_requests');

  expect(await admin.files(shopper.profileId)).toEqual([]);
  expect(await admin.list(garments, shopper.profileId)).toEqual([]);
});

test('a preview saves nothing', async () => {
  const { shopper, tee } = await readyShopper();
  const files = await admin.files(shopper.profileId);
  const request = { garmentId: tee.id, corrections: { quarterTurns: 2 } };
  const { uri, width } = await shopper.call(previewGarmentCall, request);

  expect((await sharp(Buffer.from(uri.split(',')[1], 'base64')).metadata()).width).toBe(width);
  expect(await admin.files(shopper.profileId)).toEqual(files);
  expect((await admin.get(garments, tee.id)).corrections).toEqual({});
});

test("a correction replaces the pictures, and keeps the owner's edits", async () => {
  const { shopper, tee } = await readyShopper();
  await admin.update(garments, tee.id, { name: 'Favourite' });
  const { x, y } = tee.cutout.handles.neckline;
  const corrections = { handles: { neckline: { x, y: y + 0.05 } } };
  const corrected = await shopper.call(rereadGarmentCall, { garmentId: tee.id, corrections });

  expect(corrected).toMatchObject({ name: 'Favourite', corrections });
  expect(corrected.cutout.handles.neckline.y).toBeCloseTo(y + 0.05);
  expect((await shopper.download(corrected.imageUrl)).length).toBeGreaterThan(0);
  await expectRefusal(shopper.download(tee.imageUrl), 'not_found');

  const kind = { category: 'dress', subtype: 'miniDress' };
  await admin.update(garments, tee.id, kind);
  const reread = await shopper.call(rereadGarmentCall, { garmentId: tee.id, corrections: null });
  expect(reread).toMatchObject({ name: 'Favourite', readAs: kind });
});

test('only its owner can read, correct, replace or delete a garment', async () => {
  const { shopper, tee } = await readyShopper();
  const other = await newShopper();
  const garmentId = tee.id;
  await expectRefusal(other.call(previewGarmentCall, { garmentId, corrections: {} }), 'not_found');
  await expectRefusal(other.call(rereadGarmentCall, { garmentId, corrections: {} }), 'not_found');
  const uploadId = await other.upload('garmentPhoto', TEE);
  await expectRefusal(other.call(analyseGarmentCall, { garmentId, uploadId }), 'invalid_request');
  await other.call(deleteGarmentCall, { garmentId });
  expect(await admin.get(garments, garmentId)).toMatchObject({ imageUrl: tee.imageUrl });
  expect(await admin.files(shopper.profileId)).toContain(tee.imageUrl);

  await shopper.call(deleteGarmentCall, { garmentId });
  expect(await admin.find(garments, garmentId)).toBeNull();
  expect(await admin.find(garmentCompanions, garmentId)).toBeNull();
  expect(await admin.list(garmentDeletions, shopper.profileId)).toMatchObject([{ id: garmentId }]);
  expect(await admin.files(shopper.profileId)).toEqual([]);
});
