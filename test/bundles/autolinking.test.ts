import { existsSync } from 'node:fs';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { findPackageDirectory, readPackageJson } from './packages';
import { APP_DIRECTORY, findLinkedPackages, PLATFORMS, runCodegen } from './toolchain';

const { dependencies, expo } = readPackageJson(APP_DIRECTORY);
const nativeDependencies = Object.keys(dependencies).filter(name =>
  existsSync(path.join(findPackageDirectory(name), 'android')),
);

describe.each(PLATFORMS)('on %s', platform => {
  test('every dependency with native code is autolinked, unless it is excluded', async () => {
    const linkedPackages = await findLinkedPackages(platform);

    expect(nativeDependencies).toContain('react-native-webview');
    expect(nativeDependencies.filter(name => !linkedPackages.has(name))).toEqual(
      expo.autolinking[platform].exclude,
    );
  });

  test('codegen generates every dependency’s spec', async () => {
    const outputDirectory = await mkdtemp(path.join(tmpdir(), 'hemline-codegen-'));
    onTestFinished(() => rm(outputDirectory, { recursive: true }));
    const specNames = nativeDependencies.flatMap(
      name => readPackageJson(findPackageDirectory(name)).codegenConfig?.name ?? [],
    );

    await runCodegen(platform, outputDirectory);

    const entries = await readdir(outputDirectory, { recursive: true });
    const generatedNames = new Set(entries.map(entry => path.parse(entry).name));
    expect(specNames).toContain('RNCWebViewSpec');
    expect(specNames.filter(name => !generatedNames.has(name))).toEqual([]);
  });
});
