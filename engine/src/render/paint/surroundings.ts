import { smoothstep } from '../../geometry';
import { blankMask, blur, type Mask } from '../../raster';
import { HANDS, type Behind } from '../mesh';
import { softMask } from '../undress/softMask';
import type { Undressed } from '../undress/undress';
import type { Wearer } from '../wearer';
import { SHADOW_CM, type Surroundings } from './composite';

export function surroundingsOf(wearer: Wearer, undressed: Undressed, behind: Behind): Surroundings {
  const { pixelsPerCm } = wearer.body;
  const inFront =
    behind === 'person' ? undressed.person : buildOcclusionMask(wearer, undressed, behind);
  return {
    beneath: undressed.person,
    inFront,
    overhang: blur(inFront, SHADOW_CM * pixelsPerCm),
    pixelsPerCm,
  };
}

/** The head with its hair, a bag in the hand, an old top that hangs over, and the arms if `behind` says so. */
function buildOcclusionMask(wearer: Wearer, { arms, overhang }: Undressed, behind: Behind): Mask {
  const { body, head, held, figure } = wearer;
  if (behind === 'nothing') return blankMask(arms);
  const occlusion = softMask(arms, pixel => {
    if (typeof behind !== 'number' || !body.isHandVisible[wearer.arms.sideOf(pixel)]) return 0;
    // Hands lie beyond the modelled arm, where `along` is 0.
    return smoothstep(behind - 0.03, behind, figure.arms.along.data[pixel] || HANDS);
  });
  for (const { data } of [head.face, head.hair.alpha, held, overhang]) {
    for (let pixel = 0; pixel < data.length; pixel++) {
      if (data[pixel] > occlusion.data[pixel]) occlusion.data[pixel] = data[pixel];
    }
  }
  return occlusion;
}
