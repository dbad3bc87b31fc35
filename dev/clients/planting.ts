import { randomUUID } from 'node:crypto';
import {
  type DayPlan,
  type Garment,
  garmentCompanions,
  garments,
  type Outfit,
  outfits,
  planEntries,
  planEntryFor,
  scanFolder,
  type ScanJob,
  scanJobs,
  SUBTYPES,
} from '@hemline/domain';
import type { WardrobeItem } from '@hemline/engine/stylist';
import sharp from 'sharp';
import type { Admin } from './admin';

/** Stores described garments without analysing any photo. They share one grey picture. */
export async function plantGarments(
  admin: Admin,
  profileId: string,
  items: WardrobeItem[],
): Promise<Garment[]> {
  const size = { width: 30, height: 40 };
  const picture = `${profileId}/garments/planted.png`;
  const grey = sharp({ create: { ...size, channels: 3, background: 'grey' } });
  await admin.mediaStore.put(picture, await grey.png().toBuffer());

  const planted = items.map((item): Garment => {
    const readAs = { category: item.category, subtype: item.subtype ?? SUBTYPES[item.category][0] };
    return {
      brand: null,
      lastWornOn: null,
      ...item,
      ...readAs,
      id: randomUUID(),
      profileId,
      readAs,
      materialConfirmed: true,
      sizeChart: [],
      chartKind: 'garment',
      imageUrl: picture,
      thumbnailUrl: picture,
      cutout: { ...size, handles: {}, placement: 'undrawable', wornPieces: [] },
      corrections: {},
      needsFrontPhoto: false,
      source: 'photo',
      productUrl: null,
      owned: true,
      status: 'owned',
      boughtSize: null,
      wearCount: 0,
      createdAt: Date.now(),
      updatedAt: Date.now(),
    };
  });
  await admin.setAll(garments, planted);
  return planted;
}

/** Drawable copies of an analysed garment, for any account. They share its files. */
export async function plantCopies(
  admin: Admin,
  profileId: string,
  original: Garment,
  count: number,
) {
  const companion = await admin.get(garmentCompanions, original.id);
  const copies = Array.from({ length: count }, async (_, index) => {
    const key = { id: randomUUID(), profileId };
    const copy = { ...original, ...key, name: `${original.name} ${index + 1}` };
    await admin.set(garmentCompanions, { ...companion, ...key });
    await admin.set(garments, copy);
    return copy;
  });
  return Promise.all(copies);
}

export async function plantOutfit(
  admin: Admin,
  profileId: string,
  name: string,
  pieces: Garment[],
): Promise<Outfit> {
  const itemIds = pieces.map(({ id }) => id);
  const outfit: Outfit = {
    id: randomUUID(),
    profileId,
    name,
    itemIds,
    source: 'manual',
    createdAt: Date.now(),
  };
  await admin.set(outfits, outfit);
  return outfit;
}

export function plantDay(
  admin: Admin,
  outfit: Outfit,
  date: DayPlan['date'],
  worn = false,
): Promise<void> {
  const plan = { date, outfitId: outfit.id, wornItemIds: worn ? outfit.itemIds : [] };
  return admin.set(planEntries, planEntryFor(outfit.profileId, plan));
}

/** Gives an account its own copy of an analysed scan and its files. */
export async function copyScan(admin: Admin, original: ScanJob, profileId: string) {
  const key = { id: randomUUID(), profileId };
  const [sourceDirectory, targetDirectory] = [scanFolder(original), scanFolder(key)];
  const detected = original.detected.map(piece => ({
    ...piece,
    imageUrl: piece.imageUrl.replace(sourceDirectory, targetDirectory),
  }));
  const copy = { ...original, ...key, detected };
  await admin.copyFiles(sourceDirectory, targetDirectory);
  await admin.set(scanJobs, copy);
  return copy;
}

/** Replaces a scan's pieces with `count` copies of its first, which is faster than filming them. */
export async function repeatDetectedPiece(admin: Admin, job: ScanJob, count: number) {
  const [first] = job.detected;
  if (!first) throw new Error(`Scan ${job.id} has no detected piece.`);
  const detected = Array.from({ length: count }, () => ({ ...first, id: randomUUID() }));
  for (const { id } of detected) {
    await admin.copyFiles(`${scanFolder(job)}/${first.id}`, `${scanFolder(job)}/${id}`);
  }
  await admin.update(scanJobs, job.id, { detected });
  return detected;
}
