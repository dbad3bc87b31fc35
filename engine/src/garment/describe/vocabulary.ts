import { subtypeSchema } from '@hemline/domain';

/** A graphic is one picture or some lettering. A print repeats all over. */
export const PATTERNS = ['plain', 'striped', 'checked', 'printed', 'graphic'] as const;
export type Pattern = (typeof PATTERNS)[number];

/** The materials that a photo can tell from the rest. */
export const SURFACES = ['other', 'denim', 'leather'] as const;
export type Surface = (typeof SURFACES)[number];

/** Both networks output a logit for each of these, in this order. */
export const SCORED = { subtype: subtypeSchema.options, pattern: PATTERNS, surface: SURFACES };
