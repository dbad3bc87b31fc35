import { randomUUID } from 'node:crypto';
import { dayIn, MAX_OUTFIT_PIECES, shiftDay } from '@hemline/domain';
import { test } from 'vitest';
import { allowed, denied, onlyTheOwnerReads, onlyTheOwnerWrites, other, owner } from './harness';

const make = (profileId, date = '2027-03-28') => ({
  id: `${profileId}_${date}`,
  profileId,
  version: 1,
  date,
  outfitId: randomUUID(),
  worn: false,
  wornItemIds: [],
});
const save = entry => owner.db.doc(`planEntries/${entry.id}`).set(entry);

onlyTheOwnerReads('planEntries', make);
onlyTheOwnerWrites('planEntries', make);

test.each([
  { outfitId: 'friday' },
  { worn: 'yes' },
  { wornItemIds: [randomUUID()] },
  { wornItemIds: [...'abcdefgh'] },
  { date: '2027-03-29' },
])('%j is out of bounds', changes => denied(save({ ...make(owner.profileId), ...changes })));

test.each(['2027-13-01', '2027-02-29', '28.03.2027'])('%s is no date', date =>
  denied(save(make(owner.profileId, date))),
);

test('a day can be marked worn once it has begun somewhere, and only with its pieces', async () => {
  const latest = dayIn('Pacific/Kiritimati', Date.now());
  const worn = date => ({
    ...make(owner.profileId, date),
    worn: true,
    wornItemIds: [randomUUID()],
  });
  await allowed(save(worn(latest)));
  await allowed(save(worn('2020-09-08')));
  await denied(save(worn(shiftDay(latest, 2))));
  await denied(save({ ...worn(latest), wornItemIds: [] }));
});

test('a worn day lists no more pieces than an outfit holds', async () => {
  const saveWorn = length =>
    save({
      ...make(owner.profileId, '2020-09-09'),
      worn: true,
      wornItemIds: Array.from({ length }, () => randomUUID()),
    });
  await allowed(saveWorn(MAX_OUTFIT_PIECES));
  await denied(saveWorn(MAX_OUTFIT_PIECES + 1));
});

test("nobody can occupy another account's day", () =>
  denied(save({ ...make(other.profileId), profileId: owner.profileId })));
