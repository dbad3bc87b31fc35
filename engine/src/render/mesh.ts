import type { Part } from '../garment/reading';
import type { Point } from '../geometry';
import type { RowSpans } from './rowSpans';

/** A point of a surface, placed in the photo. */
export interface Vertex extends Point {
  /** The same point in the picture that the surface shows. */
  u: number;
  v: number;
  /** How far round the body it is: −1 at the left edge, 0 facing the camera, 1 at the right. */
  across: number;
  /** Pixels inside the panel's seams; negative beyond them. */
  inset: number;
  /** Light caught (+) or lost (−) by a fold. */
  relief: number;
  /** From 0 where it is sewn to what lies beneath, to 1 where it casts a full shadow on it. */
  lift: number;
}

/** A grid of vertices, row by row. */
export type Mesh = Vertex[][];

/** What hides a panel. A number means the head, and the arms from that share of their length on. */
export type Behind = 'nothing' | 'head' | number | 'person';

/** The share of the arm that the hand counts as. */
export const HANDS = 1.1;

/** One piece of cloth. */
export interface Panel {
  part: Part;
  mesh: Mesh;
  behind: Behind;
  /** Trims the panel, or hides the part of it that passes behind the body. */
  clip?: RowSpans;
}

export function meshOver(
  rows: readonly number[],
  columns: readonly number[],
  vertexAt: (row: number, column: number) => Vertex,
): Mesh {
  const mesh: Mesh = [];
  for (const row of rows) {
    const vertices: Vertex[] = [];
    for (const column of columns) vertices.push(vertexAt(row, column));
    mesh.push(vertices);
  }
  return mesh;
}
