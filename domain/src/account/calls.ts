import { z } from 'zod';
import { defineCall } from '../documents/contract';

/** Safe to repeat. Once the profile is marked as closing, the server finishes by itself. */
export const deleteAccountCall = defineCall('deleteAccount', z.strictObject({}), z.null());

const bookmarkSchema = z.strictObject({
  collection: z.string().max(100),
  id: z.string().regex(/^[\da-z][^/]{0,1499}$/i),
});
export type ExportBookmark = z.infer<typeof bookmarkSchema>;

/** An account's documents, a page at a time. The last page has no `next`, and lists its files. */
export const exportAccountCall = defineCall(
  'exportAccount',
  z.strictObject({ after: bookmarkSchema.nullable() }),
  z.object({
    records: z.record(z.string(), z.array(z.unknown())),
    files: z.array(z.string()),
    next: bookmarkSchema.nullable(),
  }),
);
