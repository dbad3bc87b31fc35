import { randomUUID } from 'node:crypto';
import {
  cutoutSchema,
  descriptionSchema,
  type DetectedPiece,
  Refusal,
  scanFolder,
  type ScanJob,
} from '@hemline/domain';
import type { ScannedPiece } from '@hemline/engine/scan';
import { z } from 'zod';
import { type ReadGarment, readyToStore } from '../garment/readGarment';
import { adapters } from '../platform';

const factsSchema = z.object({
  description: descriptionSchema,
  embedding: z.array(z.number()),
  cutout: cutoutSchema,
});

function filesOf(job: ScanJob, pieceId: string) {
  const folder = `${scanFolder(job)}/${pieceId}`;
  return {
    thumbnail: `${folder}/thumbnail.webp`,
    cutout: `${folder}/cutout.webp`,
    reading: `${folder}/reading`,
    facts: `${folder}/facts.json`,
  };
}

/** Keeps all that a garment is made from, so that confirming it needs no model. */
export async function setAside(job: ScanJob, piece: ScannedPiece) {
  const id = randomUUID();
  const files = filesOf(job, id);
  const read = await readyToStore(piece);
  const put = async (path: string, bytes: Uint8Array | Promise<Uint8Array>) =>
    adapters.mediaStore.put(path, await bytes);
  await Promise.all([
    put(files.thumbnail, read.encodeThumbnail()),
    put(files.cutout, read.encodeCutout()),
    put(files.reading, read.pack()),
    put(files.facts, Buffer.from(JSON.stringify(read))),
  ]);
  const { name, category } = read.description;
  const { needsFrontPhoto } = piece;
  return { id, name, category, needsFrontPhoto, imageUrl: files.thumbnail };
}

async function readFile(path: string) {
  const bytes = await adapters.mediaStore.read(path);
  if (!bytes) throw new Refusal('not_found', 'The scan has ended.');
  return Buffer.from(bytes);
}

export async function takeUp(job: ScanJob, { id }: DetectedPiece): Promise<ReadGarment> {
  const files = filesOf(job, id);
  return {
    ...factsSchema.parse(JSON.parse((await readFile(files.facts)).toString())),
    encodeCutout: () => readFile(files.cutout),
    encodeThumbnail: () => readFile(files.thumbnail),
    pack: () => readFile(files.reading),
  };
}
