import { clamp } from '../../geometry';
import { blankField, blankMask, boxBlur, type Field, type Mask, type Picture } from '../../raster';

/** For each colour bin, the logarithm of its frequency in the cloth over that in the backdrop. */
export type ColourModel = Float32Array;

/** Sixteen levels of each of red, green and blue. */
const BIN_COUNT = 4096;

/** The frequency assumed for a colour that one side never shows. */
const MIN_FREQUENCY = 2e-4;

/** Bounds the log ratio, so that colour decides uncertain pixels and leaves certain ones. */
const MAX_LOG_RATIO = 4.6;

/** Mask values from here up are sampled. */
const CERTAIN_LEVEL = 250;

function getColourBin({ data }: Picture, pixel: number): number {
  const byte = pixel * 4;
  return ((data[byte] >> 4) << 8) | ((data[byte + 1] >> 4) << 4) | (data[byte + 2] >> 4);
}

function computeFrequencies(picture: Picture, { data }: Mask): Float32Array {
  const counts = new Float32Array(BIN_COUNT);
  let total = 1;
  for (let pixel = 0; pixel < data.length; pixel++) {
    if (data[pixel] < CERTAIN_LEVEL) continue;
    counts[getColourBin(picture, pixel)]++;
    total++;
  }
  return counts.map(count => count / total + MIN_FREQUENCY);
}

export function fitColourModel(picture: Picture, cloth: Mask, backdrop: Mask): ColourModel {
  const backdropFrequencies = computeFrequencies(picture, backdrop);
  return computeFrequencies(picture, cloth).map((frequency, bin) =>
    clamp(Math.log(frequency / backdropFrequencies[bin]), -MAX_LOG_RATIO, MAX_LOG_RATIO),
  );
}

/** Positive for a colour of the cloth, and negative for one of the backdrop. */
export const scoreColour = (model: ColourModel, picture: Picture, pixel: number): number =>
  model[getColourBin(picture, pixel)];

/** The mean of `scoreColour` within `radius` of each pixel. */
export function scoreColours(model: ColourModel, picture: Picture, radius: number): Field {
  const scores = blankField(picture);
  for (let pixel = 0; pixel < scores.data.length; pixel++) {
    scores.data[pixel] = scoreColour(model, picture, pixel);
  }
  return boxBlur(scores, radius);
}

/** Updates each probability of `rough` with the evidence of the pixel's colour. */
export function weighByColour(picture: Picture, rough: Mask, model: ColourModel): Mask {
  const scores = scoreColours(model, picture, 1).data;
  const weighed = blankMask(rough);
  for (let pixel = 0; pixel < scores.length; pixel++) {
    const level = rough.data[pixel];
    if (level === 0) continue;
    const odds = (level / (255.5 - level)) * Math.exp(scores[pixel]);
    weighed.data[pixel] = (255 * odds) / (1 + odds);
  }
  return weighed;
}
