import { clamp, distance, middleOf, mix, OUTWARD, SIDES } from '../../geometry';
import type { Pair, Point, Side } from '../../geometry';
import { valueAt, type Mask } from '../../raster';
import { Part, type TorsoShape, type TrousersShape } from '../reading';

/** Less than this share of the cut-out's height is a slip of the finger, not a new edge. */
const NUDGE = 0.01;

function relabel(
  { width, height, data }: Mask,
  top: number,
  bottom: number,
  choose: (part: Part, x: number, y: number) => Part,
): void {
  for (let y = Math.max(0, Math.floor(top)); y < Math.min(height, bottom); y++) {
    for (let x = 0, pixel = y * width; x < width; x++, pixel++) {
      if (data[pixel] !== Part.none) data[pixel] = choose(data[pixel] as Part, x, y);
    }
  }
}

/** The height at `x` of the line between two points, level beyond them. */
function heightAlong(from: Point, to: Point, x: number): number {
  return mix(from.y, to.y, clamp((x - from.x) / (to.x - from.x || 1), 0, 1));
}

/** 1 for a V and 2 for a round neck, by whether cloth lies between the two curves. */
function squarenessOf(parts: Mask, { neck, neckline }: TorsoShape): number {
  const isCloth = (side: Side) =>
    valueAt(parts, mix(neckline.x, neck[side].x, 0.62), mix(neck[side].y, neckline.y, 0.62)) ===
    Part.body;
  return SIDES.every(isCloth) && neckline.y - middleOf(neck).y > (neck.right.x - neck.left.x) / 2
    ? 1.1
    : 2;
}

function recutNeck(parts: Mask, before: TorsoShape, { neck, neckline }: TorsoShape): void {
  const power = squarenessOf(parts, before);
  const [left, right] = [
    Math.min(before.neck.left.x, neck.left.x),
    Math.max(before.neck.right.x, neck.right.x),
  ];
  relabel(
    parts,
    0,
    Math.max(before.neckline.y, neckline.y) + NUDGE * parts.height,
    (part, x, y) => {
      if (x < left || x > right) return part;
      const corner = x < neckline.x ? neck.left : neck.right;
      const across = Math.abs((x - neckline.x) / (corner.x - neckline.x));
      const down = Math.max(0, y - corner.y) / Math.max(1, neckline.y - corner.y);
      if (y < neckline.y && across ** power + down ** power < 1) return Part.innerBack;
      return part === Part.innerBack ? Part.body : part;
    },
  );
}

/** The sleeve begins beyond a line from the shoulder, through the armpit, to the hem. */
function recutArmhole(parts: Mask, side: Side, { shoulder, armpit, hem, cuffs }: TorsoShape): void {
  if (!cuffs) return;
  const limb = Part[`${side}Limb`];
  const pit = armpit[side];
  const { outer, inner } = cuffs[side];
  relabel(parts, 0, parts.height, (part, x, y) => {
    if (part !== limb && part !== Part.body) return part;
    const end = y < pit.y ? shoulder[side] : hem[side];
    const seam = mix(pit.x, end.x, clamp((y - pit.y) / (end.y - pit.y || 1), 0, 1));
    if (OUTWARD[side] * (x - seam) <= 0) return y < hem[side].y ? Part.body : part;
    return y < Math.max(pit.y, Math.min(outer.y, inner.y)) ? limb : part;
  });
}

export function recutTorso(parts: Mask, before: TorsoShape, after: TorsoShape): void {
  const moved = (pointOf: (shape: TorsoShape) => Point) =>
    distance(pointOf(before), pointOf(after)) > NUDGE * parts.height;
  if (moved(({ neckline }) => neckline) || SIDES.some(side => moved(({ neck }) => neck[side])))
    recutNeck(parts, before, after);
  for (const side of SIDES)
    if (moved(({ armpit }) => armpit[side])) recutArmhole(parts, side, after);
}

/** Hides what a part has beyond an edge that was dragged into it, from above (-1) or below (1). */
function trim(
  parts: Mask,
  trimmed: Part,
  before: Pair<Point>,
  after: Pair<Point>,
  way: 1 | -1,
): void {
  if (SIDES.every(side => way * (before[side].y - after[side].y) < 3 * NUDGE * parts.height))
    return;
  relabel(parts, 0, parts.height, (part, x, y) =>
    part === trimmed && way * (y - heightAlong(after.left, after.right, x)) > 0
      ? Part.innerBack
      : part,
  );
}

export function recutHem(parts: Mask, before: Pair<Point>, after: Pair<Point>): void {
  trim(parts, Part.body, before, after, 1);
}

export function recutWaist(parts: Mask, before: Pair<Point>, after: Pair<Point>): void {
  trim(parts, Part.body, before, after, -1);
}

export function recutTrousers(parts: Mask, before: TrousersShape, after: TrousersShape): void {
  const { crotch } = after;
  if (distance(before.crotch, crotch) > NUDGE * parts.height) {
    const margin = 0.05 * parts.height;
    relabel(
      parts,
      Math.min(before.crotch.y, crotch.y) - margin,
      Math.max(before.crotch.y, crotch.y) + margin,
      (part, x, y) => {
        if (part === Part.innerBack) return part;
        if (y < crotch.y) return Part.body;
        return x < crotch.x ? Part.leftLimb : Part.rightLimb;
      },
    );
  }
  for (const side of SIDES) {
    const endsOf = ({ cuffs }: TrousersShape) => ({
      left: cuffs[side].outer,
      right: cuffs[side].inner,
    });
    trim(parts, Part[`${side}Limb`], endsOf(before), endsOf(after), 1);
  }
}
