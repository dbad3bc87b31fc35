import { mix } from '../../geometry';
import { blur, sampleAt, valueAt, type Field, type Mask } from '../../raster';
import type { Canvas } from './canvas';
import type { Layer } from './layer';

/** How far a contact shadow reaches. */
export const SHADOW_CM = 1.6;

const SHADOW_DEPTH = { underCloth: 0.5, onCloth: 0.42 };

/** What a layer lies between, in the stage's pixels. */
export interface Surroundings {
  /** The person, who takes the cloth's shadow. A wall is too far back to. */
  beneath: Mask;
  inFront: Mask;
  /** `inFront`, blurred by the reach of a shadow. */
  overhang: Field;
  pixelsPerCm: number;
}

/** Lays cloth on the canvas, with the shadows that it casts and takes. */
export function layDown(canvas: Canvas, layer: Layer, surroundings: Surroundings): void {
  const { picture, cloth, zoom, offset } = canvas;
  const { beneath, inFront, overhang, pixelsPerCm } = surroundings;
  const { box } = layer;
  const colours = layer.picture.data;
  const reach = SHADOW_CM * pixelsPerCm;
  const shadows = blur(layer.casts, reach * zoom);
  // Light comes from above, so shadows fall a little below what casts them.
  const fall = reach * 0.3;

  for (let row = 0, own = 0; row < box.height; row++) {
    const y = (box.top + row - offset.y) / zoom;
    let pixel = (box.top + row) * picture.width + box.left;
    for (let column = 0; column < box.width; column++, own++, pixel++) {
      const shadow = valueAt(shadows, column, row - fall * zoom) / 255;
      if (colours[own * 4 + 3] === 0 && shadow < 0.01) continue;
      const x = (box.left + column - offset.x) / zoom;
      const clear = 1 - sampleAt(inFront, x, y) / 255;
      const alpha = (clear * colours[own * 4 + 3]) / 255;
      const takes = Math.max(cloth.data[pixel], valueAt(beneath, x, y)) / 255;
      const under = 1 - SHADOW_DEPTH.underCloth * shadow * takes * clear;
      const over = 1 - (SHADOW_DEPTH.onCloth * valueAt(overhang, x, y - fall)) / 255;
      for (let channel = 0, at = pixel * 4; channel < 3; channel++, at++) {
        picture.data[at] = mix(picture.data[at] * under, colours[own * 4 + channel] * over, alpha);
      }
      cloth.data[pixel] = Math.round(mix(cloth.data[pixel], 255, alpha));
    }
  }
}
