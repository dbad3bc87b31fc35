// Derives cuts that are common in shops, and rare in the photos, from real cloth.
import type { Subtype } from '@hemline/domain';
import { cropPicture, type Picture } from '../../src/raster';
import type { Dice } from '../garment/drawing';
import { reshaped, tilted, trimmed } from './alter';
import type { Example } from './example';

type Range = [number, number];
type Transform = (cutout: Picture, dice: Dice) => Picture | Promise<Picture>;

interface Restyling {
  transform: Transform;
  /** The original's, if absent. */
  subtype?: Subtype[];
  samplingWeight: number;
}

/** Stretches the rows below the fraction `start` of the height, and narrows the whole. */
function createStretch(start: number, factors: Range): Transform {
  return (cutout, dice) => reshaped(cutout, start, dice.within(...factors), dice.within(0.72, 1));
}

const cropAboveKnee: Transform = (cutout, dice) => {
  const height = Math.round(cutout.height * dice.within(0.42, 0.56));
  return trimmed(cropPicture(cutout, { left: 0, top: 0, width: cutout.width, height }));
};

const LONG_DRESS: Restyling = {
  transform: createStretch(0.45, [1.5, 2]),
  subtype: ['midiDress', 'maxiDress'],
  samplingWeight: 0.25,
};
const LONG_COAT: Restyling = {
  transform: createStretch(0.7, [1.8, 2.8]),
  subtype: ['coat'],
  samplingWeight: 0.35,
};
const LONG_SHORTS: Restyling = {
  transform: cropAboveKnee,
  subtype: ['shorts'],
  samplingWeight: 0.15,
};
const ROTATED_SHOES: Restyling = {
  transform: (cutout, dice) => tilted(cutout, 120, dice),
  samplingWeight: 0.3,
};

const RESTYLINGS: Partial<Record<Subtype, Restyling[]>> = {
  // The second keeps narrowness from being a sign of a long dress.
  miniDress: [LONG_DRESS, { transform: createStretch(0.45, [1, 1.1]), samplingWeight: 0.5 }],
  midiDress: [LONG_DRESS],
  coat: [LONG_COAT],
  blazer: [LONG_COAT],
  leggings: [{ ...LONG_SHORTS, samplingWeight: 0.6 }],
  jeans: [LONG_SHORTS],
  trainers: [ROTATED_SHOES],
  sandals: [ROTATED_SHOES],
  heels: [ROTATED_SHOES],
  skirt: [{ transform: createStretch(0.2, [1.2, 2]), samplingWeight: 0.3 }],
  sleeveless: [{ transform: createStretch(0.45, [0.5, 1.1]), samplingWeight: 0.6 }],
  cardigan: [{ transform: createStretch(0.4, [0.8, 1.2]), samplingWeight: 0.4 }],
  jacket: [{ transform: createStretch(0.4, [0.8, 1.1]), samplingWeight: 0.4 }],
};

export function listRestyledExamples(original: Example): Example[] {
  const restylings = RESTYLINGS[original.subtype[0]] ?? [];
  return restylings.map(({ transform, subtype = original.subtype, samplingWeight }, index) => ({
    name: `${original.name}-restyled-${index}`,
    subtype,
    pattern: original.pattern,
    surface: original.surface,
    samplingWeight,
    cutOut: async dice => transform(await original.cutOut(dice), dice),
  }));
}
