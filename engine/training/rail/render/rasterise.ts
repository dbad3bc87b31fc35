import { vec3, type ReadonlyMat4 } from 'gl-matrix';
import { mix } from '../../../src/geometry';
import type { Size } from '../../../src/raster';
import type { Material } from './material';
import type { Mesh } from './mesh';

/** Triangles with a corner nearer than this, in centimetres, are not drawn. */
const NEAR_PLANE = 8;
/** A vertex's screen x and y and its inverse depth, followed by its attributes. */
const POSITION_SIZE = 3;
/** The camera-space normal, then the texture coordinates in centimetres. */
export const ATTRIBUTE_COUNT = 5;
const VERTEX_SIZE = POSITION_SIZE + ATTRIBUTE_COUNT;

interface Surface {
  material: Material;
  /** 0 for anything but a garment. */
  piece: number;
}

/** The x at which row `y` crosses the edge between two vertices, or null if it does not. */
function intersectEdge(vertices: Float32Array, start: number, end: number, y: number) {
  const startOffset = vertices[start + 1] - y;
  const endOffset = vertices[end + 1] - y;
  if (startOffset > 0 === endOffset > 0) return null;
  return mix(vertices[start], vertices[end], startOffset / (startOffset - endOffset));
}

/** The nearest surface at each pixel, before shading. */
export class GeometryBuffer {
  readonly surfaces: Surface[] = [];
  /** Indices into `surfaces`, or -1 for the background. */
  readonly surfaceIndices: Int16Array;
  readonly inverseDepths: Float32Array;
  readonly attributes: Float32Array;
  /** The pixels that each piece would cover if nothing hid it. */
  readonly unoccludedAreas = new Uint32Array(256);
  private readonly lastPieces: Uint8Array;

  constructor(
    readonly size: Size,
    readonly focalLength: number,
  ) {
    const area = size.width * size.height;
    this.surfaceIndices = new Int16Array(area).fill(-1);
    this.inverseDepths = new Float32Array(area);
    this.attributes = new Float32Array(area * ATTRIBUTE_COUNT);
    this.lastPieces = new Uint8Array(area);
  }

  drawMeshes(meshes: Mesh[], toCamera: ReadonlyMat4, material: Material, piece = 0): void {
    this.surfaces.push({ material, piece });
    for (const mesh of meshes) {
      const vertices = this.projectMesh(mesh, toCamera);
      const rowStride = mesh.columnCount * VERTEX_SIZE;
      for (let corner = 0; corner + rowStride < vertices.length; corner += VERTEX_SIZE) {
        const right = corner + VERTEX_SIZE;
        if (right % rowStride === 0) continue;
        this.drawTriangle(vertices, corner, right, corner + rowStride, piece);
        this.drawTriangle(vertices, right, right + rowStride, corner + rowStride, piece);
      }
    }
  }

  private projectMesh({ points, columnCount }: Mesh, toCamera: ReadonlyMat4): Float32Array {
    const vertices = new Float32Array(points.length * VERTEX_SIZE);
    const positions = points.map(point => vec3.transformMat4([0, 0, 0], point, toCamera));
    const [across, down, normal] = [vec3.create(), vec3.create(), vec3.create()];
    let arcLength = 0;
    positions.forEach((position, index) => {
      const column = index % columnCount;
      const left = column > 0 ? positions[index - 1] : position;
      const right = column < columnCount - 1 ? positions[index + 1] : position;
      const above = positions[Math.max(column, index - columnCount)];
      vec3.subtract(across, right, left);
      vec3.subtract(down, positions.at(index + columnCount) ?? position, above);
      vec3.normalize(normal, vec3.cross(normal, across, down));
      arcLength = column > 0 ? arcLength + vec3.distance(left, position) : 0;

      const offset = index * VERTEX_SIZE;
      vertices[offset] = this.size.width / 2 + (this.focalLength * position[0]) / position[2];
      vertices[offset + 1] = this.size.height / 2 + (this.focalLength * position[1]) / position[2];
      vertices[offset + 2] = position[2] > NEAR_PLANE ? 1 / position[2] : 0;
      vertices.set(normal, offset + POSITION_SIZE);
      vertices[offset + POSITION_SIZE + 3] = arcLength;
      vertices[offset + POSITION_SIZE + 4] = points[index][1];
    });
    return vertices;
  }

  /** `a`, `b` and `c` are offsets into `vertices`. */
  private drawTriangle(vertices: Float32Array, a: number, b: number, c: number, piece: number) {
    const { width, height } = this.size;
    const ax = vertices[a];
    const ay = vertices[a + 1];
    const abx = vertices[b] - ax;
    const aby = vertices[b + 1] - ay;
    const acx = vertices[c] - ax;
    const acy = vertices[c + 1] - ay;
    const determinant = abx * acy - aby * acx;
    if (determinant * vertices[a + 2] * vertices[b + 2] * vertices[c + 2] === 0) return;

    const bottom = Math.min(height, ay + Math.max(0, aby, acy));
    for (let y = Math.max(0, Math.ceil(ay + Math.min(0, aby, acy))) | 0; y < bottom; y++) {
      const first = intersectEdge(vertices, a, b, y) ?? intersectEdge(vertices, b, c, y) ?? 0;
      const second = intersectEdge(vertices, c, a, y) ?? intersectEdge(vertices, b, c, y) ?? 0;
      const right = Math.min(width, Math.max(first, second));
      for (let x = Math.max(0, Math.ceil(Math.min(first, second))) | 0; x < right; x++) {
        const weightB = ((x - ax) * acy - (y - ay) * acx) / determinant;
        const weightC = ((y - ay) * abx - (x - ax) * aby) / determinant;
        const weightA = 1 - weightB - weightC;
        const pixel = y * width + x;
        if (this.lastPieces[pixel] !== piece) this.unoccludedAreas[piece]++;
        this.lastPieces[pixel] = piece;

        const inverseDepth =
          weightA * vertices[a + 2] + weightB * vertices[b + 2] + weightC * vertices[c + 2];
        if (inverseDepth <= this.inverseDepths[pixel]) continue;
        this.inverseDepths[pixel] = inverseDepth;
        this.surfaceIndices[pixel] = this.surfaces.length - 1;
        for (let index = POSITION_SIZE; index < VERTEX_SIZE; index++) {
          this.attributes[pixel * ATTRIBUTE_COUNT + index - POSITION_SIZE] =
            weightA * vertices[a + index] +
            weightB * vertices[b + index] +
            weightC * vertices[c + index];
        }
      }
    }
  }
}
