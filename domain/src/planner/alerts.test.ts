import { expect, test } from 'vitest';
import { alertsFor } from './alerts';
import { planEntryFor } from './planEntry';

const date = '2027-03-02';
const outfit = { id: 'plain', pieces: [{ id: 'tee', category: 'top' }] };
const covered = { id: 'covered', pieces: [...outfit.pieces, { id: 'mac', category: 'jacket' }] };
const weather = changes => ({
  date,
  minC: 5,
  maxC: 12.4,
  rainChance: 0,
  expectedMaxC: null,
  ...changes,
});
const kinds = (day, entries = []) => alertsFor({ date, ...day }, entries).map(({ kind }) => kind);
const entry = (date, outfitId, wornItemIds) => planEntryFor('ada', { date, outfitId, wornItemIds });

test('rain needs a 50% chance and an outfit without a jacket', () => {
  expect(kinds({ outfit, weather: weather({ rainChance: 50 }) })).toEqual(['rain']);
  expect(kinds({ outfit, weather: weather({ rainChance: 49 }) })).toEqual([]);
  expect(kinds({ outfit: covered, weather: weather({ rainChance: 90 }) })).toEqual([]);
  expect(kinds({ weather: weather({ rainChance: 90 }) })).toEqual([]);
});

test.each([
  [16.4, ['cooler']],
  [16.3, []],
  [null, []],
])('12.4° after a forecast of %s° gives %j', (expectedMaxC, expected) => {
  expect(kinds({ weather: weather({ expectedMaxC }) })).toEqual(expected);
});

test.each([
  ['2027-03-03', []],
  ['2027-03-02', []],
  ['2027-03-01', ['repeat']],
  ['2027-02-27', ['repeat']],
  ['2027-02-26', []],
])('an outfit worn on %s gives %j', (wornOn, expected) => {
  expect(kinds({ outfit }, [entry(wornOn, 'plain', ['tee', 'since removed'])])).toEqual(expected);
});

test('a repeat needs a worn mark, and sees through a second name', () => {
  expect(kinds({ outfit }, [entry('2027-03-01', 'plain', [])])).toEqual([]);
  expect(kinds({ outfit }, [entry('2027-03-01', 'copy', ['tee'])])).toEqual(['repeat']);
  expect(kinds({ outfit }, [entry('2027-03-01', 'covered', ['tee', 'mac'])])).toEqual([]);
});
