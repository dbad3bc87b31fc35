import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import { connect, createServer, type Server } from 'node:net';
import path from 'node:path';
import { pipeline } from 'node:stream';
import { HOST } from '@hemline/test/emulators';
import type { Stack } from './description';
import { localSettings } from './settings';

/** Forwards TCP connections on `lanAddress` to the same `port` on the loopback interface. */
export async function proxyPort(lanAddress: string, port: number): Promise<Server> {
  const server = createServer(socket => {
    // `pipeline` destroys both sockets on an error, which the app handles as a failed request.
    pipeline(socket, connect(port, HOST), socket, () => undefined);
  });
  await once(server.listen(port, lanAddress).unref(), 'listening');
  return server;
}

/** Writes an app.json whose URLs use `lanAddress`, and returns its directory. */
export async function writeLanSettings(stack: Stack, lanAddress: string): Promise<string> {
  const settingsDirectory = path.join(stack.folder, 'lan');
  const settings = JSON.stringify(localSettings(stack).app, null, 2).replaceAll(HOST, lanAddress);
  await mkdir(settingsDirectory, { recursive: true });
  await writeFile(path.join(settingsDirectory, 'app.json'), settings);
  return settingsDirectory;
}
