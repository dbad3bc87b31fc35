import { once } from 'node:events';
import { createServer } from 'node:http';
import { HOST } from '@hemline/test/emulators';
import { expect, onTestFinished, test } from 'vitest';
import { proxyPort } from './lanProxy';

/** Only Linux routes a second loopback address by default. */
const SECOND_ADDRESS = '127.0.0.2';

test.runIf(process.platform === 'linux')(
  'a request is forwarded to the loopback server',
  async () => {
    const echoServer = createServer((request, response) => request.pipe(response)).listen(0, HOST);
    await once(echoServer, 'listening');
    const { port } = echoServer.address();
    const proxy = await proxyPort(SECOND_ADDRESS, port);
    onTestFinished(() => {
      proxy.close();
      echoServer.close().closeAllConnections();
    });

    const response = await fetch(`http://${SECOND_ADDRESS}:${port}`, {
      method: 'POST',
      body: 'ping',
    });

    expect(await response.text()).toBe('ping');
  },
);
