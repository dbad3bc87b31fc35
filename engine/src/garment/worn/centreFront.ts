// On a turned model the centre front is off the midline, and the far side of the chest is out of sight.
import { mean, range } from 'd3-array';
import { between, clamp, evenSteps, middleOf, mix, OUTWARD, pairOf, spanOf } from '../../geometry';
import type { Pair, Pin, Point } from '../../geometry';
import { outOfFrame } from '../../pose/frame';
import { createColourDistance } from '../repair/colourTest';
import type { Edge } from './panel';
import type { Upright } from './upright';

const MIN_PRINT_CONTRAST = 45;
/** Relative to the armpits. */
const PRINT_ROWS_CM = range(-9, 9);
const PLAIN_ROWS_CM = range(14, 26);
// Fractions of the chest's visible width.
const MIN_PRINT_WIDTH = 0.45;
const MAX_PRINT_WIDTH = 0.88;
const MAX_OFFSET = 0.15;
const HIDDEN_WIDTH_PER_OFFSET = 1.3;
const COLUMN_FRACTIONS = evenSteps(0.02, 0.98, 49);

/** How far across the chest the middle of a wide print on plain cloth is, from 0 to 1. */
function findPrintCentre({ photo, frame, cm, isCloth }: Upright, armpits: Pair<Point>) {
  const sampleColumn = (fraction: number, rowsCm: number[]) =>
    rowsCm
      .map(dropCm => ({
        x: mix(armpits.left.x, armpits.right.x, fraction),
        y: middleOf(armpits).y + dropCm * cm,
      }))
      .filter(({ x, y }) => isCloth(x, y))
      .map(point => outOfFrame(frame, point))
      .map(({ x, y }) => Math.round(y) * photo.width + Math.round(x));
  const measureDistance = createColourDistance(
    photo,
    COLUMN_FRACTIONS.flatMap(fraction => sampleColumn(fraction, PLAIN_ROWS_CM)),
  );
  const isPrinted = (pixel: number) => measureDistance(pixel) > MIN_PRINT_CONTRAST;
  const printed = COLUMN_FRACTIONS.filter(
    fraction => sampleColumn(fraction, PRINT_ROWS_CM).filter(isPrinted).length >= 2,
  );
  const width = Math.max(...printed) - Math.min(...printed);
  const isSolid = printed.length > 0.8 * width * COLUMN_FRACTIONS.length;
  return isSolid && width > MIN_PRINT_WIDTH && width < MAX_PRINT_WIDTH ? mean(printed) : undefined;
}

/** The centre front's offset from the middle of `armpits`, as a fraction of their span. */
export function measureFrontOffset(upright: Upright, armpits: Pair<Point>, neckline: Point) {
  const printCentre = findPrintCentre(upright, armpits);
  const fraction = printCentre ?? (neckline.x - armpits.left.x) / spanOf(armpits);
  return {
    offset: clamp(fraction - 0.5, -MAX_OFFSET, MAX_OFFSET),
    hasPrint: printCentre !== undefined,
  };
}

/** The offset fades toward the hem, which hangs free of the chest. */
const fadeOffset = (offset: number, seam: Edge, index: number) =>
  offset * (1 - (index / (seam.length - 1)) ** 2);

export function pinCentreFront(seams: Pair<Edge>, offset: number): Pin[] {
  return range(0, seams.left.length - 3, 3).map(i => ({
    from: { x: 0, y: seams.left[i].from.y },
    to: between(seams.left[i].to, seams.right[i].to, 0.5 + fadeOffset(offset, seams.left, i)),
  }));
}

/**
 * Moves the pins of the far armhole and seam out beyond the silhouette. The hidden cloth is then
 * inpainted, where otherwise the half of a print beside it would be stretched to the seam.
 */
export function extendFarSide(
  armholes: Pair<Edge>,
  seams: Pair<Edge>,
  offset: number,
): Pair<Edge>[] {
  const maxShift = HIDDEN_WIDTH_PER_OFFSET * offset * (seams.right[0].to.x - seams.left[0].to.x);
  const shiftEdges = (edges: Pair<Edge>, getShift: (index: number) => number) =>
    pairOf(side =>
      OUTWARD[side] * offset > 0
        ? edges[side].map(({ from, to }, i) => ({ from, to: { x: to.x + getShift(i), y: to.y } }))
        : edges[side],
    );
  return [
    shiftEdges(armholes, i => (maxShift * i) / (armholes.left.length - 1)),
    shiftEdges(seams, i => fadeOffset(maxShift, seams.left, i)),
  ];
}
