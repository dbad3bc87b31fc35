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
import { softMask, sumOf } from './softMask';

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
  const halo = Math.max(3, HALO_CM * body.pixelsPerCm);
  const removed = markRemoved(wearer, plan);
  const fromRemoved = distanceTo(removed, 'inside', 2 * halo).data;
  const erased = withFringe(wearer, fromRemoved, halo);
  const shown = notDeepUnder(covered, erased);

  const patch = { ...photo, data: photo.data.slice() };
  fillBackdrop(patch, wearer, shown, halo);
  const core = figure.core.inset.data;
  const newSkin = softMask(shown, pixel => core[pixel] * 0.7 + 0.5);
  const real = softMask(matte, pixel =>
    Number(regions.data[pixel] === Region.skin && !arms.bare.data[pixel] && !head.face.data[pixel]),
  );
  paintSkin(patch, wearer, { flesh: figure.core, bared: newSkin, real });
  mendClothes(patch, wearer, plan, { erased: shown, fromRemoved });

  const realArms = softMask(arms.edges.alpha, pixel =>
    Number(!(arms.bare.data[pixel] && removed.data[pixel])),
  );
  restoreFringe(patch, { ...arms.edges, alpha: realArms }, erased, covered);
  const newArms = uncoveredArms(wearer, plan, erased);
  if (areaOf(newArms) > 0)
    paintSkin(patch, wearer, { flesh: figure.arms, bared: newArms, real: arms.bare });
  if (plan.hat === 'kept') restoreFringe(patch, head.hair, erased, covered);
  clearUnchanged(patch, photo, shown);

  const untouched = softMask(matte, pixel => 1 - erased.data[pixel] / 255);
  const keptSleeves = softMask(arms.sleeves, pixel => untouched.data[pixel] / 255);
  const allArms = sumOf(realArms, newArms, keptSleeves);
  const hangsOver = plan.top === 'kept' && plan.lower !== undefined;
  return {
    patch,
    person: sumOf(untouched, newSkin, allArms),
    arms: allArms,
    overhang: hangsOver
      ? softMask(untouched, pixel => Number(regions.data[pixel] === Region.upper))
      : blankMask(matte),
  };
}

/** What was removed, and the pixels round it that took some of its colour. */
function withFringe(
  { stage: { regions, matte }, head }: Wearer,
  fromRemoved: Float32Array,
  halo: number,
): Mask {
  const erased = blankMask(regions);
  for (let pixel = 0; pixel < fromRemoved.length; pixel++) {
    if (fromRemoved[pixel] >= halo || head.face.data[pixel] > 0) continue;
    const reach = matte.data[pixel] === 0 ? halo : FRINGE_PIXELS;
    erased.data[pixel] = 255 * clamp(reach - fromRemoved[pixel], 0, 1);
  }
  return erased;
}

/** Nothing well inside the new cloth needs painting. */
function notDeepUnder({ width, data }: Mask, mask: Mask): Mask {
  const [across, down] = [3, 3 * width];
  return softMask(mask, at =>
    Number(
      (data[at] & data[at - across] & data[at + across] & data[at - down] & data[at + down]) < 255,
    ),
  );
}

function clearUnchanged(patch: Picture, photo: Picture, except: Mask): void {
  const [before, after] = [photo, patch].map(({ data }) => new Int32Array(data.buffer));
  for (let pixel = 0; pixel < before.length; pixel++) {
    if (before[pixel] === after[pixel] && except.data[pixel] === 0) after[pixel] = 0;
  }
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
