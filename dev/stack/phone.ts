import path from 'node:path';
import { execa } from 'execa';
import { z } from 'zod';
import { describeLogins } from '../seed';
import { ROOT, runningStack } from './description';
import { DEVELOPMENT_FOLDER, startDevelopmentStack } from './development';
import { stopAll, stopOnInterrupt } from './interrupt';

const [platform, ...options] = process.argv.slice(2);

stopOnInterrupt(0);
const { folder, ports } =
  (await runningStack(DEVELOPMENT_FOLDER)) ?? (await startDevelopmentStack());
console.log(describeLogins());

/** Makes this computer's ports an Android device's own. The iOS simulator shares them already. */
async function forwardPorts(): Promise<void> {
  for (const port of [ports.auth, ports.firestore, ports.functions, ports.sites]) {
    await execa`adb wait-for-device reverse tcp:${port} tcp:${port}`;
  }
}

const expo = execa({
  cwd: path.join(ROOT, 'app'),
  env: { HEMLINE_SETTINGS: folder },
  preferLocal: true,
  stdio: 'inherit',
});
try {
  await Promise.all([
    expo`expo run:${z.enum(['ios', 'android']).parse(platform)} ${options}`,
    platform === 'android' && forwardPorts(),
  ]);
} finally {
  await stopAll();
}
