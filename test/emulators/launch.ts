import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, open, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import which from 'which';
import { z } from 'zod';
import { HOST, offCloud, type Ports, PROJECT_ID } from './addresses';

const ROOT = path.join(import.meta.dirname, '../..');
const STARTUP_TIMEOUT_MS = 240_000;

const section = z.record(z.string(), z.unknown());
const projectSchema = z.object({
  firestore: z.object({ rules: z.string() }),
  functions: section,
  emulators: section,
});

interface Launch {
  /** Where the configuration and the log are written. */
  folder: string;
  functionsFolder: string;
  ports: Ports;
  /** Where accounts and documents are loaded from, and saved on stopping. */
  dataFolder?: string;
}

/** The project's firebase.json, on other ports and for another folder. */
async function writeConfiguration({ folder, functionsFolder, ports }: Launch): Promise<void> {
  const text = await readFile(path.join(ROOT, 'firebase.json'), 'utf8');
  const project = projectSchema.parse(JSON.parse(text));
  const listen = (name: keyof Ports) => ({ host: HOST, port: ports[name] });
  const others = ['auth', 'functions', 'tasks', 'eventarc', 'hub', 'logging'] as const;
  const configuration = {
    firestore: { rules: path.join(ROOT, project.firestore.rules) },
    functions: {
      ...project.functions,
      source: path.relative(folder, functionsFolder),
      ignore: ['models'],
    },
    emulators: {
      ...project.emulators,
      ...Object.fromEntries(others.map(name => [name, listen(name)])),
      firestore: { ...listen('firestore'), websocketPort: ports.firestoreSocket },
    },
  };
  await writeFile(path.join(folder, 'firebase.json'), JSON.stringify(configuration, null, 2));
}

/** Gives the command line no login, and no cause to check for news or updates. */
async function offlineEnvironment(scratch: string, ports: Ports) {
  await mkdir(path.join(scratch, 'configstore'));
  const state = JSON.stringify({ motd: { fetched: Date.now() }, usage: false });
  await writeFile(path.join(scratch, 'configstore/firebase-tools.json'), state);
  return {
    // Firestore's emulator is too lightly used to repay Java's optimising compiler.
    JAVA_TOOL_OPTIONS: '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC',
    // As sharp advises for glibc, whose per-thread heaps fragment.
    MALLOC_ARENA_MAX: '2',
    ...process.env,
    ...offCloud(ports),
    XDG_CONFIG_HOME: scratch,
    // Emulators of one project find each other through a file here.
    TMPDIR: scratch,
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: String(STARTUP_TIMEOUT_MS / 1000),
  };
}

/** A system-wide copy may come with the Firestore emulator, which ours would have to download. */
async function firebaseCommand(): Promise<string> {
  const found = (await which('firebase', { all: true, nothrow: true })) ?? [];
  const own = path.join(ROOT, 'node_modules/.bin/firebase');
  return found.find(command => !command.includes('node_modules')) ?? own;
}

export const logFile = (folder: string) => path.join(folder, 'emulators.log');
export const readLog = (folder: string) => readFile(logFile(folder), 'utf8');

/** Waits for a line beyond the first `from` characters of the log, and rejects on a failure. */
export async function untilLogged(folder: string, line: string, from = 0, signal?: AbortSignal) {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  for (;;) {
    const log = (await readLog(folder)).slice(from);
    if (log.includes('Failed to load function def') || signal?.aborted || Date.now() > deadline) {
      throw new Error(`The emulators did not start:\n${log.slice(-4000)}`);
    }
    if (log.includes(line)) return;
    await sleep(250);
  }
}

/** Starts Auth, Firestore and Functions with its task queues. Returns their `pid` and `stop`. */
export async function launchEmulators(launch: Launch) {
  const { folder, ports, dataFolder } = launch;
  await writeConfiguration(launch);
  const options = ['--only', 'auth,firestore,functions', '--project', PROJECT_ID];
  if (dataFolder) {
    await mkdir(dataFolder, { recursive: true });
    options.push('--import', dataFolder, '--export-on-exit');
  }

  const scratch = await mkdtemp(path.join(tmpdir(), 'hemline-'));
  const log = await open(logFile(folder), 'w');
  const emulators = spawn(await firebaseCommand(), ['emulators:start', ...options], {
    cwd: folder,
    env: await offlineEnvironment(scratch, ports),
    stdio: ['ignore', log.fd, log.fd],
    // Out of reach of Ctrl-C: a second interrupt would make them quit without saving.
    detached: true,
  });
  // Its input closes however this process ends, so even a kill leaves no emulator behind.
  const watchdog = spawn('sh', ['-c', 'read line; kill $0', String(emulators.pid)], {
    stdio: ['pipe', 'ignore', 'ignore'],
    detached: true,
  });
  const gone = new AbortController();
  const exited = once(emulators, 'exit').finally(() => {
    watchdog.kill();
    gone.abort();
  });
  const stop = async () => {
    watchdog.stdin.end();
    await exited;
    await Promise.all([log.close(), rm(scratch, { recursive: true, force: true })]);
  };

  try {
    await untilLogged(folder, 'All emulators ready', 0, gone.signal);
  } catch (error) {
    await stop();
    throw error;
  }
  return { pid: Number(emulators.pid), stop };
}
