import { type Batch, batches } from '@hemline/domain';
import type { Admin } from './admin';

const HOURS = ['submitAt', 'startAt', 'deadlineAt'] as const;

/** Brings batches' timetables forward so that one of their hours is now, and runs the schedule. */
export async function runNight(
  admin: Admin,
  due: Batch[],
  until: (typeof HOURS)[number] = 'startAt',
) {
  const now = Date.now();
  const passed = HOURS.slice(0, HOURS.indexOf(until) + 1).map(hour => [hour, now] as const);
  const changes = { ...Object.fromEntries(passed), dueAt: now };
  await Promise.all(due.map(({ id }) => admin.update(batches, id, changes)));
  await admin.runSchedule('nightBatch');
}
