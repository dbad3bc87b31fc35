import { greatest, leastIndex, mean, median } from 'd3-array';
import { contours } from 'd3-contour';
import { Part, type GarmentReading } from '../../garment/reading';
import type { SkirtShape, TorsoShape, TrousersShape } from '../../garment/reading';
import { curveThrough, distance, evenSteps, lengthOf, middleOf, OUTWARD } from '../../geometry';
import { pairOf, respace, rolling, smoothPath } from '../../geometry';
import type { Curve, Pair, Path, Point } from '../../geometry';
import { valueAt, type Mask } from '../../raster';

export type Clothing = GarmentReading<TorsoShape | TrousersShape | SkirtShape>;

/** The part of a garment that goes round the trunk, in the cut-out's pixels. */
export interface Pattern {
  /** The y of the shoulders' highest point, or of the waistband. */
  top: number;
  /** The y where the side seams begin. */
  seamTop: number;
  /** The y of the garment's lowest edge. */
  hem: number;
  /** The x of each side seam, without its wrinkles. */
  seams: Pair<Curve>;
  widthAt: Curve;
}

export function readPattern({ shape, parts }: Clothing): Pattern {
  const starts = shape.kind === 'torso' ? shape.armpit : shape.waist;
  const seams = pairOf(side => {
    const start = starts[side];
    const end = shape.kind === 'trousers' ? shape.crotch : shape.hem[side];
    const rows = evenSteps(start.y, Math.max(end.y, start.y + 8), 26).slice(1, -1);
    const edges = rows.map(y => {
      let x = side === 'left' ? 0 : parts.width - 1;
      const wanted = (part: number) =>
        shape.kind === 'torso' ? part === Part.body : part !== Part.none;
      while (x >= 0 && x < parts.width && !wanted(valueAt(parts, x, y))) x -= OUTWARD[side];
      return x >= 0 && x < parts.width ? x : start.x;
    });
    const smooth = rolling(rolling(edges, 1, median), 2, mean);
    return curveThrough(rows.map((y, i) => [y, smooth[i]]));
  });
  const seamTop = middleOf(starts).y;
  return {
    top: shape.kind === 'torso' ? middleOf(shape.neck).y : seamTop,
    seamTop,
    hem:
      shape.kind === 'trousers'
        ? middleOf(pairOf(side => shape.cuffs[side].inner)).y
        : lowestRow(parts),
    seams,
    widthAt: y => Math.max(1, seams.right(y) - seams.left(y)),
  };
}

/** Passes over ties and tassels that hang below the hem. */
function lowestRow({ width, height, data }: Mask): number {
  for (let y = height - 1; y > 0; y--) {
    let filled = 0;
    for (let x = 0; x < width; x++) if (data[y * width + x] === Part.body) filled++;
    if (filled > width * 0.12) return y;
  }
  return height - 1;
}

const OUTLINE_CELLS = 180;

/** Gives the smooth stretch of a part's outline between any two points on it. */
export function outlineOf(parts: Mask, part: Part): (from: Point, to: Point) => Path {
  const cell = Math.max(parts.width, parts.height) / OUTLINE_CELLS;
  const [columns, rows] = [Math.ceil(parts.width / cell), Math.ceil(parts.height / cell)];
  const cells = new Array<number>(columns * rows);
  for (let i = 0; i < cells.length; i++) {
    const label = valueAt(
      parts,
      ((i % columns) + 0.5) * cell,
      (Math.floor(i / columns) + 0.5) * cell,
    );
    cells[i] = label === part ? 1 : 0;
  }
  const { coordinates } = contours().size([columns, rows]).smooth(false).contour(cells, 0.5);
  const ring = (greatest(coordinates, ([shell]) => shell.length)?.[0] ?? []).map(([x, y]) => ({
    x: x * cell,
    y: y * cell,
  }));

  return (from, to) => {
    const [start, end] = [from, to].map(
      end => leastIndex(ring, point => distance(point, end)) ?? 0,
    );
    const turned = [...ring.slice(start), ...ring.slice(0, start)];
    const split = (end - start + ring.length) % ring.length;
    const arc = split < ring.length / 2 ? turned.slice(0, split) : turned.slice(split).reverse();
    const traced = [from, ...arc.slice(2, -2), to];
    const wanders = lengthOf(traced) > 1.9 * distance(from, to);
    return smoothPath(respace(wanders ? [from, to] : traced, 25), 2);
  };
}
