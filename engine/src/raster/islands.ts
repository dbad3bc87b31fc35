import { INSIDE, type Mask } from './raster';

/** The pixels of each four-connected part of a mask, largest part first. */
export function islandsOf({ width, data }: Mask): Int32Array[] {
  const seen = new Uint8Array(data.length);
  const queue = new Int32Array(data.length);
  const islands: Int32Array[] = [];
  let end = 0;
  const visit = (pixel: number) => {
    if (seen[pixel] || data[pixel] < INSIDE) return;
    seen[pixel] = 1;
    queue[end++] = pixel;
  };

  for (let seed = 0; seed < data.length; seed++) {
    if (data[seed] < INSIDE || seen[seed]) continue;
    const start = end;
    visit(seed);
    for (let next = start; next < end; next++) {
      const pixel = queue[next];
      const x = pixel % width;
      if (x > 0) visit(pixel - 1);
      if (x < width - 1) visit(pixel + 1);
      if (pixel >= width) visit(pixel - width);
      if (pixel + width < data.length) visit(pixel + width);
    }
    islands.push(queue.subarray(start, end));
  }
  return islands.sort((a, b) => b.length - a.length);
}
