import { dateOf, type Day, dayOf, daysBetween } from '@hemline/domain';
import { format } from 'date-fns/format';
import { t } from 'i18next';
import { useSyncExternalStore } from 'react';
import { watchClock } from '../shared/clock';

export const currentDay = (): Day => dayOf(new Date());

/** Moves on at midnight, and when the app wakes on a later day. */
export function useToday(): Day {
  return useSyncExternalStore(watchClock, currentDay);
}

const NEAR = ['yesterday', 'today', 'tomorrow'] as const;

export function dayName(day: Day, today: Day, pattern = 'EEE d MMM'): string {
  const near = NEAR[daysBetween(today, day) + 1];
  return near ? t(`planner:${near}`) : format(dateOf(day), pattern);
}

export const longDayName = (day: Day, today: Day): string => dayName(day, today, 'EEEE d MMMM');
