import {
  analyseScanCall,
  confirmScanCall,
  discardScanCall,
  scanFolder,
  type ScanJob,
  scanJobs,
} from '@hemline/domain';
import { where } from 'firebase/firestore';
import { call } from '../services/firebase/call';
import { forgetPictures } from '../services/media/offlineCopy';
import { type Outgoing, type Transfer, upload } from '../services/media/upload';
import { currentProfileId } from './cache/account';
import { amendLive, liveList, newestFirst, useLive } from './cache/live';

const OPEN: ScanJob['status'][] = ['analysing', 'review', 'failed'];

const liveScans = liveList(scanJobs, newestFirst, where('status', 'in', OPEN));

/** The newest scan that still needs the owner's attention; null where none does. */
export function useOpenScan() {
  return useLive(liveScans, scans => scans[0] ?? null);
}

/** The transfer's id becomes the scan's. */
export async function startScan(video: Outgoing, transfer: Transfer): Promise<void> {
  const job = await call(analyseScanCall, { scanId: await upload('scanVideo', video, transfer) });
  // A snapshot that came first is newer than this.
  amendLive(liveScans, job.profileId, known =>
    known?.every(({ id }) => id !== job.id) ? [job, ...known] : known,
  );
}

async function forget(id: string): Promise<void> {
  const profileId = currentProfileId();
  amendLive(liveScans, profileId, known => known?.filter(scan => scan.id !== id));
  await forgetPictures(scanFolder({ profileId, id }));
}

export async function confirmScan(scanId: string, pieceIds: string[]): Promise<void> {
  await call(confirmScanCall, { scanId, pieceIds });
  await forget(scanId);
}

export async function discardScan(scanId: string): Promise<void> {
  await call(discardScanCall, { scanId });
  await forget(scanId);
}
