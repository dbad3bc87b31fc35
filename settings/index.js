import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

const root = path.dirname(import.meta.dirname);

/** Reads app.json or server.json from the folder that HEMLINE_SETTINGS names, or from this one. */
export function loadSettings(side, folder = process.env.HEMLINE_SETTINGS ?? 'settings') {
  const file = path.resolve(root, folder, `${side}.json`);
  const values = JSON.parse(readFileSync(file, 'utf8'));
  const adapters = values.adapters && path.resolve(root, values.adapters);
  if (!adapters || !existsSync(adapters)) {
    throw new Error(`There is no media store: "adapters" in ${file} must name a module with one.`);
  }
  const aliases = { [`@settings/${side}`]: file, [`@adapters/${side}`]: adapters };
  return { file, values, aliases };
}
