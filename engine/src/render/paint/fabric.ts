import type { GarmentReading, Part } from '../../garment/reading';
import { alphaOf, resizePicture, washOf, type Mask, type Picture, type Wash } from '../../raster';

/** A garment's cloth, reduced to about the size it is drawn at so that fine patterns don't shimmer. */
export interface Fabric {
  picture: Picture;
  /** Its pixels to each pixel of the cut-out. */
  scale: { x: number; y: number };
  parts: Mask;
  /** The colour to darn a hole with. */
  wash: Wash;
}

export async function fabricOf(
  { cutout, parts }: GarmentReading,
  scale: number,
  hidden: Part,
): Promise<Fabric> {
  const shown = { ...cutout, data: cutout.data.slice() };
  for (let pixel = 0; pixel < parts.data.length; pixel++) {
    if (parts.data[pixel] === hidden) shown.data[pixel * 4 + 3] = 0;
  }
  const reduce = (length: number) => Math.max(2, Math.round(length * Math.min(1, scale)));
  const size = { width: reduce(cutout.width), height: reduce(cutout.height) };
  const picture = await resizePicture(shown, size);
  return {
    picture,
    wash: washOf(picture, alphaOf(picture), size.width / 50),
    scale: { x: size.width / cutout.width, y: size.height / cutout.height },
    parts,
  };
}
