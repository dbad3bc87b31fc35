import { Refusal } from '@hemline/domain';
import { mean } from 'd3-array';
import type { GarmentReading } from '../garment/reading';
import { evenSteps, mix } from '../geometry';
import { areaOf, cropMask, findOccupiedBox, valueAt, type Mask } from '../raster';
import type { Body } from './body/body';
import type { Draped } from './drape/draped';
import type { Canvas } from './paint/canvas';
import { measureStrainedShare } from './strain';

/** Beyond this, the garment was misread, or its chart is for something else. */
const MOST_STRAINED = 0.45;
/** Skirts lie flat in their photos, and trouser legs are often folded, so those tolerate more. */
const MAX_STRETCH_RATIO = { torso: 2.1, skirt: 2.4, trousers: 3, solid: Infinity };
const MIN_COVER = { closed: 0.7, open: 0.4 };
const LEAST_VISIBLE_CM2 = 4;

/** Refuses a garment that is pulled out of shape, or that leaves holes where it should cover. */
export function checkDrape(
  { cut, hem, panels }: Draped,
  { parts, shape, category }: GarmentReading,
  { levels, flanks }: Body,
  covered: Mask,
): void {
  if (measureStrainedShare(panels, parts, MAX_STRETCH_RATIO[shape.kind]) > MOST_STRAINED) {
    throw new Refusal(
      'render_distorted',
      'The garment came out stretched. Check its category, its outline points and its size chart.',
    );
  }
  const [from, to] = [Math.max(cut.top, levels.chest), Math.min(hem, levels.crotch)];
  const cover = evenSteps(0.2, 0.7, 8).flatMap(down => {
    const y = mix(from, to, down);
    return [0.12, 0.2, 0.28, 0.72, 0.8, 0.88].map(
      across => valueAt(covered, mix(flanks.left(y), flanks.right(y), across), y) / 255,
    );
  });
  if (
    to > from &&
    (mean(cover) ?? 0) < (category === 'jacket' ? MIN_COVER.open : MIN_COVER.closed)
  ) {
    throw new Refusal(
      'render_uncovered',
      'Part of the garment is missing from its cut-out. Photograph it flat, on a plain surface of another colour.',
    );
  }
}

export function checkChanged({ cloth, zoom }: Canvas, { pixelsPerCm }: Body): void {
  if (
    areaOf(cropMask(cloth, findOccupiedBox(cloth))) <
    LEAST_VISIBLE_CM2 * (pixelsPerCm * zoom) ** 2
  ) {
    throw new Refusal(
      'render_unchanged',
      'The garment would not show on this photo. Retake it facing the camera, with your arms a little out.',
    );
  }
}
