import { quantile, range, sort } from 'd3-array';
import { clamp } from '../../geometry';
import type { Picture } from '../../raster';

const REFERENCE_COUNT = 120;
/** More than one, since a few references can be foreign pixels themselves. */
const MIN_MATCH_COUNT = 4;
/** The rarest of the sampled colours are dropped, since they may be foreign. */
const PALETTE_SIZE = { sampled: 32, kept: 26 };
const MAX_RARE_FRACTION = 0.04;
/** Cloth darkens where it curves away, so a reference colour matches over this range of gains. */
const [MIN_GAIN, MAX_GAIN] = [0.62, 1.12];
const MAX_COLOUR_DISTANCE = 26;

function measureSquaredGap(
  { data }: Picture,
  pixel: number,
  reference: number,
  minGain = MIN_GAIN,
): number {
  const [a, b] = [pixel * 4, reference * 4];
  const brightnessRatio =
    (data[a] + data[a + 1] + data[a + 2]) / (1 + data[b] + data[b + 1] + data[b + 2]);
  const gain = clamp(brightnessRatio, minGain, MAX_GAIN);
  const red = data[a] - gain * data[b];
  const green = data[a + 1] - gain * data[b + 1];
  const blue = data[a + 2] - gain * data[b + 2];
  return red * red + green * green + blue * blue;
}

/** The golden ratio spreads the samples without locking on to the period of a stripe. */
function sampleReferences(pixels: number[], count: number): number[] {
  return range(count).map(i => pixels[Math.floor(((i * 0.618034) % 1) * pixels.length)]);
}

/**
 * Measures how much further a pixel's colour is from the common colours of `clothPixels` than most of those
 * pixels are themselves, in RGB levels. It is always 0 if there are none. `minGain` is the
 * darkest shade of a colour that still matches it.
 */
export function createColourDistance(
  cutout: Picture,
  clothPixels: number[],
  minGain = MIN_GAIN,
): (pixel: number) => number {
  if (clothPixels.length === 0) return () => 0;
  const samples = sampleReferences(clothPixels, REFERENCE_COUNT);
  const measureRarity = (reference: number) =>
    quantile(samples, 0.15, pixel => measureSquaredGap(cutout, pixel, reference));
  const references = sort(samples.slice(0, PALETTE_SIZE.sampled), measureRarity).slice(
    0,
    PALETTE_SIZE.kept,
  );
  const measureDistance = (pixel: number) => {
    let nearest = Infinity;
    for (const reference of references) {
      nearest = Math.min(nearest, measureSquaredGap(cutout, pixel, reference, minGain));
    }
    return Math.sqrt(nearest);
  };
  const ownDistance = quantile(samples, 0.8, measureDistance) ?? 0;
  return pixel => measureDistance(pixel) - ownDistance;
}

/**
 * Tests whether a pixel's colour is common among `clothPixels`. Every colour passes if those are too few, or
 * so varied that many of them are rare themselves.
 */
export function createColourTest(
  cutout: Picture,
  clothPixels: number[],
): (pixel: number) => boolean {
  if (clothPixels.length < REFERENCE_COUNT) return () => true;
  const references = sampleReferences(clothPixels, REFERENCE_COUNT);
  const isCommon = (pixel: number) => {
    let matchCount = 0;
    for (const reference of references) {
      if (measureSquaredGap(cutout, pixel, reference) < MAX_COLOUR_DISTANCE ** 2) matchCount++;
      if (matchCount === MIN_MATCH_COUNT) return true;
    }
    return false;
  };
  const rareCount = references.filter(reference => !isCommon(reference)).length;
  return rareCount > MAX_RARE_FRACTION * REFERENCE_COUNT ? () => true : isCommon;
}
