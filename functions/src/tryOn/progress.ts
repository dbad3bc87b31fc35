import {
  type RefusalCode,
  TRY_ON_COST,
  type TryOn,
  tryOnFolder,
  type TryOnResult,
  tryOns,
} from '@hemline/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { changeCredits } from '../credits/ledger';
import { releaseUpload } from '../media/uploads';
import { adapters, type Changes, find, findOpenProfile, transact, update } from '../platform';

/** Null once the work has ended, or its account is being deleted. */
async function findRunning({ id, profileId }: TryOn, transaction: Transaction) {
  const [tryOn, profile] = await Promise.all([
    find(tryOns, id, transaction),
    findOpenProfile(profileId, transaction),
  ]);
  return tryOn && tryOn.deadlineAt !== null && profile ? { tryOn, profile } : null;
}

/** Changes a try-on that is still wanted. False tells the worker to stop. */
export function advance(known: TryOn, change: (tryOn: TryOn) => Changes<TryOn>): Promise<boolean> {
  return transact(async transaction => {
    const running = await findRunning(known, transaction);
    if (!running || running.tryOn.status === 'discarded') return false;
    update(transaction, tryOns, known.id, change(running.tryOn));
    return true;
  });
}

/** The first result makes a try-on done. A size that was delivered before stays as it is. */
export function withResult({ results }: TryOn, result: TryOnResult): Changes<TryOn> {
  if (results.length > 0) {
    const isNew = results.every(({ size }) => size !== result.size);
    return { results: isNew ? [...results, result] : results };
  }
  return {
    status: 'done',
    results: [result],
    resultUrl: result.path,
    fit: result.fits.find(fit => fit !== null)?.fit ?? null,
    finishedAt: Date.now(),
  };
}

/**
 * Ends the work on a try-on and lets go of its photo, once however often it is called. With no
 * picture delivered it fails for `cause`, and is refunded.
 */
export async function endTryOn(known: TryOn, cause: RefusalCode): Promise<void> {
  await releaseUpload(known, known.id);
  const failed = await transact(async transaction => {
    const running = await findRunning(known, transaction);
    if (!running) return false;
    const { id, status, sizes, results, creditCharged } = running.tryOn;
    const ended = { stage: null, deadlineAt: null };
    if (status !== 'queued' && status !== 'rendering') {
      const drawn = sizes.filter(size => results.some(result => result.size === size));
      update(transaction, tryOns, id, { ...ended, sizes: drawn });
      return false;
    }
    const finishedAt = Date.now();
    update(transaction, tryOns, id, { ...ended, status: 'failed', failure: cause, finishedAt });
    if (creditCharged) {
      changeCredits(transaction, running.profile, {
        delta: TRY_ON_COST,
        reason: 'refund',
        ref: id,
      });
    }
    return true;
  });
  if (failed) await adapters.mediaStore.deleteFolder(tryOnFolder(known));
}
