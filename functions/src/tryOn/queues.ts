import { idSchema, type TryOn } from '@hemline/domain';
import { z } from 'zod';
import { enqueue, RUNTIMES } from '../platform';

const job = z.object({ tryOnId: idSchema });

export const STANDARD_QUEUE = { name: 'renderStandard', job, runtime: RUNTIMES.render };
export const PRIORITY_QUEUE = { name: 'renderPriority', job, runtime: RUNTIMES.priorityRender };

/** One zone's 01:00 is another's afternoon, where nobody should wait behind the batches. */
export const NIGHT_QUEUE = { name: 'renderNight', job, runtime: RUNTIMES.render };

export function enqueueTryOn({ id, quality, batchId }: TryOn): Promise<void> {
  const byDay = quality === 'hd' ? PRIORITY_QUEUE : STANDARD_QUEUE;
  return enqueue(batchId ? NIGHT_QUEUE : byDay, id, { tryOnId: id });
}
