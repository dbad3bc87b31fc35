import AxeBuilder from '@axe-core/playwright';
import { drawFigure } from '@hemline/dev/samples/figure';
import { sampleGarment } from '@hemline/dev/samples/garments';
import { expect, test } from './fixtures';

test('the core screens meet WCAG AA, light and dark', async ({ page, signIn, shopper, admin }) => {
  test.slow();
  const audit = async (path, readyWhen) => {
    await page.goto(path);
    await expect(page.getByTestId(readyWhen)).toBeVisible();
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      const { violations } = await new AxeBuilder({ page })
        .withTags(['wcag2a', 'wcag2aa'])
        .analyze();
      const found = violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html}`),
      );
      expect.soft(found, `${path} in ${colorScheme}`).toEqual([]);
    }
  };
  await audit('/', 'welcome-create');

  const photo = await drawFigure();
  const garment = await shopper.addGarment((await sampleGarment('tee')).photo);
  await shopper.saveMeasurements();
  await shopper.consent();
  const look = await admin.ended(await shopper.submitTryOn(photo, [garment]));
  await signIn({ photo });

  await audit('/', 'wardrobe-garment');
  await audit(`/garments/${garment.id}/edit`, 'garment-name');
  await audit(`/garments/${garment.id}/cut-out`, 'cutout-handle-hemLeft');
  await audit(`/try-on/${garment.id}`, 'try-on-submit');
  await audit(`/looks/${look.id}`, 'result-slider');
  await audit('/profile', 'profile-credits');
  await audit('/profile/measurements', 'measurements-waist');
});
