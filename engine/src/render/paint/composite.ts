import { clamp, mix } from '../../geometry';
import {
  blendPixels,
  blurCoarsely,
  RGB_BITS,
  sampleAt,
  sampleCoarse,
  SUBPIXELS,
} from '../../raster';
import { valueAt, viewAsPacked, type CoarseField, type Mask } from '../../raster';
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
  overhang: CoarseField;
  pixelsPerCm: number;
}

interface CompositeContext {
  canvas: Canvas;
  target: Int32Array;
  surroundings: Surroundings;
  /** The layer's shadow, and where on the canvas its (0, 0) lies. */
  shadows: CoarseField;
  left: number;
  top: number;
  /** Light comes from above, so shadows fall this many stage pixels below what casts them. */
  fall: number;
}

/** Lays cloth on the canvas, with the shadows that it casts and takes. */
export function layDown(canvas: Canvas, layer: Layer, surroundings: Surroundings): void {
  const { picture, cloth, zoom, offset } = canvas;
  const { left, top, width, height } = layer.box;
  const reach = SHADOW_CM * surroundings.pixelsPerCm;
  const shadows = blurCoarsely(layer.casts, reach * zoom);
  const target = viewAsPacked(picture).data;
  const context = { canvas, target, surroundings, shadows, left, top, fall: reach * 0.3 };
  const colours = viewAsPacked(layer.picture).data;
  const { cells, cellSize } = surroundings.overhang;
  const toCell = (position: number, count: number) =>
    clamp(position / zoom / cellSize, 0, count - 1) | 0;
  const cellColumns = new Int32Array(width).map((_, column) =>
    toCell(left + column - offset.x, cells.width),
  );
  const [overhangs, clothData] = [cells.data, cloth.data];

  for (let y = top | 0, index = 0; y < top + height; y++) {
    const firstCell = (toCell(y - offset.y, cells.height) * cells.width) | 0;
    let pixel = (y * picture.width + left) | 0;
    for (let column = 0; column < cellColumns.length; column++, index++, pixel++) {
      const colour = colours[index];
      const x = (left + column) | 0;
      if (colour >>> 24 < 255) castShadow(context, x, y, pixel);
      if (colour === 0) continue;
      const isClear = overhangs[firstCell + cellColumns[column]] < 1;
      if (isClear && colour >>> 24 === 255) {
        target[pixel] = colour;
        clothData[pixel] = 255;
      } else {
        blendCloth(context, x, y, pixel, colour);
      }
    }
  }
}

/** `amount` is from 0 to 1. The pixel keeps its alpha. */
const darken = (pixel: number, amount: number) =>
  blendPixels(pixel, pixel & ~RGB_BITS, (amount * SUBPIXELS) | 0);

function castShadow(context: CompositeContext, x: number, y: number, pixel: number): void {
  const { canvas, target, shadows, surroundings } = context;
  const { zoom, offset } = canvas;
  const stageX = (x - offset.x) / zoom;
  const stageY = (y - offset.y) / zoom;
  const receiver = Math.max(
    canvas.cloth.data[pixel],
    valueAt(surroundings.beneath, stageX, stageY),
  );
  if (receiver === 0) return;
  const shadow = sampleCoarse(shadows, x - context.left, y - context.top - context.fall * zoom);
  if (shadow < 2) return;
  const exposure = 255 - valueAt(surroundings.inFront, stageX, stageY);
  target[pixel] = darken(
    target[pixel],
    (SHADOW_DEPTH.underCloth * shadow * receiver * exposure) / 255 ** 3,
  );
}

function blendCloth(
  context: CompositeContext,
  x: number,
  y: number,
  pixel: number,
  colour: number,
): void {
  const { canvas, target, surroundings } = context;
  const { cloth, zoom, offset } = canvas;
  const stageX = (x - offset.x) / zoom;
  const stageY = (y - offset.y) / zoom;
  const alpha =
    ((255 - sampleAt(surroundings.inFront, stageX, stageY)) * (colour >>> 24)) / 255 ** 2;
  if (alpha === 0) return;
  const shadow = sampleCoarse(surroundings.overhang, stageX, stageY - context.fall) / 255;
  const shaded = darken(colour | ~RGB_BITS, SHADOW_DEPTH.onCloth * shadow);
  target[pixel] = blendPixels(target[pixel], shaded, (alpha * SUBPIXELS) | 0);
  cloth.data[pixel] = mix(cloth.data[pixel], 255, alpha) + 0.5;
}
