import type { Forecaster, ReceiptVerifier, ServerMediaStore } from '@hemline/domain';
import type { Route } from '@hemline/engine/shop/web';
import type { ServerSettings } from './settingsSchema';

export interface ServerAdapters {
  mediaStore: ServerMediaStore;
  /** How shops are reached. Without it the server connects directly, to public addresses only. */
  shopRoute?: Route;
  /** Without one, the planner says that the forecast is unavailable. */
  forecaster?: Forecaster;
  /** Without one, every receipt is refused. */
  receiptVerifier?: ReceiptVerifier;
}

/** What the module named by the `adapters` setting exports as `createAdapters`. */
export type CreateAdapters = (settings: ServerSettings) => ServerAdapters;
