import AxeBuilder from '@axe-core/playwright';
import { plantDay, plantOutfit } from '@hemline/dev/clients';
import { drawFigure } from '@hemline/dev/samples/figure';
import { dayIn, profiles, stylistCall } from '@hemline/domain';
import { avoidMidnight } from '../clock/midnight';
import { expect, test } from './fixtures';

/** The dark scheme changes only colours. */
const RULES_BY_SCHEME = {
  light: ['wcag2a', 'wcag2aa'],
  dark: ['color-contrast', 'link-in-text-block'],
};

test('the core screens meet WCAG AA, light and dark', async ({
  page,
  signIn,
  shopper,
  admin,
  addGarment,
}) => {
  test.slow();
  await avoidMidnight();
  const audit = async (path, readyWhen) => {
    await page.goto(path);
    await expect(page.getByTestId(readyWhen)).toBeVisible();
    for (const [colorScheme, runOnly] of Object.entries(RULES_BY_SCHEME)) {
      await page.emulateMedia({ colorScheme });
      // The default mode opens a second page for each audit, to reach cross-origin frames.
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ runOnly, resultTypes: ['violations'] })
        .analyze();
      const found = violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html}`),
      );
      expect.soft(found, `${path} in ${colorScheme}`).toEqual([]);
    }
  };
  await audit('/', 'welcome-create');

  const photo = await drawFigure();
  const garment = await addGarment('tee');
  await shopper.saveMeasurements();
  await shopper.consent();
  const look = await admin.ended(await shopper.submitTryOn(photo, [garment]));
  const outfit = await plantOutfit(admin, shopper.profileId, 'Friday', [garment]);
  await plantDay(admin, outfit, dayIn('UTC', Date.now()));
  await admin.update(profiles, shopper.profileId, {
    city: { name: 'Leeds', lat: 53.8, lon: -1.55 },
  });
  await shopper.call(stylistCall, { requestId: crypto.randomUUID(), text: 'brunch' });
  await signIn({ photo });

  await audit('/', 'wardrobe-garment');
  await audit(`/garments/${garment.id}/edit`, 'garment-name');
  await audit(`/garments/${garment.id}/cut-out`, 'cutout-handle-hemLeft');
  await audit(`/try-on/${garment.id}`, 'try-on-submit');
  await audit(`/looks/${look.id}`, 'result-slider');
  await audit(`/outfit-builder?id=${outfit.id}`, 'builder-garment');
  await audit('/stylist', 'stylist-save');
  await audit('/planner', 'planner-mark-worn');
  await audit('/profile', 'profile-credits');
  await audit('/credits', 'credits-buy');
  await audit('/batch', 'batch-choose');
  await audit('/profile/measurements', 'measurements-waist');
});
