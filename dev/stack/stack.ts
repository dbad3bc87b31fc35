import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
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
import { KEPT_FOLDER, portsFile, runningStack, type Stack, stackFolder } from './description';
import { bundleInCheckout, getBundleDirectory } from './functions';
import { localSettings } from './settings';

export interface OpenStack extends Stack {
  emulatorPid: number;
  stop: () => Promise<void>;
}

interface StackOptions {
  /** Added to the usual ports. Without it the stack takes a random one. */
  portOffset?: number;
  /** Where its accounts and documents are kept. Without it the stack starts empty. */
  dataFolder?: string;
  /** Builds the functions with the settings in `stackDirectory`, and returns their directory. */
  buildFunctions?: (stackDirectory: string) => Promise<string>;
}

const remove = (folder: string) => rm(folder, { recursive: true, force: true });

/** Builds the functions and starts the emulators and the local sites, but not the app. */
export async function startStack(folder: string, options: StackOptions = {}): Promise<OpenStack> {
  if (await runningStack(folder)) throw new Error(`The stack in ${folder} is already running.`);
  const { portOffset, dataFolder, buildFunctions = bundleInCheckout } = options;
  const stack = { folder, ports: await freePorts(portOffset) };

  if (!dataFolder) await remove(folder);
  await mkdir(folder, { recursive: true });
  for (const [side, values] of Object.entries(localSettings(stack))) {
    await writeFile(path.join(folder, `${side}.json`), JSON.stringify(values, null, 2));
  }
  const functionsFolder = await buildFunctions(folder);

  const emulators = await launchEmulators({ ...stack, functionsFolder, dataFolder });
  await keepQueuesAwake(stack.ports);
  const siteServer = express()
    .get('/stack', (_, response) => response.send(folder))
    .use(sites)
    .listen(stack.ports.sites, HOST);
  await writeFile(portsFile(folder), JSON.stringify(stack.ports));
  return {
    ...stack,
    emulatorPid: emulators.pid,
    async stop() {
      siteServer.close().closeAllConnections();
      await emulators.stop();
      await Promise.all([portsFile(folder), functionsFolder].map(remove));
    },
  };
}

/** An empty stack on free ports, which leaves nothing behind. */
export async function startFreshStack(options?: StackOptions): Promise<OpenStack> {
  const stack = await startStack(stackFolder(`run-${randomUUID()}`), options);
  return { ...stack, stop: () => stack.stop().then(() => remove(stack.folder)) };
}

/** The kept stack with its functions brought up to date, or null where none is running. */
export async function joinKeptStack(): Promise<Stack | null> {
  const stack = await runningStack(KEPT_FOLDER);
  if (!stack) return null;
  const { length } = await readLog(stack.folder);
  if (await bundleFunctions(getBundleDirectory(stack.folder), stack.folder)) {
    await untilLogged(stack.folder, 'Loaded functions definitions', length);
  }
  return stack;
}
