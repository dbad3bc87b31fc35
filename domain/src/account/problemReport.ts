import { z } from 'zod';
import { defineCollection, idSchema, instantSchema } from '../documents/collection';
import { defineCall } from '../documents/contract';
import { LIMITS } from '../limits';

const detailSchema = z.string().max(300);

/** Nothing here tells one phone from another of its kind. */
const deviceSchema = z.strictObject({
  model: detailSchema,
  system: detailSchema,
  app: detailSchema,
});
export type DeviceDetails = z.infer<typeof deviceSchema>;

export const problemTextSchema = z.string().trim().min(1).max(LIMITS.messageCharacters);

const reportFields = { text: problemTextSchema, device: deviceSchema };

/** Server only, for the operator to read. */
export const problemReports = defineCollection(
  'problemReports',
  z.object({ id: z.string(), profileId: idSchema, ...reportFields, createdAt: instantSchema }),
);

export const reportProblemCall = defineCall(
  'reportProblem',
  z.strictObject({ requestId: idSchema, ...reportFields }),
  z.null(),
);
