// Removes the islands that no body could have.
import { greatest, maxIndex } from 'd3-array';
import { distance, middleOf, type Point } from '../geometry';
import { torsoLength, type Pose } from '../pose/pose';
import { islandsOf, maskWhere, type Mask } from '../raster';
import { Region } from './reading';
import type { Scene } from './scene';

/** The fewest cells that an island of each region may have. A cell is about half a centimetre. */
const SMALLEST: Record<Region, number> = {
  [Region.background]: 6,
  [Region.hair]: 20,
  [Region.skin]: 14,
  [Region.upper]: 40,
  [Region.lower]: 90,
  [Region.shoes]: 24,
  [Region.hat]: 140,
  [Region.carried]: 140,
};

/** Changes `regions` in place. */
export function removeStrays(regions: Mask, { matte, pose }: Scene): void {
  const { width, data } = regions;
  const pointOf = (cell: number) => ({ x: cell % width, y: Math.floor(cell / width) });
  for (const region of Object.values(Region).reverse()) {
    if (!data.includes(region)) continue;
    for (const island of islandsOf(maskWhere(regions, cell => data[cell] === region))) {
      const misplaced = isMisplaced(region, island, pointOf, pose);
      if (misplaced || island.length < SMALLEST[region]) absorb(regions, island);
    }
  }
  for (const island of islandsOf(maskWhere(regions, cell => data[cell] > 0)).slice(1)) {
    const covered = island.reduce((sum, cell) => sum + matte.data[cell], 0) / island.length;
    if (covered < 0.5) for (const cell of island) data[cell] = Region.background;
  }
}

function isMisplaced(
  region: Region,
  island: Int32Array,
  pointOf: (cell: number) => Point,
  pose: Pose,
): boolean {
  const top = pointOf(island[0]);
  const bottom = () => pointOf(greatest(island) ?? 0).y;
  switch (region) {
    case Region.hair:
    case Region.hat:
      return distance(top, middleOf(pose.ear)) > 0.7 * torsoLength(pose);
    case Region.upper:
      return top.y > middleOf(pose.knee).y;
    case Region.lower:
      return bottom() < middleOf(pose.hip).y - 0.4 * torsoLength(pose);
    case Region.shoes:
      return bottom() < middleOf(pose.knee).y;
    default:
      return false;
  }
}

/** Gives an island to the region that it shares most of its border with. */
function absorb({ width, data }: Mask, island: Int32Array): void {
  const borders = Object.values(Region).map(() => 0);
  for (const cell of island) {
    for (const other of [cell - 1, cell + 1, cell - width, cell + width]) {
      if (other >= 0 && other < data.length && data[other] !== data[cell]) borders[data[other]]++;
    }
  }
  // Whatever a part of the body is called, it is still a part of the body.
  borders[Region.background] = Math.min(borders[Region.background], 0.5);
  const heir = maxIndex(borders);
  for (const cell of island) data[cell] = heir;
}
