import { mean } from 'd3-array';
import { middleOf, SIDES, spanOf } from '../../geometry';
import { dilate, INSIDE, islandsOf, maskWhere } from '../../raster';
import { likeliestLabels, ruleOut } from './chances';
import { extendHanger } from './hanger';
import { tidyInside } from './inside';
import type { LabelGrid } from './labelGrid';
import { fitOpening, type Opening } from './opening';
import { clearBetweenLegs, divideAtArmholes, divideAtCrotch } from './seams';
import { Label } from './vocabulary';

function patchesOf({ chances, cover }: LabelGrid, label: Label): Int32Array[] {
  const { data } = likeliestLabels(chances);
  return islandsOf(maskWhere(cover, cell => data[cell] === label && cover.data[cell] > 0));
}

function keepOnly(
  grid: LabelGrid,
  label: Label,
  isReal: (patch: Int32Array, sureness: number, rank: number) => boolean,
): void {
  const { data } = grid.chances[label];
  patchesOf(grid, label).forEach((patch, rank) => {
    if (!isReal(patch, mean(patch, cell => data[cell]) ?? 0, rank))
      ruleOut(grid.chances, label, patch);
  });
}

/** The network doubts every edge a little. Only thick patches that it is sure of are stray backdrop. */
function tidyBackdrop({ chances, cover }: LabelGrid, isCertain: boolean): void {
  const { data } = chances[Label.none];
  const rim = dilate(
    maskWhere(cover, cell => cover.data[cell] < INSIDE),
    2,
  ).data;
  const stray = dilate(
    maskWhere(cover, cell => !isCertain && !rim[cell] && data[cell] > 0.85),
    4,
  ).data;
  for (let cell = 0; cell < data.length; cell++) if (!stray[cell]) data[cell] = 0;
}

/** A hanger shows above the garment. Without that, what looks like one is a collar or a label. */
function tidyHanger(grid: LabelGrid): void {
  const { chances, cover } = grid;
  const { data } = chances[Label.hanger];
  const isHung =
    data.some(chance => chance > 0.8) &&
    patchesOf(grid, Label.hanger).some(
      patch =>
        patch[0] < 0.03 * cover.data.length && patch.filter(cell => data[cell] > 0.8).length > 8,
    );
  if (isHung) keepOnly(grid, Label.hanger, patch => patch[0] < 0.3 * cover.data.length);
  else data.fill(0);
}

function findOpening({ chances, cover, shape }: LabelGrid, isCertain: boolean): Opening {
  // In a dim home photo, a square neck is more often a round one whose edge is invisible.
  const maxPower = isCertain || shape.kind !== 'torso' ? 7 : 2.4;
  if (shape.kind === 'torso') {
    return fitOpening(chances, cover, shape.neck, shape.neckline, {
      maxPower,
      caution: 0.8,
      deepest: shape.neckline.y + 0.6 * spanOf(shape.neck),
    });
  }
  // Losing the front of a waistband shows more than keeping a sliver of its back.
  const { x, y } = middleOf(shape.waist);
  return fitOpening(
    chances,
    cover,
    shape.waist,
    { x, y },
    { maxPower, caution: 2.5, deepest: y + 0.1 * spanOf(shape.waist) },
  );
}

/** Rules out the labels that no garment of this shape could have, and gives its neck or waist. */
export function tidyLabels(grid: LabelGrid, isCertain: boolean): Opening {
  const { chances, shape } = grid;
  tidyBackdrop(grid, isCertain);
  if (!isCertain) extendHanger(grid);
  tidyHanger(grid);
  if (shape.kind === 'torso') divideAtArmholes(chances, shape);
  if (shape.kind === 'trousers') divideAtCrotch(chances, shape);
  for (const side of SIDES) {
    const limb = Label[`${side}Limb`];
    if (shape.kind === 'skirt' || !shape.cuffs) chances[limb].data.fill(0);
    else keepOnly(grid, limb, (_, sureness, rank) => rank === 0 || sureness > 0.8);
  }
  const opening = findOpening(grid, isCertain);
  tidyInside(grid, opening);
  if (shape.kind === 'trousers' && !isCertain) clearBetweenLegs(chances, shape);

  // Whatever is left with no label at all is body.
  const body = chances[Label.body].data;
  for (let cell = 0; cell < body.length; cell++) body[cell] += 1e-3;
  return opening;
}
