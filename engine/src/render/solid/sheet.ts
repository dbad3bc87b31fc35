import { Part } from '../../garment/reading';
import { add, evenSteps, rotate, type Point, type Warp } from '../../geometry';
import type { Box } from '../../raster';
import { meshOver, type Behind, type Panel } from '../mesh';

/** A shoe or accessory in its place. */
export interface Placed {
  panels: Panel[];
  /** Stage pixels to each pixel of its cut-out. */
  scale: number;
}

/** A part of the cut-out, drawn with the light it was photographed in. */
export function sheetOf(box: Box, warp: Warp, behind: Behind = 'head'): Panel {
  const rows = evenSteps(box.top - 1, box.top + box.height, 5);
  const columns = evenSteps(box.left - 1, box.left + box.width, 25);
  const mesh = meshOver(rows, columns, (v, u) => {
    return { ...warp({ x: u, y: v }), u, v, across: 0, inset: 1, relief: 0, lift: 0.7 };
  });
  return { part: Part.body, mesh, behind };
}

/** Takes one point of the cut-out to one of the stage, scaling and turning the rest about it. */
export function pinnedAt(from: Point, to: Point, scale: number | Point, radians = 0): Warp {
  const by = typeof scale === 'number' ? { x: scale, y: scale } : scale;
  return ({ x, y }) => add(to, rotate({ x: (x - from.x) * by.x, y: (y - from.y) * by.y }, radians));
}

export const whole = ({ width, height }: { width: number; height: number }): Box => ({
  left: 0,
  top: 0,
  width,
  height,
});
