import sharp from 'sharp';
import { drawFigure } from '@hemline/dev/samples/figure';
import { expect, test } from './fixtures';
import { choosePicture, storedPictures } from './phone';

test.beforeEach(({ signIn }) => signIn({ path: '/profile/photo' }));

test('acceptance 2: a photo cropped at the knees cannot be saved', async ({ page }) => {
  await choosePicture(
    page.getByTestId('photo-gallery'),
    await drawFigure({ framing: 'kneeCropped' }),
  );

  await expect(page.getByText('Full body must be visible')).toBeVisible();
  await expect(page.getByTestId('photo-retake')).toBeVisible();
  await expect(page.getByTestId('photo-save')).toHaveCount(0);
  expect(await storedPictures(page)).toEqual([]);
});

test('checking and saving a photo sends nothing', async ({
  page,
  context,
  baseURL,
  admin,
  shopper,
}) => {
  const photo = await drawFigure();
  await expect(page.getByTestId('photo-guide')).toBeVisible();
  const requests = [];
  context.on('request', request => requests.push(request));

  await choosePicture(page.getByTestId('photo-gallery'), photo);
  await page.getByTestId('photo-save').click();
  await expect(page.getByText('How tall are you?')).toBeVisible();

  const staysOnPhone = request =>
    request.method() === 'GET' &&
    [baseURL, 'blob:', 'data:'].some(own => request.url().startsWith(own));
  // Meanwhile the app confirms its login and listens to its documents. Neither can store anything.
  const onlyReads = request => /\/accounts:lookup\?|\.Firestore\/Listen\//.test(request.url());
  const others = requests.filter(request => !staysOnPhone(request) && !onlyReads(request));
  expect(others.map(request => request.url())).toEqual([]);
  expect(await admin.files(shopper.profileId)).toEqual([]);
  expect(await storedPictures(page)).toEqual([expect.stringContaining('/reference/')]);
});

test('a photo stored sideways is checked upright and kept without its metadata', async ({
  page,
}) => {
  const sideways = await sharp(await drawFigure())
    .rotate(-90)
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  await choosePicture(page.getByTestId('photo-gallery'), sideways);
  await page.getByTestId('photo-save').click();
  await expect(page.getByText('How tall are you?')).toBeVisible();

  const [path] = await storedPictures(page);
  const stored = await page.evaluate(
    async path => new Uint8Array(await (await caches.match(path)).arrayBuffer()),
    path,
  );
  const { width, height, exif } = await sharp(stored).metadata();
  expect({ width, height, exif }).toEqual({ width: 960, height: 1280, exif: undefined });
});

test('a file that is no picture or is cut short says so', async ({ page }) => {
  const photo = await drawFigure();
  for (const [file, reason] of [
    [Buffer.from('Dear diary'), 'isn’t a picture'],
    [photo.subarray(0, photo.length / 2), 'cut short'],
  ]) {
    await choosePicture(page.getByTestId('photo-gallery'), file);
    await expect(page.getByTestId('photo-error')).toContainText(reason);
  }
});

test('a denied camera offers the gallery, and an allowed one takes a photo to check', async ({
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await page.getByTestId('photo-camera').click();
  await expect(page.getByTestId('photo-error')).toContainText('gallery instead');

  await context.grantPermissions(['camera']);
  await page.getByTestId('photo-camera').click();
  await expect(page.getByTestId('camera-outline')).toBeVisible();
  await page.getByTestId('camera-shutter').click();
  await expect(page.getByTestId('camera-count')).toBeVisible();
  await expect(page.getByTestId('photo-passed')).toBeVisible();
});
