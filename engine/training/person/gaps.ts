import { curveThrough, mix, OUTWARD, SIDES } from '../../src/geometry';
import { torsoLength } from '../../src/pose/pose';
import { valueAt } from '../../src/raster';
import type { Dice } from '../common/dice';
import { CLOTH } from './labels';
import type { Stage } from './stage';

/** Cuts a sliver of background between each hanging arm and the body. The labels fill such gaps. */
export function openArmGaps({ items, kinds, pose }: Stage, dice: Dice): void {
  const torso = torsoLength(pose);
  const mirrored = Math.sign(pose.shoulder.right.x - pose.shoulder.left.x);
  for (const side of SIDES) {
    const [shoulder, elbow, wrist] = [pose.shoulder[side], pose.elbow[side], pose.wrist[side]];
    const inward = -OUTWARD[side] * mirrored;
    const hangs = elbow.y > shoulder.y && wrist.y > elbow.y + 0.25 * torso;
    if (!hangs || inward * (wrist.x - pose.hip[side].x) > -0.08 * torso) continue;

    const bone = curveThrough([shoulder, elbow, wrist].map(({ x, y }) => [y, x]));
    const top = mix(shoulder.y, elbow.y, dice.within(0.5, 0.95));
    const bottom = mix(elbow.y, wrist.y, dice.within(0.4, 1.1));
    const widest = torso * dice.within(0.015, 0.07);
    for (let y = Math.ceil(top); y < bottom; y++) {
      const columnAt = (depth: number) => Math.round(bone(y) + inward * depth);
      const kindAt = (depth: number) => kinds[valueAt(items, columnAt(depth), y)];
      let start = kindAt(0) === 'skin' ? 0 : 0.085 * torso;
      while (kindAt(start) === 'skin' && start < 0.2 * torso) start++;
      const end = start + widest * Math.sin((Math.PI * (y - top)) / (bottom - top));
      for (let depth = start; depth < end - 0.5 && CLOTH.includes(kindAt(depth)); depth++) {
        items.data[y * items.width + columnAt(depth)] = 0;
      }
    }
  }
}
