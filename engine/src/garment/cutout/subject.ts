import { Refusal } from '@hemline/domain';
import { areaOf, boundsOf, cropPicture, maskWhere, type Mask, type Picture } from '../../raster';
import { glanceAt, type Glance } from '../parts/glance';
import { offPlainBackdrop } from './backdrop';
import { refineMask, type Outline } from './refine';
import { salientMask } from './saliency';

export interface Subject extends Outline {
  glance: Glance;
}

/** As a share of the picture. */
const LEAST_AREA = 0.008;

const GARMENT_LIKE = 0.6;

export const noGarment = () => new Refusal('no_garment', 'No garment was found in the picture.');

/** Null where the outline holds too little to be anything. */
export async function subjectWithin(
  picture: Picture,
  outline: Outline,
  mayTurn: boolean,
): Promise<Subject | null> {
  const { mask } = outline;
  const bounds = boundsOf(mask);
  if (!bounds || areaOf(mask) < Math.max(200, LEAST_AREA * mask.data.length)) return null;
  const data = picture.data.slice();
  for (let pixel = 0; pixel < mask.data.length; pixel++) data[pixel * 4 + 3] = mask.data[pixel];
  return { ...outline, glance: await glanceAt(cropPicture({ ...picture, data }, bounds), mayTurn) };
}

/** The share of a soft mask that is neither clearly in nor clearly out. */
function vaguenessOf(mask: Mask): number {
  const above = (level: number) => areaOf(maskWhere(mask, pixel => mask.data[pixel] > level));
  return 1 - above(230) / Math.max(1, above(25));
}

/** U²-Net can keep only the print of a white top, so a plain backdrop gets a say too. */
export async function findSubject(picture: Picture, mayTurn: boolean): Promise<Subject | null> {
  const [salient, standingOut] = await Promise.all([
    salientMask(picture),
    offPlainBackdrop(picture),
  ]);
  const subjectOf = async (rough: Mask) =>
    subjectWithin(picture, await refineMask(picture, rough), mayTurn);
  const first = await subjectOf(salient);
  const likeness = first?.glance.likeness ?? 0;

  const gain = standingOut ? areaOf(standingOut) / (first ? areaOf(first.mask) : 1) : 0;
  if (standingOut && gain > (likeness > GARMENT_LIKE ? 1.3 : 1.08)) {
    // A little more may be only a shadow, and must look better. Much more need only look right.
    const second = await subjectOf(standingOut);
    const toBeat = Math.max(GARMENT_LIKE, gain > 1.5 ? 0 : likeness + 0.15);
    if (second && second.glance.likeness > toBeat) return second;
  }
  return likeness < 0.2 && vaguenessOf(salient) > 0.6 ? null : first;
}
