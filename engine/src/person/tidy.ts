// Removes the islands that no body could have.
import { max, maxIndex, mean } from 'd3-array';
import { distance, middleOf, SIDES } from '../geometry';
import { torsoLength } from '../pose/pose';
import { addMasks, islandsOf, selectLabels, type Mask } from '../raster';
import { REGION_COUNT, type Parse } from './parse';
import { Region } from './reading';
import { armOf, strokes } from './skeleton';

/** The fewest cells that an island of each region may have. A cell is about half a centimetre. */
const SMALLEST: Record<Region, number> = {
  [Region.background]: 6,
  [Region.hair]: 20,
  [Region.skin]: 14,
  [Region.upper]: 40,
  [Region.lower]: 140,
  [Region.shoes]: 24,
  [Region.hat]: 140,
  [Region.carried]: 140,
};

/** A fold in pale cloth can pass for a gap in it. */
const LARGEST_FOLD = 200;

/** Changes `regions` in place. */
export function removeStrays(regions: Mask, parse: Parse): void {
  const { data } = regions;
  const findIslands = (first: number, last: number) => {
    const mask = selectLabels(regions, first, last);
    return mask.data.includes(255) ? islandsOf(mask) : [];
  };

  const isMisplaced = anatomyOf(parse);
  for (const region of Object.values(Region).reverse()) {
    for (const island of findIslands(region, region)) {
      const isStray = island.length < SMALLEST[region] || isMisplaced(region, island);
      if (isStray) absorb(regions, island, parse);
    }
  }
  absorbPrints(regions);
  for (const island of findIslands(1, REGION_COUNT).slice(1)) {
    const isInMatte = (mean(island, cell => parse.matte.data[cell]) ?? 0) > 0.5;
    if (!isInMatte) for (const cell of island) data[cell] = Region.background;
  }
}

/** Hair or a bag that touches nothing but the top is a print on it. */
export function absorbPrints(regions: Mask): void {
  const { width, data } = regions;
  const suspects = addMasks(
    selectLabels(regions, Region.hair),
    selectLabels(regions, Region.hat, Region.carried),
  );
  const offsets = [-1, 1, -width, width];
  const isInsideTop = (cell: number) => suspects.data[cell] > 0 || data[cell] === Region.upper;
  for (const island of islandsOf(suspects)) {
    if (!island.every(cell => offsets.every(offset => isInsideTop(cell + offset)))) continue;
    for (const cell of island) data[cell] = Region.upper;
  }
}

function anatomyOf({ view, pose, chances }: Parse) {
  const torso = torsoLength(pose);
  const neck = [middleOf(pose.eye), middleOf(pose.shoulder)];
  const bones = strokes(view, [neck, ...SIDES.map(side => armOf(pose, side))], 0.08 * torso);

  return (region: Region, island: Int32Array): boolean => {
    const top = { x: island[0] % view.width, y: island[0] / view.width };
    const bottom = () => (max(island) ?? 0) / view.width;
    const chance = () => mean(island, cell => chances[cell * REGION_COUNT + region]) ?? 0;
    switch (region) {
      case Region.background:
        return island.length < LARGEST_FOLD && chance() < 0.5;
      case Region.hair:
        return distance(top, middleOf(pose.ear)) > 0.7 * torso;
      case Region.hat:
        return top.y > middleOf(pose.eye).y;
      case Region.skin:
        return chance() < 0.75 && !island.some(cell => bones.data[cell] > 0);
      case Region.upper:
        return top.y > middleOf(pose.knee).y;
      case Region.lower:
        return bottom() < middleOf(pose.hip).y - 0.4 * torso;
      case Region.shoes:
        return bottom() < middleOf(pose.knee).y;
      default:
        return false;
    }
  };
}

/** Gives an island to the likeliest of the person's regions that border it. */
function absorb({ width, data }: Mask, island: Int32Array, { chances }: Parse): void {
  const claims = new Float64Array(REGION_COUNT);
  for (const cell of island) {
    for (const other of [cell - 1, cell + 1, cell - width, cell + width]) {
      if (data[other] > 0 && data[other] !== data[cell]) {
        claims[data[other]] += chances[cell * REGION_COUNT + data[other]] + 0.01;
      }
    }
  }
  const heir = maxIndex(claims);
  for (const cell of island) data[cell] = heir;
}
