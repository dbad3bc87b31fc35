import { mean } from 'd3-array';
import { middleOf, mix, SIDES, spanOf } from '../../geometry';
import {
  areaOf,
  blankMask,
  blur,
  dilate,
  INSIDE,
  islandsOf,
  maskWhere,
  type Mask,
} from '../../raster';
import { likeliestLabels, ruleOut, type Chances } from './chances';
import { carveOpening, fitOpening, type Opening } from './opening';
import { clearBetweenLegs, divideAtArmholes, divideAtCrotch } from './seams';
import { Label, type ClothShape } from './vocabulary';

/** Everything is on the grid of the chances. */
interface Sheet {
  chances: Chances;
  cover: Mask;
  shape: ClothShape;
}

function patchesOf({ chances, cover }: Sheet, label: Label): Int32Array[] {
  const { data } = likeliestLabels(chances);
  return islandsOf(maskWhere(cover, cell => data[cell] === label && cover.data[cell] > 0));
}

function keepOnly(
  sheet: Sheet,
  label: Label,
  isReal: (patch: Int32Array, sureness: number, rank: number) => boolean,
): void {
  const { data } = sheet.chances[label];
  patchesOf(sheet, label).forEach((patch, rank) => {
    if (!isReal(patch, mean(patch, cell => data[cell]) ?? 0, rank))
      ruleOut(sheet.chances, label, patch);
  });
}

/** The network doubts every edge a little. Only thick patches that it is sure of are stray backdrop. */
function tidyBackdrop({ chances, cover }: Sheet, isCertain: boolean): void {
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
function tidyHanger(sheet: Sheet): void {
  const { chances, cover } = sheet;
  const { data } = chances[Label.hanger];
  const isHung = patchesOf(sheet, Label.hanger).some(
    patch =>
      patch[0] < 0.03 * cover.data.length && patch.filter(cell => data[cell] > 0.8).length > 8,
  );
  if (isHung) keepOnly(sheet, Label.hanger, patch => patch[0] < 0.3 * cover.data.length);
  else data.fill(0);
}

function findOpening({ chances, cover, shape }: Sheet): Opening {
  if (shape.kind === 'torso') {
    return fitOpening(chances, cover, shape.neck, shape.neckline, {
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
    { caution: 2.5, deepest: y + 0.1 * spanOf(shape.waist) },
  );
}

/**
 * Redraws the neck or waist as one curve. Elsewhere a band of another colour looks much like the back
 * showing, so only what the network is sure of stays.
 */
function tidyInside(sheet: Sheet, opening: Opening): void {
  const { chances, cover, shape } = sheet;

  const [inside, body] = [chances[Label.innerBack].data, chances[Label.body].data];
  const least = 0.002 * areaOf(cover);
  const rowOf = (cell: number) => cell / cover.width;
  const isInOpening = (cell: number) =>
    rowOf(cell) < opening.y + 3 &&
    cell % cover.width > opening.left &&
    cell % cover.width < opening.right;
  const runsDownFront = (cell: number) =>
    shape.kind === 'torso' && rowOf(cell) > mix(opening.y, middleOf(shape.hem).y, 0.35);

  const kept = blankMask(cover);
  for (const patch of patchesOf(sheet, Label.innerBack)) {
    const isSure = patch.length > least && (mean(patch, cell => inside[cell]) ?? 0) > 0.78;
    if (patch.some(isInOpening) ? patch.some(runsDownFront) : isSure)
      for (const cell of patch) kept.data[cell] = 255;
  }
  blur(kept, 3).data.forEach((share, cell) => {
    const both = inside[cell] + body[cell];
    inside[cell] = (both * share) / 255;
    body[cell] = both - inside[cell];
  });
  carveOpening(chances, opening);
}

/** Rules out the labels that no garment of this shape could have, and gives its neck or waist. */
export function tidyLabels(sheet: Sheet, isCertain: boolean): Opening {
  const { chances, shape } = sheet;
  tidyBackdrop(sheet, isCertain);
  tidyHanger(sheet);
  if (shape.kind === 'torso') divideAtArmholes(chances, shape);
  if (shape.kind === 'trousers') divideAtCrotch(chances, shape);
  for (const side of SIDES) {
    const limb = Label[`${side}Limb`];
    if (shape.kind === 'skirt' || !shape.cuffs) chances[limb].data.fill(0);
    else keepOnly(sheet, limb, (_, sureness, rank) => rank === 0 || sureness > 0.8);
  }
  const opening = findOpening(sheet);
  tidyInside(sheet, opening);
  if (shape.kind === 'trousers' && !isCertain) clearBetweenLegs(chances, shape);

  // Whatever is left with no label at all is body.
  const body = chances[Label.body].data;
  for (let cell = 0; cell < body.length; cell++) body[cell] += 1e-3;
  return opening;
}
