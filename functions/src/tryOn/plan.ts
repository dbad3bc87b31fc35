import {
  adviseSize,
  brandFits,
  brandOffset,
  type Garment,
  garments,
  type Measurements,
  measurements,
  needsRereading,
  Refusal,
  sizesToDraw,
  type SizeToDraw,
} from '@hemline/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { find, findAll, ownedBy, requireOwn } from '../platform';

/** One picture: a size of the first garment, with any others in their advised sizes. */
export interface PlannedPicture {
  size: string | null;
  /** One for each garment, in order. */
  draws: SizeToDraw[];
}

export interface TryOnPlan {
  garments: [Garment, ...Garment[]];
  body: Measurements | null;
  recommendedSize: string | null;
  /** In the order of delivery. */
  pictures: PlannedPicture[];
  /** Their sizes, smallest first. */
  sizes: string[];
}

export async function requireDrawable(profileId: string, id: string, transaction?: Transaction) {
  const garment = await requireOwn(garments, profileId, id, transaction);
  if (needsRereading(garment)) {
    throw new Refusal('garment_changed', `${garment.name} has not been read as its new kind.`);
  }
  if (garment.cutout.placement === 'undrawable') {
    const message = `${garment.name} cannot be drawn. Photograph it flat, from the front.`;
    throw new Refusal('garment_undrawable', message);
  }
  return garment;
}

/** The account's measurements and brand feedback, which all its size advice depends on. */
export async function readSizingInputs(profileId: string) {
  const [body = null, fits] = await Promise.all([
    find(measurements, profileId),
    findAll(ownedBy(brandFits, profileId)),
  ]);
  return { body, fits };
}
export type SizingInputs = Awaited<ReturnType<typeof readSizingInputs>>;

/** What a try-on of these garments would draw. Refuses any that is not the owner's, or undrawable. */
export async function planTryOn(
  profileId: string,
  garmentIds: string[],
  sizingInputs?: SizingInputs,
): Promise<TryOnPlan> {
  const [[first, ...others], { body, fits }] = await Promise.all([
    Promise.all(garmentIds.map(id => requireDrawable(profileId, id))),
    sizingInputs ?? readSizingInputs(profileId),
  ]);
  if (!first) throw new Refusal('invalid_request', 'A try-on needs a garment.');

  const advise = (garment: Garment) => adviseSize(garment, body, brandOffset(fits, garment.brand));
  const advice = advise(first);
  const planned = sizesToDraw(first, advice);
  const otherDraws = others.map(garment => sizesToDraw(garment, advise(garment))[0].draw);
  const steps = ({ draw }: { draw: SizeToDraw }) => draw.stepsFromRecommended ?? 0;
  return {
    garments: [first, ...others],
    body,
    recommendedSize: advice.kind === 'recommended' ? advice.size : null,
    pictures: planned.map(({ size, draw }) => ({ size, draws: [draw, ...otherDraws] })),
    sizes: planned.toSorted((a, b) => steps(a) - steps(b)).flatMap(({ size }) => size ?? []),
  };
}
