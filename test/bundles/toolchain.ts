// The Node.js steps of the native builds, run with the arguments that Xcode and Gradle pass.
import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import memoize from 'memoize';

export const PLATFORMS = ['ios', 'android'];
export const APP_DIRECTORY = path.join(import.meta.dirname, '../../app');

const { resolve } = createRequire(path.join(APP_DIRECTORY, 'package.json'));

const HERMES_COMPILER = path.join(
  path.dirname(resolve('hermes-compiler/package.json')),
  `hermesc/${{ linux: 'linux64', darwin: 'osx', win32: 'win64' }[process.platform]}-bin/hermesc`,
);

const RELEASE_ENVIRONMENT = {
  ...process.env,
  HEMLINE_SETTINGS: 'settings',
  NODE_ENV: 'production',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

async function runCommand(command: string, args: string[]): Promise<string> {
  const options = { cwd: APP_DIRECTORY, env: RELEASE_ENVIRONMENT };
  return (await promisify(execFile)(command, args, options)).stdout;
}

const runScript = (script: string, args: string[]) =>
  runCommand(process.execPath, [resolve(script), ...args]);

/** Writes `main.js`, `main.map` and `assets/` to `outputDirectory`. */
export async function buildBundle(platform: string, outputDirectory: string): Promise<void> {
  const options = {
    platform,
    dev: false,
    minify: false,
    'entry-file': path.join(APP_DIRECTORY, 'index.ts'),
    'bundle-output': path.join(outputDirectory, 'main.js'),
    'sourcemap-output': path.join(outputDirectory, 'main.map'),
    'assets-dest': path.join(outputDirectory, 'assets'),
    'max-workers': 2,
  };
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, String(value)]);
  await runScript('expo/bin/cli', ['export:embed', ...flags]);
}

export async function compileBytecode(sourceFile: string, outputFile: string): Promise<void> {
  await runCommand(HERMES_COMPILER, ['-emit-binary', '-O0', '-w', '-out', outputFile, sourceFile]);
}

export async function runCodegen(platform: string, outputDirectory: string): Promise<void> {
  await runScript('react-native/scripts/generate-codegen-artifacts.js', [
    ...['--path', APP_DIRECTORY],
    ...['--targetPlatform', platform],
    ...['--outputPath', outputDirectory],
    // Without this flag, React Native's own spec is written into node_modules.
    '--forceOutputPath',
  ]);
}

async function runAutolinking(command: string, platform: string) {
  const args = [command, '--json', '--platform', platform];
  return JSON.parse(await runScript('expo/bin/autolinking', args));
}

/** Maps each autolinked React Native library and Expo module to its package directory. */
export const findLinkedPackages = memoize(async (platform: string) => {
  const { dependencies } = await runAutolinking('react-native-config', platform);
  const expoModules = await runAutolinking('search', platform === 'ios' ? 'apple' : platform);
  return new Map([
    ...Object.entries(dependencies).map(([name, library]) => [name, library.root]),
    ...Object.entries(expoModules).map(([name, expoModule]) => [name, expoModule.path]),
  ]);
});
