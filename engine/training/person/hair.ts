import { middleOf, mix, smoothstep } from '../../src/geometry';
import { torsoLength } from '../../src/pose/pose';
import type { Dice } from '../common/dice';
import type { Kind } from './labels';
import { darkTone, hairTone } from './palette';
import type { Stage } from './stage';

const COVERED: readonly Kind[] = ['background', 'hair', 'hat'];

/** Draws a round head of tight curls, which few of the photos show. */
export function growAfro({ view, matte, items, kinds, pose }: Stage, dice: Dice): void {
  const radius = torsoLength(pose) * dice.within(0.24, 0.42);
  const centre = { x: middleOf(pose.ear).x, y: middleOf(pose.eye).y - radius * dice.roll() * 0.4 };
  const flatness = dice.within(0.95, 1.25);
  const colour = dice.chance(0.7) ? darkTone(dice) : hairTone(dice);
  const [phase, frizz] = [dice.within(0, 7), dice.within(0.1, 0.5)];
  // The pose model's matte often misses the outer curls.
  const matteReach = dice.within(0.7, 1.05);
  const hair = kinds.indexOf('hair');

  for (let y = 0; y < Math.min(view.height, centre.y + radius * 1.2); y++) {
    for (let x = 0, pixel = y * view.width; x < view.width; x++, pixel++) {
      const round = Math.sqrt((x - centre.x) ** 2 + ((y - centre.y) * flatness) ** 2) / radius;
      if (round > 1.2 || !COVERED.includes(kinds[items.data[pixel]])) continue;
      const angle = Math.atan2(y - centre.y, x - centre.x) + phase;
      const away = round + 0.04 * Math.sin(5 * angle) + 0.03 * Math.sin(13 * angle);
      const cover = smoothstep(1.06, 0.94, away + dice.within(-0.04, 0.04));
      const shade = 1 + dice.within(-frizz, frizz) + (0.25 * (centre.y - y)) / radius;
      for (let channel = 0, at = pixel * 4; channel < 3; channel++, at++) {
        view.data[at] = mix(view.data[at], colour[channel] * shade, cover);
      }
      if (cover > 0.5) items.data[pixel] = hair;
      const seen = smoothstep(matteReach + 0.15, matteReach - 0.15, round);
      matte.data[pixel] = Math.max(matte.data[pixel], seen);
    }
  }
}
