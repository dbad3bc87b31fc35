import { Path2D, type SKRSContext2D } from '@napi-rs/canvas';
import { corner, fillRounded, onBothSides, smudge, symmetric, unite, withMirror } from './paint';
import type { Spot } from './paint';

/** Half-widths in cm, and the limbs' thickness against an average build's. */
export const BUILDS = {
  slim: { shoulder: 18.5, chest: 13.2, waist: 12, hip: 16.2, limbs: 0.9 },
  average: { shoulder: 20, chest: 14.6, waist: 13.8, hip: 18, limbs: 1 },
  broad: { shoulder: 23, chest: 17, waist: 15.6, hip: 17.8, limbs: 1.12 },
  large: { shoulder: 23.5, chest: 18.4, waist: 19, hip: 22, limbs: 1.28 },
};

export type Body = (typeof BUILDS)['average'] & {
  /** How far the arms are held out from hanging straight down. */
  armDegrees: number;
};

/** A spot `along` the right arm from the shoulder joint and `out` from its middle. */
export function onArm(body: Body, along: number, out: number): Spot {
  const angle = (body.armDegrees * Math.PI) / 180;
  const across = out * body.limbs;
  return [
    body.shoulder - 4 * body.limbs + along * Math.sin(angle) + across * Math.cos(angle),
    36 + along * Math.cos(angle) - across * Math.sin(angle),
  ];
}

function armEdges(body: Body, profile: readonly Spot[]): Spot[] {
  const edge = (side: number) => profile.map(([along, half]) => onArm(body, along, side * half));
  return [...edge(1), ...edge(-1).reverse()];
}

// prettier-ignore
const ARM: Spot[] = [[-1, 3], [4, 4.8], [12, 4.3], [22, 3.8], [27, 3.3], [33, 3.9], [43, 2.8], [51, 2], [55, 2]];

// prettier-ignore
const LEG: Spot[] = [[98, 7.7], [108, 6.6], [118, 5], [124, 4.7], [133, 5.7], [144, 4.3], [156, 2.8], [162, 2.9]];

// prettier-ignore
const HAND: Spot[] = [[48, 2], [52, 2.1], [58, 3.3], [64, 2.7], [69, 0.6], [68.6, -1.6], [63, -2.1], [58.5, -2.2], [61, -3.4], [63.2, -4], [62.4, -5.2], [56, -4], [52, -2.1], [48, -2]];

const hand = (body: Body): Spot[] => HAND.map(([along, out]) => onArm(body, along, out));

function fingerGaps(body: Body): Path2D {
  const gap = (out: number) =>
    `M${onArm(body, 61.5, out).join()}L${onArm(body, 69, out * 0.7 - 0.2).join()}`;
  return new Path2D([-0.8, 0.5, 1.7].map(gap).join(''));
}

export const legMiddle = (body: Body, y: number): number => body.hip / 2 + 0.3 + (y - 92) * 0.045;

/** The right leg from the hip down to `hem` and back up to the crotch, `ease` clear of the skin. */
export function legOutline(body: Body, hem: number, ease: number): Spot[] {
  const thickness = Math.min(body.limbs, body.hip / BUILDS.average.hip);
  const edge = (side: number) =>
    LEG.filter(([y]) => y <= hem).flatMap(([y, half]) => {
      const spot: Spot = [legMiddle(body, y) + side * (half * thickness + ease), y];
      return y === hem ? corner(spot) : [spot];
    });
  return [
    [body.hip - 0.8 + ease / 2, 77],
    [body.hip + 0.3 + ease / 2, 86],
    ...edge(1),
    ...edge(-1).reverse(),
    [0.3, 89 + ease],
  ];
}

export function drawBody(pen: SKRSContext2D, body: Body, skin: string): void {
  const neck = 2.6 + 2 * body.limbs;
  const trunk = symmetric([
    [neck, 16],
    [neck, 27],
    [neck + 4, 29.8],
    [body.shoulder - 5, 31.4],
    onArm(body, -2, 3.7),
    onArm(body, 5, 4.8),
    [body.chest, 42],
    [body.chest, 50],
    [body.waist - 0.6, 64],
    ...legOutline(body, 162, 0),
  ]);
  const limbs = [armEdges(body, ARM), hand(body)].flatMap(onBothSides);
  fillRounded(pen, unite(trunk, ...limbs), skin, () => {
    smudge(pen, new Path2D('M-5 20Q0 26 5 20'), '#2a140860', 5);
    withMirror(pen, () => {
      smudge(pen, fingerGaps(body), '#2a140880', 0.5);
      smudge(pen, new Path2D('M2 33Q6 31.6 11 32.4'), '#2a140830', 1.4);
      smudge(pen, new Path2D(`M${legMiddle(body, 122) - 2} 122q2 2 4 0`), '#2a140828', 2);
    });
  });
}
