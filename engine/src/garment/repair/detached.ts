import { islandsOf, maskWhere } from '../../raster';
import { cropped, type Placed } from '../cutout/placed';

/** Erases, in place, everything that is not connected to the largest piece, and crops to that piece. */
export function keepLargestPiece(placed: Placed): Placed {
  const { data } = placed.cutout;
  const visible = maskWhere(placed.cutout, pixel => data[pixel * 4 + 3] > 0);
  for (const island of islandsOf(visible).slice(1)) {
    for (const pixel of island) data[pixel * 4 + 3] = 0;
  }
  return cropped(placed);
}
