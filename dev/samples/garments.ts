import type { GarmentReading } from '@hemline/engine/garment';
import { Dice, drawGarment, hang, portray } from '@hemline/engine/garmentDrawing';
import { toSharp } from '@hemline/engine/raster';
import { lookOf } from './garmentParts/look';
import { STYLES } from './garmentParts/styles';

export type GarmentName = keyof typeof STYLES;
export const GARMENT_NAMES = Object.keys(STYLES) as GarmentName[];

export interface SampleGarment {
  /** A JPEG, as a shop would show it. */
  photo: Buffer;
  /** What a perfect analysis of it would find. */
  reading: GarmentReading;
}

/** Changes the photo, and not the reading. */
interface Staging {
  backdrop?: string;
  onHanger?: boolean;
}

const PIXELS_PER_CM = 10;
const MARGIN = 90;
const SEED = 12;

/** A drawn garment. `colour` is any CSS colour, and each garment has one of its own. */
export async function sampleGarment(
  name: GarmentName,
  colour = STYLES[name].colour,
  { backdrop = '#f5f4f2', onHanger = false }: Staging = {},
): Promise<SampleGarment> {
  const { category, subtype, cut } = STYLES[name];
  const look = lookOf(STYLES[name], colour);
  const dice = new Dice(SEED);
  const sketch = drawGarment(cut, dice);
  const truth = portray(sketch, look, PIXELS_PER_CM);
  const { cutout } = onHanger ? portray(hang(sketch, dice), look, PIXELS_PER_CM) : truth;
  const photo = await toSharp(cutout)
    .flatten({ background: backdrop })
    .extend({ top: MARGIN, bottom: MARGIN, left: MARGIN, right: MARGIN, background: backdrop })
    .jpeg({ quality: 92 })
    .toBuffer();
  return { photo, reading: { category, subtype, ...truth, worn: null } };
}
