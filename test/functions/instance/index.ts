import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { bundleFunctions } from '@hemline/functions/bundle';
import { afterAll } from 'vitest';
import { HOST, offCloud } from '../../emulators';
import { stack } from '../harness';

const ROOT = path.join(import.meta.dirname, '../../..');
const settingsIn = async folder => JSON.parse(await readFile(`${folder}/server.json`, 'utf8'));

/**
 * Builds the functions with the release settings, on this stack's data. The result runs requests
 * side by side in one new process, as a deployed instance does and the emulator does not.
 */
export async function buildInstance(changes = {}) {
  const folder = await mkdtemp(path.join(ROOT, 'build/functions/instance-'));
  afterAll(() => rm(folder, { recursive: true }));
  const { firebase, mediaFolder } = await settingsIn(stack.folder);
  const settings = { ...(await settingsIn(`${ROOT}/settings`)), firebase, mediaFolder, ...changes };
  await writeFile(`${folder}/server.json`, JSON.stringify(settings));
  await bundleFunctions(folder, folder);
  await symlink(`${ROOT}/engine/models`, `${folder}/models`, 'junction');

  const { ports } = stack;
  const local = {
    ...offCloud(ports),
    FIRESTORE_EMULATOR_HOST: `${HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${ports.auth}`,
    CLOUD_TASKS_EMULATOR_HOST: `${HOST}:${ports.tasks}`,
  };

  /** Resolves with each request's `result` or `refusal`, or with null if the process died. */
  return async (name, requests, variables = {}) => {
    const env = { ...process.env, ...local, ...variables };
    const child = fork(`${import.meta.dirname}/serve.js`, { env, execArgv: [] });
    let outcomes = null;
    child.once('message', message => (outcomes = message));
    child.send({ folder, name, requests });
    await once(child, 'close');
    return outcomes;
  };
}

export const requestFrom = ({ user, email }, data) => ({
  auth: { uid: user.uid, token: { email } },
  data,
});
