import { z } from 'zod';
import { defineCollection, instantSchema, ownedFields, stampSchema } from '../documents/collection';
import { LIMITS } from '../limits';
import { mediaPath, mediaPathSchema } from '../media/mediaStore';
import { chartKindSchema, sizeChartSchema, sizeRowSchema } from '../size/chart';
import { correctionsSchema, handlesSchema, placementSchema, wornPieceSchema } from './corrections';
import { categorySchema, seasonSchema, subtypeSchema } from './vocabulary';

export const GARMENT_LIMITS = { colours: 3, occasions: 20, occasionCharacters: 40 } as const;

const textSchema = z.string().trim().max(LIMITS.nameCharacters);
const occasionSchema = z.string().trim().min(1).max(GARMENT_LIMITS.occasionCharacters);

/** What the owner may edit. The form, the rules and the server all hold it to this. */
export const garmentDetailsSchema = z.object({
  name: textSchema.min(1),
  category: categorySchema,
  subtype: subtypeSchema,
  material: textSchema,
  /** Until then the material is only the analysis's best guess. */
  materialConfirmed: z.boolean(),
  colours: z.array(z.string().regex(/^#[0-9a-f]{6}$/i)).max(GARMENT_LIMITS.colours),
  seasons: z.array(seasonSchema).max(seasonSchema.options.length),
  occasions: z.array(occasionSchema).max(GARMENT_LIMITS.occasions),
  brand: textSchema.nullable(),
  sizeChart: sizeChartSchema,
  chartKind: chartKindSchema,
});
export type GarmentDetails = z.infer<typeof garmentDetailsSchema>;

/** The details that the analysis suggests. */
export const descriptionSchema = garmentDetailsSchema.pick({
  name: true,
  category: true,
  subtype: true,
  material: true,
  colours: true,
  seasons: true,
  occasions: true,
});
export type Description = z.infer<typeof descriptionSchema>;

/** A cut-out, and what can be corrected on it. */
export const cutoutSchema = z.object({
  width: z.int(),
  height: z.int(),
  handles: handlesSchema,
  placement: placementSchema,
  /** The pieces to choose from where a model wears them; otherwise empty. */
  wornPieces: z.array(wornPieceSchema),
});
export type Cutout = z.infer<typeof cutoutSchema>;

/** Rules cannot look inside a list, so an entry that no form would have saved is left out. */
export function validEntries<Entry>(entry: z.ZodType<Entry>) {
  return z
    .array(z.unknown())
    .transform(list => list.flatMap(raw => entry.safeParse(raw).data ?? []));
}

export const garmentSchema = garmentDetailsSchema.extend({
  ...ownedFields,
  name: z.string(),
  occasions: validEntries(occasionSchema),
  sizeChart: validEntries(sizeRowSchema),
  /** The cut-out's media path. */
  imageUrl: mediaPathSchema,
  /** The same, small enough for a grid. */
  thumbnailUrl: mediaPathSchema,
  cutout: cutoutSchema,
  corrections: correctionsSchema,
  /** What the photo was last read as. The owner may have said otherwise since. */
  readAs: z.object({ category: categorySchema, subtype: subtypeSchema }),
  source: z.enum(['photo', 'scan', 'shop']),
  /** A scan saw it only edge-on or in part, so it cannot be tried on until it has a photo. */
  needsFrontPhoto: z.boolean().default(false),
  productUrl: z.string().nullable(),
  owned: z.boolean(),
  status: z.enum(['owned', 'wishlist', 'bought', 'kept', 'returned']),
  boughtSize: z.string().nullable(),
  wearCount: z.int().min(0),
  lastWornOn: z.iso.date().nullable(),
  createdAt: instantSchema,
  /** Stamped on every write, so that a phone can ask what has changed. */
  updatedAt: stampSchema,
});
export type Garment = z.infer<typeof garmentSchema>;
export const garments = defineCollection('garments', garmentSchema);

/** Left under a deleted garment's id, so that a phone asking what has changed learns of it. */
export const garmentDeletions = defineCollection(
  'garmentDeletions',
  z.object({ ...ownedFields, updatedAt: stampSchema }),
);

/** True once the owner has changed what the garment is, until its photo has been read again. */
export function needsRereading({
  category,
  subtype,
  readAs,
  needsFrontPhoto,
}: Pick<Garment, 'category' | 'subtype' | 'readAs' | 'needsFrontPhoto'>): boolean {
  return !needsFrontPhoto && (category !== readAs.category || subtype !== readAs.subtype);
}

const companionSchema = z.object({
  ...ownedFields,
  embedding: z.array(z.number()),
  originalPath: mediaPathSchema,
  /** The packed reading that the renderer draws from. */
  readingPath: mediaPathSchema,
  /** What a scan made of a glimpse. A front photo replaces whichever of these still stand. */
  guesses: descriptionSchema.nullable().default(null),
});

/** Server only, under the garment's id: what a phone has no use for and would have to download. */
export const garmentCompanions = defineCollection('garmentCompanions', companionSchema);

export function garmentFolder({ profileId, id }: Pick<Garment, 'profileId' | 'id'>): string {
  return mediaPath(profileId, 'garments', id);
}
