import {
  type Corrections,
  type Garment,
  garmentCompanions,
  garments,
  previewGarmentCall,
  Refusal,
  rereadGarmentCall,
} from '@hemline/domain';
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

/** Choosing another of the pieces that a model wears makes it another garment. */
function isAnotherPiece({ corrections, readAs }: Garment, { wornPiece }: Corrections): boolean {
  return wornPiece !== undefined && wornPiece !== (corrections.wornPiece ?? readAs.category);
}

/** Handles and a worn piece belong to the category that they were chosen for. */
function keptCorrections({ corrections, category, readAs }: Garment): Corrections {
  return category === readAs.category
    ? corrections
    : { quarterTurns: corrections.quarterTurns ?? 0 };
}

async function readOriginal(garment: Garment, corrections: Corrections) {
  const { id, profileId, category, subtype } = garment;
  await limitRate(profileId, 'garmentAnalysis');
  const { originalPath } = await requireOwn(garmentCompanions, profileId, id);
  const photo = await adapters.mediaStore.read(originalPath);
  if (!photo) throw new Refusal('not_found', 'The garment has been deleted.');
  const kind = isAnotherPiece(garment, corrections) ? {} : { category, subtype };
  return readGarment(photo, { ...kind, corrections });
}

export const previewGarment = callable(
  previewGarmentCall,
  RUNTIMES.analysis,
  async ({ garmentId, corrections }, { profile }) => {
    const read = await readOriginal(await requireOwn(garments, profile.id, garmentId), corrections);
    const webp = await read.encodeCutout();
    return { ...read.cutout, uri: `data:image/webp;base64,${webp.toString('base64')}` };
  },
);

export const rereadGarment = callable(
  rereadGarmentCall,
  RUNTIMES.analysis,
  async ({ garmentId: id, ...request }, { profile }) => {
    let before = await requireOwn(garments, profile.id, id);
    const corrections = request.corrections ?? keptCorrections(before);
    const read = await readOriginal(before, corrections);
    const { cutout, embedding, description } = read;
    const readAs = { category: description.category, subtype: description.subtype };
    const details = isAnotherPiece(before, corrections) && {
      ...description,
      materialConfirmed: false,
    };

    const after = await withRevision(before, read, ({ readingPath, ...pictures }) =>
      transact(async transaction => {
        await requireProfile(profile.id, transaction);
        before = await requireOwn(garments, profile.id, id, transaction);
        const changes = { ...details, ...pictures, cutout, corrections, readAs };
        update(transaction, garments, id, changes);
        update(transaction, garmentCompanions, id, { readingPath, embedding });
        return { ...before, ...changes, updatedAt: Date.now() };
      }),
    );
    await deleteRevision(before);
    return after;
  },
);
