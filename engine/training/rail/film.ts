import { mix } from '../../src/geometry';
import type { Dice } from '../common/dice';
import { reshoot } from '../common/reshoot';
import { clouds } from '../garment/photograph';
import { darken, type Scene } from './scene';

/** Blends each pixel with those `step` pixels before and after it. */
function smear({ view: { data } }: Scene, step: number, share: number): void {
  const crisp = data.slice();
  for (let byte = step * 4; byte < data.length - step * 4; byte++) {
    data[byte] += share * (crisp[byte - step * 4] + crisp[byte + step * 4] - 2 * crisp[byte]);
  }
}

/** Shallow depth of field: the blur grows with the distance from one sharp column. */
function defocus(scene: Scene, dice: Dice): void {
  const { width, data } = scene.view;
  const focused = data.slice();
  for (const step of [1, 2, width, 2 * width]) smear(scene, step, 0.3);
  const [focus, range] = [dice.within(0, width), dice.within(40, 160)];
  for (let byte = 0; byte < data.length; byte++) {
    const blur = Math.min(1, Math.abs(((byte >> 2) % width) - focus) / range);
    data[byte] = mix(focused[byte], data[byte], blur);
  }
}

/** A moving phone: uneven light, soft focus and blur along the sweep. */
export function filmScene(scene: Scene, dice: Dice): void {
  const light = clouds(scene.view, dice.whole(1, 3), dice.whole(1, 3), dice);
  const unevenness = dice.sometimes(0.7, 0, 0.3);
  light.data.forEach((value, pixel) => darken(scene, pixel, 1 + unevenness * value));
  for (let pass = dice.pick([0, 0, 0, 0, 1, 1, 1, 1, 2, 4]); pass > 0; pass--) {
    smear(scene, pass > 3 ? 2 : 1, dice.within(0.1, 0.33));
  }
  if (dice.chance(0.4)) smear(scene, scene.view.width, dice.within(0.1, 0.33));
  if (dice.chance(0.12)) defocus(scene, dice);
  reshoot(scene.view, dice);
}
