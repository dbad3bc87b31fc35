import { clamp, smoothstep } from '../../geometry';
import { Region } from '../../person/reading';
import { areaOf, blankMask, distanceTo, fillFrom, maskWhere } from '../../raster';
import type { Mask, Picture, Size } from '../../raster';
import type { Wearer } from '../wearer';
import type { Plan } from './plan';
import { markRemoved } from './removal';
import { paintSkin } from './skin';

/** The person with the old clothes out of the way, in the stage's pixels. */
export interface Undressed {
  /** Transparent wherever the photo stands. */
  patch: Picture;
  /** What is left of the person, new skin included. */
  person: Mask;
  /** Their arms, real and new, with any sleeves that stay on. */
  arms: Mask;
}

/** The background beside a garment takes its colour for about this far. */
const HALO_CM = 0.8;

/** `covered` is where new cloth will lie, so that nothing deep under it need be painted. */
export function undress(wearer: Wearer, plan: Plan, covered: Mask): Undressed {
  const { stage, body, figure, head } = wearer;
  const { photo, regions } = stage;
  const { pixelsPerCm } = body;
  const { bare, sleeves } = wearer.arms;
  const removed = markRemoved(wearer, plan, covered);
  const fromRemoved = distanceTo(removed).data;
  const halo = Math.max(3, HALO_CM * pixelsPerCm);
  const erased = softMask(regions, pixel => {
    const reach = regions.data[pixel] === Region.background ? halo : 1.7;
    return head.face.data[pixel] > 0 ? 0 : reach - fromRemoved[pixel];
  });
  const patch = { ...photo, data: photo.data.slice() };
  const under = distanceTo(covered, 'outside').data;
  const shown = softMask(regions, pixel => (under[pixel] > 4 ? 0 : erased.data[pixel] / 255));

  fillBackground(patch, wearer, shown, halo);

  const core = figure.core.inset.data;
  paintSkin(patch, wearer, {
    flesh: figure.core,
    bared: softMask(regions, pixel => Math.min(shown.data[pixel] / 255, core[pixel] * 0.7 + 0.5)),
    real: maskWhere(
      regions,
      pixel => regions.data[pixel] === Region.skin && !bare.data[pixel] && !head.face.data[pixel],
    ),
  });
  const mended = mendClothes(patch, wearer, plan, shown, fromRemoved);

  const oldSleeves = maskWhere(
    regions,
    pixel => sleeves.data[pixel] > 0 && removed.data[pixel] > 0,
  );
  const fromSleeves = distanceTo(oldSleeves).data;
  const newArms = softMask(regions, pixel => {
    if (fromSleeves[pixel] > halo) return 0;
    const along = figure.arms.along.data[pixel];
    const begun = smoothstep(0, 0.1, along - Math.max(0, plan.sleeves - 0.25));
    return begun * Math.min(erased.data[pixel] / 255, figure.arms.inset.data[pixel] * 0.7 + 0.5);
  });
  paintSkin(patch, wearer, { flesh: figure.arms, bared: newArms, real: bare });
  restoreHair(patch, wearer, erased, covered);

  for (let at = 0; at < patch.data.length; at += 4) {
    const same = [0, 1, 2].every(channel => patch.data[at + channel] === photo.data[at + channel]);
    patch.data[at + 3] = same && !shown.data[at / 4] ? 0 : 255;
  }
  const stays = (pixel: number) => 1 - erased.data[pixel] / 255;
  return {
    patch,
    person: softMask(regions, pixel =>
      Math.max(
        (stays(pixel) * stage.matte.data[pixel]) / 255,
        Math.min(1 - stays(pixel), core[pixel]),
        newArms.data[pixel] / 255,
        mended.data[pixel] / 255,
      ),
    ),
    arms: softMask(
      regions,
      pixel =>
        (bare.data[pixel] || sleeves.data[pixel] ? stays(pixel) : 0) + newArms.data[pixel] / 255,
    ),
  };
}

function softMask(size: Size, shareAt: (pixel: number) => number): Mask {
  const mask = blankMask(size);
  for (let pixel = 0; pixel < mask.data.length; pixel++) {
    mask.data[pixel] = 255 * clamp(shareAt(pixel), 0, 1);
  }
  return mask;
}

