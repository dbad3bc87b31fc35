import { execFile } from 'node:child_process';
import { cp, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { MODELS_FOLDER } from '@hemline/engine/models';
import { z } from 'zod';
import { bundleFunctions, ROOT } from './bundle';

const COPIED_FILES = ['firestore.rules', 'firestore.indexes.json', 'package-lock.json', '.npmrc'];

const configurationSchema = z.looseObject({
  functions: z.looseObject({ predeploy: z.array(z.string()) }),
});

/** The repository's firebase.json, without the hook that builds: the output has no sources. */
async function writeConfiguration(outputDirectory: string): Promise<void> {
  const text = await readFile(path.join(ROOT, 'firebase.json'), 'utf8');
  const { functions, ...rest } = configurationSchema.parse(JSON.parse(text));
  const predeploy = functions.predeploy.filter(command => !command.startsWith('npm run build'));
  const configuration = { ...rest, functions: { ...functions, source: '.', predeploy } };
  await writeFile(
    path.join(outputDirectory, 'firebase.json'),
    JSON.stringify(configuration, null, 2),
  );
}

/** Writes a Firebase project that installs and deploys without the repository. */
export async function buildRelease(outputDirectory: string, settingsDirectory?: string) {
  await bundleFunctions(outputDirectory, settingsDirectory);
  await writeConfiguration(outputDirectory);
  await cp(MODELS_FOLDER, path.join(outputDirectory, 'models'), {
    recursive: true,
    dereference: true,
  });
  for (const file of COPIED_FILES) {
    await cp(path.join(ROOT, file), path.join(outputDirectory, file));
  }
  // Prunes the repository's lockfile, so that the deployed packages are the tested versions.
  const options = ['--package-lock-only', '--prefer-offline', '--no-audit', '--prefix', '.'];
  await promisify(execFile)('npm', ['install', ...options], { cwd: outputDirectory });
}
