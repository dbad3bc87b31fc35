import {
  type CreditChange,
  creditLedger,
  ledgerEntryFor,
  type Profile,
  profiles,
  Refusal,
} from '@hemline/domain';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { find, table, update } from '../platform';

export function requireCredits({ credits }: Profile, cost: number): void {
  if (credits < cost) throw new Refusal('no_credits', 'You have no credits left.');
}

export async function isInLedger(
  transaction: Transaction,
  { id: profileId }: Profile,
  cause: Pick<CreditChange, 'reason' | 'ref'>,
): Promise<boolean> {
  const { id } = ledgerEntryFor({ ...cause, profileId, delta: 0 }, 0);
  return (await find(creditLedger, id, transaction)) !== undefined;
}

/**
 * The only way that a balance changes, so it always equals the ledger's sum. `profile` must have
 * been read in this transaction. A cause that is already in the ledger fails the transaction.
 */
export function changeCredits(
  transaction: Transaction,
  profile: Profile,
  change: Omit<CreditChange, 'profileId'>,
): void {
  requireCredits(profile, -change.delta);
  const entry = ledgerEntryFor({ ...change, profileId: profile.id }, Date.now());
  transaction.create(table(creditLedger).doc(entry.id), entry);
  update(transaction, profiles, profile.id, { credits: FieldValue.increment(change.delta) });
}
