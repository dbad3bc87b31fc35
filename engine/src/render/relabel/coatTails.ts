import { cumsum, maxIndex, mean } from 'd3-array';
import { between, SIDES } from '../../geometry';
import { Region } from '../../person/reading';
import { colourGap, valueAt } from '../../raster';
import type { Body } from '../body/body';
import { STATIONS } from '../body/limbs';
import { MIN_LONG_SLEEVE } from '../body/sleeveEnd';
import { computeMedianColour, getPixelColour, sampleRegion } from '../regionColour';
import type { Stage } from '../stage';

const MAX_COAT_COLOUR_GAP = 40;
const MIN_TROUSERS_CONTRAST = 55;
const MIN_TROUSERS_STATIONS = 4;
const MAX_HEM_SLANT_CM = 20;
const CLOTHES: number[] = [Region.upper, Region.lower];

/** The parser labels the tails of a long coat as a skirt, which would stay on under a new top. */
export function relabelCoatTails(stage: Stage, body: Body): void {
  const { photo, regions } = stage;
  const { legs, levels, sleeveEnd, pixelsPerCm } = body;
  if (SIDES.every(side => sleeveEnd[side] < MIN_LONG_SLEEVE)) return;
  const coatColour = computeMedianColour(
    photo,
    sampleRegion(stage, Region.upper, levels.chest, levels.hip),
  );
  const sections = STATIONS.map((_, index) =>
    SIDES.flatMap(side =>
      [0.1, 0.2, 0.3, 0.4].map(inward =>
        between(legs[side].outer[index], legs[side].inner[index], inward),
      ),
    )
      .filter(({ x, y }) => CLOTHES.includes(valueAt(regions, x, y)))
      .map(({ x, y }) => Math.round(y) * photo.width + Math.round(x)),
  );
  const isCoat = (pixel: number) =>
    colourGap(getPixelColour(photo, pixel), coatColour) < MAX_COAT_COLOUR_GAP;
  const scores = sections.map(pixels => (mean(pixels, pixel => Number(isCoat(pixel))) ?? 0) - 0.3);
  const coveredCount = maxIndex(cumsum([0, ...scores]));
  const below = sections.slice(coveredCount).filter(pixels => pixels.length > 2);
  if (coveredCount < 4 || below.length < MIN_TROUSERS_STATIONS) return;
  const trousersColour = computeMedianColour(photo, below.flat());
  // Light that fades toward the floor changes a suit's colour gradually; a hem does so at once.
  const [aboveHem, belowHem] = [
    sections.slice(coveredCount - 4, coveredCount - 1),
    below.slice(1, 4),
  ].map(nearHem => computeMedianColour(photo, nearHem.flat()));
  const contrast = Math.min(colourGap(trousersColour, coatColour), colourGap(aboveHem, belowHem));
  if (contrast < MIN_TROUSERS_CONTRAST) return;

  const hemY = mean(SIDES, side => legs[side].bone[coveredCount].y) ?? 0;
  const maxY = hemY + MAX_HEM_SLANT_CM * pixelsPerCm;
  for (let pixel = 0; pixel < maxY * regions.width; pixel++) {
    if (regions.data[pixel] !== Region.lower) continue;
    const colour = getPixelColour(photo, pixel);
    const isTail = colourGap(colour, coatColour) < 2 * colourGap(colour, trousersColour);
    if (isTail) regions.data[pixel] = Region.upper;
  }
}
