import { randomUUID } from 'node:crypto';
import { type Garment, garmentCompanions, garmentFolder, garments } from '@hemline/domain';
import memoize from 'memoize';
import { type GarmentName, sampleGarment } from '../samples/garments';
import type { Stack } from '../stack';
import { adminOf } from './admin';
import { signUp } from './shopper';

const analyseSample = memoize(
  async (stack: Stack, name: GarmentName) =>
    (await signUp(stack)).addGarment((await sampleGarment(name)).photo),
  { cacheKey: ([stack, name]) => `${stack.folder} ${name}` },
);

/** Gives an account its own copy of a sample garment and its files. The analysis runs only once. */
export async function copySampleGarment(
  stack: Stack,
  profileId: string,
  name: GarmentName,
): Promise<Garment> {
  const admin = adminOf(stack);
  const original = await analyseSample(stack, name);
  const companion = await admin.get(garmentCompanions, original.id);
  const key = { id: randomUUID(), profileId };
  const toCopyPath = (path: string) => path.replace(garmentFolder(original), garmentFolder(key));

  await admin.copyFiles(garmentFolder(original), garmentFolder(key));
  await admin.set(garmentCompanions, {
    ...companion,
    ...key,
    originalPath: toCopyPath(companion.originalPath),
    readingPath: toCopyPath(companion.readingPath),
  });
  await admin.set(garments, {
    ...original,
    ...key,
    imageUrl: toCopyPath(original.imageUrl),
    thumbnailUrl: toCopyPath(original.thumbnailUrl),
    createdAt: Date.now(),
  });
  return admin.get(garments, key.id);
}
