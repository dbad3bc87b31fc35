import values from '@settings/app';
import { z } from 'zod';

export { adapters } from '@adapters/app';

export const settings = z
  .object({
    firebase: z.object({ apiKey: z.string(), projectId: z.string(), appId: z.string() }),
    functionsUrl: z.string(),
    rewardedVideoUrl: z.string().optional(),
    emulators: z.object({ host: z.string(), auth: z.int(), firestore: z.int() }).optional(),
  })
  .parse(values);
