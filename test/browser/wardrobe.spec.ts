import { insertGarmentCopies } from '@hemline/dev/clients';
import { sampleGarment } from '@hemline/dev/samples/garments';
import { sampleSweep } from '@hemline/dev/samples/sweeps';
import { garments, uploads } from '@hemline/domain';
import { expect, test } from './fixtures';
import { chooseFiles, restartOffline, storedPictures } from './phone';

const photoOf = async name => (await sampleGarment(name)).photo;

test('acceptance 7: the same shirt twice is marked and unticked, and the video is gone', async ({
  page,
  signIn,
  shopper,
  admin,
}) => {
  const buffer = await sampleSweep(['shirt', 'jeans', 'shirt']);
  await signIn();
  await page.getByTestId('wardrobe-empty-scan').click();
  await chooseFiles(page.getByTestId('scan-choose'), [
    { name: 'rail.mp4', mimeType: 'video/mp4', buffer },
  ]);

  const duplicate = page.getByTestId('scan-duplicate');
  await expect(duplicate).toHaveText('Duplicate');
  await expect(duplicate).not.toBeChecked();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
  expect(await admin.files(`${shopper.profileId}/uploads`)).toEqual([]);
  expect(await admin.list(uploads, shopper.profileId)).toEqual([]);

  await page.getByTestId('scan-confirm').click();
  await expect(page.getByTestId('wardrobe-garment')).toHaveCount(2);
});

test('acceptance 12: after a restart in airplane mode the wardrobe shows, and Try on needs connection', async ({
  page,
  signIn,
  addGarment,
}) => {
  const { thumbnailUrl } = await addGarment('tee');
  // The grid is never opened online, so its pictures must have been fetched ahead.
  await signIn({ path: '/profile' });
  await expect.poll(() => storedPictures(page)).toContain(`/${thumbnailUrl}`);
  await expect
    .poll(() => page.evaluate(() => Object.values(localStorage).join()))
    .toContain(thumbnailUrl);
  await restartOffline(page, '/');

  await expect(page.getByTestId('offline-notice')).toBeVisible();
  const tile = page.getByTestId('wardrobe-garment');
  await expect
    .poll(() => tile.locator('img').evaluate(image => image.naturalWidth))
    .toBeGreaterThan(0);
  await tile.click();
  await page.getByTestId('garment-try-on').click();
  await expect(page.getByTestId('try-on-screen')).toContainText('Needs connection');
});

test('photos added together outlast a bad file, a failed upload and a restart', async ({
  page,
  signIn,
  shopper,
  admin,
}) => {
  const buffers = [
    await photoOf('tee'),
    Buffer.from('no picture'),
    await photoOf('jeans'),
    await photoOf('dress'),
  ];
  await signIn();
  let firstUploadUrl;
  await page.route('**/media?uploadId=*', async route => {
    firstUploadUrl ??= route.request().url();
    if (route.request().url() === firstUploadUrl) await route.abort();
  });
  await page.getByTestId('wardrobe-add').click();
  await chooseFiles(
    page.getByTestId('add-gallery'),
    buffers.map((buffer, i) => ({ name: `${i}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
  const grid = page.getByTestId('adding-grid');
  await expect(grid.getByTestId('addition-failed')).toHaveCount(2);
  await expect(grid.getByTestId('addition-waiting')).toHaveCount(2);
  await page.getByTestId('addition-retry').click();
  await expect(grid.getByTestId('addition-waiting')).toHaveCount(3);

  await page.goto('/phone.css');
  await page.unrouteAll();
  await page.goto('/adding');
  await expect(grid.getByTestId('addition-added')).toHaveCount(3);
  await expect(page.getByTestId('adding-summary')).toContainText('3 pieces added, 1 failed');
  await expect(page.getByTestId('addition-error')).toContainText('isn’t a picture');
  await page.getByTestId('adding-done').click();

  await expect(page.getByTestId('wardrobe-garment')).toHaveCount(3);
  expect(await admin.list(garments, shopper.profileId)).toHaveLength(3);
  await expect.poll(async () => (await storedPictures(page)).join()).not.toContain('/adding/');
});

// Last, because the emulator scans these documents for every open listener on each later write.
test('a wardrobe of several pages syncs completely and stays live', async ({
  page,
  signIn,
  addGarment,
  admin,
}) => {
  const oldest = await addGarment('tee');
  await insertGarmentCopies(admin, oldest, 449);
  await signIn();
  await expect(page.getByTestId('wardrobe-count')).toHaveText('450 pieces');

  await admin.update(garments, oldest.id, { status: 'wishlist', owned: false });
  await expect(page.getByTestId('wardrobe-count')).toHaveText('449 pieces');
});