/** Behind the old clothes there is the wall, or long hair where that is nearer. */
function fillBackground(patch: Picture, { stage, body }: Wearer, shown: Mask, halo: number): void {
  const { photo, regions, matte } = stage;
  const grain = 1.6 * body.pixelsPerCm;
  const fromPerson = distanceTo(matte).data;
  const known = maskWhere(regions, pixel => fromPerson[pixel] >= halo);
  fillFrom(photo, patch, { known, wanted: shown, along: 'rows', grain });

  const hair = maskWhere(
    regions,
    pixel => regions.data[pixel] === Region.hair && !shown.data[pixel],
  );
  const [fromHair, fromWall] = [distanceTo(hair).data, distanceTo(matte, 'outside').data];
  const wanted = softMask(regions, pixel =>
    fromHair[pixel] > 4 * body.pixelsPerCm
      ? 0
      : Math.min(shown.data[pixel] / 255, (fromWall[pixel] - 1.5 * fromHair[pixel]) / 3),
  );
  fillFrom(photo, patch, { known: hair, wanted, along: 'columns', grain });
}

/** Carries the clothes that stay on across the gap that those taken off have left. */
function mendClothes(
  patch: Picture,
  wearer: Wearer,
  plan: Plan,
  shown: Mask,
  fromRemoved: Float32Array,
): Mask {
  const { stage, body, figure, oldClothes, arms } = wearer;
  const { photo, regions } = stage;
  const { levels, pixelsPerCm } = body;
  const mended = blankMask(regions);
  const mend = (region: Region, from: number, to: number) => {
    const known = maskWhere(
      regions,
      pixel =>
        regions.data[pixel] === region &&
        !arms.sleeves.data[pixel] &&
        fromRemoved[pixel] > 1.2 * pixelsPerCm,
    );
    const lefts = Float32Array.from({ length: regions.height }, (_, y) => oldClothes.hips.left(y));
    const rights = Float32Array.from({ length: regions.height }, (_, y) =>
      oldClothes.hips.right(y),
    );
    const wanted = softMask(regions, pixel => {
      const [x, y] = [pixel % regions.width, Math.floor(pixel / regions.width)];
      if (y < from || y > to) return 0;
      const within = Math.max(figure.core.inset.data[pixel], Math.min(x - lefts[y], rights[y] - x));
      const shadowed =
        regions.data[pixel] === region && !known.data[pixel] && !arms.sleeves.data[pixel];
      return Math.min(shadowed ? 1 : shown.data[pixel] / 255, within + 1.5);
    });
    if (areaOf(wanted) > 0)
      fillFrom(photo, patch, { known, wanted, along: 'columns', grain: 2.5 * pixelsPerCm });
    wanted.data.forEach((share, pixel) => (mended.data[pixel] ||= share));
  };
  const waist = plan.lower ? plan.lower.cut.top + 3 * pixelsPerCm : levels.waistband;
  if (plan.top === 'under' || plan.top === 'tucked') mend(Region.upper, levels.armpit, waist);
  if (plan.bottom === 'kept' && plan.upper)
    mend(
      Region.lower,
      Math.min(levels.waistband, Math.max(levels.waist, plan.upper.hem - 4 * pixelsPerCm)),
      oldClothes.hem,
    );
  return mended;
}

/** Strands that lay over the old top keep their place, without its colour between them. */
function restoreHair(patch: Picture, { head, body }: Wearer, erased: Mask, covered: Mask): void {
  const first = Math.max(0, Math.round(body.pose.nose.y)) * patch.width;
  for (let pixel = first; pixel < erased.data.length; pixel++) {
    const share = head.hair.data[pixel] / 255;
    if (share === 0 || (share === 1 && erased.data[pixel] === 0)) continue;
    const alpha = Math.max(
      (covered.data[pixel] / 255) * (share > 0.9 ? 0.3 : 1),
      (share * erased.data[pixel]) / 255,
    );
    for (let channel = 0, at = pixel * 4; channel < 3; channel++, at++) {
      const hair = head.hairColour(pixel % patch.width, Math.floor(pixel / patch.width), channel);
      patch.data[at] += (hair - patch.data[at]) * alpha;
    }
  }
}
