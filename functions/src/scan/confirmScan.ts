import {
  confirmScanCall,
  type DetectedPiece,
  FREE_SCAN_PIECES,
  Refusal,
  scanAllowance,
  type ScanJob,
  scanJobs,
} from '@hemline/domain';
import { findAdded, requireRoom, storeGarment } from '../garment/addGarment';
import { callable, requireOwn, requireProfile, RUNTIMES, transact, update } from '../platform';
import { erasePieces } from './lifetime';
import { takeUp } from './pieces';

/** The choice is recorded before any piece is added, so the cap holds across retries. */
function recordChoice(profileId: string, scanId: string, pieceIds: string[]): Promise<ScanJob> {
  return transact(async transaction => {
    const profile = await requireProfile(profileId, transaction);
    const job = await requireOwn(scanJobs, profileId, scanId, transaction);
    const chosenIds = [...new Set([...job.chosenIds, ...pieceIds])];
    const further = chosenIds.length - job.chosenIds.length;
    if (further === 0) return job;

    if (chosenIds.length > scanAllowance(profile, Date.now())) {
      throw new Refusal('scan_cap', `A free account adds ${FREE_SCAN_PIECES} pieces of a scan.`);
    }
    const onOffer = new Set(job.status === 'review' ? job.detected.map(({ id }) => id) : []);
    if (!pieceIds.every(id => onOffer.has(id))) {
      throw new Refusal('not_found', 'The scan has no such piece to review.');
    }
    await requireRoom(profileId, further);
    update(transaction, scanJobs, scanId, { chosenIds });
    return { ...job, chosenIds };
  });
}

async function addPiece(job: ScanJob, piece: DetectedPiece): Promise<void> {
  const { id, needsFrontPhoto } = piece;
  const given = { id, needsFrontPhoto, profileId: job.profileId, source: 'scan' } as const;
  if (await findAdded(given)) return;
  try {
    const read = await takeUp(job, piece);
    // The cut-out stands in for the original, so that nothing else of the video is kept.
    await storeGarment(given, read, await read.encodeCutout());
  } catch (error) {
    // A parallel confirmation may have added the piece and deleted the scan's files.
    if (!(await findAdded(given))) throw error;
  }
}

/** False where a parallel confirmation has chosen more, and so will be the one to finish. */
function finish({ id, profileId, chosenIds }: ScanJob): Promise<boolean> {
  return transact(async transaction => {
    const current = await requireOwn(scanJobs, profileId, id, transaction);
    const isLast = current.chosenIds.length === chosenIds.length;
    if (isLast) update(transaction, scanJobs, id, { status: 'done' });
    return isLast;
  });
}

export const confirmScan = callable(
  confirmScanCall,
  RUNTIMES.transfer,
  async ({ scanId, pieceIds }, { profile }) => {
    const job = await recordChoice(profile.id, scanId, pieceIds);
    if (job.status === 'review') {
      const chosen = job.detected.filter(({ id }) => job.chosenIds.includes(id));
      await Promise.all(chosen.map(piece => addPiece(job, piece)));
    }
    if (await finish(job)) await erasePieces(job);
    return null;
  },
);
