import { useBatches } from '@/queries/batches';
import { useTryOns } from '@/queries/tryOns';

/** The latest ready batch, unless all its results have since been decided in Looks. */
export function useAwaitingReview() {
  const tryOns = useTryOns().data;
  return useBatches().data?.find(
    ({ id, status, drawn }) =>
      status === 'ready' &&
      (drawn === 0 || tryOns?.some(tryOn => tryOn.batchId === id && tryOn.status === 'done')),
  );
}
