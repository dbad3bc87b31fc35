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
import {
  adapters,
  callable,
  find,
  firestore,
  limitRate,
  pagesOf,
  RUNTIMES,
  table,
} from '../platform';

const SNAPSHOT_LIFE_MS = 3 * 24 * 60 * 60_000;

type ForecastReaders = Map<string, () => Promise<Weather[]>>;

/**
 * Stores a snapshot under each id that has none: the first forecast of a day is the one that the
 * next day's is compared with. A reader that fails is logged, and does not stop the others.
 */
async function storeMissingSnapshots(readers: ForecastReaders): Promise<void> {
  if (readers.size === 0) return;
  const snapshots = table(forecastSnapshots);
  const references = [...readers.keys()].map(id => snapshots.doc(id));
  const stored = await firestore.getAll(...references, { fieldMask: [] });
  const missing = [...readers].filter((_, index) => !stored[index]?.exists);
  if (missing.length === 0) return;

  const expiresAt = Date.now() + SNAPSHOT_LIFE_MS;
  const batch = firestore.batch();
  await Promise.all(
    missing.map(([id, read]) =>
      read().then(days => batch.set(snapshots.doc(id), { id, days, expiresAt }), logger.error),
    ),
  );
  await batch.commit();
}

export const forecast = callable(forecastCall, RUNTIMES.light, async (place, { profile }) => {
  if (!adapters.forecaster) return null;
  await limitRate(profile.id, 'forecast');
  const today = dayIn(profile.timeZone, Date.now());
  const [days, yesterdays] = await Promise.all([
    adapters.forecaster.daily(place, today),
    find(forecastSnapshots, snapshotIdFor(place, shiftDay(today, -1))),
  ]);
  await storeMissingSnapshots(
    new Map([[snapshotIdFor(place, today), () => Promise.resolve(days)]]),
  );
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
    for await (const page of pagesOf(table(profiles).orderBy('city.lat'))) {
      const readers: ForecastReaders = new Map();
      for (const { city, timeZone } of page) {
        const today = dayIn(timeZone, Date.now());
        if (city) readers.set(snapshotIdFor(city, today), () => forecaster.daily(city, today));
      }
      await storeMissingSnapshots(readers).catch(logger.error);
    }
  },
);
