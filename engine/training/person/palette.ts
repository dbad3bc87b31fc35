import { mix } from '../../src/geometry';
import type { Rgb } from '../../src/raster';
import type { Dice } from '../common/dice';

/** As cameras record them, darkest first. Half of the range is dark, which the photos lack. */
const SKIN: Rgb[] = [
  [52, 37, 32],
  [80, 52, 41],
  [108, 70, 52],
  [140, 94, 68],
  [178, 128, 96],
  [208, 164, 138],
  [236, 206, 190],
];
const HAIR: Rgb[] = [
  [20, 18, 19],
  [42, 32, 28],
  [96, 62, 42],
  [160, 96, 56],
  [190, 156, 108],
  [226, 208, 172],
  [200, 198, 196],
  [116, 114, 112],
];

const rgbOf = (valueOf: (channel: number) => number): Rgb => [valueOf(0), valueOf(1), valueOf(2)];

export const near = (colour: Rgb, spread: number, dice: Dice): Rgb =>
  rgbOf(channel => colour[channel] * dice.within(1 - spread, 1 + spread));

function along(ramp: Rgb[], dice: Dice): Rgb {
  const place = dice.within(0, ramp.length - 1);
  const [from, to] = ramp.slice(Math.floor(place));
  const colour = rgbOf(channel => mix(from[channel], to[channel], place % 1));
  return near(colour, 0.03, dice);
}

function greyish(low: number, high: number, tint: number, dice: Dice): Rgb {
  const level = dice.within(low, high);
  const warmth = dice.within(-0.5, 1) * tint;
  return near([level * (1 + warmth), level, level * (1 - warmth)], tint / 3, dice);
}

export const skinTone = (dice: Dice): Rgb => along(SKIN, dice);
export const hairTone = (dice: Dice): Rgb => along(HAIR, dice);
export const paleTone = (dice: Dice): Rgb => greyish(190, 245, 0.04, dice);
export const darkTone = (dice: Dice): Rgb => greyish(16, 50, 0.15, dice);

export function anyTone(dice: Dice): Rgb {
  const grey = dice.within(30, 225);
  const vividness = dice.roll();
  return rgbOf(() => mix(grey, dice.within(0, 255), vividness));
}

export const clothTone = (dice: Dice): Rgb =>
  dice.pick([anyTone, anyTone, anyTone, paleTone, paleTone, darkTone, skinTone])(dice);
