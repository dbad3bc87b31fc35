// Distinguishes trousers and shorts from a skirt on a wearer.
import { median } from 'd3-array';
import { curveThrough, evenSteps, middleOf, mix, pairOf, SIDES } from '../../geometry';
import type { Curve, Pair } from '../../geometry';
import { Region, type PersonReading } from '../../person/reading';
import { torsoLength, type Pose } from '../../pose/pose';
import { boundsOf, cropMask, cropPicture, lumaAt, maskWhere, valueAt } from '../../raster';
import { glanceAt } from '../parts/glance';
import { isSameFabric } from './pieces';

/** Thresholds on the parts network's output, which leans toward trousers for worn garments. */
const TROUSERS_PROBABILITY = { possible: 0.55, likely: 0.9, certain: 0.98 };

/** The x of each leg's bones for each y. */
export function getLegBones(pose: Pose): Pair<Curve> {
  return pairOf(side =>
    curveThrough(
      [pose.hip, pose.knee, pose.ankle]
        .map(joints => [joints[side].y, joints[side].x] as const)
        .sort(([a], [b]) => a - b),
    ),
  );
}

/** Whether most rows below the crotch have a gap or a dark crease between the legs. */
function hasVisibleInseam({ photo, pose, regions }: PersonReading): boolean {
  const bones = getLegBones(pose);
  const crotchY = middleOf(pose.hip).y + 0.26 * torsoLength(pose);
  const isCloth = (x: number, y: number) => valueAt(regions, x, y) === Region.lower;
  const rows = evenSteps(crotchY, middleOf(pose.ankle).y, 60)
    .map(Math.round)
    .filter(y => SIDES.every(side => isCloth(bones[side](y), y)));

  const isSplit = (y: number) => {
    const columns = evenSteps(0, 1, 41).map(fraction =>
      mix(bones.left(y), bones.right(y), fraction),
    );
    if (!columns.every(x => isCloth(x, y))) return true;
    const lumas = columns.map(x => lumaAt(photo, y * photo.width + Math.round(x)));
    const legLumas = [...lumas.slice(0, 10), ...lumas.slice(-10)];
    const creaseLuma = Math.min(0.75 * (median(legLumas) ?? 0), 0.85 * Math.min(...legLumas));
    return Math.min(...lumas.slice(10, -10)) < creaseLuma - 2;
  };
  return rows.filter(isSplit).length > rows.length / 2 + 0.5;
}

/** Whether the lower garment has two legs. */
export async function detectTrousers(person: PersonReading): Promise<boolean> {
  const { photo, regions } = person;
  const mask = maskWhere(regions, pixel => regions.data[pixel] === Region.lower);
  const bounds = boundsOf(mask);
  if (!bounds) return false;
  const cutout = cropPicture(photo, bounds);
  cropMask(mask, bounds).data.forEach((alpha, pixel) => (cutout.data[pixel * 4 + 3] = alpha));
  const { trousers, skirt } = (await glanceAt(cutout, false)).kinds;
  const probability = trousers / (trousers + skirt);
  if (probability > TROUSERS_PROBABILITY.certain) return true;
  if (probability < TROUSERS_PROBABILITY.possible || isSameFabric(person)) return false;
  return probability > TROUSERS_PROBABILITY.likely || hasVisibleInseam(person);
}
