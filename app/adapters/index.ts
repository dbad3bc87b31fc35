import type { AppAdapters } from '../src/services/settings/adapters';
import { devicePush } from './devicePush';
import { deviceStore } from './deviceStore';

export const adapters: AppAdapters = { mediaStore: deviceStore, push: devicePush };
