import { bisect, group, max, mode, range } from 'd3-array';
import { cropPicture, fieldOf, islandsOf, lumaAt, maskWhere, padBox } from '../../raster';
import type { Box, Picture } from '../../raster';
import { boxAround } from './findText';

/** Fainter marks than this are a JPEG's noise or a row's shading. */
const MIN_CONTRAST = 40;
/** The paper is the commonest shade, in steps of this many levels. */
const SHADE = 6;
/** A gap of this share of the text's height parts two cells. */
const CELL_GAP = 1;

export const rightOf = ({ left, width }: Box): number => left + width;
export const bottomOf = ({ top, height }: Box): number => top + height;
export const centreOf = ({ left, top, width, height }: Box) => ({
  x: left + width / 2,
  y: top + height / 2,
});

/** Sideways. Negative for the gap between two boxes. */
export const overlapOf = (a: Box, b: Box): number =>
  Math.min(rightOf(a), rightOf(b)) - Math.max(a.left, b.left);

export function unionOf(boxes: Box[]): Box {
  const [left, top] = [
    Math.min(...boxes.map(box => box.left)),
    Math.min(...boxes.map(box => box.top)),
  ];
  return {
    left,
    top,
    width: Math.max(...boxes.map(rightOf)) - left,
    height: Math.max(...boxes.map(bottomOf)) - top,
  };
}

function lumasIn(picture: Picture, box: Box): Float32Array {
  const patch = cropPicture(picture, box);
  return fieldOf(patch, pixel => lumaAt(patch, pixel)).data;
}

/**
 * The runs of marks that reach into a box, each from left to right. A wide gap or a table's rule
 * ends a run, and the box's edge does not, since the detector often stops a digit short.
 */
export function runsIn(picture: Picture, box: Box): Box[][] {
  const within = lumasIn(picture, box).sort();
  const paper = SHADE * mode(within, luma => Math.round(luma / SHADE));
  const contrast = Math.max(paper - within[0], within[within.length - 1] - paper);
  if (contrast < MIN_CONTRAST) return [];

  const widened = { ...box, left: box.left - 2 * box.height, width: box.width + 4 * box.height };
  const frame = padBox(widened, 0.35 * box.height, picture);
  const lumas = lumasIn(picture, frame);
  const ink = maskWhere(frame, pixel => Math.abs(lumas[pixel] - paper) > 0.3 * contrast);
  const rows = range(0, lumas.length, frame.width);
  const rules = range(frame.width).filter(x =>
    rows.every(row => Math.abs(lumas[row + x] - paper) > 0.1 * contrast),
  );
  for (const x of rules) for (const row of rows) ink.data[row + x] = 0;

  const marks = islandsOf(ink)
    .map(island => boxAround(island, frame.width))
    .filter(
      mark =>
        mark.top > 0 &&
        bottomOf(mark) < frame.height &&
        mark.width < 3 * Math.max(box.height, 4 * mark.height),
    )
    .map(mark => ({ ...mark, left: mark.left + frame.left, top: mark.top + frame.top }))
    .filter(mark => centreOf(mark).y > box.top && centreOf(mark).y < bottomOf(box))
    .sort((a, b) => a.left - b.left);
  const height = max(marks, mark => (overlapOf(mark, box) > 0 ? mark.height : 0)) ?? 0;
  return [...group(marks, mark => bisect(rules, mark.left - frame.left)).values()]
    .flatMap(cell => splitAtGaps(cell, CELL_GAP * height))
    .filter(run => run.some(mark => overlapOf(mark, box) > mark.width / 2));
}

/** Parts marks, given from left to right, wherever the blank between them is wider than `gap`. */
export function splitAtGaps<Mark extends Box>(marks: Mark[], gap: number): Mark[][] {
  const runs: Mark[][] = [];
  let reach = -Infinity;
  for (const mark of marks) {
    if (mark.left - reach > gap) runs.push([]);
    runs[runs.length - 1].push(mark);
    reach = Math.max(reach, rightOf(mark));
  }
  return runs;
}
