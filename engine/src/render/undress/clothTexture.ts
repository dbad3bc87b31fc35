import { max, range } from 'd3-array';
import { smoothstep } from '../../geometry';
import {
  buildColourGrid,
  distanceTo,
  getChannel,
  listPixels,
  sampleColourGrid,
} from '../../raster';
import type { ColourGrid, Mask, Picture, Rgb } from '../../raster';
import { speckle } from '../noise';
import { computeMedianColour } from '../regionColour';

/** Cloth that extends over the whole plane: its median colour, plus detail tiled from random patches. */
interface ClothTexture {
  photo: Picture;
  known: Mask;
  tileSize: number;
  /** The pixels that a patch can be centred on. */
  centres: number[];
  baseColour: Rgb;
  localColours: ColourGrid;
}

const SAMPLE_STRIDE = 23;

/** Returns null if `known` holds no usable patch. */
export function buildClothTexture(
  photo: Picture,
  known: Mask,
  maxTileSize: number,
): ClothTexture | null {
  const depths = distanceTo(known, 'outside').data;
  const pixels = listPixels(known);
  const samples = range(0, pixels.length, SAMPLE_STRIDE).map(index => pixels[index]);
  const maxDepth = max(samples, pixel => depths[pixel]) ?? 0;
  const tileSize = Math.floor(Math.min(maxTileSize, 0.7 * maxDepth));
  if (tileSize < 3) return null;
  return {
    photo,
    known,
    tileSize,
    centres: samples.filter(pixel => depths[pixel] >= tileSize),
    baseColour: computeMedianColour(photo, samples),
    localColours: buildColourGrid(photo, known, 1.5 * maxTileSize),
  };
}

/** Writes the colour at a pixel into `rgb`. */
export function sampleClothTexture(
  texture: ClothTexture,
  x: number,
  y: number,
  rgb: Float32Array,
): void {
  const { photo, known, tileSize, centres, baseColour, localColours } = texture;
  const width = photo.width | 0;
  const [firstColumn, firstRow] = [(x / tileSize) | 0, (y / tileSize) | 0];
  for (let channel = 0; channel < 3; channel++) rgb[channel] = baseColour[channel];
  for (let row = firstRow; row <= firstRow + 1; row++) {
    for (let column = firstColumn; column <= firstColumn + 1; column++) {
      const weight =
        smoothstep(0.7, 0.3, Math.abs(x / tileSize - column)) *
        smoothstep(0.7, 0.3, Math.abs(y / tileSize - row));
      if (weight === 0) continue;
      const centre = centres[(((speckle(column, row) + 1) / 2) * centres.length) | 0];
      const source = (centre + (y - row * tileSize) * width + x - column * tileSize) | 0;
      if (!known.data[source]) continue;
      const local = sampleColourGrid(localColours, source % width, (source / width) | 0);
      for (let channel = 0; channel < 3; channel++) {
        rgb[channel] += weight * (photo.data[source * 4 + channel] - getChannel(local, channel));
      }
    }
  }
}
