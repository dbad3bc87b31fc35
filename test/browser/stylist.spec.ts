import { drawFigure } from '@hemline/dev/samples/figure';
import { outfits, profiles, tryOns } from '@hemline/domain';
import { expect, test } from './fixtures';

test('an answer is kept, saved as an outfit and tried on whole for one credit', async ({
  page,
  signIn,
  admin,
  shopper,
  addGarment,
}) => {
  for (const name of ['tee', 'jeans']) await addGarment(name);
  await shopper.consent();
  await signIn({ path: '/stylist', photo: await drawFigure() });

  await page.getByTestId('stylist-field').fill('cofee with a <b>friend</b>');
  await page.getByTestId('stylist-send').click();
  await expect(page.getByTestId('piece-card')).toHaveCount(2);
  await page.reload();
  await expect(page.getByTestId('speech-user')).toHaveText('cofee with a <b>friend</b>');
  await expect(page.getByTestId('stylist-to-buy')).toContainText('Opens 1 new outfit');

  await page.getByTestId('stylist-save').click();
  await page.getByTestId('stylist-saved').click();
  await page.getByTestId('outfit-try-on').click();
  await page.getByTestId('try-on-submit').click();
  await expect(page.getByTestId('result-slider')).toBeVisible();

  const [outfit] = await admin.list(outfits, shopper.profileId);
  expect(outfit).toMatchObject({ name: 'Coffee', source: 'stylist' });
  expect(await admin.list(tryOns, shopper.profileId)).toMatchObject([
    { garmentIds: outfit.itemIds },
  ]);
  expect((await admin.get(profiles, shopper.profileId)).credits).toBe(2);
});
