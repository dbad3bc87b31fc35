import { execFile } from 'node:child_process';
import { mkdtemp, readdir, readFile, rm, stat } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { TEST_PASSWORD } from '@hemline/dev/clients';
import { beforeAll, describe, expect, test } from 'vitest';
import { PROJECT_ID } from '../emulators';

const run = promisify(execFile);
const APP = path.join(import.meta.dirname, '../../app');
const { resolve } = createRequire(path.join(APP, 'package.json'));

const HERMES = path.join(
  path.dirname(resolve('hermes-compiler/package.json')),
  `hermesc/${{ linux: 'linux64', darwin: 'osx', win32: 'win64' }[process.platform]}-bin/hermesc`,
);
const env = {
  ...process.env,
  HEMLINE_SETTINGS: 'settings',
  NODE_ENV: 'production',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

describe.each(['ios', 'android'])('the %s release bundle', platform => {
  let folder;
  const built = name => path.join(folder, name);

  // The command that Xcode and Gradle run.
  beforeAll(async () => {
    folder = await mkdtemp(path.join(tmpdir(), 'hemline-bundle-'));
    const options = {
      platform,
      dev: false,
      minify: false,
      'entry-file': path.join(APP, 'index.ts'),
      'bundle-output': built('main.js'),
      'sourcemap-output': built('main.map'),
      'assets-dest': built('assets'),
      'max-workers': 2,
    };
    const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, String(value)]);
    await run(process.execPath, [resolve('expo/bin/cli'), 'export:embed', ...flags], {
      cwd: APP,
      env,
    });
    return () => rm(folder, { recursive: true });
  }, 900_000);

  test('compiles with Hermes', async () => {
    await run(HERMES, ['-emit-binary', '-O0', '-w', '-out', built('main.hbc'), built('main.js')]);
    expect((await stat(built('main.hbc'))).size).toBeGreaterThan(1_000_000);
  });

  test('is made from the app alone, with no tooling, test or browser file', async () => {
    const { sources } = JSON.parse(await readFile(built('main.map'), 'utf8'));
    const ours = sources.filter(source => !source.includes('node_modules'));
    expect(ours).toContain('/app/src/App.tsx');
    expect(
      ours.filter(source => /^\/(dev|test|app\/jest|\.hemline)\/|\.(test|web)\./.test(source)),
    ).toEqual([]);
  });

  test('holds no test login or local project', async () => {
    const code = await readFile(built('main.js'), 'utf8');
    expect(
      ['@hemline.test', TEST_PASSWORD, PROJECT_ID].filter(text => code.includes(text)),
    ).toEqual([]);
  });

  test('carries the photo checker and the fonts, so that both work offline', async () => {
    const assets = await readdir(built('assets'), { recursive: true });
    expect(assets).toContainEqual(expect.stringMatching(/photo-?checker\.html$/));
    expect(assets.filter(name => name.endsWith('.ttf'))).toHaveLength(4);
  });
});
