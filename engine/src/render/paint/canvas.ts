import { mix, type Point } from '../../geometry';
import {
  alphaOf,
  blankMask,
  boundsOf,
  padBox,
  type Box,
  type Mask,
  type Picture,
} from '../../raster';
import { sampleColour } from './sampleColour';

/** The picture being made, which may be finer than the photo that was read. */
export interface Canvas {
  picture: Picture;
  /** Where new cloth shows. */
  cloth: Mask;
  /** Canvas pixels to each pixel of the stage. */
  zoom: number;
  /** Where the stage's (0, 0) lies on the canvas. */
  offset: Point;
}

export function canvasOver(photo: Picture, stageOrigin: Point, zoom: number): Canvas {
  return {
    picture: { ...photo, data: photo.data.slice() },
    cloth: blankMask(photo),
    zoom,
    offset: { x: (stageOrigin.x + 0.5) * zoom - 0.5, y: (stageOrigin.y + 0.5) * zoom - 0.5 },
  };
}

/** The canvas's pixels over a box of the stage. */
export function boxOnCanvas({ picture, zoom, offset }: Canvas, box: Box, padding: number): Box {
  const scaled = {
    left: box.left * zoom + offset.x,
    top: box.top * zoom + offset.y,
    width: box.width * zoom,
    height: box.height * zoom,
  };
  return padBox(scaled, padding * zoom, picture);
}

/** Lays a picture of the stage over the canvas, wherever it is not transparent. */
export function layPatch(canvas: Canvas, patch: Picture): void {
  const { picture, zoom, offset } = canvas;
  const bounds = boundsOf(alphaOf(patch));
  if (!bounds) return;
  const box = boxOnCanvas(canvas, bounds, 1);
  const colour = new Float32Array(4);
  for (let y = box.top; y < box.top + box.height; y++) {
    for (let x = box.left; x < box.left + box.width; x++) {
      const alpha = sampleColour(patch, (x - offset.x) / zoom, (y - offset.y) / zoom, colour);
      if (alpha === 0) continue;
      for (let channel = 0, at = (y * picture.width + x) * 4; channel < 3; channel++, at++) {
        picture.data[at] = mix(picture.data[at], colour[channel], alpha);
      }
    }
  }
}
