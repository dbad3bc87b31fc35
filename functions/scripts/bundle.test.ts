import { spawnSync } from 'node:child_process';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { bundleFunctions } from './bundle';

const folder = await mkdtemp(path.join(tmpdir(), 'hemline-functions-'));
await bundleFunctions(folder, 'settings');
afterAll(() => rm(folder, { recursive: true }));

const read = file => readFile(path.join(folder, file), 'utf8');

async function loadedAtStart(file) {
  const code = await read(file);
  const chunks = [...code.matchAll(/(?:from|import) "(\.\/[\w-]+\.js)"/g)];
  return code + (await Promise.all(chunks.map(([, chunk]) => loadedAtStart(chunk)))).join('');
}

test('a function starts without the engine', async () => {
  const code = await loadedAtStart('index.js');
  expect(code.includes('// functions/src/tryOn/workers.ts')).toBe(true);
  expect(code.match(/^\/\/ engine\/.*/gm)).toBeNull();
});

test('release functions hold nothing from dev/ or test/', async () => {
  const code = (await Promise.all((await readdir(folder)).map(read))).join('');
  expect(code.includes('// engine/src/')).toBe(true);
  expect(code.match(/^\/\/ (dev|test)\/.*/gm)).toBeNull();
});

test('a build with no media store names the setting', async () => {
  await writeFile(path.join(folder, 'server.json'), '{}');
  await expect(bundleFunctions(folder, folder)).rejects.toThrow('"adapters"');
});

const runPredeploy = directory =>
  spawnSync(process.execPath, [path.join(directory, 'predeploy.js')], { encoding: 'utf8' });

test('a deploy refuses a media directory that instances do not share', () => {
  const { status, stderr } = runPredeploy(folder);
  expect(status).toBe(1);
  expect(stderr).toContain('mediaFolder.sharedMount');
});

test('a deploy accepts a shared mount', async () => {
  const release = JSON.parse(await readFile('settings/server.json', 'utf8'));
  const mediaFolder = { path: 'media', sharedMount: true };
  await writeFile(path.join(folder, 'server.json'), JSON.stringify({ ...release, mediaFolder }));
  const outputDirectory = path.join(folder, 'shared');
  await bundleFunctions(outputDirectory, folder);
  expect(runPredeploy(outputDirectory).status).toBe(0);
});
