import {
  analyseGarmentCall,
  type Corrections,
  deleteGarmentCall,
  type Garment,
  garmentDeletions,
  type GarmentDetails,
  garmentDetailsSchema,
  garmentFolder,
  garments,
  needsRereading,
  previewGarmentCall,
  replaceGarmentPhotoCall,
  rereadGarmentCall,
} from '@hemline/domain';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { call } from '../services/firebase/call';
import { changeDocument } from '../services/firebase/documents';
import { forgetPictures } from '../services/media/offlineCopy';
import { type Outgoing, upload } from '../services/media/upload';
import { amendLive, newestFirst, useLive } from './cache/live';
import { createSyncedList, useSyncProgress } from './cache/syncedList';

const liveGarments = createSyncedList(garments, garmentDeletions, newestFirst);

export function useGarments() {
  return useLive(liveGarments);
}

export function useGarmentSyncProgress() {
  return useSyncProgress(liveGarments);
}

/** The data is null where the garment has been deleted. */
export function useGarment(id: string) {
  return useLive(liveGarments, all => all.find(garment => garment.id === id) ?? null);
}

/** Puts a garment on screen without waiting for its snapshot. */
export function show(garment: Garment): Garment {
  amendLive(liveGarments, garment.profileId, known => {
    const isThis = ({ id }: Garment) => id === garment.id;
    // A snapshot that came first is at least as new, and will not be sent again.
    if (!known || (known.find(isThis)?.updatedAt ?? 0) > garment.updatedAt) return known;
    return [garment, ...known.filter(other => !isThis(other))].sort(newestFirst);
  });
  return garment;
}

/** `id` is a new UUID, kept for any retry so that the garment is added once. */
export async function addGarment(id: string, photo: Outgoing): Promise<Garment> {
  const uploadId = await upload('garmentPhoto', photo);
  return show(await call(analyseGarmentCall, { garmentId: id, uploadId }));
}

export async function replaceGarmentPhoto(id: string, photo: Outgoing): Promise<Garment> {
  const uploadId = await upload('garmentPhoto', photo);
  return show(await call(replaceGarmentPhotoCall, { garmentId: id, uploadId }));
}

async function reread(garment: Garment, corrections: Corrections | null): Promise<Garment> {
  return show(await call(rereadGarmentCall, { garmentId: garment.id, corrections }));
}

/** The server will not try a garment on while its shape is that of another category. */
export async function rereadIfChanged(garment: Garment): Promise<void> {
  if (needsRereading(garment)) await reread(garment, null);
}

export function useUpdateGarment() {
  return useMutation({
    mutationFn: async (edit: { garment: Garment; changes: Partial<GarmentDetails> }) => {
      const changes = garmentDetailsSchema.partial().parse(edit.changes);
      await changeDocument(garments, edit.garment.id, changes);
      const edited = show({ ...edit.garment, ...changes });
      // Only a head start: a try-on asks again, and shows the failure if there is one.
      rereadIfChanged(edited).catch(() => undefined);
    },
  });
}

/** The cut-out that a turn or another worn piece would give. It is free and saves nothing. */
export function useCutoutPreview(garment: Garment, { quarterTurns, wornPiece }: Corrections) {
  const request = { garmentId: garment.id, corrections: { quarterTurns, wornPiece } };
  return useQuery({
    queryKey: ['cutoutPreview', request, garment.subtype],
    queryFn: () => call(previewGarmentCall, request),
    placeholderData: keepPreviousData,
    networkMode: 'always',
    staleTime: Infinity,
  });
}

export function useCorrectGarment() {
  return useMutation({
    mutationFn: ({ garment, corrections }: { garment: Garment; corrections: Corrections }) =>
      reread(garment, corrections),
  });
}

export function useDeleteGarment() {
  return useMutation({
    mutationFn: async (garment: Garment) => {
      await call(deleteGarmentCall, { garmentId: garment.id });
      amendLive(liveGarments, garment.profileId, all => all?.filter(({ id }) => id !== garment.id));
      await forgetPictures(garmentFolder(garment));
    },
  });
}
