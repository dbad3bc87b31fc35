import { Part, type GarmentReading, type TorsoShape } from '../../garment/reading';
import { between, clamp, distance, evenSteps, lengthOf, middleOf, OUTWARD } from '../../geometry';
import { pairOf, pointAlong, SIDES, spanOf } from '../../geometry';
import type { Pair, Path, Pin, Point } from '../../geometry';
import { valueAt, type Mask } from '../../raster';
import type { Body } from '../body/body';
import { middleAt } from '../body/trunk';
import { CLOTH_CM, type Trunk } from './trunk';

export interface Yoke {
  pins: Pin[];
  /** The y of the garment's highest point, from which its chart's length is measured. */
  topY: number;
  /** Whether a hood or collar stands up, so that its inside shows beside the neck. */
  standsUp: boolean;
  /** What is left of each shoulder's outline beyond the garment's seam, for the sleeve to follow. */
  leads: Pair<Path>;
}

/** A hood or collar that stands up in its photo settles to this height when worn. */
const COLLAR_CM = 8;

/** Lays the garment's neck and shoulder seams along the wearer's shoulders. */
export function pinYoke(
  { shape, parts }: GarmentReading<TorsoShape>,
  trunk: Trunk,
  body: Body,
): Yoke {
  const { pixelsPerCm } = body;
  const lines = pairOf(side =>
    body.shoulders[side].map(({ x, y }, i, { length }) => ({
      x: x + OUTWARD[side] * CLOTH_CM * pixelsPerCm * (i / length),
      y: y - CLOTH_CM * pixelsPerCm * (shape.cuffs ? 2.5 - (2.5 * i) / length : 0.5),
    })),
  );
  if (shape.hangsFrom === 'bust')
    return {
      pins: [],
      topY: body.levels.armpit - pixelsPerCm,
      standsUp: false,
      leads: pairOf(side => lines[side].slice(-2)),
    };

  const { pattern, cut, outline, rowY } = trunk;
  const trueScale = cut.cmPerPixel * pixelsPerCm;
  const chest = outline.right(body.levels.armpit) - outline.left(body.levels.armpit);
  const yokeScale = Math.min(trueScale, (1.15 * chest) / pattern.widthAt(pattern.seamTop));
  const neckGap = (spanOf(shape.neck) * yokeScale - distance(lines.left[0], lines.right[0])) / 2;

  const seams = pairOf(side => {
    const length = lengthOf(lines[side]);
    const start = shape.hangsFrom === 'neck' ? 0 : clamp(neckGap, 0, length * 0.55);
    const seam = distance(shape.neck[side], shape.shoulder[side]) * yokeScale * cut.grade;
    const [least, most] = shape.cuffs
      ? [0.55, 0.97]
      : [0, shape.hangsFrom === 'shoulders' ? 0.72 : 0.56];
    const end = clamp(start + seam, length * least, length * most);
    return { start: shape.cuffs ? start : Math.max(0, Math.min(start, end - seam)), end, length };
  });
  const onShoulders = SIDES.flatMap(side =>
    evenSteps(0, 1, 5).map(share => ({
      from: ontoCloth(parts, between(shape.neck[side], shape.shoulder[side], share)),
      to: pointAlong(
        lines[side],
        seams[side].start + (seams[side].end - seams[side].start) * share,
      ),
    })),
  );
  const neck = pairOf(side => pointAlong(lines[side], seams[side].start));

  const collar = Math.min(pattern.top * trueScale * 0.85, COLLAR_CM * pixelsPerCm);
  const raise = (point: Point, by: number) => ({ x: point.x, y: point.y - by });
  const aboveNeck = SIDES.map(side => ({
    from: raise(shape.neck[side], pattern.top),
    to: raise(neck[side], collar),
  }));

  const row = (pattern.top + pattern.seamTop) / 2;
  const breastbone = {
    from: {
      x: (middleOf(shape.neck).x + middleAt(pattern.seams, pattern.seamTop)) / 2,
      y: row,
    },
    to: { x: (middleOf(neck).x + middleAt(outline, body.levels.armpit)) / 2, y: rowY(row) },
  };
  return {
    topY: middleOf(neck).y,
    standsUp: collar > 2.5 * pixelsPerCm && shape.hangsFrom === 'shoulders',
    pins: [
      ...onShoulders,
      ...(collar > pixelsPerCm && shape.hangsFrom !== 'straps' ? aboveNeck : []),
      breastbone,
    ],
    leads: pairOf(side =>
      evenSteps(seams[side].end, seams[side].length, 7)
        .slice(0, -1)
        .map(length => pointAlong(lines[side], length)),
    ),
  };
}

/** A shoulder can sag below the straight line between its ends, or bulge above it. */
function ontoCloth(parts: Mask, { x, y }: Point): Point {
  const rows = evenSteps(y - parts.width * 0.03, y + parts.width * 0.06, 30);
  const edge = rows.findIndex(row => valueAt(parts, x, row) !== Part.none);
  // Cloth from the first row on is a collar or a puffed sleeve, which should stand above.
  return { x, y: edge > 0 ? rows[edge] : y };
}
