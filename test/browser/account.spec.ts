import { readFile } from 'node:fs/promises';
import { signUpAsGuest, TEST_PASSWORD } from '@hemline/dev/clients';
import { drawFigure } from '@hemline/dev/samples/figure';
import { profiles } from '@hemline/domain';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from './fixtures';
import { storedPictures } from './phone';

test('a guest adds an e-mail, keeps their credits, and can then buy more', async ({
  page,
  stack,
  shopper,
  signIn,
}) => {
  await signIn({ as: await signUpAsGuest(stack), path: '/credits' });
  await page.getByTestId('credits-link').click();
  await page.getByTestId('credentials-email').fill(shopper.email);
  await page.getByTestId('credentials-password').fill(TEST_PASSWORD);
  await page.getByTestId('credentials-submit').click();
  await expect(page.getByTestId('credentials-error')).toContainText('already has an account');

  await page.getByTestId('credentials-email').fill(`linked-${shopper.email}`);
  await page.getByTestId('credentials-submit').click();
  await page.getByTestId('credits-buy').click();
  await expect(page.getByTestId('credits-balance')).toHaveText('13 credits');
});

test('an account is exported as a zip, then deleted from the server and the phone', async ({
  page,
  shopper,
  admin,
  signIn,
  addGarment,
}) => {
  const tee = await addGarment('tee');
  const photo = await drawFigure();
  await signIn({ path: '/profile', photo });
  await page.getByTestId('profile-export').click();
  const download = page.waitForEvent('download');
  await page.getByTestId('export-start').click();
  const zipped = unzipSync(await readFile(await (await download).path()));
  expect(JSON.parse(strFromU8(zipped['records/garments.json']))).toMatchObject([
    { name: tee.name },
  ]);
  expect((await shopper.download(tee.imageUrl)).equals(zipped[`files/${tee.imageUrl}`])).toBe(true);
  expect(photo.equals(zipped['your-photos/sample.jpg'])).toBe(true);

  await page.getByTestId('header-back').filter({ visible: true }).click();
  await page.getByTestId('profile-delete').click();
  await page.getByTestId('delete-account').click();
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('toast')).toHaveText('Your account has been deleted');
  await expect(page.getByTestId('welcome-screen')).toBeVisible();
  expect(await storedPictures(page)).toEqual([]);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(shopper.profileId);
  await expect.poll(() => admin.find(profiles, shopper.profileId)).toBeNull();
  expect(await admin.files(shopper.profileId)).toEqual([]);
});
