import { max, range } from 'd3-array';
import { mix, smoothstep } from '../../geometry';
import { distanceTo, washOf, type Mask, type Picture, type Wash } from '../../raster';
import { speckle } from '../noise';
import { computeMedianColour } from '../regionColour';

/**
 * Extends the cloth in `known` over the whole plane: its median colour, plus detail tiled from
 * random patches of at most `maxTileSize` pixels. Returns null if `known` holds no usable patch.
 */
export function synthesiseClothTexture(
  photo: Picture,
  known: Mask,
  maxTileSize: number,
): Wash | null {
  const { width, data } = photo;
  const depths = distanceTo(known, 'outside').data;
  const samples = range(0, depths.length, 11).filter(pixel => depths[pixel] > 0);
  const maxDepth = max(samples, pixel => depths[pixel]) ?? 0;
  const tileSize = Math.floor(Math.min(maxTileSize, 0.7 * maxDepth));
  if (tileSize < 3) return null;
  const centres = samples.filter(pixel => depths[pixel] >= tileSize);
  const baseColour = computeMedianColour(photo, samples);
  const localColour = washOf(photo, known, 1.5 * maxTileSize);

  const getTileDetail = (column: number, row: number, x: number, y: number, channel: number) => {
    const centre = centres[Math.floor(((speckle(column, row) + 1) / 2) * centres.length)];
    const source = centre + (y - row * tileSize) * width + x - column * tileSize;
    if (!known.data[source]) return 0;
    return data[source * 4 + channel] - localColour(source % width, source / width, channel);
  };
  return (x, y, channel) => {
    const column = Math.floor(x / tileSize);
    const row = Math.floor(y / tileSize);
    const blendRow = (tileRow: number) =>
      mix(
        getTileDetail(column, tileRow, x, y, channel),
        getTileDetail(column + 1, tileRow, x, y, channel),
        smoothstep(0.3, 0.7, x / tileSize - column),
      );
    const rowWeight = smoothstep(0.3, 0.7, y / tileSize - row);
    return baseColour[channel] + mix(blendRow(row), blendRow(row + 1), rowWeight);
  };
}
