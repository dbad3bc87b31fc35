import { mediaPath } from '@hemline/domain';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { currentProfileId } from '@/queries/cache/account';
import { addGarment } from '@/queries/garments';
import { Failure, failureOf } from '@/services/failure';
import { discardCopy, isCopyOnDisk, readFile } from '@/services/pictures/files';
import { type RawPicture, reencode, requireWithinLimits } from '@/services/pictures/prepare';
import { adapters } from '@/services/settings';
import { type Addition, changeDeviceRecord, useDeviceRecord } from './deviceRecord';

const NONE: Addition[] = [];

/** What is happening to a photo right now: being copied, or the share of it that has been sent. */
export const useActivity = create<Partial<Record<string, 'copying' | number>>>(() => ({}));

export const photoPathOf = (profileId: string, id: string) =>
  mediaPath(profileId, 'adding', `${id}.jpg`);

/** The photos on their way into the wardrobe, and the pieces that wait to be looked over. */
export function useAdditions(): Addition[] {
  return useDeviceRecord().additions ?? NONE;
}

function changeAll(profileId: string, change: (additions: Addition[]) => Addition[]): void {
  changeDeviceRecord(profileId, ({ additions = NONE }) => ({ additions: change(additions) }));
}

export function changeAddition(
  id: string,
  changes: Partial<Addition>,
  profileId = currentProfileId(),
) {
  changeAll(profileId, all => all.map(one => (one.id === id ? { ...one, ...changes } : one)));
}

function toFailedState(error: unknown): Partial<Addition> {
  const { kind, rate } = failureOf(error);
  return { status: 'failed', failure: kind, exceededRate: rate };
}

async function movePhoto(raw: RawPicture, path: string): Promise<void> {
  try {
    requireWithinLimits(raw);
    await adapters.mediaStore.put(path, await readFile(raw.uri));
  } finally {
    discardCopy(raw.uri);
  }
}

/** Each photo is copied to the app's own storage, where it outlasts a restart, and then waits. */
export async function queuePhotos(photos: RawPicture[]): Promise<void> {
  const profileId = currentProfileId();
  const queued = photos.map(raw => ({ raw, id: randomUUID() }));
  useActivity.setState(Object.fromEntries(queued.map(({ id }) => [id, 'copying' as const])));
  changeAll(profileId, all => [
    ...all,
    ...queued.map(({ id, raw }): Addition => ({
      id,
      status: 'waiting',
      alone: photos.length === 1,
      pickedFile: isCopyOnDisk(raw.uri) ? raw : undefined,
    })),
  ]);

  for (const { raw, id } of queued) {
    try {
      await movePhoto(raw, photoPathOf(profileId, id));
    } catch (error) {
      changeAddition(id, toFailedState(error), profileId);
    }
    useActivity.setState({ [id]: undefined });
  }
}

/** A closing app aborts its reads, decodes and requests, and can live to record them as failures. */
function mayBeInterrupted({ status, failure = 'unknown' }: Addition): boolean {
  return status === 'failed' && (failure === 'not_a_picture' || new Failure(failure).temporary);
}

/** Called once at each start. A file that really is no picture fails again, before any upload. */
export function requeueInterruptedAdditions(profileId: string): void {
  changeAll(profileId, all =>
    all.map(one => (mayBeInterrupted(one) ? { ...one, status: 'waiting' } : one)),
  );
}

/** The addition's id becomes the garment's, so sending it again after a restart adds it once. */
export async function sendAddition({ id, pickedFile }: Addition): Promise<void> {
  const profileId = currentProfileId();
  const path = photoPathOf(profileId, id);
  const onProgress = (sent?: number) => useActivity.setState({ [id]: sent });
  onProgress(0);
  try {
    if (pickedFile && isCopyOnDisk(pickedFile.uri)) await movePhoto(pickedFile, path);
    const uri = await adapters.mediaStore.getUrl(path);
    if (!uri) throw new Failure('photo_lost');
    const photo = await reencode({ uri }, 'garment');
    discardCopy(photo.uri);
    const { name } = await addGarment(id, { bytes: photo.bytes, onProgress });
    changeAddition(id, { status: 'added', suggestedName: name }, profileId);
    await adapters.mediaStore.delete(path);
  } catch (error) {
    if (failureOf(error).kind !== 'offline') changeAddition(id, toFailedState(error), profileId);
  } finally {
    onProgress(undefined);
  }
}

/** Offers garments that arrived some other way for the same look over. */
export function noteAdded(garments: { id: string; name: string }[]): void {
  changeAll(currentProfileId(), all => [
    ...all,
    ...garments.map(({ id, name }): Addition => ({ id, status: 'added', suggestedName: name })),
  ]);
}

/** Any garment that they have become stays. */
export async function dropAdditions(dropped: Addition[]): Promise<void> {
  const profileId = currentProfileId();
  const ids = new Set(dropped.map(({ id }) => id));
  changeAll(profileId, all => all.filter(({ id }) => !ids.has(id)));
  await Promise.all([...ids].map(id => adapters.mediaStore.delete(photoPathOf(profileId, id))));
}
