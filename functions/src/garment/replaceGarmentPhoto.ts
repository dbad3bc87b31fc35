import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  type Description,
  descriptionSchema,
  type Garment,
  garmentCompanions,
  garmentFolder,
  garments,
  replaceGarmentPhotoCall,
} from '@hemline/domain';
import { consumeUpload } from '../media/uploads';
import {
  adapters,
  callable,
  limitRate,
  requireOwn,
  requireProfile,
  RUNTIMES,
  transact,
  update,
} from '../platform';
import { readGarment } from './readGarment';
import { deleteRevision, withRevision } from './revision';

/** What a scan guessed from a glimpse, and the owner has left as it was. */
function guessedFields(garment: Garment, guesses: Description | null): (keyof Description)[] {
  return descriptionSchema
    .keyof()
    .options.filter(field => guesses && isDeepStrictEqual(garment[field], guesses[field]))
    .filter(field => field !== 'material' || !garment.materialConfirmed);
}

async function replacePhoto(profileId: string, id: string, photo: Uint8Array): Promise<Garment> {
  let before = await requireOwn(garments, profileId, id);
  let companion = await requireOwn(garmentCompanions, profileId, id);
  await limitRate(profileId, 'garmentAnalysis');
  const isKindOpen = guessedFields(before, companion.guesses).includes('subtype');
  const kind = isKindOpen ? {} : { category: before.category, subtype: before.subtype };
  const read = await readGarment(photo, kind);
  const { description, cutout, embedding } = read;
  const readAs = { category: description.category, subtype: description.subtype };
  const originalPath = `${garmentFolder(before)}/original-${randomUUID()}`;

  let unusedOriginal = originalPath;
  try {
    await adapters.mediaStore.put(originalPath, photo);
    const after = await withRevision(before, read, ({ readingPath, ...pictures }) =>
      transact(async transaction => {
        await requireProfile(profileId, transaction);
        before = await requireOwn(garments, profileId, id, transaction);
        companion = await requireOwn(garmentCompanions, profileId, id, transaction);
        const fields = guessedFields(before, companion.guesses);
        const better = Object.fromEntries(fields.map(field => [field, description[field]]));
        const changes = {
          ...better,
          ...pictures,
          cutout,
          readAs,
          corrections: {},
          needsFrontPhoto: false,
        };
        update(transaction, garments, id, changes);
        update(transaction, garmentCompanions, id, {
          originalPath,
          readingPath,
          embedding,
          guesses: null,
        });
        return { ...before, ...changes, updatedAt: Date.now() };
      }),
    );
    unusedOriginal = companion.originalPath;
    await deleteRevision(before);
    return after;
  } finally {
    await adapters.mediaStore.delete(unusedOriginal);
  }
}

export const replaceGarmentPhoto = callable(
  replaceGarmentPhotoCall,
  RUNTIMES.analysis,
  ({ garmentId, uploadId }, { profile: { id: profileId } }) =>
    consumeUpload({ profileId, uploadId }, 'garmentPhoto', photo =>
      replacePhoto(profileId, garmentId, photo),
    ),
);
