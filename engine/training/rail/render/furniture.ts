import { mix } from '../../../src/geometry';
import type { Dice } from '../../common/dice';
import { createGrid, createRod, type Mesh } from './mesh';

const FLOOR_Y = 160;
const WARDROBE_HALF_DEPTH = 30;

/** A rail from `start` to `end` along x, and sometimes the posts that carry it. */
export function createRail(start: number, end: number, dice: Dice): Mesh[] {
  const radius = dice.within(0.7, 1.7);
  const posts = [start, end].map(x => createRod([x, -radius, 0], [x, FLOOR_Y, 0], radius));
  return [createRod([start, 0, 0], [end, 0, 0], radius, 24), ...(dice.chance(0.6) ? posts : [])];
}

function createShelf(start: number, end: number, y: number): Mesh[] {
  return [
    createGrid(16, 2, (u, v) => [mix(start, end, u), y, WARDROBE_HALF_DEPTH * (2 * v - 1)]),
    createGrid(16, 2, (u, v) => [mix(start, end, u), y - 2.5 * v, -WARDROBE_HALF_DEPTH]),
  ];
}

function createSidePanel(x: number, thickness: number): Mesh[] {
  const getY = (v: number) => mix(-80, FLOOR_Y, v);
  return [
    createGrid(2, 6, (u, v) => [x, getY(v), WARDROBE_HALF_DEPTH * (2 * u - 1)]),
    createGrid(2, 6, (u, v) => [x + thickness * u, getY(v), -WARDROBE_HALF_DEPTH]),
  ];
}

/** An open wardrobe around the rail, with shelves on both sides. */
export function createWardrobe(start: number, end: number, dice: Dice): Mesh[] {
  const [thickness, spacing] = [dice.within(2, 9), dice.within(25, 45)];
  const shelfYs = [-1, 0, 1, 2, 3].map(index => index * spacing + 10);
  return [
    ...createShelf(start, end, -dice.within(5, 15)),
    ...createSidePanel(start, -thickness),
    ...createSidePanel(end, thickness),
    ...shelfYs.flatMap(y => [
      ...createShelf(start - 70, start, y),
      ...createShelf(end, end + 70, y),
    ]),
  ];
}
