import { expect, test } from 'vitest';
import { adsLeft, adsToday } from './ads';

const noon = Date.parse('2027-01-05T12:00+01:00');
const fresh = { timeZone: 'Europe/Paris', adsRewarded: null };
const adsRewarded = { ...adsToday(fresh, noon), count: 5 };
const leftIn = (timeZone, moment) => adsLeft({ timeZone, adsRewarded }, Date.parse(moment));

test('five videos come back at local midnight', () => {
  expect(adsLeft(fresh, noon)).toBe(5);
  expect(leftIn('Europe/Paris', '2027-01-05T23:59+01:00')).toBe(0);
  expect(leftIn('Europe/Paris', '2027-01-06T00:00+01:00')).toBe(5);
});

test('moving east does not end the day early, and moving west does not repeat it', () => {
  expect(leftIn('Asia/Tokyo', '2027-01-05T20:00+01:00')).toBe(0);
  expect(leftIn('Europe/London', '2027-01-06T00:30+01:00')).toBe(0);
  expect(leftIn('Europe/London', '2027-01-06T01:00+01:00')).toBe(5);
});
