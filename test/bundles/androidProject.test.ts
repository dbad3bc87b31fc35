import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { XML } from '@expo/config-plugins';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { expo as appConfig } from '../../app/app.json';
import { APP_DIRECTORY, findLinkedPackages } from './toolchain';

const readProjectFile = file => readFile(path.join(APP_DIRECTORY, 'android/app', file), 'utf8');
const parseManifest = async text => (await XML.parseXMLAsync(text)).manifest;
const listPermissions = manifest => (manifest['uses-permission'] ?? []).map(element => element.$);

/** Reads a library's release manifests: those in its sources and those in its prebuilt archives. */
async function readLibraryManifests(packageDirectory) {
  const manifests = [];
  for (const entry of await readdir(packageDirectory, { recursive: true })) {
    const file = path.join(packageDirectory, entry);
    if (/^android.src.main.AndroidManifest\w*\.xml$/.test(entry)) {
      manifests.push(await readFile(file, 'utf8'));
    } else if (entry.endsWith('.aar')) {
      manifests.push(strFromU8(unzipSync(await readFile(file))['AndroidManifest.xml']));
    }
  }
  return Promise.all(manifests.map(parseManifest));
}

const appManifest = await parseManifest(await readProjectFile('src/main/AndroidManifest.xml'));

test('the app and its libraries request no location, storage or microphone permission', async () => {
  const packageDirectories = [...(await findLinkedPackages('android')).values()];
  const libraryManifests = await Promise.all(packageDirectories.map(readLibraryManifests));
  const declarations = [appManifest, ...libraryManifests.flat()].flatMap(listPermissions);
  const permissions = new Set(declarations.map(declaration => declaration['android:name']));
  for (const declaration of listPermissions(appManifest)) {
    if (declaration['tools:node'] === 'remove') permissions.delete(declaration['android:name']);
  }

  expect([...permissions].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.ACCESS_WIFI_STATE',
    'android.permission.BROADCAST_CLOSE_SYSTEM_DIALOGS',
    'android.permission.CAMERA',
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.VIBRATE',
    'android.permission.WAKE_LOCK',
  ]);
});

test('cloud backup is disabled', () => {
  expect(appManifest.application[0].$['android:allowBackup']).toBe('false');
});

test('the application id and version match app.json', async () => {
  const buildScript = await readProjectFile('build.gradle');

  expect(buildScript).toContain(`applicationId '${appConfig.android.package}'`);
  expect(buildScript).toContain(`versionName "${appConfig.version}"`);
});
