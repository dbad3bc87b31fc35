import type { Placement } from '@hemline/domain';
import type { GarmentReading } from '../../garment/reading';
import { INSIDE, type Picture } from '../../raster';

/** Only a pair seen from the front or from above looks right on feet that face the camera. */
export function solidPlacement({ category, cutout }: GarmentReading): Placement {
  return category !== 'shoes' || isFacingPair(cutout) ? 'onBody' : 'besideFeet';
}

/** Two upright halves that mirror each other, with a gap or a waist between them. */
function isFacingPair({ width, height, data }: Picture): boolean {
  const solid = (x: number, y: number) => data[(y * width + x) * 4 + 3] >= INSIDE;
  let [both, either, middle] = [0, 0, 0];
  for (let y = 0; y < height; y++) {
    if (solid(width >> 1, y)) middle++;
    for (let x = 0; x < width / 2; x += 2) {
      const [left, right] = [solid(x, y), solid(width - 1 - x, y)];
      if (left && right) both++;
      if (left || right) either++;
    }
  }
  return height > width * 0.6 && both > either * 0.82 && middle < height * 0.6;
}
