import { isSubtypeOf } from '@hemline/domain';
import { mean } from 'd3-array';
import { middleOf, mix } from '../../geometry';
import { addMasks, areaOf, blur, dilate, islandsOf, maskWhere, type Mask } from '../../raster';
import { growToEdges, UNDECIDED } from '../cutout/grow';
import { compareWithSurround, createCellMask, type LabelGrid } from './labelGrid';
import { findLining } from './lining';
import { carveOpening, type Opening } from './opening';
import { Label } from './vocabulary';

/** Probabilities of the inside: for a cell to join a patch, and for the patch as a whole. */
const INSIDE_PROBABILITY = { cell: 0.4, plausible: 0.62, certain: 0.75 };
/** As a fraction of the garment's area. */
const MIN_PATCH_AREA = 0.002;
/** The colour gap to the surrounding cloth, relative to the brightness of the two. */
const MIN_LINING_CONTRAST = 0.1;
/** In grid cells. */
const EDGE_SEARCH_RADIUS = 5;

/** The patches of lining in an open front, and of a back that hangs below the front's hem. */
function findInsidePatches(grid: LabelGrid, opening: Opening): Int32Array[] {
  const { chances, cover, shape } = grid;
  const inside = chances[Label.innerBack].data;
  const getRow = (cell: number) => cell / cover.width;
  const hemY = shape.kind === 'trousers' ? Infinity : middleOf(shape.hem).y;
  const isInOpening = (cell: number) =>
    getRow(cell) < opening.y + 3 &&
    cell % cover.width > opening.left &&
    cell % cover.width < opening.right;
  const isLowOnFront = (cell: number) =>
    shape.kind === 'torso' && getRow(cell) > mix(opening.y, hemY, 0.35);
  const minArea = MIN_PATCH_AREA * areaOf(cover);

  const isInside = (patch: Int32Array) => {
    if (patch.length < minArea) return false;
    if (patch.some(isInOpening) && !patch.some(isLowOnFront)) return false;
    const cells = patch.filter(cell => !isInOpening(cell));
    const probability = mean(cells, cell => inside[cell]) ?? 0;
    const isBelowHem = (mean(cells, getRow) ?? 0) > hemY;
    const isDistinct = compareWithSurround(grid, cells).contrast > MIN_LINING_CONTRAST;
    if (probability > INSIDE_PROBABILITY.certain) return isBelowHem || isDistinct;
    return probability > INSIDE_PROBABILITY.plausible && isBelowHem && isDistinct;
  };
  const candidates = maskWhere(
    cover,
    cell => cover.data[cell] > 0 && inside[cell] > INSIDE_PROBABILITY.cell,
  );
  return islandsOf(candidates).filter(isInside);
}

/** Moves the border of `patches` to the nearest change of colour. */
function snapToColours({ chances, colours }: LabelGrid, patches: Mask): Mask {
  const inside = chances[Label.innerBack].data;
  if (!patches.data.includes(255)) return patches;
  const seeds = dilate(patches, EDGE_SEARCH_RADIUS);
  for (let cell = 0; cell < seeds.data.length; cell++) {
    const isCore = patches.data[cell] && inside[cell] > INSIDE_PROBABILITY.plausible;
    if (seeds.data[cell] && !isCore) seeds.data[cell] = UNDECIDED;
  }
  growToEdges(colours, seeds, patches);
  return seeds;
}

/**
 * Redraws the neck or waist as one curve. Elsewhere a band of another colour looks much like the back
 * showing, and a placket like an open front, so a patch stays only where its colour and position agree.
 */
export function tidyInside(grid: LabelGrid, opening: Opening): void {
  const { chances, shape, subtype } = grid;
  const [inside, body] = [chances[Label.innerBack].data, chances[Label.body].data];
  const cells = findInsidePatches(grid, opening).flatMap(patch => [...patch]);
  const lining =
    isSubtypeOf('jacket', subtype) && shape.kind === 'torso'
      ? findLining(grid, shape, opening)
      : [];
  const kept = addMasks(
    snapToColours(grid, createCellMask(grid, cells)),
    createCellMask(grid, lining),
  );
  blur(kept, 3).data.forEach((share, cell) => {
    const both = inside[cell] + body[cell];
    inside[cell] = (both * share) / 255;
    body[cell] = both - inside[cell];
  });
  carveOpening(chances, opening);
}
