import {
  adTickets,
  batches,
  type Collection,
  forecastSnapshots,
  profiles,
  rateWindows,
  scanJobs,
  tryOnFolder,
  tryOns,
  uploads,
} from '@hemline/domain';
import type { Query } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { eraseAccount } from '../account/deleteAccount';
import { advanceBatch } from '../batch/nightBatch';
import { eraseUpload } from '../media/uploads';
import { adapters, deleteAll, forEachOf, RUNTIMES, table } from '../platform';
import { expireScan } from '../scan/lifetime';
import { erasePictures } from '../tryOn/discardTryOn';
import { endTryOn } from '../tryOn/progress';

function chore<Doc>(due: (now: number) => Query<Doc>, tidy: (document: Doc) => Promise<unknown>) {
  return () => forEachOf(due(Date.now()), tidy);
}

/** For documents that have no files. */
function deleteExpired<Doc extends { expiresAt: number }>(collection: Collection<Doc>) {
  return () => deleteAll(table(collection).where('expiresAt', '<=', Date.now()));
}

const CHORES = [
  chore(now => table(uploads).where('expiresAt', '<=', now), eraseUpload),
  chore(now => table(scanJobs).where('expiresAt', '<=', now), expireScan),
  chore(
    now => table(tryOns).where('deadlineAt', '<=', now),
    tryOn => endTryOn(tryOn, 'render_timed_out'),
  ),
  chore(
    () => table(tryOns).where('status', '==', 'discarded').where('resultUrl', '!=', null),
    erasePictures,
  ),
  chore(
    now =>
      table(tryOns)
        .where('status', 'in', ['done', 'failed', 'discarded'])
        .where('expiresAt', '<=', now),
    async tryOn => {
      await adapters.mediaStore.deleteFolder(tryOnFolder(tryOn));
      await table(tryOns).doc(tryOn.id).delete();
    },
  ),
  chore(
    now => table(batches).where('readyAt', '==', null).where('deadlineAt', '<=', now),
    advanceBatch,
  ),
  chore(() => table(profiles).where('closing', '==', true), eraseAccount),
  deleteExpired(adTickets),
  deleteExpired(batches),
  deleteExpired(forecastSnapshots),
  deleteExpired(rateWindows),
];

/** Finishes whatever a crash or a closed app left behind. */
export const sweep = onSchedule(
  { ...RUNTIMES.scheduled, schedule: 'every 5 minutes' },
  async () => {
    for (const run of CHORES) await run().catch(logger.error);
  },
);
