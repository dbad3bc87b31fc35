import memoize from 'memoize';
import { Part, type GarmentReading } from '../garment/reading';
import type { Picture } from '../raster';
import { checkChanged, checkDrape } from './check';
import { describeFit } from './drape/fit';
import type { Behind } from './mesh';
import { addOldFolds } from './oldFolds';
import { estimateScale, putOn } from './outfit';
import { canvasOver, layPatch } from './paint/canvas';
import { layDown, SHADOW_CM } from './paint/composite';
import { prepareFabric } from './paint/fabric';
import { coverageOf, drawPanel } from './paint/layer';
import { surroundingsOf } from './paint/surroundings';
import type { Piece, Render } from './request';
import { planChange } from './undress/plan';
import { undress } from './undress/undress';
import type { Wearer } from './wearer';

/** Draws the pieces on `photo`, which is `zoom` times the size that the wearer was read at. */
export async function dressWearer(
  wearer: Wearer,
  pieces: Piece[],
  photo: Picture,
  zoom: number,
): Promise<Render> {
  const { stage, body, light } = wearer;

  const getFabric = (garment: GarmentReading, showsLining: boolean) => {
    const scale = estimateScale(garment, wearer) * zoom * (0.4 + light.sharpness);
    return prepareFabric(garment, scale, showsLining);
  };
  // The fabrics are resized on another thread while the pieces are draped.
  const fabrics = pieces.map(({ garment }) => getFabric(garment, false));
  const canvas = canvasOver(photo, stage.origin, zoom);
  const outfit = putOn(pieces, wearer);

  const drawn = outfit.flatMap(({ piece, panels }) =>
    panels.map(async panel => {
      const { garment } = piece;
      const isNextToSkin = panel.part === Part.body && ['top', 'dress'].includes(garment.category);
      if (isNextToSkin && wearer.oldFolds) addOldFolds(panel.mesh, wearer.oldFolds);
      const fabric =
        panel.part === Part.innerBack ? getFabric(garment, true) : fabrics[pieces.indexOf(piece)];
      return drawPanel(panel, await fabric, light, canvas, SHADOW_CM * body.pixelsPerCm);
    }),
  );
  const layers = await Promise.all(drawn);
  const outer = layers.filter(({ panel }) => panel.behind !== 'person');
  const covered = coverageOf(outer, canvas, stage.photo);
  for (const { draped, piece } of outfit) {
    if (draped) checkDrape(draped, piece.garment, body, covered);
  }

  const undressed = undress(wearer, planChange(outfit, wearer, covered), covered);
  layPatch(canvas, undressed.patch, undressed.changed);

  const surroundings = memoize((behind: Behind) => surroundingsOf(wearer, undressed, behind));
  for (const layer of layers) layDown(canvas, layer, surroundings(layer.panel.behind));
  checkChanged(canvas, body);

  const fits = pieces.map(piece => {
    const cut = outfit.find(worn => worn.piece === piece)?.draped?.cut;
    return cut ? describeFit(cut, body) : null;
  });
  return { picture: canvas.picture, mask: canvas.cloth, fits };
}
