import { setTimeout as sleep } from 'node:timers/promises';
import { dayIn, momentIn, shiftDay } from '@hemline/domain';

const MARGIN_MS = 90_000;

/** For a test that needs one date throughout: if `timeZone` is close to midnight, waits past it. */
export async function avoidMidnight(timeZone = 'UTC'): Promise<void> {
  const now = Date.now();
  const remainingMs = momentIn(timeZone, shiftDay(dayIn(timeZone, now), 1), 0) - now;
  if (remainingMs < MARGIN_MS) await sleep(remainingMs + 1000);
}
