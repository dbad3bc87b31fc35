import { middleOf, mix } from '../../src/geometry';
import { torsoLength } from '../../src/pose/pose';
import { boxBlur, maskWhere, valueAt, type Rgb } from '../../src/raster';
import type { Dice } from '../common/dice';
import { IGNORED } from './labels';
import { anyTone, near, skinTone } from './palette';
import type { Stage } from './stage';

/** Swaps the street for a wall and floor, with the person's shadow and perhaps a door. */
export function moveIndoors({ view, items, pose }: Stage, wall: Rgb, dice: Dice): void {
  const { width, height, data } = view;
  const torso = torsoLength(pose);
  const body = maskWhere(view, pixel => items.data[pixel] > 0 && items.data[pixel] !== IGNORED);
  const cover = boxBlur(body, 1).data;
  const shadow = boxBlur(body, torso * dice.within(0.02, 0.12));
  const depth = dice.chance(0.6) ? dice.within(0.05, 0.4) / 255 : 0;
  const cast = { x: torso * dice.within(-0.3, 0.3), y: torso * dice.within(0, 0.15) };
  const slope = { x: dice.within(-0.15, 0.15) / width, y: dice.within(-0.15, 0.15) / height };
  const floorRow = middleOf(pose.ankle).y - torso * dice.within(0, 0.6);
  // Wood has the colours of skin.
  const floor = dice.chance(0.6) ? near(wall, 0.04, dice) : dice.pick([anyTone, skinTone])(dice);
  const door = dice.pick([anyTone, skinTone])(dice);
  const doorLeft = dice.chance(0.25) ? width * dice.within(-0.6, 0.9) : Infinity;
  const doorRight = doorLeft + width * dice.within(0.1, 0.9);

  for (let y = 0, pixel = 0; y < height; y++) {
    for (let x = 0; x < width; x++, pixel++) {
      // The labels overshoot a little, so their rim is blended away with the street that it holds.
      const kept = body.data[pixel] ? (cover[pixel] / 255) ** 2 : 0;
      if (kept > 0.99) continue;
      const colour = y > floorRow ? floor : x > doorLeft && x < doorRight ? door : wall;
      const lit = 1 + slope.x * (x - width / 2) + slope.y * (y - height / 2);
      const light = lit * (1 - depth * valueAt(shadow, x - cast.x, y - cast.y));
      for (let channel = 0, at = pixel * 4; channel < 3; channel++, at++) {
        data[at] = mix(colour[channel] * light, data[at], kept);
      }
    }
  }
}
