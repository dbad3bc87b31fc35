import { INSIDE, lumaAt, type Size } from '@hemline/engine/raster';
import type { ScannedPiece } from '@hemline/engine/scan';
import { greatest, max, mean, range } from 'd3-array';
import type { Rail } from '../samples/sweeps';
import { percent } from './tables';

/** Every fourth pixel across and down for which a test holds, and their centre. */
function spotsWhere({ width, height }: Size, holds: (pixel: number) => boolean) {
  const spots = range(0, height, 4).flatMap(y =>
    range(0, width, 4)
      .filter(x => holds(y * width + x))
      .map(x => ({ x, y })),
  );
  const middle = (axis: 'x' | 'y') => Math.round(mean(spots, spot => spot[axis]) ?? 0);
  return { spots, centre: { x: middle('x'), y: middle('y') } };
}

/** Lays each cut-out on every true piece, centre on centre, and takes the one that looks most like it. */
export function matchUp(found: ScannedPiece[], { picture, pieces }: Rail, count: number) {
  const truths = range(count).map(i => spotsWhere(pieces, pixel => pieces.data[pixel] === i + 1));
  return found.flatMap((piece, order) => {
    const { cutout } = piece.reading;
    const { spots, centre } = spotsWhere(
      cutout,
      pixel => (cutout.data[pixel * 4 + 3] ?? 0) >= INSIDE,
    );
    const fits = truths.map((truth, index) => {
      let [shared, alike] = [0, 0];
      for (const { x, y } of spots) {
        const place =
          (y + truth.centre.y - centre.y) * pieces.width + x + truth.centre.x - centre.x;
        if (pieces.data[place] !== index + 1) continue;
        shared++;
        alike += Math.exp(
          -Math.abs(lumaAt(cutout, y * cutout.width + x) - lumaAt(picture, place)) / 30,
        );
      }
      const union = spots.length + truth.spots.length - shared;
      // Between two copies of one garment, the order along the rail decides.
      const offPlace = Math.abs(index / count - order / found.length);
      return { piece, index, iou: shared / union, fit: alike / union - offPlace };
    });
    return greatest(fits, ({ fit }) => fit) ?? [];
  });
}

/** Takes, for each true piece, the cut-outs that were matched to it. */
export function summariseMatches(pieces: { finds: { iou: number }[] }[]) {
  return {
    'found exactly once': percent(
      pieces.map(({ finds }) => finds.length === 1 && finds.every(({ iou }) => iou > 0.5)),
    ),
    'mean IoU': mean(pieces, ({ finds }) => max(finds, ({ iou }) => iou) ?? 0)?.toFixed(3),
  };
}
