import { clamp } from '../../geometry';
import { blankMask, type Mask } from '../../raster';

/** The part of a mask that is left where each of its pixels keeps a share, clamped to 0 to 1. */
export function softMask(within: Mask, shareAt: (pixel: number) => number): Mask {
  const mask = blankMask(within);
  const { data } = within;
  for (let pixel = 0; pixel < data.length; pixel++) {
    if (data[pixel] > 0) mask.data[pixel] = data[pixel] * clamp(shareAt(pixel), 0, 1);
  }
  return mask;
}

export function sumOf(a: Mask, b: Mask, c: Mask): Mask {
  const sum = blankMask(a);
  for (let pixel = 0; pixel < sum.data.length; pixel++) {
    sum.data[pixel] = Math.min(255, a.data[pixel] + b.data[pixel] + c.data[pixel]);
  }
  return sum;
}
