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

/** Taps a control that opens the gallery, and chooses a file in it. */
export async function choosePicture(control: Locator, buffer: Buffer) {
  const chooser = control.page().waitForEvent('filechooser');
  await control.click();
  await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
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
