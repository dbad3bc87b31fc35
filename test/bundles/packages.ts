import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { APP_DIRECTORY } from './toolchain';

export function readPackageJson(packageDirectory: string) {
  return JSON.parse(readFileSync(path.join(packageDirectory, 'package.json'), 'utf8'));
}

/** Searches the app's module paths, since many packages do not export their package.json. */
export function findPackageDirectory(name: string): string {
  return createRequire(path.join(APP_DIRECTORY, 'package.json'))
    .resolve.paths(name)
    .map(directory => path.join(directory, name))
    .find(directory => existsSync(directory));
}
