import { z } from 'zod';
import { categorySchema } from './vocabulary';

const fraction = z.number().min(0).max(1);
const spotSchema = z.strictObject({ x: fraction, y: fraction });

export const handleNameSchema = z.enum([
  'neckLeft',
  'neckRight',
  'neckline',
  'armpitLeft',
  'armpitRight',
  'waistLeft',
  'waistRight',
  'crotch',
  'hemLeft',
  'hemRight',
]);
export type HandleName = z.infer<typeof handleNameSchema>;

/** Draggable points, as fractions of the cut-out's size. Left and right are the picture's. */
export const handlesSchema = z.partialRecord(handleNameSchema, spotSchema);
export type Handles = z.infer<typeof handlesSchema>;

/** What can be lifted off a model who wears it. */
export const wornPieceSchema = categorySchema.extract(['top', 'bottom', 'dress', 'jacket']);
export type WornPiece = z.infer<typeof wornPieceSchema>;

/** The owner's changes to how a garment's photo is read. */
export const correctionsSchema = z.strictObject({
  /** Clockwise turns of the original photo. */
  quarterTurns: z.int().min(0).max(3).optional(),
  wornPiece: wornPieceSchema.optional(),
  /** Only the handles that were moved, on the cut-out that the other two corrections give. */
  handles: handlesSchema.optional(),
});
export type Corrections = z.infer<typeof correctionsSchema>;

/** How a try-on will show the piece, known before a credit is spent. */
export const placementSchema = z.enum(['onBody', 'besideFeet', 'undrawable']);
export type Placement = z.infer<typeof placementSchema>;
