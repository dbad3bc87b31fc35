import { extent, range } from 'd3-array';
import { middleOf, spanOf } from '../../geometry';
import { blankMask, dilate, distanceTo, islandsOf, maskWhere, type Mask } from '../../raster';
import { scoreColour, type ColourModel } from '../cutout/palette';
import { Part } from '../reading';
import { createColourDistance, createColourTest } from './colourTest';
import type { PartedCutout } from './grid';
import { findSideFringes, listLimbStrips } from './sideFringes';

/** Above zero, since the colour model counted the trapped backdrop as cloth. */
const MAX_BACKDROP_SCORE = 0.7;

// Fractions of the garment's size.
const MAX_GAP_WIDTH = 0.13;
/** A shorter patch is a zip, a button or a letter. */
const MIN_GAP_HEIGHT = 0.08;
const CUFF_HEIGHT = 0.06;
const MAX_FRINGE_WIDTH = 0.05;

// Fractions of the waist's width.
const MAX_CLIP_SIZE = 0.22;
const MIN_CLIP_OFFSET = 0.18;

const MIN_CLIP_CONTRAST = 30;

/** The cloth on both sides of the gaps under the arms, or of the gap between the legs. */
function findGapBorders({ parts, shape }: PartedCutout, garmentSize: number): Mask {
  if (shape.kind === 'skirt' || !shape.cuffs) return blankMask(parts);
  const [toBody, toLeft, toRight] = [Part.body, Part.leftLimb, Part.rightLimb].map(
    part => distanceTo(maskWhere(parts, cell => parts.data[cell] === part)).data,
  );
  const measureGap = (cell: number) =>
    shape.kind === 'torso'
      ? toBody[cell] + Math.min(toLeft[cell], toRight[cell])
      : toLeft[cell] + toRight[cell];
  const top = shape.kind === 'torso' ? middleOf(shape.armpit).y : shape.crotch.y;
  const { left, right } = shape.cuffs;
  const bottom = Math.max(left.inner.y, right.inner.y) - CUFF_HEIGHT * garmentSize;
  return maskWhere(parts, cell => {
    const y = cell / parts.width;
    if (parts.data[cell] === Part.none || y < top || y > bottom) return false;
    return measureGap(cell) < MAX_GAP_WIDTH * garmentSize;
  });
}

/** Narrow patches of a foreign colour at the top of a waistband, away from its fastening. */
function findClips({ cutout, parts, shape }: PartedCutout): Int32Array[] {
  if (shape.kind === 'torso') return [];
  const { width, data } = parts;
  const [centre, waistWidth] = [middleOf(shape.waist), spanOf(shape.waist)];
  const getDepth = (cell: number) => (cell / width - centre.y) / waistWidth;
  const seat = range(data.length).filter(
    cell => data[cell] === Part.body && getDepth(cell) < 2 * MAX_CLIP_SIZE,
  );
  const measureDistance = createColourDistance(cutout, seat);
  const foreign = blankMask(parts);
  for (const cell of seat) if (measureDistance(cell) > MIN_CLIP_CONTRAST) foreign.data[cell] = 255;
  return islandsOf(foreign).filter(patch => {
    const [left = 0, right = 0] = extent(patch, cell => ((cell % width) - centre.x) / waistWidth);
    return (
      right - left < MAX_CLIP_SIZE &&
      Math.abs(left + right) / 2 > MIN_CLIP_OFFSET &&
      patch.every(cell => getDepth(cell) < MAX_CLIP_SIZE) &&
      patch.some(cell => data[cell - 3 * width] !== Part.body)
    );
  });
}

/** Marks a hanger's clips, and backdrop that the mask kept under an arm or between the legs. */
export function findForeignCells(
  grid: PartedCutout,
  colourModel: ColourModel,
  garmentSize: number,
): Mask {
  const { cutout, parts } = grid;
  const gapBorders = findGapBorders(grid, garmentSize).data;
  const otherCloth = range(parts.data.length).filter(
    cell => parts.data[cell] !== Part.none && !gapBorders[cell],
  );
  const hasClothColour = createColourTest(cutout, otherCloth);
  const isBackdrop = (cell: number) =>
    gapBorders[cell] > 0 &&
    scoreColour(colourModel, cutout, cell) < MAX_BACKDROP_SCORE &&
    !hasClothColour(cell);
  const gaps = islandsOf(maskWhere(parts, isBackdrop)).filter(patch => {
    const [top = 0, bottom = 0] = extent(patch, cell => cell / parts.width);
    return bottom - top >= MIN_GAP_HEIGHT * garmentSize;
  });
  const inseams =
    grid.shape.kind === 'trousers' ? listLimbStrips(parts, MAX_FRINGE_WIDTH * garmentSize) : [];
  const foreign = findSideFringes(cutout, { parts, visible: parts, strips: inseams });
  for (const patch of [...findClips(grid), ...gaps]) {
    for (const cell of patch) foreign.data[cell] = 255;
  }
  return dilate(foreign, 2);
}
