import { expect, test } from 'vitest';
import { ledgerEntryFor, tryOnTerms } from './credits';

test('a free try-on needs one credit', () => {
  const free = { plan: 'free', premiumUntil: null };
  expect(tryOnTerms({ ...free, credits: 1 }, 0)).toMatchObject({ cost: 1, affordable: true });
  expect(tryOnTerms({ ...free, credits: 0 }, 0).affordable).toBe(false);
});

test('Premium is free and in HD up to its expiry, and not at it', () => {
  const premium = { plan: 'premium', premiumUntil: 1000, credits: 0 };
  expect(tryOnTerms(premium, 999)).toEqual({ cost: 0, affordable: true, quality: 'hd' });
  expect(tryOnTerms(premium, 1000)).toEqual({ cost: 1, affordable: false, quality: 'standard' });
});

test('a cause has one ledger id, which its refund and other accounts do not share', () => {
  const debit = { profileId: 'a', delta: -1, reason: 'tryon', ref: 'r' };
  const { id } = ledgerEntryFor(debit, 1);
  expect(ledgerEntryFor(debit, 2).id).toBe(id);
  expect(ledgerEntryFor({ ...debit, reason: 'refund' }, 1).id).not.toBe(id);
  expect(ledgerEntryFor({ ...debit, profileId: 'b' }, 1).id).not.toBe(id);
});
