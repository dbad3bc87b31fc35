import { drawFigure } from '@hemline/dev/samples/figure';
import { profiles } from '@hemline/domain';
import { avoidMidnight } from '../clock/midnight';
import { expect, test } from './fixtures';

test('acceptance 6: with no credits Try on opens Get credits, and a video earns one', async ({
  page,
  shopper,
  admin,
  signIn,
  addGarment,
}) => {
  await avoidMidnight();
  const tee = await addGarment('tee');
  await admin.setCredits(shopper.profileId, 0);
  await signIn({ path: `/try-on/${tee.id}`, photo: await drawFigure() });
  await expect(page.getByTestId('credit-balance')).toHaveText('0 credits');
  await page.getByTestId('try-on-submit').click();
  await expect(page.getByTestId('credits-videos-left')).toHaveText('5 left today');

  await page.getByTestId('credits-watch').click();
  await expect(page.getByTestId('video-page')).toBeVisible();
  await expect(page.getByTestId('try-on-submit')).toBeVisible();
  await expect(page.getByTestId('credit-balance')).toHaveText('1 credit');
  expect((await admin.get(profiles, shopper.profileId)).credits).toBe(1);

  await page.getByTestId('credit-balance').click();
  await expect(page.getByTestId('credits-videos-left')).toHaveText('4 left today');
  await page.getByTestId('credits-history').click();
  await expect(page.getByTestId('history-entry').first()).toContainText(/Video watched.*\+1/);
});

test('a pack cut short after payment is granted at the next start, and Premium hides the videos', async ({
  page,
  signIn,
}) => {
  await signIn({ path: '/credits' });
  await page.route('**/redeemPurchase', route => route.abort());
  await page.getByTestId('product-credits_30').click();
  await page.getByTestId('credits-buy').click();
  await expect(page.getByTestId('credits-error')).toContainText('Your payment went through');
  await expect(page.getByTestId('credits-balance')).toHaveText('3 credits');

  await page.unroute('**/redeemPurchase');
  await page.reload();
  await expect(page.getByTestId('credits-balance')).toHaveText('33 credits');

  await page.getByTestId('credits-show-premium').click();
  await page.getByTestId('credits-buy').click();
  await expect(page.getByTestId('premium-renewal')).toContainText('Your 33 credits wait');
  await expect(page.getByTestId('credits-watch')).toHaveCount(0);
  await page.getByTestId('credits-restore').click();
  await expect(page.getByTestId('toast')).toHaveText('Premium is restored');
});
