import { between, distance, evenSteps, type Path, type Warp } from '../../../src/geometry';
import { moveShape } from '../../../src/garment/moveShape';
import type { ClothShape, Label } from '../../../src/garment/parts/vocabulary';
import type { Box } from '../../../src/raster';

export type Cloth = 'main' | 'sleeve' | 'trim' | 'panel' | 'lining' | 'button' | 'tag' | 'hanger';

/** Something sewn on to a piece, and cut off at its outline. */
export interface Patch {
  outline: Path;
  cloth: Cloth;
}

export interface Trimmings {
  seams?: Path[];
  folds?: Path[];
  patches?: Patch[];
}

export interface Piece extends Trimmings {
  outline: Path;
  label: Label;
  /** Null for a region that has a label of its own but no cloth of its own. */
  cloth: Cloth | null;
  /** Free edges, which turn away from the light and cast a shadow on what lies behind. */
  edges?: Path[];
  /** Set on the front, where a motif is printed. */
  printed?: boolean;
}

/** In centimetres: x from the middle, y down from the neck or waist. Pieces go from back to front. */
export interface Sketch {
  pieces: Piece[];
  shape: ClothShape;
}

export function gather(...all: Trimmings[]): Trimmings {
  return {
    seams: all.flatMap(({ seams = [] }) => seams),
    folds: all.flatMap(({ folds = [] }) => folds),
    patches: all.flatMap(({ patches = [] }) => patches),
  };
}

const LONGEST_STEP_CM = 5;

/** Long straight runs are divided first, so that they bend too. */
function movePath(path: Path, move: Warp): Path {
  return path.flatMap((point, i) => {
    const steps = i > 0 ? Math.ceil(distance(path[i - 1], point) / LONGEST_STEP_CM) : 1;
    if (steps <= 1) return move(point);
    return evenSteps(1 / steps, 1, steps).map(share => move(between(path[i - 1], point, share)));
  });
}

export function movePiece(piece: Piece, move: Warp): Piece {
  const moved = (path: Path) => movePath(path, move);
  return {
    ...piece,
    outline: moved(piece.outline),
    edges: piece.edges?.map(moved),
    seams: piece.seams?.map(moved),
    folds: piece.folds?.map(fold => fold.map(move)),
    patches: piece.patches?.map(patch => ({ ...patch, outline: moved(patch.outline) })),
  };
}

export function moveSketch({ pieces, shape }: Sketch, move: Warp): Sketch {
  return { pieces: pieces.map(piece => movePiece(piece, move)), shape: moveShape(shape, move) };
}

export function extentOf({ pieces }: Sketch): Box {
  const points = pieces.flatMap(({ outline }) => outline);
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  return { left, top, width: Math.max(...xs) - left, height: Math.max(...ys) - top };
}
