import type { ServerMediaStore } from '@hemline/domain';
import type { ServerSettings } from './settingsSchema';

export interface ServerAdapters {
  mediaStore: ServerMediaStore;
}

/** What the module named by the `adapters` setting exports as `createAdapters`. */
export type CreateAdapters = (settings: ServerSettings) => ServerAdapters;
