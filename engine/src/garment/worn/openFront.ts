// The parser gives a jacket and the top beneath it one label. The top is the strip down the front that
// has none of the colours of the sleeves and sides.
import { mean, median, range } from 'd3-array';
import { clamp, curveThrough, middleOf, mix, OUTWARD, pairOf, rolling } from '../../geometry';
import { SIDES, smoothstep, spanOf, type Pair } from '../../geometry';
import type { Size } from '../../raster';
import { Part, type TorsoShape } from '../reading';
import { createColourDistance } from '../repair/colourTest';
import type { PanelRaster } from './rasterisePanels';
import { pixelsOf } from './swatch';

const MIN_INNER_CONTRAST = 20;
// Fractions of the chest's width.
const MAX_OPENING_WIDTH = 0.8;
/** A narrower strip is a zip or a placket. */
const MIN_OPENING_WIDTH = 0.17;
const MAX_TIE_WIDTH = 0.25;
const MIN_ROW_WIDTH = 0.05;
const MIN_OPENING_DEPTH = 0.3;
/** Hands in pockets push the fronts apart. They hang this near each other with the arms down. */
const MAX_DRAWN_WIDTH = 0.34;
/** A front that is open on this fraction of its rows is open throughout. */
const OPEN_ROW_FRACTION = 0.75;
const SMOOTHING_RADIUS_CM = 5;
/** A more ragged edge is a pattern or a scarf, and cutting along it would look torn. */
const MAX_EDGE_ERROR_CM = 1.5;
/** Cut beyond the smoothed edge, so that no sliver of the inner top remains. */
const MARGIN_CM = 0.6;

interface OpeningRow extends Pair<number> {
  y: number;
  /** The mean distance of the two smoothed edges from the traced ones. */
  error: number;
}

/** Scores a pixel 1 in an opening, -1 on the outer garment and 0 where it is occluded. */
type OpeningScore = (pixel: number) => number;

function createOpeningScore(raster: PanelRaster, { armpit, neck }: TorsoShape): OpeningScore {
  const { cutout, parts, visible, uncovered } = raster;
  const isOuter = (pixel: number) =>
    Math.abs((pixel % parts.width) - middleOf(armpit).x) > (MAX_OPENING_WIDTH * spanOf(armpit)) / 2;
  const outer = pixelsOf(visible, [255]).filter(isOuter);
  // Sleeves can have a colour of their own, so they and the sides are modelled separately.
  const distances = [true, false]
    .map(isBody => outer.filter(pixel => (parts.data[pixel] === Part.body) === isBody))
    .filter(pixels => pixels.length > 0)
    .map(pixels => createColourDistance(cutout, pixels));
  return (pixel: number) => {
    const x = pixel % parts.width;
    if (parts.data[pixel] === Part.none) return x > neck.left.x && x < neck.right.x ? 1 : -1;
    if (uncovered.data[pixel]) return 1;
    if (!visible.data[pixel]) return 0;
    return distances.every(measure => measure(pixel) > MIN_INNER_CONTRAST) ? 1 : -1;
  };
}

/** The indices that bound the run of `scores` with the greatest sum, end excluded. */
function findBestRun(scores: number[]): [start: number, end: number] {
  let best: [number, number] = [scores.length / 2, scores.length / 2];
  for (let i = 0, start = 0, total = 0, bestTotal = 0; i < scores.length; i++) {
    if (total <= 0) [start, total] = [i, 0];
    total += scores[i];
    if (total > bestTotal) [best, bestTotal] = [[start, i + 1], total];
  }
  return best;
}

/** The opening's edges on each centimetre from the neck to the hem. They coincide where it is closed. */
function traceOpening(
  { width }: Size,
  shape: TorsoShape,
  cm: number,
  getScore: OpeningScore,
): OpeningRow[] {
  const halfWidth = (MAX_OPENING_WIDTH * spanOf(shape.armpit)) / 2;
  const [firstX, step] = [middleOf(shape.armpit).x - halfWidth, cm / 2];
  const columns = range(firstX, firstX + 2 * halfWidth, step).map(Math.round);
  const rows = range(middleOf(shape.neck).y, middleOf(shape.hem).y, cm).map(Math.round);
  const runs = rows.map(y => findBestRun(columns.map(x => getScore(y * width + x))));
  const traced = pairOf(side =>
    runs.map(run => firstX + (run[side === 'left' ? 0 : 1] - 0.5) * step),
  );
  const smoothed = pairOf(side =>
    rolling(rolling(traced[side], SMOOTHING_RADIUS_CM, median), SMOOTHING_RADIUS_CM, mean),
  );
  return rows.map((y, i) => ({
    y,
    ...pairOf(side => smoothed[side][i]),
    error: mean(SIDES, side => Math.abs(smoothed[side][i] - traced[side][i])) ?? 0,
  }));
}

/** The rows from the start of `rows` up to the first closed one, if they make a plausible opening. */
function takeOpenRows(rows: OpeningRow[], chestWidth: number, cm: number): OpeningRow[] {
  const getWidth = ({ left, right }: OpeningRow) => (right - left) / chestWidth;
  const closedIndex = rows.findIndex(row => getWidth(row) < MIN_ROW_WIDTH);
  const open = closedIndex < 0 ? rows : rows.slice(0, closedIndex);
  const width = median(open, getWidth) ?? 0;
  // A front that differs from side to side is a panel or a print.
  const isStrip = width > MIN_OPENING_WIDTH && width < 0.9 * MAX_OPENING_WIDTH;
  return isStrip && open.length * cm > MIN_OPENING_DEPTH * chestWidth ? open : [];
}

