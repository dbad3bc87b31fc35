import { millisecondsInDay } from 'date-fns/constants';
import { type Day, dayIn, momentIn, mondayOf, shiftDay } from '../calendar/days';
import { stillRuns } from '../calendar/period';
import { LIMITS } from '../limits';
import { planAt, type Profile } from '../profile/profile';
import { UNDECIDED_DAYS } from '../tryOn/tryOn';
import type { Batch } from './batch';

const HOURS = { submit: 23, start: 1, deadline: 6 };

type Owner = Pick<Profile, 'plan' | 'premiumUntil' | 'timeZone'>;

/** A night's timetable, which stays as it is if its owner then travels. */
export function timetableOf(night: Day, timeZone: string) {
  const morning = shiftDay(night, 1);
  const monday = mondayOf(night);
  const submitAt = momentIn(timeZone, night, HOURS.submit);
  return {
    night,
    week: { startsOn: monday, endsAt: momentIn(timeZone, shiftDay(monday, 6), HOURS.submit) },
    submitAt,
    startAt: momentIn(timeZone, morning, HOURS.start),
    deadlineAt: momentIn(timeZone, morning, HOURS.deadline),
    expiresAt: submitAt + UNDECIDED_DAYS * millisecondsInDay,
  };
}

export function takesChanges({ status, submitAt }: Batch, now: number): boolean {
  return status === 'open' && now < submitAt;
}

/** The first night that has neither closed nor had its batch. */
function comingNight(timeZone: string, known: Batch[], now: number): Day {
  const today = dayIn(timeZone, now);
  const taken = new Set(known.map(({ night }) => night));
  let night = now < momentIn(timeZone, today, HOURS.submit) ? today : shiftDay(today, 1);
  while (taken.has(night)) night = shiftDay(night, 1);
  return night;
}

/** How many pieces a night may hold, given the account's other batches: none where it is locked. */
export function batchAllowance(owner: Owner, night: Day, others: Batch[], now: number): number {
  if (planAt(owner, now) === 'premium') return LIMITS.premiumBatchPieces;
  const spent = others.some(
    ({ drawn, week }) => drawn !== 0 && stillRuns(week, mondayOf(night), now),
  );
  return spent ? 0 : LIMITS.freeBatchPieces;
}

/** Where a piece queued now would go. `confirmed` is that night's batch, if it has one yet. */
export function batchTerms(owner: Owner, known: Batch[], now: number) {
  const confirmed = known.find(batch => takesChanges(batch, now));
  const night = confirmed?.night ?? comingNight(owner.timeZone, known, now);
  const others = known.filter(batch => batch !== confirmed);
  return { night, confirmed, allowance: batchAllowance(owner, night, others, now) };
}
