import { randomInt } from 'node:crypto';
import { plantDay, plantGarments, plantOutfit } from '@hemline/dev/clients';
import { WARDROBES } from '@hemline/dev/samples/wardrobes';
import {
  dayIn,
  deleteGarmentCall,
  forecastCall,
  forecastSnapshots,
  garments,
  outfits,
  profiles,
  searchCityCall,
  shiftDay,
  snapshotIdFor,
} from '@hemline/domain';
import { expect, test } from 'vitest';
import { avoidMidnight } from '../clock/midnight';
import { admin, newShopper } from './harness';

// Snapshots are shared between accounts, so each test needs a place of its own.
const somewhere = () => ({ lat: randomInt(9000) / 100, lon: randomInt(18_000) / 100 });

async function shopperWithPieces() {
  const shopper = await newShopper();
  return {
    shopper,
    pieces: await plantGarments(admin, shopper.profileId, WARDROBES.sparse.slice(0, 2)),
  };
}

test('a city comes with its region and country', async () => {
  const shopper = await newShopper();
  const [first] = await shopper.call(searchCityCall, { query: 'kolkata' });
  expect(first).toMatchObject({ name: 'Kolkata', region: 'West Bengal', country: 'India' });
});

test.each(['Pacific/Auckland', 'America/Los_Angeles', 'Asia/Kolkata'])(
  "in %s the forecast starts today, and is compared with yesterday's",
  async timeZone => {
    await avoidMidnight(timeZone);
    const [shopper, place] = [await newShopper(), somewhere()];
    await admin.update(profiles, shopper.profileId, { timeZone });
    const days = await shopper.call(forecastCall, place);
    const today = dayIn(timeZone, Date.now());
    expect(days[0].date).toBe(today);
    expect(days.filter(({ expectedMaxC }) => expectedMaxC !== null)).toEqual([]);

    const id = snapshotIdFor(place, shiftDay(today, -1));
    await admin.set(forecastSnapshots, {
      id,
      days: [{ ...days[1], maxC: 30 }],
      expiresAt: Date.now() + 600_000,
    });
    const compared = await shopper.call(forecastCall, place);
    expect(compared.slice(0, 3).map(({ expectedMaxC }) => expectedMaxC)).toEqual([null, 30, null]);
  },
);

test('a city in use is snapshotted unasked, and the sweeper drops the snapshot when it is old', async () => {
  await avoidMidnight();
  const [shopper, place] = [await newShopper(), somewhere()];
  await admin.update(profiles, shopper.profileId, { city: { name: 'Somewhere', ...place } });
  await admin.runSchedule('snapshotForecasts');
  const id = snapshotIdFor(place, dayIn('UTC', Date.now()));
  expect((await admin.get(forecastSnapshots, id)).days).not.toEqual([]);

  await admin.update(forecastSnapshots, id, { expiresAt: 1 });
  await admin.runSchedule('sweep');
  expect(await admin.find(forecastSnapshots, id)).toBeNull();
});

test("a replayed mark counts once, an undone one not at all, and never on another's garment", async () => {
  const { shopper, pieces } = await shopperWithPieces();
  const [foreign] = (await shopperWithPieces()).pieces;
  const outfit = await plantOutfit(admin, shopper.profileId, 'Friday', [foreign, pieces[0]]);
  const wornOn = day => admin.until(garments, pieces[0].id, ({ lastWornOn }) => lastWornOn === day);

  for (const date of ['2026-03-01', '2026-03-01', '2026-03-05'])
    await plantDay(admin, outfit, date, true);
  expect((await wornOn('2026-03-05')).wearCount).toBe(2);
  await plantDay(admin, outfit, '2026-03-05');
  expect((await wornOn('2026-03-01')).wearCount).toBe(1);
  expect((await admin.get(garments, foreign.id)).wearCount).toBe(0);
});

test('a deleted garment leaves its outfits, and takes along one that held nothing else', async () => {
  const { shopper, pieces } = await shopperWithPieces();
  await plantOutfit(admin, shopper.profileId, 'Both', pieces);
  await plantOutfit(admin, shopper.profileId, 'Alone', [pieces[0]]);
  await shopper.call(deleteGarmentCall, { garmentId: pieces[0].id });
  expect(await admin.list(outfits, shopper.profileId)).toMatchObject([
    { name: 'Both', itemIds: [pieces[1].id] },
  ]);
});
