import { boxBlur, maskWhere, sampleAt } from '../../src/raster';
import type { Dice } from '../common/dice';
import { darken, type Scene } from './scene';

/** Darkens what lies behind each outline. `paintOrder` lists the piece numbers, back to front. */
export function castContactShadows(scene: Scene, paintOrder: number[], dice: Dice): void {
  const { width, data } = scene.pieces;
  const depths = new Uint8Array(256);
  paintOrder.forEach((piece, index) => (depths[piece] = index + 1));
  const [strength, decay] = [dice.within(0.04, 0.3), dice.within(0.35, 0.85)];
  for (const step of [1, -1, width]) {
    const shadows = new Float32Array(data.length);
    const darkness = strength * dice.within(0.5, 1.2);
    for (let count = Math.abs(step); count < data.length; count++) {
      if (step !== width && count % width === 0) continue;
      const pixel = step > 0 ? count : data.length - 1 - count;
      const drop = depths[data[pixel - step]] - depths[data[pixel]];
      if (drop >= 0) shadows[pixel] = drop > 0 ? darkness : decay * shadows[pixel - step];
      if (shadows[pixel] > 0.005) darken(scene, pixel, 1 - shadows[pixel]);
      else shadows[pixel] = 0;
    }
  }
}

/** The soft, displaced silhouette that a window or a lamp casts on the wall. */
export function castWallShadow(scene: Scene, dice: Dice): void {
  const { pieces } = scene;
  const silhouette = maskWhere(pieces, pixel => pieces.data[pixel] > 0);
  const radius = dice.whole(2, 12);
  const shadow = boxBlur(boxBlur(silhouette, radius), radius);
  const [offsetX, offsetY] = [dice.within(-70, 70), dice.within(-15, 30)];
  const strength = dice.within(0.08, 0.5) / 255;
  pieces.data.forEach((piece, pixel) => {
    if (piece > 0) return;
    const coverage = sampleAt(
      shadow,
      (pixel % pieces.width) - offsetX,
      pixel / pieces.width - offsetY,
    );
    darken(scene, pixel, 1 - strength * coverage);
  });
}
