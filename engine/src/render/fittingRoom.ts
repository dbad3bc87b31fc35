import { RENDER_SIDE } from '@hemline/domain';
import { loadOnce } from '../models/once';
import { readPerson, type PersonReading } from '../person';
import { decodeOpaquePicture } from '../raster';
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
  // The larger photo decodes on another thread while the person is read.
  const [photo, person] = await Promise.all([
    decodeOpaquePicture(photoBytes, RENDER_SIDE.standard),
    readSafePerson(photoBytes),
  ]);
  const wearer = studyWearer(person, known);
  const hdPhoto = loadOnce(() => decodeOpaquePicture(photoBytes, RENDER_SIDE.hd));
  return {
    async dress(pieces, quality) {
      const base = quality === 'hd' ? await hdPhoto() : photo;
      return dressWearer(wearer, pieces, base, base.height / person.photo.height);
    },
  };
}

async function readSafePerson(photoBytes: Uint8Array): Promise<PersonReading> {
  const photo = await decodeOpaquePicture(photoBytes, RENDER_SIDE.standard, READING_HEIGHT);
  const [person] = await Promise.all([readPerson(photo), assertSafe(photo)]);
  return person;
}
