import { z } from 'zod';
import { dayIn, momentIn, shiftDay } from '../calendar/days';
import { stillRuns } from '../calendar/period';
import { defineCollection, idSchema, instantSchema, ownedFields } from '../documents/collection';
import { defineCall } from '../documents/contract';
import { LIMITS } from '../limits';
import type { Profile } from '../profile/profile';
import { grantSchema } from './credits';

export const AD_REWARD = 1;
export const AD_TICKET_MINUTES = 15;

type Viewer = Pick<Profile, 'timeZone' | 'adsRewarded'>;

/** The count that a reward paid now would add to. */
export function adsToday({ timeZone, adsRewarded }: Viewer, now: number) {
  const today = dayIn(timeZone, now);
  if (adsRewarded && stillRuns(adsRewarded, today, now)) return adsRewarded;
  return { startsOn: today, endsAt: momentIn(timeZone, shiftDay(today, 1), 0), count: 0 };
}

export function adsLeft(viewer: Viewer, now: number): number {
  return Math.max(0, LIMITS.adsPerDay - adsToday(viewer, now).count);
}

/** Server only, under the profile's id, so that an account watches one video at a time. */
export const adTickets = defineCollection(
  'adTickets',
  z.object({
    ...ownedFields,
    ticketId: idSchema,
    payableAt: instantSchema,
    expiresAt: instantSchema,
  }),
);

const ticketSchema = z.strictObject({ ticketId: idSchema });

export const startAdCall = defineCall('startAd', z.strictObject({}), ticketSchema);
export const rewardAdCall = defineCall('rewardAd', ticketSchema, grantSchema);
