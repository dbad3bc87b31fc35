import { fieldOf } from '../../raster';
import { ripple } from '../noise';

const SIDE = 128;
const TEXELS_PER_CM = 4;

function buildTexture(getValue: (xCm: number, yCm: number) => number): Float32Array {
  // Mirroring at the middle lets the texture repeat without a seam.
  const toCm = (texel: number) => Math.abs(texel - SIDE / 2) / TEXELS_PER_CM;
  return fieldOf({ width: SIDE, height: SIDE }, index =>
    getValue(toCm(index % SIDE), toCm(Math.floor(index / SIDE))),
  ).data;
}

/** Faint variations in brightness and in red, without which painted skin looks like plastic. */
export const SKIN_TEXTURE = {
  mottle: buildTexture((x, y) => 0.028 * ripple(x / 2.6, y / 4.5) + 0.022 * ripple(x * 1.5, y)),
  redness: buildTexture((x, y) => 0.02 * ripple(x / 3.5 + 40, y / 6)),
};

export function getTextureIndex(xCm: number, yCm: number): number {
  return (((yCm * TEXELS_PER_CM) | 0) % SIDE) * SIDE + (((xCm * TEXELS_PER_CM) | 0) % SIDE);
}
