import type { Billing, MediaStore, Push } from '@hemline/domain';

/** What the module named by the `adapters` setting exports as `adapters`. */
export interface AppAdapters {
  mediaStore: MediaStore;
  /** Without it, the app says that purchases are unavailable. */
  billing?: Billing;
  /** Without it, a batch is shown when the app is next opened. */
  push?: Push;
}
