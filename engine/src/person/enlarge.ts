// Carries regions from the parser's cells to the photo's pixels, following the photo's own edges.
import { clamp, smoothstep } from '../geometry';
import { blankMask, copyMask, findLabelRuns, INSIDE, listPixels, viewAsPacked } from '../raster';
import type { Mask, Picture } from '../raster';
import { CLAIMS, likeness } from './likeness';
import { REGION_COUNT, type Parse } from './parse';
import { Region, type PersonReading } from './reading';

type Outline = Pick<PersonReading, 'matte' | 'regions'>;

/** The cells around one border cell: each votes for its region, by colour and by distance. */
interface Voters {
  regions: Uint8Array;
  colours: Int32Array;
}

interface Enlargement extends Outline {
  photo: Int32Array;
  /** The first pixel of each column and row of cells. */
  columnStarts: Int32Array;
  rowStarts: Int32Array;
  /** The pixels that were decided by a vote. */
  polled: number[];
}

/** How far in from a border, in cells, a region's unmixed colour is looked for. */
const REACH = 2;
/** A cell's vote fades to 0 at this squared distance, in cells. */
const MAX_SQUARED_DISTANCE = 4;

const votes = new Float32Array(REGION_COUNT);

export function enlargeRegions(photo: Picture, parse: Parse, cells: Mask): Outline {
  const { frame, view } = parse;
  const findStarts = (count: number, origin: number, limit: number) =>
    new Int32Array(count + 1).map((_, index) =>
      clamp(Math.ceil(origin + (index - 0.5) * frame.across.x), 0, limit),
    );
  const enlargement: Enlargement = {
    matte: blankMask(photo),
    regions: blankMask(photo),
    photo: viewAsPacked(photo).data,
    columnStarts: findStarts(cells.width, frame.origin.x, photo.width),
    rowStarts: findStarts(cells.height, frame.origin.y, photo.height),
    polled: [],
  };
  fillRegions(enlargement, cells);

  const border = markBorders(cells);
  const borderCells = listPixels(border);
  const colours = unmixColours(view, cells, border, borderCells);
  const voters = { regions: new Uint8Array(9), colours: new Int32Array(9) };
  for (let index = 0; index < borderCells.length; index++) {
    const cell = borderCells[index];
    for (let voter = 0; voter < 9; voter++) {
      const other = (cell + (((voter / 3) | 0) - 1) * cells.width + (voter % 3) - 1) | 0;
      voters.regions[voter] = cells.data[other];
      voters.colours[voter] = colours[other];
    }
    pollCell(enlargement, parse, voters, cell);
  }
  return despeckle(enlargement);
}

/** Nearest-neighbour enlargement. */
function fillRegions({ matte, regions, columnStarts, rowStarts }: Enlargement, cells: Mask): void {
  const width = cells.width | 0;
  for (let region = 1; region < REGION_COUNT; region++) {
    for (const { start, end } of findLabelRuns(cells, region)) {
      for (let row = (start / width) | 0; row * width < end; row++) {
        const left = columnStarts[Math.max(0, start - row * width)];
        const right = columnStarts[Math.min(width, end - row * width)];
        for (let y = rowStarts[row]; y < rowStarts[row + 1]; y++) {
          matte.data.fill(255, y * matte.width + left, y * matte.width + right);
          regions.data.fill(region, y * matte.width + left, y * matte.width + right);
        }
      }
    }
  }
}

