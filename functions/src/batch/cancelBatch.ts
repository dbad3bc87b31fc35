import {
  type Batch,
  batches,
  batchIdFor,
  cancelBatchCall,
  Refusal,
  takesChanges,
} from '@hemline/domain';
import { releaseUpload } from '../media/uploads';
import { callable, find, findAll, ownedBy, RUNTIMES, table, transact, update } from '../platform';

/** Narrows the queue that still takes changes. One that is left empty goes, with its photo. */
export async function trimQueue(profileId: string, keep: (batch: Batch) => string[]) {
  const emptied = await transact(async transaction => {
    const open = ownedBy(batches, profileId).where('status', '==', 'open');
    const batch = (await findAll(open, transaction)).find(each => takesChanges(each, Date.now()));
    if (!batch) return null;
    const itemIds = keep(batch);
    if (itemIds.length > 0) {
      update(transaction, batches, batch.id, { itemIds });
      return null;
    }
    transaction.delete(table(batches).doc(batch.id));
    return batch;
  });
  if (emptied) await releaseUpload(emptied, emptied.id);
}

export const cancelBatch = callable(
  cancelBatchCall,
  RUNTIMES.light,
  async ({ night }, { profile }) => {
    await trimQueue(profile.id, batch => (batch.night === night ? [] : batch.itemIds));
    if (await find(batches, batchIdFor(profile.id, night))) {
      throw new Refusal('batch_closed', 'The batch has been submitted.');
    }
    return null;
  },
);
