import { afterEach, describe, expect, test, vi } from 'vitest';
import { dateOf, dayIn, dayOf, daysBetween, daysFrom, momentIn, mondayOf, shiftDay } from './days';

afterEach(() => {
  vi.unstubAllEnvs();
  vi.restoreAllMocks();
});

test.each([
  ['Pacific/Auckland', '2027-01-07T11:00:00Z', '2027-01-08'],
  ['Pacific/Auckland', '2027-04-04T11:30:00Z', '2027-04-04'],
  ['America/Los_Angeles', '2027-03-14T07:59:00Z', '2027-03-13'],
  ['America/Los_Angeles', '2027-03-15T07:00:00Z', '2027-03-15'],
  ['Asia/Kolkata', '2027-01-07T18:29:00Z', '2027-01-07'],
  ['Asia/Kolkata', '2027-01-07T18:30:00Z', '2027-01-08'],
])('in %s, %s falls on %s', (zone, moment, day) => {
  expect(dayIn(zone, Date.parse(moment))).toBe(day);
});

// The library caches its formatter for each zone, so no other test may use this one.
test('a phone whose engine knows no offsets goes by its own clock', () => {
  vi.stubEnv('TZ', 'Asia/Dili');
  vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function () {
    throw new RangeError('Invalid timeZoneName');
  });
  expect(dayIn('Asia/Dili', Date.parse('2027-01-07T15:00:00Z'))).toBe('2027-01-08');
  expect(momentIn('Asia/Dili', '2027-01-07', 23)).toBe(Date.parse('2027-01-07T14:00:00Z'));
});

// Santiago's clocks change at midnight, so one of its days has no 00:00.
describe.each(['Pacific/Auckland', 'America/Los_Angeles', 'Asia/Kolkata', 'America/Santiago'])(
  'on a clock in %s',
  zone => {
    test('a year has each of its days once, across both clock changes', () => {
      vi.stubEnv('TZ', zone);
      expect(new Date(2027, 0).getTimezoneOffset()).not.toBe(0);
      daysFrom('2027-01-01', 366).forEach((day, index) => {
        expect(day).toBe(new Date(Date.UTC(2027, 0, 1 + index)).toISOString().slice(0, 10));
        expect(dayOf(dateOf(day))).toBe(day);
        expect(daysBetween('2027-01-01', day)).toBe(index);
        expect(shiftDay(day, -index)).toBe('2027-01-01');
      });
      expect(mondayOf('2027-03-14')).toBe('2027-03-08');
    });
  },
);
