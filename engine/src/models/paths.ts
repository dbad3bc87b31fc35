import { existsSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { THIRD_PARTY_MODELS } from './catalogue';

/** The engine's folder when run from source, and the bundle's once it is built into one. */
function packageRoot(folder: string): string {
  const parent = dirname(folder);
  return parent === folder || existsSync(join(folder, 'package.json'))
    ? folder
    : packageRoot(parent);
}

/** Our own weights, with third parties' in `fetched/`. A bundle needs a copy beside its package.json. */
export const MODELS_FOLDER = join(packageRoot(dirname(fileURLToPath(import.meta.url))), 'models');

/** A file of the same name in the folder that `HEMLINE_MODELS_DIR` names comes first. */
export function modelPath(file: string): string {
  const operators = process.env.HEMLINE_MODELS_DIR;
  if (operators && existsSync(resolve(operators, file))) return resolve(operators, file);
  const isFetched = THIRD_PARTY_MODELS.some(model => model.file === file);
  return join(MODELS_FOLDER, isFetched ? 'fetched' : '', file);
}
