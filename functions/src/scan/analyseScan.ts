import {
  analyseScanCall,
  Refusal,
  SCAN_DEADLINE_MINUTES,
  type ScanJob,
  scanJobs,
  uploadFolder,
} from '@hemline/domain';
import { requireRoom } from '../garment/addGarment';
import { holdUpload, releaseUpload, requireUpload } from '../media/uploads';
import {
  callable,
  enqueue,
  find,
  limitRate,
  requireProfile,
  RUNTIMES,
  table,
  transact,
} from '../platform';
import { endAnalysis, videoOf } from './lifetime';
import { SCAN_QUEUE } from './worker';

async function admit(id: string, profileId: string): Promise<ScanJob> {
  await Promise.all([limitRate(profileId, 'scan'), requireRoom(profileId)]);
  return transact(async transaction => {
    await requireProfile(profileId, transaction);
    const known = await find(scanJobs, id, transaction);
    if (known?.profileId === profileId) return known;
    if (known) throw new Refusal('invalid_request', 'That scan id is taken.');

    const video = await requireUpload(videoOf({ id, profileId }), 'scanVideo', transaction);
    const createdAt = Date.now();
    const job: ScanJob = {
      id,
      profileId,
      videoPath: uploadFolder(video),
      status: 'analysing',
      failure: null,
      expected: null,
      detected: [],
      chosenIds: [],
      createdAt,
      expiresAt: createdAt + SCAN_DEADLINE_MINUTES * 60_000,
    };
    holdUpload(transaction, video, id, job.expiresAt);
    transaction.create(table(scanJobs).doc(id), job);
    return job;
  });
}

/** Starts the analysis. The app then watches the scan's document. */
export const analyseScan = callable(
  analyseScanCall,
  RUNTIMES.light,
  async ({ scanId: id }, { profile: { id: profileId } }) => {
    let job: ScanJob | undefined;
    try {
      job = await admit(id, profileId);
      if (job.status === 'analysing') await enqueue(SCAN_QUEUE, id, { scanId: id });
      return job;
    } catch (error) {
      await (job ? endAnalysis(job, 'scan_failed') : releaseUpload(videoOf({ id, profileId })));
      throw error;
    }
  },
);
