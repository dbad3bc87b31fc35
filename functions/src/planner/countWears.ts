import { garments, planEntries, wearOf } from '@hemline/domain';
import { onDocumentWritten } from 'firebase-functions/v2/firestore';
import { find, findAll, ownedBy, RUNTIMES, transact, update } from '../platform';

/** Counts from the entries themselves, because triggers may come twice and in any order. */
function recount(profileId: string, garmentId: string): Promise<void> {
  return transact(async transaction => {
    const garment = await find(garments, garmentId, transaction);
    if (garment?.profileId !== profileId) return;
    const wearings = ownedBy(planEntries, profileId).where(
      'wornItemIds',
      'array-contains',
      garmentId,
    );
    update(
      transaction,
      garments,
      garmentId,
      wearOf(garmentId, await findAll(wearings, transaction)),
    );
  });
}

export const countWears = onDocumentWritten(
  { ...RUNTIMES.light, document: `${planEntries.name}/{id}`, retry: true },
  async ({ data }) => {
    const states = [data?.before.data(), data?.after.data()];
    const entries = states.flatMap(stored => (stored?.worn ? planEntries.read(stored) : []));
    const owners = new Map(
      entries.flatMap(({ profileId, wornItemIds }) =>
        wornItemIds.map(id => [id, profileId] as const),
      ),
    );
    await Promise.all([...owners].map(([garmentId, profileId]) => recount(profileId, garmentId)));
  },
);
