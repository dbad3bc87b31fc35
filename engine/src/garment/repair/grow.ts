import type { Mask } from '../../raster';

/**
 * Grows the non-zero pixels of `filled` through the non-zero pixels of `region`, breadth first. Each new
 * pixel takes its neighbour's value, and `onFill` is called with the two pixel indices.
 */
export function growThrough(
  filled: Mask,
  region: Mask,
  onFill?: (pixel: number, neighbour: number) => void,
): void {
  const steps = [-1, 1, -region.width, region.width];
  const queue: number[] = [];
  for (let pixel = 0; pixel < region.data.length; pixel++) {
    if (!region.data[pixel] || filled.data[pixel]) continue;
    for (const step of steps) if (filled.data[pixel + step]) queue.push(pixel + step);
  }
  for (const neighbour of queue) {
    for (const step of steps) {
      const pixel = neighbour + step;
      if (!region.data[pixel] || filled.data[pixel]) continue;
      filled.data[pixel] = filled.data[neighbour];
      onFill?.(pixel, neighbour);
      queue.push(pixel);
    }
  }
}
