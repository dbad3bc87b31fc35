import { cumsum, maxIndex, mean } from 'd3-array';
import { between } from '../../geometry';
import { Region, type PersonReading } from '../../person/reading';
import { valueAt } from '../../raster';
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
  { regions }: PersonReading,
  arm: Limb,
  isHandVisible: boolean,
): number {
  const clothScores = arm.outer.map((outer, index) => {
    const labels = CROSS_SECTION_SAMPLES.map(inward => between(outer, arm.inner[index], inward))
      .map(({ x, y }) => valueAt(regions, x, y))
      .filter(region => !IGNORED_REGIONS.includes(region));
    const skinShare = mean(labels, region => Number(region === Region.skin));
    return skinShare === undefined ? 0 : MIN_BARE_SKIN_SHARE - skinShare;
  });
  const coveredCount = maxIndex(cumsum([0, ...clothScores]));
  const isWristBare = clothScores.slice(-WRIST_STATIONS).some(score => score < 0);
  const isMostlyCovered = clothScores.filter(score => score < 0).length < 0.4 * STATIONS.length;
  if (!isHandVisible && !isWristBare && isMostlyCovered) return FULL_SLEEVE;
  if (coveredCount < MAX_STRAP_STATIONS) return 0;
  const isBareBelow = clothScores.slice(coveredCount).filter(score => score < 0).length > 2;
  return isBareBelow ? STATIONS[coveredCount] : FULL_SLEEVE;
}
