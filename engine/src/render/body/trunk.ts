import type { BodyMeasures } from '@hemline/domain';
import { max, median } from 'd3-array';
import { clamp, middleOf, mix, OUTWARD, pairOf, type Pair, type Side } from '../../geometry';
import { curveThrough, evenSteps, type Curve, type Knot } from '../../geometry';
import { distanceToPath, pointAt, SIDES } from '../../geometry';
import { Region, type PersonReading } from '../../person/reading';
import { valueAt } from '../../raster';
import type { Limb } from './limbs';
import { probe } from './probe';
import type { Stature } from './stature';

/** The x of the trunk's two edges at any y. */
export type Flanks = Pair<Curve>;

/** Where on the arm the armpit is. */
export const ARMPIT_SHARE = 0.15;

/** Half the width seen from the front, over the circumference. */
const HALF_WIDTH = { chest: 0.158, waist: 0.168, hip: 0.174 };

export const middleAt = (flanks: Flanks, y: number): number =>
  (flanks.left(y) + flanks.right(y)) / 2;

/** The outermost edge of either leg, since they may cross. */
export function computeLegsOutline(legs: Pair<Limb>): Flanks {
  const edges = SIDES.flatMap(side => [legs[side].outer, legs[side].inner]).map(edge =>
    curveThrough(edge.map(({ x, y }) => [y, x] as const).sort(([a], [b]) => a - b)),
  );
  return pairOf(side => y => OUTWARD[side] * (max(edges, edge => OUTWARD[side] * edge(y)) ?? 0));
}

export function fitFlanks(
  person: PersonReading,
  { levels, pixelsPerCm }: Stature,
  { chestCm, waistCm, hipsCm }: BodyMeasures,
  arms: Pair<Limb>,
): Flanks {
  const [top, bottom] = [middleOf(person.pose.shoulder), middleOf(person.pose.hip)];
  const spine = (y: number) => mix(top.x, bottom.x, clamp((y - top.y) / (bottom.y - top.y), 0, 1));
  const chest = chestCm * HALF_WIDTH.chest * pixelsPerCm;
  const waist = waistCm * HALF_WIDTH.waist * pixelsPerCm;
  const hip = hipsCm * HALF_WIDTH.hip * pixelsPerCm;
  const expected: Knot[] = [
    [mix(levels.chest, levels.waist, 0.3), mix(chest, waist, 0.3)],
    [levels.waist, waist],
    [mix(levels.waist, levels.hip, 0.5), mix(waist, hip, 0.6)],
    [levels.hip, hip],
    [levels.crotch, hip * 1.01],
  ];

  return pairOf(side => {
    const knots = expected.map(([y, usual]): Knot => {
      const rows = evenSteps(y - 2.5 * pixelsPerCm, y + 2.5 * pixelsPerCm, 7);
      const seen = median(rows, row =>
        sightFlank(person, arms[side], side, spine(row), row, usual),
      );
      return [y, spine(y) + OUTWARD[side] * (seen ?? usual)];
    });
    const toArm = Math.abs(pointAt(arms[side].inner, ARMPIT_SHARE).x - spine(levels.armpit));
    const armpit = spine(levels.armpit) + OUTWARD[side] * clamp(toArm, chest * 0.78, chest * 1.12);
    return curveThrough([[levels.armpit, armpit], ...knots]);
  });
}

/** The trunk's half-width on one row, where no arm hides its edge. */
function sightFlank(
  { regions }: PersonReading,
  arm: Limb,
  side: Side,
  spine: number,
  y: number,
  usual: number,
): number | undefined {
  const clothed = valueAt(regions, spine + OUTWARD[side] * usual * 0.6, y) !== Region.skin;
  const start = { x: spine + OUTWARD[side] * usual * 0.6, y };
  const stops = (region: number) =>
    region === Region.background || (clothed && region === Region.skin);
  const run = probe(regions, start, { x: OUTWARD[side], y: 0 }, usual, stops);
  if (run === null) return undefined;
  const edge = { x: start.x + OUTWARD[side] * run, y };
  const half = usual * 0.6 + run;
  if (valueAt(regions, edge.x + OUTWARD[side], y) === Region.skin) {
    return clamp(half, usual * 0.97, usual * 1.05);
  }
  const pastArm = distanceToPath(edge, arm.outer) < distanceToPath(edge, arm.inner);
  if (pastArm && distanceToPath(edge, arm.outer) < usual * 0.4) return undefined;
  return clamp(clothed ? half * 0.98 : half, usual * 0.78, usual * (clothed ? 1.06 : 1.25));
}
