import { mean, quantile, range } from 'd3-array';
import { clamp, middleOf, OUTWARD, pairOf, SIDES, type Curve, type Side } from '../../geometry';
import { Region } from '../../person/reading';
import { valueAt } from '../../raster';
import { Part, type SkirtShape, type TrousersShape } from '../reading';
import { edgeThrough, firstWhere } from './edges';
import { layRow, type Layout } from './layout';
import { legLines } from './pieces';
import type { Upright } from './upright';

/** A waistband that a top hangs over is taken to lie at least this far above the hip joints. */
const LOWEST_WAIST_CM = 11;

export function laySkirt(layout: Layout, upright: Upright): SkirtShape {
  const { regions, cm, isCloth } = upright;
  const middle = regions.width / 2;
  const top = readWaist(upright);
  const lowestAt = (x: number) => firstWhere(regions.height, top, y => isCloth(x, y));
  const level =
    quantile(range(middle - 12 * cm, middle + 12 * cm, cm), 0.7, lowestAt) ?? top + 40 * cm;
  const onHem = (x: number) => {
    const y = lowestAt(x);
    return y !== null && y > level - 0.15 * (level - top) ? y : null;
  };
  const hem = range(regions.width).map(edgeThrough([0, regions.width], cm, onHem, level));
  const seams = pairOf(side => readOutseam(upright, side, [top, level - 3 * cm]));

  for (let y = top; y < regions.height; y++) {
    const partAt = (x: number) => (y < hem[x] ? Part.body : Part.none);
    layRow(layout, y, [seams.left(y), seams.right(y)], partAt, isCloth);
  }
  return {
    kind: 'skirt',
    waist: pairOf(side => ({ x: seams[side](top), y: top })),
    hem: pairOf(side => ({ x: seams[side](level), y: hem[Math.round(seams[side](level))] })),
  };
}

export function layTrousers(layout: Layout, upright: Upright): TrousersShape {
  const { pose, regions, cm, isCloth } = upright;
  const top = readWaist(upright);
  const hips = middleOf(pose.hip).y;
  const legs = legLines(pose);
  const parting = (y: number) => (legs.left(y) + legs.right(y)) / 2;
  const fork = Math.round(Math.max(hips + 11 * cm, top + 25 * cm));

  const endOf = (side: Side) => {
    const isLeg = (y: number) => [0, 2].every(above => isCloth(legs[side](y), y - above * cm));
    return firstWhere(regions.height, fork + 3 * cm, isLeg);
  };
  // The nearer foot looks lower.
  const end = Math.round(mean(SIDES, endOf) ?? fork + 3 * cm);

  const tubes = pairOf(side => {
    const way = OUTWARD[side];
    const outer = readOutseam(upright, side, [top, end - cm]);
    const innerAt = (y: number) => {
      const limit = parting(y) - way * 2 * cm;
      const x = firstWhere(legs[side](y), limit, column => !isCloth(column, y)) ?? parting(y);
      // Where one leg is behind the other, it is still as wide as a leg.
      return outer(y) - way * Math.max(way * (outer(y) - x), 7 * cm);
    };
    return { outer, inner: edgeThrough([fork, end - cm], 1.5 * cm, innerAt, parting(fork)) };
  });

  for (let y = top; y < fork; y++) {
    layRow(layout, y, [tubes.left.outer(y), tubes.right.outer(y)], () => Part.body, isCloth);
  }
  for (const side of SIDES) {
    const { outer, inner } = tubes[side];
    const part = side === 'left' ? Part.leftLimb : Part.rightLimb;
    for (let y = fork; y < end; y++) {
      const edges = [outer(y), inner(y)];
      layRow(layout, y, [Math.min(...edges), Math.max(...edges)], () => part, isCloth);
    }
  }
  return {
    kind: 'trousers',
    waist: pairOf(side => ({ x: tubes[side].outer(top), y: top })),
    crotch: { x: parting(fork), y: fork },
    cuffs: pairOf(side => {
      const { outer, inner } = tubes[side];
      return { outer: { x: outer(end), y: end }, inner: { x: inner(end), y: end } };
    }),
  };
}

function readWaist({ pose, regions, cm, isCloth }: Upright): number {
  const hips = middleOf(pose.hip);
  const highestAt = (x: number) => firstWhere(0, regions.height, y => isCloth(x, y));
  const seen = quantile(range(hips.x - 10 * cm, hips.x + 10 * cm, cm), 0.3, highestAt) ?? Infinity;
  return Math.round(clamp(seen, 0, hips.y - LOWEST_WAIST_CM * cm));
}

function readOutseam(upright: Upright, side: Side, rows: [number, number]): Curve {
  const { regions, cm, isCloth } = upright;
  const middle = regions.width / 2;
  const way = OUTWARD[side];
  const edgeAt = (y: number) => {
    const x = firstWhere(middle + way * (middle - 2), middle - way * 10 * cm, at => isCloth(at, y));
    if (x === null) return null;
    const inTheOpen = valueAt(regions, x + way * 0.6 * cm, y) === Region.background;
    return inTheOpen || way * (x - middle) > 15 * cm ? x : null;
  };
  return edgeThrough(rows, 1.5 * cm, edgeAt, middle + way * 17 * cm);
}
