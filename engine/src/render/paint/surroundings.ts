import { smoothstep } from '../../geometry';
import { addMasks, blankMask, blurCoarsely, listPixels, type Mask } from '../../raster';
import { HANDS, type Behind } from '../mesh';
import { getArmSide } from '../undress/arms';
import type { Undressed } from '../undress/undress';
import type { Wearer } from '../wearer';
import { SHADOW_CM, type Surroundings } from './composite';

export function surroundingsOf(wearer: Wearer, undressed: Undressed, behind: Behind): Surroundings {
  const { pixelsPerCm } = wearer.body;
  const inFront = buildOcclusionMask(wearer, undressed, behind);
  return {
    beneath: undressed.person,
    inFront,
    overhang: blurCoarsely(inFront, SHADOW_CM * pixelsPerCm),
    pixelsPerCm,
  };
}

function buildOcclusionMask(
  wearer: Wearer,
  { person, arms, foreground }: Undressed,
  behind: Behind,
): Mask {
  switch (behind) {
    case 'nothing':
      return blankMask(person);
    case 'person':
      return person;
    case 'head':
      return foreground;
    default:
      return addMasks(foreground, selectArmsFrom(wearer, arms, behind));
  }
}

function selectArmsFrom(wearer: Wearer, arms: Mask, fromShare: number): Mask {
  const { isHandVisible } = wearer.body;
  const along = wearer.figure.arms.along.data;
  const hands = wearer.arms.hands.data;
  const selected = blankMask(arms);
  const pixels = listPixels(arms);
  for (let index = 0; index < pixels.length; index++) {
    const pixel = pixels[index];
    // Beyond the modelled arm, `along` is 0.
    const share = hands[pixel] > 0 ? HANDS : along[pixel] || HANDS;
    if (share < fromShare - 0.03 || !isHandVisible[getArmSide(wearer.stage, pixel)]) continue;
    selected.data[pixel] = arms.data[pixel] * smoothstep(fromShare - 0.03, fromShare, share);
  }
  return selected;
}
