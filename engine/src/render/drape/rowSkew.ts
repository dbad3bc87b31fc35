import { median, range } from 'd3-array';
import memoize from 'memoize';
import { Part } from '../../garment/reading';
import { clamp, middleOf, mix, spanOf, type Pair, type Point } from '../../geometry';
import { valueAt, type Mask } from '../../raster';

/** How many pixels below `row` the same level of the cloth lies, at `across` from −1 (left) to 1. */
export type RowSkew = (row: number, across: number) => number;

/** An edge that slopes more than this is asymmetric by design, which tops seldom are. */
const MAX_ACCIDENTAL_SLOPE = { skirt: 0.22, top: 0.45 };
/** As a fraction of the hem's width. A greater departure from its slope is a slit or an open front. */
const MAX_HEM_WAVE = 0.08;

const getDrop = ({ left, right }: Pair<Point>) => right.y - left.y;

/** A garment that lies crooked has one side lower than the other, though it hangs level when worn. */
export function measureRowSkew(
  parts: Mask,
  seamTops: Pair<Point>,
  hem: Pair<Point>,
  hasSkirt: boolean,
): RowSkew {
  const [topY, hemY] = [middleOf(seamTops).y, middleOf(hem).y];
  const findHemY = memoize(
    (across: number) =>
      median([-0.06, 0, 0.06], jitter => {
        const x = mix(hem.left.x, hem.right.x, (0.9 * across + jitter + 1) / 2);
        return range(parts.height - 1, topY, -2).find(y => valueAt(parts, x, y) === Part.body);
      }) ?? hemY,
  );
  const isAccidental = (ends: Pair<Point>) =>
    Math.abs(getDrop(ends)) < MAX_ACCIDENTAL_SLOPE[hasSkirt ? 'skirt' : 'top'] * spanOf(ends);
  const getHemDrop = (across: number) => {
    const [straight, slack] = [across * getDrop(hem), MAX_HEM_WAVE * spanOf(hem)];
    return clamp(findHemY(across) - findHemY(-across), straight - slack, straight + slack);
  };
  return (row, across) =>
    mix(
      isAccidental(seamTops) ? (across * getDrop(seamTops)) / 2 : 0,
      isAccidental(hem) ? getHemDrop(across) / 2 : 0,
      clamp((row - topY) / Math.max(1, hemY - topY), 0, 1) ** 2,
    );
}
