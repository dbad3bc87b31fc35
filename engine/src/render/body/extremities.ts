import { mean } from 'd3-array';
import {
  add,
  between,
  computeQuantile,
  direction,
  distanceToSegment,
  dot,
  scale,
  subtract,
} from '../../geometry';
import type { Point, Side } from '../../geometry';
import { Region, type PersonReading } from '../../person/reading';
import { boxAround, cropMask, islandsOf, type Mask } from '../../raster';
import type { Flanks } from './trunk';

/** The cross-section where a visible hand or shoe emerges from a sleeve or trouser leg. */
export interface ExtremityBase {
  centre: Point;
  halfWidth: number;
}

interface ExtremitySearch {
  labels: number[];
  joint: Point;
  /** The unit vector that points away from the limb. */
  axis: Point;
  /** How far along the axis to search. */
  reachCm: number;
  minSize: { areaCm2: number; lengthCm: number };
}

export const HAND_LENGTH_CM = 17;

/** Under wide trousers, the pose puts the ankle well above the real one. */
const FOOT_REACH_CM = 26;
const SEARCH_RADIUS_CM = 6.5;
const BASE_DEPTH_CM = 2.5;
/** A whole hand covers 55 to 110 cm². Less is a wrist above a pocket, or a few fingers. */
const MIN_HAND_NEAR_POCKET = { areaCm2: 38, lengthCm: 8 };
/** A fist, a hand that grips a bag, or the toe of a shoe. */
const MIN_EXTREMITY = { areaCm2: 18, lengthCm: 3 };

/** Returns null for a hand that is gloved, in a pocket or behind the back. */
export function findHandBase(
  { pose, regions }: PersonReading,
  pixelsPerCm: number,
  side: Side,
  flanks: Flanks,
): ExtremityBase | null {
  const { x, y } = pose.knuckles[side];
  const isAboveHips = y < pose.hip[side].y - 6 * pixelsPerCm;
  const mayBeInPocket = isAboveHips || (x > flanks.left(y) && x < flanks.right(y));
  return findBase(regions, pixelsPerCm, {
    labels: [Region.skin],
    joint: pose.wrist[side],
    axis: direction(pose.wrist[side], pose.knuckles[side]),
    reachCm: HAND_LENGTH_CM,
    minSize: mayBeInPocket ? MIN_HAND_NEAR_POCKET : MIN_EXTREMITY,
  });
}

/** Returns null for a foot under a floor-length hem. */
export function findFootBase(
  { pose, regions }: PersonReading,
  pixelsPerCm: number,
  side: Side,
): ExtremityBase | null {
  return findBase(regions, pixelsPerCm, {
    labels: [Region.skin, Region.shoes],
    joint: pose.ankle[side],
    axis: direction(between(pose.knee[side], pose.ankle[side], 0.85), pose.toe[side]),
    reachCm: FOOT_REACH_CM,
    minSize: MIN_EXTREMITY,
  });
}

function findBase(
  regions: Mask,
  pixelsPerCm: number,
  search: ExtremitySearch,
): ExtremityBase | null {
  const { joint, axis, minSize } = search;
  const points = findLargestIsland(regions, pixelsPerCm, search);
  const depths = points.map(point => dot(subtract(point, joint), axis));
  // A slanted cuff uncovers one corner first, which the quantile skips.
  const [start, end] = [0.07, 0.98].map(share => computeQuantile(depths, share));
  if (points.length < minSize.areaCm2 * pixelsPerCm ** 2) return null;
  if (end - start < minSize.lengthCm * pixelsPerCm) return null;

  const depth = BASE_DEPTH_CM * pixelsPerCm;
  const section = points.filter(
    (_, index) => depths[index] >= start && depths[index] < start + depth,
  );
  const centroid = { x: mean(section, ({ x }) => x) ?? 0, y: mean(section, ({ y }) => y) ?? 0 };
  return { centre: add(centroid, scale(axis, -depth / 2)), halfWidth: section.length / depth / 2 };
}

function findLargestIsland(
  regions: Mask,
  pixelsPerCm: number,
  { labels, joint, axis, reachCm }: ExtremitySearch,
): Point[] {
  const tip = add(joint, scale(axis, reachCm * pixelsPerCm));
  const radius = SEARCH_RADIUS_CM * pixelsPerCm;
  const box = boxAround([joint, tip], radius, regions);
  const candidates = cropMask(regions, box);
  const { data } = candidates;
  const width = box.width | 0;
  for (let y = box.top, index = 0; y < box.top + box.height; y++) {
    for (let x = box.left; x < box.left + width; x++, index++) {
      if (data[index] === Region.background) continue;
      const isCandidate =
        labels.includes(data[index]) && distanceToSegment(x, y, joint, tip) < radius;
      data[index] = isCandidate ? 255 : 0;
    }
  }
  return [...(islandsOf(candidates).at(0) ?? [])].map(index => ({
    x: box.left + (index % width),
    y: box.top + Math.floor(index / width),
  }));
}
