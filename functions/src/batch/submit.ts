import {
  type Batch,
  batchAllowance,
  batches,
  batchTryOnId,
  garments,
  type Profile,
  Refusal,
} from '@hemline/domain';
import { find, findAll, ownedBy } from '../platform';
import { admitTryOn } from '../tryOn/admit';
import { planTryOn, readSizingInputs, type SizingInputs } from '../tryOn/plan';
import { moveBatch, tryOnsOf } from './progress';
import { noRoom } from './queueBatch';

async function admitPiece(
  batch: Batch,
  garmentId: string,
  sizingInputs: SizingInputs,
): Promise<void> {
  const { id: batchId, profileId, photoId, uploadId, deadlineAt } = batch;
  if (deadlineAt <= Date.now()) throw new Refusal('render_timed_out', 'The night is over.');
  const id = batchTryOnId(batch, garmentId);
  const plan = await planTryOn(profileId, [garmentId], sizingInputs);
  await admitTryOn({ id, profileId, photoId, uploadId, batchId, deadlineAt }, plan);
}

/** Charges for the pieces in order, as far as the plan and the balance go, and lists the rest. */
export async function submitBatch(batch: Batch, owner: Profile): Promise<void> {
  const [ownBatches, existingTryOns, sizingInputs] = await Promise.all([
    findAll(ownedBy(batches, owner.id)),
    tryOnsOf(batch.id),
    readSizingInputs(owner.id),
  ]);
  const earlier = ownBatches.filter(({ status }) => status !== 'open');
  const allowance = batchAllowance(owner, batch.night, earlier, batch.submitAt);
  // A run that died may have admitted some already.
  const admitted = new Set(existingTryOns.map(({ garmentId }) => garmentId));
  const skipped: Batch['skipped'] = [];

  for (const garmentId of batch.itemIds.filter(id => !admitted.has(id))) {
    try {
      if (admitted.size >= allowance) throw noRoom(allowance);
      await admitPiece(batch, garmentId, sizingInputs);
      admitted.add(garmentId);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const garment = await find(garments, garmentId);
      if (garment?.profileId === owner.id) skipped.push({ name: garment.name, cause: error.code });
    }
  }
  await moveBatch(batch.id, ['open'], { status: 'submitted', skipped, dueAt: batch.startAt });
}
