import type { Corrections, Handles, Placement, WornPiece } from '@hemline/domain';
import { range } from 'd3-array';
import { alphaOf, decodePicture, resizeMask, toPicture, toSharp } from '../raster';
import type { Mask, Picture } from '../raster';
import { cropped, cutOut } from './cutout/placed';
import { refineMask } from './cutout/refine';
import { findSubject, isOblong, noGarment, subjectWithin } from './cutout/subject';
import type { Hints } from './describe';
import { applyHandles, handlesOf } from './handles';
import { placementOf } from './placement';
import { readLoose, type Found } from './readLoose';
import { readWorn } from './readWorn';
import { correctExposure } from './repair/exposure';
import { findWearer } from './worn';

export interface AnalysisOptions extends Hints {
  corrections?: Corrections;
}

export interface GarmentAnalysis extends Found {
  handles: Handles;
  /** The pieces to choose from where a model wears them; otherwise empty. */
  wornPieces: WornPiece[];
  placement: Placement;
}

/** A full-length dress covers about this much of a 2560 px render. */
const PHOTO_SIDE = 1920;
const WEARER_SIDE = 1280;
const OUTLINE_SIDE = 704;
const ALPHA_SAMPLE_STRIDE = 211;

function onWhite(picture: Picture, side: number): Promise<Picture> {
  return toPicture(
    toSharp(picture)
      .flatten({ background: '#fff' })
      .resize(side, side, { fit: 'inside', withoutEnlargement: true }),
  );
}

/** Samples the alpha channel sparsely, since a transparent background is large. */
function hasTransparency({ data }: Picture): boolean {
  return range(3, data.length, 4 * ALPHA_SAMPLE_STRIDE).some(byte => data[byte] < 255);
}

function conclude(
  found: Found,
  wornPieces: WornPiece[],
  { corrections }: AnalysisOptions,
): GarmentAnalysis {
  const reading = applyHandles(found.reading, corrections?.handles ?? {});
  return {
    ...found,
    reading,
    wornPieces,
    handles: handlesOf(reading),
    placement: placementOf(reading),
  };
}

/** Cuts a garment out of its photo, says what it is and finds its parts. */
export async function analyseGarment(
  bytes: Uint8Array,
  options: AnalysisOptions = {},
): Promise<GarmentAnalysis> {
  const { quarterTurns = 0, wornPiece } = options.corrections ?? {};
  const decoded = await decodePicture(bytes, PHOTO_SIDE);
  const photo = quarterTurns
    ? await toPicture(toSharp(decoded).rotate(90 * quarterTurns))
    : decoded;
  const medium = await onWhite(photo, WEARER_SIDE);

  const isClothing = options.category !== 'shoes' && options.category !== 'accessory';
  const [small, wearer] = await Promise.all([
    onWhite(medium, OUTLINE_SIDE),
    isClothing ? findWearer(medium) : null,
  ]);
  if (wearer) return conclude(await readWorn(wearer, wornPiece, options), wearer.pieces, options);

  const mayTurn = quarterTurns === 0;
  const alpha = hasTransparency(photo) ? await resizeMask(alphaOf(photo), small) : null;
  const hasOwnOutline = alpha !== null && !isOblong(alpha);
  const subject = hasOwnOutline
    ? await subjectWithin(small, { mask: alpha, isCertain: true }, mayTurn)
    : await findSubject(small, mayTurn);
  if (!subject) throw noGarment();
  const placed = hasOwnOutline
    ? cropped({ cutout: photo, fromPhoto: point => point })
    : await cutOut(photo, subject.mask);
  if (!subject.isCertain) correctExposure(placed.cutout, small);
  return conclude(await readLoose(photo, placed, subject, options), [], options);
}

/** The same for an upright garment with a known rough `mask`, which is refined at its own size. */
export async function analyseMasked(
  picture: Picture,
  mask: Mask,
  options: AnalysisOptions = {},
): Promise<GarmentAnalysis> {
  const small = await onWhite(picture, Math.min(OUTLINE_SIDE, Math.max(mask.width, mask.height)));
  const subject = await subjectWithin(
    small,
    await refineMask(small, await resizeMask(mask, small)),
    false,
  );
  if (!subject) throw noGarment();
  return conclude(
    await readLoose(picture, await cutOut(picture, subject.mask), subject, options),
    [],
    options,
  );
}
