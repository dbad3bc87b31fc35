import { clamp, mix, smoothstep } from '../../geometry';
import { blankMask, buildColourGrid, getChannel, listPixels } from '../../raster';
import { measureCoarseDistance, sampleCoarse, sampleColourGrid } from '../../raster';
import type { CoarseField, ColourGrid, Mask, Picture } from '../../raster';

/** Hair or skin lifted off the old clothes. */
export interface Matted {
  alpha: Mask;
  /** Its own colour, for the edge pixels that are part cloth. */
  colours: ColourGrid;
}

/** Colours this far apart decide an edge as much as its labels do. */
const EVEN_CONTRAST = 45 ** 2;
const DISTANCE_CELL_SIZE = 4;
/** A pixel this far from a border has an unmixed colour. */
const CLEARANCE_PIXELS = 3;

/** Within `reach` of the border between two masks, a pixel's colour says how much of it is `own`. */
export function matteAgainst(photo: Picture, own: Mask, cloth: Mask, reach: number): Matted {
  const width = photo.width | 0;
  const neighbourCounts = countNeighbours(own);
  const pixels = listPixels(neighbourCounts);
  const fromCloth = measureCoarseDistance(cloth, DISTANCE_CELL_SIZE);
  const { colours, clothColours } = estimateColours(photo, own, cloth, pixels, fromCloth, reach);

  const alpha = blankMask(own);
  for (let index = 0; index < pixels.length; index++) {
    const pixel = pixels[index];
    const density = neighbourCounts.data[pixel] / 9;
    let share = smoothstep(0.37, 0.75, density);
    const y = (pixel / width) | 0;
    const x = pixel - y * width;
    const depth = sampleCoarse(fromCloth, x, y);
    if ((own.data[pixel] > 0 || cloth.data[pixel] > 0) && depth < reach) {
      const front = sampleColourGrid(colours, x, y);
      const back = sampleColourGrid(clothColours, x, y);
      let toward = 0;
      let contrast = 1;
      for (let channel = 0; channel < 3; channel++) {
        const gap = getChannel(front, channel) - getChannel(back, channel);
        toward += (photo.data[pixel * 4 + channel] - getChannel(back, channel)) * gap;
        contrast += gap * gap;
      }
      // Shadows on the cloth can pass for skin or hair, so colour may take away more than it adds.
      const minShare = smoothstep(0.4 * reach, reach, depth);
      const byColour = clamp(
        (toward / contrast - 0.3) / 0.4,
        minShare * share,
        Math.min(1, density / 0.43),
      );
      share = mix(share, byColour, contrast / (contrast + EVEN_CONTRAST));
    }
    alpha.data[pixel] = 255 * share + 0.5;
  }
  return { alpha, colours };
}

/** Whether the mask holds the pixel, or one that is `distance` above, below or beside it. */
export function isNearMask({ width, data }: Mask, pixel: number, distance: number): boolean {
  const down = (distance * width) | 0;
  if (pixel < down || pixel + down >= data.length) return data[pixel] > 0;
  return (
    (data[pixel] |
      data[pixel - distance] |
      data[pixel + distance] |
      data[pixel - down] |
      data[pixel + down]) >
    0
  );
}

/** How many of the three-by-three pixels around each one are in the mask. */
function countNeighbours(mask: Mask): Mask {
  const width = mask.width | 0;
  const counts = blankMask(mask);
  const { data } = counts;
  const pixels = listPixels(mask);
  for (let index = 0; index < pixels.length; index++) {
    const last = Math.min(pixels[index] + width, data.length - 2);
    for (let pixel = Math.max(1, pixels[index] - width); pixel <= last; pixel += width) {
      data[pixel - 1]++;
      data[pixel]++;
      data[pixel + 1]++;
    }
  }
  return counts;
}

/** The colours on each side of the border, from pixels far enough from it to be unmixed. */
function estimateColours(
  photo: Picture,
  own: Mask,
  cloth: Mask,
  pixels: Int32Array,
  fromCloth: CoarseField,
  reach: number,
) {
  const [pureOwn, pureCloth] = [blankMask(own), blankMask(own)];
  const width = own.width | 0;
  const offsets = [-width, -1, 1, width].map(step => 2 * CLEARANCE_PIXELS * step);
  for (let index = 0; index < pixels.length; index++) {
    const pixel = pixels[index];
    if (sampleCoarse(fromCloth, pixel % width, (pixel / width) | 0) > 0.4 * reach) {
      pureOwn.data[pixel] = own.data[pixel];
      continue;
    }
    for (const offset of offsets) {
      const isPure =
        cloth.data[pixel + offset] > 0 && !isNearMask(own, pixel + offset, CLEARANCE_PIXELS);
      if (isPure) pureCloth.data[pixel + offset] = 255;
    }
  }
  return {
    colours: buildColourGrid(photo, pureOwn, 1.3 * reach),
    clothColours: buildColourGrid(photo, pureCloth, 1.3 * reach),
  };
}

/** Gives part-covered pixels the colour they would have without the old cloth behind them. */
export function restoreFringe(
  patch: Picture,
  { alpha, colours }: Matted,
  erased: Mask,
  covered: Mask,
): void {
  const width = patch.width | 0;
  const pixels = listPixels(alpha);
  for (let index = 0; index < pixels.length; index++) {
    const pixel = pixels[index];
    if (erased.data[pixel] === 0) continue;
    // Over new cloth the alpha is applied later, when the cloth is laid behind it.
    const strength =
      (Math.max(alpha.data[pixel], covered.data[pixel]) * erased.data[pixel]) / 255 ** 2;
    const colour = sampleColourGrid(colours, pixel % width, (pixel / width) | 0);
    for (let channel = 0, at = pixel * 4; channel < 3; channel++, at++) {
      patch.data[at] = mix(patch.data[at], 0.92 * getChannel(colour, channel), strength);
    }
  }
}
