import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { folderStore } from '@hemline/functions/adapters';
import { onTestFinished } from 'vitest';
import { serverMediaStoreContract } from './serverMediaStore';

serverMediaStoreContract(async () => {
  const folder = await mkdtemp(path.join(tmpdir(), 'hemline-store-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  return folderStore(folder);
});
