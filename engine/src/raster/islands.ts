import { listPixels } from './occupied';
import { copyMask, INSIDE, type Mask } from './raster';

/** The pixels of each four-connected part of a mask, largest part first. Each starts at its top. */
export function islandsOf(mask: Mask): Int32Array[] {
  const seeds = listPixels(mask);
  const unvisited = copyMask(mask);
  const queue = new Int32Array(seeds.length);
  const islands: Int32Array[] = [];
  for (let index = 0, start = 0; index < seeds.length; index++) {
    if (unvisited.data[seeds[index]] < INSIDE) continue;
    const end = floodFill(unvisited, seeds[index], queue, start);
    islands.push(queue.subarray(start, end));
    start = end;
  }
  return islands.sort((a, b) => b.length - a.length);
}

/** Moves the island at `seed` from the mask into `queue`, at `start`. Returns where it ends. */
function floodFill(mask: Mask, seed: number, queue: Int32Array, start: number): number {
  const { data } = mask;
  const width = mask.width | 0;
  let end = enqueue(data, seed, queue, start);
  for (let next = start; next < end; next++) {
    const pixel = queue[next];
    const x = pixel % width;
    if (x > 0) end = enqueue(data, pixel - 1, queue, end);
    if (x < width - 1) end = enqueue(data, pixel + 1, queue, end);
    if (pixel >= width) end = enqueue(data, pixel - width, queue, end);
    if (pixel + width < data.length) end = enqueue(data, pixel + width, queue, end);
  }
  return end;
}

function enqueue(unvisited: Uint8Array, pixel: number, queue: Int32Array, end: number): number {
  if (unvisited[pixel] < INSIDE) return end;
  unvisited[pixel] = 0;
  queue[end] = pixel;
  return end + 1;
}
