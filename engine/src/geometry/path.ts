import { bisectRight, cumsum, mean } from 'd3-array';
import { evenSteps, rolling } from './curve';
import { between, distance, type Point } from './point';
import { clamp } from './scalar';

/** A polyline of at least two points. */
export type Path = readonly Point[];

/** How far along the path each of its points lies. */
export function milestonesOf(path: Path): Float64Array {
  return cumsum(path, (point, i) => (i > 0 ? distance(path[i - 1], point) : 0));
}

export const lengthOf = (path: Path): number => milestonesOf(path)[path.length - 1];

/** The point at a share of the path's points, not of its length. Carries on past both ends. */
export function pointAt(path: Path, share: number): Point {
  const place = share * (path.length - 1);
  const i = clamp(Math.floor(place), 0, path.length - 2);
  return between(path[i], path[i + 1], place - i);
}

/** The share, as `pointAt` takes it, that lies `length` along the path. */
export function shareAlong(path: Path, length: number, milestones = milestonesOf(path)): number {
  const i = clamp(bisectRight(milestones, length) - 1, 0, path.length - 2);
  const step = milestones[i + 1] - milestones[i];
  return (i + (step > 0 ? (length - milestones[i]) / step : 0)) / (path.length - 1);
}

export const pointAlong = (path: Path, length: number): Point =>
  pointAt(path, shareAlong(path, length));

/** The same path through evenly spaced points. */
export function respace(path: Path, count: number): Point[] {
  const milestones = milestonesOf(path);
  return evenSteps(0, lengthOf(path), count).map(length =>
    pointAt(path, shareAlong(path, length, milestones)),
  );
}

/** Rounds corners and keeps both ends. */
export function smoothPath(path: Path, radius: number): Point[] {
  const smooth = (axis: keyof Point) =>
    rolling(
      path.map(point => point[axis]),
      radius,
      mean,
    );
  const ys = smooth('y');
  return smooth('x').map((x, i) => ({ x, y: ys[i] }));
}

export function distanceToPath({ x, y }: Point, path: Path): number {
  let nearest = Infinity;
  for (let i = 1; i < path.length; i++) {
    nearest = Math.min(nearest, getSquaredDistance(x, y, path[i - 1], path[i]));
  }
  return Math.sqrt(nearest);
}

export function distanceToSegment(x: number, y: number, from: Point, to: Point): number {
  return Math.sqrt(getSquaredDistance(x, y, from, to));
}

function getSquaredDistance(pointX: number, pointY: number, from: Point, to: Point): number {
  const stepX = to.x - from.x;
  const stepY = to.y - from.y;
  const x = pointX - from.x;
  const y = pointY - from.y;
  const share = clamp((x * stepX + y * stepY) / (stepX * stepX + stepY * stepY || 1), 0, 1);
  return (x - share * stepX) ** 2 + (y - share * stepY) ** 2;
}
