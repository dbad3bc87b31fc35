import { middleOf, mix } from '../../src/geometry';
import { torsoLength } from '../../src/pose/pose';
import type { Dice } from '../common/dice';
import { clothTone } from './palette';
import { dye, pixelsByItem } from './recolour';
import type { Stage } from './stage';

/**
 * Lengthens the top, or cuts a dress into a top and a skirt, so that the parser learns to look for
 * a hem rather than to expect one at the waist.
 */
export function moveHem(stage: Stage, dice: Dice): void {
  const { view, items, kinds, pose } = stage;
  const hips = middleOf(pose.hip);
  const level = mix(middleOf(pose.shoulder).y, hips.y, dice.within(0.5, 1.25));
  const [slant, sag] = [dice.within(-0.1, 0.1), dice.within(-0.2, 0.6) / torsoLength(pose)];
  const isAbove = (pixel: number) => {
    const x = (pixel % view.width) - hips.x;
    return Math.floor(pixel / view.width) < level + slant * x - sag * x * x;
  };
  const [colour, contrast] = [clothTone(dice), dice.within(0.3, 0.8)];
  const relabel = (pixels: number[], kind: 'upper' | 'lower') => {
    const item = kinds.indexOf(kind);
    for (const pixel of pixels) items.data[pixel] = item;
  };

  pixelsByItem(stage).forEach((pixels, item) => {
    const kind = kinds[item];
    if (!['upper', 'lower', 'dress', 'belt'].includes(kind)) return;
    if (kind === 'dress') relabel(pixels, 'lower');
    const top = kind === 'upper' ? pixels : pixels.filter(isAbove);
    relabel(top, 'upper');
    dye(view, top, colour, contrast);
  });
}
