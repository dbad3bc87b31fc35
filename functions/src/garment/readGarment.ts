import type { Category, Corrections, Cutout, Description, Subtype } from '@hemline/domain';
import type { GarmentAnalysis } from '@hemline/engine/garment';

const THUMBNAIL_SIDE = 400;
const SAFETY_SIDE = 448;

interface Hints {
  category?: Category;
  subtype?: Subtype;
  corrections?: Corrections;
}

/** Cuts a garment out of its photo and describes it. Stores nothing. */
export async function readGarment(photo: Uint8Array, hints: Hints) {
  const [{ analyseGarment }, { decodePicture }, { assertSafe }] = await Promise.all([
    import('@hemline/engine/garment'),
    import('@hemline/engine/raster'),
    import('@hemline/engine/safety'),
  ]);
  const [analysis] = await Promise.all([
    analyseGarment(photo, hints),
    decodePicture(photo, SAFETY_SIDE).then(assertSafe),
  ]);
  return readyToStore(analysis);
}

/** The parts of an analysis that are stored, and the means to make its files. */
export async function readyToStore(analysis: GarmentAnalysis) {
  const [{ packReading }, { toSharp }] = await Promise.all([
    import('@hemline/engine/garment'),
    import('@hemline/engine/raster'),
  ]);
  const { reading, description, handles, placement, wornPieces } = analysis;
  const { name, category, subtype, material, colours, seasons, occasions, embedding } = description;
  const details: Description = { name, category, subtype, material, colours, seasons, occasions };
  const { width, height } = reading.cutout;
  const cutout: Cutout = { width, height, handles, placement, wornPieces };
  const webp = { quality: 88, effort: 1 };
  const fitted = { fit: 'inside', withoutEnlargement: true } as const;
  return {
    description: details,
    embedding,
    cutout,
    encodeCutout: () => toSharp(reading.cutout).webp(webp).toBuffer(),
    encodeThumbnail: () =>
      toSharp(reading.cutout).resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, fitted).webp(webp).toBuffer(),
    pack: () => packReading(reading),
  };
}
export type ReadGarment = Awaited<ReturnType<typeof readGarment>>;
