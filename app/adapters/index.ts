import type { AppAdapters } from '../src/services/settings/adapters';
import { deviceStore } from './deviceStore';

export const adapters: AppAdapters = { mediaStore: deviceStore };
