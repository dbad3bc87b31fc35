import { pairOf, type Pair, type Side } from '../geometry';

/** A shape as the x of its two edges on each row of the stage. Rows past the end are unbounded. */
export type RowSpans = Pair<Float32Array>;

export function buildRowSpans(
  rowCount: number,
  getEdge: (side: Side, y: number) => number,
): RowSpans {
  return pairOf(side => new Float32Array(Math.max(0, rowCount)).map((_, y) => getEdge(side, y)));
}

/** How many pixels `x` lies inside the span of `row`, which is an integer. */
export function getSpanInset({ left, right }: RowSpans, x: number, row: number): number {
  return row >= 0 && row < left.length ? Math.min(x - left[row], right[row] - x) : Infinity;
}
