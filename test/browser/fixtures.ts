import { mkdir, writeFile } from 'node:fs/promises';
import { type Admin, adminOf, copySampleGarment, type Shopper, signUp } from '@hemline/dev/clients';
import { drawFigure } from '@hemline/dev/samples/figure';
import type { GarmentName } from '@hemline/dev/samples/garments';
import { currentStack, LOCAL_PROJECT, type Stack } from '@hemline/dev/stack';
import type { Garment } from '@hemline/domain';
import { test as base, expect, type Page } from '@playwright/test';
import { skipOnboarding } from './phone';

export { expect };

/** What Chromium logs for the failed and blocked requests that tests provoke. */
const REQUEST_FAILURE = /Failed to load resource|Content Security Policy/;

interface Fixtures {
  stack: Stack;
  admin: Admin;
  /** A new account with its starter credits, made through the server's interface. */
  shopper: Shopper;
  /** Gives `shopper` a copy of an analysed sample garment. */
  addGarment: (name: GarmentName) => Promise<Garment>;
  /** Opens the app with a kept login: that of `shopper`, unless another is given. */
  signIn: (options?: { as?: Shopper; path?: string; photo?: Buffer }) => Promise<void>;
}

/** Stores what the app would have stored at sign-in, once, so that signing out still works. */
async function keepLogin(page: Page, { user, profileId }: Shopper) {
  const entries = {
    [`firebase:authUser:${LOCAL_PROJECT.apiKey}:[DEFAULT]`]: JSON.stringify(user),
    'hemline.account.v1': JSON.stringify({ authId: user.uid, profileId, email: user.email }),
  };
  await page.addInitScript(
    ({ entries, marker }) => {
      if (window !== window.top || !location.host || localStorage.getItem(marker)) return;
      for (const entry of Object.entries({ ...entries, [marker]: '1' })) {
        localStorage.setItem(...entry);
      }
    },
    { entries, marker: `test.${crypto.randomUUID()}` },
  );
}

export const test = base.extend<Fixtures>({
  stack: [currentStack(), { option: true }],
  admin: ({ stack }, provide) => provide(adminOf(stack)),
  shopper: async ({ stack }, provide) => provide(await signUp(stack)),
  addGarment: ({ stack, shopper }, provide) =>
    provide(name => copySampleGarment(stack, shopper.profileId, name)),

  // The default fake camera shows an animation, whose frames do not all get the same verdict.
  launchOptions: async ({ launchOptions }, provide, { project }) => {
    const cameraFile = `${project.outputDir}/camera.mjpeg`;
    await mkdir(project.outputDir, { recursive: true });
    await writeFile(cameraFile, await drawFigure());
    const args = [...launchOptions.args, `--use-file-for-fake-video-capture=${cameraFile}`];
    await provide({ ...launchOptions, args });
  },

  page: async ({ page }, provide) => {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(String(error)));
    page.on('console', message => {
      if (message.type() === 'error' && !REQUEST_FAILURE.test(message.text()))
        errors.push(message.text());
    });
    await provide(page);
    expect(errors, 'uncaught and logged errors in the page').toEqual([]);
  },

  signIn: ({ page, shopper }, provide) =>
    provide(async ({ as = shopper, path = '/', photo } = {}) => {
      await skipOnboarding(page, as.profileId, photo);
      await keepLogin(page, as);
      await page.goto(path);
    }),
});
