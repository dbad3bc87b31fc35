import type { Pose } from '../pose/pose';
import type { Mask, Picture } from '../raster';

/** A dress is `upper` above the waist and `lower` below it; a coat is `upper` to its hem. */
export const Region = {
  background: 0,
  hair: 1,
  skin: 2,
  upper: 3,
  lower: 4,
  shoes: 5,
  hat: 6,
  /** Bags and whatever else is held or slung on. */
  carried: 7,
} as const;
export type Region = (typeof Region)[keyof typeof Region];

/** Everything is in the photo's pixels and at its size. */
export interface PersonReading {
  photo: Picture;
  pose: Pose;
  /** Soft coverage of the person with all they wear and carry. */
  matte: Mask;
  /** A `Region` for each pixel; background exactly where the matte is under half. */
  regions: Mask;
}
