import {
  partCount,
  Refusal,
  type Upload,
  uploadDocumentId,
  uploadFolder,
  type UploadKey,
  type UploadKind,
  uploads,
} from '@hemline/domain';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { adapters, find, table, transactInTurn, update } from '../platform';

export const partPath = (key: UploadKey, part: number) => `${uploadFolder(key)}/${part}`;

const missing = () => new Refusal('upload_missing', 'The upload is unfinished or has expired.');

export async function requireUpload(
  key: UploadKey,
  kind: UploadKind,
  transaction?: Transaction,
): Promise<Upload> {
  const upload = await find(uploads, uploadDocumentId(key), transaction);
  if (upload?.kind !== kind || upload.expiresAt <= Date.now()) throw missing();
  return upload;
}

/** For a file too large to hold whole. */
export async function* uploadParts(key: UploadKey, kind: UploadKind): AsyncGenerator<Uint8Array> {
  const { bytes } = await requireUpload(key, kind);
  for (let part = 0; part < partCount(bytes); part++) {
    const stored = await adapters.mediaStore.read(partPath(key, part));
    if (!stored) throw missing();
    yield stored;
  }
}

export async function readUpload(key: UploadKey, kind: UploadKind): Promise<Uint8Array> {
  const parts = [];
  for await (const part of uploadParts(key, kind)) parts.push(part);
  return Buffer.concat(parts);
}

/** Hands over an upload's bytes, and deletes it however `use` ends. */
export async function consumeUpload<Result>(
  key: UploadKey,
  kind: UploadKind,
  use: (bytes: Uint8Array) => Promise<Result>,
): Promise<Result> {
  try {
    return await use(await readUpload(key, kind));
  } finally {
    await releaseUpload(key);
  }
}

/** Keeps an upload, read in this transaction, for a job that will have ended by `until`. */
export function holdUpload(transaction: Transaction, upload: Upload, jobId: string, until: number) {
  update(transaction, uploads, upload.id, {
    heldBy: FieldValue.arrayUnion(jobId),
    expiresAt: Math.max(upload.expiresAt, until),
  });
}

/** Ends a job's hold, if one is named, and deletes the upload unless another job holds it. */
export async function releaseUpload(key: UploadKey, jobId?: string): Promise<void> {
  const unheld = await transactInTurn(key.profileId, async transaction => {
    const upload = await find(uploads, uploadDocumentId(key), transaction);
    if (!upload) return false;
    const heldBy = upload.heldBy.filter(holder => holder !== jobId);
    if (heldBy.length > 0 && heldBy.length === upload.heldBy.length) return false;
    // Once expired it cannot be held again, and the sweeper finishes what a crash leaves.
    const expiresAt = heldBy.length > 0 ? upload.expiresAt : 0;
    update(transaction, uploads, upload.id, { heldBy, expiresAt });
    return heldBy.length === 0;
  });
  if (unheld) await eraseUpload(key);
}

/** The files go first: the record is how the sweeper would find them. */
export async function eraseUpload(key: UploadKey): Promise<void> {
  await adapters.mediaStore.deleteFolder(uploadFolder(key));
  await table(uploads).doc(uploadDocumentId(key)).delete();
}
