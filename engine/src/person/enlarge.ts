// Carries regions from the parser's cells to the photo's pixels, following the photo's own edges.
import { intoFrame, outOfFrame } from '../pose/frame';
import { blankMask, INSIDE, padBox, type Mask, type Picture } from '../raster';
import { likeness } from './likeness';
import { REGION_COUNT, type Parse } from './parse';
import { Region, type PersonReading } from './reading';

const REACH = 2;
/** Cells on a border hold a blend of two colours, so they are poor witnesses for either. */
const BORDER_WEIGHT = 0.2;

export function enlargeRegions(
  photo: Picture,
  { frame, view }: Parse,
  cells: Mask,
): Pick<PersonReading, 'matte' | 'regions'> {
  const [matte, regions] = [blankMask(photo), blankMask(photo)];
  const { width, height } = cells;
  const onBorder = borderOf(cells);
  const votes = new Float32Array(REGION_COUNT);

  /** Each nearby cell votes for its region, by how close it is in place and in colour. */
  function poll(pixel: number, across: number, down: number): void {
    for (let region = 0; region < REGION_COUNT; region++) votes[region] = 0;
    const [column, row] = [Math.round(across), Math.round(down)];
    for (let y = row - REACH; y <= row + REACH; y++) {
      for (let x = column - REACH, cell = y * width + x; x <= column + REACH; x++, cell++) {
        const nearness = 1 - ((x - across) ** 2 + (y - down) ** 2) / (REACH + 0.5) ** 2;
        if (nearness <= 0) continue;
        const trust = view.data[cell * 4 + 3] * (onBorder[cell] ? BORDER_WEIGHT : 1);
        votes[cells.data[cell]] +=
          nearness * nearness * trust * likeness(photo.data, pixel * 4, view.data, cell * 4);
      }
    }
    let [best, person] = [1, 0];
    for (let region = 1; region < REGION_COUNT; region++) {
      person += votes[region];
      if (votes[region] > votes[best]) best = region;
    }
    const share = person / (person + votes[Region.background]);
    matte.data[pixel] = Math.max(0, Math.min(255, INSIDE + (share - 0.5) * 400));
    regions.data[pixel] = matte.data[pixel] >= INSIDE ? best : Region.background;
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
      const cell = row + Math.round(across);
      if (onBorder[cell]) {
        poll(pixel, across, start.y);
      } else if (cells.data[cell] !== Region.background) {
        regions.data[pixel] = cells.data[cell];
        matte.data[pixel] = 255;
      }
    }
  }
  return { matte, regions };
}

function borderOf({ width, data }: Mask): Uint8Array {
  const border = new Uint8Array(data.length);
  for (const offset of [1, width - 1, width, width + 1]) {
    for (let cell = 0; cell + offset < data.length; cell++) {
      if (data[cell] !== data[cell + offset]) border[cell] = border[cell + offset] = 1;
    }
  }
  return border;
}
