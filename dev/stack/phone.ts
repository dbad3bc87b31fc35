import path from 'node:path';
import { execa } from 'execa';
import { z } from 'zod';
import { describeLogins } from '../seed';
import { ROOT, runningStack } from './description';
import { DEVELOPMENT_FOLDER, startDevelopmentStack } from './development';
import { stopAll, stopOnInterrupt } from './interrupt';
import { proxyPort, writeLanSettings } from './lanProxy';

const [platform, ...options] = process.argv.slice(2);

stopOnInterrupt(0);
const stack = (await runningStack(DEVELOPMENT_FOLDER)) ?? (await startDevelopmentStack());
console.log(describeLogins());

const { auth, firestore, functions, sites } = stack.ports;
const appPorts = [auth, firestore, functions, sites];

// A physical iPhone has no port forwarding, so it connects over the local network.
const lanAddress = z.ipv4().optional().parse(process.env.HEMLINE_LAN_ADDRESS);
if (lanAddress) await Promise.all(appPorts.map(port => proxyPort(lanAddress, port)));
const settingsDirectory = lanAddress ? await writeLanSettings(stack, lanAddress) : stack.folder;

/** Makes this computer's ports an Android device's own. The iOS simulator shares them already. */
async function forwardPorts(): Promise<void> {
  for (const port of appPorts) {
    await execa`adb wait-for-device reverse tcp:${port} tcp:${port}`;
  }
}

const expo = execa({
  cwd: path.join(ROOT, 'app'),
  env: { HEMLINE_SETTINGS: settingsDirectory },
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
