import { smoothstep } from '../../geometry';
import { Region } from '../../person/reading';
import { blankMask, type Mask } from '../../raster';
import type { Undressed } from '../undress/undress';
import type { Wearer } from '../wearer';

/** What of the person hides a panel: head, hair, a bag in the hand, and the arms from a share on. */
export function inFrontOf(wearer: Wearer, { arms, overhang }: Undressed, armsFrom: number): Mask {
  const { stage, head, held, figure } = wearer;
  const { inFront, sideOf } = wearer.arms;
  const front = blankMask(arms);
  const chin = Math.round(wearer.body.levels.chin) * front.width;
  for (let pixel = 0; pixel < front.data.length; pixel++) {
    const hat = pixel < chin && stage.regions.data[pixel] === Region.hat ? 255 : 0;
    let hides = Math.max(
      head.face.data[pixel],
      head.hair.alpha.data[pixel],
      held.data[pixel],
      overhang.data[pixel],
      hat,
    );
    if (arms.data[pixel] > 0 && inFront[sideOf(pixel)]) {
      // Hands lie beyond the modelled arm, where its share is nought.
      const along = figure.arms.along.data[pixel] || 1.1;
      hides = Math.max(hides, arms.data[pixel] * smoothstep(armsFrom - 0.03, armsFrom, along));
    }
    front.data[pixel] = hides;
  }
  return front;
}
