import { add, between, direction, evenSteps, scale } from '../../../src/geometry';
import type { Pair, Path, Point, Side } from '../../../src/geometry';

export const DEGREE = Math.PI / 180;

export const at = (x: number, y: number): Point => ({ x, y });
export const flip = ({ x, y }: Point): Point => at(-x, y);
export const onSide = (side: Side) => (point: Point) => (side === 'left' ? flip(point) : point);
export const mirrorPair = (right: Point): Pair<Point> => ({ left: flip(right), right });
export const onBothSides = (right: Path): Path[] => [right, right.map(flip)];
export const lastOf = (path: Path): Point => path[path.length - 1];
export const shift = (path: Path, x: number, y: number): Path =>
  path.map(point => add(point, at(x, y)));

/** A path followed by its mirror image, walked back. */
export const symmetric = (half: Path): Path => [...half, ...half.map(flip).reverse()];

export function arc(from: Point, pull: Point, to: Point): Path {
  return evenSteps(0, 1, 9).map(t => between(between(from, pull, t), between(pull, to, t), t));
}

/** From a point to the middle line: straight at a `squareness` of 1, round at 2, boxy beyond. */
export function scoop(from: Point, toY: number, squareness = 2): Path {
  return evenSteps(0, Math.PI / 2, 12).map(angle =>
    at(
      from.x * Math.abs(Math.cos(angle)) ** (2 / squareness),
      from.y + (toY - from.y) * Math.sin(angle) ** (2 / squareness),
    ),
  );
}

export function oval({ x, y }: Point, halfWidth: number, halfHeight = halfWidth): Path {
  return evenSteps(0, 2 * Math.PI, 13).map(angle =>
    at(x + halfWidth * Math.cos(angle), y + halfHeight * Math.sin(angle)),
  );
}

export function oblong(left: number, top: number, width: number, height: number): Path {
  const [right, bottom] = [left + width, top + height];
  return [at(left, top), at(right, top), at(right, bottom), at(left, bottom), at(left, top)];
}

/** The path moved toward the right hand of someone walking it, as seen in the picture. */
export function beside(path: Path, gap: number): Path {
  return path.map((point, i) => {
    const ahead = direction(path[Math.max(0, i - 1)], path[Math.min(path.length - 1, i + 1)]);
    return add(point, scale(at(-ahead.y, ahead.x), gap));
  });
}

export const strip = (path: Path, width: number): Path => [
  ...path,
  ...beside(path, width).toReversed(),
];
