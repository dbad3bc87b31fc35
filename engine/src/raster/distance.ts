import { blankField, INSIDE, maskWhere, type Field, type Mask } from './raster';

const FAR = 1e6;

/** Each pixel's distance to the nearest one inside (or outside) the mask, by a two-pass chamfer. */
export function distanceTo(mask: Mask, part: 'inside' | 'outside' = 'inside'): Field {
  const { width, height } = mask;
  const field = blankField(mask);
  const { data } = field;
  const [inside, outside] = part === 'inside' ? [0, FAR] : [FAR, 0];
  for (let pixel = 0; pixel < data.length; pixel++) {
    data[pixel] = mask.data[pixel] >= INSIDE ? inside : outside;
  }
  for (const step of [1, -1]) {
    for (let row = 0; row < height; row++) {
      let pixel = step > 0 ? row * width : (height - row) * width - 1;
      for (let column = 0; column < width; column++, pixel += step) {
        let nearest = data[pixel];
        if (nearest === 0) continue;
        if (column > 0) nearest = Math.min(nearest, data[pixel - step] + 1);
        if (row > 0) {
          const behind = pixel - step * width;
          nearest = Math.min(nearest, data[behind] + 1);
          if (column > 0) nearest = Math.min(nearest, data[behind - step] + Math.SQRT2);
          if (column < width - 1) nearest = Math.min(nearest, data[behind + step] + Math.SQRT2);
        }
        data[pixel] = nearest;
      }
    }
  }
  return field;
}

export function dilate(mask: Mask, radius: number): Mask {
  const { data } = distanceTo(mask);
  return maskWhere(mask, pixel => data[pixel] <= radius);
}

export function erode(mask: Mask, radius: number): Mask {
  const { data } = distanceTo(mask, 'outside');
  return maskWhere(mask, pixel => data[pixel] > radius);
}
