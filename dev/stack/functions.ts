import { mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { MODELS_FOLDER } from '@hemline/engine/models';
import { bundleFunctions } from '@hemline/functions/bundle';
import { buildRelease } from '@hemline/functions/release';
import { execa } from 'execa';
import { ROOT } from './description';

/** Not in the stack's own directory: the emulator watches none below a name that starts with a dot. */
export const getBundleDirectory = (stackDirectory: string) =>
  path.join(ROOT, 'build/functions', path.basename(stackDirectory));

/** Bundles the functions onto the checkout's packages and models. Returns their directory. */
export async function bundleInCheckout(stackDirectory: string): Promise<string> {
  const directory = getBundleDirectory(stackDirectory);
  await rm(directory, { recursive: true, force: true });
  await bundleFunctions(directory, stackDirectory);
  await symlink(MODELS_FOLDER, path.join(directory, 'models'), 'junction');
  return directory;
}

/** Builds a release outside the checkout, and installs it as a deploy does. Returns its directory. */
export async function installRelease(stackDirectory: string): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'hemline-release-'));
  await buildRelease(directory, stackDirectory);
  await execa({ cwd: directory })`npm ci --no-audit --prefer-offline --prefix .`;
  return directory;
}
