import { z } from 'zod';
import { defineCollection, idSchema, instantSchema } from '../documents/collection';
import { MAX_PICTURE_BYTES, MAX_VIDEO_BYTES } from '../limits';
import type { RefusalCode } from '../refusal';
import { mediaPath } from './mediaStore';

/** Small enough to send again over a poor connection, and far below a function's request limit. */
export const UPLOAD_PART_BYTES = 4 * 1024 * 1024;

const uploadKindSchema = z.enum(['referencePhoto', 'garmentPhoto', 'scanVideo']);
export type UploadKind = z.infer<typeof uploadKindSchema>;

interface UploadPolicy {
  maxBytes: number;
  tooLarge: RefusalCode;
  /** How long it may wait to be used before the sweeper deletes it. */
  keptMinutes: number;
  needsConsent: boolean;
}

const PICTURE = { maxBytes: MAX_PICTURE_BYTES, tooLarge: 'picture_too_large' } as const;

export const UPLOAD_POLICIES: Record<UploadKind, UploadPolicy> = {
  referencePhoto: { ...PICTURE, keptMinutes: 20, needsConsent: true },
  scanVideo: {
    maxBytes: MAX_VIDEO_BYTES,
    tooLarge: 'video_too_large',
    keptMinutes: 45,
    needsConsent: false,
  },
  garmentPhoto: { ...PICTURE, keptMinutes: 60, needsConsent: false },
};

export function partCount(bytes: number): number {
  return Math.max(1, Math.ceil(bytes / UPLOAD_PART_BYTES));
}

/** Where one part of a file of `bytes` starts and ends. */
export function partRange(bytes: number, part: number): { start: number; end: number } {
  const start = part * UPLOAD_PART_BYTES;
  return { start, end: Math.min(bytes, start + UPLOAD_PART_BYTES) };
}

/** The query of a PUT to `media`, whose body is that part. `bytes` is the whole file's size. */
export const uploadPartSchema = z
  .strictObject({
    uploadId: idSchema,
    kind: uploadKindSchema,
    bytes: z.coerce.number().int().min(0),
    part: z.coerce.number().int().min(0),
  })
  .refine(({ bytes, part }) => part < partCount(bytes), 'The file has no such part.');
export type UploadPart = z.infer<typeof uploadPartSchema>;

const uploadSchema = z.object({
  id: z.string(),
  profileId: idSchema,
  uploadId: idSchema,
  kind: uploadKindSchema,
  bytes: z.int(),
  /** The jobs that still need the file. It is deleted when the last lets go. */
  heldBy: z.array(z.string()),
  expiresAt: instantSchema,
});
export type Upload = z.infer<typeof uploadSchema>;

/** Server only. Written before the first byte is stored, so no file is unknown to the sweeper. */
export const uploads = defineCollection('uploads', uploadSchema);

export type UploadKey = Pick<Upload, 'profileId' | 'uploadId'>;

export function uploadDocumentId({ profileId, uploadId }: UploadKey): string {
  return `${profileId}_${uploadId}`;
}

export function uploadFolder({ profileId, uploadId }: UploadKey): string {
  return mediaPath(profileId, 'uploads', uploadId);
}

/** `media` answers in bytes, so it names a refusal's code in this header. */
export const REFUSAL_HEADER = 'Hemline-Refusal';
