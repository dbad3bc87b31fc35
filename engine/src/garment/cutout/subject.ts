import { Refusal } from '@hemline/domain';
import { areaOf, boundsOf, cropPicture, padBox, type Mask, type Picture } from '../../raster';
import { glanceAt, type Glance } from '../parts/glance';
import { offPlainBackdrop } from './backdrop';
import { refineMask, type Outline } from './refine';
import { salientMask } from './saliency';
import { lookHarder, lookPast, lookWithin } from './secondLook';
import { correctSaliency } from './segmenter';
import { trimByColour } from './trimByColour';

export interface Subject extends Outline {
  /** Of the mask, in pixels. */
  area: number;
  glance: Glance;
}

// As shares of the picture.
const LEAST_AREA = 0.008;
const LARGEST_PRINT = 0.15;
const WHOLE_PAGE = 0.8;

const GARMENT_LIKE = 0.55;
const MAX_DECISIVE_VAGUENESS = 0.25;

/** The segmenter's correction is taken if it is this like a garment, or little less than U²-Net's mask. */
const CORRECTION_LIKENESS = { sufficient: 0.8, maxLoss: 0.05 };

/** When a mask is trimmed by colour, and when the result replaces it. */
const TRIM_LIKENESS = { maxBefore: 0.8, minAfter: 0.7, minGain: 0.08 };

export const noGarment = () => new Refusal('no_garment', 'No garment was found in the picture.');

/** Such as a photo within a border, a page or a print. No garment fills its box so well. */
export function isOblong(mask: Mask): boolean {
  const bounds = boundsOf(mask);
  return bounds !== null && areaOf(mask) > 0.965 * bounds.width * bounds.height;
}

/** Null where the outline can't be that of anything to wear. */
export async function subjectWithin(
  picture: Picture,
  outline: Outline,
  mayTurn: boolean,
): Promise<Subject | null> {
  const { mask } = outline;
  const bounds = boundsOf(mask);
  const area = areaOf(mask);
  if (!bounds || area < Math.max(200, LEAST_AREA * mask.data.length)) return null;
  const data = picture.data.slice();
  for (let pixel = 0; pixel < mask.data.length; pixel++) data[pixel * 4 + 3] = mask.data[pixel];
  return {
    ...outline,
    area,
    glance: await glanceAt(cropPicture({ ...picture, data }, bounds), mayTurn),
  };
}

/** The share of a soft mask that is neither clearly in nor clearly out. */
function vaguenessOf({ data }: Mask): number {
  let [touched, sure] = [1, 0];
  for (let pixel = 0; pixel < data.length; pixel++) {
    if (data[pixel] > 25) touched++;
    if (data[pixel] > 230) sure++;
  }
  return 1 - sure / touched;
}

const sizeOf = (subject: Subject | null) => subject?.area ?? 0;
const likenessOf = (subject: Subject | null) => subject?.glance.likeness ?? 0;
const isMuchLarger = (subject: Subject | null, other: Subject | null) =>
  sizeOf(subject) > 1.5 * sizeOf(other);

/** A little more may be only a shadow, and must look better. Much more need only look right. */
function better(held: Subject | null, rival: Subject | null): Subject | null {
  const toBeat = Math.max(GARMENT_LIKE, isMuchLarger(rival, held) ? 0 : likenessOf(held) + 0.15);
  return likenessOf(rival) > toBeat ? rival : held;
}

/** Null where `rough` is a page, or too vague for how little it resembles a garment. */
async function refineSubject(picture: Picture, rough: Mask, mayTurn: boolean) {
  if (isOblong(rough)) return null;
  const subject = await subjectWithin(picture, await refineMask(picture, rough), mayTurn);
  if (likenessOf(subject) < 0.2 && sizeOf(subject) > WHOLE_PAGE * rough.data.length) return null;
  return subject?.isCertain || likenessOf(subject) > vaguenessOf(rough) - 0.48 ? subject : null;
}

/** The segmenter knows garments from pages, so a decisive mask of its own may fill the picture. */
async function findCorrectedSubject(picture: Picture, salient: Mask, mayTurn: boolean) {
  const rough = await correctSaliency(picture, salient);
  if (!rough || isOblong(rough)) return null;
  const subject = await subjectWithin(picture, await refineMask(picture, rough), mayTurn);
  const isDecisive = vaguenessOf(rough) < MAX_DECISIVE_VAGUENESS;
  return isDecisive || likenessOf(subject) > GARMENT_LIKE ? subject : null;
}

async function findOnClutter(picture: Picture, salient: Mask, mayTurn: boolean) {
  const corrected = await findCorrectedSubject(picture, salient, mayTurn);
  if (likenessOf(corrected) > CORRECTION_LIKENESS.sufficient) return corrected;
  const original = await refineSubject(picture, salient, mayTurn);
  if (!corrected) return original;
  const loss = likenessOf(original) - likenessOf(corrected);
  return loss < CORRECTION_LIKENESS.maxLoss || isMuchLarger(corrected, original)
    ? corrected
    : original;
}

/** Takes U²-Net's subject, unless another way of looking finds something more like a garment. */
export async function findSubject(picture: Picture, mayTurn: boolean): Promise<Subject | null> {
  const [salient, standingOut] = await Promise.all([
    salientMask(picture),
    offPlainBackdrop(picture),
  ]);
  const subjectOf = (rough: Mask) => refineSubject(picture, rough, mayTurn);

  const bounds = boundsOf(salient);
  const maxPrintArea = LARGEST_PRINT * salient.data.length;
  const isSmall = areaOf(salient) < maxPrintArea;
  if (bounds && !isSmall && isOblong(salient)) {
    const inner = await subjectOf(await lookWithin(picture, padBox(bounds, -4, picture)));
    if (inner || standingOut) return inner;
  }

  let best = await (standingOut ? subjectOf(salient) : findOnClutter(picture, salient, mayTurn));
  const isMissed = (rival: Mask) =>
    areaOf(rival) > (likenessOf(best) > GARMENT_LIKE ? 1.3 : 1.08) * sizeOf(best);
  const mayHaveMissed = standingOut ? isMissed(standingOut) : sizeOf(best) < maxPrintArea;
  if (isSmall && mayHaveMissed)
    best = better(best, await subjectOf(await lookPast(picture, salient)));
  else if (likenessOf(best) < GARMENT_LIKE && vaguenessOf(salient) > MAX_DECISIVE_VAGUENESS)
    best = better(best, await subjectOf(await lookHarder(picture)));
  if (best && !best.isCertain && likenessOf(best) < TRIM_LIKENESS.maxBefore) {
    const mask = await trimByColour(picture, best.mask);
    const trimmed = mask && (await subjectOf(mask));
    const minLikeness = Math.max(TRIM_LIKENESS.minAfter, likenessOf(best) + TRIM_LIKENESS.minGain);
    if (likenessOf(trimmed) > minLikeness) best = trimmed;
  }
  return standingOut && isMissed(standingOut) ? better(best, await subjectOf(standingOut)) : best;
}
