import { cross, greatest, range } from 'd3-array';
import { clamp, distance, type Point } from '../geometry';
import { boxBlur, fieldOf, lumaAt, type Field, type Picture } from '../raster';

const COARSE_STEP = 4;

/** The most that a picture moves between frames, as shares of its width and height. */
const REACH = { x: 0.55, y: 0.08 };

/** Added to each variance, so that two stretches of bare wall don't count as a match. */
const LEAST_VARIANCE = 12;

export interface Brightness {
  fine: Field;
  coarse: Field;
}

interface Shift extends Point {
  /** How well the shift explains the change, up to 1. A zoom or a jerk lowers it. */
  correlation: number;
}

export function brightnessOf(view: Picture): Brightness {
  const fine = fieldOf(view, pixel => lumaAt(view, pixel));
  return { fine, coarse: boxBlur(fine, COARSE_STEP) };
}

function correlation(before: Field, after: Field, shift: Point, stride: number): number {
  const { width, height } = before;
  const offset = shift.y * width + shift.x;
  const [left, right] = [Math.max(0, -shift.x), Math.min(width, width - shift.x)];
  let [count, a, b, aa, bb, ab] = [0, 0, 0, 0, 0, 0];
  for (let y = Math.max(0, -shift.y); y < Math.min(height, height - shift.y); y += stride) {
    for (let pixel = y * width + left; pixel < y * width + right; pixel += stride, count++) {
      const one = before.data[pixel];
      const other = after.data[pixel + offset];
      a += one;
      b += other;
      aa += one * one;
      bb += other * other;
      ab += one * other;
    }
  }
  const spread = (sum: number, squares: number) =>
    squares - sum ** 2 / count + count * LEAST_VARIANCE;
  return (ab - (a * b) / count) / Math.sqrt(spread(a, aa) * spread(b, bb));
}

function bestAround(centre: Point, reach: Point, step: number, score: (shift: Point) => number) {
  const steps = (most: number) => range(-Math.floor(most / step), Math.floor(most / step) + 1);
  const shifts = cross(steps(reach.x), steps(reach.y), (across, down) => ({
    x: centre.x + across * step,
    y: centre.y + down * step,
  }));
  return greatest(shifts, score) ?? centre;
}

/** How far the picture moved from one frame to the next. Among look-alikes, `expected` decides. */
export function shiftBetween(before: Brightness, after: Brightness, expected: Point): Shift {
  const { width, height } = before.fine;
  const rough = bestAround(
    { x: 0, y: 0 },
    { x: REACH.x * width, y: REACH.y * height },
    COARSE_STEP,
    shift =>
      correlation(before.coarse, after.coarse, shift, 2 * COARSE_STEP) -
      (0.15 * distance(shift, expected)) / width,
  );
  const match = (shift: Point) => correlation(before.fine, after.fine, shift, 3);
  const { x, y } = bestAround(rough, { x: 3, y: 3 }, 1, match);

  const peakAlong = (across: number, down: number) => {
    const [less, here, more] = [-1, 0, 1].map(way =>
      match({ x: x + way * across, y: y + way * down }),
    );
    return clamp((less - more) / (2 * (less - 2 * here + more)) || 0, -0.5, 0.5);
  };
  return { x: x + peakAlong(1, 0), y: y + peakAlong(0, 1), correlation: match({ x, y }) };
}
