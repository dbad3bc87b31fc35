// Finds foreign pixels at the sides of a part. Trims run across a garment, so a colour at the end of a
// row that nearby rows lack further in is probably not cloth.
import { range } from 'd3-array';
import { blankMask, type Mask, type Picture } from '../../raster';
import { Part } from '../reading';
import { createColourTest } from './colourTest';

/** Some rows of one part, and how far a fringe may reach into them, in pixels. */
export interface Strip {
  part: Part;
  top: number;
  bottom: number;
  maxWidth: number;
}

interface FringeSearch {
  parts: Mask;
  /** The pixels whose colour is meaningful: any non-zero value. */
  visible: Mask;
  strips: Strip[];
}

/** Splits the visible pixels of `rows` into border and interior. A limb's outer side counts as interior. */
function splitRows({ parts, visible }: FringeSearch, { part, maxWidth }: Strip, rows: number[]) {
  const border: number[] = [];
  const interior: number[] = [];
  for (const y of rows) {
    const row = parts.data.subarray(y * parts.width, (y + 1) * parts.width);
    const [first, last] = [row.indexOf(part), row.lastIndexOf(part)];
    const borderWidth = Math.min(maxWidth, (last - first) / 3);
    const interiorStart = part === Part.leftLimb ? first : first + borderWidth;
    const interiorEnd = part === Part.rightLimb ? last : last - borderWidth;
    for (let x = Math.max(0, first); x <= last; x++) {
      const pixel = y * parts.width + x;
      if (row[x] !== part || !visible.data[pixel]) continue;
      (x < interiorStart || x > interiorEnd ? border : interior).push(pixel);
    }
  }
  return { border, interior };
}

/** The whole inner side of both sleeves or legs. */
export function listLimbStrips({ height }: Mask, maxWidth: number): Strip[] {
  return [Part.leftLimb, Part.rightLimb].map(part => ({ part, top: 0, bottom: height, maxWidth }));
}

export function findSideFringes(cutout: Picture, search: FringeSearch): Mask {
  const fringes = blankMask(cutout);
  for (const strip of search.strips) {
    const bandHeight = Math.ceil(2 * strip.maxWidth);
    for (const bandTop of range(Math.max(0, Math.round(strip.top)), strip.bottom, bandHeight)) {
      const rows = range(bandTop, Math.min(strip.bottom, bandTop + bandHeight));
      const { border, interior } = splitRows(search, strip, rows);
      const hasClothColour = createColourTest(cutout, interior);
      for (const pixel of border) {
        if (!hasClothColour(pixel)) fringes.data[pixel] = 255;
      }
    }
  }
  return fringes;
}
