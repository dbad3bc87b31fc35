import { createHash, randomUUID } from 'node:crypto';
import { bareLogin, callFunction } from '@hemline/dev/clients';
import { createProfileCall, creditLedger, profileIdFor } from '@hemline/domain';
import { expect, test } from 'vitest';
import {
  admin,
  expectCredits,
  expectNoUploads,
  expectRefusal,
  newShopper,
  PERSON,
  spendRate,
  stack,
} from './harness';

const device = { timeZone: 'Europe/Paris', units: 'in' };

test('a login gets one profile and its starter credits once', async () => {
  const login = await bareLogin(stack);
  const profile = await login.call(createProfileCall, device);
  expect(profile).toMatchObject({ id: profileIdFor(login.user.uid), plan: 'free', ...device });

  const travelled = await login.call(createProfileCall, { timeZone: 'Asia/Tokyo', units: 'cm' });
  expect(travelled).toEqual({ ...profile, timeZone: 'Asia/Tokyo' });
  await expectCredits(login, 3);
  expect(await admin.list(creditLedger, profile.id)).toMatchObject([{ reason: 'starter' }]);
});

test('a deleted login gets no profile, though its token is still good', async () => {
  const login = await bareLogin(stack);
  await admin.auth.deleteUser(login.user.uid);
  await expectRefusal(login.call(createProfileCall, device), 'signed_out');
});

test('an unknown time zone does not stop a sign-up', async () => {
  const login = await bareLogin(stack);
  const profile = await login.call(createProfileCall, { ...device, timeZone: 'Mars/Olympus' });
  expect(profile.timeZone).toBe('UTC');
});

test('an address that has made too many profiles can still sign in to an old one', async () => {
  const address = randomUUID();
  const subject = createHash('sha256').update(address).digest('hex');
  await spendRate(subject, 'newProfile', { calls: 1e9, minutes: 24 * 60 });
  const enter = ({ user }) =>
    callFunction(stack, user, 'createProfile', device, { 'X-Forwarded-For': `other, ${address}` });

  await expectRefusal(enter(await bareLogin(stack)), 'too_many_requests');
  await expect(enter(await newShopper())).resolves.toMatchObject({ credits: 3 });
});

test('a photo is taken only with consent, and withdrawing deletes it', async () => {
  const shopper = await newShopper();
  await expectRefusal(shopper.upload('referencePhoto', PERSON), 'consent_needed');
  await expectNoUploads(shopper);

  await shopper.consent();
  await shopper.upload('referencePhoto', PERSON);
  expect(await admin.files(shopper.profileId)).toHaveLength(1);

  expect(await shopper.consent(false)).toEqual({ photoConsentAt: null });
  await expectNoUploads(shopper);
});
