export interface Size {
  width: number;
  height: number;
}

export interface Box extends Size {
  left: number;
  top: number;
}

/** sRGB with straight alpha, four bytes a pixel. */
export interface Picture extends Size {
  data: Uint8ClampedArray;
}

/** One byte a pixel: coverage from 0 to 255, or a label. */
export interface Mask extends Size {
  data: Uint8Array;
}

/** One float a pixel. */
export interface Field extends Size {
  data: Float32Array;
}

/** Coverage from here up counts as inside a mask. */
export const INSIDE = 128;

export function blankPicture({ width, height }: Size): Picture {
  return { width, height, data: new Uint8ClampedArray(width * height * 4) };
}

export function blankMask({ width, height }: Size): Mask {
  return { width, height, data: new Uint8Array(width * height) };
}

export function blankField({ width, height }: Size): Field {
  return { width, height, data: new Float32Array(width * height) };
}

export function copyMask({ width, height, data }: Mask): Mask {
  return { width, height, data: new Uint8Array(data) };
}

export function copyPicture({ width, height, data }: Picture): Picture {
  return { width, height, data: new Uint8ClampedArray(data) };
}

export function maskWhere(size: Size, holds: (pixel: number) => boolean): Mask {
  const mask = blankMask(size);
  for (let pixel = 0; pixel < mask.data.length; pixel++) if (holds(pixel)) mask.data[pixel] = 255;
  return mask;
}

export function fieldOf(size: Size, valueAt: (pixel: number) => number): Field {
  const field = blankField(size);
  for (let pixel = 0; pixel < field.data.length; pixel++) field.data[pixel] = valueAt(pixel);
  return field;
}

export function alphaOf(picture: Picture): Mask {
  const mask = blankMask(picture);
  for (let pixel = 0; pixel < mask.data.length; pixel++) {
    mask.data[pixel] = picture.data[pixel * 4 + 3];
  }
  return mask;
}

/** Brightness from 0 to 255. */
export function lumaAt({ data }: Picture, pixel: number): number {
  return 0.299 * data[pixel * 4] + 0.587 * data[pixel * 4 + 1] + 0.114 * data[pixel * 4 + 2];
}

export function areaOf({ data }: Mask): number {
  let area = 0;
  for (let pixel = 0; pixel < data.length; pixel++) if (data[pixel] >= INSIDE) area++;
  return area;
}
