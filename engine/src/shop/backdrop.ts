import { formatHex } from 'culori';
import { median, range } from 'd3-array';
import type { Picture } from '../raster';

/** The usual colour down a picture's two sides. */
export function backdropOf({ width, height, data }: Picture): string {
  const sides = range(height).flatMap(y => [y * width, (y + 1) * width - 1]);
  const [r, g, b] = range(3).map(
    channel => (median(sides, pixel => data[pixel * 4 + channel]) ?? 0) / 255,
  );
  return formatHex({ mode: 'rgb', r, g, b });
}
