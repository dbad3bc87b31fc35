import { batches, batchIdFor, Refusal, reviewBatchCall, tryOns } from '@hemline/domain';
import { callable, requireOwn, RUNTIMES, transact, update } from '../platform';
import { erasePictures } from '../tryOn/discardTryOn';
import { tryOnsOf } from './progress';

export const reviewBatch = callable(
  reviewBatchCall,
  RUNTIMES.light,
  async ({ night, decisions }, { profile }) => {
    const batchId = batchIdFor(profile.id, night);
    const discarded = await transact(async transaction => {
      const batch = await requireOwn(batches, profile.id, batchId, transaction);
      const all = await tryOnsOf(batchId, transaction);
      if (!Object.keys(decisions).every(id => all.some(tryOn => tryOn.id === id))) {
        throw new Refusal('not_found', 'The batch has no such try-on.');
      }

      const results = all.filter(({ status }) => status === 'done' || status === 'kept');
      const decided = results.map(tryOn => ({
        ...tryOn,
        status: decisions[tryOn.id] ?? tryOn.status,
      }));
      for (const { id, status } of decided) update(transaction, tryOns, id, { status });
      if (batch.status === 'ready' && decided.every(({ status }) => status !== 'done')) {
        update(transaction, batches, batchId, { status: 'reviewed' });
      }
      return decided.filter(({ status }) => status === 'discarded');
    });
    await Promise.all(discarded.map(erasePictures));
    return null;
  },
);
