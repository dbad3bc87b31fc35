import {
  type DetectedPiece,
  garmentCompanions,
  garments,
  idSchema,
  type ScanJob,
  scanJobs,
} from '@hemline/domain';
import { z } from 'zod';
import { uploadParts } from '../media/uploads';
import { causeOf, find, findAll, ownedBy, RUNTIMES, worker } from '../platform';
import { advance, endAnalysis, videoOf } from './lifetime';
import { setAside } from './pieces';

export const SCAN_QUEUE = {
  name: 'readScan',
  job: z.object({ scanId: idSchema }),
  runtime: RUNTIMES.analysis,
};

/** What is only wished for, or has gone back to the shop, cannot be what hangs on the rail. */
async function piecesAtHome(profileId: string): Promise<{ id: string; embedding: number[] }[]> {
  const [companions, elsewhere] = await Promise.all([
    findAll(ownedBy(garmentCompanions, profileId)),
    findAll(ownedBy(garments, profileId).where('status', 'in', ['wishlist', 'returned'])),
  ]);
  const away = new Set(elsewhere.map(({ id }) => id));
  return companions.filter(({ id }) => !away.has(id));
}

async function detectPieces(job: ScanJob): Promise<void> {
  const [{ findDuplicate, scanRail }, { assertSafe }, known] = await Promise.all([
    import('@hemline/engine/scan'),
    import('@hemline/engine/safety'),
    piecesAtHome(job.profileId),
  ]);
  const detected: DetectedPiece[] = [];
  for await (const { piece, expected } of scanRail(uploadParts(videoOf(job), 'scanVideo'))) {
    // A sliver can never be drawn on a person, and one of bare beige cloth could pass for skin.
    if (!piece.needsFrontPhoto) await assertSafe(piece.reading.cutout);
    const { embedding } = piece.description;
    const duplicateOf = findDuplicate(embedding, known)?.id ?? null;
    const stored = await setAside(job, piece);
    detected.push({ ...stored, duplicateOf });
    if (!duplicateOf) known.push({ id: stored.id, embedding });
    if ((await advance(job, { detected, expected })) !== 'analysing') return;
  }
}

export const readScan = worker(SCAN_QUEUE, async ({ scanId }) => {
  const job = await find(scanJobs, scanId);
  if (job?.status !== 'analysing') return;
  const failure = await detectPieces(job).then(
    () => null,
    (error: unknown) => causeOf(error, 'scan_failed'),
  );
  await endAnalysis(job, failure);
});
