import { quantile, range } from 'd3-array';
import { clamp } from '../../geometry';
import type { Picture } from '../../raster';

/** The level that the brightest parts of a well-exposed photo reach. */
const HIGHLIGHT_LEVEL = 205;
const HIGHLIGHT_QUANTILE = 0.99;
const SAMPLE_COUNT = 5000;
/** A scene may have no pale object in it, so a shortfall is corrected only in part. */
const CORRECTION_EXPONENT = 0.7;
const MAX_GAIN = 1.3;

/** The factor, 1 or more, that brightens a photo taken in dim light. */
function estimateExposureGain({ width, height, data }: Picture): number {
  const samples = range(0, width * height, Math.ceil((width * height) / SAMPLE_COUNT));
  const highlight = quantile(samples, HIGHLIGHT_QUANTILE, pixel =>
    Math.max(data[pixel * 4], data[pixel * 4 + 1], data[pixel * 4 + 2]),
  );
  return clamp((HIGHLIGHT_LEVEL / (highlight ?? 255)) ** CORRECTION_EXPONENT, 1, MAX_GAIN);
}

/** Brightens `cutout` in place if `photo`, which it was cut from, is underexposed. */
export function correctExposure(cutout: Picture, photo: Picture): void {
  const gain = estimateExposureGain(photo);
  if (gain === 1) return;
  const { data } = cutout;
  for (let byte = 0; byte < data.length; byte += 4) {
    data[byte] *= gain;
    data[byte + 1] *= gain;
    data[byte + 2] *= gain;
  }
}
