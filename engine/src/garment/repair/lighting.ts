import { clamp, mix } from '../../geometry';
import { blankMask, blur, resizeMask, toPicture, toSharp, type Picture } from '../../raster';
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

/** Evens out, in place, the shadows, patches of light and deep wrinkles on a cut-out. */
export async function flattenLighting(cutout: Picture): Promise<void> {
  const grid = await toPicture(
    toSharp(cutout).resize(GRID_SIDE, GRID_SIDE, { fit: 'inside', kernel: 'linear' }),
  );
  const { shading, support } = estimateShading(grid);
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

  const levels = (await resizeMask(gains, cutout)).data;
  const { data } = cutout;
  for (let pixel = 0, byte = 0; pixel < levels.length; pixel++, byte += 4) {
    if (data[byte + 3] === 0) continue;
    const whiteness = Math.min(data[byte], data[byte + 1], data[byte + 2]) / WHITE_LEVEL;
    const gain = Math.max(levels[pixel] / UNIT_GAIN_LEVEL, Math.min(1, whiteness));
    data[byte] *= gain;
    data[byte + 1] *= gain;
    data[byte + 2] *= gain;
  }
}
