import { randomUUID } from 'node:crypto';
import { describe, test } from 'vitest';
import { denied, nobodyWrites, owner, store, STRANGERS } from './harness';

const make = profileId => ({ id: randomUUID(), profileId });

describe.each([
  'garmentCompanions',
  'uploads',
  'rateWindows',
  'forecastSnapshots',
  'adTickets',
  'redemptions',
  'problemReports',
  'anythingElse',
])('%s', collection => {
  nobodyWrites(collection, make, { expiresAt: 0 });

  test('nobody reads it', async () => {
    const path = await store(collection, make(owner.profileId));
    for (const { db } of [owner, ...STRANGERS]) await denied(db.doc(path).get());
  });
});
