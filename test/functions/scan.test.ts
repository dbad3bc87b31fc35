import { copyScan, repeatDetectedPiece } from '@hemline/dev/clients';
import { sampleGarment } from '@hemline/dev/samples/garments';
import { sampleSweep } from '@hemline/dev/samples/sweeps';
import {
  analyseScanCall,
  confirmScanCall,
  discardScanCall,
  garmentFolder,
  garments,
  replaceGarmentPhotoCall,
  scanFolder,
  scanJobs,
  UPLOAD_PART_BYTES,
} from '@hemline/domain';
import { expect, test } from 'vitest';
import {
  admin,
  expectNoUploads,
  expectRefusal,
  newShopper,
  PERSON,
  readyShopper,
  spendRate,
} from './harness';

const SWEEP = await sampleSweep(['tee'], { seconds: 1 });
const analysedScan = await (await newShopper()).scan(SWEEP);
const idsOf = pieces => pieces.map(({ id }) => id);
const confirm = (shopper, job, pieces) =>
  shopper.call(confirmScanCall, { scanId: job.id, pieceIds: idsOf(pieces) });
const wardrobeOf = ({ profileId }) => admin.list(garments, profileId);

/** An MP4 may end in a box of padding. */
function padded(video, bytes) {
  const box = Buffer.alloc(bytes);
  box.write('free', box.writeUInt32BE(bytes));
  return Buffer.concat([video, box]);
}

test('a video sent in parts becomes garments, and what is owned already is marked', async () => {
  const { shopper, tee } = await readyShopper();
  const job = await shopper.scan(padded(await sampleSweep(['tee', 'jeans']), UPLOAD_PART_BYTES));
  expect(job).toMatchObject({
    status: 'review',
    videoPath: null,
    detected: [{ duplicateOf: tee.id }, { category: 'bottom', duplicateOf: null }],
  });
  await expectNoUploads(shopper);
  expect(await shopper.call(analyseScanCall, { scanId: job.id })).toEqual(job);

  const stranger = await newShopper();
  await expectRefusal(confirm(stranger, job, job.detected), 'not_found');
  await stranger.call(discardScanCall, { scanId: job.id });
  await expectRefusal(confirm(shopper, job, [tee]), 'not_found');

  await Promise.all([1, 2].map(() => confirm(shopper, job, job.detected)));
  await confirm(shopper, job, job.detected);
  expect(await wardrobeOf(shopper)).toHaveLength(3);
  expect(await admin.files(scanFolder(job))).toEqual([]);
  const jeans = await admin.get(garments, job.detected[1].id);
  expect(jeans).toMatchObject({ source: 'scan', owned: true, needsFrontPhoto: false });
  expect(await admin.ended(await shopper.submitTryOn(PERSON, [jeans]))).toMatchObject({
    status: 'done',
  });
});

test('a free account adds ten pieces of its choosing, however it asks', async () => {
  const shopper = await newShopper();
  const job = await copyScan(admin, analysedScan, shopper.profileId);
  const pieces = await repeatDetectedPiece(admin, job, 12);
  await expectRefusal(confirm(shopper, job, pieces.slice(0, 11)), 'scan_cap');
  await Promise.allSettled([
    confirm(shopper, job, pieces.slice(2)),
    confirm(shopper, job, pieces.slice(0, 10)),
  ]);
  await expectRefusal(confirm(shopper, job, [pieces[0], pieces[11]]), 'scan_cap');
  expect(await wardrobeOf(shopper)).toHaveLength(10);
});

test('Premium adds them all, even if it was bought during the review', async () => {
  const shopper = await newShopper();
  const job = await copyScan(admin, analysedScan, shopper.profileId);
  await admin.makePremium(shopper.profileId);
  await confirm(shopper, job, await repeatDetectedPiece(admin, job, 11));
  expect(await wardrobeOf(shopper)).toHaveLength(11);
});

test('a half-hidden piece cannot be tried on until it has a front photo, which keeps edits', async () => {
  const shopper = await newShopper();
  await shopper.consent();
  const job = await shopper.scan(await sampleSweep(['shirt', 'tee'], { step: 0.4 }));
  const [glimpsed] = job.detected;
  await confirm(shopper, job, [glimpsed]);
  await expectRefusal(shopper.submitTryOn(PERSON, [glimpsed]), 'garment_undrawable');

  await admin.update(garments, glimpsed.id, { name: 'Sunday best' });
  const replaceWith = async photo =>
    shopper.call(replaceGarmentPhotoCall, {
      garmentId: glimpsed.id,
      uploadId: await shopper.upload('garmentPhoto', photo),
    });
  await expectRefusal(replaceWith(Buffer.from('no picture')), 'not_a_picture');
  const garment = await replaceWith((await sampleGarment('skirt')).photo);
  expect(garment).toMatchObject({
    name: 'Sunday best',
    category: 'bottom',
    needsFrontPhoto: false,
    cutout: { placement: 'onBody' },
  });
  expect(await admin.files(garmentFolder(garment))).toHaveLength(4);
});

test.each([
  ['not_a_video', async () => Buffer.from('a letter')],
  ['empty_rail', () => sampleSweep([])],
])('a scan that fails as %s leaves no file', async (failure, video) => {
  const shopper = await newShopper();
  expect(await shopper.scan(await video())).toMatchObject({ status: 'failed', failure });
  expect(await admin.files(shopper.profileId)).toEqual([]);
});

test('a video is deleted when its scan is refused, or abandoned before or after the analysis', async () => {
  const shopper = await newShopper();
  await shopper.call(discardScanCall, { scanId: await shopper.upload('scanVideo', SWEEP) });
  const { id: scanId } = await copyScan(admin, analysedScan, shopper.profileId);
  await shopper.call(discardScanCall, { scanId });
  await spendRate(shopper.profileId, 'scan');
  await expectRefusal(shopper.scan(SWEEP), 'too_many_requests');

  expect(await admin.files(shopper.profileId)).toEqual([]);
  expect(await admin.list(scanJobs, shopper.profileId)).toEqual([]);
});

test('the sweeper fails a scan whose worker died, and later deletes it', async () => {
  const shopper = await newShopper();
  const { profileId } = shopper;
  const id = await shopper.upload('scanVideo', SWEEP);
  const blank = { videoPath: null, failure: null, expected: null, detected: [], chosenIds: [] };
  await admin.set(scanJobs, {
    ...blank,
    id,
    profileId,
    status: 'analysing',
    createdAt: 1,
    expiresAt: 2,
  });
  await admin.runSchedule('sweep');
  await admin.until(scanJobs, id, ({ failure }) => failure === 'scan_failed');
  await expectNoUploads(shopper);

  await admin.update(scanJobs, id, { expiresAt: 2 });
  await admin.runSchedule('sweep');
  await expect.poll(() => admin.find(scanJobs, id), { timeout: 30_000 }).toBeNull();
});
