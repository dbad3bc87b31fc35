import { RENDER_SIDE } from '@hemline/domain';
import { loadOnce } from '../models/once';
import { readPerson } from '../person';
import { decodePicture } from '../raster';
import { assertSafe } from '../safety';
import { dressWearer } from './dress';
import type { FittingRoom, KnownBody } from './request';
import { studyWearer } from './wearer';

/** Reads the person in a photo, or refuses one that is unreadable, explicit or empty. */
export async function openFittingRoom(
  photoBytes: Uint8Array,
  known: KnownBody,
): Promise<FittingRoom> {
  const photo = await decodePicture(photoBytes, RENDER_SIDE.standard);
  await assertSafe(photo);
  const wearer = studyWearer(await readPerson(photo), known);
  const hdPhoto = loadOnce(() => decodePicture(photoBytes, RENDER_SIDE.hd));
  return {
    async dress(pieces, quality) {
      const base = quality === 'hd' ? await hdPhoto() : photo;
      return dressWearer(wearer, pieces, base, base.height / photo.height);
    },
  };
}
