import { clamp, smoothstep } from '../../geometry';
import { Region } from '../../person/reading';
import { areaOf, blankMask, distanceTo, type Mask, type Picture } from '../../raster';
import type { Wearer } from '../wearer';
import { fillBackdrop } from './backdrop';
import { paintHiddenShoes } from './hiddenShoes';
import { restoreFringe } from './matting';
import { inpaintKeptClothes } from './mend';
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
  paintSkin(patch, wearer, { flesh: figure.core, bared: newSkin, real, hemY: plan.hemY });
  if (plan.bottom === 'off' && plan.shoes === 'kept') paintHiddenShoes(patch, wearer);
  inpaintKeptClothes(patch, wearer, plan, { erased: shown, fromRemoved });

  const realArms = softMask(arms.edges.alpha, pixel =>
    Number(!(arms.bare.data[pixel] && removed.data[pixel])),
  );
  restoreFringe(patch, { ...arms.edges, alpha: realArms }, erased, covered);
  const newArms = findUncoveredArms(wearer, plan, erased);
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
function findUncoveredArms(wearer: Wearer, plan: Plan, erased: Mask): Mask {
  const { body, figure, arms, head, held } = wearer;
  const uncovered = blankMask(erased);
  if (plan.top !== 'off' && plan.sleeves === 0) return uncovered;
  const from = Math.max(0, plan.sleeves - 0.25);
  const inset = figure.arms.inset.data;
  for (let pixel = 0; pixel < inset.length; pixel++) {
    const coverage = Math.min(1, inset[pixel] * 0.7 + 0.5);
    if (coverage <= 0 || held.data[pixel] > 0 || head.face.data[pixel] > 0) continue;
    const side = arms.sideOf(pixel);
    const along = figure.arms.along.data[pixel];
    const isBehindBack = body.isArmBehindBack[side];
    // Below the cuff, a hole is a tattoo that was read as cloth, unless the trunk hides the arm there.
    const isBelowCuff = along > arms.sleeveEnd[side] && !isBehindBack;
    if (
      isBelowCuff &&
      (arms.bare.data[pixel] > 0 || inset[pixel] < 1.5 || figure.core.inset.data[pixel] > 0)
    )
      continue;
    // Near the cuff the photo may show real skin, so only erased pixels are repainted there.
    const isUnderOldSleeve = isBehindBack || along < body.sleeveEnd[side];
    const repainted = isUnderOldSleeve ? 255 - head.hair.alpha.data[pixel] : 0;
    const occlusion =
      isBehindBack && along > 0.5 ? clamp(figure.core.inset.data[pixel] + 1.5, 0, 1) : 0;
    uncovered.data[pixel] =
      Math.max(erased.data[pixel], repainted) *
      smoothstep(from, from + 0.1, along) *
      coverage *
      (1 - occlusion);
  }
  return uncovered;
}
