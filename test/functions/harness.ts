import { adminOf, copySampleGarment, signUp } from '@hemline/dev/clients';
import { drawFigure } from '@hemline/dev/samples/figure';
import { sampleGarment } from '@hemline/dev/samples/garments';
import { currentStack } from '@hemline/dev/stack';
import { creditLedger, profiles, RATES, rateWindowAt, rateWindows, uploads } from '@hemline/domain';
import { expect } from 'vitest';

export const stack = currentStack();
export const admin = adminOf(stack);
export const newShopper = () => signUp(stack);

/** Half the standard size, since a render's cost follows its pixel count. */
export const PERSON = await drawFigure({ height: 640 });
export const TEE = (await sampleGarment('tee')).photo;

/** An account that has consented and owns a tee. */
export async function readyShopper() {
  const shopper = await newShopper();
  await shopper.consent();
  return { shopper, tee: await copySampleGarment(stack, shopper.profileId, 'tee') };
}

export const expectRefusal = (attempt, code) => expect(attempt).rejects.toMatchObject({ code });

/** Checks the ledger's sum too. */
export async function expectCredits({ profileId }, credits) {
  const ledger = await admin.list(creditLedger, profileId);
  expect((await admin.get(profiles, profileId)).credits).toBe(credits);
  expect(ledger.reduce((sum, { delta }) => sum + delta, 0)).toBe(credits);
}

export async function expectNoUploads({ profileId }) {
  expect(await admin.files(`${profileId}/uploads`)).toEqual([]);
  expect(await admin.list(uploads, profileId)).toEqual([]);
}

/** Counts calls as already made, in this window and the next, in case the test spans both. */
export async function spendRate(subject, work, rate = RATES[work], count = rate.calls) {
  for (const now of [Date.now(), Date.now() + rate.minutes * 60_000]) {
    const window = rateWindowAt(subject, work, rate, now);
    await admin.set(rateWindows, { ...window, profileId: null, count });
  }
}
