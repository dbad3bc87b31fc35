import { cp, rm } from 'node:fs/promises';
import path from 'node:path';
import { MODELS_FOLDER } from '@hemline/engine/models';
import { loadSettings } from '../../settings/index.js';
import { serverSettingsSchema } from '../src/platform/settingsSchema';
import { bundleFunctions } from './bundle';

const { file, values } = loadSettings('server');
if (serverSettingsSchema.parse(values).mediaFolder?.sharedMount === false) {
  console.error(
    `Deployed instances share no disk. In ${file}, either set "mediaFolder.sharedMount" once ` +
      'that folder is mounted on them all, or remove "mediaFolder" and name other "adapters".',
  );
  process.exit(1);
}

const folder = path.join(import.meta.dirname, '../build');
await rm(folder, { recursive: true, force: true });
await bundleFunctions(folder);
await cp(MODELS_FOLDER, path.join(folder, 'models'), { recursive: true });
await cp(path.join(import.meta.dirname, '../../.npmrc'), path.join(folder, '.npmrc'));
console.log(`Built ${folder}`);
