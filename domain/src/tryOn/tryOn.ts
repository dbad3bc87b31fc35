import { z } from 'zod';
import { defineCollection, idSchema, instantSchema, ownedFields } from '../documents/collection';
import { defineCall } from '../documents/contract';
import { drawnFitSchema, fitSchema } from '../fit/drawnFit';
import { categorySchema } from '../garment/vocabulary';
import { mediaPath, mediaPathSchema } from '../media/mediaStore';
import { MAX_OUTFIT_PIECES } from '../outfit/slots';
import { refusalCodeSchema } from '../refusal';

/** How long a result that is neither kept nor discarded stays. */
export const UNDECIDED_DAYS = 30;

/** How long a submitted try-on may wait and render before it fails and is refunded. */
export const TRY_ON_DEADLINE_MINUTES = 10;

/** In order. The first picture arrives after `draping`; the rest follow while it is on show. */
export const tryOnStageSchema = z.enum([
  'waiting',
  'reading',
  'draping',
  'otherSizes',
  'sharpening',
]);
export type TryOnStage = z.infer<typeof tryOnStageSchema>;

const resultSchema = z.object({
  /** The first garment's size; any others are drawn in their recommended one. */
  size: z.string().nullable(),
  path: mediaPathSchema,
  hdPath: mediaPathSchema.nullable(),
  width: z.int(),
  height: z.int(),
  /** How far across the picture the new clothes are, so that a narrow view can stay on them. */
  centreX: z.number().default(0.5),
  /** One for each garment, in order; null for shoes and accessories. */
  fits: z.array(drawnFitSchema.nullable()),
});
export type TryOnResult = z.infer<typeof resultSchema>;

export const photoIdSchema = z.string().min(1).max(64);

export const garmentIdsSchema = z
  .array(idSchema)
  .min(1)
  .refine(ids => new Set(ids).size === ids.length, 'A garment is listed twice.');

const tryOnSchema = z.object({
  ...ownedFields,
  garmentId: idSchema,
  garmentIds: z.array(idSchema),
  /** As they were at submission, since a Look outlives its garments. */
  pieces: z.array(z.object({ name: z.string(), category: categorySchema })),
  /** The phone's own name for the reference photo that this was made from. */
  photoId: photoIdSchema,
  /** The server's copy of that photo, which is deleted when the work ends. */
  uploadId: idSchema,
  status: z.enum(['queued', 'rendering', 'done', 'failed', 'kept', 'discarded']),
  /** Null once nothing more will arrive. */
  stage: tryOnStageSchema.nullable(),
  // A cause that only a later release knows still reads as a failure.
  failure: refusalCodeSchema.nullable().catch('render_failed'),
  quality: z.enum(['standard', 'hd']),
  creditCharged: z.boolean(),
  fit: fitSchema.nullable(),
  recommendedSize: z.string().nullable(),
  /** The sizes being drawn, smallest first; empty without a chart. */
  sizes: z.array(z.string()),
  /** As they arrive, so the recommended size is first. */
  results: z.array(resultSchema),
  /** The first result's media path. */
  resultUrl: mediaPathSchema.nullable(),
  batchId: z.string().nullable(),
  createdAt: instantSchema,
  finishedAt: instantSchema.nullable(),
  /** When the sweeper gives up on the worker. Null once the work has ended. */
  deadlineAt: instantSchema.nullable(),
  /** When the record and its pictures are deleted, unless it has been kept. */
  expiresAt: instantSchema,
});
export type TryOn = z.infer<typeof tryOnSchema>;
export const tryOns = defineCollection('tryOns', tryOnSchema);

export function tryOnFolder({ profileId, id }: Pick<TryOn, 'profileId' | 'id'>): string {
  return mediaPath(profileId, 'tryOns', id);
}

/** The request's id becomes the try-on's, so a double tap or a retry is charged once. */
export const submitTryOnCall = defineCall(
  'submitTryOn',
  z.strictObject({
    requestId: idSchema,
    garmentIds: garmentIdsSchema.max(MAX_OUTFIT_PIECES),
    uploadId: idSchema,
    photoId: photoIdSchema,
  }),
  tryOnSchema,
);

export const discardTryOnCall = defineCall(
  'discardTryOn',
  z.strictObject({ tryOnId: idSchema }),
  z.null(),
);
