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
/** Cloth is darkened less as it nears this level, since a clipped white would turn grey. */
const WHITE_LEVEL = 215;
/** Gains are resized as bytes, in which this level is a gain of 1. */
const UNIT_GAIN_LEVEL = 128;

function applyGains({ data }: Picture, { data: levels }: Mask, channelSlopes: number[]): void {
  const [redGains, greenGains, blueGains] = channelSlopes.map(slope =>
    Float32Array.from({ length: 256 }, (_, level) => (level / UNIT_GAIN_LEVEL) ** slope),
  );
  for (let pixel = 0, byte = 0; pixel < levels.length; pixel++, byte += 4) {
    if (data[byte + 3] === 0) continue;
    const whiteness =
      Math.min(data[byte], data[byte + 1], data[byte + 2], WHITE_LEVEL) / WHITE_LEVEL;
    const level = Math.max(levels[pixel], Math.floor(whiteness * UNIT_GAIN_LEVEL));
    data[byte] *= redGains[level];
    data[byte + 1] *= greenGains[level];
    data[byte + 2] *= blueGains[level];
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
  applyGains(cutout, await resizeMask(gains, cutout), channelSlopes);
}
