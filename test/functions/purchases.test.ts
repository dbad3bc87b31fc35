import { randomUUID } from 'node:crypto';
import { brandFits, garments, reportPurchaseCall } from '@hemline/domain';
import { expect, test } from 'vitest';
import { admin, expectRefusal, newShopper, readyShopper } from './harness';

const { tee } = await readyShopper();

async function buy({ profileId }, changes) {
  const purchase = {
    id: randomUUID(),
    profileId,
    brand: 'Northloom',
    owned: false,
    status: 'bought',
    boughtSize: 'M',
  };
  await admin.set(garments, { ...tee, ...purchase, ...changes });
  return purchase.id;
}

const report = (shopper, garmentId, verdict) =>
  shopper.call(reportPurchaseCall, { garmentId, verdict });

test('a return counts once, however often it is sent, and a kept piece joins the wardrobe', async () => {
  const shopper = await newShopper();
  const first = await buy(shopper);
  await Promise.all([report(shopper, first, 'tooSmall'), report(shopper, first, 'tooSmall')]);
  expect(await admin.get(garments, first)).toMatchObject({ status: 'returned', owned: false });
  await expectRefusal(report(shopper, first, 'kept'), 'garment_changed');

  const second = await buy(shopper, { brand: 'NORTH LOOM', boughtSize: 'L' });
  await report(shopper, second, 'kept');
  expect(await admin.get(garments, second)).toMatchObject({ status: 'kept', owned: true });
  expect(await admin.list(brandFits, shopper.profileId)).toMatchObject([
    { offset: 0.45, samples: 2, lastKeptSize: 'L' },
  ]);
});

test('shoes, unbought pieces and other people’s teach nothing', async () => {
  const shopper = await newShopper();
  await report(shopper, await buy(shopper, { category: 'shoes', subtype: 'boots' }), 'tooSmall');
  await expectRefusal(
    report(shopper, await buy(shopper, { status: 'wishlist' }), 'tooSmall'),
    'garment_changed',
  );
  await expectRefusal(report(await newShopper(), await buy(shopper), 'tooSmall'), 'not_found');
  expect(await admin.list(brandFits, shopper.profileId)).toEqual([]);
});
