import { clamp, middleOf, OUTWARD, pairOf, type Pair, type Path } from '../../geometry';
import { Region, type PersonReading } from '../../person/reading';
import { valueAt } from '../../raster';
import { probe } from './probe';
import type { Stature } from './stature';

/** The neck's half-width at the chin, as a share of that at its base. */
const WIDTH_RATIO = { usual: 0.88, min: 0.7, max: 1.05 };

/** The x of each side of the neck at the chin, where a redrawn neck must meet the real one. */
export function findNeckEdges(
  { pose, regions }: PersonReading,
  { levels, pixelsPerCm }: Stature,
  shoulders: Pair<Path>,
): Pair<number> {
  const y = levels.chin - pixelsPerCm;
  const base = pairOf(side => shoulders[side][0]);
  const x = (middleOf(base).x + middleOf(pose.ear).x) / 2;
  const baseHalfWidth = (base.right.x - base.left.x) / 2;
  return pairOf(side => {
    const outward = OUTWARD[side];
    const skinRun = probe(
      regions,
      { x, y },
      { x: outward, y: 0 },
      1.3 * baseHalfWidth,
      region => region !== Region.skin,
    );
    const isVisible =
      skinRun !== null && valueAt(regions, x + outward * (skinRun + 1), y) !== Region.hair;
    const ratio = isVisible
      ? clamp(skinRun / baseHalfWidth, WIDTH_RATIO.min, WIDTH_RATIO.max)
      : WIDTH_RATIO.usual;
    return x + outward * ratio * baseHalfWidth;
  });
}
