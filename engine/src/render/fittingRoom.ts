import { RENDER_SIDE } from '@hemline/domain';
import { loadOnce } from '../models/once';
import { readPerson } from '../person';
import { decodePicture, resizePicture } from '../raster';
import { assertSafe } from '../safety';
import { dressWearer } from './dress';
import type { FittingRoom, KnownBody } from './request';
import { studyWearer } from './wearer';

/** About four pixels to a centimetre of body. Only the new cloth gains from more. */
const READING_HEIGHT = 864;

/** Reads the person in a photo, or refuses one that is unreadable, explicit or empty. */
export async function openFittingRoom(
  photoBytes: Uint8Array,
  known: KnownBody,
): Promise<FittingRoom> {
  const photo = await decodePicture(photoBytes, RENDER_SIDE.standard);
  const height = Math.min(photo.height, READING_HEIGHT);
  const small = await resizePicture(photo, {
    width: Math.ceil((photo.width * height) / photo.height),
    height,
  });
  const [person] = await Promise.all([readPerson(small), assertSafe(small)]);
  const wearer = studyWearer(person, known);
  const hdPhoto = loadOnce(() => decodePicture(photoBytes, RENDER_SIDE.hd));
  return {
    async dress(pieces, quality) {
      const base = quality === 'hd' ? await hdPhoto() : photo;
      return dressWearer(wearer, pieces, base, base.height / height);
    },
  };
}
