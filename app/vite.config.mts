import react from '@vitejs/plugin-react';
import path from 'node:path';
import { defineConfig } from 'vite';
import { loadSettings } from '../settings/index.js';
import { reactNativeWeb } from './web/reactNativeWeb.mjs';

const here = (folder: string) => path.join(import.meta.dirname, folder);

export default defineConfig({
  root: here('web'),
  plugins: [reactNativeWeb(), react()],
  resolve: { alias: { ...loadSettings('app').aliases, '@': here('src') } },
  server: { host: '127.0.0.1' },
  build: { outDir: here('build/preview'), emptyOutDir: true, chunkSizeWarningLimit: 5000 },
});
