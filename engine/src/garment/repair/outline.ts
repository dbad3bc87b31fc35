// A mask cut from a patterned backdrop has spurs and notches. Cloth has smooth edges between its
// corners, so the outline is median filtered there.
import { mix, smoothstep } from '../../geometry';
import { blankMask, blur, distanceTo, fieldOf, INSIDE, maskWhere } from '../../raster';
import type { Field, Mask } from '../../raster';
import { landmarksOf, type ClothShape } from '../parts/vocabulary';
import { Part } from '../reading';

/** Filter radii, as fractions of the square root of the garment's area. */
const FINE_RADIUS = 0.012;
const COARSE_RADIUS = 0.06;
/** A blurred part above this level is near enough to border a gap. */
const NEAR_LEVEL = 12;

/** Marks the cells near two different parts, where a narrow gap is real, as between two legs. */
function findPartGaps(parts: Mask, radius: number): Mask {
  const blurred = [Part.body, Part.leftLimb, Part.rightLimb].map(part => {
    const mask = maskWhere(parts, cell => parts.data[cell] === part);
    return blur(mask, radius).data;
  });
  const isBetweenParts = (cell: number) =>
    blurred.filter(data => data[cell] > NEAR_LEVEL).length > 1;
  return maskWhere(parts, cell => parts.data[cell] === Part.none && isBetweenParts(cell));
}

/** 1 where the coarse filter applies, and 0 at key points, in gaps between parts and on straps. */
function computeCoarseWeights(parts: Mask, shape: ClothShape, radius: number): Field {
  const { width, height } = parts;
  const keyPoints = blankMask(parts);
  for (const { x, y } of Object.values(landmarksOf(shape))) {
    keyPoints.data[
      Math.min(height - 1, Math.round(y)) * width + Math.min(width - 1, Math.round(x))
    ] = 255;
  }
  const toKeyPoint = distanceTo(keyPoints).data;
  const toGap = distanceTo(findPartGaps(parts, radius)).data;
  const hasStraps = shape.kind === 'torso' && !shape.cuffs;
  const strapsEnd = hasStraps ? Math.max(shape.armpit.left.y, shape.armpit.right.y) : 0;
  return fieldOf(parts, cell =>
    cell < strapsEnd * width
      ? 0
      : smoothstep(0.5 * radius, 1.3 * radius, toKeyPoint[cell]) * smoothstep(1, 4, toGap[cell]),
  );
}

/**
 * A soft mask whose `INSIDE` level is the smoothed outline. `alpha`, `parts` and `shape` share one grid,
 * and `garmentSize` is the square root of the garment's area on it.
 */
export function smoothOutline(
  alpha: Mask,
  parts: Mask,
  shape: ClothShape,
  garmentSize: number,
): Mask {
  const coarseRadius = COARSE_RADIUS * garmentSize;
  const coarse = blur(alpha, coarseRadius).data;
  const weights = computeCoarseWeights(parts, shape, coarseRadius).data;
  const blended = fieldOf(alpha, cell =>
    mix(alpha.data[cell], 255 * smoothstep(INSIDE - 30, INSIDE + 30, coarse[cell]), weights[cell]),
  );
  return { ...alpha, data: Uint8Array.from(blur(blended, FINE_RADIUS * garmentSize).data) };
}
