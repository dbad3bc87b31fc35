// Bundled with the functions, so that it checks the settings that they were built with.
import values from '@settings/server';
import { serverSettingsSchema } from '../src/platform/settingsSchema';

if (serverSettingsSchema.parse(values).mediaFolder?.sharedMount === false) {
  console.error(
    'Deployed instances share no disk. In server.json, either set "mediaFolder.sharedMount" once ' +
      '"mediaFolder.path" is mounted on them all, or remove "mediaFolder" and name other ' +
      '"adapters". Then build again.',
  );
  process.exit(1);
}
