import { Refusal, type TryOn, tryOns, tryOnTerms, UNDECIDED_DAYS } from '@hemline/domain';
import { changeCredits, requireCredits } from '../credits/ledger';
import { holdUpload, requireUpload } from '../media/uploads';
import { find, requireConsent, requireProfile, table, transactInTurn } from '../platform';
import type { TryOnPlan } from './plan';

const DAY_MS = 24 * 60 * 60_000;

type Order = Pick<TryOn, 'id' | 'profileId' | 'photoId' | 'uploadId' | 'batchId'> & {
  deadlineAt: number;
};

/** An id that is in use names the caller's own try-on, or is refused. */
export function requireOwnReplay(known: TryOn, profileId: string): TryOn {
  if (known.profileId === profileId) return known;
  throw new Refusal('invalid_request', 'That request id is taken.');
}

/** Records a try-on, charges for it and holds its photo, all or nothing, and once for each id. */
export function admitTryOn(order: Order, plan: TryOnPlan): Promise<TryOn> {
  return transactInTurn(order.profileId, async transaction => {
    const [profile, known] = await Promise.all([
      requireProfile(order.profileId, transaction),
      find(tryOns, order.id, transaction),
    ]);
    if (known) return requireOwnReplay(known, order.profileId);
    requireConsent(profile);
    const now = Date.now();
    const { cost, quality } = tryOnTerms(profile, now);
    requireCredits(profile, cost);
    const photo = await requireUpload(order, 'referencePhoto', transaction);

    const tryOn: TryOn = {
      ...order,
      garmentId: plan.garments[0].id,
      garmentIds: plan.garments.map(({ id }) => id),
      pieces: plan.garments.map(({ name, category }) => ({ name, category })),
      status: 'queued',
      stage: 'waiting',
      failure: null,
      quality,
      creditCharged: cost > 0,
      fit: null,
      recommendedSize: plan.recommendedSize,
      sizes: plan.sizes,
      results: [],
      resultUrl: null,
      createdAt: now,
      finishedAt: null,
      expiresAt: now + UNDECIDED_DAYS * DAY_MS,
    };
    if (cost > 0)
      changeCredits(transaction, profile, { delta: -cost, reason: 'tryon', ref: order.id });
    transaction.create(table(tryOns).doc(order.id), tryOn);
    holdUpload(transaction, photo, order.id, order.deadlineAt);
    return tryOn;
  });
}
