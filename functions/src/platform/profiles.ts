import { type Profile, profiles, Refusal } from '@hemline/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { find } from './documents';

/** Read it in any transaction that adds to an account, so that nothing outlives its deletion. */
export async function findOpenProfile(
  id: string,
  transaction?: Transaction,
): Promise<Profile | undefined> {
  const profile = await find(profiles, id, transaction);
  return profile?.closing ? undefined : profile;
}

export async function requireProfile(id: string, transaction?: Transaction): Promise<Profile> {
  const profile = await findOpenProfile(id, transaction);
  if (!profile) throw new Refusal('signed_out', 'This login has no profile.');
  return profile;
}

export function requireConsent({ photoConsentAt }: Profile): void {
  if (photoConsentAt === null) {
    throw new Refusal('consent_needed', 'Your photo is only processed with your consent.');
  }
}
