import { photoVerdictSchema } from '@hemline/domain';
import { z } from 'zod';

/** The app's only message to the page. */
export type PhotoMessage = `data:image/${string}`;

/** What the page says, as JSON: that it is ready, and then one answer for each photo. */
export const pageMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('verdict'), verdict: photoVerdictSchema }),
  z.object({ type: z.literal('failed'), reason: z.string() }),
]);
export type PageMessage = z.infer<typeof pageMessageSchema>;
