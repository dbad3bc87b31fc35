import { randomUUID } from 'node:crypto';
import { lengthUnitSchema, themeChoiceSchema } from '@hemline/domain';
import { deleteField } from 'firebase/firestore';
import { test } from 'vitest';
import { allowed, closing, denied, other, owner, STRANGERS, testServerOnlyFields } from './harness';

const profileOf = ({ profileId }, db) => db.doc(`profiles/${profileId}`);
const own = profileOf(owner, owner.db);
const lyon = { name: 'Lyon', lat: 45.75, lon: 4.85 };

testServerOnlyFields('profiles', ['theme', 'units', 'city'], changes => own.update(changes));

test('the owner reads their profile, and cannot list profiles', async () => {
  await allowed(own.get());
  await denied(owner.db.collection('profiles').get());
});

test.each(STRANGERS)('$who can neither read nor change it', async ({ db }) => {
  await denied(profileOf(owner, db).get());
  await denied(profileOf(owner, db).update({ theme: 'dark' }));
  await denied(profileOf(owner, db).delete());
});

test.each([
  ...themeChoiceSchema.options.map(theme => ({ theme })),
  ...lengthUnitSchema.options.map(units => ({ units })),
  { city: lyon },
  { city: { ...lyon, name: 'x'.repeat(120) } },
  { city: { ...lyon, lat: -90, lon: 180 } },
  { city: null },
])('the owner sets %j', changes => allowed(own.update(changes)));

test.each([
  { credits: 99 },
  { plan: 'premium' },
  { premiumUntil: 4e12 },
  { adsRewarded: null },
  { adsRewarded: { startsOn: '2020-01-01', endsAt: 0, count: 0 } },
  { role: 'admin' },
  { timeZone: 'Pacific/Auckland' },
  { photoConsentAt: 1 },
  { closing: true },
  { authId: 'another' },
  { profileId: other.profileId },
  { createdAt: 1 },
  { version: 2 },
  { theme: 'light', credits: 4 },
])('only the server sets %j', changes => denied(own.update(changes)));

test.each([
  { theme: 'sepia' },
  { theme: deleteField() },
  { units: 'ft' },
  { city: 'Lyon' },
  { city: { ...lyon, lat: 90.1 } },
  { city: { ...lyon, lon: 180.1 } },
  { city: { ...lyon, lon: '4' } },
  { city: { ...lyon, name: 'x'.repeat(121) } },
  { city: { ...lyon, plan: 'premium' } },
])('%j is out of bounds', changes => denied(own.update(changes)));

test('only the server creates and deletes', async () => {
  const copy = { ...(await own.get()).data(), id: randomUUID() };
  await denied(owner.db.doc(`profiles/${copy.id}`).set(copy));
  await denied(own.delete());
});

test('an account that is being deleted sees that, and changes nothing', async () => {
  await allowed(profileOf(closing, closing.db).get());
  await denied(profileOf(closing, closing.db).update({ theme: 'dark' }));
  await denied(profileOf(closing, closing.db).update({ closing: false }));
});
