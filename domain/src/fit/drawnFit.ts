import { z } from 'zod';

export const fitSchema = z.enum(['loose', 'regular', 'fitted']);
export type Fit = z.infer<typeof fitSchema>;

export const girthSchema = z.enum(['chestCm', 'waistCm', 'hipsCm']);
export type Girth = z.infer<typeof girthSchema>;

/** One size of a garment, as the renderer draws it. Girths are the garment's full circumferences. */
export interface SizeToDraw extends Partial<Record<Girth | 'lengthCm', number>> {
  /** From a body chart: the body this size is cut for. Without it, the wearer is assumed. */
  cutFor?: Partial<Record<Girth, number>>;
  /** Sizes above (+) or below (−) the recommended one; grades whatever the chart leaves out. */
  stepsFromRecommended?: number;
}

export const bodyLandmarkSchema = z.enum(['waist', 'hip', 'midThigh', 'knee', 'ankle']);

/** How one garment sits in a finished render. */
export const drawnFitSchema = z.object({
  fit: fitSchema,
  /** Garment minus body. */
  ease: z.partialRecord(girthSchema, z.number()),
  /** Negative where the hem ends below the landmark. */
  hem: z.object({ landmark: bodyLandmarkSchema, aboveCm: z.number() }),
  /** True where a measure came from the photo's proportions and not from the chart. */
  approximate: z.boolean(),
  /** The girths in `ease` that the chart does not give. Absent in results stored by 1.0.0. */
  estimatedGirths: z.array(girthSchema).optional(),
  /** False if the garment was drawn in its own proportions. Absent in results up to 1.1.0. */
  hasChart: z.boolean().optional(),
});
export type DrawnFit = z.infer<typeof drawnFitSchema>;
