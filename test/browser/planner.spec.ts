import { randomInt } from 'node:crypto';
import { plantDay, plantGarments, plantOutfit } from '@hemline/dev/clients';
import { WARDROBES } from '@hemline/dev/samples/wardrobes';
import {
  dayIn,
  forecastSnapshots,
  garments,
  planEntries,
  profiles,
  shiftDay,
  snapshotIdFor,
} from '@hemline/domain';
import { avoidMidnight } from '../clock/midnight';
import { test as base, expect } from './fixtures';

const test = base.extend({
  /** The day so many days from now, where both the phone and the profile are. */
  dayAhead: async ({ timezoneId, admin, shopper }, provide) => {
    await avoidMidnight(timezoneId);
    await admin.update(profiles, shopper.profileId, { timeZone: timezoneId });
    await provide(days => shiftDay(dayIn(timezoneId, Date.now()), days));
  },
  /** A tee and jeans. The wardrobe also has a jacket. */
  outfit: async ({ admin, shopper }, provide) => {
    const wardrobe = await plantGarments(admin, shopper.profileId, WARDROBES.sparse);
    const pieces = wardrobe.filter(({ name }) => /tee|jeans/.test(name));
    await provide(await plantOutfit(admin, shopper.profileId, 'Weekend', pieces));
  },
});

test.describe('in Auckland', () => {
  test.use({ timezoneId: 'Pacific/Auckland' });

  test('acceptance 9: rain tomorrow and no jacket shows the rain badge, until one is added', async ({
    page,
    signIn,
    admin,
    outfit,
    dayAhead,
  }) => {
    await plantDay(admin, outfit, dayAhead(1));
    await signIn({ path: '/planner' });
    await page.getByTestId('planner-city').click();
    await page.getByTestId('city-field').fill('zzqxv');
    await expect(page.getByTestId('city-no-match')).toContainText('No match');
    await page.getByTestId('city-field').fill('auckland');
    await page.getByTestId('city-match').filter({ hasText: 'New Zealand' }).first().click();

    const tomorrow = page.getByTestId(`planner-day-${dayAhead(1)}`);
    await expect(tomorrow).toContainText('70%');
    await expect(tomorrow.getByTestId('badge-rain')).toBeVisible();
    await expect(page.getByTestId('badge-rain')).toHaveCount(1);

    await tomorrow.click();
    await page.getByTestId('alert-rain-action').click();
    await page.getByRole('checkbox', { name: 'Denim jacket' }).click();
    await page.getByTestId('builder-save').click();
    await expect(tomorrow).toBeVisible();
    await expect(page.getByTestId('badge-rain')).toHaveCount(0);
  });
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('acceptance 10: an outfit worn two days ago warns when assigned to today; a cooler day warns too', async ({
    page,
    signIn,
    admin,
    shopper,
    outfit,
    dayAhead,
  }) => {
    await plantDay(admin, outfit, dayAhead(-2), true);
    const city = { name: 'Somewhere', lat: randomInt(9000) / 100, lon: -randomInt(18_000) / 100 };
    await admin.update(profiles, shopper.profileId, { city });
    await admin.set(forecastSnapshots, {
      id: snapshotIdFor(city, dayAhead(-1)),
      days: [{ date: dayAhead(2), icon: 'sun', minC: 8, maxC: 15, rainChance: 0 }],
      expiresAt: Date.now() + 600_000,
    });
    await signIn({ path: '/planner' });

    await page.getByTestId('planner-choose').click();
    await page.getByTestId('outfit-picker-outfit').click();
    await expect(page.getByTestId('alert-repeat')).toContainText('2 days before');
    await expect(
      page.getByTestId(`planner-day-${dayAhead(0)}`).getByTestId('badge-repeat'),
    ).toBeVisible();

    await page
      .getByTestId(`planner-day-${dayAhead(2)}`)
      .getByTestId('badge-cooler')
      .click();
    await expect(page.getByTestId('alert-cooler')).toContainText(
      'now 11°. Yesterday’s forecast said 15°',
    );
  });
});

test.describe('in Kolkata', () => {
  test.use({ timezoneId: 'Asia/Kolkata' });

  test('a worn mark made offline survives a restart and counts once', async ({
    page,
    context,
    baseURL,
    signIn,
    admin,
    shopper,
    outfit,
    dayAhead,
  }) => {
    await plantDay(admin, outfit, dayAhead(0));
    await signIn({ path: '/planner' });
    await expect(page.getByTestId('planner-mark-worn')).toBeVisible();
    for (const cached of ['Weekend', 'White tee', 'wornItemIds']) {
      await page.waitForFunction(text => JSON.stringify(localStorage).includes(text), cached);
    }
    await context.setOffline(true);
    await page.getByTestId('planner-mark-worn').click();
    await expect(page.getByTestId('planner-worn')).toContainText('until you’re back online');

    // The app itself has to load again, as it would from the phone, while the server stays away.
    const isServer = url => url.origin !== baseURL;
    await context.route(isServer, route => route.abort());
    await page.goto('about:blank');
    await context.setOffline(false);
    await page.goto('/planner');
    await expect(page.getByTestId('planner-worn')).toBeVisible();
    await page.getByTestId('tab-outfits').click();
    await expect(page.getByTestId('outfits-outfit')).toHaveAccessibleName('Weekend');
    expect(await admin.list(planEntries, shopper.profileId)).toMatchObject([{ worn: false }]);

    await context.unroute(isServer);
    const wear = () => admin.get(garments, outfit.itemIds[0]);
    await expect.poll(wear).toMatchObject({ wearCount: 1, lastWornOn: dayAhead(0) });
    await page.getByTestId('tab-planner').click();
    await page.getByTestId('planner-worn-action').click();
    await expect.poll(wear).toMatchObject({ wearCount: 0, lastWornOn: null });
  });
});
