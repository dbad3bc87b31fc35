import type { Mask, Picture } from '../../raster';
import { blankMask } from '../../raster';
import type { Part } from '../reading';
import type { Upright } from './upright';

/** A garment being laid out flat, at the size of the upright photo. */
export interface Layout {
  picture: Picture;
  parts: Mask;
  /** Where the picture shows the garment's real cloth. The rest of its parts is made up later. */
  seen: Mask;
}

export function layoutOver({ photo }: Upright): Layout {
  const picture = { ...photo, data: photo.data.slice() };
  return { picture, parts: blankMask(photo), seen: blankMask(photo) };
}

/** Adds a stretch of one row to a part, leaving the photo's pixels where they are. */
export function layRow(
  { parts, seen }: Layout,
  y: number,
  [left, right]: readonly [number, number],
  partAt: (x: number) => Part,
  isSeen: (x: number, y: number) => boolean,
): void {
  for (let x = Math.max(0, Math.ceil(left)); x <= Math.min(right, parts.width - 1); x++) {
    const pixel = y * parts.width + x;
    parts.data[pixel] = partAt(x);
    if (parts.data[pixel] && isSeen(x, y)) seen.data[pixel] = 255;
  }
}
