import { v5 as uuidFromName } from 'uuid';
import { z } from 'zod';
import { type Day, daySchema } from '../calendar/days';
import { periodSchema } from '../calendar/period';
import { defineCollection, idSchema, instantSchema } from '../documents/collection';
import { defineCall } from '../documents/contract';
import { LIMITS } from '../limits';
import { refusalCodeSchema } from '../refusal';
import { garmentIdsSchema, photoIdSchema } from '../tryOn/tryOn';

const photoSchema = z.strictObject({ photoId: photoIdSchema, uploadId: idSchema });

const batchSchema = z.object({
  id: z.string(),
  profileId: idSchema,
  ...photoSchema.shape,
  /** The date of its evening. */
  night: daySchema,
  /** The week whose free night it uses. */
  week: periodSchema,
  itemIds: z.array(idSchema),
  status: z.enum(['open', 'submitted', 'rendering', 'ready', 'reviewed']),
  /** The pieces that were never submitted, and so never charged. */
  skipped: z.array(z.object({ name: z.string(), cause: refusalCodeSchema.catch('render_failed') })),
  /** How many pieces got a picture. Null until it is ready. */
  drawn: z.int().nullable(),
  submitAt: instantSchema,
  startAt: instantSchema,
  deadlineAt: instantSchema,
  /** When `nightBatch` next has something to do for it. Null once it is ready. */
  dueAt: instantSchema.nullable(),
  readyAt: instantSchema.nullable(),
  expiresAt: instantSchema,
});
export type Batch = z.infer<typeof batchSchema>;
export const batches = defineCollection('batches', batchSchema);

export const batchIdFor = (profileId: string, night: Day) => `${profileId}_${night}`;

/** The same on every try, so that a submission that runs twice charges once. */
export function batchTryOnId({ id, uploadId }: Batch, garmentId: string): string {
  return uuidFromName(`${id}_${garmentId}`, uploadId);
}

/** Confirms the coming night's queue with a photo or, without one, changes the confirmed queue. */
export const queueBatchCall = defineCall(
  'queueBatch',
  z.strictObject({
    itemIds: garmentIdsSchema.max(LIMITS.premiumBatchPieces),
    photo: photoSchema.nullable(),
  }),
  batchSchema,
);

export const cancelBatchCall = defineCall(
  'cancelBatch',
  z.strictObject({ night: daySchema }),
  z.null(),
);

const decisionSchema = z.enum(['kept', 'discarded']);
export type Decision = z.infer<typeof decisionSchema>;

/** Takes decisions by try-on id. The batch is reviewed once no result is left undecided. */
export const reviewBatchCall = defineCall(
  'reviewBatch',
  z.strictObject({ night: daySchema, decisions: z.record(idSchema, decisionSchema) }),
  z.null(),
);
