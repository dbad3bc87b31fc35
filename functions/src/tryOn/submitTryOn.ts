import {
  type Profile,
  submitTryOnCall,
  TRY_ON_DEADLINE_MINUTES,
  type TryOn,
  tryOns,
  tryOnTerms,
} from '@hemline/domain';
import type { z } from 'zod';
import { requireCredits } from '../credits/ledger';
import { releaseUpload } from '../media/uploads';
import { callable, find, limitRate, RUNTIMES } from '../platform';
import { admitTryOn, requireOwnReplay } from './admit';
import { planTryOn } from './plan';
import { endTryOn } from './progress';
import { enqueueTryOn } from './queues';

type Submission = z.infer<typeof submitTryOnCall.request>;

async function admit(submission: Submission, profile: Profile): Promise<TryOn> {
  const { requestId: id, garmentIds, ...photo } = submission;
  const known = await find(tryOns, id);
  if (known) return requireOwnReplay(known, profile.id);

  // The transaction decides; this only spares it the requests that cannot succeed.
  requireCredits(profile, tryOnTerms(profile, Date.now()).cost);
  const [plan] = await Promise.all([
    planTryOn(profile.id, garmentIds),
    limitRate(profile.id, 'tryOn'),
  ]);
  const deadlineAt = Date.now() + TRY_ON_DEADLINE_MINUTES * 60_000;
  return admitTryOn({ ...photo, id, profileId: profile.id, batchId: null, deadlineAt }, plan);
}

export const submitTryOn = callable(
  submitTryOnCall,
  RUNTIMES.light,
  async (submission, { profile }) => {
    const { uploadId } = submission;
    let tryOn: TryOn | undefined;
    try {
      tryOn = await admit(submission, profile);
    } finally {
      // A refusal has no use for the photo, and nor has a retry that uploaded it again.
      if (tryOn?.uploadId !== uploadId) await releaseUpload({ profileId: profile.id, uploadId });
    }
    try {
      if (tryOn.status === 'queued') await enqueueTryOn(tryOn);
    } catch (error) {
      await endTryOn(tryOn, 'render_failed');
      throw error;
    }
    return tryOn;
  },
);
