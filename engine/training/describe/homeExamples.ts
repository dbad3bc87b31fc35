import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Category } from '@hemline/domain';
import sharp from 'sharp';
import { salientMask } from '../../src/garment/cutout/saliency';
import { smoothstep } from '../../src/geometry';
import { blankMask, islandsOf, toMask, toPicture, toSharp, type Picture } from '../../src/raster';
import { cutWith } from './alter';
import type { Example } from './example';
import { listHomePhotos, type HomePhoto } from './homePhotos';
import { listRestyledExamples } from './restyle';

async function cutOutHomePhoto({ name, path }: HomePhoto, masks: string): Promise<Picture> {
  const photo = await toPicture(sharp(path));
  const kept = join(masks, `${name}.png`);
  if (!existsSync(kept)) await toSharp(await salientMask(photo)).toFile(kept);
  const salience = await toMask(sharp(kept));
  const islands = islandsOf(salience);
  const mask = blankMask(photo);
  for (const island of islands.filter(({ length }) => length > islands[0].length / 5)) {
    for (const pixel of island) mask.data[pixel] = 255 * smoothstep(50, 190, salience.data[pixel]);
  }
  return islands.length > 0 ? cutWith(photo, mask) : photo;
}

/** The categories that are confused with each other are sampled most. */
const SAMPLING_WEIGHTS: Record<Category, number> = {
  top: 1,
  dress: 2.1,
  jacket: 2.5,
  bottom: 0.55,
  shoes: 0.7,
  accessory: 0.9,
};
/** Skirts are a sixth of the bottoms, and are confused with shorts. */
const SKIRT_WEIGHT = 1.5;

function createExamples(photo: HomePhoto, masksDirectory: string): Example[] {
  const { name, labels, category } = photo;
  const cutOut = () => cutOutHomePhoto(photo, masksDirectory);
  const samplingWeight = labels.subtype[0] === 'skirt' ? SKIRT_WEIGHT : SAMPLING_WEIGHTS[category];
  const original = { ...labels, name, samplingWeight, cutOut };
  if (photo.part === 'validation') return [{ ...original, isValidation: true }];
  return [original, ...listRestyledExamples(original)];
}

/** `masksDirectory` caches each photo's saliency mask, which is slow to compute. */
export async function listHomeExamples(
  dataDirectory: string,
  masksDirectory: string,
): Promise<Example[]> {
  const photos = await listHomePhotos(dataDirectory);
  return photos
    .filter(({ part }) => part !== 'test')
    .flatMap(photo => createExamples(photo, masksDirectory));
}
