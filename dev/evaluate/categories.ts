import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join, parse as parsePath } from 'node:path';
import { categorySchema, DUPLICATE_SIMILARITY, Refusal, type Category } from '@hemline/domain';
import { analyseGarment, describeGarment, similarity } from '@hemline/engine/garment';
import type { GarmentDescription } from '@hemline/engine/garment';
import { listHomePhotos } from '@hemline/engine/homePhotos';
import { encodeJpeg, toPicture, toSharp } from '@hemline/engine/raster';
import { randomLcg, randomUniform } from 'd3-random';
import sharp from 'sharp';
import { z } from 'zod';
import { percent, readTable } from './tables';

const shopRowSchema = z.object({ file: z.string(), category: categorySchema });

const RETAKEN_ONE_IN = 12;

async function analyse(photo: Buffer) {
  return analyseGarment(photo).catch((error: unknown) => {
    if (error instanceof Refusal) return undefined;
    throw error;
  });
}

/** A photo that is refused has no description, and counts as wrong. */
async function describeAll<Photo extends { path: string; category: Category }>(
  photos: Photo[],
  misses: string,
) {
  const results: (Photo & { found?: GarmentDescription })[] = [];
  for (const photo of photos) {
    const analysis = await analyse(await readFile(photo.path));
    results.push({ ...photo, found: analysis?.description });
    if (!analysis || analysis.description.category === photo.category) continue;
    const file = `${parsePath(photo.path).name} ${photo.category} as ${analysis.description.subtype}`;
    await writeFile(join(misses, `${file}.jpg`), await encodeJpeg(analysis.reading.cutout));
  }
  return results;
}

/** The scene from another angle, softer, and in other light. */
async function retake(path: string, seed: number): Promise<Buffer> {
  const wobble = randomUniform.source(randomLcg(seed))(-1, 1);
  const [turn, exposure] = [0.15 * wobble(), 1 + 0.2 * wobble()];
  const { width, height } = await sharp(path).metadata();
  const margin = Math.round(Math.max(width, height) / 4);
  const padded = await toPicture(
    sharp(path).extend({
      top: margin,
      bottom: margin,
      left: margin,
      right: margin,
      extendWith: 'copy',
    }),
  );
  const moved = await toPicture(toSharp(padded).affine([1 + 0.1 * wobble(), -turn, turn, 1]));
  return toSharp(moved)
    .extract({ left: (moved.width - width) >> 1, top: (moved.height - height) >> 1, width, height })
    .blur(0.9 + 0.5 * wobble())
    .linear(
      [1 + 0.03 * wobble(), 1, 1 + 0.03 * wobble()].map(gain => gain * exposure),
      [0, 0, 0],
    )
    .jpeg({ quality: 70 })
    .toBuffer();
}

async function duplicateRates(photos: { path: string; found?: GarmentDescription }[]) {
  const pieces = photos.flatMap(({ path, found }) => (found ? { path, ...found } : []));
  const matches = (one: GarmentDescription, other?: GarmentDescription) =>
    other !== undefined && similarity(one.embedding, other.embedding) >= DUPLICATE_SIMILARITY;
  const [retaken, dyed]: [boolean[], boolean[]] = [[], []];

  for (const [i, piece] of pieces.entries()) {
    if (i % RETAKEN_ONE_IN > 0) continue;
    const again = await analyse(await retake(piece.path, i / pieces.length));
    retaken.push(matches(piece, again?.description));
    if (!again || /black|charcoal|grey|white/i.test(piece.name)) continue;
    const turnedHue = await toPicture(toSharp(again.reading.cutout).modulate({ hue: 120 }));
    dyed.push(matches(again.description, await describeGarment(turnedHue)));
  }
  const pairs = pieces.flatMap((one, i) => pieces.slice(0, i).map(other => [one, other] as const));
  const alike = pairs.filter(([one, other]) => one.subtype === other.subtype);
  return {
    'a second view': percent(retaken),
    'two different pieces': percent(pairs.map(pair => matches(...pair))),
    'two of one subtype': percent(alike.map(pair => matches(...pair))),
    'the same in another hue': percent(dyed),
  };
}

/** Prints how often garments are described rightly, and writes out those in the wrong category. */
export async function evaluateCategories(dataFolder: string, outFolder: string): Promise<void> {
  const misses = join(outFolder, 'miscategorised');
  await mkdir(misses, { recursive: true });
  const shopRows = await readTable(join(dataFolder, 'garments', 'manifest.csv'), shopRowSchema);
  const shopPhotos = shopRows.map(row => ({
    ...row,
    path: join(dataFolder, 'garments', row.file),
  }));
  const homePhotos = (await listHomePhotos(dataFolder)).filter(({ part }) => part === 'test');
  const [shop, home] = [
    await describeAll(shopPhotos, misses),
    await describeAll(homePhotos, misses),
  ];

  const homeRate = (trait: 'subtype' | 'pattern') =>
    percent(
      home.flatMap(({ labels, found }) => labels[trait]?.some(is => is === found?.[trait]) ?? []),
    );
  console.log('Garments described rightly (category targets: 93% at home, 90% in shops)');
  console.table({
    'category, shop photos': percent(shop.map(row => row.found?.category === row.category)),
    'category, unseen senders': percent(home.map(row => row.found?.category === row.category)),
    'subtype, unseen senders': homeRate('subtype'),
    'pattern, unseen senders': homeRate('pattern'),
  });
  console.log('Marked as duplicates (targets: 90% of second views, under 2% of different pieces)');
  console.table(await duplicateRates(home));
}
