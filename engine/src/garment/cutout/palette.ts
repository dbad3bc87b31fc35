import { clamp } from '../../geometry';
import { blankField, blankMask, boxBlur, type Mask, type Picture } from '../../raster';

/** Sixteen levels of each of red, green and blue. */
const BINS = 4096;

/** The share credited to a colour that one side never shows. */
const RAREST = 2e-4;

/** The most that colour may shift the odds, as a logarithm: it settles doubts, and no certainties. */
const SWAY = 4.6;

function sharesOf(bins: Uint16Array, { data }: Mask, least: number): Float32Array {
  const counts = new Float32Array(BINS);
  let total = 1;
  for (let pixel = 0; pixel < bins.length; pixel++) {
    if (data[pixel] < least) continue;
    counts[bins[pixel]]++;
    total++;
  }
  return counts.map(count => count / total + RAREST);
}

/** Where a rough mask is unsure, leans toward the side whose sure pixels have that colour. */
export function weighByColour({ data }: Picture, rough: Mask, outside: Mask): Mask {
  const bins = new Uint16Array(rough.data.length);
  for (let pixel = 0, byte = 0; pixel < bins.length; pixel++, byte += 4) {
    bins[pixel] = ((data[byte] >> 4) << 8) | ((data[byte + 1] >> 4) << 4) | (data[byte + 2] >> 4);
  }
  const backdrop = sharesOf(bins, outside, 255);
  const leanings = sharesOf(bins, rough, 250).map((share, bin) =>
    clamp(Math.log(share / backdrop[bin]), -SWAY, SWAY),
  );
  const leaning = blankField(rough);
  for (let pixel = 0; pixel < bins.length; pixel++) leaning.data[pixel] = leanings[bins[pixel]];

  const smooth = boxBlur(leaning, 1).data;
  const weighed = blankMask(rough);
  for (let pixel = 0; pixel < bins.length; pixel++) {
    const chance = rough.data[pixel];
    if (chance === 0) continue;
    const odds = (chance / (255.5 - chance)) * Math.exp(smooth[pixel]);
    weighed.data[pixel] = (255 * odds) / (1 + odds);
  }
  return weighed;
}
