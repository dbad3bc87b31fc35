import type { CreateAdapters } from '../src/platform/adapters';
import { folderStore } from './folderStore';

export { type CreateAdapters, folderStore };

export const createAdapters: CreateAdapters = ({ mediaFolder }) => {
  if (!mediaFolder) throw new Error('There is no media store: server.json needs "mediaFolder".');
  return { mediaStore: folderStore(mediaFolder.path) };
};
