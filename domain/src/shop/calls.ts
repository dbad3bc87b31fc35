import { z } from 'zod';
import { idSchema } from '../documents/collection';
import { defineCall } from '../documents/contract';
import { garmentDetailsSchema, garmentSchema } from '../garment/garment';
import { categorySchema } from '../garment/vocabulary';
import { LIMITS } from '../limits';
import { verdictSchema } from '../size/brandFit';
import { foundChartSchema } from './foundChart';
import { addressSchema } from './link';

export const MAX_PAGE_BYTES = LIMITS.pageMegabytes * 1024 * 1024;

const shareSchema = z.number().min(0).max(1);

/** Edges, as shares of the picture's width and height. */
const cropSchema = z
  .strictObject({ left: shareSchema, top: shareSchema, right: shareSchema, bottom: shareSchema })
  .refine(crop => crop.left < crop.right && crop.top < crop.bottom, 'The crop is empty.');
export type Crop = z.infer<typeof cropSchema>;

const pastedSchema = z.strictObject({ text: z.string().max(LIMITS.pastedCharacters) });
const uploadedSchema = z.strictObject({ uploadId: idSchema });
const labelsSchema = z.object({
  title: z.string().nullable(),
  brand: z.string().nullable(),
  /** As far as the title tells. */
  category: categorySchema.nullable(),
});

/** The colour at a picture's sides. */
const backdropSchema = z.string();

/** A preview is a data address, so the phone never contacts the shop. */
const pictureSchema = z.object({
  url: addressSchema,
  preview: z.string(),
  backdrop: backdropSchema,
});

const productSchema = labelsSchema.extend({
  productUrl: addressSchema,
  /** The best for a try-on first. */
  pictures: z.tuple([pictureSchema], pictureSchema),
  /** The likeliest for this product first. */
  charts: z.array(foundChartSchema),
});
export type Product = z.infer<typeof productSchema>;

export const fetchProductCall = defineCall('fetchProduct', pastedSchema, productSchema);

const screenshotReadingSchema = labelsSchema.extend({ crop: cropSchema, backdrop: backdropSchema });
export type ScreenshotReading = z.infer<typeof screenshotReadingSchema>;

export const readScreenshotCall = defineCall(
  'readScreenshot',
  uploadedSchema,
  screenshotReadingSchema,
);

const chartsSchema = z.array(foundChartSchema).min(1);
export const readChartTextCall = defineCall('readChartText', pastedSchema, chartsSchema);
export const readChartPictureCall = defineCall('readChartPicture', uploadedSchema, chartsSchema);

/** Without a name, the analysis suggests one. */
export const productDetailsSchema = garmentDetailsSchema
  .pick({ brand: true, sizeChart: true, chartKind: true })
  .extend({ name: garmentDetailsSchema.shape.name.nullable() });
export type ProductDetails = z.infer<typeof productDetailsSchema>;

/** Adds a piece to the wishlist. The caller chooses its id, so a retry adds it once. */
export const importProductCall = defineCall(
  'importProduct',
  z.strictObject({
    garmentId: idSchema,
    details: productDetailsSchema.strict(),
    from: z.union([
      z.strictObject({ productUrl: addressSchema, pictureUrl: addressSchema }),
      uploadedSchema.extend({ productUrl: addressSchema.nullable(), crop: cropSchema }),
    ]),
  }),
  garmentSchema,
);

export const reportPurchaseCall = defineCall(
  'reportPurchase',
  z.strictObject({ garmentId: idSchema, verdict: verdictSchema }),
  z.null(),
);
