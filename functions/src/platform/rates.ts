import { createHash } from 'node:crypto';
import {
  type Rate,
  type RatedWork,
  RateRefusal,
  RATES,
  rateWindowAt,
  rateWindows,
} from '@hemline/domain';
import { FieldValue } from 'firebase-admin/firestore';
import type { Request } from 'firebase-functions/v2/https';
import { find, table } from './documents';

/** Counts one piece of an account's work, and refuses it past the rate. */
export function limitRate(profileId: string, work: RatedWork): Promise<void> {
  return count(profileId, work, RATES[work], profileId);
}

export function limitAddress(request: Request, work: string, rate: Rate): Promise<void> {
  // Google's front end appends the real address; a caller can forge any before it.
  const address = request.get('X-Forwarded-For')?.split(',').at(-1)?.trim() ?? '';
  return count(createHash('sha256').update(address).digest('hex'), work, rate, null);
}

async function count(subject: string, work: string, rate: Rate, profileId: string | null) {
  const window = rateWindowAt(subject, work, rate, Date.now());
  // An increment takes no lock, so parallel uploads do not queue behind one another.
  const counted = { ...window, profileId, count: FieldValue.increment(1) };
  await table(rateWindows).doc(window.id).set(counted, { merge: true });
  const calls = (await find(rateWindows, window.id))?.count ?? 0;
  if (calls > rate.calls) throw new RateRefusal(rate);
}
