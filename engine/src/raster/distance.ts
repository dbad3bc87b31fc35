import { findOccupiedBox } from './occupied';
import { blankField, INSIDE, maskWhere, type Field, type Mask } from './raster';

const FAR = 1e6;

/**
 * Each pixel's distance to the nearest one inside (or outside) the mask, by a two-pass chamfer.
 * Beyond `reach` it may be overstated, which saves time.
 */
export function distanceTo(
  mask: Mask,
  part: 'inside' | 'outside' = 'inside',
  reach = Infinity,
): Field {
  const field = blankField(mask);
  const { data } = field;
  const source = mask.data;
  const box = findOccupiedBox(mask, part === 'inside' ? reach : 1);
  const [insideValue, outsideValue] = part === 'inside' ? [0, FAR] : [FAR, 0];
  if (outsideValue > 0) data.fill(outsideValue);

  const [width, count] = [mask.width | 0, box.width | 0];
  const first = (box.top * width + box.left) | 0;
  const last = (first + (box.height - 1) * width) | 0;
  for (let start = first; start <= last; start += width) {
    for (let pixel = start; pixel < start + count; pixel++) {
      if (source[pixel] >= INSIDE) data[pixel] = insideValue;
    }
    sweepRow(data, start, 1, count, start > first ? -width : 0);
  }
  for (let start = last; start >= first; start -= width) {
    sweepRow(data, start + count - 1, -1, count, start < last ? width : 0);
  }
  return field;
}

/** `behind` is the index offset of the row that was swept before this one, or 0. */
function sweepRow(data: Float32Array, start: number, step: number, count: number, behind: number) {
  let last = FAR;
  let passed = FAR;
  let level = data[start + behind];
  for (let left = count, pixel = start; left > 0; left--, pixel += step) {
    const ahead = left > 1 ? data[pixel + behind + step] : FAR;
    const straight = (last < level ? last : level) + 1;
    const diagonal = (passed < ahead ? passed : ahead) + Math.SQRT2;
    last = data[pixel];
    if (straight < last) last = straight;
    if (diagonal < last) last = diagonal;
    data[pixel] = last;
    passed = level;
    level = ahead;
  }
}

export function dilate(mask: Mask, radius: number): Mask {
  const { data } = distanceTo(mask, 'inside', radius + 1);
  return maskWhere(mask, pixel => data[pixel] <= radius);
}

export function erode(mask: Mask, radius: number): Mask {
  const { data } = distanceTo(mask, 'outside');
  return maskWhere(mask, pixel => data[pixel] > radius);
}
