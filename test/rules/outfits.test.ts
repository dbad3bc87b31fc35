import { randomUUID } from 'node:crypto';
import { test } from 'vitest';
import { denied, onlyTheOwnerReads, onlyTheOwnerWrites, owner } from './harness';

const make = profileId => ({
  id: randomUUID(),
  profileId,
  version: 1,
  name: 'Friday',
  itemIds: [randomUUID()],
  source: 'manual',
  createdAt: Date.now(),
});

onlyTheOwnerReads('outfits', make);
onlyTheOwnerWrites('outfits', make);

test.each([
  { id: 'friday' },
  { name: '' },
  { name: 'x'.repeat(121) },
  { itemIds: [] },
  { itemIds: [...'abcdefgh'] },
  { source: 'shop' },
  { createdAt: 'today' },
])('%j is out of bounds', changes => {
  const outfit = { ...make(owner.profileId), ...changes };
  return denied(owner.db.doc(`outfits/${outfit.id}`).set(outfit));
});
