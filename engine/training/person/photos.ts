import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { deserialize } from 'node:v8';
import sharp from 'sharp';
import { z } from 'zod';
import { extentOf } from '../../src/person/scene';
import type { Figure } from '../../src/pose/locate';
import { toMask, toPicture, type Box, type Mask, type Picture } from '../../src/raster';
import { kindOf, type Kind } from './labels';

export interface LabelledPhoto {
  name: string;
  photo: Picture;
  /** An item number for each pixel. */
  items: Mask;
  /** The kind of each item number. */
  kinds: readonly Kind[];
  figure: Figure;
  extent: Box;
}

/** Photos whose number ends in 0 are kept for validation. */
export async function loadPhotos(
  folders: { photos: string; figures: string },
  part: 'training' | 'validation',
): Promise<LabelledPhoto[]> {
  const legend = await readFile(join(folders.photos, 'label_ids.json'), 'utf8');
  const kinds = Object.values(z.record(z.string(), z.string()).parse(JSON.parse(legend))).map(
    kindOf,
  );
  const names = (await readdir(folders.figures)).sort();
  const photos: LabelledPhoto[] = [];
  for (const name of names.filter(name => name.endsWith('0') === (part === 'validation'))) {
    const photo = await toPicture(sharp(join(folders.photos, `${name}.jpg`)));
    const items = await toMask(sharp(join(folders.photos, `${name}.png`)));
    const figure = deserialize(await readFile(join(folders.figures, name))) as Figure;
    photos.push({ name, photo, items, kinds, figure, extent: extentOf(figure, photo) });
  }
  return photos;
}
