import {
  dayIn,
  forecastSnapshots,
  garments,
  profiles,
  shiftDay,
  snapshotIdFor,
} from '@hemline/domain';
import { advise } from '@hemline/engine/stylist';
import { fixedForecaster } from '../adapters/forecaster';
import { type Admin, plantDay, plantOutfit, type Shopper } from '../clients';

const CITY = { name: 'Edinburgh', lat: 55.95, lon: -3.2 };

/** Days count from today, and past ones were worn. With the local forecast, every warning shows. */
const OUTFITS: [name: string, request: string, days: number[]][] = [
  ['Seaside', 'the beach', [-95, -82]],
  ['Frosty walk', "a walk, it's freezing", [-70]],
  ['Dinner out', 'dinner in a dress', [-20, -6, 4]],
  ['Office', 'work, no dresses, and it is chilly', [-15, -8, -1, 3]],
  ['Errands', 'errands, no jacket', [-12, -5, 1]],
  ['Brunch', 'a colourful outfit for brunch, with a skirt', [-9, -2, 0]],
];

/** A city, outfits that the stylist made from the wardrobe, their past wears and a week ahead. */
export async function givePlannedWeek({ profileId }: Shopper, admin: Admin): Promise<void> {
  await admin.update(profiles, profileId, { city: CITY });
  const today = dayIn((await admin.get(profiles, profileId)).timeZone, Date.now());
  const yesterday = shiftDay(today, -1);
  await admin.set(forecastSnapshots, {
    id: snapshotIdFor(CITY, yesterday),
    days: await fixedForecaster.daily(CITY, yesterday),
    expiresAt: Date.now() + 24 * 60 * 60_000,
  });

  const wardrobe = (await admin.list(garments, profileId)).filter(({ owned }) => owned);
  for (const [name, text, days] of OUTFITS) {
    const { ownedItemIds } = advise({ text }, { wardrobe, today });
    const pieces = wardrobe.filter(({ id }) => ownedItemIds.includes(id));
    const outfit = await plantOutfit(admin, profileId, name, pieces);
    for (const day of days) await plantDay(admin, outfit, shiftDay(today, day), day < 0);
  }
}
