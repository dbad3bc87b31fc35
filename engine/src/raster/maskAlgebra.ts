import { listPixels } from './occupied';
import { blankMask, copyMask, type Mask } from './raster';

/** `mask` times the complement of each of `others`. */
export function subtractMasks(mask: Mask, ...others: Mask[]): Mask {
  const result = copyMask(mask);
  for (const other of others) subtractInPlace(result.data, other.data, listPixels(other));
  return result;
}

function subtractInPlace(target: Uint8Array, source: Uint8Array, pixels: Int32Array): void {
  for (let index = 0; index < pixels.length; index++) {
    const pixel = pixels[index];
    target[pixel] = (target[pixel] * (255 - source[pixel])) / 255;
  }
}

/** The sum of the masks, limited to 255. It is fastest with the largest mask first. */
export function addMasks(mask: Mask, ...others: Mask[]): Mask {
  const result = copyMask(mask);
  for (const other of others) addInPlace(result.data, other.data, listPixels(other));
  return result;
}

function addInPlace(target: Uint8Array, source: Uint8Array, pixels: Int32Array): void {
  for (let index = 0; index < pixels.length; index++) {
    const pixel = pixels[index];
    target[pixel] = Math.min(255, target[pixel] + source[pixel]);
  }
}

/** The product of two masks. It is fastest with the smaller mask first. */
export function intersectMasks(mask: Mask, other: Mask): Mask {
  const result = blankMask(mask);
  const pixels = listPixels(mask);
  for (let index = 0; index < pixels.length; index++) {
    const pixel = pixels[index];
    result.data[pixel] = (mask.data[pixel] * other.data[pixel]) / 255;
  }
  return result;
}
