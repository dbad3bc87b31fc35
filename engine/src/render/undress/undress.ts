import { clamp, smoothstep } from '../../geometry';
import { Region } from '../../person/reading';
import { areaOf, blankMask, distanceTo, type Mask, type Picture } from '../../raster';
import type { Wearer } from '../wearer';
import { fillBackdrop } from './backdrop';
import { restoreFringe } from './matting';
import { mendClothes } from './mend';
import type { Plan } from './plan';
import { markRemoved } from './removal';
import { paintSkin } from './skin';
import { softMask } from './softMask';

/** The person with the old clothes out of the way, in the stage's pixels. */
export interface Undressed {
  /** Transparent wherever the photo stands. */
  patch: Picture;
  /** What is left of the person, new skin included. */
  person: Mask;
  /** Their arms, real and new, with any sleeves that stay on. */
  arms: Mask;
  /** An old top that hangs over the new bottoms. */
  overhang: Mask;
}

/** The background beside a garment takes its colour for about this far. */
const HALO_CM = 1.3;
const FRINGE_PIXELS = 2;

/** `covered` is where new cloth will lie. */
export function undress(wearer: Wearer, plan: Plan, covered: Mask): Undressed {
  const { stage, body, figure, head, arms } = wearer;
  const { photo, regions, matte } = stage;
  const removed = markRemoved(wearer, plan);
  const fromRemoved = distanceTo(removed).data;
  const halo = Math.max(3, HALO_CM * body.pixelsPerCm);
  const erased = blankMask(regions);
  for (let pixel = 0; pixel < fromRemoved.length; pixel++) {
    if (fromRemoved[pixel] >= halo || head.face.data[pixel] > 0) continue;
    const reach = regions.data[pixel] === Region.background ? halo : FRINGE_PIXELS;
    erased.data[pixel] = 255 * clamp(reach - fromRemoved[pixel], 0, 1);
  }

  const patch = { ...photo, data: photo.data.slice() };
  fillBackdrop(patch, wearer, erased, halo);

  const core = figure.core.inset.data;
  const newSkin = softMask(erased, pixel => core[pixel] * 0.7 + 0.5);
  const real = softMask(matte, pixel =>
    Number(regions.data[pixel] === Region.skin && !arms.bare.data[pixel] && !head.face.data[pixel]),
  );
  paintSkin(patch, wearer, { flesh: figure.core, bared: newSkin, real });
  mendClothes(patch, wearer, plan, { erased, fromRemoved });

  const stays = softMask(arms.edges.alpha, pixel =>
    Number(!(arms.bare.data[pixel] && removed.data[pixel])),
  );
  restoreFringe(patch, { ...arms.edges, alpha: stays }, erased, covered);
  const newArms = uncoveredArms(wearer, plan, erased);
  if (areaOf(newArms) > 0)
    paintSkin(patch, wearer, { flesh: figure.arms, bared: newArms, real: arms.bare });
  if (plan.hat === 'kept') restoreFringe(patch, head.hair, erased, covered);

  const [person, allArms] = [blankMask(regions), blankMask(regions)];
  const [before, after] = [photo, patch].map(({ data }) => new Uint32Array(data.buffer));
  for (let pixel = 0; pixel < before.length; pixel++) {
    if (before[pixel] === after[pixel] && !erased.data[pixel]) patch.data[pixel * 4 + 3] = 0;
    const untouched = Math.min(matte.data[pixel], 255 - erased.data[pixel]);
    const sleeve = arms.sleeves.data[pixel] && untouched;
    allArms.data[pixel] = Math.min(255, stays.data[pixel] + sleeve + newArms.data[pixel]);
    person.data[pixel] = Math.min(255, untouched + newSkin.data[pixel] + allArms.data[pixel]);
  }
  const hangsOver = plan.top === 'kept' && plan.lower !== undefined;
  const overhang = hangsOver
    ? softMask(matte, pixel =>
        regions.data[pixel] === Region.upper ? 1 - erased.data[pixel] / 255 : 0,
      )
    : blankMask(matte);
  return { patch, person, arms: allArms, overhang };
}

/** The stretch of each arm that the old sleeve hid and the new one does not. */
function uncoveredArms({ figure, arms }: Wearer, plan: Plan, erased: Mask): Mask {
  const sleevesOff = plan.top === 'off' || plan.sleeves > 0;
  const from = Math.max(0, plan.sleeves - 0.25);
  return softMask(erased, pixel => {
    const along = figure.arms.along.data[pixel];
    if (!sleevesOff || along > arms.sleeveEnd[arms.sideOf(pixel)]) return 0;
    return (
      smoothstep(from, from + 0.1, along) * Math.min(1, figure.arms.inset.data[pixel] * 0.7 + 0.5)
    );
  });
}
