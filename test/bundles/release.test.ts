import { mkdtemp, readdir, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { TEST_PASSWORD } from '@hemline/dev/clients';
import { beforeAll, describe, expect, test } from 'vitest';
import { PROJECT_ID } from '../emulators';
import { buildLicenceNotices } from './licenceNotices';
import {
  APP_DIRECTORY,
  buildBundle,
  compileBytecode,
  findLinkedPackages,
  PLATFORMS,
} from './toolchain';

let outputDirectory;
const getOutputPath = (platform, file) => path.join(outputDirectory, platform, file);

/** The bundle's modules, as paths from the repository root. */
async function listSources(platform) {
  return JSON.parse(await readFile(getOutputPath(platform, 'main.map'), 'utf8')).sources;
}

/** The directory of each package whose JavaScript or native code is in the app. */
async function listShippedPackages(platform) {
  const bundled = (await listSources(platform)).flatMap(
    source => /^.*node_modules\/(?:@[^/]+\/)?[^/]+/.exec(source)?.[0] ?? [],
  );
  return [
    ...[...new Set(bundled)].map(directory => path.join(APP_DIRECTORY, '..', directory)),
    ...(await findLinkedPackages(platform)).values(),
  ];
}

beforeAll(async () => {
  outputDirectory = await mkdtemp(path.join(tmpdir(), 'hemline-bundle-'));
  for (const platform of PLATFORMS)
    await buildBundle(platform, path.join(outputDirectory, platform));
  return () => rm(outputDirectory, { recursive: true });
}, 1_800_000);

describe.each(PLATFORMS)('the %s release bundle', platform => {
  async function findInBundle(texts) {
    const code = await readFile(getOutputPath(platform, 'main.js'), 'utf8');
    return texts.filter(text => code.includes(text));
  }

  test('compiles with Hermes', async () => {
    const bytecodeFile = getOutputPath(platform, 'main.hbc');
    await compileBytecode(getOutputPath(platform, 'main.js'), bytecodeFile);
    expect((await stat(bytecodeFile)).size).toBeGreaterThan(1_000_000);
  });

  test('calls no built-in that browsers have and Hermes lacks', async () => {
    const unsupported = [
      '.toSorted(',
      'Object.groupBy(',
      'Map.groupBy(',
      'Array.fromAsync(',
      'Intl.Segmenter(',
    ];
    expect(await findInBundle(unsupported)).toEqual([]);
  });

  test('has one Firebase app registry and the React Native builds of Auth and Firestore', async () => {
    const sources = await listSources(platform);
    expect(sources.filter(source => source.includes('/@firebase/app/'))).toHaveLength(1);
    expect(sources).toContain('/node_modules/@firebase/auth/dist/rn/index.js');
    expect(sources).toContain('/node_modules/@firebase/firestore/dist/index.rn.js');
  });

  test('is made from the app alone, with no tooling, test or browser file', async () => {
    const ownSources = (await listSources(platform)).filter(
      source => !source.includes('node_modules'),
    );
    expect(ownSources).toContain('/app/src/App.tsx');
    expect(
      ownSources.filter(source =>
        /^\/(dev|test|app\/jest|\.hemline)\/|\.(test|web)\./.test(source),
      ),
    ).toEqual([]);
  });

  test('holds no test login or local project', async () => {
    expect(await findInBundle(['@hemline.test', TEST_PASSWORD, PROJECT_ID])).toEqual([]);
  });

  test('carries the photo checker and the fonts, so that both work offline', async () => {
    const assets = await readdir(getOutputPath(platform, 'assets'), { recursive: true });
    expect(assets).toContainEqual(expect.stringMatching(/photo-?checker\.html$/));
    expect(assets.filter(name => name.endsWith('.ttf'))).toHaveLength(4);
  });
});

test('the licence notices cover every shipped package (--update rewrites them)', async () => {
  const packageDirectories = await Promise.all(PLATFORMS.map(listShippedPackages));
  const notices = buildLicenceNotices(packageDirectories.flat());

  await expect(`${JSON.stringify(notices, null, 2)}\n`).toMatchFileSnapshot(
    '../../app/src/screens/licences/notices.json',
  );
});
