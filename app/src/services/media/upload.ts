import { partCount, partRange, UPLOAD_POLICIES, type UploadKind } from '@hemline/domain';
import { randomUUID } from 'expo-crypto';
import { Failure } from '../failure';
import { requestMedia } from './request';

/** A `Uint8Array`, or a file too large for memory that is read a part at a time. */
interface ByteSource {
  length: number;
  slice(start: number, end: number): Uint8Array<ArrayBuffer> | Promise<Uint8Array<ArrayBuffer>>;
}

export interface Outgoing {
  bytes: ByteSource;
  /** The share of the bytes sent, from 0 to 1. */
  onProgress?: (sent: number) => void;
}

/** How far an upload has got, for a caller that may stop it or carry it on after a failure. */
export interface Transfer {
  uploadId: string;
  partsSent: number;
  cancelled: boolean;
}

export const newTransfer = (): Transfer => ({
  uploadId: randomUUID(),
  partsSent: 0,
  cancelled: false,
});

/** Sends a file in parts, and returns the id by which a function can ask for it. */
export async function upload(
  kind: UploadKind,
  { bytes, onProgress }: Outgoing,
  transfer = newTransfer(),
): Promise<string> {
  const { maxBytes, tooLarge } = UPLOAD_POLICIES[kind];
  if (bytes.length > maxBytes) throw new Failure(tooLarge);

  const { uploadId } = transfer;
  for (let part = transfer.partsSent; part < partCount(bytes.length); part++) {
    const { start, end } = partRange(bytes.length, part);
    await requestMedia({
      method: 'PUT',
      query: { uploadId, kind, bytes: String(bytes.length), part: String(part) },
      body: await bytes.slice(start, end),
      onSent: sent => onProgress?.((start + sent) / bytes.length),
    });
    transfer.partsSent = part + 1;
    if (transfer.cancelled) throw new Failure('upload_missing');
  }
  onProgress?.(1);
  return uploadId;
}
