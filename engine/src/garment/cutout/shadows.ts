import { areaOf, blankMask, INSIDE, maskWhere, type Field, type Mask } from '../../raster';

/** As a share of the picture's long side. */
const WIDEST_SHADOW = 0.035;

/** Any more of a garment than this, and the search has run on into pale cloth. */
const MOST_SHADOW = 0.08;

/** What a known backdrop fades into with no edge between. The deeper a shadow, the faster it darkens. */
export function shadowsFrom(known: Mask, { width, height, data: depth }: Field): Mask {
  const shadows = blankMask(known);
  let front: number[] = [];
  const spread = (from: number, to: number) => {
    if (known.data[to] !== 0 || shadows.data[to] !== 0) return;
    if (Math.abs(depth[to] - depth[from]) > Math.min(3 + 0.5 * depth[from], 14)) return;
    shadows.data[to] = 255;
    front.push(to);
  };
  const spreadAround = (pixel: number) => {
    spread(pixel, pixel - 1);
    spread(pixel, pixel + 1);
    spread(pixel, pixel - width);
    spread(pixel, pixel + width);
  };

  for (let pixel = width; pixel < depth.length - width; pixel++)
    if (known.data[pixel]) spreadAround(pixel);
  for (let step = 0; step < WIDEST_SHADOW * Math.max(width, height); step++) {
    const reached = front;
    front = [];
    reached.forEach(spreadAround);
  }
  return shadows;
}

/** Adds the garment's shadow to the pixels that may be backdrop. */
export function withShadows(doubts: Mask, outside: Mask, rough: Mask, difference: Field): Mask {
  const { data } = shadowsFrom(outside, difference);
  const taken = areaOf(maskWhere(rough, pixel => data[pixel] > 0 && rough.data[pixel] >= INSIDE));
  return taken > MOST_SHADOW * areaOf(rough)
    ? doubts
    : maskWhere(doubts, pixel => doubts.data[pixel] + data[pixel] > 0);
}
