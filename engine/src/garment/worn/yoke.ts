// The top of a worn garment: its neck opening and its shoulders, with the hair brushed aside.
import { greatest, least, mean, range } from 'd3-array';
import { middleOf, mix, OUTWARD, pairOf, SIDES, spanOf } from '../../geometry';
import type { Pair, Point } from '../../geometry';
import { Region } from '../../person/reading';
import { distanceTo, maskWhere, valueAt, type Mask } from '../../raster';
import { Part, type TorsoShape } from '../reading';
import { edgeThrough, firstWhere } from './edges';
import type { Upright } from './upright';

const NECK_RADIUS_CM = 6;
const CREW_NECK_CM = 4;

/** Where the top of a body's shoulders usually lies, given its joints. */
function shoulderLine({ pose, cm }: Upright): (x: number) => number {
  const middle = middleOf(pose.shoulder);
  const run = spanOf(pose.shoulder) / 2 - NECK_RADIUS_CM * cm;
  return x => middle.y - cm * mix(8, 4, (Math.abs(x - middle.x) - NECK_RADIUS_CM * cm) / run);
}

type ClothTest = (x: number, y: number) => boolean;

/** With sleeves, all is cloth below one smooth line, and each side stands in for the other. */
export function sleevedYoke(upright: Upright, armpit: number): ClothTest {
  const { pose, regions, cm, isCloth, isHidden } = upright;
  const usual = shoulderLine(upright);
  const middle = middleOf(pose.shoulder).x;
  const seenAt = (x: number) => {
    const y = firstWhere(0, armpit, row => isCloth(x, row) && isCloth(x, row + cm)) ?? armpit;
    const isOnShoulder = Math.abs(x - middle) > 0.38 * spanOf(pose.shoulder);
    return isHidden(x, y - 0.5 * cm) || (isOnShoulder && y > usual(x) + 4 * cm) ? null : y;
  };
  const topAt = (x: number) =>
    seenAt(x) ?? seenAt(2 * middle - x) ?? (Math.abs(x - middle) > 9 * cm ? usual(x) : null);
  const across = [pose.shoulder.left.x - cm, pose.shoulder.right.x + cm] as const;
  const tops = range(regions.width).map(edgeThrough(across, 0.5 * cm, topAt, usual(middle)));
  tailor(tops, upright);
  return (x, y) => y > tops[x];
}

/** Cuts a ragged top edge, given for each column, the way that any top with sleeves is cut. */
function tailor(tops: number[], upright: Upright): void {
  const { pose, cm } = upright;
  const middle = Math.round(middleOf(pose.shoulder).x);
  const half = Math.round(spanOf(pose.shoulder) / 2);
  const peaks = [-1, 1].map(way => {
    const columnAt = (out: number) => middle + way * out;
    const outs = range(Math.round(2 * cm), half + 2 * cm);
    const besideNeck = outs.filter(out => out > NECK_RADIUS_CM * cm && out < 0.72 * half);
    const peak = least(besideNeck, out => tops[columnAt(out)]) ?? half;
    // It rises from the neckline to the side of the neck, and falls from there to the arm.
    for (const out of outs) {
      const [top, before] = [tops[columnAt(out)], tops[columnAt(out - 1)]];
      tops[columnAt(out)] = out <= peak ? Math.min(top, before) : Math.max(top, before + 0.2);
    }
    return tops[columnAt(peak)];
  });

  const isPoloNeck = tops[middle] < shoulderLine(upright)(middle);
  const radius = Math.round(NECK_RADIUS_CM * cm);
  for (const out of isPoloNeck ? [] : range(-radius, radius)) {
    const crewNeck = Math.min(...peaks) + CREW_NECK_CM * cm * Math.sqrt(1 - (out / radius) ** 2);
    tops[middle + out] = Math.max(tops[middle + out], crewNeck);
  }
}

/** Straps and armholes are taken as they are seen. Under hair, the other side decides. */
export function sleevelessYoke(upright: Upright, armpit: number): ClothTest {
  const { pose, regions, isCloth, isHidden } = upright;
  const { width } = regions;
  const size = { width, height: Math.ceil(armpit) + 1 };
  const toCloth = distanceTo(maskWhere(size, at => regions.data[at] === Region.upper));
  const toSkin = distanceTo(maskWhere(size, at => regions.data[at] === Region.skin));
  const line = shoulderLine(upright);
  const middle = middleOf(pose.shoulder).x;

  return (x, y) => {
    if (!isHidden(x, y) || y < line(x)) return isCloth(x, y);
    const mirrored = 2 * middle - x;
    if (!isHidden(mirrored, y)) return isCloth(mirrored, y);
    return valueAt(toCloth, x, y) < 3 * valueAt(toSkin, x, y);
  };
}

type Yoke = Pick<TorsoShape, 'hangsFrom' | 'neck' | 'neckline' | 'shoulder'>;

export function readYoke(
  upright: Upright,
  parts: Mask,
  armpit: Pair<Point>,
  sleeved: boolean,
): Yoke {
  const { pose, cm } = upright;
  const middle = middleOf(pose.shoulder);
  const line = shoulderLine(upright);
  const topAt = (x: number) => ({
    x,
    y: firstWhere(0, parts.height, y => valueAt(parts, x, y) === Part.body) ?? armpit.left.y,
  });
  const isOnShoulder = (x: number) => topAt(x).y < line(x) + 3.5 * cm;
  const dips = range(-3, 3, 0.5).map(offset => topAt(middle.x + offset * cm));
  const neckline = greatest(dips, ({ y }) => y) ?? middle;

  const straps = pairOf(side => {
    const innermost = middle.x + OUTWARD[side] * NECK_RADIUS_CM * cm;
    const outermost = pose.shoulder[side].x + OUTWARD[side] * cm;
    const inner = firstWhere(innermost, outermost, isOnShoulder);
    const outer = firstWhere(outermost, innermost, isOnShoulder);
    if (inner === null || outer === null) return null;
    const reach = Math.min(2 * cm, Math.abs(outer - inner) / 2);
    const rim = range(0, (sleeved ? 5 * cm : reach) + 1).map(out =>
      topAt(inner + OUTWARD[side] * out),
    );
    const peak = least(rim, ({ y }) => y) ?? rim[0];
    // A collar or hood stands above the seam.
    const neck = { x: mix(inner, peak.x, 0.7), y: Math.max(peak.y, line(innermost) - 2 * cm) };
    return { neck, shoulder: topAt(outer - OUTWARD[side] * Math.min(reach, 0.4 * cm)) };
  });
  const either = straps.left ?? straps.right;
  if (!either) {
    const corners = pairOf(side => topAt(armpit[side].x - OUTWARD[side] * 1.5 * cm));
    return { hangsFrom: 'bust', neck: corners, neckline, shoulder: corners };
  }

  const mirror = ({ x, y }: Point) => ({ x: 2 * middle.x - x, y });
  const neck = pairOf(side => straps[side]?.neck ?? mirror(either.neck));
  const shoulder = pairOf(side => straps[side]?.shoulder ?? mirror(either.shoulder));
  const strapCm = (mean(SIDES, side => Math.abs(shoulder[side].x - neck[side].x)) ?? 0) / cm;
  const bare = spanOf(shoulder) < 19 * cm ? 'neck' : strapCm < 3 ? 'straps' : 'shoulders';
  return { hangsFrom: sleeved ? 'shoulders' : bare, neck, neckline, shoulder };
}
