import { randomUUID } from 'node:crypto';
import { plantGarments } from '@hemline/dev/clients';
import { WARDROBES } from '@hemline/dev/samples/wardrobes';
import {
  clearStylistChatCall,
  deleteGarmentCall,
  garments,
  LIMITS,
  profiles,
  stylistCall,
  stylistMessages,
} from '@hemline/domain';
import { expect, test } from 'vitest';
import { avoidMidnight } from '../clock/midnight';
import { admin, expectRefusal, newShopper, spendRate } from './harness';

async function dressedShopper() {
  const shopper = await newShopper();
  const wardrobe = await plantGarments(admin, shopper.profileId, WARDROBES.mixed);
  const idOf = name => wardrobe.find(garment => garment.name === name).id;
  const ask = async (text, more) =>
    (await shopper.call(stylistCall, { requestId: randomUUID(), text, ...more }))[1];
  return { shopper, idOf, ask };
}

test("it dresses for the city's forecast, follows up, and keeps each exchange once until cleared", async () => {
  await avoidMidnight();
  const { shopper, idOf, ask } = await dressedShopper();
  await admin.update(profiles, shopper.profileId, {
    city: { name: 'Leeds', lat: 53.8, lon: -1.55 },
  });
  const requestId = randomUUID();
  const first = await ask('work tomorrow', { requestId });
  expect(first.ownedItemIds).toContain(idOf('Trench coat'));
  expect(await ask('work tomorrow', { requestId })).toEqual(first);

  const second = await ask('other shoes');
  expect(second.outfit).toMatchObject({ name: 'Work', date: first.outfit.date });
  expect(second.ownedItemIds).not.toEqual(first.ownedItemIds);
  expect(await admin.list(stylistMessages, shopper.profileId)).toHaveLength(4);

  await shopper.call(clearStylistChatCall, {});
  expect(await admin.list(stylistMessages, shopper.profileId)).toEqual([]);
});

test('it sees at once that a piece is deleted or only wished for', async () => {
  const { shopper, idOf, ask } = await dressedShopper();
  const [shoes, top] = [idOf('Running shoes'), idOf('Coral running top')];
  expect((await ask('gym')).ownedItemIds).toEqual(expect.arrayContaining([shoes, top]));

  await shopper.call(deleteGarmentCall, { garmentId: shoes });
  await admin.update(garments, top, { owned: false, status: 'wishlist' });
  expect((await ask('gym')).ownedItemIds.filter(id => [shoes, top].includes(id))).toEqual([]);

  const styled = await ask('What goes with this?', { garmentId: top });
  expect(styled.outfit.itemIds).toContain(top);
  expect(styled.ownedItemIds).not.toContain(top);
});

test("it refuses another account's garment or request id, a long message and too many", async () => {
  const [mine, theirs] = [await dressedShopper(), await dressedShopper()];
  const { questionId } = await theirs.ask('gym');
  await expectRefusal(mine.ask('gym', { requestId: questionId }), 'invalid_request');
  await expectRefusal(mine.ask('style it', { garmentId: theirs.idOf('White tee') }), 'not_found');
  await mine.ask('x'.repeat(LIMITS.messageCharacters));
  await expectRefusal(mine.ask('x'.repeat(LIMITS.messageCharacters + 1)), 'invalid_request');
  await spendRate(mine.shopper.profileId, 'stylist');
  await expectRefusal(mine.ask('gym'), 'too_many_requests');
});
