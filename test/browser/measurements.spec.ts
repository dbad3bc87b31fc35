import { drawFigure } from '@hemline/dev/samples/figure';
import { measurements } from '@hemline/domain';
import { expect, test } from './fixtures';

test('acceptance 3: a waist of 250 is refused on the waist field', async ({
  page,
  signIn,
  shopper,
  admin,
}) => {
  await shopper.saveMeasurements({ waistCm: 76 });
  const savedWaist = async () => (await admin.get(measurements, shopper.profileId)).waistCm;
  await signIn({ path: '/profile' });
  await page.getByTestId('profile-measurements').click();
  await page.getByTestId('measurements-waist').fill('250');
  await page.getByTestId('measurements-save').click();

  await expect(page.getByTestId('measurements-waist-error')).toHaveText('Enter 20 cm to 200 cm.');
  expect(await savedWaist()).toBe(76);

  await page.getByTestId('measurements-waist').fill('92,5');
  await page.getByTestId('measurements-save').click();
  await expect.poll(savedWaist).toBe(92.5);
});

test('an estimate needs consent, and leaves no photo on the server', async ({
  page,
  signIn,
  shopper,
  admin,
}) => {
  await signIn({ path: '/profile/measurements', photo: await drawFigure() });
  await page.getByTestId('measurements-height').fill('170');
  await page.getByTestId('measurements-estimate').click();
  await expect(page.getByTestId('dialog')).toContainText('Send your photo to Hemline?');
  await page.getByTestId('dialog-confirm').click();

  await expect(page.getByText(/^± /)).toHaveCount(5);
  expect(await admin.files(shopper.profileId)).toEqual([]);
  await page.getByTestId('measurements-save').click();
  await expect
    .poll(() => admin.find(measurements, shopper.profileId))
    .toMatchObject({ heightCm: 170, source: 'estimated' });
});
