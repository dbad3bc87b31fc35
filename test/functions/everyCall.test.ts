import { bareLogin, callFunction } from '@hemline/dev/clients';
import * as domain from '@hemline/domain';
import { test } from 'vitest';
import { admin, expectRefusal, newShopper, stack, TEE } from './harness';

const contracts = Object.values(domain).filter(value => value.request && value.response);
const shopper = await newShopper();

test.each(contracts)('$name refuses no login, and a malformed request', async ({ name }) => {
  await expectRefusal(callFunction(stack, null, name, {}), 'signed_out');
  await expectRefusal(callFunction(stack, shopper.user, name, { credits: 9 }), 'invalid_request');
});

test('a login with no profile, or one that is being deleted, can do nothing', async () => {
  const leaving = await newShopper();
  await admin.update(domain.profiles, leaving.profileId, { closing: true });
  for (const login of [leaving, await bareLogin(stack)]) {
    await expectRefusal(login.consent(), 'signed_out');
    await expectRefusal(login.upload('garmentPhoto', TEE), 'signed_out');
  }
});
