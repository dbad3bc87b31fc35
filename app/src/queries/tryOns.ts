import {
  discardTryOnCall,
  type Garment,
  submitTryOnCall,
  type TryOn,
  tryOnFolder,
  tryOns,
} from '@hemline/domain';
import { useMutation } from '@tanstack/react-query';
import { where } from 'firebase/firestore';
import { call } from '../services/firebase/call';
import { changeDocument } from '../services/firebase/documents';
import { forgetPictures } from '../services/media/offlineCopy';
import { type Outgoing, upload } from '../services/media/upload';
import { amendLive, liveList, newestFirst, useLive } from './cache/live';
import { rereadIfChanged } from './garments';

const SHOWN: TryOn['status'][] = ['queued', 'rendering', 'done', 'failed', 'kept'];

const liveTryOns = liveList(tryOns, newestFirst, where('status', 'in', SHOWN));

/** Every try-on that has not been discarded. */
export function useTryOns() {
  return useLive(liveTryOns);
}

/** The data is null before the try-on is submitted and after it is discarded. */
export function useTryOn(id: string) {
  return useLive(liveTryOns, all => all.find(tryOn => tryOn.id === id) ?? null);
}

interface Submission extends Outgoing {
  /** A new UUID, kept for any retry so that it is charged once. It becomes the try-on's id. */
  id: string;
  garments: Garment[];
  photoId: string;
}

export function useSubmitTryOn() {
  return useMutation({
    mutationFn: async ({ id, garments, photoId, ...photo }: Submission) => {
      await Promise.all(garments.map(rereadIfChanged));
      const submitted = await call(submitTryOnCall, {
        requestId: id,
        garmentIds: garments.map(garment => garment.id),
        uploadId: await upload('referencePhoto', photo),
        photoId,
      });
      // A snapshot that came first is newer than this.
      amendLive(liveTryOns, submitted.profileId, known =>
        known?.every(tryOn => tryOn.id !== id) ? [submitted, ...known] : known,
      );
      return submitted;
    },
  });
}

export function useKeepTryOn() {
  return useMutation({
    mutationFn: ({ id }: TryOn) => changeDocument(tryOns, id, { status: 'kept' }),
  });
}

export function useDiscardTryOn() {
  return useMutation({
    mutationFn: async (tryOn: TryOn) => {
      await call(discardTryOnCall, { tryOnId: tryOn.id });
      amendLive(liveTryOns, tryOn.profileId, all => all?.filter(({ id }) => id !== tryOn.id));
      await forgetPictures(tryOnFolder(tryOn));
    },
  });
}
