import { mix, type Point } from '../../src/geometry';
import type { Mask, Picture, Rgb } from '../../src/raster';

/** A picture being painted from back to front, and which piece shows at each pixel (0 for none). */
export interface Scene {
  view: Picture;
  pieces: Mask;
}

export interface DrawnPiece {
  piece: number;
  /** An index into `HUNG_CATEGORIES`. */
  category: number;
  /** The share of its front that its angle lets the camera see. */
  facing: number;
  /** The pixels that it would cover if nothing hid it. */
  area: number;
}

export function dab({ view, pieces }: Scene, pixel: number, colour: Rgb, cover: number, piece = 0) {
  for (let channel = 0, byte = pixel * 4; channel < 3; channel++, byte++) {
    view.data[byte] = mix(view.data[byte], colour[channel], cover);
  }
  if (cover > 0.5) pieces.data[pixel] = piece;
}

export function darken({ view: { data } }: Scene, pixel: number, light: number): void {
  for (let byte = pixel * 4; byte < pixel * 4 + 3; byte++) data[byte] *= light;
}

/** A straight bar, such as a rail, a shelf or an arm of a hanger. `roundness` shades it across. */
export function bar(
  scene: Scene,
  ends: [Point, Point],
  thickness: number,
  colour: Rgb,
  roundness = 0,
) {
  const { width, height } = scene.view;
  const isLevel = Math.abs(ends[1].x - ends[0].x) > Math.abs(ends[1].y - ends[0].y);
  const [from, to] = ends
    .map(({ x, y }) => (isLevel ? { along: x, across: y } : { along: y, across: x }))
    .sort((a, b) => a.along - b.along);
  const [length, breadth] = isLevel ? [width, height] : [height, width];
  const reach = thickness / 2 + 0.5;

  for (let i = Math.max(0, Math.ceil(from.along)); i < Math.min(length, to.along); i++) {
    const middle = mix(from.across, to.across, (i - from.along) / (to.along - from.along));
    for (
      let j = Math.max(0, Math.ceil(middle - reach));
      j < Math.min(breadth, middle + reach);
      j++
    ) {
      const pixel = isLevel ? j * width + i : i * width + j;
      const cover = Math.min(1, reach - Math.abs(j - middle));
      dab(scene, pixel, colour, cover);
      darken(scene, pixel, 1 - (cover * roundness * (j - middle)) / reach);
    }
  }
}
