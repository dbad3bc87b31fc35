import path from 'node:path';
import { HOST } from '@hemline/test/emulators';
import { execa } from 'execa';
import { createServer, preview } from 'vite';
import { ROOT, type Stack } from './description';

/** `live` follows edits, `still` shows them only on a reload, and `built` is a release build. */
export type PreviewKind = 'live' | 'still' | 'built';

const APP = path.join(ROOT, 'app');

/** Serves the app on the stack's `app` port. Resolves with how to stop. */
export async function servePreview({ folder, ports }: Stack, kind: PreviewKind) {
  process.env.HEMLINE_SETTINGS = folder;
  try {
    const shared = { configFile: path.join(APP, 'vite.config.mts'), logLevel: 'warn' } as const;
    const address = { host: HOST, port: ports.app, strictPort: true };
    if (kind === 'built') {
      const outDir = path.join(folder, 'app');
      await execa({ cwd: APP, preferLocal: true })`vite build --logLevel warn --outDir ${outDir}`;
      const server = await preview({ ...shared, build: { outDir }, preview: address });
      return () => server.close();
    }
    const server = await createServer({
      ...shared,
      cacheDir: path.join(APP, `node_modules/.vite-${kind}`),
      server: { ...address, hmr: kind === 'live' },
    });
    await server.listen();
    return () => server.close();
  } finally {
    // Other builds that this process starts are release builds.
    delete process.env.HEMLINE_SETTINGS;
  }
}
