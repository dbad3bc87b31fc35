import type { Point } from '../geometry';
import type { Size } from '../raster';
import type { Mesh, Vertex } from './mesh';

/** `at` is reused from one pixel to the next. */
type Visit = (pixel: number, at: Readonly<Vertex>) => void;

/** How a mesh's points become a frame's pixels: scaled by `zoom`, then moved by `offset`. */
interface Frame extends Size {
  zoom?: number;
  offset?: Point;
}

/** Numbers to each packed vertex. */
const STRIDE = 8;

/** A class of its own, so that the engine keeps its fields as bare numbers. */
class Reading implements Vertex {
  x = NaN;
  y = NaN;
  u = NaN;
  v = NaN;
  across = NaN;
  inset = NaN;
  relief = NaN;
  lift = NaN;
}

/** Visits every pixel of a frame that a mesh covers, with the mesh's values there. */
export function rasterise(mesh: Mesh, frame: Frame, visit: Visit): void {
  const { width, height, zoom = 1, offset = { x: 0, y: 0 } } = frame;
  const rowStep = mesh[0].length * STRIDE;
  const packed = new Float32Array(mesh.length * rowStep);
  mesh.flat().forEach(({ x, y, u, v, across, inset, relief, lift }, i) => {
    packed.set(
      [x * zoom + offset.x, y * zoom + offset.y, u, v, across, inset, relief, lift],
      i * STRIDE,
    );
  });
  const target = { width, height, at: new Reading(), visit };
  for (let corner = rowStep; corner < packed.length; corner += STRIDE) {
    if (corner % rowStep === 0) continue;
    const opposite = corner - rowStep - STRIDE;
    fillTriangle(packed, opposite, corner - rowStep, corner, target);
    fillTriangle(packed, opposite, corner, corner - STRIDE, target);
  }
}

/** Keeps rounding from dropping a pixel that lies on the edge between two triangles. */
const SLACK = 1e-5;

function fillTriangle(
  packed: Float32Array,
  a: number,
  b: number,
  c: number,
  { width, height, at, visit }: Size & { at: Vertex; visit: Visit },
): void {
  const ax = packed[a];
  const ay = packed[a + 1];
  const bx = packed[b] - ax;
  const by = packed[b + 1] - ay;
  const cx = packed[c] - ax;
  const cy = packed[c + 1] - ay;
  const perArea = 1 / (bx * cy - cx * by);
  if (!Number.isFinite(perArea)) return;
  const left = Math.max(0, Math.ceil(ax + Math.min(0, bx, cx))) | 0;
  const right = Math.min(width - 1, ax + Math.max(0, bx, cx));
  const top = Math.max(0, Math.ceil(ay + Math.min(0, by, cy))) | 0;
  const bottom = Math.min(height - 1, ay + Math.max(0, by, cy));

  for (let y = top; y <= bottom; y++) {
    for (let x = left; x <= right; x++) {
      const ofB = ((x - ax) * cy - cx * (y - ay)) * perArea;
      const ofC = (bx * (y - ay) - (x - ax) * by) * perArea;
      const ofA = 1 - ofB - ofC;
      if (ofA < -SLACK || ofB < -SLACK || ofC < -SLACK) continue;
      at.x = x;
      at.y = y;
      at.u = packed[a + 2] * ofA + packed[b + 2] * ofB + packed[c + 2] * ofC;
      at.v = packed[a + 3] * ofA + packed[b + 3] * ofB + packed[c + 3] * ofC;
      at.across = packed[a + 4] * ofA + packed[b + 4] * ofB + packed[c + 4] * ofC;
      at.inset = packed[a + 5] * ofA + packed[b + 5] * ofB + packed[c + 5] * ofC;
      at.relief = packed[a + 6] * ofA + packed[b + 6] * ofB + packed[c + 6] * ofC;
      at.lift = packed[a + 7] * ofA + packed[b + 7] * ofB + packed[c + 7] * ofC;
      visit(y * width + x, at);
    }
  }
}
