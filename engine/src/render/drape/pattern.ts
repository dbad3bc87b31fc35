import { greatest, leastIndex, mean, median } from 'd3-array';
import { contours } from 'd3-contour';
import { Part, type Cuff, type GarmentReading } from '../../garment/reading';
import type { SkirtShape, TorsoShape, TrousersShape } from '../../garment/reading';
import {
  clamp,
  curveThrough,
  distance,
  evenSteps,
  lengthOf,
  middleOf,
  OUTWARD,
} from '../../geometry';
import { mix, spanOf, pairOf, respace, rolling, smoothPath } from '../../geometry';
import type { Curve, Pair, Path, Point } from '../../geometry';
import { valueAt, type Mask } from '../../raster';
import { measureFanRise, measureSplayRise } from './fan';
import { measureRowSkew, type RowSkew } from './rowSkew';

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
  getRowSkew: RowSkew;
}

export function readPattern({ category, shape, parts }: Clothing): Pattern {
  const starts = shape.kind === 'torso' ? shape.armpit : shape.waist;
  const flatSeams = pairOf(side => {
    const start = starts[side];
    const end = shape.kind === 'trousers' ? shape.crotch : shape.hem[side];
    const rows = evenSteps(start.y, Math.max(end.y, start.y + 8), 26).slice(1, -1);
    const edges = rows.map(y => {
      let x = side === 'left' ? 0 : parts.width - 1;
      const wanted = (part: number) =>
        shape.kind === 'torso' ? part === Part.body : part !== Part.none;
      // A ribbon or belt that hangs beside the garment is too narrow to pass for its edge.
      const isEdge = () =>
        [0, 0.06, 0.12, 0.18, 0.24].every(depth =>
          wanted(valueAt(parts, x - OUTWARD[side] * depth * spanOf(starts), y)),
        );
      while (x >= 0 && x < parts.width && !isEdge()) x -= OUTWARD[side] * 2;
      const straight = mix(
        start.x,
        end.x,
        shape.kind === 'trousers' ? 0 : (y - start.y) / Math.max(8, end.y - start.y),
      );
      if (x < 0 || x >= parts.width) return straight;
      const underSleeve =
        valueAt(parts, straight, y) !== Part.none && OUTWARD[side] * (straight - x) > 0;
      return underSleeve ? mix(x, straight, 0.7) : x;
    });
    // Under the arm, a stray piece of sleeve would pass for a sudden widening.
    const lean = (rows[1] - rows[0]) * 0.25;
    for (let i = shape.kind === 'torso' ? 7 : -1; i >= 0; i--) {
      edges[i] = clamp(edges[i], edges[i + 1] - lean, edges[i + 1] + lean);
    }
    // Smoothing must not bridge a nipped waist, or the cloth there falls short of the body.
    const despiked = rolling(edges, 1, median);
    const chooseInner = side === 'left' ? Math.max : Math.min;
    const smooth = rolling(rolling(edges, 2, median), 2, mean).map((x, i) =>
      chooseInner(x, despiked[i]),
    );
    return curveThrough(rows.map((y, i) => [y, smooth[i]]));
  });
  const seamTop = middleOf(starts).y;
  const hem =
    shape.kind === 'trousers'
      ? middleOf(pairOf(side => shape.cuffs[side].inner)).y
      : lowestRow(parts);
  const getFanRise =
    shape.kind === 'trousers'
      ? measureSplayRise(shape)
      : measureFanRise(flatSeams, { seamTop, hemCorners: middleOf(shape.hem).y, hem });
  // A skirt's level rings are arcs, and those of shorts are straight along each leg.
  const fanExponent = shape.kind === 'trousers' ? 1 : 2;
  const hasSkirt = category === 'dress' || shape.kind === 'skirt';
  const getTilt =
    shape.kind === 'trousers' ? () => 0 : measureRowSkew(parts, starts, shape.hem, hasSkirt);
  const seams = pairOf(side => (row: number) => flatSeams[side](row - getFanRise(row)));
  return {
    top: shape.kind === 'torso' ? middleOf(shape.neck).y : seamTop,
    seamTop,
    hem,
    seams,
    widthAt: y => Math.max(1, seams.right(y) - seams.left(y)),
    getRowSkew: (row, across) =>
      getTilt(row, across) - getFanRise(row) * Math.abs(across) ** fanExponent,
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

const OUTLINE_CELLS = 110;

/** The two smooth edges of a sleeve or leg, each from its seam to its cuff. */
export function traceEdges(
  parts: Mask,
  part: Part,
  seam: Cuff,
  cuff: Cuff,
): Record<keyof Cuff, Path> {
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

  const placeOf = (mark: Point) => leastIndex(ring, point => distance(point, mark)) ?? 0;
  const trace = (from: Point, to: Point, opposite: Point) => {
    const start = placeOf(from);
    const turned = [...ring.slice(start), ...ring.slice(0, start)];
    const [split, avoided] = [to, opposite].map(
      mark => (placeOf(mark) - start + ring.length) % ring.length,
    );
    const arc = avoided > split ? turned.slice(0, split) : turned.slice(split).reverse();
    const traced = [from, ...arc.slice(2, -2), to];
    const wanders = lengthOf(traced) > 1.9 * distance(from, to);
    return smoothPath(respace(wanders ? [from, to] : traced, 25), 3);
  };
  return {
    outer: trace(seam.outer, cuff.outer, seam.inner),
    inner: trace(seam.inner, cuff.inner, seam.outer),
  };
}
