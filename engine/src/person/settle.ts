// Moves the parser's doubtful cells to whichever nearby region has their colour.
import { blankMask, copyMask, viewAsPacked, type Mask } from '../raster';
import { CLAIMS, likeness } from './likeness';
import { REGION_COUNT, type Parse } from './parse';

const SURE = 0.85;
const DOUBTFUL = 255;
/** Lets a region reach a cell that the parser all but denied it. */
const LEAST_CHANCE = 0.03;
/** The likeness granted to a region with no sure cell nearby, such as a strap or a narrow gap. */
const UNSEEN = 0.06;
/** Colours this alike tell nothing apart, so white cloth on a white wall is left to the parser. */
const SAME = 0.4;

/** A sunflower's spiral: dense near the middle, and reaching 14 cells. */
const AROUND = Array.from({ length: 32 }, (_, i) => {
  const [radius, angle] = [1.5 + 0.4 * i, i * Math.PI * (3 - Math.sqrt(5))];
  return { x: Math.round(radius * Math.cos(angle)), y: Math.round(radius * Math.sin(angle)) };
});

export function likeliestRegions({ view, chances }: Parse): Mask {
  const regions = blankMask(view);
  for (let cell = 0, at = 0; at < chances.length; cell++, at += REGION_COUNT) {
    if (chances[at] > 0.5 || view.data[cell * 4 + 3] === 0) continue;
    let best = 0;
    for (let region = 1; region < REGION_COUNT; region++) {
      if (chances[at + region] > chances[at + best]) best = region;
    }
    regions.data[cell] = best;
  }
  return regions;
}

export function settleByColour(parse: Parse, regions: Mask): Mask {
  const { data } = viewAsPacked(parse.view);
  const [width, height] = [regions.width | 0, regions.height | 0];
  const sure = sureCells(parse, regions);
  const settled = copyMask(regions);
  const sums = new Float32Array(REGION_COUNT);
  const counts = new Uint8Array(REGION_COUNT);

  for (let y = 0, cell = 0; y < height; y++) {
    for (let x = 0; x < width; x++, cell++) {
      if (sure[cell] !== DOUBTFUL || data[cell] >>> 24 === 0) continue;
      for (let region = 0; region < REGION_COUNT; region++) sums[region] = counts[region] = 0;
      for (const offset of AROUND) {
        const column = x + offset.x;
        const row = y + offset.y;
        if (column < 0 || row < 0 || column >= width || row >= height) continue;
        const other = row * width + column;
        if (sure[other] === DOUBTFUL) continue;
        const alike = Math.min(SAME, likeness(data[cell], data[other]));
        sums[sure[other]] += alike * alike;
        counts[sure[other]]++;
      }
      for (let region = 0, best = 0; region < REGION_COUNT; region++) {
        const chance =
          parse.chances[cell * REGION_COUNT + region] + (counts[region] && LEAST_CHANCE);
        const fit = counts[region] ? sums[region] / counts[region] : UNSEEN * UNSEEN;
        const score = chance * Math.sqrt(chance) * fit * CLAIMS[region];
        if (score <= best) continue;
        best = score;
        settled.data[cell] = region;
      }
    }
  }
  return settled;
}

/** The region of each cell that is likely and away from any border. */
function sureCells({ view, chances }: Parse, { width, data }: Mask): Uint8Array {
  const sure = new Uint8Array(data.length).fill(DOUBTFUL);
  for (let cell = width; cell < data.length - width; cell++) {
    const region = data[cell];
    const inner =
      data[cell - 1] === region &&
      data[cell + 1] === region &&
      data[cell - width] === region &&
      data[cell + width] === region;
    if (inner && view.data[cell * 4 + 3] && chances[cell * REGION_COUNT + region] > SURE) {
      sure[cell] = region;
    }
  }
  return sure;
}