/** Marks for inpainting what remains of the inner top beside the traced opening, such as its collar. */
function hideInnerColours(
  { cutout, parts, visible }: PanelRaster,
  rows: OpeningRow[],
  getScore: OpeningScore,
) {
  const inner = rows.flatMap(({ y, left, right }) =>
    range(Math.ceil(left), right).map(x => y * parts.width + x),
  );
  const measureDistance = createColourDistance(cutout, inner);
  for (let pixel = 0; pixel < parts.data.length; pixel++) {
    if (parts.data[pixel] !== Part.body || !visible.data[pixel]) continue;
    if (measureDistance(pixel) < MIN_INNER_CONTRAST && getScore(pixel) > 0) visible.data[pixel] = 0;
  }
}

/** Stretches one front, in place, so that its edge moves from `from` to `to`. `seamX` stays still. */
function stretchFront(
  { cutout, visible }: PanelRaster,
  y: number,
  seamX: number,
  from: number,
  to: number,
) {
  const rowStart = y * cutout.width;
  const colours = cutout.data.slice(rowStart * 4, (rowStart + cutout.width) * 4);
  const visibilities = visible.data.slice(rowStart, rowStart + cutout.width);
  for (let x = Math.round(Math.min(seamX, to)); x <= Math.round(Math.max(seamX, to)); x++) {
    if (cutout.data[(rowStart + x) * 4 + 3] === 0) continue;
    const source = Math.round(mix(seamX, from, (x - seamX) / (to - seamX)));
    cutout.data.set(colours.subarray(source * 4, source * 4 + 3), (rowStart + x) * 4);
    visible.data[rowStart + x] = visibilities[source];
  }
}

function eraseRow(
  { cutout, parts, visible }: PanelRaster,
  y: number,
  { left, right }: Pair<number>,
): void {
  for (let x = Math.ceil(left); x < right; x++) {
    const pixel = y * parts.width + x;
    cutout.data[pixel * 4 + 3] *= clamp(1 - Math.min(x - left, right - x), 0, 1);
    if (cutout.data[pixel * 4 + 3] > 0) continue;
    parts.data[pixel] = Part.none;
    visible.data[pixel] = 0;
  }
}

/**
 * Erases, in place, what shows through an open front, and returns whether there was one. An opening of
 * part of the length may be a contrasting yoke or an uneven hem, so it counts only if `isJacket`.
 */
export function eraseOpenFront(
  raster: PanelRaster,
  shape: TorsoShape,
  cm: number,
  isJacket: boolean,
): boolean {
  const { armpit, neck, neckline } = shape;
  const [centreX, chestWidth] = [middleOf(armpit).x, spanOf(armpit)];
  const getScore = createOpeningScore(raster, shape);
  const rows = traceOpening(raster.parts, shape, cm, getScore);
  const front = rows.filter(({ y }) => y > neckline.y);
  const fromNeck = takeOpenRows(front, chestWidth, cm);
  const fromHem = takeOpenRows(front.toReversed(), chestWidth, cm);
  const openRows = [...new Set([...fromNeck, ...fromHem])];
  const isWideOpen =
    openRows.length > OPEN_ROW_FRACTION * front.length &&
    (median(fromNeck, ({ left, right }) => right - left) ?? 0) > MAX_TIE_WIDTH * chestWidth;
  if (openRows.length === 0 || !(isJacket || isWideOpen)) return false;
  if ((mean(openRows, row => row.error) ?? 0) > MAX_EDGE_ERROR_CM * cm) return false;
  hideInnerColours(raster, openRows, getScore);

  const closedTop = (fromNeck.at(-1)?.y ?? -Infinity) + cm;
  const closedBottom = (fromHem.at(-1)?.y ?? Infinity) - cm;
  const traced = pairOf(side => curveThrough(rows.map(row => [row.y, row[side]])));
  for (let y = 0; y < raster.parts.height; y++) {
    if (y > closedTop && y < closedBottom) continue;
    const tracedCentre = (traced.left(y) + traced.right(y)) / 2;
    const tracedHalfWidth = traced.right(y) - tracedCentre;
    // The margin turns negative where the opening is narrow, so that a V ends in a point.
    const halfWidth = tracedHalfWidth + Math.min(MARGIN_CM * cm, tracedHalfWidth - 1.5 * cm);
    const maxWidth = mix(
      spanOf(neck),
      MAX_DRAWN_WIDTH * chestWidth,
      smoothstep(neck.left.y, armpit.left.y, y),
    );
    const drawnHalfWidth = Math.min(halfWidth, maxWidth / 2);
    const slack = maxWidth / 2 - drawnHalfWidth;
    const drawnCentre = clamp(tracedCentre, centreX - slack, centreX + slack);
    const drawn = pairOf(side => drawnCentre + OUTWARD[side] * drawnHalfWidth);
    for (const side of SIDES) {
      stretchFront(
        raster,
        y,
        armpit[side].x,
        tracedCentre + OUTWARD[side] * halfWidth,
        drawn[side],
      );
    }
    eraseRow(raster, y, drawn);
  }
  return true;
}
