import { greatest, median, pairs, range, sort, sum } from 'd3-array';
import { toPicture, toSharp, type Box, type Picture } from '../../raster';
import { findText } from './findText';
import { centreOf } from './ink';

const MAX_DEGREES = 8;
const HARMLESS_DEGREES = 0.4;

/** The tilt at which the most boxes fall into rows. */
function tiltOf(boxes: Box[]): number {
  const centres = boxes.map(centreOf);
  const tolerance = 0.2 * (median(boxes, ({ height }) => height) ?? 1);
  const tilts = sort(range(-MAX_DEGREES, MAX_DEGREES, 0.25), Math.abs);
  const alignment = (degrees: number) => {
    const slope = Math.tan((degrees * Math.PI) / 180);
    const levels = sort(centres.map(({ x, y }) => y - slope * x));
    return (
      sum(pairs(levels, (above, below) => Math.exp((above - below) / tolerance))) *
      (1 - Math.abs(degrees) / 50)
    );
  };
  return greatest(tilts, alignment) ?? 0;
}

/** Finds a picture's text, having turned the picture level if it was photographed askew. */
export async function levelText(picture: Picture): Promise<{ picture: Picture; boxes: Box[] }> {
  const boxes = await findText(picture);
  const tilt = tiltOf(boxes);
  if (Math.abs(tilt) < HARMLESS_DEGREES) return { picture, boxes };
  const level = await toPicture(toSharp(picture).rotate(-tilt, { background: '#fff' }));
  return { picture: level, boxes: await findText(level) };
}
