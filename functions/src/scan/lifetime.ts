import {
  type RefusalCode,
  SCAN_REVIEW_DAYS,
  scanFolder,
  type ScanJob,
  scanJobs,
} from '@hemline/domain';
import { eraseUpload } from '../media/uploads';
import {
  adapters,
  type Changes,
  find,
  findOpenProfile,
  table,
  transact,
  update,
} from '../platform';

type ScanKey = Pick<ScanJob, 'id' | 'profileId'>;

export const videoOf = ({ id, profileId }: ScanKey) => ({ profileId, uploadId: id });

export const erasePieces = (job: ScanKey) => adapters.mediaStore.deleteFolder(scanFolder(job));

/** Changes a scan that is still being analysed, and gives its status before that, if it has one. */
export function advance({ id, profileId }: ScanKey, changes: Changes<ScanJob>) {
  return transact(async transaction => {
    const [job, profile] = await Promise.all([
      find(scanJobs, id, transaction),
      findOpenProfile(profileId, transaction),
    ]);
    const status = profile && job?.status;
    if (status === 'analysing') update(transaction, scanJobs, id, changes);
    return status;
  });
}

/** The video goes first, so that it is gone by the time that anyone sees the outcome. */
export async function endAnalysis(job: ScanKey, failure: RefusalCode | null): Promise<void> {
  await eraseUpload(videoOf(job));
  const before = await advance(job, {
    ...(failure ? { status: 'failed', failure, detected: [] } : { status: 'review' }),
    videoPath: null,
    expiresAt: Date.now() + SCAN_REVIEW_DAYS * 24 * 60 * 60_000,
  });
  const awaitsReview = before === 'review' || (before === 'analysing' && !failure);
  if (!awaitsReview) await erasePieces(job);
}

/** The files go first: the record is how the sweeper would find them. */
export async function eraseScan(key: ScanKey): Promise<void> {
  await Promise.all([eraseUpload(videoOf(key)), erasePieces(key)]);
  const job = await find(scanJobs, key.id);
  if (job?.profileId !== key.profileId) return;
  await table(scanJobs).doc(key.id).delete();
  // The worker may have stored its last piece in between.
  await erasePieces(key);
}

export function expireScan(job: ScanJob): Promise<void> {
  return job.status === 'analysing' ? endAnalysis(job, 'scan_failed') : eraseScan(job);
}
