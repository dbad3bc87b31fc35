import { expect, test } from 'vitest';
import { batchTerms, timetableOf } from './nights';

const at = Date.parse;
const free = { plan: 'free', premiumUntil: null, timeZone: 'Europe/Paris' };
const batchOf = (night, changes) => ({
  ...timetableOf(night, free.timeZone),
  status: 'ready',
  drawn: 2,
  ...changes,
});

test('a night keeps its local hours, also as the clocks change and in a zone off the hour', () => {
  expect(timetableOf('2027-03-27', 'Europe/Paris')).toMatchObject({
    submitAt: at('2027-03-27T23:00+01:00'),
    startAt: at('2027-03-28T01:00+01:00'),
    deadlineAt: at('2027-03-28T06:00+02:00'),
    week: { startsOn: '2027-03-22', endsAt: at('2027-03-28T23:00+02:00') },
  });
  expect(timetableOf('2027-03-27', 'Asia/Kathmandu').submitAt).toBe(at('2027-03-27T17:15Z'));
});

test('from 23:00 a piece joins the next night', () => {
  const open = batchOf('2027-01-05', { status: 'open', drawn: null });
  expect(batchTerms(free, [open], at('2027-01-05T22:59+01:00'))).toEqual({
    night: '2027-01-05',
    confirmed: open,
    allowance: 5,
  });
  expect(batchTerms(free, [open], at('2027-01-05T23:00+01:00'))).toEqual({
    night: '2027-01-06',
    confirmed: undefined,
    allowance: 0,
  });
  expect(batchTerms(free, [], at('2027-01-06T00:30+01:00')).night).toBe('2027-01-06');
});

test('the free night comes back for Monday, and travelling does not hasten it', () => {
  const used = [batchOf('2027-01-05')];
  const allowance = (timeZone, moment) =>
    batchTerms({ ...free, timeZone }, used, at(moment)).allowance;
  expect(allowance('Europe/Paris', '2027-01-10T22:59+01:00')).toBe(0);
  expect(allowance('Europe/Paris', '2027-01-10T23:00+01:00')).toBe(5);
  expect(allowance('Pacific/Auckland', '2027-01-10T15:00+01:00')).toBe(0);
  expect(allowance('America/Los_Angeles', '2027-01-10T23:30+01:00')).toBe(0);
});

test('a night that drew nothing is not counted', () => {
  const blank = [batchOf('2027-01-05', { drawn: 0 })];
  expect(batchTerms(free, blank, at('2027-01-06T12:00Z')).allowance).toBe(5);
});

test('Premium has ten every night, until it lapses', () => {
  const premiumUntil = at('2027-01-06T12:00Z');
  const premium = { ...free, plan: 'premium', premiumUntil };
  const used = [batchOf('2027-01-05')];
  expect(batchTerms(premium, used, premiumUntil - 1).allowance).toBe(10);
  expect(batchTerms(premium, used, premiumUntil).allowance).toBe(0);
  expect(batchTerms(premium, [], premiumUntil).allowance).toBe(5);
});
