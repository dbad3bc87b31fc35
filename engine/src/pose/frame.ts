import { add, clamp, cross, rotate, scale, subtract, type Point } from '../geometry';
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
  return { ...inner, origin, across: subtract(at(1, 0), origin), down: subtract(at(0, 1), origin) };
}

/** What the frame sees, sampled bilinearly. Beyond the picture, edges repeat and alpha is 0. */
export function viewThrough({ width, height, data }: Picture, frame: Frame): Picture {
  const { origin, across, down } = frame;
  const view = blankPicture(frame);
  const out = view.data;
  for (let row = 0, at = 0; row < frame.height; row++) {
    for (let column = 0; column < frame.width; column++, at += 4) {
      const wantedX = origin.x + across.x * column + down.x * row;
      const wantedY = origin.y + across.y * column + down.y * row;
      const x = clamp(wantedX, 0, width - 1);
      const y = clamp(wantedY, 0, height - 1);
      const left = x | 0;
      const top = y | 0;
      const above = (top * width + left) * 4;
      const below = top < height - 1 ? above + width * 4 : above;
      const next = left < width - 1 ? 4 : 0;
      for (let channel = 0; channel < 3; channel++) {
        const a = data[above + channel];
        const b = data[below + channel];
        const upper = a + (data[above + next + channel] - a) * (x - left);
        const lower = b + (data[below + next + channel] - b) * (x - left);
        out[at + channel] = upper + (lower - upper) * (y - top);
      }
      out[at + 3] = Math.abs(wantedX - x) <= 0.5 && Math.abs(wantedY - y) <= 0.5 ? 255 : 0;
    }
  }
  return view;
}
