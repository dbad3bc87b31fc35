import { cumsum, mean, quantile, sum } from 'd3-array';
import { curveThrough, evenSteps, mix, rolling, type Curve } from '../../geometry';
import { lumaAt, type Picture } from '../../raster';
import type { Cut } from './cut';
import type { Pattern } from './pattern';

const BANDS = 24;

/**
 * How many cm below its top each row of the garment hangs. Plain stretches take up the difference
 * between sizes, so that a print stays the size it is printed.
 */
export function spaceRows(cutout: Picture, pattern: Pattern, cut: Cut): Curve {
  const rows = evenSteps(pattern.top, pattern.hem, BANDS + 1);
  const band = (pattern.hem - pattern.top) / BANDS;
  const details = rows.slice(1).map(row => detailOf(cutout, pattern, row - band / 2));
  const plain = (quantile(details, 0.3) ?? 0) + 3;
  const gives = rolling(
    details.map(
      (detail, i) =>
        (rows[i] < pattern.seamTop ? 0.4 : 1) * Math.max(0.2, plain / (plain + detail)),
    ),
    1,
    mean,
  );
  const surplus = cut.lengthCm - BANDS * band * cut.cmPerPixel;
  const drops = cumsum([
    0,
    ...gives.map(give => band * cut.cmPerPixel + (surplus * give) / sum(gives)),
  ]);
  return curveThrough(rows.map((row, i) => [row, drops[i]]));
}

/** The mean step in brightness along one row of the cloth. */
function detailOf(cutout: Picture, { seams }: Pattern, y: number): number {
  const lumas = evenSteps(0.15, 0.85, 40).map(share =>
    lumaAt(
      cutout,
      Math.round(y) * cutout.width + Math.round(mix(seams.left(y), seams.right(y), share)),
    ),
  );
  return mean(lumas.slice(1), (luma, i) => Math.abs(luma - lumas[i])) ?? 0;
}
