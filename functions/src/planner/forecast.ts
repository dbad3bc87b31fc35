import {
  dayIn,
  forecastCall,
  forecastSnapshots,
  profiles,
  shiftDay,
  snapshotIdFor,
  type Weather,
} from '@hemline/domain';
import * as logger from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { adapters, callable, find, limitRate, pagesOf, RUNTIMES, table } from '../platform';

const SNAPSHOT_LIFE_MS = 3 * 24 * 60 * 60_000;

/** The first forecast of a day is the one that the next day's is compared with. */
async function keepSnapshot(id: string, read: () => Weather[] | Promise<Weather[]>) {
  if (await find(forecastSnapshots, id)) return;
  const snapshot = { id, days: await read(), expiresAt: Date.now() + SNAPSHOT_LIFE_MS };
  await table(forecastSnapshots).doc(id).set(snapshot);
}

export const forecast = callable(forecastCall, RUNTIMES.light, async (place, { profile }) => {
  if (!adapters.forecaster) return null;
  await limitRate(profile.id, 'forecast');
  const today = dayIn(profile.timeZone, Date.now());
  const [days, yesterdays] = await Promise.all([
    adapters.forecaster.daily(place, today),
    find(forecastSnapshots, snapshotIdFor(place, shiftDay(today, -1))),
  ]);
  await keepSnapshot(snapshotIdFor(place, today), () => days);
  return days.map(day => ({
    ...day,
    expectedMaxC: yesterdays?.days.find(({ date }) => date === day.date)?.maxC ?? null,
  }));
});

/** Twice a day, so that no zone misses a date when its clocks change. */
export const snapshotForecasts = onSchedule(
  { ...RUNTIMES.scheduled, timeoutSeconds: 1800, schedule: 'every 12 hours' },
  async () => {
    const { forecaster } = adapters;
    if (!forecaster) return;
    const taken = new Set<string>();
    for await (const page of pagesOf(table(profiles).orderBy('city.lat'))) {
      const snapshots = page.map(async ({ city, timeZone }) => {
        const today = dayIn(timeZone, Date.now());
        const id = city && snapshotIdFor(city, today);
        if (!id || taken.has(id)) return;
        taken.add(id);
        await keepSnapshot(id, () => forecaster.daily(city, today)).catch(logger.error);
      });
      await Promise.all(snapshots);
    }
  },
);
