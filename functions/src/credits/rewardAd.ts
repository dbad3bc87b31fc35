import { randomUUID } from 'node:crypto';
import {
  AD_REWARD,
  AD_TICKET_MINUTES,
  adsLeft,
  adsToday,
  adTickets,
  LIMITS,
  planAt,
  type Profile,
  profiles,
  Refusal,
  rewardAdCall,
  startAdCall,
} from '@hemline/domain';
import {
  callable,
  find,
  requireProfile,
  RUNTIMES,
  settings,
  table,
  transact,
  update,
} from '../platform';
import { grantOf, requireLinked } from './grants';
import { changeCredits, isInLedger } from './ledger';

function requireViewer(profile: Profile, now: number): void {
  if (planAt(profile, now) === 'premium') throw new Refusal('no_ads', 'Premium has no videos.');
  if (adsLeft(profile, now) === 0) {
    throw new Refusal('ad_cap', `Videos earn ${LIMITS.adsPerDay} credits a day.`);
  }
}

export const startAd = callable(startAdCall, RUNTIMES.light, (_, { auth, profile: { id } }) => {
  requireLinked(auth);
  const seconds = settings.rewardedVideoSeconds;
  if (!seconds) throw new Refusal('no_ads', 'This server pays for no videos.');

  return transact(async transaction => {
    const now = Date.now();
    requireViewer(await requireProfile(id, transaction), now);
    const ticketId = randomUUID();
    transaction.set(table(adTickets).doc(id), {
      id,
      profileId: id,
      ticketId,
      payableAt: now + seconds * 1000,
      expiresAt: now + AD_TICKET_MINUTES * 60_000,
    });
    return { ticketId };
  });
});

export const rewardAd = callable(
  rewardAdCall,
  RUNTIMES.light,
  ({ ticketId }, { profile: { id } }) =>
    transact(async transaction => {
      const cause = { reason: 'ad', ref: ticketId } as const;
      const profile = await requireProfile(id, transaction);
      if (await isInLedger(transaction, profile, cause)) return grantOf(profile);

      const ticket = await find(adTickets, id, transaction);
      const now = Date.now();
      if (ticket?.ticketId !== ticketId || ticket.expiresAt <= now) {
        throw new Refusal('ad_expired', 'You hold no such ticket.');
      }
      if (now < ticket.payableAt) throw new Refusal('ad_unfinished', 'The video has not ended.');
      requireViewer(profile, now);

      const today = adsToday(profile, now);
      transaction.delete(table(adTickets).doc(id));
      update(transaction, profiles, id, { adsRewarded: { ...today, count: today.count + 1 } });
      changeCredits(transaction, profile, { ...cause, delta: AD_REWARD });
      return grantOf(profile, { credits: profile.credits + AD_REWARD });
    }),
);
