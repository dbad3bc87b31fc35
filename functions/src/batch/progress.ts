import { type Batch, batches, tryOns } from '@hemline/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { type Changes, find, findAll, table, transact, update } from '../platform';

export function tryOnsOf(batchId: string, transaction?: Transaction) {
  return findAll(table(tryOns).where('batchId', '==', batchId), transaction);
}

/** Changes a batch only from the given statuses, so that a step that runs twice counts once. */
export function moveBatch(id: string, from: Batch['status'][], changes: Changes<Batch>) {
  return transact(async transaction => {
    const batch = await find(batches, id, transaction);
    if (batch && from.includes(batch.status)) update(transaction, batches, id, changes);
  });
}

/** Makes a submitted batch ready once the work on all its try-ons has ended. */
export async function settleBatch(id: string): Promise<void> {
  const all = await tryOnsOf(id);
  if (all.some(({ deadlineAt }) => deadlineAt !== null)) return;
  await moveBatch(id, ['submitted', 'rendering'], {
    status: 'ready',
    drawn: all.filter(({ failure }) => failure === null).length,
    dueAt: null,
    readyAt: Date.now(),
  });
}
