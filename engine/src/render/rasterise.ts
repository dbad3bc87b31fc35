import type { Point } from '../geometry';
import type { Size } from '../raster';
import type { Mesh, Vertex } from './mesh';

/**
 * `at` is reused from one pixel to the next. The shader takes a context so that it need not be a
 * closure, whose optimised code V8 discards between renders.
 */
type Shader<Context> = (context: Context, pixel: number, at: Readonly<Vertex>) => void;

/** How a mesh's points become a frame's pixels: scaled by `zoom`, then moved by `offset`. */
export interface Viewport extends Size {
  zoom: number;
  offset: Point;
}

/** Numbers to each packed vertex. */
const STRIDE = 8;

/** A class of its own, so that the engine keeps its fields as bare numbers. */
class Fragment implements Vertex {
  x = 0;
  y = 0;
  u = NaN;
  v = NaN;
  across = NaN;
  inset = NaN;
  relief = NaN;
  lift = NaN;
}

const fragment = new Fragment();

/** Shades every pixel of a viewport that a mesh covers, with the mesh's values there. */
export function rasterise<Context>(
  mesh: Mesh,
  viewport: Viewport,
  shade: Shader<Context>,
  context: Context,
): void {
  const rowStep = mesh[0].length * STRIDE;
  const packed = packVertices(mesh, viewport);
  for (let corner = rowStep; corner < packed.length; corner += STRIDE) {
    if (corner % rowStep === 0) continue;
    const opposite = corner - rowStep - STRIDE;
    fillTriangle(packed, opposite, corner - rowStep, corner, viewport, shade, context);
    fillTriangle(packed, opposite, corner, corner - STRIDE, viewport, shade, context);
  }
}

function packVertices(mesh: Mesh, { zoom, offset }: Viewport): Float64Array {
  const packed = new Float64Array(mesh.length * mesh[0].length * STRIDE);
  let index = 0;
  for (const row of mesh) {
    for (const vertex of row) {
      packed[index++] = vertex.x * zoom + offset.x;
      packed[index++] = vertex.y * zoom + offset.y;
      packed[index++] = vertex.u;
      packed[index++] = vertex.v;
      packed[index++] = vertex.across;
      packed[index++] = vertex.inset;
      packed[index++] = vertex.relief;
      packed[index++] = vertex.lift;
    }
  }
  return packed;
}

/** Keeps rounding from dropping a pixel that lies on the edge between two triangles. */
const SLACK = 1e-5;

function fillTriangle<Context>(
  packed: Float64Array,
  a: number,
  b: number,
  c: number,
  { width, height }: Viewport,
  shade: Shader<Context>,
  context: Context,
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
  const right = Math.floor(Math.min(width - 1, ax + Math.max(0, bx, cx))) | 0;
  const top = Math.max(0, Math.ceil(ay + Math.min(0, by, cy))) | 0;
  const bottom = Math.floor(Math.min(height - 1, ay + Math.max(0, by, cy))) | 0;

  const at = fragment;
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
      shade(context, (y * width + x) | 0, at);
    }
  }
}
