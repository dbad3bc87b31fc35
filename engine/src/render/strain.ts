import { cross, subtract } from '../geometry';
import { valueAt, type Mask } from '../raster';
import type { Panel, Vertex } from './mesh';

const SAMPLE_STRIDE = 3;

/** The share of the drawn cloth that is stretched over `maxStretchRatio` times further one way. */
export function measureStrainedShare(
  panels: Panel[],
  parts: Mask,
  maxStretchRatio: number,
): number {
  let [strained, all] = [0, 0];
  for (const { mesh, part } of panels) {
    for (let row = 1; row < mesh.length; row += SAMPLE_STRIDE) {
      for (let column = 1; column < mesh[row].length; column += SAMPLE_STRIDE) {
        const corner = mesh[row][column];
        if (corner.inset <= 0 && valueAt(parts, corner.u, corner.v) !== part) continue;
        const [beside, above] = [mesh[row][column - 1], mesh[row - 1][column]];
        const area = Math.abs(cross(subtract(beside, corner), subtract(above, corner)));
        all += area;
        if (!(unevenness(corner, beside, above) < maxStretchRatio)) strained += area;
      }
    }
  }
  return all > 0 ? strained / all : 1;
}

/** The greatest stretch of a triangle over its least. */
function unevenness(a: Vertex, b: Vertex, c: Vertex): number {
  const slope = (axis: 'x' | 'y', over: 'u' | 'v') =>
    (b[axis] - a[axis]) * (c[over] - a[over]) - (c[axis] - a[axis]) * (b[over] - a[over]);
  const [xu, xv, yu, yv] = [slope('x', 'v'), -slope('x', 'u'), slope('y', 'v'), -slope('y', 'u')];
  const turned = Math.hypot(xu + yv, yu - xv);
  const mirrored = Math.hypot(xu - yv, yu + xv);
  return (turned + mirrored) / Math.abs(turned - mirrored);
}
