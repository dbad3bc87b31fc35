import { randomUUID } from 'node:crypto';
import { plantCopies, runNight } from '@hemline/dev/clients';
import {
  batches,
  batchIdFor,
  cancelBatchCall,
  createProfileCall,
  deleteGarmentCall,
  garments,
  profiles,
  queueBatchCall,
  reviewBatchCall,
  tryOnFolder,
  tryOns,
  uploads,
} from '@hemline/domain';
import { expect, test } from 'vitest';
import {
  admin,
  expectCredits,
  expectNoUploads,
  expectRefusal,
  newShopper,
  PERSON,
  readyShopper,
} from './harness';

const { tee } = await readyShopper();

/** Where it is about noon, so that no queue closes during a test. */
const hoursAhead = 12 - new Date().getUTCHours();
const timeZone = `Etc/GMT${hoursAhead > 0 ? '-' : '+'}${Math.abs(hoursAhead)}`;

async function ownerOf(count) {
  const shopper = await newShopper();
  await shopper.consent();
  await admin.update(profiles, shopper.profileId, { timeZone });
  return { shopper, pieces: await plantCopies(admin, shopper.profileId, tee, count) };
}

const idsOf = pieces => pieces.map(({ id }) => id);
const change = (shopper, pieces) =>
  shopper.call(queueBatchCall, { itemIds: idsOf(pieces), photo: null });
const ready = ({ id }) => admin.until(batches, id, ({ status }) => status === 'ready');

test('a night charges in order at 23:00, draws from 01:00, and leaves only what is kept', async () => {
  const { shopper, pieces } = await ownerOf(3);
  await admin.setCredits(shopper.profileId, 2);
  const batch = await shopper.queueBatch(PERSON, pieces);
  await admin.runSchedule('nightBatch');
  await expectCredits(shopper, 2);

  await runNight(admin, [batch], 'submitAt');
  // As if that run had died just before its last write.
  await admin.update(batches, batch.id, { status: 'open' });
  await runNight(admin, [batch], 'submitAt');
  const skipped = [{ name: pieces[2].name, cause: 'no_credits' }];
  expect(await admin.get(batches, batch.id)).toMatchObject({ status: 'submitted', skipped });
  expect(await admin.list(tryOns, shopper.profileId)).toMatchObject([
    { status: 'queued' },
    { status: 'queued' },
  ]);
  await expectCredits(shopper, 0);
  await expectRefusal(shopper.call(cancelBatchCall, { night: batch.night }), 'batch_closed');

  await runNight(admin, [batch]);
  expect(await ready(batch)).toMatchObject({ drawn: 2, dueAt: null });
  await expectNoUploads(shopper);

  const [kept, discarded] = await admin.list(tryOns, shopper.profileId);
  const review = (who, decisions) => who.call(reviewBatchCall, { night: batch.night, decisions });
  await expectRefusal(review(await newShopper(), { [kept.id]: 'discarded' }), 'not_found');
  await expectRefusal(review(shopper, { [randomUUID()]: 'kept' }), 'not_found');
  await review(shopper, { [kept.id]: 'kept' });
  expect((await admin.get(batches, batch.id)).status).toBe('ready');
  await review(shopper, { [discarded.id]: 'discarded' });
  expect((await admin.get(batches, batch.id)).status).toBe('reviewed');
  expect((await admin.get(tryOns, kept.id)).status).toBe('kept');
  expect(await admin.files(shopper.profileId)).toEqual([kept.resultUrl]);

  await shopper.call(createProfileCall, { timeZone: 'Pacific/Kiritimati', units: 'cm' });
  await expectRefusal(shopper.queueBatch(PERSON, pieces), 'batch_locked');
  await expectNoUploads(shopper);
  await admin.makePremium(shopper.profileId);
  expect((await shopper.queueBatch(PERSON, pieces)).night > batch.night).toBe(true);
});

test('a queue takes only its owner’s drawable pieces: 5, or 10 with Premium', async () => {
  const { shopper, pieces } = await ownerOf(11);
  await expectRefusal(shopper.queueBatch(PERSON, [tee]), 'not_found');
  await expectRefusal(shopper.queueBatch(PERSON, pieces.slice(0, 6)), 'batch_full');
  await expectRefusal(change(shopper, pieces.slice(0, 1)), 'batch_closed');
  await admin.update(garments, pieces[10].id, {
    cutout: { ...tee.cutout, placement: 'undrawable' },
  });
  await expectRefusal(shopper.queueBatch(PERSON, pieces.slice(10)), 'garment_undrawable');
  const uploadId = await (await ownerOf(0)).shopper.upload('referencePhoto', PERSON);
  const withTheirPhoto = { itemIds: [pieces[0].id], photo: { uploadId, photoId: 'a' } };
  await expectRefusal(shopper.call(queueBatchCall, withTheirPhoto), 'upload_missing');
  await expectNoUploads(shopper);

  await shopper.queueBatch(PERSON, pieces.slice(0, 5));
  await admin.makePremium(shopper.profileId);
  expect((await change(shopper, pieces.slice(0, 10))).itemIds).toHaveLength(10);
  await expectRefusal(change(shopper, pieces), 'invalid_request');
});

