import { randomUUID } from 'node:crypto';
import { posix } from 'node:path';
import { type Garment, garmentFolder } from '@hemline/domain';
import { adapters } from '../platform';
import type { ReadGarment } from './readGarment';

/** The files of one reading of a garment's photo. Phones keep pictures by path, so each is new. */
interface Revision {
  imageUrl: string;
  thumbnailUrl: string;
  readingPath: string;
}

export function deleteRevision({ imageUrl }: Pick<Revision, 'imageUrl'>): Promise<void> {
  return adapters.mediaStore.deleteFolder(posix.dirname(imageUrl));
}

/** Stores a reading's files, and deletes them again unless `record` returns a garment with them. */
export async function withRevision(
  garment: Pick<Garment, 'id' | 'profileId'>,
  read: ReadGarment,
  record: (revision: Revision) => Promise<Garment>,
): Promise<Garment> {
  const folder = `${garmentFolder(garment)}/${randomUUID()}`;
  const revision = {
    imageUrl: `${folder}/cutout.webp`,
    thumbnailUrl: `${folder}/thumbnail.webp`,
    readingPath: `${folder}/reading`,
  };
  const [cutout, thumbnail, packed] = await Promise.all([
    read.encodeCutout(),
    read.encodeThumbnail(),
    read.pack(),
  ]);
  let recorded: Garment | undefined;
  try {
    await Promise.all([
      adapters.mediaStore.put(revision.imageUrl, cutout),
      adapters.mediaStore.put(revision.thumbnailUrl, thumbnail),
      adapters.mediaStore.put(revision.readingPath, packed),
    ]);
    recorded = await record(revision);
    return recorded;
  } finally {
    if (recorded?.imageUrl !== revision.imageUrl) await deleteRevision(revision);
  }
}
