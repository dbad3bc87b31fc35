import { z } from 'zod';
import { idSchema } from '../documents/collection';
import { defineCall } from '../documents/contract';
import { correctionsSchema } from './corrections';
import { cutoutSchema, garmentSchema } from './garment';

const oneGarment = z.strictObject({ garmentId: idSchema });

/** The caller chooses the new garment's id, so a retry adds it once. */
export const analyseGarmentCall = defineCall(
  'analyseGarment',
  oneGarment.extend({ uploadId: idSchema }),
  garmentSchema,
);

const previewSchema = cutoutSchema.extend({
  /** A data address: a preview is stored nowhere. */
  uri: z.string(),
});

export const previewGarmentCall = defineCall(
  'previewGarment',
  oneGarment.extend({ corrections: correctionsSchema }),
  previewSchema,
);

/** Reads the photo again as the garment's present category. Null keeps the saved corrections. */
export const rereadGarmentCall = defineCall(
  'rereadGarment',
  oneGarment.extend({ corrections: correctionsSchema.nullable() }),
  garmentSchema,
);

export const replaceGarmentPhotoCall = defineCall(
  'replaceGarmentPhoto',
  analyseGarmentCall.request,
  garmentSchema,
);

export const deleteGarmentCall = defineCall('deleteGarment', oneGarment, z.null());
