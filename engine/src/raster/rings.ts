import { copyMask, INSIDE, type Mask } from './raster';

/**
 * The pixels outside a mask that are 1, 2, … `count` steps from it. Its time goes with the length
 * of the outline, so for a narrow band it is much faster than `distanceTo`.
 */
export function listRings(mask: Mask, count: number): number[][] {
  const filled = copyMask(mask);
  const rings: number[][] = [];
  let ring = listBorderPixels(mask);
  while (rings.length < count) {
    // Diagonal steps on every other ring make an octagon, which is close to a circle.
    ring = growRing(filled, ring, rings.length % 2 === 1);
    rings.push(ring);
  }
  return rings;
}

/** The pixels inside a mask that have a neighbour outside it. */
export function listBorderPixels(mask: Mask): number[] {
  const { data } = mask;
  const width = mask.width | 0;
  const view = new DataView(data.buffer, data.byteOffset, data.length);
  const border: number[] = [];
  const end = data.length - width - 4;
  for (let start = width; start < end; start += 4) {
    const block = view.getInt32(start);
    if (block === 0) continue;
    const sideways = view.getInt32(start - 1) & view.getInt32(start + 1);
    const neighbours = sideways & view.getInt32(start - width) & view.getInt32(start + width);
    // A byte's top bit says whether its pixel is inside.
    for (let bits = block & ~neighbours, pixel = start; bits !== 0; bits <<= 8, pixel++) {
      if (bits < 0) border.push(pixel);
    }
  }
  return border;
}

function growRing(filled: Mask, ring: number[], includesDiagonals: boolean): number[] {
  const { data } = filled;
  const width = filled.width | 0;
  const grown: number[] = [];
  for (const pixel of ring) {
    const x = pixel % width;
    for (let centre = pixel - width; centre <= pixel + width; centre += width) {
      if (centre < 0 || centre >= data.length) continue;
      const reach = centre === pixel || includesDiagonals ? 1 : 0;
      const last = x < width - 1 ? centre + reach : centre;
      for (let other = x > 0 ? centre - reach : centre; other <= last; other++) {
        if (data[other] >= INSIDE) continue;
        data[other] = 255;
        grown.push(other);
      }
    }
  }
  return grown;
}
