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
  const { width, height } = mask;
  const field = blankField(mask);
  const { data } = field;
  data.fill(FAR);
  const wanted = part === 'inside';
  let [first, last] = [-1, -1];
  for (let pixel = 0; pixel < data.length; pixel++) {
    if (mask.data[pixel] >= INSIDE !== wanted) continue;
    data[pixel] = 0;
    if (first < 0) first = pixel;
    last = pixel;
  }
  if (first < 0) return field;
  const top = Math.floor(first / width);
  const bottom = Math.min(height, Math.floor(last / width + reach) + 1);
  for (let y = top; y < bottom; y++) sweep(data, y * width, 1, width, y > 0);
  for (let y = bottom; y > Math.max(0, top - reach); y--)
    sweep(data, y * width - 1, -1, width, y < height);
  return field;
}

function sweep(
  data: Float32Array,
  start: number,
  step: number,
  width: number,
  hasRowBehind: boolean,
) {
  const behind = hasRowBehind ? -step * width : 0;
  let last = FAR;
  let passed = FAR;
  let level = data[start + behind];
  for (let left = width, pixel = start; left > 0; left--, pixel += step) {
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
  const { data } = distanceTo(mask);
  return maskWhere(mask, pixel => data[pixel] <= radius);
}

export function erode(mask: Mask, radius: number): Mask {
  const { data } = distanceTo(mask, 'outside');
  return maskWhere(mask, pixel => data[pixel] > radius);
}
