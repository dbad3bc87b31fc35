import { add, rotate, subtract, type Warp } from '../../geometry';
import { alphaOf, boundsOf, cropPicture, padBox, toPicture, toSharp } from '../../raster';
import { blankMask, type Box, type Mask, type Picture, type Size } from '../../raster';
import { matte } from './matte';
import { noGarment } from './subject';

/** A cut-out that remembers where it came from. */
export interface Placed {
  cutout: Picture;
  fromPhoto: Warp;
}

const centreOf = ({ width, height }: Size) => ({ x: (width - 1) / 2, y: (height - 1) / 2 });

export const intoBox =
  ({ left, top }: Box): Warp =>
  ({ x, y }) => ({ x: x - left, y: y - top });

export function closeBox(cutout: Picture): Box {
  const bounds = boundsOf(alphaOf(cutout));
  if (!bounds) throw noGarment();
  return padBox(bounds, 2, cutout);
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

/** Where the cut-out lies in the photo that it was taken from. */
export function maskIn(photo: Size, { cutout, fromPhoto }: Placed): Mask {
  const mask = blankMask(photo);
  const { width, height, data } = cutout;
  const step = subtract(fromPhoto({ x: 1, y: 0 }), fromPhoto({ x: 0, y: 0 }));
  for (let row = 0, pixel = 0; row < photo.height; row++) {
    const start = fromPhoto({ x: 0, y: row });
    for (let column = 0; column < photo.width; column++, pixel++) {
      const x = start.x + column * step.x + 0.5;
      const y = start.y + column * step.y + 0.5;
      if (x >= 0 && y >= 0 && x < width && y < height)
        mask.data[pixel] = data[((y | 0) * width + (x | 0)) * 4 + 3];
    }
  }
  return mask;
}
