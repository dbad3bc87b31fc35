import { subtract, type Point } from '../geometry';
import type { PersonReading } from '../person/reading';
import { movePose } from '../pose/pose';
import { boundsOf, cropMask, cropPicture, padBox } from '../raster';

/** The part of the photo around the person. The renderer's coordinates are its pixels. */
export interface Stage extends PersonReading {
  /** Where it lies in the photo. */
  origin: Point;
}

/** Enough background to fill from, as a share of the person's height. */
const MARGIN = 0.04;

export function stageOf({ photo, pose, matte, regions }: PersonReading): Stage {
  const bounds = boundsOf(matte) ?? { ...photo, left: 0, top: 0 };
  const box = padBox(bounds, bounds.height * MARGIN, photo);
  const origin = { x: box.left, y: box.top };
  return {
    origin,
    photo: cropPicture(photo, box),
    matte: cropMask(matte, box),
    regions: cropMask(regions, box),
    pose: movePose(pose, point => subtract(point, origin)),
  };
}
