import { add, cross, rotate, scale, subtract, type Point } from '../geometry';
import { RGB_BITS, samplePixel, SUBPIXELS, viewAsPacked } from '../raster/packed';
import { blankPicture, type Picture, type Size } from '../raster/raster';

/** A network's window on a picture: where its first pixel lies, and one step along each axis. */
export interface Frame extends Size {
  origin: Point;
  across: Point;
  down: Point;
}

/** A frame whose pixels are `step` picture pixels wide, turned clockwise about its centre. */
export function frameAround(centre: Point, size: Size, step: number, radians = 0): Frame {
  const across = rotate({ x: step, y: 0 }, radians);
  const down = rotate({ x: 0, y: step }, radians);
  const half = add(scale(across, (size.width - 1) / 2), scale(down, (size.height - 1) / 2));
  return { width: size.width, height: size.height, origin: subtract(centre, half), across, down };
}

export function outOfFrame({ origin, across, down }: Frame, { x, y }: Point): Point {
  return { x: origin.x + across.x * x + down.x * y, y: origin.y + across.y * x + down.y * y };
}

export function intoFrame({ origin, across, down }: Frame, point: Point): Point {
  const offset = subtract(point, origin);
  const area = cross(across, down);
  return { x: cross(offset, down) / area, y: cross(across, offset) / area };
}

/** The same window, described in another frame's pixels. */
export function frameWithin(outer: Frame, inner: Frame): Frame {
  const at = (x: number, y: number) => intoFrame(outer, outOfFrame(inner, { x, y }));
  const origin = at(0, 0);
  return {
    width: inner.width,
    height: inner.height,
    origin,
    across: subtract(at(1, 0), origin),
    down: subtract(at(0, 1), origin),
  };
}

/** What the frame sees, sampled bilinearly. Beyond the picture, edges repeat and alpha is 0. */
export function viewThrough(picture: Picture, frame: Frame): Picture {
  const { width, height, origin, across, down } = frame;
  const source = viewAsPacked(picture);
  const view = blankPicture(frame);
  const target = viewAsPacked(view).data;
  const [maxX, maxY] = [picture.width - 0.5, picture.height - 0.5];
  for (let row = 0, pixel = 0; row < height; row++) {
    let x = origin.x + down.x * row;
    let y = origin.y + down.y * row;
    for (let column = 0; column < width; column++, pixel++, x += across.x, y += across.y) {
      const colour = samplePixel(source, (x * SUBPIXELS + 0.5) | 0, (y * SUBPIXELS + 0.5) | 0);
      const isInside = x >= -0.5 && y >= -0.5 && x <= maxX && y <= maxY;
      target[pixel] = isInside ? colour | ~RGB_BITS : colour & RGB_BITS;
    }
  }
  return view;
}
