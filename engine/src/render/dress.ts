import { blankMask, blur, type Picture } from '../raster';
import { checkChanged, checkDrape } from './check';
import { describeFit } from './drape/fit';
import { putOn } from './outfit';
import { canvasOver, layPatch } from './paint/canvas';
import { layDown, SHADOW_CM, type Surroundings } from './paint/composite';
import { fabricOf } from './paint/fabric';
import { inFrontOf } from './paint/front';
import { coverageOf, drawPanel } from './paint/layer';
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
  const { pixelsPerCm } = body;
  const canvas = canvasOver(photo, stage.origin, zoom);
  const outfit = putOn(pieces, wearer);
  const shadowReach = SHADOW_CM * pixelsPerCm;
  const layers = await Promise.all(
    outfit.map(async ({ piece, panels, scale }) => {
      const fabric = await fabricOf(piece.garment, scale * zoom * (0.4 + light.sharpness));
      return panels.map(panel => drawPanel(panel, fabric, light, canvas, 1.5 * shadowReach));
    }),
  );
  const covered = coverageOf(layers.flat(), canvas, stage.photo);
  for (const { draped, piece } of outfit) {
    if (draped) checkDrape(draped, piece.garment.parts, body, covered);
  }

  const undressed = undress(wearer, planChange(outfit, wearer, covered), covered);
  layPatch(canvas, undressed.patch);

  const known = new Map<number | null, Surroundings>();
  /** With no `armsFrom`, nothing is in front. */
  const surroundingsOf = (armsFrom: number | null) => {
    const inFront = armsFrom === null ? blankMask(covered) : inFrontOf(wearer, undressed, armsFrom);
    return {
      beneath: undressed.person,
      inFront,
      overhang: blur(inFront, shadowReach),
      pixelsPerCm,
    };
  };
  outfit.forEach(({ piece }, i) => {
    const onHead = ['hat', 'glasses'].includes(piece.garment.subtype);
    for (const layer of layers[i]) {
      const armsFrom = onHead ? null : layer.panel.armsFrom;
      const surroundings = known.get(armsFrom) ?? surroundingsOf(armsFrom);
      known.set(armsFrom, surroundings);
      layDown(canvas, layer, surroundings);
    }
  });
  checkChanged(canvas, body);

  const fits = pieces.map(piece => {
    const cut = outfit.find(worn => worn.piece === piece)?.draped?.cut;
    return cut ? describeFit(cut, body) : null;
  });
  return { picture: canvas.picture, mask: canvas.cloth, fits };
}
