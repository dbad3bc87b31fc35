import {
  type Batch,
  batches,
  batchIdFor,
  batchTerms,
  queueBatchCall,
  Refusal,
  timetableOf,
} from '@hemline/domain';
import type { z } from 'zod';
import { holdUpload, releaseUpload, requireUpload } from '../media/uploads';
import {
  callable,
  findAll,
  limitRate,
  ownedBy,
  requireConsent,
  requireProfile,
  RUNTIMES,
  table,
  transact,
} from '../platform';
import { requireDrawable } from '../tryOn/plan';

type Request = z.infer<typeof queueBatchCall.request>;

/** Why a night has no room for one more piece. */
export const noRoom = (allowance: number) =>
  allowance === 0
    ? new Refusal('batch_locked', 'A free account has one batch a week.')
    : new Refusal('batch_full', `This batch holds ${allowance} pieces.`);

function record(profileId: string, { itemIds, photo }: Request) {
  return transact(async transaction => {
    const profile = await requireProfile(profileId, transaction);
    requireConsent(profile);
    const known = await findAll(ownedBy(batches, profileId), transaction);
    const { night, confirmed, allowance } = batchTerms(profile, known, Date.now());

    // Taking pieces out is always allowed, even of a queue that a lapsed Premium left too long.
    const added = itemIds.filter(id => !confirmed?.itemIds.includes(id));
    if (added.length > 0 && itemIds.length > allowance) throw noRoom(allowance);
    await Promise.all(added.map(id => requireDrawable(profileId, id, transaction)));

    const timetable = timetableOf(night, profile.timeZone);
    const fresh: Batch | null = photo && {
      ...timetable,
      ...photo,
      id: batchIdFor(profileId, night),
      profileId,
      itemIds,
      status: 'open',
      skipped: [],
      drawn: null,
      dueAt: timetable.submitAt,
      readyAt: null,
    };
    const batch = confirmed ? { ...confirmed, ...photo, itemIds } : fresh;
    if (!batch) throw new Refusal('batch_closed', 'There is no open queue to change.');

    const upload = await requireUpload(batch, 'referencePhoto', transaction);
    holdUpload(transaction, upload, batch.id, batch.deadlineAt);
    transaction.set(table(batches).doc(batch.id), batch);
    return { batch, before: confirmed ?? batch };
  });
}

export const queueBatch = callable(
  queueBatchCall,
  RUNTIMES.light,
  async (request, { profile: { id: profileId } }) => {
    try {
      await limitRate(profileId, 'tryOn');
      const { batch, before } = await record(profileId, request);
      if (before.uploadId !== batch.uploadId) await releaseUpload(before, batch.id);
      return batch;
    } catch (error) {
      if (request.photo) await releaseUpload({ profileId, ...request.photo });
      throw error;
    }
  },
);
