import { randomUUID } from 'node:crypto';
import {
  deleteGarmentCall,
  profiles,
  tryOnFolder,
  tryOns,
  uploadDocumentId,
  uploadFolder,
  uploads,
} from '@hemline/domain';
import { expect, test } from 'vitest';
import { redeliver } from '../emulators';
import {
  admin,
  expectCredits,
  expectNoUploads,
  newShopper,
  PERSON,
  readyShopper,
  stack,
  TEE,
} from './harness';

const { shopper, tee } = await readyShopper();
const finished = await admin.ended(await shopper.submitTryOn(PERSON, [tee]));

/** A copy of the finished try-on, with a picture of its own. */
async function plant(changes) {
  const id = randomUUID();
  const resultUrl = `${tryOnFolder({ ...finished, id })}/picture.jpg`;
  const tryOn = { ...finished, id, resultUrl, ...changes };
  await admin.mediaStore.put(resultUrl, PERSON);
  await admin.set(tryOns, tryOn);
  return tryOn;
}

test('a damaged document holds up no other', async () => {
  const [damaged, sound] = [await newShopper(), await newShopper()];
  await admin.update(profiles, damaged.profileId, { closing: true, credits: 'none' });
  await admin.update(profiles, sound.profileId, { closing: true });
  await admin.runSchedule('sweep');

  expect(await admin.find(profiles, sound.profileId)).toBeNull();
});

test('an upload is deleted once it has expired, and not before', async () => {
  const { profileId, upload } = await newShopper();
  const [old, fresh] = [await upload('garmentPhoto', TEE), await upload('garmentPhoto', TEE)];
  await admin.update(uploads, uploadDocumentId({ profileId, uploadId: old }), { expiresAt: 1 });
  await admin.runSchedule('sweep');

  expect(await admin.files(profileId)).toEqual([
    `${uploadFolder({ profileId, uploadId: fresh })}/0`,
  ]);
  expect(await admin.list(uploads, profileId)).toMatchObject([{ uploadId: fresh }]);
});

test('a render whose worker died is failed and refunded once, and its photo deleted', async () => {
  await admin.setCredits(shopper.profileId, 0);
  const uploadId = await shopper.upload('referencePhoto', PERSON);
  const unfinished = { status: 'rendering', stage: 'draping', results: [], resultUrl: null };
  const stuck = await plant({ ...unfinished, uploadId, deadlineAt: 1 });
  await admin.runSchedule('sweep');
  await admin.runSchedule('sweep');
  await redeliver(stack.ports, 'renderStandard', { tryOnId: stuck.id });

  const failure = { status: 'failed', failure: 'render_timed_out', stage: null };
  expect(await admin.get(tryOns, stuck.id)).toMatchObject(failure);
  expect(await admin.files(tryOnFolder(stuck))).toEqual([]);
  await expectCredits(shopper, 1);
  await expectNoUploads(shopper);
});

test('a worker that died after the first picture leaves that picture, and no refund', async () => {
  await admin.setCredits(shopper.profileId, 0);
  const partial = await plant({ stage: 'otherSizes', deadlineAt: 1 });
  await admin.runSchedule('sweep');

  expect(await admin.get(tryOns, partial.id)).toMatchObject({ status: 'done', stage: null });
  expect(await admin.files(tryOnFolder(partial))).toHaveLength(1);
  await expectCredits(shopper, 0);
});

test('discarded and expired results go, while Looks and recent results stay', async () => {
  const gone = [await plant({ status: 'discarded' }), await plant({ expiresAt: 1 })];
  const staying = [await plant({ status: 'kept', expiresAt: 1 }), await plant({})];
  await admin.runSchedule('sweep');

  for (const tryOn of gone) expect(await admin.files(tryOnFolder(tryOn))).toEqual([]);
  expect(await admin.find(tryOns, gone[1].id)).toBeNull();
  for (const tryOn of staying) {
    expect(await admin.get(tryOns, tryOn.id)).toEqual(tryOn);
    expect(await admin.files(tryOnFolder(tryOn))).toEqual([tryOn.resultUrl]);
  }
});

test('a Look stays after its garment is deleted', async () => {
  const look = await plant({ status: 'kept' });
  await shopper.call(deleteGarmentCall, { garmentId: look.garmentId });

  expect(await admin.get(tryOns, look.id)).toEqual(look);
  expect(await admin.files(tryOnFolder(look))).toEqual([look.resultUrl]);
});
