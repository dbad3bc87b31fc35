import { clamp, mix } from '../../geometry';
import {
  blankMask,
  blur,
  resizeMask,
  toPicture,
  toSharp,
  type Mask,
  type Picture,
} from '../../raster';
import { estimateShading } from './shading';

const GRID_SIDE = 96;
/** In grid cells. Finer shading is folds, and broader shading is uneven light. */
const FOLD_RADIUS = 6;
/** The fraction of each that is removed. Cloth with no folds left looks painted. */
const REMOVED_FRACTION = { folds: 0.5, unevenLight: 0.9 };
const [MIN_GAIN, MAX_GAIN] = [0.8, 1.9];
/** Gains are resized as bytes, in which this level is a gain of 1. */
const UNIT_GAIN_LEVEL = 128;
/** Cloth is darkened less as it nears this level, since a clipped white would turn grey. */
const WHITE_LEVEL = 215;
const MIN_LEVEL_BY_WHITENESS = Uint8Array.from(
  { length: 256 },
  (_, value) => UNIT_GAIN_LEVEL * Math.min(1, value / WHITE_LEVEL),
);
/** Gains are interpolated to this many times the grid's size, at which their steps are invisible. */
const GAIN_UPSAMPLING = 6;

/** `gains` may be smaller than the picture, and its nearest value is used. */
function applyGains({ width, height, data }: Picture, gains: Mask, channelSlopes: number[]): void {
  // For each channel, the corrected value at index 256 × gain level + original value.
  const [reds, greens, blues] = channelSlopes.map(slope => {
    const table = new Uint8ClampedArray(256 * 256);
    for (let level = 0; level < 256; level++) {
      const gain = (level / UNIT_GAIN_LEVEL) ** slope;
      for (let value = 0; value < 256; value++) table[256 * level + value] = gain * value;
    }
    return table;
  });
  const columns = Int32Array.from({ length: width }, (_, x) => (x * gains.width) / width);
  for (let y = 0, byte = 0; y < height; y++) {
    const rowStart = Math.floor((y * gains.height) / height) * gains.width;
    for (let x = 0; x < width; x++, byte += 4) {
      if (data[byte + 3] === 0) continue;
      const minLevel = MIN_LEVEL_BY_WHITENESS[Math.min(data[byte], data[byte + 1], data[byte + 2])];
      const offset = 256 * Math.max(gains.data[rowStart + columns[x]], minLevel);
      data[byte] = reds[offset + data[byte]];
      data[byte + 1] = greens[offset + data[byte + 1]];
      data[byte + 2] = blues[offset + data[byte + 2]];
    }
  }
}

/** Evens out, in place, the soft shadows and folds on `cutout`. They are measured on `smallCopy`. */
export async function flattenLighting(cutout: Picture, smallCopy = cutout): Promise<void> {
  const grid = await toPicture(
    toSharp(smallCopy).resize(GRID_SIDE, GRID_SIDE, { fit: 'inside', kernel: 'linear' }),
  );
  const { shading, support, channelSlopes } = estimateShading(grid);
  const [fine, broad] = [1, FOLD_RADIUS].map(radius => {
    const weights = blur(support, radius).data;
    return blur(shading, radius).data.map((total, cell) => (255 * total) / (weights[cell] + 0.01));
  });
  const gains = blankMask(grid);
  for (let cell = 0; cell < gains.data.length; cell++) {
    const folds = mix(fine[cell], shading.data[cell], support.data[cell] / 255) - broad[cell];
    const removed = REMOVED_FRACTION.unevenLight * broad[cell] + REMOVED_FRACTION.folds * folds;
    gains.data[cell] = Math.round(UNIT_GAIN_LEVEL * clamp(Math.exp(-removed), MIN_GAIN, MAX_GAIN));
  }
  const size = { width: GAIN_UPSAMPLING * grid.width, height: GAIN_UPSAMPLING * grid.height };
  applyGains(cutout, await resizeMask(gains, size), channelSlopes);
}
