import { max, min } from 'd3-array';
import { Part } from '../../garment/reading';
import { clamp, evenSteps, mix, OUTWARD, smoothstep } from '../../geometry';
import type { Curve, Pair, Warp } from '../../geometry';
import { findLabelRuns, type Mask } from '../../raster';
import type { Body } from '../body/body';
import { meshOver, type Panel, type Vertex } from '../mesh';
import { buildRowSpans, type RowSpans } from '../rowSpans';
import { computeChestDrape, hangingFolds } from './folds';
import { buildEaseCurve, type Trunk } from './trunk';

const COLUMN_COUNT = 36;
const ROW_SPACING_CM = 1.5;

interface Sewing {
  parts: Mask;
  warp: Warp;
  /** The x of the panel's edges on each row of the cut-out. */
  edges: Pair<Curve>;
  /** The last row that belongs to the panel. */
  end: number;
  /** The y in the photo below which another panel takes over. */
  maxY?: number;
  armsFrom: number;
}

export function sewTrunk(trunk: Trunk, body: Body, sewing: Sewing): Panel {
  const getEase = buildEaseCurve(trunk.cut, body);
  const rowCount = Math.ceil(clamp((sewing.end * trunk.cut.cmPerPixel) / ROW_SPACING_CM, 20, 64));
  const rows = evenSteps(-2, sewing.end, rowCount);
  const mesh = meshOver(rows, chooseColumns(sewing, rows), (v, u) =>
    buildVertex(trunk, body, sewing, getEase, u, v),
  );
  return {
    part: Part.body,
    mesh,
    behind: sewing.armsFrom,
    clip: clipToOutline(trunk, body, sewing.maxY),
  };
}

/** Spans the garment's body and its seams, and none of the width that only the sleeves take. */
function chooseColumns({ parts, edges }: Sewing, rows: number[]): number[] {
  const { width } = parts;
  const xs = [
    ...rows.flatMap(row => [edges.left(row), edges.right(row)]),
    ...findLabelRuns(parts, Part.body).flatMap(({ start, end }) => [
      start % width,
      (end - 1) % width,
    ]),
  ];
  const margin = 2 + 0.01 * width;
  return evenSteps((min(xs) ?? 0) - margin, (max(xs) ?? width) + margin, COLUMN_COUNT);
}

function buildVertex(
  { pattern, cut, outline }: Trunk,
  { pixelsPerCm, levels }: Body,
  { warp, edges }: Sewing,
  getEase: Curve,
  u: number,
  v: number,
): Vertex {
  const { x, y } = warp({ x: u, y: v });
  const left = outline.left(y);
  const right = outline.right(y);
  const across = clamp((2 * x - left - right) / (right - left), -1, 1);
  const belowYoke = smoothstep(levels.shoulder - 4 * pixelsPerCm, levels.chest, y);
  const dropCm = (y - Math.max(cut.top, levels.armpit)) / pixelsPerCm;
  const chestDrape =
    cut.top < levels.chest ? computeChestDrape(across, (y - levels.chest) / pixelsPerCm) : 0;
  const inside = Math.min(u - edges.left(v), edges.right(v) - u, pattern.hem - v);
  return {
    x,
    y,
    u,
    v,
    across: across * mix(0.55, 1, belowYoke),
    inset: inside * cut.cmPerPixel * pixelsPerCm,
    relief:
      chestDrape + belowYoke * hangingFolds(across, dropCm, getEase(Math.min(y, levels.crotch))),
    lift: 1,
  };
}

/** Trims the wrinkles that a garment lying flat has along its sides, and a hanging one has not. */
function clipToOutline(
  { pattern, rowY, outline }: Trunk,
  { pixelsPerCm }: Body,
  maxY = Infinity,
): RowSpans {
  const [top, hem] = [rowY(pattern.seamTop), rowY(pattern.hem)];
  const flare = smoothstep(
    1.1,
    1.4,
    pattern.widthAt(pattern.hem) / pattern.widthAt(pattern.seamTop),
  );
  return buildRowSpans(hem + 10 * pixelsPerCm, (side, y) => {
    if (y > maxY) return -OUTWARD[side] * Infinity;
    // Armholes and the corners of a flared hem lie outside the outline.
    const nearEnd = Math.max(
      smoothstep(4 * pixelsPerCm, 0, y - top),
      smoothstep(12 * pixelsPerCm, 0, hem - y) * flare,
    );
    return outline[side](y) + OUTWARD[side] * (y < top ? Infinity : 6 * pixelsPerCm * nearEnd);
  });
}
