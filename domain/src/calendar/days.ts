import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { z } from 'zod';

/** A date on the calendar, `2027-03-28`, which is the same date in every time zone. */
export const daySchema = z.iso.date();
export type Day = z.infer<typeof daySchema>;

/** The day that this device's own clock shows at a moment. */
export const dayOf = (moment: Date): Day => formatISO(moment, { representation: 'date' });

/** The start of a day on this device's own clock. */
export const dateOf = (day: Day): Date => parseISO(day);

export const dayIn = (timeZone: string, now: number): Day => dayOf(new TZDate(now, timeZone));

export const shiftDay = (day: Day, days: number): Day => dayOf(addDays(dateOf(day), days));

export function daysBetween(earlier: Day, later: Day): number {
  return differenceInCalendarDays(dateOf(later), dateOf(earlier));
}

export const mondayOf = (day: Day): Day => dayOf(startOfISOWeek(dateOf(day)));

export function daysFrom(first: Day, count: number): Day[] {
  return Array.from({ length: count }, (_, days) => shiftDay(first, days));
}
