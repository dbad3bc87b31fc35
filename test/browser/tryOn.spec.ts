import { drawFigure } from '@hemline/dev/samples/figure';
import { creditLedger, garments } from '@hemline/domain';
import { test as base, expect } from './fixtures';
import { dragBy } from './phone';

const sizeChart = [
  { size: 'S', chestCm: 90, lengthCm: 60 },
  { size: 'M', chestCm: 97, lengthCm: 66 },
  { size: 'L', chestCm: 106, lengthCm: 72 },
];

const test = base.extend({
  /** A T-shirt with a size chart, open in Try on, for a shopper with one credit. */
  tee: [
    async ({ shopper, admin, signIn, addGarment }, provide) => {
      const tee = await addGarment('tee');
      await admin.update(garments, tee.id, { sizeChart });
      await admin.setCredits(shopper.profileId, 1);
      await shopper.saveMeasurements({ chestCm: 92 });
      await shopper.consent();
      await signIn({ path: `/try-on/${tee.id}`, photo: await drawFigure() });
      await provide(tee);
    },
    { auto: true },
  ],
});

const isNotResult = path => !/\/(garments|tryOns)\//.test(path);

test('acceptance 4: one credit gives the slider and the fit, and leaves none', async ({
  page,
  admin,
  shopper,
}) => {
  await expect(page.getByTestId('credit-balance')).toHaveText('1 credit');
  await page.getByTestId('try-on-submit').click();

  const slider = page.getByRole('slider');
  await expect(slider).toHaveAttribute('aria-valuenow', '24');
  await expect(page.getByTestId('fit-indicator')).toHaveText('Regular fit');
  await expect(page.getByTestId('credit-balance')).toHaveText('0 credits');

  await dragBy(page.getByTestId('result-knob'), (await slider.boundingBox()).width / 2, 0);
  await expect(slider).toHaveAttribute('aria-valuenow', '74');

  await page.getByTestId('result-size-S').click();
  await expect(page.getByTestId('ease-chest')).toContainText('Too tight by 2 cm');
  await page.getByTestId('result-size-L').click();
  await expect(page.getByTestId('fit-indicator')).toHaveText('Loose fit');
  await expect
    .poll(async () => (await admin.files(shopper.profileId)).filter(isNotResult))
    .toEqual([]);
});

test('acceptance 5: a failed render is explained and refunded', async ({
  page,
  admin,
  shopper,
  tee,
}) => {
  await admin.spoilGarment(tee);
  await page.getByTestId('try-on-submit').click();

  await expect(page.getByTestId('result-failed')).toContainText('This try-on didn’t work');
  await expect(page.getByText('Your credit has been refunded.')).toBeVisible();
  await expect(page.getByTestId('credit-balance')).toHaveText('1 credit');
  expect(await admin.list(creditLedger, shopper.profileId)).toContainEqual(
    expect.objectContaining({ reason: 'refund', delta: 1 }),
  );
  await expect
    .poll(async () => (await admin.files(shopper.profileId)).filter(isNotResult))
    .toEqual([]);
});

test('an outfit costs one credit, and stays a look until it is discarded', async ({
  page,
  admin,
  shopper,
  addGarment,
}) => {
  await addGarment('jeans');
  await page.getByTestId('try-on-add-piece').click();
  await page.getByRole('checkbox', { checked: false }).click();
  await page.getByTestId('piece-picker-done').click();
  await page.getByTestId('try-on-submit').click();
  await expect(page.getByTestId('result-fit')).toHaveCount(2);
  await expect(page.getByTestId('credit-balance')).toHaveText('0 credits');

  await page.getByTestId('result-keep').click();
  await expect(page.getByTestId('result-done')).toBeVisible();
  await page.reload();
  await page.getByTestId('result-layout').click();
  await expect(page.getByTestId('result-side-by-side').getByRole('img')).toHaveCount(2);

  await page.getByTestId('result-discard').click();
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('wardrobe-screen')).toBeVisible();
  await expect.poll(() => admin.files(`${shopper.profileId}/tryOns`)).toEqual([]);
});
