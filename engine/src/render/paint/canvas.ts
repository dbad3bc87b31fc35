import type { Point } from '../../geometry';
import { blankMask, copyPicture, listPixels, padBox } from '../../raster';
import {
  samplePixel,
  SUBPIXELS,
  viewAsPacked,
  type Box,
  type Mask,
  type Picture,
} from '../../raster';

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
    picture: copyPicture(photo),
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

/** Copies the `changed` pixels of a picture of the stage to the canvas. */
export function layPatch({ picture, zoom, offset }: Canvas, patch: Picture, changed: Mask): void {
  const source = viewAsPacked(patch);
  const { width, height, data } = viewAsPacked(picture);
  const pixels = listPixels(changed);
  const step = SUBPIXELS / zoom;
  for (let index = 0; index < pixels.length; index++) {
    const row = (pixels[index] / source.width) | 0;
    const left = (pixels[index] - row * source.width - 0.5) * zoom + offset.x;
    const top = (row - 0.5) * zoom + offset.y;
    // Neighbouring footprints overlap slightly, so that rounding leaves no gap between them.
    const right = Math.min(width, left + zoom + 0.01);
    const bottom = Math.min(height, top + zoom + 0.01);
    for (let y = Math.ceil(top) | 0; y < bottom; y++) {
      for (let x = Math.ceil(left) | 0; x < right; x++) {
        data[(y * width + x) | 0] = samplePixel(
          source,
          ((x - offset.x) * step) | 0,
          ((y - offset.y) * step) | 0,
        );
      }
    }
  }
}
