import { range } from 'd3-array';
import { middleOf, spanOf } from '../../geometry';
import type { Mask } from '../../raster';
import type { ClothShape } from '../parts/vocabulary';
import { Part } from '../reading';

/** Whether a real opening can lie at a point: a neck, an armhole or an open front. */
function mayBeOpening(shape: ClothShape, x: number, y: number): boolean {
  if (shape.kind !== 'torso') return false;
  const chest = middleOf(shape.armpit);
  return Math.abs(x - chest.x) < 0.25 * spanOf(shape.armpit) || (!shape.cuffs && y < chest.y);
}

/** The empty runs of `line` that have the same part at both ends, including those two end pixels. */
function findGaps({ data }: Mask, line: number[]): number[][] {
  const gaps: number[][] = [];
  let previous = 0;
  for (let index = 0; index < line.length; index++) {
    const part = data[line[index]];
    if (part === Part.none) continue;
    if (index > previous + 1 && part === data[line[previous]])
      gaps.push(line.slice(previous, index + 1));
    previous = index;
  }
  return gaps;
}

/**
 * Fills, in place, each vertical or horizontal gap of at most `maxLength` pixels that has the same part at
 * both ends. Such a gap is a patch of cloth that matched the backdrop, or a fold in a hem.
 */
export function fillNotches(alpha: Mask, parts: Mask, shape: ClothShape, maxLength: number): void {
  const { width, height, data } = parts;
  const columns = range(width).map(x => range(x, width * height, width));
  const rows = range(height).map(y => range(y * width, (y + 1) * width));
  for (const line of [...columns, ...rows]) {
    for (const gap of findGaps(parts, line)) {
      const isOpening = gap.some(pixel => mayBeOpening(shape, pixel % width, pixel / width));
      if (gap.length > maxLength || isOpening) continue;
      for (const pixel of gap) {
        data[pixel] = data[gap[0]];
        alpha.data[pixel] = 255;
      }
    }
  }
}
