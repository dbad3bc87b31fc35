import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { type Ports, urlOf } from '@hemline/test/emulators';

export const ROOT = path.join(import.meta.dirname, '../..');

/** The emulators, the app and the local sites, with a folder for their settings, files and log. */
export interface Stack {
  folder: string;
  ports: Ports;
}

export const stackFolder = (name: string) => path.join(ROOT, '.hemline/stacks', name);

/** The stack of `npm run test:stack`. */
export const KEPT_FOLDER = stackFolder('kept');

export const sampleShopUrl = ({ ports }: Stack, path = '') => `${urlOf(ports.sites)}/shop/${path}`;

export const portsFile = (folder: string) => path.join(folder, 'ports.json');
export const mediaFolder = ({ folder }: Stack) => path.join(folder, 'media');

/** The stack that `npm test` is using, or else the kept one. */
export function currentStack(folder = process.env.HEMLINE_STACK ?? KEPT_FOLDER): Stack {
  if (!existsSync(portsFile(folder))) throw new Error('Start a stack first: npm run test:stack');
  return { folder, ports: JSON.parse(readFileSync(portsFile(folder), 'utf8')) as Ports };
}

export async function runningStack(folder: string): Promise<Stack | null> {
  if (!existsSync(portsFile(folder))) return null;
  const stack = currentStack(folder);
  // The ports of a stack that was killed may be another program's by now.
  const answer = await fetch(`${urlOf(stack.ports.sites)}/stack`).catch(() => null);
  return (await answer?.text()) === folder ? stack : null;
}
