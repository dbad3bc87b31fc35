import { mean } from 'd3-array';
import { middleOf, SIDES, spanOf } from '../../geometry';
import { areaOf, dilate, INSIDE, islandsOf, maskWhere, type Mask } from '../../raster';
import { likeliestLabels, ruleOut, type Chances } from './chances';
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

/** A band of another colour looks much like the back showing, so that needs more proof at the edges. */
function tidyInside(sheet: Sheet): void {
  const { cover, shape } = sheet;
  const top = shape.kind === 'torso' ? shape.neck : shape.waist;
  const { x, y } = middleOf(top);
  const isAtOpening = (cell: number) =>
    Math.abs((cell % cover.width) - x) < spanOf(top) / 2 &&
    cell / cover.width < y + 0.15 * cover.height;
  const least = 0.0008 * areaOf(cover);
  keepOnly(
    sheet,
    Label.innerBack,
    (patch, sureness) => patch.length > least && (patch.some(isAtOpening) || sureness > 0.8),
  );
}

/** Rules out the labels that no garment of this shape could have. */
export function tidyLabels(sheet: Sheet, isCertain: boolean): void {
  const { chances, shape } = sheet;
  tidyBackdrop(sheet, isCertain);
  tidyHanger(sheet);
  for (const side of SIDES) {
    const limb = Label[`${side}Limb`];
    if (shape.kind === 'skirt' || !shape.cuffs) chances[limb].data.fill(0);
    else keepOnly(sheet, limb, (_, sureness, rank) => rank === 0 || sureness > 0.8);
  }
  tidyInside(sheet);
  // Whatever is left with no label at all is body.
  const body = chances[Label.body].data;
  for (let cell = 0; cell < body.length; cell++) body[cell] += 1e-3;
}
