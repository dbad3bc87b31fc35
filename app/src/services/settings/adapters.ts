import type { MediaStore } from '@hemline/domain';

/** What the module named by the `adapters` setting exports as `adapters`. */
export interface AppAdapters {
  mediaStore: MediaStore;
}
