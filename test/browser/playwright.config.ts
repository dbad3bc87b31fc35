import { currentStack } from '@hemline/dev/stack';
import { defineConfig } from '@playwright/test';
import { urlOf } from '../emulators';
import { launchOptions } from './chromium';

// Workers load this file again, and inherit the name.
process.env.HEMLINE_RUN ??= String(process.pid);

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: `../../.hemline/browser/${process.env.HEMLINE_RUN}`,
  reporter: 'list',
  workers: 1,
  // A wait may span a cold start and a render on a busy machine.
  timeout: 240_000,
  expect: { timeout: 60_000 },
  use: {
    baseURL: urlOf(currentStack().ports.app),
    actionTimeout: 60_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions,
  },
});
