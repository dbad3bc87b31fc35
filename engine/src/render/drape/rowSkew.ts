import { median, range } from 'd3-array';
import memoize from 'memoize';
import { Part } from '../../garment/reading';
import { clamp, middleOf, mix, spanOf, type Pair, type Point } from '../../geometry';
import { valueAt, type Mask } from '../../raster';

/** How many pixels below `row` the same level of the cloth lies, at `across` from −1 (left) to 1. */
export type RowSkew = (row: number, across: number) => number;

/** An edge that slopes more than this is asymmetric by design. */
const MAX_ACCIDENTAL_SLOPE = 0.22;

/** A garment that lies crooked has one side lower than the other, though it hangs level when worn. */
export function measureRowSkew(parts: Mask, seamTops: Pair<Point>, hem: Pair<Point>): RowSkew {
  const [topY, hemY] = [middleOf(seamTops).y, middleOf(hem).y];
  const findHemY = memoize(
    (across: number) =>
      median([-0.06, 0, 0.06], jitter => {
        const x = mix(hem.left.x, hem.right.x, (0.9 * across + jitter + 1) / 2);
        return range(parts.height - 1, topY, -2).find(y => valueAt(parts, x, y) === Part.body);
      }) ?? hemY,
  );
  const limitSkew = (drop: number, ends: Pair<Point>) => {
    const maxDrop = MAX_ACCIDENTAL_SLOPE * spanOf(ends);
    return Math.abs(ends.right.y - ends.left.y) > maxDrop ? 0 : clamp(drop, -maxDrop, maxDrop) / 2;
  };
  return (row, across) =>
    mix(
      across * limitSkew(seamTops.right.y - seamTops.left.y, seamTops),
      limitSkew(findHemY(across) - findHemY(-across), hem),
      clamp((row - topY) / Math.max(1, hemY - topY), 0, 1) ** 2,
    );
}
