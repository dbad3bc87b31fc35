import { mix, smoothstep } from '../geometry';

/** A repeatable number from −1 to 1 for each pair of integers. */
export function speckle(x: number, y: number): number {
  let hash = Math.imul(x, 0x27d4eb2d) ^ Math.imul(y + 0x9e37, 0x165667b1);
  hash = Math.imul(hash ^ (hash >>> 15), 0x85ebca6b);
  return Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35) / 0x80000000;
}

/** Smooth noise from −1 to 1, with about one bump to each unit. */
export function ripple(x: number, y: number): number {
  const column = Math.floor(x) | 0;
  const row = Math.floor(y) | 0;
  const across = smoothstep(0, 1, x - column);
  return mix(
    mix(speckle(column, row), speckle(column + 1, row), across),
    mix(speckle(column, row + 1), speckle(column + 1, row + 1), across),
    smoothstep(0, 1, y - row),
  );
}
