import { max } from 'd3-array';
import { areaOf, blankMask, distanceTo, INSIDE, islandsOf, maskWhere } from '../../raster';
import { resizeMask, toPicture, toSharp, type Mask, type Picture } from '../../raster';
import { fitColourModel, scoreColours } from './palette';

const GRID_SIDE = 200;
/** The core is deeper inside the mask than this fraction of the greatest depth. */
const MIN_CORE_DEPTH = 0.4;
const SCORE_RADIUS = 2;
const MIN_CLOTH_SCORE = -1;
/** As fractions of the mask's area. Less is an edge effect, and more is part of the garment. */
const [MIN_TRIMMED, MAX_TRIMMED] = [0.05, 0.4];

/**
 * U²-Net can be certain that a patch of rug is cloth. Returns `mask` without the regions whose colours
 * are commoner outside it than in its core, or null if that changes too little or too much. A contrasting
 * cuff is trimmed too, so the result is only a candidate.
 */
export async function trimByColour(picture: Picture, mask: Mask): Promise<Mask | null> {
  const grid = await toPicture(
    toSharp(picture).resize(GRID_SIDE, GRID_SIDE, { fit: 'inside', kernel: 'nearest' }),
  );
  const gridMask = await resizeMask(mask, grid);
  const isInside = (cell: number) => gridMask.data[cell] >= INSIDE;
  const { width, height } = grid;
  const depth = distanceTo(gridMask, 'outside').data.map((toOutside, cell) => {
    const [x, y] = [cell % width, Math.floor(cell / width)];
    return Math.min(toOutside, x, y, width - x, height - y);
  });
  const coreDepth = MIN_CORE_DEPTH * (max(depth) ?? 0);
  const core = maskWhere(grid, cell => depth[cell] > coreDepth);
  const outside = maskWhere(grid, cell => !isInside(cell));
  const scores = scoreColours(fitColourModel(grid, core, outside), grid, SCORE_RADIUS).data;

  const isCloth = (cell: number) =>
    core.data[cell] > 0 || (isInside(cell) && scores[cell] > MIN_CLOTH_SCORE);
  const trimmed = blankMask(grid);
  for (const cell of islandsOf(maskWhere(grid, isCloth)).at(0) ?? []) trimmed.data[cell] = 255;
  const trimmedFraction = 1 - areaOf(trimmed) / areaOf(gridMask);
  return trimmedFraction > MIN_TRIMMED && trimmedFraction < MAX_TRIMMED
    ? resizeMask(trimmed, picture)
    : null;
}
