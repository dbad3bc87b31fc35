import { extent, group, range } from 'd3-array';
import { distance, SIDES } from '../../geometry';
import { Region } from '../../person/reading';
import { blankMask, colourGap, islandsOf, meanColour, selectLabels, type Mask } from '../../raster';
import type { Body } from '../body/body';
import type { Stage } from '../stage';
import type { Figure } from './figure';
import type { OldClothes } from './oldClothes';

const LEAST_CM2 = 120;
const MIN_SOLID_ROW_SHARE = 0.45;
const GRIP_CM = 22;
/** A full skirt held out by the hands can be misread as a bag. */
const SAME_CLOTH = 14;

/** Bags and the like that hang from a hand, and so stay whatever is worn. */
export function findHeld(
  { photo, regions, pose }: Stage,
  { levels, pixelsPerCm, isHandVisible }: Body,
  { core }: Figure,
  { lowerColour }: OldClothes,
): Mask {
  const held = blankMask(regions);
  const isClear = (pixel: number) => core.inset.data[pixel] < -4 * pixelsPerCm;
  const pointOf = (pixel: number) => ({
    x: pixel % regions.width,
    y: Math.floor(pixel / regions.width),
  });
  const inHand = (pixel: number) =>
    SIDES.some(
      side =>
        isHandVisible[side] &&
        distance(pointOf(pixel), pose.knuckles[side]) < GRIP_CM * pixelsPerCm,
    );

  for (const island of islandsOf(selectLabels(regions, Region.carried))) {
    const slung = pointOf(island[0]).y < levels.chest;
    if (slung || island.length < LEAST_CM2 * pixelsPerCm ** 2 || !island.some(inHand)) continue;
    if (colourGap(meanColour(photo, island), lowerColour) < SAME_CLOTH) continue;
    if (island.filter(isClear).length < island.length / 3) continue;
    fillRowSpans(held, island, regions);
  }
  return held;
}

/** Marks the island with its holes: the parser labels a bag's flap or print as clothes. */
function fillRowSpans(mask: Mask, island: Int32Array, regions: Mask): void {
  for (const row of group(island, pixel => Math.floor(pixel / mask.width)).values()) {
    const [first = 0, last = 0] = extent(row);
    // A sparse row crosses the handles, and the gap between those is real.
    const isSparse = row.length < MIN_SOLID_ROW_SHARE * (last - first);
    for (const pixel of isSparse ? row : range(first, last + 1)) {
      if (regions.data[pixel] !== Region.background) mask.data[pixel] = 255;
    }
  }
}
