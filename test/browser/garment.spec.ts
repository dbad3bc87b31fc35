import { sampleGarment } from '@hemline/dev/samples/garments';
import { garments } from '@hemline/domain';
import { expect, test } from './fixtures';
import { choosePicture, dragBy } from './phone';

test('acceptance 8: a 100 cm chest on a 97 cm body is a regular fit', async ({
  page,
  signIn,
  shopper,
}) => {
  await shopper.saveMeasurements({ chestCm: 97 });
  await signIn();
  await page.getByTestId('wardrobe-add').click();
  await choosePicture(page.getByTestId('add-gallery'), (await sampleGarment('tee')).photo);
  await page.getByTestId('chart-add').click();
  await page.getByTestId('chart-1-size').fill('M');
  await page.getByTestId('chart-1-chest').fill('100');
  await page.getByTestId('garment-save').click();

  const detail = page.getByTestId('garment-screen');
  await expect(detail.getByTestId('fit-indicator')).toHaveText(/regular/i);
  await expect(detail).toContainText('Recommended size: M');
});

test('a dragged hem is saved, and costs nothing', async ({ page, signIn, admin, addGarment }) => {
  const { id, cutout } = await addGarment('tee');
  await signIn({ path: `/try-on/${id}` });
  await page.getByTestId('try-on-adjust').click();
  const { height } = await page.getByTestId('cutout-picture').boundingBox();
  await dragBy(page.getByTestId('cutout-handle-hemLeft'), 0, -height / 10);
  await page.getByTestId('cutout-save').click();

  await expect(page.getByTestId('try-on-screen')).toBeVisible();
  const { corrections } = await admin.get(garments, id);
  expect(Object.keys(corrections.handles)).toEqual(['hemLeft']);
  expect(corrections.handles.hemLeft.y).toBeCloseTo(cutout.handles.hemLeft.y - 0.1, 2);
  await expect(page.getByTestId('credit-balance')).toHaveText('3 credits');
});
