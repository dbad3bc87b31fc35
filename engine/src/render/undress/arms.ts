import { add, direction, distanceToPath, middleOf, pairOf, scale, SIDES } from '../../geometry';
import type { Pair, Side } from '../../geometry';
import { Region } from '../../person/reading';
import { maskWhere, padBox, valueAt, type Mask } from '../../raster';
import type { Body } from '../body/body';
import { shareAtLevel } from '../body/limbs';
import type { Stage } from '../stage';
import type { Figure } from './figure';

/** The arms as the photo shows them. */
export interface SeenArms {
  /** Bare arms and hands. */
  bare: Mask;
  /** The old top's sleeves. */
  sleeves: Mask;
  /** False for an arm whose hand is in a pocket or behind the back. */
  inFront: Pair<boolean>;
  sideOf: (pixel: number) => Side;
}

const HAND_CM = { length: 17, reach: 7, radius: 3.4 };
const LEAST_HAND_CM2 = 22;

export function findArms({ regions, pose }: Stage, body: Body, figure: Figure): SeenArms {
  const { pixelsPerCm, arms, legs } = body;
  const { width } = regions;
  const [inset, along] = [figure.arms.inset.data, figure.arms.along.data];
  const core = figure.core.inset.data;
  const spine = middleOf(pose.elbow).x;
  const sideOf = (pixel: number): Side => (pixel % width < spine ? 'left' : 'right');

  const bare = maskWhere(regions, pixel => {
    if (regions.data[pixel] !== Region.skin || along[pixel] < 0.1) return false;
    return (
      inset[pixel] > -2.5 * pixelsPerCm &&
      (along[pixel] > 0.3 || inset[pixel] > Math.min(0, core[pixel]))
    );
  });
  const inFront = pairOf(side => {
    const wrist = pose.wrist[side];
    const tip = add(
      wrist,
      scale(direction(wrist, pose.knuckles[side]), HAND_CM.length * pixelsPerCm),
    );
    const { bone, covering } = legs[side];
    const thigh =
      covering[
        Math.round(
          Math.min(1, shareAtLevel(bone, tip.y + HAND_CM.reach * pixelsPerCm)) *
            (covering.length - 1),
        )
      ];
    const legBareFrom =
      thigh === Region.skin ? bone[covering.indexOf(Region.skin)].y - 4 * pixelsPerCm : Infinity;
    const box = padBox(
      { left: wrist.x, top: wrist.y, width: 1, height: 1 },
      25 * pixelsPerCm,
      regions,
    );
    let area = 0;
    for (let y = box.top; y < box.top + box.height; y++) {
      for (let x = box.left; x < box.left + box.width; x++) {
        if (valueAt(regions, x, y) !== Region.skin) continue;
        const overBareLeg = y > legBareFrom && core[y * width + x] > -pixelsPerCm;
        const away = distanceToPath({ x, y }, [wrist, tip]) / pixelsPerCm;
        if (overBareLeg ? away > HAND_CM.radius || y > tip.y : away > HAND_CM.reach) continue;
        if (bare.data[y * width + x] === 0) area++;
        bare.data[y * width + x] = 255;
      }
    }
    return area > LEAST_HAND_CM2 * pixelsPerCm ** 2;
  });

  const sleeveEnd = pairOf(side => {
    const { covering } = arms[side];
    const bareFrom = covering.findIndex(
      (region, i) => region === Region.skin && covering[i + 1] !== Region.upper && i > 2,
    );
    return bareFrom < 0 ? 1.06 : bareFrom / (covering.length - 1) + 0.06;
  });
  const slack = Math.max(...SIDES.map(side => arms[side].bulk - 0.8)) * 4 * pixelsPerCm;
  const sleeves = maskWhere(
    regions,
    pixel =>
      regions.data[pixel] === Region.upper &&
      inset[pixel] > Math.max(-slack, Math.min(0, core[pixel])) &&
      along[pixel] < sleeveEnd[sideOf(pixel)],
  );
  // Watches and bracelets stay on.
  regions.data.forEach((region, pixel) => {
    const atWrist = along[pixel] > Math.max(0.8, sleeveEnd[sideOf(pixel)]) && inset[pixel] > 0;
    if (
      atWrist &&
      region !== Region.background &&
      region !== Region.lower &&
      inFront[sideOf(pixel)]
    )
      bare.data[pixel] = 255;
  });
  return { bare, sleeves, inFront, sideOf };
}
