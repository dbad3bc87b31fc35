import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { IOSConfig } from '@expo/config-plugins';
import plist from '@expo/plist';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { expo as appConfig } from '../../app/app.json';
import { findPackageDirectory } from './packages';
import { APP_DIRECTORY, findLinkedPackages } from './toolchain';

const TARGET_DIRECTORY = path.join(APP_DIRECTORY, 'ios/Hemline');

const readPlist = file => plist.parse(readFileSync(file, 'utf8'));

function listFiles(directory, pattern) {
  return readdirSync(directory, { recursive: true })
    .filter(entry => pattern.test(entry))
    .map(entry => path.join(directory, entry));
}

/** The required-reason API categories in the privacy manifests below `directory`. */
function listApiCategories(directory) {
  return listFiles(directory, /\.xcprivacy$/)
    .flatMap(file => readPlist(file).NSPrivacyAccessedAPITypes)
    .map(api => api.NSPrivacyAccessedAPIType);
}

const infoPlist = readPlist(path.join(TARGET_DIRECTORY, 'Info.plist'));

test('there is a purpose string for the camera, microphone and photos, and none for location', () => {
  expect(Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription'))).toEqual([
    'NSCameraUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('no linked library imports Core Location', async () => {
  const packageDirectories = [...(await findLinkedPackages('ios')).values()];
  const sourceFiles = packageDirectories.flatMap(directory =>
    listFiles(directory, /\.(h|m|mm|swift|podspec)$/),
  );

  expect(sourceFiles).not.toEqual([]);
  expect(sourceFiles.filter(file => readFileSync(file).includes('CoreLocation'))).toEqual([]);
});

test('the privacy manifest declares the API categories that the libraries use', async () => {
  const linkedPackages = await findLinkedPackages('ios');
  const packageDirectories = [findPackageDirectory('react-native'), ...linkedPackages.values()];

  expect(new Set(listApiCategories(TARGET_DIRECTORY))).toEqual(
    new Set(packageDirectories.flatMap(listApiCategories)),
  );
});

test('the privacy manifest, icons and launch screen are copied into the app', () => {
  const project = IOSConfig.XcodeUtils.getPbxproj(APP_DIRECTORY);
  const { files } = project.pbxResourcesBuildPhaseObj(project.getFirstTarget().uuid);

  expect(files.map(({ comment }) => comment)).toEqual(
    expect.arrayContaining([
      'PrivacyInfo.xcprivacy in Resources',
      'Images.xcassets in Resources',
      'SplashScreen.storyboard in Resources',
    ]),
  );
});

test('the icon is 1024 pixels square with no alpha channel, as the App Store requires', async () => {
  const icon = 'Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png';

  expect(await sharp(path.join(TARGET_DIRECTORY, icon)).metadata()).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
});

test('the bundle identifier and version match app.json', () => {
  const identifier = IOSConfig.BundleIdentifier.getBundleIdentifierFromPbxproj(APP_DIRECTORY);

  expect(identifier).toBe(appConfig.ios.bundleIdentifier);
  expect(infoPlist.CFBundleShortVersionString).toBe(appConfig.version);
});
