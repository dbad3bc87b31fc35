import { randomUUID } from 'node:crypto';
import { BODY_BOUNDS_CM, bodyMeasuresSchema, measurements } from '@hemline/domain';
import { serverTimestamp } from 'firebase/firestore';
import { expect, test } from 'vitest';
import {
  allowed,
  closing,
  denied,
  newAccount,
  onlyTheOwnerWrites,
  owner,
  STRANGERS,
} from './harness';

const make = profileId => ({
  id: profileId,
  profileId,
  version: measurements.version,
  shouldersCm: 40,
  chestCm: 92.5,
  waistCm: 76,
  hipsCm: 99,
  legCm: 78,
  heightCm: 170,
  source: 'estimated',
  errorCm: { chestCm: 4 },
  updatedAt: serverTimestamp(),
});
const path = `measurements/${owner.profileId}`;
const save = changes => owner.db.doc(path).set({ ...make(owner.profileId), ...changes });

onlyTheOwnerWrites('measurements', make);

test('an owner with no measurements may learn that', async () => {
  const { db, profileId } = await newAccount();
  expect((await db.doc(`measurements/${profileId}`).get()).exists).toBe(false);
});

test.each(STRANGERS)('$who cannot read them', async ({ db }) => {
  await save({});
  await denied(db.doc(path).get());
  await denied(db.collection('measurements').get());
});

test.each(Object.entries(BODY_BOUNDS_CM))('%s is held to %j', async (field, { min, max }) => {
  await allowed(save({ [field]: min }));
  await allowed(save({ [field]: max }));
  await denied(save({ [field]: min - 1 }));
  await denied(save({ [field]: max + 1 }));
  await denied(save({ [field]: String(min) }));
});

test.each(bodyMeasuresSchema.keyof().options)('the error of %s is at most 100', async field => {
  await allowed(save({ errorCm: { [field]: 100 } }));
  await denied(save({ errorCm: { [field]: 100.1 } }));
});

test('an account that is being deleted cannot read them', () =>
  denied(closing.db.doc(`measurements/${closing.profileId}`).get()));

test('height is optional', () => allowed(save({ heightCm: null, source: 'edited', errorCm: {} })));

test.each([
  { heightCm: 170.5 },
  { chestCm: NaN },
  { source: 'guessed' },
  { errorCm: { neckCm: 1 } },
  { errorCm: { legCm: -1 } },
  { errorCm: null },
  { updatedAt: 1 },
])('%o is refused', changes => denied(save(changes)));

test('they are stored under the profile id and no other', async () => {
  const id = randomUUID();
  await denied(owner.db.doc(`measurements/${id}`).set({ ...make(owner.profileId), id }));
});
