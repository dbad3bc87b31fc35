import { range } from 'd3-array';
import { add, rotate, subtract, type Warp } from '../../geometry';
import { boundsOf, cropPicture, INSIDE, padBox, toPicture, toSharp } from '../../raster';
import { blankMask, type Box, type Mask, type Picture, type Size } from '../../raster';
import { matte } from './matte';
import { noGarment } from './subject';

/** A cut-out that remembers where it came from. */
export interface Placed {
  cutout: Picture;
  fromPhoto: Warp;
}

const MAX_MASK_SIDE = 1024;

const centreOf = ({ width, height }: Size) => ({ x: (width - 1) / 2, y: (height - 1) / 2 });

export const intoBox =
  ({ left, top }: Box): Warp =>
  ({ x, y }) => ({ x: x - left, y: y - top });

/** The bounds of the opaque pixels, with a small margin. Scans inward, so it reads only empty borders. */
export function closeBox(cutout: Picture): Box {
  const { width, height, data } = cutout;
  const [columns, rows] = [range(width), range(height)];
  const isOpaque = (x: number, y: number) => data[(y * width + x) * 4 + 3] >= INSIDE;
  const isRowUsed = (y: number) => columns.some(x => isOpaque(x, y));
  const isColumnUsed = (x: number) => rows.some(y => isOpaque(x, y));
  const top = rows.findIndex(isRowUsed);
  if (top < 0) throw noGarment();
  const left = columns.findIndex(isColumnUsed);
  const [right, bottom] = [columns.findLastIndex(isColumnUsed), rows.findLastIndex(isRowUsed)];
  return padBox({ left, top, width: right - left + 1, height: bottom - top + 1 }, 2, cutout);
}

export function cropped({ cutout, fromPhoto }: Placed, box = closeBox(cutout)): Placed {
  return { cutout: cropPicture(cutout, box), fromPhoto: point => intoBox(box)(fromPhoto(point)) };
}

export async function cutOut(photo: Picture, mask: Mask): Promise<Placed> {
  const bounds = boundsOf(mask);
  if (!bounds) throw noGarment();
  const [across, down] = [photo.width / mask.width, photo.height / mask.height];
  const { left, top, width, height } = bounds;
  const box = padBox(
    { left: left * across, top: top * down, width: width * across, height: height * down },
    3 * across,
    photo,
  );
  return { cutout: await matte(photo, mask, box), fromPhoto: intoBox(box) };
}

/** Clockwise. */
export async function turned({ cutout, fromPhoto }: Placed, radians: number): Promise<Placed> {
  const degrees = Math.round((radians * 1800) / Math.PI) / 10;
  const result = await toPicture(toSharp(cutout).rotate(degrees, { background: '#0000' }));
  return cropped({
    cutout: result,
    fromPhoto: point =>
      add(rotate(subtract(fromPhoto(point), centreOf(cutout)), radians), centreOf(result)),
  });
}

/** Where the cut-out lies in the photo that it was taken from, reduced to `MAX_MASK_SIDE`. */
export function maskIn(photo: Size, { cutout, fromPhoto }: Placed): Mask {
  const reduction = Math.max(1, photo.width / MAX_MASK_SIDE, photo.height / MAX_MASK_SIDE);
  const mask = blankMask({
    width: Math.ceil(photo.width / reduction),
    height: Math.ceil(photo.height / reduction),
  });
  const toCutout = (column: number, row: number) =>
    fromPhoto({ x: (column + 0.5) * reduction - 0.5, y: (row + 0.5) * reduction - 0.5 });
  const { width, height, data } = cutout;
  const step = subtract(toCutout(1, 0), toCutout(0, 0));
  for (let row = 0, pixel = 0; row < mask.height; row++) {
    const start = toCutout(0, row);
    for (let column = 0; column < mask.width; column++, pixel++) {
      const x = start.x + column * step.x + 0.5;
      const y = start.y + column * step.y + 0.5;
      if (x >= 0 && y >= 0 && x < width && y < height)
        mask.data[pixel] = data[((y | 0) * width + (x | 0)) * 4 + 3];
    }
  }
  return mask;
}
