import { randomUUID } from 'node:crypto';
import {
  chartKindSchema,
  GARMENT_LIMITS,
  garmentDetailsSchema,
  LIMITS,
  seasonSchema,
  SUBTYPES,
} from '@hemline/domain';
import { deleteField, serverTimestamp } from 'firebase/firestore';
import { test } from 'vitest';
import {
  allowed,
  denied,
  nobodyWrites,
  onlyTheOwnerReads,
  other,
  owner,
  SPECIAL_TEXT,
  store,
  STRANGERS,
  testServerOnlyFields,
} from './harness';

const make = (profileId, status = 'owned') => ({
  id: randomUUID(),
  profileId,
  name: 'Navy tee',
  category: 'top',
  subtype: 'tee',
  material: 'cotton',
  materialConfirmed: false,
  colours: ['#1d2646'],
  seasons: ['summer'],
  occasions: ['casual'],
  brand: null,
  sizeChart: [],
  chartKind: 'garment',
  status,
  boughtSize: null,
});

async function edit(changes, { status = 'owned', db = owner.db } = {}) {
  const path = await store('garments', make(owner.profileId, status));
  return db.doc(path).update({ updatedAt: serverTimestamp(), ...changes });
}

const times = (length, entry) => Array.from({ length }, () => entry);

onlyTheOwnerReads('garments', make);
nobodyWrites('garments', make, { wearCount: 9 });
testServerOnlyFields('garments', Object.keys(garmentDetailsSchema.shape), edit);

test.each(STRANGERS)('$who cannot edit it', ({ db }) => denied(edit({ name: 'Mine' }, { db })));

test.each([
  { name: SPECIAL_TEXT },
  { material: '', materialConfirmed: true },
  { colours: [] },
  { seasons: seasonSchema.options },
  { brand: 'Arket' },
  ...chartKindSchema.options.map(chartKind => ({ chartKind })),
])('the owner sets %j', changes => allowed(edit(changes)));

test.each(Object.entries(SUBTYPES))('a %s can be any of its subtypes', async (category, all) => {
  for (const subtype of all) await allowed(edit({ category, subtype }));
});

test.each([
  ['name', LIMITS.nameCharacters, length => 'x'.repeat(length)],
  ['material', LIMITS.nameCharacters, length => 'x'.repeat(length)],
  ['brand', LIMITS.nameCharacters, length => 'é'.repeat(length)],
  ['brand', LIMITS.nameCharacters, length => '👗'.repeat(length)],
  ['colours', GARMENT_LIMITS.colours, length => times(length, '#AAbb00')],
  ['occasions', GARMENT_LIMITS.occasions, length => times(length, 'work')],
  ['sizeChart', LIMITS.sizeChartRows, length => times(length, { size: 'M', chestCm: 100 })],
])('%s stops at %i', async (field, limit, ofLength) => {
  await allowed(edit({ [field]: ofLength(limit) }));
  await denied(edit({ [field]: ofLength(limit + 1) }));
});

test.each([
  { name: '' },
  { name: deleteField() },
  { category: 'cape' },
  { subtype: 'jeans' },
  { materialConfirmed: 'yes' },
  { colours: ['#000000', '#ffffff', 'red'] },
  { colours: [7] },
  { seasons: ['monsoon'] },
  { occasions: 'work' },
  { brand: 7 },
  { sizeChart: {} },
  { chartKind: 'guess' },
  { name: 'Back-dated', updatedAt: new Date(0) },
])('%j is out of bounds', changes => denied(edit(changes)));

test.each([
  { imageUrl: `${other.profileId}/garments/theirs.webp` },
  { thumbnailUrl: 'x' },
  { cutout: { placement: 'onBody' } },
  { corrections: { quarterTurns: 1 } },
  { readAs: { category: 'top', subtype: 'tee' } },
  { embedding: [1] },
  { source: 'scan' },
  { needsFrontPhoto: true },
  { productUrl: 'https://shop.test' },
  { owned: true },
  { wearCount: 1 },
  { lastWornOn: '2026-01-01' },
  { createdAt: 1 },
  { version: 2 },
  { profileId: other.profileId },
])('only the server sets %j', changes => denied(edit(changes)));

test('the owner marks a wished-for piece as bought, and the server gives the verdict', async () => {
  await allowed(edit({ status: 'bought', boughtSize: 'M' }, { status: 'wishlist' }));
  await allowed(edit({ boughtSize: 'L' }, { status: 'bought' }));
  await allowed(edit({ status: 'bought', boughtSize: 'x'.repeat(24) }, { status: 'returned' }));
  await denied(edit({ status: 'bought', boughtSize: 'x'.repeat(25) }, { status: 'returned' }));
  await denied(edit({ productUrl: 'https://shop.example/other' }, { status: 'wishlist' }));
  await denied(edit({ status: 'bought', boughtSize: 38 }, { status: 'wishlist' }));
  await denied(edit({ status: 'bought' }, { status: 'kept' }));
  await denied(edit({ boughtSize: 'L' }, { status: 'kept' }));
  for (const status of ['kept', 'returned', 'owned']) {
    await denied(edit({ status }, { status: 'bought' }));
  }
});
