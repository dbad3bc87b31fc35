import { type Admin, adminOf, type Shopper, signUp } from '@hemline/dev/clients';
import { currentStack, LOCAL_PROJECT, type Stack } from '@hemline/dev/stack';
import { test as base, expect, type Page } from '@playwright/test';
import { skipOnboarding } from './phone';

export { expect };

interface Fixtures {
  stack: Stack;
  admin: Admin;
  /** A new account with its starter credits, made through the server's interface. */
  shopper: Shopper;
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

  page: async ({ page }, provide) => {
    const uncaught: Error[] = [];
    page.on('pageerror', error => uncaught.push(error));
    await provide(page);
    expect(uncaught, 'uncaught errors in the page').toEqual([]);
  },

  signIn: ({ page, shopper }, provide) =>
    provide(async ({ as = shopper, path = '/', photo } = {}) => {
      await skipOnboarding(page, as.profileId, photo);
      await keepLogin(page, as);
      await page.goto(path);
    }),
});
