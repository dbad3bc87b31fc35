// Meshes are in centimetres, with y pointing down and z away from the viewer.
import { mix } from '../../../src/geometry';

export type Point3 = readonly [x: number, y: number, z: number];

/** A grid of points, row by row. */
export interface Mesh {
  columnCount: number;
  points: Point3[];
}

/** An ellipse square to a tube's path, which runs mainly in the x-y plane. */
interface TubeSection {
  centre: Point3;
  radius: number;
  zRadius?: number;
}

/** Samples `getPoint` with `u` and `v` each from 0 to 1. */
export function createGrid(
  columnCount: number,
  rowCount: number,
  getPoint: (u: number, v: number) => Point3,
): Mesh {
  const points = Array.from({ length: columnCount * rowCount }, (_, index) =>
    getPoint(
      (index % columnCount) / (columnCount - 1),
      Math.floor(index / columnCount) / (rowCount - 1),
    ),
  );
  return { columnCount, points };
}

/** `getRadiusFactor` takes the position around the tube and along it, each from 0 to 1. */
export function createTube(
  sections: TubeSection[],
  columnCount = 7,
  getRadiusFactor: (around: number, along: number) => number = () => 1,
): Mesh {
  const lastIndex = sections.length - 1;
  return createGrid(columnCount, sections.length, (around, along) => {
    const index = Math.round(along * lastIndex);
    const { centre, radius, zRadius = radius } = sections[index];
    const previous = sections[Math.max(0, index - 1)].centre;
    const next = sections[Math.min(lastIndex, index + 1)].centre;
    const [dx, dy] = [next[0] - previous[0], next[1] - previous[1]];
    const factor = getRadiusFactor(around % 1, along);
    const offset = (factor * radius * Math.sin(2 * Math.PI * around)) / Math.hypot(dx, dy);
    return [
      centre[0] - offset * dy,
      centre[1] + offset * dx,
      centre[2] + factor * zRadius * Math.cos(2 * Math.PI * around),
    ];
  });
}

export function createRod(start: Point3, end: Point3, radius: number, sectionCount = 2): Mesh {
  const sections = Array.from({ length: sectionCount }, (_, index): TubeSection => {
    const interpolate = (axis: number) => mix(start[axis], end[axis], index / (sectionCount - 1));
    return { centre: [interpolate(0), interpolate(1), interpolate(2)], radius };
  });
  return createTube(sections, 9);
}
