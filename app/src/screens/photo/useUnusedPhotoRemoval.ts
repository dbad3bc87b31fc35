import { useEffect } from 'react';
import { useTryOns } from '@/queries/tryOns';
import { useDeviceRecord } from '@/stores/deviceRecord';
import { deleteEarlierPhoto } from '@/stores/referencePhoto';

/** A replaced photo stays on the phone only while a Look was made from it. */
export function useUnusedPhotoRemoval(): void {
  const { earlierPhotoIds } = useDeviceRecord();
  const { data, isFetchedAfterMount, isSuccess } = useTryOns();
  // The cached list may lack a Look, so only the server's word deletes anything.
  const tryOns = isFetchedAfterMount && isSuccess ? data : undefined;

  useEffect(() => {
    const unused = earlierPhotoIds.find(id => tryOns?.every(({ photoId }) => photoId !== id));
    if (unused) void deleteEarlierPhoto(unused);
  }, [earlierPhotoIds, tryOns]);
}
