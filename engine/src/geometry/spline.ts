import { Matrix, solve } from 'ml-matrix';
import type { Point } from './point';

export interface Pin {
  from: Point;
  to: Point;
}

export type Warp = (point: Point) => Point;

/** Lets pins that nearly coincide disagree without tearing the sheet. */
const GIVE = 2e-4;

function bending(dx: number, dy: number): number {
  const squared = dx * dx + dy * dy;
  return squared > 0 ? 0.5 * squared * Math.log(squared) : 0;
}

/** The thin-plate spline: the least bent warp that takes each pin to its place. */
export function splineThrough(pins: readonly Pin[]): Warp {
  const unit = Math.max(...pins.map(({ from }) => Math.max(Math.abs(from.x), Math.abs(from.y))));
  const xs = Float64Array.from(pins, ({ from }) => from.x / unit);
  const ys = Float64Array.from(pins, ({ from }) => from.y / unit);
  const count = pins.length;
  const system = Matrix.zeros(count + 3, count + 3);
  const places = Matrix.zeros(count + 3, 2);
  pins.forEach(({ to }, i) => {
    for (let j = 0; j < count; j++) {
      system.set(i, j, i === j ? GIVE : bending(xs[i] - xs[j], ys[i] - ys[j]));
    }
    [1, xs[i], ys[i]].forEach((term, j) => system.set(i, count + j, term).set(count + j, i, term));
    places.setRow(i, [to.x, to.y]);
  });
  const weights = solve(system, places);
  const forX = new Float64Array(weights.getColumn(0));
  const forY = new Float64Array(weights.getColumn(1));
  const spline = { xs, ys, forX, forY };
  return ({ x, y }) => evaluateSpline(spline, x / unit, y / unit);
}

/** The pins' positions, and a weight for each pin followed by three affine terms. */
type Spline = Record<'xs' | 'ys' | 'forX' | 'forY', Float64Array>;

function evaluateSpline({ xs, ys, forX, forY }: Spline, u: number, v: number): Point {
  const count = xs.length;
  let x = forX[count] + forX[count + 1] * u + forX[count + 2] * v;
  let y = forY[count] + forY[count + 1] * u + forY[count + 2] * v;
  for (let i = 0; i < count; i++) {
    const pull = bending(u - xs[i], v - ys[i]);
    x += forX[i] * pull;
    y += forY[i] * pull;
  }
  return { x, y };
}
