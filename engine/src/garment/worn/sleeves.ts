// Reads a sleeve along its arm, however that is bent, and lays it out straight beside the body.
import { greatest, quantile, range } from 'd3-array';
import { add, clamp, direction, lengthOf, mix, OUTWARD, pointAt, respace } from '../../geometry';
import { scale, smoothPath, type Curve, type Path, type Point, type Side } from '../../geometry';
import { pairOf, type Pair } from '../../geometry';
import { Region } from '../../person/reading';
import { valueAt } from '../../raster';
import { Part, type Cuff } from '../reading';
import { edgeThrough, firstWhere } from './edges';
import type { Layout } from './layout';
import type { Upright } from './upright';

/** Places on an arm are given by how far along it from the shoulder, and how far out from the bone. */
export interface Sleeve {
  length: number;
  /** How much bare arm shows below it. */
  bare: number;
  outer: Curve;
  inner: Curve;
  at: (along: number, out: number) => Point;
}

const SHORTEST_CM = 4;
const LEAST_SPREAD = 0.24;

/** Sleeves come in pairs, so one that is partly hidden is copied from the other. */
export function readSleeves(upright: Upright): Pair<Sleeve> | null {
  const { cm } = upright;
  const found = pairOf(side => readSleeve(upright, side));
  // A stretch of bare arm proves where a sleeve ends; a shorter one may be the other hand.
  const best = greatest(Object.values(found), ({ bare, length }) =>
    bare > 12 * cm ? 100 * bare : length,
  );
  if (!best || best.length < SHORTEST_CM * cm) return null;
  return pairOf(side =>
    Math.abs(found[side].length - best.length) < Math.max(4 * cm, 0.25 * best.length)
      ? { ...found[side], length: best.length, at: stretched(found[side], best.length) }
      : best,
  );
}

const stretched =
  ({ at, length }: Sleeve, wanted: number): Sleeve['at'] =>
  (along, out) =>
    at((along * length) / wanted, out);

function readSleeve(upright: Upright, side: Side): Sleeve {
  const { pose, regions, cm, isCloth, isHidden } = upright;
  const joints: Path = [pose.shoulder[side], pose.elbow[side], pose.wrist[side]];
  const bone = smoothPath(respace(joints, 41), 5);
  const arm = lengthOf(joints);
  const at = (along: number, out: number) => {
    const [before, after] = [-3, 3].map(gap => pointAt(bone, (along + gap * cm) / arm));
    const { x, y } = direction(before, after);
    return add(pointAt(bone, along / arm), scale({ x: y, y: -x }, OUTWARD[side] * out));
  };

  const isBare = (along: number) =>
    [-2, -1, 0, 1, 2]
      .map(out => at(along, out * cm))
      .filter(({ x, y }) => valueAt(regions, x, y) === Region.skin).length >= 2;
  const staysBare = (along: number) => [0, 1.5, 3].every(further => isBare(along + further * cm));
  const cuff = firstWhere(0, arm + 3 * cm, staysBare) ?? arm;
  const clothed = range(0, cuff, cm).filter(along => {
    const { x, y } = at(along, 1.5 * cm);
    return isCloth(x, y);
  });
  const length = clothed.length < SHORTEST_CM ? 0 : cuff;
  const bare = range(cuff, arm, cm).filter(isBare).length * cm;

  const reach = (along: number, way: number, limit: number) => {
    const isOn = (test: typeof isCloth) => (out: number) => {
      const { x, y } = at(along, way * out);
      return test(x, y);
    };
    const edge = firstWhere(0, limit, out => !isOn(isCloth)(out));
    return edge && !isOn(isHidden)(edge + 1) ? edge : null;
  };
  const end = Math.max(length - 2 * cm, SHORTEST_CM * cm);
  // A forearm held across the body has cloth all around it, so the upper arm sets a limit.
  const upperArm = range(0, Math.min(end, 22 * cm), cm);
  const widest = 1.5 * (quantile(upperArm, 0.7, along => reach(along, 1, 13 * cm)) ?? 5 * cm);
  const outer = edgeThrough([0, end], cm, along => reach(along, 1, widest), 5 * cm);
  // Where the sleeve rests on the body its inner edge is lost, but a sleeve is about as wide each way.
  const innerAt = (along: number) => {
    const usual = Math.max(outer(along), mix(11, 7, along / arm) * cm - outer(along));
    return Math.max(reach(along, -1, usual + 1.5 * cm) ?? usual, 0.6 * usual);
  };
  return { length, bare, outer, inner: edgeThrough([0, end], cm, innerAt, 5 * cm), at };
}

/** Lays the sleeve clear of the side seam, on whatever the body has left free, and gives its cuff. */
export function laySleeve(
  { picture, parts, seen }: Layout,
  { photo, pose, cm, isCloth }: Upright,
  side: Side,
  { length, outer, inner, at }: Sleeve,
  seam: Curve,
): Cuff {
  const way = OUTWARD[side];
  const shoulder = pose.shoulder[side];
  const clearances = range(26 * cm, length, cm).map(along =>
    Math.atan2(way * (seam(shoulder.y + along) - shoulder.x) + inner(along) + cm, along),
  );
  const posed = Math.asin(way * direction(shoulder, pose.elbow[side]).x);
  const spread = clamp(Math.max(posed, ...clearances), LEAST_SPREAD, 0.65);
  const [sin, cos] = [Math.sin(spread), Math.cos(spread)];
  const laid = (along: number, out: number) => ({
    x: shoulder.x + way * (along * sin + out * cos),
    y: shoulder.y + along * cos - out * sin,
  });

  const isBody = (y: number) => valueAt(parts, shoulder.x, y) === Part.body;
  const cap = clamp(shoulder.y - (firstWhere(0, shoulder.y, isBody) ?? shoulder.y), cm, 7 * cm);
  const part = side === 'left' ? Part.leftLimb : Part.rightLimb;
  const seamRows = range(parts.height).map(seam);
  // Steps of less than a pixel leave none of the turned grid unvisited.
  for (let along = -cap; along < length; along += 0.7) {
    const [middle, beside] = [at(along, 0), at(along, 1)];
    // Near the armpit the sleeve runs on until it meets the body.
    const innermost = inner(along) + Math.max(0, 14 * cm - along);
    for (let out = -innermost, outermost = outer(along); out < outermost; out += 0.7) {
      const spot = laid(along, out);
      const pixel = Math.round(spot.y) * parts.width + Math.round(spot.x);
      if (parts.data[pixel] !== Part.none || way * (spot.x - seamRows[spot.y | 0]) < -2) continue;
      const [x, y] = [mix(middle.x, beside.x, out), mix(middle.y, beside.y, out)];
      if (along < 0 && (along / cap) ** 2 + (Math.max(0, out) / outermost) ** 2 > 1) continue;
      parts.data[pixel] = part;
      if (!isCloth(x, y)) continue;
      const source = (Math.round(y) * photo.width + Math.round(x)) * 4;
      for (let channel = 0; channel < 3; channel++) {
        picture.data[pixel * 4 + channel] = photo.data[source + channel];
      }
      seen.data[pixel] = 255;
    }
  }
  return { outer: laid(length, outer(length)), inner: laid(length, -inner(length)) };
}
