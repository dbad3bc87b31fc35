import { mkdir, rm, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { MODELS_FOLDER } from '@hemline/engine/models';
import { bundleFunctions } from '@hemline/functions/bundle';
import {
  freePorts,
  HOST,
  keepQueuesAwake,
  launchEmulators,
  readLog,
  untilLogged,
} from '@hemline/test/emulators';
import express from 'express';
import { sites } from '../sites';
import { KEPT_FOLDER, portsFile, ROOT, runningStack, type Stack, stackFolder } from './description';
import { localSettings } from './settings';

export interface OpenStack extends Stack {
  stop: () => Promise<void>;
}

interface StackOptions {
  /** Added to the usual ports. Without it the stack takes any that are free. */
  portOffset?: number;
  /** Where its accounts and documents are kept. Without it the stack starts empty. */
  dataFolder?: string;
}

/** Not in the stack's own folder: the emulator sees no change below one that starts with a dot. */
const builtFor = (folder: string) => path.join(ROOT, 'build/functions', path.basename(folder));

const remove = (folder: string) => rm(folder, { recursive: true, force: true });

/** Builds the functions and starts the emulators and the local sites, but not the app. */
export async function startStack(folder: string, options: StackOptions = {}): Promise<OpenStack> {
  if (await runningStack(folder)) throw new Error(`The stack in ${folder} is already running.`);
  const { portOffset, dataFolder } = options;
  const stack = { folder, ports: await freePorts(portOffset) };
  const functionsFolder = builtFor(folder);

  await remove(functionsFolder);
  if (!dataFolder) await remove(folder);
  await mkdir(folder, { recursive: true });
  for (const [side, values] of Object.entries(localSettings(stack))) {
    await writeFile(path.join(folder, `${side}.json`), JSON.stringify(values, null, 2));
  }
  await bundleFunctions(functionsFolder, folder);
  await symlink(MODELS_FOLDER, path.join(functionsFolder, 'models'), 'junction');

  const stopEmulators = await launchEmulators({ ...stack, functionsFolder, dataFolder });
  await keepQueuesAwake(stack.ports);
  const siteServer = express()
    .get('/stack', (_, response) => response.send(folder))
    .use(sites)
    .listen(stack.ports.sites, HOST);
  await writeFile(portsFile(folder), JSON.stringify(stack.ports));
  return {
    ...stack,
    async stop() {
      siteServer.close().closeAllConnections();
      await stopEmulators();
      await Promise.all([portsFile(folder), functionsFolder].map(remove));
    },
  };
}

/** An empty stack on free ports, which leaves nothing behind. */
export async function startFreshStack(): Promise<OpenStack> {
  const stack = await startStack(stackFolder(`run-${process.pid}`));
  return { ...stack, stop: () => stack.stop().then(() => remove(stack.folder)) };
}

/** The kept stack with its functions brought up to date, or null where none is running. */
export async function joinKeptStack(): Promise<Stack | null> {
  const stack = await runningStack(KEPT_FOLDER);
  if (!stack) return null;
  const { length } = await readLog(stack.folder);
  if (await bundleFunctions(builtFor(stack.folder), stack.folder)) {
    await untilLogged(stack.folder, 'Loaded functions definitions', length);
  }
  return stack;
}
