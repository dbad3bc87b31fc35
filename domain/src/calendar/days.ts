import { TZDate, tzOffset } from '@date-fns/tz';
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

/** Hermes may know no zone's offset. A phone is asked only about its own, so its clock will do. */
const knowsOffsets = (timeZone: string) => !Number.isNaN(tzOffset(timeZone, new Date()));

export function dayIn(timeZone: string, now: number): Day {
  return dayOf(knowsOffsets(timeZone) ? new TZDate(now, timeZone) : new Date(now));
}

/** The moment at which a zone's clocks show an hour of a day. */
export function momentIn(timeZone: string, day: Day, hour: number): number {
  const date = dateOf(day);
  const shown = [date.getFullYear(), date.getMonth(), date.getDate(), hour] as const;
  return (knowsOffsets(timeZone) ? new TZDate(...shown, timeZone) : new Date(...shown)).getTime();
}

export const shiftDay = (day: Day, days: number): Day => dayOf(addDays(dateOf(day), days));

export function daysBetween(earlier: Day, later: Day): number {
  return differenceInCalendarDays(dateOf(later), dateOf(earlier));
}

export const mondayOf = (day: Day): Day => dayOf(startOfISOWeek(dateOf(day)));

export function daysFrom(first: Day, count: number): Day[] {
  return Array.from({ length: count }, (_, days) => shiftDay(first, days));
}
