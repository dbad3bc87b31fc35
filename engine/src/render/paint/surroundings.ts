import { smoothstep } from '../../geometry';
import { Region } from '../../person/reading';
import { blankMask, blur, type Mask } from '../../raster';
import { HANDS, type Behind } from '../mesh';
import type { Undressed } from '../undress/undress';
import type { Wearer } from '../wearer';
import { SHADOW_CM, type Surroundings } from './composite';

export function surroundingsOf(wearer: Wearer, undressed: Undressed, behind: Behind): Surroundings {
  const { pixelsPerCm } = wearer.body;
  const inFront = behind === 'person' ? undressed.person : inFrontOf(wearer, undressed, behind);
  return {
    beneath: undressed.person,
    inFront,
    overhang: blur(inFront, SHADOW_CM * pixelsPerCm),
    pixelsPerCm,
  };
}

/** With the head go its hair and hat, a bag in the hand and an old top that hangs over. */
function inFrontOf(wearer: Wearer, { arms, overhang }: Undressed, behind: Behind): Mask {
  const { stage, body, head, held, figure } = wearer;
  const { sideOf } = wearer.arms;
  const front = blankMask(arms);
  if (behind === 'nothing') return front;
  const chin = Math.round(body.levels.chin) * front.width;
  for (let pixel = 0; pixel < front.data.length; pixel++) {
    const hat = pixel < chin && stage.regions.data[pixel] === Region.hat ? 255 : 0;
    let hides = Math.max(
      head.face.data[pixel],
      head.hair.alpha.data[pixel],
      held.data[pixel],
      overhang.data[pixel],
      hat,
    );
    if (arms.data[pixel] > 0 && typeof behind === 'number' && body.isHandVisible[sideOf(pixel)]) {
      // Hands lie beyond the modelled arm, where its share is nought.
      const along = figure.arms.along.data[pixel] || HANDS;
      hides = Math.max(hides, arms.data[pixel] * smoothstep(behind - 0.03, behind, along));
    }
    front.data[pixel] = hides;
  }
  return front;
}
