// Carries regions from the parser's cells to the photo's pixels, following the photo's own edges.
import { smoothstep } from '../geometry';
import { intoFrame, outOfFrame } from '../pose/frame';
import { blankMask, INSIDE, padBox, type Mask, type Picture } from '../raster';
import { CLAIMS, likeness } from './likeness';
import { REGION_COUNT, type Parse } from './parse';
import { Region, type PersonReading } from './reading';

type Outline = Pick<PersonReading, 'matte' | 'regions'>;

/** In cells. */
const REACH = 2;

export function enlargeRegions(photo: Picture, { frame, view }: Parse, cells: Mask): Outline {
  const [matte, regions] = [blankMask(photo), blankMask(photo)];
  const { width, height } = cells;
  const onBorder = borderOf(cells, view);
  const colours = unblended(view, cells, onBorder);
  const votes = new Float32Array(REGION_COUNT);
  const polled: number[] = [];

  /** Each nearby cell votes for its region, by how close it is in place and in colour. */
  function poll(pixel: number, across: number, down: number): void {
    for (let region = 0; region < REGION_COUNT; region++) votes[region] = 0;
    for (let y = Math.ceil(down - REACH); y < down + REACH; y++) {
      for (let x = Math.ceil(across - REACH); x < across + REACH; x++) {
        const cell = y * width + x;
        const nearness = REACH * REACH - (x - across) * (x - across) - (y - down) * (y - down);
        if (nearness <= 0 || colours[cell * 4 + 3] === 0) continue;
        votes[cells.data[cell]] +=
          nearness * nearness * likeness(photo.data, pixel * 4, colours, cell * 4);
      }
    }
    let person = 0;
    for (let region = 1; region < REGION_COUNT; region++) person += votes[region] *= CLAIMS[region];
    matte.data[pixel] = 255 * smoothstep(0.3, 0.75, person / (person + votes[Region.background]));
    regions.data[pixel] = person > 0 ? winnerOf(votes) : Region.background;
    polled.push(pixel);
  }

  const step = frame.across.x;
  const corner = outOfFrame(frame, { x: REACH, y: REACH });
  const inner = { width: (width - 2 * REACH - 1) * step, height: (height - 2 * REACH - 1) * step };
  const box = padBox({ left: corner.x, top: corner.y, ...inner }, -1, photo);
  for (let y = box.top; y < box.top + box.height; y++) {
    const start = intoFrame(frame, { x: box.left, y });
    const row = Math.round(start.y) * width;
    for (let i = 0, pixel = y * photo.width + box.left; i < box.width; i++, pixel++) {
      const across = start.x + i / step;
      const cell = row + ((across + 0.5) | 0);
      if (onBorder[cell] || colours[cell * 4 + 3] === 0) {
        poll(pixel, across, start.y);
      } else if (cells.data[cell] !== Region.background) {
        regions.data[pixel] = cells.data[cell];
        matte.data[pixel] = 255;
      }
    }
  }
  return despeckle({ matte, regions }, polled);
}

/** The region of the person with the most votes. */
function winnerOf(votes: Float32Array): number {
  let best = 1;
  for (let region = 2; region < REGION_COUNT; region++) {
    if (votes[region] > votes[best]) best = region;
  }
  return best;
}

function borderOf({ width, data }: Mask, view: Picture): Uint8Array {
  const border = new Uint8Array(data.length);
  for (const offset of [1, width - 1, width, width + 1]) {
    for (let cell = 0, other = offset; other < data.length; cell++, other++) {
      if (data[cell] !== data[other] && view.data[cell * 4 + 3] && view.data[other * 4 + 3]) {
        border[cell] = border[other] = 1;
      }
    }
  }
  return border;
}

/** A cell on a border holds a blend of two colours, so it takes that of its region further in. */
function unblended({ width, data }: Picture, cells: Mask, onBorder: Uint8Array): Uint8ClampedArray {
  const colours = data.slice();
  const margin = REACH * (width + 1);
  for (let cell = margin; cell < onBorder.length - margin; cell++) {
    if (!onBorder[cell]) continue;
    for (let y = -REACH, best = 0; y <= REACH; y++) {
      for (let other = cell + y * width - REACH; other <= cell + y * width + REACH; other++) {
        if (onBorder[other] || cells.data[other] !== cells.data[cell]) continue;
        const alike = likeness(data, cell * 4, data, other * 4);
        if (alike <= best) continue;
        best = alike;
        for (let channel = 0; channel < 3; channel++) {
          colours[cell * 4 + channel] = data[other * 4 + channel];
        }
      }
    }
  }
  return colours;
}

/** Gives each of some pixels the coverage and the region of the three-by-three around it. */
function despeckle(rough: Outline, pixels: number[]): Outline {
  const { matte, regions } = structuredClone(rough);
  const { width } = matte;
  const votes = new Float32Array(REGION_COUNT);
  for (const pixel of pixels) {
    for (let region = 0; region < REGION_COUNT; region++) votes[region] = 0;
    const across = pixel % width > 0 && pixel % width < width - 1 ? 1 : 0;
    const down = pixel >= width && pixel + width < matte.data.length ? width : 0;
    let coverage = 0;
    for (let y = -1; y <= 1; y++) {
      for (let x = -1; x <= 1; x++) {
        const other = pixel + y * down + x * across;
        const vote = rough.matte.data[other] * (2 - x * x) * (2 - y * y);
        votes[rough.regions.data[other]] += vote;
        coverage += vote / 16;
      }
    }
    matte.data[pixel] = coverage;
    regions.data[pixel] = coverage >= INSIDE ? winnerOf(votes) : Region.background;
  }
  return { matte, regions };
}
