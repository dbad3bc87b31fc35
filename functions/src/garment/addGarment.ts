import {
  type Garment,
  garmentCompanions,
  type GarmentDetails,
  garmentFolder,
  garments,
  LIMITS,
  Refusal,
} from '@hemline/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { adapters, find, ownedBy, requireProfile, table, transact } from '../platform';
import { type ReadGarment, readGarment } from './readGarment';
import { withRevision } from './revision';

type GarmentKey = Pick<Garment, 'id' | 'profileId'>;

/** Any details given, as from a shop's page, replace the analysis's. */
type NewGarment = GarmentKey &
  Pick<Garment, 'source'> &
  Partial<GarmentDetails & Pick<Garment, 'productUrl' | 'needsFrontPhoto'>>;

/** The garment that an earlier try of the same request added. */
export async function findAdded({ id, profileId }: GarmentKey, transaction?: Transaction) {
  const known = await find(garments, id, transaction);
  if (!known || known.profileId === profileId) return known;
  throw new Refusal('invalid_request', 'That garment id is taken.');
}

export async function requireRoom(profileId: string, pieces = 1): Promise<void> {
  const { count } = (await ownedBy(garments, profileId).count().get()).data();
  if (count + pieces > LIMITS.garments) {
    throw new Refusal('wardrobe_full', `A wardrobe holds ${LIMITS.garments} garments.`);
  }
}

/** Analyses a photo and stores the garment in it. */
export async function addGarment(given: NewGarment, photo: Uint8Array): Promise<Garment> {
  const { profileId, category, subtype } = given;
  await requireRoom(profileId);
  return storeGarment(given, await readGarment(photo, { category, subtype }), photo);
}

/** Stores a garment once for each id. Shop pieces are wished for. */
export async function storeGarment(
  given: NewGarment,
  read: ReadGarment,
  photo: Uint8Array,
): Promise<Garment> {
  const { id, profileId, needsFrontPhoto = false } = given;
  const guesses = needsFrontPhoto ? read.description : null;
  const readAs = { category: read.description.category, subtype: read.description.subtype };
  const owned = given.source !== 'shop';
  const originalPath = `${garmentFolder(given)}/original`;

  try {
    await adapters.mediaStore.put(originalPath, photo);
    return await withRevision(given, read, ({ readingPath, ...pictures }) =>
      transact(async transaction => {
        await requireProfile(profileId, transaction);
        const known = await findAdded(given, transaction);
        if (known) return known;
        const now = Date.now();
        const garment: Garment = {
          ...read.description,
          materialConfirmed: false,
          brand: null,
          sizeChart: [],
          chartKind: 'garment',
          productUrl: null,
          ...given,
          ...readAs,
          ...pictures,
          cutout: read.cutout,
          corrections: {},
          needsFrontPhoto,
          readAs,
          owned,
          status: owned ? 'owned' : 'wishlist',
          boughtSize: null,
          wearCount: 0,
          lastWornOn: null,
          createdAt: now,
          updatedAt: now,
        };
        const companion = {
          id,
          profileId,
          embedding: read.embedding,
          originalPath,
          readingPath,
          guesses,
        };
        transaction.create(table(garments).doc(id), garment);
        transaction.create(table(garmentCompanions).doc(id), companion);
        return garment;
      }),
    );
  } catch (error) {
    // A parallel try of the same request may have added it after all.
    if (error instanceof Refusal && (await find(garments, id))?.profileId !== profileId)
      await adapters.mediaStore.deleteFolder(garmentFolder(given));
    throw error;
  }
}
