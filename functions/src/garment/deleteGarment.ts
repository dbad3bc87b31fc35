import {
  deleteGarmentCall,
  garmentCompanions,
  garmentDeletions,
  garmentFolder,
  garments,
} from '@hemline/domain';
import { trimQueue } from '../batch/cancelBatch';
import { takeOutOfOutfits } from '../outfit/takeOutOfOutfits';
import { adapters, callable, find, RUNTIMES, table, transact } from '../platform';

/** Succeeds where the caller has no such garment, so that a retry finishes what a crash began. */
export const deleteGarment = callable(
  deleteGarmentCall,
  RUNTIMES.light,
  async ({ garmentId: id }, { profile }) => {
    await transact(async transaction => {
      const garment = await find(garments, id, transaction);
      if (garment?.profileId !== profile.id) return;
      transaction.delete(table(garments).doc(id));
      transaction.delete(table(garmentCompanions).doc(id));
      const deletion = { id, profileId: profile.id, updatedAt: Date.now() };
      transaction.set(table(garmentDeletions).doc(id), deletion);
    });
    await takeOutOfOutfits(profile.id, id);
    await trimQueue(profile.id, ({ itemIds }) => itemIds.filter(queued => queued !== id));
    await adapters.mediaStore.deleteFolder(garmentFolder({ profileId: profile.id, id }));
    return null;
  },
);
