import { expect, test } from 'vitest';
import { dormantPieces, wearOf } from './planEntry';

test('wears are counted from the days that list the piece', () => {
  const entries = [
    { date: '2027-03-02', wornItemIds: ['tee'] },
    { date: '2027-03-01', wornItemIds: ['tee', 'mac'] },
    { date: '2027-03-03', wornItemIds: [] },
  ];
  expect(wearOf('tee', entries)).toEqual({ wearCount: 2, lastWornOn: '2027-03-02' });
  expect(wearOf('hat', entries)).toEqual({ wearCount: 0, lastWornOn: null });
});

test('an owned piece is dormant after more than 60 days, or if never worn', () => {
  const [sixty, sixtyOne, older, never] = ['2027-01-01', '2026-12-31', '2026-06-01', null].map(
    lastWornOn => ({ owned: true, lastWornOn }),
  );
  const wished = { owned: false, lastWornOn: null };
  expect(dormantPieces([sixty, sixtyOne, older, never, wished], '2027-03-02')).toEqual({
    forgotten: [older, sixtyOne],
    neverWorn: [never],
  });
});
