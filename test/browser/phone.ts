import type { Locator, Page } from '@playwright/test';

/** Leaves on the phone what a finished onboarding would have, with or without a reference photo. */
export async function skipOnboarding(page: Page, profileId: string, photo?: Buffer) {
  await page.goto('/phone.css');
  await page.evaluate(
    async ({ profileId, jpeg }) => {
      if (jpeg) {
        const bytes = await (await fetch(`data:image/jpeg;base64,${jpeg}`)).blob();
        const files = await caches.open('hemline-media');
        await files.put(`/reference/${profileId}/sample.jpg`, new Response(bytes));
      }
      const photo = jpeg ? { id: 'sample', capturedAt: Date.now() } : null;
      const state = { [profileId]: { onboarded: true, photo, earlierPhotoIds: [] } };
      localStorage.setItem('hemline.device', JSON.stringify({ state, version: 1 }));
    },
    { profileId, jpeg: photo?.toString('base64') },
  );
}

/** Taps a control that opens the gallery, and chooses files in it. */
export async function chooseFiles(
  control: Locator,
  files: { name: string; mimeType: string; buffer: Buffer }[],
) {
  const chooser = control.page().waitForEvent('filechooser');
  await control.click();
  await (await chooser).setFiles(files);
}

export const choosePicture = (control: Locator, buffer: Buffer) =>
  chooseFiles(control, [{ name: 'photo.jpg', mimeType: 'image/jpeg', buffer }]);

/** Starts the app again in airplane mode. Only its own code, which a phone holds, still loads. */
export async function restartOffline(page: Page, path: string) {
  const { origin } = new URL(page.url());
  await page.route(
    url => url.origin !== origin,
    route => route.abort('internetdisconnected'),
  );
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.goto(path);
}

/** The path of every picture stored on the phone. */
export function storedPictures(page: Page) {
  return page.evaluate(async () => {
    const requests = await (await caches.open('hemline-media')).keys();
    return requests.map(({ url }) => new URL(url).pathname);
  });
}

export async function dragBy(control: Locator, across: number, down: number) {
  const { mouse } = control.page();
  await control.hover();
  const { x, y, width, height } = await control.boundingBox();
  await mouse.down();
  await mouse.move(x + width / 2 + across, y + height / 2 + down, { steps: 8 });
  await mouse.up();
}
