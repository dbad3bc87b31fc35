import type { Picture } from '../../src/raster';
import type { Dice } from './dice';

/** Another camera: exposure, white balance, contrast and grain. */
export function reshoot({ data }: Picture, dice: Dice): void {
  const [gain, gamma] = [dice.within(0.8, 1.1), dice.within(0.8, 1.25)];
  const grain = dice.sometimes(0.4, 1, 9);
  const [red, green, blue] = [0.06, 0.02, 0.06].map(cast => {
    const white = 255 * gain * dice.within(1 - cast, 1 + cast);
    return Float32Array.from({ length: 256 }, (_, value) => white * (value / 255) ** gamma);
  });
  for (let at = 0; at < data.length; at += 4) {
    const noise = grain && grain * (dice.roll() - 0.5);
    data[at] = red[data[at]] + noise;
    data[at + 1] = green[data[at + 1]] + noise;
    data[at + 2] = blue[data[at + 2]] + noise;
  }
}
