import { extent, range } from 'd3-array';
import { middleOf, SIDES, spanOf } from '../../geometry';
import { blankMask, dilate, distanceTo, islandsOf, maskWhere, type Mask } from '../../raster';
import { scoreColour, type ColourModel } from '../cutout/palette';
import { Part } from '../reading';
import { createColourDistance, createColourTest } from './colourTest';
import type { PartedCutout } from './grid';

/** Above zero, since the colour model counted the trapped backdrop as cloth. */
const MAX_BACKDROP_SCORE = 0.7;

// Fractions of the garment's size.
const MAX_GAP_WIDTH = 0.13;
/** A shorter patch is a zip, a button or a letter. */
const MIN_GAP_HEIGHT = 0.08;
const CUFF_HEIGHT = 0.06;

// Fractions of the waist's width.
const MAX_CLIP_SIZE = 0.22;
const MIN_CLIP_OFFSET = 0.18;

/** Stricter than usual, since a wall in the shadow of the legs can pass for shaded cloth. */
const MIN_INSEAM_GAIN = 0.9;
const MIN_FOREIGN_CONTRAST = 28;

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
  for (const cell of seat)
    if (measureDistance(cell) > MIN_FOREIGN_CONTRAST) foreign.data[cell] = 255;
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

/** Patches along the inside of a leg, in colours that the outer half of each leg lacks. */
function findInseamPatches({ cutout, parts, shape }: PartedCutout): Int32Array[] {
  if (shape.kind !== 'trousers') return [];
  const rows = SIDES.flatMap(side =>
    range(0, parts.data.length, parts.width).map(start => {
      const cells = range(start, start + parts.width).filter(
        cell => parts.data[cell] === Part[`${side}Limb`],
      );
      return side === 'left' ? cells.reverse() : cells;
    }),
  );
  const outerHalves = new Set(rows.flatMap(cells => cells.slice(cells.length / 2)));
  const inseam = new Set(rows.map(cells => cells[0]));
  const measureDistance = createColourDistance(cutout, [...outerHalves], MIN_INSEAM_GAIN);
  const foreign = blankMask(parts);
  for (const cell of rows.flat())
    if (measureDistance(cell) > MIN_FOREIGN_CONTRAST) foreign.data[cell] = 255;
  // A cuff or a print runs on into the outer half.
  return islandsOf(foreign).filter(
    patch =>
      patch.some(cell => inseam.has(cell)) &&
      patch.filter(cell => outerHalves.has(cell)).length < 0.1 * patch.length,
  );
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
  const strips = [...islandsOf(maskWhere(parts, isBackdrop)), ...findInseamPatches(grid)].filter(
    patch => {
      const [top = 0, bottom = 0] = extent(patch, cell => cell / parts.width);
      return bottom - top >= MIN_GAP_HEIGHT * garmentSize;
    },
  );
  const foreign = blankMask(parts);
  for (const patch of [...findClips(grid), ...strips]) {
    for (const cell of patch) foreign.data[cell] = 255;
  }
  return dilate(foreign, 2);
}
