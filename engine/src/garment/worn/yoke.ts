// Traces the top of a worn garment: its neckline, shoulder seams and armholes.
import { least, max, mean, range, sum } from 'd3-array';
import { between, clamp, evenSteps, middleOf, mix, OUTWARD, pairOf, SIDES } from '../../geometry';
import { spanOf, type Pair, type Path, type Point, type Side } from '../../geometry';
import type { TorsoShape } from '../reading';
import { findFirst, fitEdge } from './edges';
import { getLast, OPPOSITE_SIDE } from './panel';
import { traceShoulderSeams } from './shoulders';
import { findClothTop, type Upright } from './upright';

/** On each side, the three paths run consecutively from the centre front to the armpit. */
export interface Yoke {
  hangsFrom: TorsoShape['hangsFrom'];
  neckline: Pair<Path>;
  shoulder: Pair<Path>;
  armhole: Pair<Path>;
}

const CREW_NECK_DEPTH_CM = 6;
const MIN_NECK_DEPTH_CM = 2;
/** The directions in which the neckline is sampled, from straight down to horizontal. */
const RAY_ANGLES = evenSteps(0, Math.PI / 2, 11);
/** Superellipse exponents, from a V neck through a round one to a square one. */
const NECKLINE_EXPONENTS = [2, 1, 1.3, 1.6, 2.6, 4];
const ARMHOLE_FRACTIONS = evenSteps(0, 1, 8);

const getSuperellipseRadius = (angle: number, exponent: number) =>
  (Math.sin(angle) ** exponent + Math.cos(angle) ** exponent) ** (-1 / exponent);

/** The top of the cloth in column `x`, or null where hair or a bag occludes it. */
function findVisibleTop(upright: Upright, x: number): number | null {
  const y = findClothTop(upright, x);
  return y === null || upright.isHidden(x, y - upright.cm / 2) ? null : y;
}

function findNecklineBottom(upright: Upright, neck: Pair<Point>, maxY: number): Point {
  const { cm } = upright;
  const centre = middleOf(neck);
  const tops = evenSteps(0.15, 0.85, 29).flatMap(fraction => {
    const x = mix(neck.left.x, neck.right.x, fraction);
    const y = findVisibleTop(upright, x);
    return y === null || y > maxY ? [] : [{ x, y }];
  });
  const lowest = max(tops, ({ y }) => y) ?? centre.y + CREW_NECK_DEPTH_CM * cm;
  const deepPoints = tops.filter(({ y }) => y >= mix(lowest, centre.y, 0.15));
  return {
    x: mean(deepPoints, ({ x }) => x) ?? centre.x,
    y: Math.max(lowest, centre.y + MIN_NECK_DEPTH_CM * cm),
  };
}

/** Casts rays across the opening. Radii are scaled so that `bottom` and `neck` are both at 1. */
function traceNeckline(upright: Upright, neck: Pair<Point>, bottom: Point): Pair<Path> {
  const { isCloth, isHidden } = upright;
  const toPoint = (side: Side, angle: number, radius: number) => ({
    x: mix(bottom.x, neck[side].x, Math.min(1, radius * Math.sin(angle))),
    y: mix(neck[side].y, bottom.y, Math.min(1, radius * Math.cos(angle))),
  });
  const radii = pairOf(side =>
    RAY_ANGLES.map(angle => {
      const steps = range(0.5, 1.4, 0.02).map(radius => ({
        radius,
        ...toPoint(side, angle, radius),
      }));
      const hit = steps.findIndex(({ x, y }) => isCloth(x, y));
      if (hit < 1 || isHidden(steps[hit - 1].x, steps[hit - 1].y)) return null;
      return Math.max(steps[hit].radius, 0.9 * getSuperellipseRadius(angle, 1));
    }),
  );
  const measureError = (exponent: number) =>
    sum(SIDES, side =>
      sum(radii[side], (radius, i) =>
        radius === null ? 0 : Math.abs(radius - getSuperellipseRadius(RAY_ANGLES[i], exponent)),
      ),
    );
  const exponent = least(NECKLINE_EXPONENTS, measureError) ?? 2;
  return pairOf(side => {
    const points = RAY_ANGLES.map((angle, i) => {
      const radius = radii[side][i] ?? radii[OPPOSITE_SIDE[side]][i];
      return toPoint(side, angle, radius ?? getSuperellipseRadius(angle, exponent));
    });
    return [bottom, ...points.slice(1, -1), neck[side]];
  });
}

