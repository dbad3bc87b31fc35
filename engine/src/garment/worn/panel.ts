// A worn garment is rebuilt from flat panels, which are symmetric about x = 0. Each pin maps a point
// of the flat garment (`from`) to the upright photo (`to`).
import { OUTWARD, pairOf, smoothPath } from '../../geometry';
import type { Pair, Path, Pin, Point, Side } from '../../geometry';
import type { ClothShape } from '../parts/vocabulary';
import type { Part } from '../reading';

/** One smooth section of a panel's outline, such as a hem or an armhole. */
export type Edge = readonly Pin[];

export interface Panel {
  part: Part;
  /** Consecutive edges that form a closed outline. */
  outline: Edge[];
  interiorPins: Pin[];
  /** Whether the upright photo shows this panel's cloth at a point. */
  isVisible: (x: number, y: number) => boolean;
}

export interface FlatGarment {
  /** Where panels overlap, the earlier one is drawn. */
  panels: Panel[];
  shape: ClothShape;
}

export const OPPOSITE_SIDE: Pair<Side> = { left: 'right', right: 'left' };

export const getLast = <T>(items: readonly T[]): T => items[items.length - 1];

/** Moves a point of the flat garment's right half to `side`. */
export const mirrorToSide = ({ x, y }: Point, side: Side): Point => ({ x: OUTWARD[side] * x, y });

/** The right half of the symmetric path nearest to two observed paths with equal point counts. */
export function averageSides({ left, right }: Pair<Path>, smoothingRadius = 1): Point[] {
  const averaged = left.map(({ x, y }, i) => ({
    x: (right[i].x - x) / 2,
    y: (right[i].y + y) / 2,
  }));
  return smoothPath(averaged, smoothingRadius);
}

/** Pins `flat` and its mirror image to the observed paths, point for point. */
export function pinSides(observed: Pair<Path>, flat: Path = averageSides(observed)): Pair<Edge> {
  return pairOf(side =>
    flat.map((point, i) => ({ from: mirrorToSide(point, side), to: observed[side][i] })),
  );
}

/** Joins edges that run from the top centre to the bottom centre on each side into one outline. */
export function closeOutline(edges: Pair<Edge>[]): Edge[] {
  return [
    ...edges.map(({ right }) => right),
    ...edges.map(({ left }) => left.toReversed()).reverse(),
  ];
}
