/** In pixels unless said otherwise. The centre of the top left pixel is (0, 0); y grows downward. */
export interface Point {
  x: number;
  y: number;
}

/** Always the picture's left and right, never the wearer's. */
export const SIDES = ['left', 'right'] as const;
export type Side = (typeof SIDES)[number];
export type Pair<T> = Record<Side, T>;

/** The direction along x that leads away from the middle. */
export const OUTWARD: Pair<number> = { left: -1, right: 1 };

export function pairOf<T>(make: (side: Side) => T): Pair<T> {
  return { left: make('left'), right: make('right') };
}

export const add = (a: Point, b: Point): Point => ({ x: a.x + b.x, y: a.y + b.y });
export const subtract = (a: Point, b: Point): Point => ({ x: a.x - b.x, y: a.y - b.y });
export const scale = (a: Point, by: number): Point => ({ x: a.x * by, y: a.y * by });
export const dot = (a: Point, b: Point): number => a.x * b.x + a.y * b.y;
export const cross = (a: Point, b: Point): number => a.x * b.y - a.y * b.x;
export const distance = (a: Point, b: Point): number =>
  Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);

export function between(a: Point, b: Point, share: number): Point {
  return { x: a.x + (b.x - a.x) * share, y: a.y + (b.y - a.y) * share };
}

export const middleOf = ({ left, right }: Pair<Point>): Point => between(left, right, 0.5);
export const spanOf = ({ left, right }: Pair<Point>): number => distance(left, right);

/** The unit vector from one point toward another; straight down where they coincide. */
export function direction(from: Point, to: Point): Point {
  const length = distance(from, to);
  return length > 0 ? scale(subtract(to, from), 1 / length) : { x: 0, y: 1 };
}

/** Turns clockwise, as seen in the picture, about the origin. */
export function rotate({ x, y }: Point, radians: number): Point {
  const cos = Math.cos(radians);
  const sin = Math.sin(radians);
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}
