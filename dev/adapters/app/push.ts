import type { Push } from '@hemline/domain';
import { devicePush } from '../../../app/adapters/devicePush';

/** Fires at once, so that the morning's reminder can be seen without waiting for the morning. */
export const immediatePush: Push = {
  ...devicePush,
  scheduleLocal: (batchId, message) => devicePush.onReady(batchId, message),
};
