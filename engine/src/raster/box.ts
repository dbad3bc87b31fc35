import { clamp, type Point } from '../geometry';
import { findOccupiedBox } from './occupied';
import { blankMask, blankPicture, INSIDE } from './raster';
import type { Box, Mask, Picture, Size } from './raster';

/** The smallest box around the inside of a mask, or null for an empty one. */
export function boundsOf(mask: Mask): Box | null {
  const { width, height, data } = mask;
  const occupied = findOccupiedBox(mask);
  const end = (occupied.left + occupied.width) | 0;
  let [left, right, top, bottom] = [width, -1, height, -1];
  for (let y = occupied.top; y < occupied.top + occupied.height; y++) {
    const rowOffset = (y * width) | 0;
    let first = occupied.left | 0;
    while (first < end && data[rowOffset + first] < INSIDE) first++;
    if (first === end) continue;
    let last = end - 1;
    while (data[rowOffset + last] < INSIDE) last--;
    left = Math.min(left, first);
    right = Math.max(right, last);
    top = Math.min(top, y);
    bottom = y;
  }
  return right < 0 ? null : { left, top, width: right - left + 1, height: bottom - top + 1 };
}

/** Grows a box on every side, to whole pixels that stay within the frame. */
export function padBox(box: Box, padding: number, frame: Size): Box {
  const left = clamp(Math.floor(box.left - padding), 0, frame.width - 1);
  const top = clamp(Math.floor(box.top - padding), 0, frame.height - 1);
  const right = clamp(Math.ceil(box.left + box.width + padding), left + 1, frame.width);
  const bottom = clamp(Math.ceil(box.top + box.height + padding), top + 1, frame.height);
  return { left, top, width: right - left, height: bottom - top };
}

/** The pixels of the frame within `padding` of the points' bounds. */
export function boxAround(points: readonly Point[], padding: number, frame: Size): Box {
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  const [width, height] = [Math.max(...xs) - left + 1, Math.max(...ys) - top + 1];
  return padBox({ left, top, width, height }, padding, frame);
}

function copyRows<T extends Mask | Picture>(source: T, box: Box, target: T, channels: number): T {
  for (let y = 0; y < box.height; y++) {
    const start = ((box.top + y) * source.width + box.left) * channels;
    const row = source.data.subarray(start, start + box.width * channels);
    target.data.set(row, y * box.width * channels);
  }
  return target;
}

export const cropPicture = (picture: Picture, box: Box): Picture =>
  copyRows(picture, box, blankPicture(box), 4);

export const cropMask = (mask: Mask, box: Box): Mask => copyRows(mask, box, blankMask(box), 1);
