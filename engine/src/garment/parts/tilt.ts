import { greatest, range } from 'd3-array';
import { add, rotate, scale, type Point } from '../../geometry';
import { INSIDE, type Picture } from '../../raster';

const DEGREE = Math.PI / 180;
const SAMPLES_ALONG = 56;

/** An outline that mirrors itself this well has its axis of symmetry for a spine. */
const SYMMETRIC = 0.93;

/** Gives, for a tilt, the share of the garment that its mirror image about that axis covers. */
function symmetryOf({ width, height, data }: Picture): (tilt: number) => number {
  const covers = (x: number, y: number) =>
    x >= 0 &&
    y >= 0 &&
    x < width &&
    y < height &&
    data[((y | 0) * width + (x | 0)) * 4 + 3] >= INSIDE;
  const step = Math.max(width, height) / SAMPLES_ALONG;
  // Each row starts somewhere else, so that no upright edge falls between all the samples.
  const points: Point[] = range(step / 2, height, step)
    .flatMap((y, row) => range(((row * 0.618) % 1) * step, width, step).map(x => ({ x, y })))
    .filter(({ x, y }) => covers(x, y));
  const centre = scale(points.reduce(add, { x: 0, y: 0 }), 1 / points.length);

  return tilt => {
    const across = rotate({ x: 1, y: 0 }, -tilt);
    const mirrored = points.filter(({ x, y }) => {
      const twice = 2 * ((x - centre.x) * across.x + (y - centre.y) * across.y);
      return covers(x - twice * across.x, y - twice * across.y);
    });
    return mirrored.length / points.length;
  };
}

/** Checks the tilt that the key points suggest against the outline, which is more exact. */
export function confirmTilt(cutout: Picture, suggested: number): number {
  const symmetry = symmetryOf(cutout);
  const nearest = Math.round(suggested / DEGREE);
  const tilts = [0, ...range(nearest - 6, nearest + 7)].map(degrees => degrees * DEGREE);
  const best = greatest(tilts, symmetry) ?? 0;
  if (symmetry(best) - symmetry(0) < 0.012) return 0;
  if (symmetry(best) > SYMMETRIC && Math.abs(best - suggested) < Math.abs(suggested)) return best;
  return Math.abs(suggested) > 7 * DEGREE ? suggested : 0;
}