/** Decides each pixel of a border cell. */
function pollCell(enlargement: Enlargement, { frame }: Parse, voters: Voters, cell: number): void {
  const { matte, regions, photo, columnStarts, rowStarts, polled } = enlargement;
  const row = (cell / frame.width) | 0;
  const column = (cell - row * frame.width) | 0;
  const cellsPerPixel = 1 / frame.across.x;
  for (let y = rowStarts[row]; y < rowStarts[row + 1]; y++) {
    const offsetY = (y - frame.origin.y) * cellsPerPixel - row;
    for (let x = columnStarts[column]; x < columnStarts[column + 1]; x++) {
      const offsetX = (x - frame.origin.x) * cellsPerPixel - column;
      const pixel = (y * matte.width + x) | 0;
      clearVotes();
      let total = 0;
      for (let down = -1, voter = 0; down <= 1; down++) {
        for (let across = -1; across <= 1; across++, voter++) {
          const nearness = MAX_SQUARED_DISTANCE - (across - offsetX) ** 2 - (down - offsetY) ** 2;
          const colour = voters.colours[voter];
          if (nearness <= 0 || colour >>> 24 === 0) continue;
          const region = voters.regions[voter];
          const vote = nearness * nearness * CLAIMS[region] * likeness(photo[pixel], colour);
          votes[region] += vote;
          total += vote;
        }
      }
      matte.data[pixel] = 255 * smoothstep(0.3, 0.75, 1 - votes[Region.background] / total);
      regions.data[pixel] = findWinner();
      polled.push(pixel);
    }
  }
}

/** A loop, since `fill` is a slow call for so few values. */
function clearVotes(): void {
  for (let region = 0; region < votes.length; region++) votes[region] = 0;
}

/** The region of the person with the most votes. */
function findWinner(): number {
  let best = 1;
  for (let region = 2; region < votes.length; region++) {
    if (votes[region] > votes[best]) best = region;
  }
  return best;
}

/** The cells that touch another region, apart from those within `REACH` of the grid's ends. */
function markBorders(cells: Mask): Mask {
  const { data } = cells;
  const width = cells.width | 0;
  const border = blankMask(cells);
  const margin = REACH * (width + 1);
  const corners = [0, 1, width, width + 1];
  for (let cell = margin; cell < data.length - margin - width - 1; cell++) {
    const region = data[cell];
    if (
      data[cell + 1] === region &&
      data[cell + width] === region &&
      data[cell + width + 1] === region
    )
      continue;
    for (const corner of corners) border.data[cell + corner] = 255;
  }
  return border;
}

/** A cell on a border holds a blend of two colours, so it takes that of its region further in. */
function unmixColours(
  view: Picture,
  cells: Mask,
  border: Mask,
  borderCells: Int32Array,
): Int32Array {
  const width = view.width | 0;
  const mixed = viewAsPacked(view).data;
  const colours = mixed.slice();
  for (let index = 0; index < borderCells.length; index++) {
    const cell = borderCells[index];
    for (let y = -REACH, best = 0; y <= REACH; y++) {
      for (let other = cell + y * width - REACH; other <= cell + y * width + REACH; other++) {
        if (border.data[other] > 0 || cells.data[other] !== cells.data[cell]) continue;
        const alike = likeness(mixed[cell], mixed[other]);
        if (alike <= best) continue;
        best = alike;
        colours[cell] = mixed[other];
      }
    }
  }
  return colours;
}

/** Gives each polled pixel the coverage and the region of the three-by-three around it. */
function despeckle(rough: Enlargement): Outline {
  const [matte, regions] = [copyMask(rough.matte), copyMask(rough.regions)];
  const [roughMatte, roughRegions] = [rough.matte.data, rough.regions.data];
  const width = matte.width | 0;
  for (const pixel of rough.polled) {
    const column = pixel % width;
    const across = column > 0 && column < width - 1 ? 1 : 0;
    const down = pixel >= width && pixel + width < roughMatte.length ? width : 0;
    clearVotes();
    let total = 0;
    for (let y = -1; y <= 1; y++) {
      const centre = pixel + y * down;
      const weight = y === 0 ? 2 : 1;
      for (let x = -1; x <= 1; x++) {
        const other = centre + x * across;
        const vote = roughMatte[other] * (x === 0 ? 2 * weight : weight);
        votes[roughRegions[other]] += vote;
        total += vote;
      }
    }
    matte.data[pixel] = total >> 4;
    regions.data[pixel] = total >> 4 >= INSIDE ? findWinner() : Region.background;
  }
  return { matte, regions };
}
