import {
  createProfileCall,
  type Profile,
  profileIdFor,
  profiles,
  Refusal,
  STARTER_CREDITS,
} from '@hemline/domain';
import { getAuth } from 'firebase-admin/auth';
import { changeCredits } from '../credits/ledger';
import {
  find,
  firebaseApp,
  limitAddress,
  loginCallable,
  RUNTIMES,
  settings,
  table,
  transact,
  update,
} from '../platform';

/** A phone may name a zone that is newer than the server's tables. */
function isKnownZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

/** A token outlives its login by up to an hour, and must not bring a deleted account back. */
async function requireLogin(authId: string): Promise<void> {
  const { users } = await getAuth(firebaseApp).getUsers([{ uid: authId }]);
  if (users.length === 0) throw new Refusal('signed_out', 'This login has been deleted.');
}

export const createProfile = loginCallable(
  createProfileCall,
  RUNTIMES.light,
  async (device, { auth, rawRequest }) => {
    const id = profileIdFor(auth.uid);
    const isNew = !(await find(profiles, id));
    if (isNew) {
      await requireLogin(auth.uid);
      const rate = { calls: settings.newProfilesPerAddressPerDay, minutes: 24 * 60 };
      await limitAddress(rawRequest, 'newProfile', rate);
    }

    return transact(async transaction => {
      const known = await find(profiles, id, transaction);
      const timeZone = isKnownZone(device.timeZone) ? device.timeZone : (known?.timeZone ?? 'UTC');
      if (known) {
        update(transaction, profiles, id, { timeZone });
        return { ...known, timeZone };
      }
      if (!isNew) throw new Refusal('signed_out', 'This account has just been deleted.');
      const profile: Profile = {
        id,
        profileId: id,
        authId: auth.uid,
        plan: 'free',
        premiumUntil: null,
        credits: 0,
        adsRewarded: null,
        city: null,
        theme: 'system',
        units: device.units,
        timeZone,
        photoConsentAt: null,
        closing: false,
        createdAt: Date.now(),
      };
      transaction.create(table(profiles).doc(id), profile);
      changeCredits(transaction, profile, { delta: STARTER_CREDITS, reason: 'starter', ref: id });
      return { ...profile, credits: STARTER_CREDITS };
    });
  },
);