test('Premium’s batch is free and in HD, and a lapsed one gets the free limits', async () => {
  const [member, lapsed] = [await ownerOf(7), await ownerOf(7)];
  const queued = [];
  for (const { shopper, pieces } of [member, lapsed]) {
    await admin.makePremium(shopper.profileId);
    await admin.setCredits(shopper.profileId, 9);
    queued.push(await shopper.queueBatch(PERSON, pieces));
  }
  await admin.makePremium(lapsed.shopper.profileId, 1);
  await runNight(admin, queued, 'submitAt');

  const qualities = async ({ shopper }) =>
    (await admin.list(tryOns, shopper.profileId)).map(({ quality }) => quality);
  expect(await qualities(member)).toEqual(Array(7).fill('hd'));
  await expectCredits(member.shopper, 9);
  expect(await qualities(lapsed)).toEqual(Array(5).fill('standard'));
  await expectCredits(lapsed.shopper, 4);
  expect((await admin.get(batches, queued[1].id)).skipped).toHaveLength(2);
});

test.each([
  ['cancelling', (shopper, { night }) => shopper.call(cancelBatchCall, { night })],
  ['withdrawing consent', shopper => shopper.consent(false)],
  [
    'deleting its last garment',
    (shopper, { itemIds }) => shopper.call(deleteGarmentCall, { garmentId: itemIds[0] }),
  ],
])('a queue holds one photo until its deadline, and %s removes both', async (_, end) => {
  const { shopper, pieces } = await ownerOf(1);
  await shopper.queueBatch(PERSON, pieces);
  const batch = await shopper.queueBatch(PERSON, pieces);
  expect(await admin.list(uploads, shopper.profileId)).toMatchObject([
    { uploadId: batch.uploadId, expiresAt: batch.deadlineAt },
  ]);

  await end(shopper, batch);
  expect(await admin.list(batches, shopper.profileId)).toEqual([]);
  await expectNoUploads(shopper);
});

test.each(['nightBatch', 'sweep'])(
  'at 06:00, %s refunds what is unfinished, once',
  async schedule => {
    const { shopper, pieces } = await ownerOf(2);
    const batch = await shopper.queueBatch(PERSON, pieces);
    await runNight(admin, [batch], 'submitAt');
    await expectCredits(shopper, 1);
    await admin.update(batches, batch.id, { deadlineAt: 1, dueAt: 1 });
    await Promise.all([schedule, 'sweep'].map(admin.runSchedule));

    expect(await admin.get(batches, batch.id)).toMatchObject({ status: 'ready', drawn: 0 });
    const [tryOn] = await admin.list(tryOns, shopper.profileId);
    expect(tryOn.failure).toBe('render_timed_out');
    expect(await admin.files(tryOnFolder(tryOn))).toEqual([]);
    await expectCredits(shopper, 3);
    await expectNoUploads(shopper);
  },
);

test('a night in which nothing ran leaves the free night unspent', async () => {
  const { shopper, pieces } = await ownerOf(1);
  await admin.setCredits(shopper.profileId, 0);
  const batch = await shopper.queueBatch(PERSON, pieces);
  await runNight(admin, [batch], 'submitAt');
  expect(await ready(batch)).toMatchObject({ drawn: 0, skipped: [{ cause: 'no_credits' }] });
  await expectNoUploads(shopper);
  expect((await shopper.queueBatch(PERSON, pieces)).status).toBe('open');
});

test('one run reaches every batch that is due, beyond its first page', async () => {
  const { shopper, pieces } = await ownerOf(1);
  const batch = await shopper.queueBatch(PERSON, pieces);
  const profile = await admin.get(profiles, shopper.profileId);
  const ids = await Promise.all(
    Array.from({ length: 105 }, async () => {
      const profileId = randomUUID();
      const id = batchIdFor(profileId, batch.night);
      await admin.set(profiles, { ...profile, id: profileId, profileId });
      await admin.set(batches, { ...batch, id, profileId, status: 'rendering', dueAt: 1 });
      return id;
    }),
  );
  await admin.runSchedule('nightBatch');
  const after = await Promise.all(ids.map(id => admin.get(batches, id)));
  expect(after.filter(({ status }) => status !== 'ready')).toEqual([]);
});
