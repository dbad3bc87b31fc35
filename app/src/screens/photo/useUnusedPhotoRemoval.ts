import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useBatches } from '@/queries/batches';
import { useTryOns } from '@/queries/tryOns';
import { useDeviceRecord } from '@/stores/deviceRecord';
import { deleteEarlierPhoto } from '@/stores/referencePhoto';

/** A cached list may lack a Look, so only the server's word deletes anything. */
function fromServer<Data>({ data, isFetchedAfterMount, isSuccess }: UseQueryResult<Data>) {
  return isFetchedAfterMount && isSuccess ? data : undefined;
}

/** A replaced photo stays on the phone only while a Look or a waiting batch is made from it. */
export function useUnusedPhotoRemoval(): void {
  const { earlierPhotoIds } = useDeviceRecord();
  const tryOns = fromServer(useTryOns());
  const batches = fromServer(useBatches());

  useEffect(() => {
    if (!tryOns || !batches) return;
    const users = [...tryOns, ...batches.filter(({ readyAt }) => readyAt === null)];
    const unused = earlierPhotoIds.find(id => users.every(({ photoId }) => photoId !== id));
    if (unused) void deleteEarlierPhoto(unused);
  }, [earlierPhotoIds, tryOns, batches]);
}
