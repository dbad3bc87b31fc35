import { z } from 'zod';
import { defineCollection, idSchema, instantSchema } from './documents/collection';
import { Refusal } from './refusal';

export const rateSchema = z.object({ calls: z.number(), minutes: z.number() });
export type Rate = z.infer<typeof rateSchema>;

export class RateRefusal extends Refusal {
  constructor(readonly rate: Rate) {
    super('too_many_requests', `The limit is ${rate.calls} in ${rate.minutes} minutes.`);
  }
}

/** Uncharged server work, for each account. Generous enough to add 250 garments in one sitting. */
export const RATES = {
  uploadPart: { calls: 1000, minutes: 60 },
  garmentAnalysis: { calls: 600, minutes: 60 },
  scan: { calls: 40, minutes: 60 },
  photoReading: { calls: 40, minutes: 60 },
  shopReading: { calls: 600, minutes: 60 },
  tryOn: { calls: 300, minutes: 60 },
  stylist: { calls: 300, minutes: 60 },
  forecast: { calls: 120, minutes: 60 },
  receipt: { calls: 120, minutes: 60 },
  exportPage: { calls: 300, minutes: 60 },
  problemReport: { calls: 10, minutes: 60 },
} as const satisfies Record<string, Rate>;
export type RatedWork = keyof typeof RATES;

const rateWindowSchema = z.object({
  id: z.string(),
  /** Null where the count is a network address's. */
  profileId: idSchema.nullable(),
  count: z.int(),
  expiresAt: instantSchema,
});

/** Server only. */
export const rateWindows = defineCollection('rateWindows', rateWindowSchema);

/** The counter that a call made at `now` adds to. */
export function rateWindowAt(subject: string, work: string, { minutes }: Rate, now: number) {
  const length = minutes * 60_000;
  const index = Math.floor(now / length);
  return { id: `${subject}_${work}_${index}`, expiresAt: (index + 1) * length };
}
