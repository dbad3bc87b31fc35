import { type Batch, batches } from '@hemline/domain';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { releaseUpload } from '../media/uploads';
import { findOpenProfile, forEachOf, RUNTIMES, table } from '../platform';
import { endTryOn } from '../tryOn/progress';
import { enqueueTryOn } from '../tryOn/queues';
import { moveBatch, settleBatch, tryOnsOf } from './progress';
import { submitBatch } from './submit';

/** Takes a batch whose queue has closed as far as the hour allows. Every step can be repeated. */
export async function advanceBatch(batch: Batch): Promise<void> {
  const { id, status, startAt, deadlineAt } = batch;
  const owner = await findOpenProfile(batch.profileId);
  if (!owner) return;
  if (status === 'open') await submitBatch(batch, owner);
  // From here on each try-on holds the photo for itself.
  await releaseUpload(batch, id);

  const unfinished = (await tryOnsOf(id)).filter(tryOn => tryOn.deadlineAt !== null);
  const isOverdue = deadlineAt <= Date.now();
  if (isOverdue) {
    for (const tryOn of unfinished) await endTryOn(tryOn, 'render_timed_out');
  } else if (startAt <= Date.now()) {
    await Promise.all(unfinished.map(enqueueTryOn));
    await moveBatch(id, ['submitted'], { status: 'rendering', dueAt: deadlineAt });
  }
  // Before the deadline, the worker that ends the last unfinished try-on settles the batch.
  if (unfinished.length === 0 || isOverdue) await settleBatch(id);
}

/** On the quarter hours, since every time zone's 23:00 falls on one. */
export const nightBatch = onSchedule(
  { ...RUNTIMES.scheduled, timeoutSeconds: 840, schedule: '*/15 * * * *' },
  () => forEachOf(table(batches).where('dueAt', '<=', Date.now()), advanceBatch),
);
