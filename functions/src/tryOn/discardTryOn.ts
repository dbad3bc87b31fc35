import { discardTryOnCall, Refusal, type TryOn, tryOnFolder, tryOns } from '@hemline/domain';
import { adapters, callable, requireOwn, RUNTIMES, table, transact, update } from '../platform';

/** The record stays until it expires, so that a replay of its request is still known. */
export async function erasePictures(tryOn: TryOn): Promise<void> {
  await adapters.mediaStore.deleteFolder(tryOnFolder(tryOn));
  await table(tryOns).doc(tryOn.id).update({ results: [], resultUrl: null });
}

export const discardTryOn = callable(
  discardTryOnCall,
  RUNTIMES.light,
  async ({ tryOnId }, { profile }) => {
    const discarded = await transact(async transaction => {
      const tryOn = await requireOwn(tryOns, profile.id, tryOnId, transaction);
      if (tryOn.status === 'queued' || tryOn.status === 'rendering') {
        throw new Refusal('invalid_request', 'The try-on has no result yet.');
      }
      update(transaction, tryOns, tryOnId, { status: 'discarded' });
      return tryOn;
    });
    await erasePictures(discarded);
    return null;
  },
);
