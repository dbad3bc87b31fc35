import { skipToken, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { currentProfileId } from '@/queries/cache/account';
import { useSession } from '@/queries/session';
import { Failure } from '@/services/failure';
import { readFile } from '@/services/pictures/files';
import type { PreparedPicture } from '@/services/pictures/prepare';
// Never the media store that settings name, which might be somewhere other than this phone.
import { deviceStore } from '../../adapters/deviceStore';
import { changeDeviceRecord, eraseDeviceRecord, useDeviceRecord } from './deviceRecord';

/** A PNG's id includes its extension, and a JPEG's does not. */
export const getPhotoFileName = (id: string) => (id.endsWith('.png') ? id : `${id}.jpg`);

const folderOf = (profileId: string) => `reference/${profileId}`;
const pathOf = (profileId: string, id: string) => `${folderOf(profileId)}/${getPhotoFileName(id)}`;

/** Undefined while it is looked for, and null where the photo is not on this phone. */
export function usePhotoUri(id: string | undefined): string | null | undefined {
  const { account } = useSession();
  const path = account && id ? pathOf(account.profileId, id) : null;
  return useQuery({
    queryKey: ['referencePhoto', path],
    queryFn: path ? () => deviceStore.getUrl(path) : skipToken,
    networkMode: 'always',
    staleTime: Infinity,
  }).data;
}

/** The photo that try-ons are drawn on, or null until there is one. */
export function useReferencePhoto() {
  const { photo } = useDeviceRecord();
  const uri = usePhotoUri(photo?.id);
  return photo && uri !== null ? { ...photo, uri } : null;
}

export async function readReferencePhoto(id: string): Promise<Uint8Array<ArrayBuffer>> {
  const uri = await deviceStore.getUrl(pathOf(currentProfileId(), id));
  if (!uri) throw new Failure('not_found');
  return readFile(uri);
}

export async function saveReferencePhoto({ bytes, format }: PreparedPicture): Promise<void> {
  const profileId = currentProfileId();
  const id = format === 'png' ? `${randomUUID()}.png` : randomUUID();
  await deviceStore.put(pathOf(profileId, id), bytes);
  changeDeviceRecord(profileId, ({ photo, earlierPhotoIds }) => ({
    photo: { id, capturedAt: Date.now() },
    earlierPhotoIds: photo ? [...earlierPhotoIds, photo.id] : earlierPhotoIds,
  }));
}

export async function deleteEarlierPhoto(id: string): Promise<void> {
  const profileId = currentProfileId();
  await deviceStore.delete(pathOf(profileId, id));
  changeDeviceRecord(profileId, ({ earlierPhotoIds }) => ({
    earlierPhotoIds: earlierPhotoIds.filter(earlier => earlier !== id),
  }));
}

export async function eraseReferencePhotos(profileId: string): Promise<void> {
  eraseDeviceRecord(profileId);
  await deviceStore.deleteFolder(folderOf(profileId));
}
