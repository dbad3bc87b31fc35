import { alphaOf, boundsOf, type Mask, type Picture } from '@hemline/engine/raster';
import type { Render } from '@hemline/engine/render';
import { differenceCiede2000, type Rgb } from 'culori';
import { median, range } from 'd3-array';

function medianColour({ data }: Picture, mask: Mask): Rgb {
  const solid = range(0, mask.data.length, 7).filter(pixel => mask.data[pixel] === 255);
  const channel = (i: number) => (median(solid, pixel => data[pixel * 4 + i]) ?? 0) / 255;
  return { mode: 'rgb', r: channel(0), g: channel(1), b: channel(2) };
}

/** CIEDE2000 between a garment's colour in its own photo and in the render. */
export function colourShift(cutout: Picture, { picture, mask }: Render): number {
  return differenceCiede2000()(medianColour(cutout, alphaOf(cutout)), medianColour(picture, mask));
}

/** From the top of the visible cloth to its bottom. */
export function measureDrawnLengthCm({ mask }: Render, pixelsPerCm: number): number {
  return (boundsOf(mask)?.height ?? 0) / pixelsPerCm;
}
