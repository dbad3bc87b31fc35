import { extent, range } from 'd3-array';
import { middleOf, spanOf } from '../../geometry';
import { blankMask, dilate, distanceTo, islandsOf, maskWhere, type Mask } from '../../raster';
import { scoreColour, type ColourModel } from '../cutout/palette';
import { Part } from '../reading';
import { createColourTest } from './colourTest';
import type { PartedCutout } from './grid';
import { findSideFringes } from './sideFringes';

/** Above zero, since the colour model counted the trapped backdrop as cloth. */
const MAX_BACKDROP_SCORE = 0.7;

// Fractions of the garment's size.
const MAX_GAP_WIDTH = 0.13;
/** A shorter patch is a zip, a button or a letter. */
const MIN_GAP_HEIGHT = 0.08;
const CUFF_HEIGHT = 0.06;
const MAX_CLIP_DEPTH = 0.07;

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

/** Colours near the ends of a waistband that its middle lacks. */
function findClips({ cutout, parts, shape }: PartedCutout, garmentSize: number): Mask {
  if (shape.kind === 'torso') return blankMask(parts);
  const bottom = middleOf(shape.waist).y + MAX_CLIP_DEPTH * garmentSize;
  const waistband = { part: Part.body, top: 0, bottom, maxWidth: spanOf(shape.waist) / 3 };
  return findSideFringes(cutout, { parts, visible: parts, strips: [waistband] });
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
  const foreign = findClips(grid, garmentSize);
  for (const patch of islandsOf(maskWhere(parts, isBackdrop))) {
    const [top = 0, bottom = 0] = extent(patch, cell => cell / parts.width);
    if (bottom - top < MIN_GAP_HEIGHT * garmentSize) continue;
    for (const cell of patch) foreign.data[cell] = 255;
  }
  return dilate(foreign, 1.5);
}
