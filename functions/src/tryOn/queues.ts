import { idSchema, type TryOn } from '@hemline/domain';
import { z } from 'zod';
import { enqueue, RUNTIMES } from '../platform';

const job = z.object({ tryOnId: idSchema });

export const STANDARD_QUEUE = { name: 'renderStandard', job, runtime: RUNTIMES.render };
export const PRIORITY_QUEUE = { name: 'renderPriority', job, runtime: RUNTIMES.priorityRender };

export function enqueueTryOn({ id, quality }: TryOn): Promise<void> {
  return enqueue(quality === 'hd' ? PRIORITY_QUEUE : STANDARD_QUEUE, id, { tryOnId: id });
}
