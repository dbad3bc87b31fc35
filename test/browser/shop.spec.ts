import { drawFigure } from '@hemline/dev/samples/figure';
import { sampleGarment } from '@hemline/dev/samples/garments';
import { drawChart, drawScreenshot } from '@hemline/dev/samples/shopPictures';
import { sampleShopUrl } from '@hemline/dev/stack';
import { garments } from '@hemline/domain';
import { expect, test } from './fixtures';
import { choosePicture, dragBy } from './phone';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('a pasted link is tried on, and returning it as too small moves the brand up a size', async ({
  page,
  shopper,
  signIn,
  stack,
}) => {
  const paste = async path => {
    await page.evaluate(
      text => navigator.clipboard.writeText(text),
      `Love this 😍\n${sampleShopUrl(stack, path)}`,
    );
    await page.getByTestId('shop-paste').click();
  };
  await shopper.saveMeasurements({ chestCm: 92, waistCm: 76 });
  await shopper.consent();
  await signIn({ photo: await drawFigure() });
  await page.getByTestId('wardrobe-add').click();
  await page.getByTestId('add-shop').click();

  await paste('harbour-tee');
  await expect(page.getByTestId('shop-brand')).toHaveValue('Fennel & Flax');
  await expect(page.getByTestId('shop-advice')).toContainText('M: chest +5 cm, waist +16 cm.');
  await page.getByTestId('shop-try-on').click();
  await page.getByTestId('try-on-submit').click();
  await expect(page.getByTestId('result-fit')).toContainText('Regular fit');

  await page.getByTestId('header-back').filter({ visible: true }).click();
  await page.getByTestId('purchase-bought').click();
  await expect(page.getByTestId('purchase-size-M')).toBeChecked();
  await page.getByTestId('purchase-confirm').click();
  await expect(page.getByTestId('purchase-verdict')).toBeVisible();
  await page.getByTestId('header-back').filter({ visible: true }).click();
  await page.getByTestId('purchase-reminder').click();
  await page.getByTestId('verdict-tooSmall').click();
  await expect(page.getByTestId('purchase-reminder')).toBeHidden();

  await page.goto('/shop');
  await paste('quay-shirt');
  await expect(page.getByTestId('shop-advice')).toContainText(
    'L: chest +13.4 cm. One size up because you returned this brand as too small.',
  );
});

test('a link that fails asks for a screenshot, and a picture of the chart gives the size', async ({
  page,
  admin,
  shopper,
  signIn,
  stack,
}) => {
  const productUrl = sampleShopUrl(stack, 'guarded');
  await shopper.saveMeasurements({ chestCm: 92 });
  await signIn({ path: '/shop' });
  await page.getByTestId('shop-link').fill(productUrl);
  await page.getByTestId('shop-submit').click();
  await expect(page.getByTestId('shop-error')).toContainText('screenshot');

  const { photo } = await sampleGarment('hoodie');
  const screenshot = await drawScreenshot({
    photo,
    brand: 'Northloom',
    title: ['Fell loopback hoodie'],
  });
  await choosePicture(page.getByTestId('shop-screenshot'), screenshot);
  await expect(page.getByTestId('shop-name')).toHaveValue('Fell loopback hoodie');
  await expect(page.getByTestId('shop-advice')).toContainText('No size chart');

  await page.getByTestId('shop-crop').click();
  const before = await page.getByTestId('crop-bottom-left').boundingBox();
  await dragBy(page.getByTestId('crop-bottom-right'), 0, 12);
  expect((await page.getByTestId('crop-bottom-left').boundingBox()).y).toBeCloseTo(
    before.y + 12,
    0,
  );
  await page.getByTestId('crop-done').click();

  const chart = drawChart([
    ['Size', 'S', 'M', 'L'],
    ['Chest', '32-35', '35-38', '38-41'],
  ]);
  await choosePicture(page.getByTestId('chart-from-picture'), chart);
  await expect(page.getByTestId('chart-kind-body')).toBeChecked();
  await page.getByTestId('shop-save').click();

  await expect(page.getByTestId('size-advice')).toContainText('Recommended size: M');
  expect(await admin.list(garments, shopper.profileId)).toMatchObject([
    { brand: 'Northloom', subtype: 'hoodie', status: 'wishlist', productUrl },
  ]);
});
