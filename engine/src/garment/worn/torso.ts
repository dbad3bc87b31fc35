import { range } from 'd3-array';
import { middleOf, mix, OUTWARD, pairOf, SIDES, smoothstep, spanOf } from '../../geometry';
import type { Curve, Side } from '../../geometry';
import { Region } from '../../person/reading';
import { armOf, strokes } from '../../person/skeleton';
import { valueAt, type Mask } from '../../raster';
import { Part, type TorsoShape } from '../reading';
import { edgeThrough, firstWhere, withoutDents } from './edges';
import { layRow, type Layout } from './layout';
import { laySleeve, readSleeves } from './sleeves';
import type { Upright } from './upright';
import { readYoke, sleevedYoke, sleevelessYoke } from './yoke';

const ARMHOLE_CM = 14;
/** A top that goes into a waistband reaches at least this near the hip joints. */
const TUCKED_HEM_CM = 9;

/** Lays out a top, jacket or dress, whole where arms and hair were in front of it. */
export function layTorso(layout: Layout, upright: Upright): TorsoShape {
  const { pose, regions, cm, isCloth } = upright;
  const sleeves = readSleeves(upright);
  const arms = strokes(
    regions,
    SIDES.map(side => armOf(pose, side)),
    (sleeves ? 5 : 4) * cm,
  );
  const armpitY = middleOf(pose.shoulder).y + ARMHOLE_CM * cm;
  const hem = readHem(upright, arms, armpitY);
  const seams = pairOf(side => readSeam(upright, arms, side, [armpitY, hem(pose.hip[side].x)]));
  const edges = pairOf((side): Curve => {
    const tip = pose.shoulder[side].x + OUTWARD[side] * (sleeves ? 1 : 5) * cm;
    const from = sleeves ? pose.shoulder[side].y : armpitY - 8 * cm;
    return y => mix(tip, seams[side](y), smoothstep(from, armpitY, y));
  });

  const inYoke = (sleeves ? sleevedYoke : sleevelessYoke)(upright, armpitY);
  const hemRows = range(regions.width).map(hem);
  const longSleeves = sleeves && Math.max(sleeves.left.length, sleeves.right.length) > 26 * cm;
  const isSeen = (x: number, y: number) =>
    isCloth(x, y) && !(longSleeves && y > armpitY && valueAt(arms, x, y) > 0);
  for (let y = 0; y < regions.height; y++) {
    const partAt = (x: number) =>
      (y < armpitY ? inYoke(x, y) : y < hemRows[x] && !isPlunge(upright, arms, x, y))
        ? Part.body
        : Part.none;
    layRow(layout, y, [edges.left(y), edges.right(y)], partAt, isSeen);
  }

  const armpit = pairOf(side => ({ x: seams[side](armpitY), y: armpitY }));
  const yoke = readYoke(upright, layout.parts, armpit, sleeves !== null);
  return {
    kind: 'torso',
    ...yoke,
    armpit,
    hem: pairOf(side => {
      const x = seams[side](Infinity);
      return { x, y: hem(x) };
    }),
    cuffs: sleeves && pairOf(side => laySleeve(layout, upright, side, sleeves[side], edges[side])),
  };
}

/** A neckline that dips below the armpits. */
function isPlunge({ pose, regions, cm }: Upright, arms: Mask, x: number, y: number): boolean {
  if (valueAt(regions, x, y) !== Region.skin || valueAt(arms, x, y) > 0) return false;
  if (Math.abs(x - regions.width / 2) > 8 * cm) return false;
  return range(pose.shoulder.left.y, y, cm).every(row => valueAt(regions, x, row) === Region.skin);
}

function readHem(
  { pose, regions, cm, isCloth, isHidden }: Upright,
  arms: Mask,
  armpit: number,
): Curve {
  const lowestAt = (x: number) => {
    const y = firstWhere(
      regions.height,
      armpit,
      row => isCloth(x, row) && isCloth(x, row - 2 * cm),
    );
    return y === null || valueAt(arms, x, y) > 0 || isHidden(x, y + cm) ? null : y;
  };
  const across = (halfCm: number) =>
    [regions.width / 2 - halfCm * cm, regions.width / 2 + halfCm * cm] as const;
  const front = edgeThrough(across(11), cm, lowestAt, armpit + 30 * cm);
  // Further out, the lowest cloth may be a sleeve or the side seam.
  const onHem = (x: number) => {
    const y = lowestAt(x);
    return y !== null && Math.abs(y - front(x)) < 0.13 * (front(x) - armpit) ? y : null;
  };
  const middle = regions.width / 2;
  const hem = edgeThrough(across(50), cm, onHem, front(middle));
  const isTucked = valueAt(regions, middle, front(middle) + 2 * cm) === Region.lower;
  const highest = isTucked ? middleOf(pose.hip).y - TUCKED_HEM_CM * cm : 0;
  // A hem hitched up on one side is let down to match the other.
  return x => Math.max(hem(x), hem(2 * middle - x), highest);
}

function readSeam(upright: Upright, arms: Mask, side: Side, [top, end]: [number, number]): Curve {
  const { pose, regions, cm, isCloth } = upright;
  const middle = regions.width / 2;
  const xAt = (out: number) => middle + OUTWARD[side] * out;
  const usual = 0.47 * spanOf(pose.shoulder);

  const halfWidthAt = (y: number) => {
    const isClear = (out: number) => valueAt(regions, xAt(out), y) === Region.background;
    const outline = firstWhere(6 * cm, middle, isClear) ?? middle;
    const isFree = (out: number) => isCloth(xAt(out), y) && valueAt(arms, xAt(out), y) === 0;
    // Cloth just beyond an arm is the rim of its sleeve.
    const isBody = (out: number) => [0, 2, 4].every(back => isFree(out - back * cm));
    const edge = firstWhere(outline, 6 * cm, isBody);
    if (edge === null) return null;
    if (outline - edge < cm) return edge;
    if (edge < 0.7 * usual) return null;
    return Math.min(outline, Math.max(edge, Math.min(usual, edge + 1.5 * cm)));
  };
  const halfWidth = edgeThrough([top, end - 2 * cm], 1.5 * cm, halfWidthAt, usual);
  const whole = withoutDents(halfWidth, range(pose.hip[side].y - 10 * cm, end, cm));
  return y => xAt(whole(y));
}
