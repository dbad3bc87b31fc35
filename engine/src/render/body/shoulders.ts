import { median } from 'd3-array';
import { add, clamp, direction, middleOf, mix, OUTWARD, pairOf } from '../../geometry';
import { between, scale, spanOf, type Pair, type Point } from '../../geometry';
import { evenSteps } from '../../geometry';
import { pointAt, respace, type Path } from '../../geometry';
import { Region, type PersonReading } from '../../person/reading';
import { valueAt } from '../../raster';
import type { Limb } from './limbs';
import { probe } from './probe';
import type { Stature } from './stature';

const UP = { x: 0, y: -1 };

/** Heights above the line through the shoulder joints, as shares of the span between them. */
const RISE = { neck: 0.205, tip: 0.105, leeway: 0.05 };

/** As a share of the same span. */
const CLOTH_THICKNESS = 0.015;

export function traceShoulders(
  { pose, regions }: PersonReading,
  { levels }: Stature,
  arms: Pair<Limb>,
): Pair<Path> {
  const span = spanOf(pose.shoulder);
  const middle = middleOf(pose.shoulder);
  const throat = mix(middle.x, middleOf(pose.ear).x, 0.45);
  const neckHalf = mix(span * 0.19, spanOf(pose.ear) * 0.44, 0.5);

  const usual = pairOf(side => {
    const joint = pose.shoulder[side];
    const neckY = mix(middle.y, joint.y, 0.35) - RISE.neck * span;
    return {
      neck: { x: throat + OUTWARD[side] * neckHalf, y: Math.max(neckY, levels.chin - span * 0.02) },
      tip: { x: joint.x, y: joint.y - RISE.tip * span },
    };
  });

  /** How far above a point the outline runs, unless hair hides it. */
  const liftAt = ({ x, y }: Point) => {
    const start = { x, y: y + span * 0.1 };
    const stops = (region: number) => region === Region.background || region === Region.hair;
    const run = probe(regions, start, UP, span * 0.3, stops);
    if (run === null || valueAt(regions, x, start.y - run - 1) !== Region.background) return NaN;
    const bare = valueAt(regions, x, start.y - run + 2) === Region.skin;
    const lift = run - span * (bare ? 0.1 : 0.1 + CLOTH_THICKNESS);
    return clamp(lift, -1.6 * RISE.leeway * span, (bare ? 1.6 : 0.7) * RISE.leeway * span);
  };
  const lifts = pairOf(side => {
    const { neck, tip } = usual[side];
    const over = (from: number, to: number) =>
      median(evenSteps(from, to, 5), share => liftAt(between(neck, tip, share)));
    return { neck: over(0.2, 0.5), tip: over(0.7, 1) };
  });

  return pairOf(side => {
    const other = lifts[side === 'left' ? 'right' : 'left'];
    const tipLift = lifts[side].tip ?? other.tip ?? 0;
    const neck = add(usual[side].neck, scale(UP, lifts[side].neck ?? other.neck ?? tipLift));
    const tip = add(usual[side].tip, scale(UP, tipLift));
    return roundOnto(neck, tip, arms[side]);
  });
}

/** Runs straight to near the shoulder's tip, then curves over the deltoid onto the arm. */
function roundOnto(neck: Point, tip: Point, arm: Limb): Path {
  const start = between(neck, tip, 0.85);
  const end = arm.outer[0];
  const pull = spanOf({ left: start, right: end }) * 0.36;
  const leaving = add(start, scale(direction(neck, tip), pull));
  const arriving = add(end, scale(direction(pointAt(arm.outer, 0.12), end), pull));
  const curve = evenSteps(0, 1, 8).map(t => {
    const [a, b, c] = [
      between(start, leaving, t),
      between(leaving, arriving, t),
      between(arriving, end, t),
    ];
    return between(between(a, b, t), between(b, c, t), t);
  });
  return respace([neck, ...curve], 16);
}
