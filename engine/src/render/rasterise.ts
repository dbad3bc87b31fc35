import type { Size } from '../raster';
import type { Mesh, Vertex } from './mesh';

/** `at` is reused from one pixel to the next. */
type Visit = (pixel: number, at: Readonly<Vertex>) => void;

/** Visits every pixel of a frame that a mesh covers, with the mesh's values there. */
export function rasterise(mesh: Mesh, frame: Size, visit: Visit): void {
  const at: Vertex = {
    x: 0.5,
    y: 0.5,
    u: 0.5,
    v: 0.5,
    across: 0.5,
    inset: 0.5,
    relief: 0.5,
    lift: 0.5,
  };
  for (let row = 1; row < mesh.length; row++) {
    const [above, below] = [mesh[row - 1], mesh[row]];
    for (let column = 1; column < above.length; column++) {
      fillTriangle(above[column - 1], above[column], below[column], frame, at, visit);
      fillTriangle(above[column - 1], below[column], below[column - 1], frame, at, visit);
    }
  }
}

/** Keeps rounding from dropping a pixel that lies on the edge between two triangles. */
const SLACK = 1e-6;

function fillTriangle(a: Vertex, b: Vertex, c: Vertex, frame: Size, at: Vertex, visit: Visit) {
  const area = (b.x - a.x) * (c.y - a.y) - (c.x - a.x) * (b.y - a.y);
  if (!(Math.abs(area) > SLACK)) return;
  const left = Math.max(0, Math.ceil(Math.min(a.x, b.x, c.x)));
  const right = Math.min(frame.width - 1, Math.floor(Math.max(a.x, b.x, c.x)));
  const top = Math.max(0, Math.ceil(Math.min(a.y, b.y, c.y)));
  const bottom = Math.min(frame.height - 1, Math.floor(Math.max(a.y, b.y, c.y)));

  for (let y = top; y <= bottom; y++) {
    for (let x = left; x <= right; x++) {
      const ofB = ((x - a.x) * (c.y - a.y) - (c.x - a.x) * (y - a.y)) / area;
      const ofC = ((b.x - a.x) * (y - a.y) - (x - a.x) * (b.y - a.y)) / area;
      const ofA = 1 - ofB - ofC;
      if (ofA < -SLACK || ofB < -SLACK || ofC < -SLACK) continue;
      at.x = x;
      at.y = y;
      at.u = a.u * ofA + b.u * ofB + c.u * ofC;
      at.v = a.v * ofA + b.v * ofB + c.v * ofC;
      at.across = a.across * ofA + b.across * ofB + c.across * ofC;
      at.inset = a.inset * ofA + b.inset * ofB + c.inset * ofC;
      at.relief = a.relief * ofA + b.relief * ofB + c.relief * ofC;
      at.lift = a.lift * ofA + b.lift * ofB + c.lift * ofC;
      visit(y * frame.width + x, at);
    }
  }
}
