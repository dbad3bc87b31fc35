import {
  type Batch,
  batches,
  cancelBatchCall,
  type Decision,
  type Garment,
  queueBatchCall,
  reviewBatchCall,
  tryOnFolder,
} from '@hemline/domain';
import { useMutation } from '@tanstack/react-query';
import { call } from '../services/firebase/call';
import { forgetPictures } from '../services/media/offlineCopy';
import { type Outgoing, upload } from '../services/media/upload';
import { amendLive, liveList, useLive } from './cache/live';
import { rereadIfChanged } from './garments';

const latestFirst = (a: Batch, b: Batch) => b.night.localeCompare(a.night);
const liveBatches = liveList(batches, latestFirst);

const without = ({ id }: Batch, known: Batch[] = []) => known.filter(batch => batch.id !== id);

/** The latest night first. */
export function useBatches() {
  return useLive(liveBatches);
}

/** With a photo this confirms the queue. Without, it changes one that is confirmed. */
export async function queueBatch(pieces: Garment[], photo?: Outgoing & { photoId: string }) {
  await Promise.all(pieces.map(rereadIfChanged));
  const batch = await call(queueBatchCall, {
    itemIds: pieces.map(({ id }) => id),
    photo: photo
      ? { photoId: photo.photoId, uploadId: await upload('referencePhoto', photo) }
      : null,
  });
  amendLive(liveBatches, batch.profileId, known =>
    [batch, ...without(batch, known)].sort(latestFirst),
  );
  return batch;
}

export async function cancelBatch(batch: Batch): Promise<void> {
  await call(cancelBatchCall, { night: batch.night });
  amendLive(liveBatches, batch.profileId, known => without(batch, known));
}

export function useReviewBatch({ night, profileId }: Batch) {
  return useMutation({
    mutationFn: async (decisions: Record<string, Decision>) => {
      await call(reviewBatchCall, { night, decisions });
      const discarded = Object.keys(decisions).filter(id => decisions[id] === 'discarded');
      await Promise.all(discarded.map(id => forgetPictures(tryOnFolder({ profileId, id }))));
    },
  });
}
