import { clamp, mix, smoothstep } from '../../geometry';
import { Region } from '../../person/reading';
import { areaOf, blankMask, distanceTo, fillFrom, type Mask, type Picture } from '../../raster';
import { jointCreases } from '../drape/folds';
import { roundness } from '../light';
import type { Wearer } from '../wearer';
import { synthesiseClothTexture } from './clothTexture';
import { modelLegwearOutline } from './legwear';
import type { Plan } from './plan';
import { softMask } from './softMask';

/** A hem that has been taken off shaded the cloth under it for about this far. */
const OLD_SHADOW_CM = 1.5;
/** Mirrored texture repeats visibly over this distance, so synthesised texture takes over. */
const MIRROR_RANGE_CM = { from: 3, to: 9 };

interface Gap {
  erased: Mask;
  fromRemoved: Float32Array;
}

/** A kept garment and the area that it would cover if nothing had hidden it. */
interface KeptGarment {
  region: Region;
  fromY: number;
  toY: number;
  getInset: (x: number, y: number) => number;
}

/** Extends the clothes that stay on across the gap that the removed ones leave. */
export function inpaintKeptClothes(patch: Picture, wearer: Wearer, plan: Plan, gap: Gap): void {
  const { levels, pixelsPerCm } = wearer.body;
  const { inset } = wearer.figure.core;
  const { upper, lower } = plan;
  if (plan.top === 'under' || plan.top === 'tucked') {
    inpaintGarment(patch, wearer, gap, {
      region: Region.upper,
      fromY: levels.chest,
      toY: lower ? lower.cut.top + 7 * pixelsPerCm : levels.waistband,
      getInset: (x, y) => inset.data[y * inset.width + x] + 1,
    });
  }
  if (plan.bottom === 'kept' && upper) {
    inpaintGarment(patch, wearer, gap, {
      region: Region.lower,
      fromY: clamp(upper.hem - 4 * pixelsPerCm, levels.waist, levels.waistband),
      toY: wearer.oldClothes.hem,
      getInset: modelLegwearOutline(wearer),
    });
  }
}

function inpaintGarment(patch: Picture, wearer: Wearer, gap: Gap, garment: KeptGarment): void {
  const { stage, body, arms } = wearer;
  const { photo, regions } = stage;
  const shadow = OLD_SHADOW_CM * body.pixelsPerCm;
  const [known, missing] = [blankMask(regions), blankMask(regions)];

  for (let y = 0; y < regions.height; y++) {
    for (let x = 0, pixel = y * regions.width; x < regions.width; x++, pixel++) {
      if (regions.data[pixel] === Region.background) continue;
      const isVisible = regions.data[pixel] === garment.region && !arms.sleeves.data[pixel];
      if (isVisible && gap.fromRemoved[pixel] > shadow) known.data[pixel] = 255;
      else if (
        y >= garment.fromY &&
        y <= garment.toY &&
        (isVisible || gap.erased.data[pixel] > 0)
      ) {
        const fade = isVisible
          ? 2 - (2 * gap.fromRemoved[pixel]) / shadow
          : gap.erased.data[pixel] / 255;
        missing.data[pixel] = 255 * clamp(Math.min(fade, garment.getInset(x, y) + 0.5), 0, 1);
      }
    }
  }
  if (areaOf(missing) === 0) return;
  const grain = 2.5 * body.pixelsPerCm;
  fillFrom(photo, patch, { known, wanted: missing, along: 'columns', grain });
  paintDistantCloth(patch, wearer, known, missing);
}

function paintDistantCloth(patch: Picture, wearer: Wearer, known: Mask, missing: Mask): void {
  const { stage, body, light } = wearer;
  const { across, along } = wearer.figure.core;
  const distances = distanceTo(known).data;
  const distant = softMask(missing, pixel =>
    smoothstep(MIRROR_RANGE_CM.from, MIRROR_RANGE_CM.to, distances[pixel] / body.pixelsPerCm),
  );
  if (areaOf(distant) === 0) return;
  const texture = synthesiseClothTexture(stage.photo, known, 4 * body.pixelsPerCm);
  if (!texture) return;
  for (let pixel = 0; pixel < distances.length; pixel++) {
    const alpha = distant.data[pixel] / 255;
    if (alpha === 0) continue;
    const gain =
      roundness(light, across.data[pixel], 0.4) +
      2 * jointCreases(across.data[pixel], along.data[pixel], 0);
    for (let channel = 0, index = pixel * 4; channel < 3; channel++, index++) {
      const colour = texture(pixel % patch.width, Math.floor(pixel / patch.width), channel);
      patch.data[index] = mix(patch.data[index], colour * gain, alpha);
    }
  }
}
