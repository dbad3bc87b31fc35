import { range } from 'd3-array';
import { clamp } from '../../geometry';
import type { Picture } from '../../raster';

const REFERENCE_COUNT = 120;
/** More than one, since a few references can be foreign pixels themselves. */
const MIN_MATCH_COUNT = 4;
const MAX_RARE_FRACTION = 0.04;
/** Cloth darkens where it curves away, so a reference colour matches over this range of gains. */
const [MIN_GAIN, MAX_GAIN] = [0.62, 1.12];
const MAX_COLOUR_DISTANCE = 26;

function matchesColour({ data }: Picture, pixel: number, reference: number): boolean {
  const [a, b] = [pixel * 4, reference * 4];
  const brightnessRatio =
    (data[a] + data[a + 1] + data[a + 2]) / (1 + data[b] + data[b + 1] + data[b + 2]);
  const gain = clamp(brightnessRatio, MIN_GAIN, MAX_GAIN);
  const red = data[a] - gain * data[b];
  const green = data[a + 1] - gain * data[b + 1];
  const blue = data[a + 2] - gain * data[b + 2];
  return red * red + green * green + blue * blue < MAX_COLOUR_DISTANCE ** 2;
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
  // The golden ratio spreads the samples without locking on to the period of a stripe.
  const references = range(REFERENCE_COUNT).map(
    i => clothPixels[Math.floor(((i * 0.618034) % 1) * clothPixels.length)],
  );
  const isCommon = (pixel: number) => {
    let matchCount = 0;
    for (const reference of references) {
      if (matchesColour(cutout, pixel, reference)) matchCount++;
      if (matchCount === MIN_MATCH_COUNT) return true;
    }
    return false;
  };
  const rareCount = references.filter(reference => !isCommon(reference)).length;
  return rareCount > MAX_RARE_FRACTION * REFERENCE_COUNT ? () => true : isCommon;
}
