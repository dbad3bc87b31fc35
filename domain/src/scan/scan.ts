import { z } from 'zod';
import { defineCollection, idSchema, instantSchema, ownedFields } from '../documents/collection';
import { defineCall } from '../documents/contract';
import { categorySchema } from '../garment/vocabulary';
import { mediaPath, mediaPathSchema } from '../media/mediaStore';
import { planAt, type Profile } from '../profile/profile';
import { refusalCodeSchema } from '../refusal';

/** Two pieces whose embeddings have at least this cosine are the same piece. */
export const DUPLICATE_SIMILARITY = 0.92;

export const FREE_SCAN_PIECES = 10;

/** How long a scan may wait and be analysed before it fails. */
export const SCAN_DEADLINE_MINUTES = 10;

/** How long the pieces of a scan wait to be reviewed. */
export const SCAN_REVIEW_DAYS = 7;

const detectedSchema = z.object({
  /** It becomes the garment's id. */
  id: idSchema,
  name: z.string(),
  category: categorySchema,
  imageUrl: mediaPathSchema,
  /** A garment in the wardrobe, or an earlier piece of this scan. */
  duplicateOf: idSchema.nullable(),
  needsFrontPhoto: z.boolean(),
});
export type DetectedPiece = z.infer<typeof detectedSchema>;

const scanJobSchema = z.object({
  ...ownedFields,
  /** Null once the video has been deleted. */
  videoPath: mediaPathSchema.nullable(),
  /** While it is `uploading`, only the phone knows of a scan. */
  status: z.enum(['uploading', 'analysing', 'review', 'done', 'failed']),
  failure: refusalCodeSchema.nullable().catch('scan_failed'),
  /** How many pieces were found. They join `detected` one by one, as each is cut out. */
  expected: z.int().nullable(),
  detected: z.array(detectedSchema),
  /** Every piece that any confirmation has asked for, which is what the free cap counts. */
  chosenIds: z.array(idSchema),
  createdAt: instantSchema,
  /** When the sweeper fails it, if it is still being analysed, or else deletes it. */
  expiresAt: instantSchema,
});
export type ScanJob = z.infer<typeof scanJobSchema>;
export const scanJobs = defineCollection('scanJobs', scanJobSchema);

export function scanFolder({ profileId, id }: Pick<ScanJob, 'profileId' | 'id'>): string {
  return mediaPath(profileId, 'scans', id);
}

/** How many pieces of one scan an account may add. */
export function scanAllowance(profile: Pick<Profile, 'plan' | 'premiumUntil'>, now: number) {
  return planAt(profile, now) === 'premium' ? Infinity : FREE_SCAN_PIECES;
}

/** What the review starts with ticked: what an earlier try asked for, or else no duplicates. */
export function suggestedPieces(
  { detected, chosenIds }: Pick<ScanJob, 'detected' | 'chosenIds'>,
  allowance: number,
): string[] {
  const fresh = detected.filter(({ duplicateOf }) => duplicateOf === null).map(({ id }) => id);
  return chosenIds.length > 0 ? chosenIds : fresh.slice(0, allowance);
}

const oneScan = z.strictObject({ scanId: idSchema });

/** The video is uploaded under the scan's id, so a retry starts the scan once. */
export const analyseScanCall = defineCall('analyseScan', oneScan, scanJobSchema);

export const confirmScanCall = defineCall(
  'confirmScan',
  oneScan.extend({ pieceIds: z.array(idSchema).min(1).max(1000) }),
  z.null(),
);

/** Deletes whatever there is of a scan, from a half-sent video to pieces awaiting review. */
export const discardScanCall = defineCall('discardScan', oneScan, z.null());
