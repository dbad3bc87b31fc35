import { z } from 'zod';
import { defineCollection, idSchema, instantSchema } from '../documents/collection';
import { planAt, type Profile, profileSchema } from '../profile/profile';

export const STARTER_CREDITS = 3;
export const TRY_ON_COST = 1;

const ledgerEntrySchema = z.object({
  id: z.string(),
  profileId: idSchema,
  delta: z.int(),
  reason: z.enum(['starter', 'tryon', 'refund', 'ad', 'pack']),
  /** What caused the change: a try-on, a ticket, a store transaction. */
  ref: z.string(),
  createdAt: instantSchema,
});
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;
export const creditLedger = defineCollection('creditLedger', ledgerEntrySchema);

export type CreditChange = Pick<LedgerEntry, 'profileId' | 'delta' | 'reason' | 'ref'>;

/** One cause has one id, so it cannot be entered twice. */
export function ledgerEntryFor(change: CreditChange, now: number): LedgerEntry {
  return { ...change, id: `${change.profileId}_${change.reason}_${change.ref}`, createdAt: now };
}

export interface TryOnTerms {
  cost: number;
  affordable: boolean;
  quality: 'standard' | 'hd';
}

/** What a try-on submitted now would cost and get. */
export function tryOnTerms(
  profile: Pick<Profile, 'plan' | 'premiumUntil' | 'credits'>,
  now: number,
): TryOnTerms {
  if (planAt(profile, now) === 'premium') {
    return { cost: 0, affordable: true, quality: 'hd' };
  }
  const affordable = profile.credits >= TRY_ON_COST;
  return { cost: TRY_ON_COST, affordable, quality: 'standard' };
}

/** An account's standing after a purchase or a reward. `granted` is false where nothing was due. */
export const grantSchema = profileSchema
  .pick({ plan: true, premiumUntil: true, credits: true })
  .extend({ granted: z.boolean() });
export type Grant = z.infer<typeof grantSchema>;
