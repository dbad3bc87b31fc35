import { cumsum, maxIndex, mean } from 'd3-array';
import { between } from '../../geometry';
import { Region, type PersonReading } from '../../person/reading';
import { faceColour } from '../../pose/face';
import { colourGap, hueGap, meanColour, valueAt } from '../../raster';
import { STATIONS, type Limb } from './limbs';

/** The value of `findSleeveEnd` for a sleeve that reaches the hand. */
export const FULL_SLEEVE = 1;
export const MIN_LONG_SLEEVE = 0.8;

const IGNORED_REGIONS: number[] = [Region.background, Region.hair];
const CROSS_SECTION_SAMPLES = [0.25, 0.4, 0.5, 0.6, 0.75];
/** A strap can cover this many stations at the top of a bare arm. */
const MAX_STRAP_STATIONS = 3;
const WRIST_STATIONS = 5;
/** Below one half, because tattoos and bracelets are misread more often than sleeves are. */
const MIN_BARE_SKIN_SHARE = 0.35;

/** The share of the arm that the old sleeve covers: the split that best separates cloth from skin. */
export function findSleeveEnd(
  { photo, regions, pose }: PersonReading,
  arm: Limb,
  isHandVisible: boolean,
): number {
  const sections = arm.outer.map((outer, index) =>
    CROSS_SECTION_SAMPLES.map(inward => between(outer, arm.inner[index], inward))
      .filter(({ x, y }) => !IGNORED_REGIONS.includes(valueAt(regions, x, y)))
      .map(({ x, y }) => Math.round(y) * photo.width + Math.round(x)),
  );
  const selectRegion = (pixels: number[], region: Region) =>
    pixels.filter(pixel => regions.data[pixel] === region);
  const sleeveColour = meanColour(photo, selectRegion(sections.flat(), Region.upper));
  const skinColour = faceColour(photo, pose);

  const clothScores = sections.map(pixels => {
    const colour = meanColour(photo, selectRegion(pixels, Region.skin));
    // The parser labels folds of beige and pink cloth as skin.
    const isMislabelledCloth =
      skinColour !== null &&
      colourGap(colour, sleeveColour) < 75 &&
      hueGap(colour, sleeveColour) < 0.8 * hueGap(colour, skinColour);
    const skinShare = mean(pixels, pixel => Number(regions.data[pixel] === Region.skin));
    if (skinShare === undefined) return 0;
    return MIN_BARE_SKIN_SHARE - (isMislabelledCloth ? 0 : skinShare);
  });
  const coveredCount = maxIndex(cumsum([0, ...clothScores]));
  const isWristBare = clothScores.slice(-WRIST_STATIONS).some(score => score < 0);
  const isMostlyCovered = clothScores.filter(score => score < 0).length < 0.4 * STATIONS.length;
  if (!isHandVisible && !isWristBare && isMostlyCovered) return FULL_SLEEVE;
  if (coveredCount < MAX_STRAP_STATIONS) return 0;
  const isBareBelow = clothScores.slice(coveredCount).filter(score => score < 0).length > 2;
  return isBareBelow ? STATIONS[coveredCount] : FULL_SLEEVE;
}
