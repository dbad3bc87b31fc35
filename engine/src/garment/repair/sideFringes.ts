// Finds backdrop that a mask kept along a side seam or the long edges of a sleeve or leg. Trims run
// across a garment, so a border colour that the same rows lack further in is not cloth.
import { range } from 'd3-array';
import { clamp } from '../../geometry';
import { blankMask, type Mask, type Picture } from '../../raster';
import { Part } from '../reading';

export interface FringeSearch {
  parts: Mask;
  /** The pixels whose colour may be used as a reference. */
  visible: Mask;
  /** The body above this row is skipped, since necklines and armholes have vertical trims. */
  bodyTop: number;
  /** How far a fringe may reach into a part, in pixels. */
  maxWidth: number;
}

const REFERENCE_COUNT = 80;
/** Cloth darkens where it curves away, so a reference colour matches over this range of gains. */
const [MIN_GAIN, MAX_GAIN] = [0.62, 1.12];
const MAX_COLOUR_DISTANCE = 26;

function matchesColour({ data }: Picture, pixel: number, reference: number): boolean {
  const [a, b] = [pixel * 4, reference * 4];
  const brightnessRatio =
    (data[a] + data[a + 1] + data[a + 2]) / (1 + data[b] + data[b + 1] + data[b + 2]);
  const gain = clamp(brightnessRatio, MIN_GAIN, MAX_GAIN);
  const red = data[a] - gain * data[b];
  const green = data[a + 1] - gain * data[b + 1];
  const blue = data[a + 2] - gain * data[b + 2];
  return red * red + green * green + blue * blue < MAX_COLOUR_DISTANCE ** 2;
}

/** Splits the visible pixels of `part` in `rows` by their distance from the ends of their row. */
function splitRows({ parts, visible, maxWidth }: FringeSearch, part: Part, rows: number[]) {
  const border: number[] = [];
  const interior: number[] = [];
  for (const y of rows) {
    const row = parts.data.subarray(y * parts.width, (y + 1) * parts.width);
    const [first, last] = [row.indexOf(part), row.lastIndexOf(part)];
    const borderWidth = Math.min(maxWidth, (last - first) / 4);
    for (let x = Math.max(0, first); x <= last; x++) {
      const pixel = y * parts.width + x;
      if (row[x] !== part || !visible.data[pixel]) continue;
      (Math.min(x - first, last - x) < borderWidth ? border : interior).push(pixel);
    }
  }
  return { border, interior };
}

export function findSideFringes(cutout: Picture, search: FringeSearch): Mask {
  const fringes = blankMask(cutout);
  const bandHeight = Math.ceil(2 * search.maxWidth);
  for (const part of [Part.body, Part.leftLimb, Part.rightLimb]) {
    const top = part === Part.body ? Math.max(0, Math.round(search.bodyTop)) : 0;
    for (const bandTop of range(top, cutout.height, bandHeight)) {
      const { border, interior } = splitRows(search, part, range(bandTop, bandTop + bandHeight));
      if (interior.length < REFERENCE_COUNT) continue;
      // The golden ratio spreads the samples without locking on to the period of a stripe.
      const references = range(REFERENCE_COUNT).map(
        i => interior[Math.floor(((i * 0.618034) % 1) * interior.length)],
      );
      for (const pixel of border) {
        const isCloth = references.some(reference => matchesColour(cutout, pixel, reference));
        if (!isCloth) fringes.data[pixel] = 255;
      }
    }
  }
  return fringes;
}
