import { z } from 'zod';

/** Loose, so that an operator's adapters can keep settings of their own in the same file. */
export const serverSettingsSchema = z.looseObject({
  region: z.string(),
  /** Left out, both are those of the project that the functions run in. */
  firebase: z.object({ projectId: z.string(), serviceAccountId: z.string() }).optional(),
  mediaFolder: z.object({ path: z.string(), sharedMount: z.boolean() }).optional(),
  /** The most instances of each function that runs a network, and so of each queue's jobs. */
  workers: z.int().positive(),
  newProfilesPerAddressPerDay: z.int().positive(),
  /** The least time between starting a video and being paid for it. Left out, none is paid for. */
  rewardedVideoSeconds: z.number().positive().optional(),
});
export type ServerSettings = z.infer<typeof serverSettingsSchema>;
