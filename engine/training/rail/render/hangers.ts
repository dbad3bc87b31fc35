// A hanger lies in the x-y plane, and the rail passes through the origin.
import { range } from 'd3-array';
import { mix } from '../../../src/geometry';
import type { Dice } from '../../common/dice';
import { createRod, createTube, type Mesh, type Point3 } from './mesh';

export const HANGER_HALF_WIDTH = 21;
const HOOK_RADIUS = 2.2;

export interface Hanger {
  hook: Mesh[];
  /** Sloping arms, for anything with shoulders. */
  arms: Mesh[];
  /** A bar with two clips, for skirts and trousers. */
  clips: Mesh[];
  /** The y of the arms' upper edge at `x`, and of the clips' grip. */
  getArmTop: (x: number) => number;
  clipY: number;
  /** Whether trousers are folded over its lower bar, instead of clipped. */
  foldsTrousers: boolean;
  halfThickness: number;
}

function createHook(stemEndY: number, radius: number): Mesh {
  const curve = range(-2.2, 2.7, 0.6).map((angle): Point3 => [
    HOOK_RADIUS * Math.sin(angle),
    0.5 - HOOK_RADIUS * Math.cos(angle),
    0,
  ]);
  const path: Point3[] = [...curve, [0, 3.6, 0], [0, stemEndY + 1, 0]];
  return createTube(
    path.map(centre => ({ centre, radius })),
    5,
  );
}

export function generateHanger(dice: Dice): Hanger {
  const isWooden = dice.chance(0.6);
  const radius = isWooden ? dice.within(1.3, 2.2) : dice.within(0.15, 0.6);
  const halfThickness = isWooden ? dice.within(0.5, 0.9) : radius;
  const [peakY, slope] = [dice.within(5, 9), dice.within(0.25, 0.55)];
  const neckHeight = dice.sometimes(0.7, 1, 4.5);
  const getArmTop = (x: number) =>
    peakY + slope * Math.abs(x) + neckHeight * (1 - Math.exp(-((x / 4.5) ** 2)));
  const arms = createTube(
    [-1, -0.96, -0.6, -0.35, -0.2, -0.1, 0, 0.1, 0.2, 0.35, 0.6, 0.96, 1].map(share => {
      const x = share * HANGER_HALF_WIDTH;
      const taper = Math.abs(share) === 1 ? 0.1 : 1;
      return {
        centre: [x, getArmTop(x) + radius, 0],
        radius: taper * radius * mix(1.15, 0.75, Math.abs(share)),
        zRadius: taper * halfThickness,
      };
    }),
  );
  const barY = getArmTop(HANGER_HALF_WIDTH) + radius;
  const bar = createRod([-20, barY, 0], [20, barY, 0], Math.min(radius, 0.5));
  const clipY = peakY + dice.within(3, 7);
  return {
    hook: [createHook(peakY, dice.within(0.13, 0.3))],
    arms: dice.chance(0.6) ? [arms, bar] : [arms],
    clips: [
      createRod([-18, peakY + 1, 0], [18, peakY + 1, 0], Math.min(radius, dice.within(0.2, 1.4))),
      ...[-14, 14].map(x => createRod([x, peakY, 0], [x, clipY + 2, 0], 0.9)),
    ],
    getArmTop,
    clipY,
    foldsTrousers: dice.chance(0.3),
    halfThickness,
  };
}
