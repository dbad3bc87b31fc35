import { clamp, mix, OUTWARD, SIDES, smoothstep, spanOf, type Side } from '../../geometry';
import type { TorsoShape, TrousersShape } from '../reading';
import type { Chances } from './chances';
import { Label } from './vocabulary';

/** Shares out again, in each cell, what the body and one limb have between them. */
function reshare(
  chances: Chances,
  side: Side,
  limbShare: (x: number, y: number, found: number) => number,
): void {
  const { width, data: body } = chances[Label.body];
  const limb = chances[Label[`${side}Limb`]].data;
  for (let cell = 0; cell < body.length; cell++) {
    const both = body[cell] + limb[cell];
    limb[cell] = both * limbShare(cell % width, Math.floor(cell / width), limb[cell] / (both || 1));
    body[cell] = both - limb[cell];
  }
}

/** Nothing marks where a leg begins, so the line is drawn from the key points. */
export function divideAtCrotch(chances: Chances, { crotch, cuffs }: TrousersShape): void {
  for (const side of SIDES) {
    const { outer, inner } = cuffs[side];
    const atHip = Math.min(crotch.y, outer.y - 0.08 * crotch.y);
    const start = Math.min(crotch.y, inner.y - 0.04 * crotch.y);
    const other = chances[side === 'left' ? Label.rightLimb : Label.leftLimb];
    reshare(chances, side, (x, y, found) => {
      const line = mix(start, atHip, clamp((x - crotch.x) / (outer.x - crotch.x), 0, 1));
      const isOwn = OUTWARD[side] * (x - crotch.x) > 0 && other.data[y * other.width + x] < 0.5;
      return smoothstep(-1, 1, y - line) * (isOwn ? 1 : found);
    });
  }
}

/** Below the crotch, whatever belongs to neither leg is the backdrop between them. */
export function clearBetweenLegs(chances: Chances, { crotch }: TrousersShape): void {
  const { width, data: body } = chances[Label.body];
  for (let cell = Math.ceil(crotch.y + 2) * width; cell < body.length; cell++) {
    chances[Label.none].data[cell] += body[cell];
    body[cell] = 0;
  }
}

/** Makes each sleeve begin at the armhole between its key points, and follows the network below that. */
export function divideAtArmholes(chances: Chances, shape: TorsoShape): void {
  const { cuffs } = shape;
  if (!cuffs) return;
  const chest = spanOf(shape.armpit);
  for (const side of SIDES) {
    const [shoulder, armpit] = [shape.shoulder[side], shape.armpit[side]];
    const end = Math.max(cuffs[side].outer.y, cuffs[side].inner.y);
    reshare(chances, side, (x, y, found) => {
      if (y > Math.max(end, armpit.y) + 0.12 * chest) return 0;
      const down = clamp((y - shoulder.y) / (armpit.y - shoulder.y), 0, 1);
      const beyond = smoothstep(-1.5, 1.5, OUTWARD[side] * (x - mix(shoulder.x, armpit.x, down)));
      const fadeFrom = Math.min(armpit.y, end) - 0.08 * chest;
      return mix(beyond, found, smoothstep(0, 0.16 * chest, y - fadeFrom));
    });
  }
}
