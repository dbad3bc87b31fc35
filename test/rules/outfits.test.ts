import { randomUUID } from 'node:crypto';
import { LIMITS, MAX_OUTFIT_PIECES } from '@hemline/domain';
import { expect, test } from 'vitest';
import {
  allowed,
  denied,
  onlyTheOwnerReads,
  onlyTheOwnerWrites,
  owner,
  SPECIAL_TEXT,
} from './harness';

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

test('the longest name and the most pieces are allowed', () => {
  const name = 'x'.repeat(LIMITS.nameCharacters);
  const itemIds = Array.from({ length: MAX_OUTFIT_PIECES }, () => randomUUID());
  const outfit = { ...make(owner.profileId), name, itemIds };
  return allowed(owner.db.doc(`outfits/${outfit.id}`).set(outfit));
});

test('a name with quotes, markup, emoji and other scripts is stored unchanged', async () => {
  const outfit = { ...make(owner.profileId), name: SPECIAL_TEXT };
  const reference = owner.db.doc(`outfits/${outfit.id}`);
  await reference.set(outfit);
  expect((await reference.get()).get('name')).toBe(SPECIAL_TEXT);
});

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
