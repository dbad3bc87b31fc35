import { createHash } from 'node:crypto';
import {
  GOODS,
  profiles,
  redeemPurchaseCall,
  redemptions,
  Refusal,
  verifiedPurchaseSchema,
} from '@hemline/domain';
import {
  adapters,
  callable,
  find,
  limitRate,
  requireProfile,
  RUNTIMES,
  table,
  transact,
  update,
} from '../platform';
import { grantOf, requireLinked } from './grants';
import { changeCredits, isInLedger } from './ledger';

async function verify(receipt: string) {
  const purchase = await adapters.receiptVerifier?.verify(receipt);
  if (!purchase) throw new Refusal('receipt_refused', 'The store does not know this receipt.');
  return verifiedPurchaseSchema.parse(purchase);
}

export const redeemPurchase = callable(
  redeemPurchaseCall,
  RUNTIMES.light,
  async ({ receipt }, { auth, profile: { id: profileId } }) => {
    requireLinked(auth);
    await limitRate(profileId, 'receipt');
    const { transactionId, productId, expiresAt } = await verify(receipt);
    const goods = GOODS[productId];
    const id = createHash('sha256').update(transactionId).digest('hex');
    const cause = { reason: 'pack', ref: id } as const;

    return transact(async transaction => {
      const profile = await requireProfile(profileId, transaction);
      const known = await find(redemptions, id, transaction);
      if (known) {
        const own =
          known.profileId === profileId || (await isInLedger(transaction, profile, cause));
        if (own) return grantOf(profile);
        throw new Refusal('receipt_used', 'Another account has redeemed this purchase.');
      }

      if (goods.kind === 'pack') {
        transaction.create(table(redemptions).doc(id), { id, profileId: null });
        changeCredits(transaction, profile, { ...cause, delta: goods.credits });
        return grantOf(profile, { credits: profile.credits + goods.credits });
      }

      transaction.create(table(redemptions).doc(id), { id, profileId });
      const coveredUntil = Math.max(Date.now(), profile.premiumUntil ?? 0);
      if (expiresAt === null || expiresAt <= coveredUntil) return grantOf(profile);
      const premium = { plan: 'premium', premiumUntil: expiresAt } as const;
      update(transaction, profiles, profileId, premium);
      return grantOf(profile, premium);
    });
  },
);
