import {
  forecastSnapshots,
  rateWindows,
  scanJobs,
  tryOnFolder,
  tryOns,
  uploads,
} from '@hemline/domain';
import type { Query } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { eraseUpload } from '../media/uploads';
import { adapters, pagesOf, RUNTIMES, table } from '../platform';
import { expireScan } from '../scan/lifetime';
import { erasePictures } from '../tryOn/discardTryOn';
import { endTryOn } from '../tryOn/progress';

/** One document that cannot be tidied does not stop the others. */
function chore<Doc>(due: (now: number) => Query<Doc>, tidy: (document: Doc) => Promise<unknown>) {
  return async () => {
    for await (const page of pagesOf(due(Date.now()))) {
      await Promise.all(page.map(document => tidy(document).catch(logger.error)));
    }
  };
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
    now => table(rateWindows).where('expiresAt', '<=', now),
    ({ id }) => table(rateWindows).doc(id).delete(),
  ),
  chore(
    now => table(forecastSnapshots).where('expiresAt', '<=', now),
    ({ id }) => table(forecastSnapshots).doc(id).delete(),
  ),
];

/** Finishes whatever a crash or a closed app left behind. */
export const sweep = onSchedule(
  { ...RUNTIMES.scheduled, schedule: 'every 5 minutes' },
  async () => {
    for (const run of CHORES) await run().catch(logger.error);
  },
);
