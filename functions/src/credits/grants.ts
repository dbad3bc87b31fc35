import { type Grant, type Profile, Refusal } from '@hemline/domain';
import type { DecodedIdToken } from 'firebase-admin/auth';

/** A guest cannot sign back in, so would lose whatever was bought or earned. */
export function requireLinked({ token }: { token: DecodedIdToken }): void {
  if (!token.email) throw new Refusal('account_needed', 'Add an e-mail to this account first.');
}

export function grantOf({ plan, premiumUntil, credits }: Profile, gain?: Partial<Grant>): Grant {
  return { plan, premiumUntil, credits, ...gain, granted: gain !== undefined };
}
