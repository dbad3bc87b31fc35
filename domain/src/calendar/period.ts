import { z } from 'zod';
import { instantSchema } from '../documents/collection';
import { type Day, daySchema } from './days';

/** The day or week of a quota, fixed in the time zone in which it was first used. */
export const periodSchema = z.object({ startsOn: daySchema, endsAt: instantSchema });

/** A period must be over both where it began and where its owner is now, so travel resets nothing. */
export function stillRuns(period: z.infer<typeof periodSchema>, currentStart: Day, now: number) {
  return now < period.endsAt || currentStart <= period.startsOn;
}