/** The open armholes of a sleeveless garment, as measured offsets from the usual curve. */
function traceArmholes(upright: Upright, shoulder: Pair<Path>, armpit: Pair<Point>): Pair<Path> {
  const { cm, isCloth, isHidden } = upright;
  const predictPoint = (side: Side, fraction: number) => {
    const top = getLast(shoulder[side]);
    return {
      x: mix(top.x, armpit[side].x, fraction ** 2.5),
      y: mix(top.y, armpit[side].y, fraction),
    };
  };
  const measureOffset = (side: Side, fraction: number) => {
    if (fraction === 0 || fraction === 1) return 0;
    const outward = OUTWARD[side];
    const { x, y } = predictPoint(side, fraction);
    const reach = Math.max(0, outward * (armpit[side].x - x)) + cm;
    const edge = findFirst(
      x + outward * reach,
      shoulder[side][0].x + outward * cm,
      column => isCloth(column, y) && isCloth(column - outward * cm, y),
    );
    return edge === null || isHidden(edge + (outward * cm) / 2, y) ? null : outward * (edge - x);
  };
  return pairOf(side =>
    ARMHOLE_FRACTIONS.map(fraction => {
      const { x, y } = predictPoint(side, fraction);
      const offset = measureOffset(side, fraction) ?? measureOffset(OPPOSITE_SIDE[side], fraction);
      return { x: x + OUTWARD[side] * (offset ?? 0), y };
    }),
  );
}

function traceStraplessYoke(upright: Upright, armpit: Pair<Point>): Yoke {
  const { cm } = upright;
  const centre = middleOf(armpit);
  const topEdge = fitEdge(
    [armpit.left.x + 2 * cm, armpit.right.x - 2 * cm],
    cm / 2,
    x => findVisibleTop(upright, x),
    centre.y - 3 * cm,
  );
  const neckline = pairOf(side =>
    evenSteps(0, 1, 9).map(fraction => {
      const x = mix(centre.x, armpit[side].x, fraction);
      // The corners stay above the armpits, where the side seams start.
      return {
        x,
        y: clamp(topEdge(x), centre.y - 12 * cm, centre.y + mix(10, -1.5, fraction) * cm),
      };
    }),
  );
  const corners = pairOf(side => getLast(neckline[side]));
  return {
    hangsFrom: 'bust',
    neckline,
    shoulder: pairOf(side => [corners[side]]),
    armhole: pairOf(side => [corners[side], armpit[side]]),
  };
}

function classifySleeveless(neck: Pair<Point>, tips: Pair<Point>, cm: number): Yoke['hangsFrom'] {
  if (spanOf(tips) < 19 * cm) return 'neck';
  const strapWidth = (spanOf(tips) - spanOf(neck)) / 2;
  return strapWidth < 3 * cm ? 'straps' : 'shoulders';
}

/** `hemY` bounds the depth of a plunging neckline. */
export function traceYoke(
  upright: Upright,
  armpit: Pair<Point>,
  hemY: number,
  hasSleeves: boolean,
): Yoke {
  const shoulder = traceShoulderSeams(upright, hasSleeves);
  if (!shoulder) return traceStraplessYoke(upright, armpit);
  const neck = pairOf(side => shoulder[side][0]);
  const tips = pairOf(side => getLast(shoulder[side]));
  const maxNecklineY = Math.min(middleOf(armpit).y + 15 * upright.cm, hemY - 4 * upright.cm);
  return {
    hangsFrom: hasSleeves ? 'shoulders' : classifySleeveless(neck, tips, upright.cm),
    neckline: traceNeckline(upright, neck, findNecklineBottom(upright, neck, maxNecklineY)),
    shoulder,
    armhole: hasSleeves
      ? pairOf(side =>
          ARMHOLE_FRACTIONS.map(fraction => between(tips[side], armpit[side], fraction)),
        )
      : traceArmholes(upright, shoulder, armpit),
  };
}
