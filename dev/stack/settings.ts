import { availableParallelism } from 'node:os';
import { functionsUrl, HOST, PROJECT_ID, REGION, urlOf } from '@hemline/test/emulators';
import { mediaFolder, type Stack } from './description';

export const LOCAL_PROJECT = { apiKey: 'local', projectId: PROJECT_ID, appId: 'local' };

/** The app.json and server.json of a local stack. */
export function localSettings(stack: Stack) {
  const { ports } = stack;
  return {
    app: {
      adapters: 'dev/adapters/app/index.ts',
      firebase: LOCAL_PROJECT,
      functionsUrl: functionsUrl(ports),
      rewardedVideoUrl: `${urlOf(ports.sites)}/video/`,
      emulators: { host: HOST, auth: ports.auth, firestore: ports.firestore },
    },
    server: {
      adapters: 'dev/adapters/server.ts',
      region: REGION,
      // Without an account's name, enqueuing a task would ask a metadata server for one.
      firebase: { projectId: PROJECT_ID, serviceAccountId: 'functions@hemline.test' },
      mediaFolder: { path: mediaFolder(stack), sharedMount: false },
      sitesUrl: urlOf(ports.sites),
      workers: Math.ceil(availableParallelism() / 2),
      newProfilesPerAddressPerDay: 100_000,
      rewardedVideoSeconds: 5,
    },
  };
}
