// Most masks are nearly empty. These scans skip zeros eight bytes at a time, so that later passes
// visit only the pixels that matter.
import type { Box, Field, Mask } from './raster';

const BLOCK_BYTES = 8;

/** Reused, since large allocations trigger full garbage collections. */
let scratch = new Int32Array();

/** False for a last block that is incomplete. */
function isZeroBlock(view: DataView, offset: number, byteLength: number): boolean {
  return (
    offset + BLOCK_BYTES <= byteLength && (view.getInt32(offset) | view.getInt32(offset + 4)) === 0
  );
}

/** The indices of a mask's nonzero pixels, in ascending order. */
export function listPixels({ data }: Mask): Int32Array {
  const length = data.length | 0;
  const view = new DataView(data.buffer, data.byteOffset, length);
  if (scratch.length < length) scratch = new Int32Array(length);
  const pixels = scratch;
  let count = 0;
  for (let offset = 0; offset < length; offset += BLOCK_BYTES) {
    if (isZeroBlock(view, offset, length)) continue;
    const end = Math.min(length, offset + BLOCK_BYTES);
    for (let pixel = offset; pixel < end; pixel++) {
      if (data[pixel] > 0) pixels[count++] = pixel;
    }
  }
  return pixels.slice(0, count);
}

/** A box that holds every pixel within `padding` of a nonzero one. It may be larger, or empty. */
export function findOccupiedBox(raster: Mask | Field, padding = 0): Box {
  const { data } = raster;
  const [width, height] = [raster.width | 0, raster.height | 0];
  const { byteLength, BYTES_PER_ELEMENT: pixelBytes } = data;
  const view = new DataView(data.buffer, data.byteOffset, byteLength);
  const rowBytes = width * pixelBytes;
  const lastBlock = Math.max(0, rowBytes - BLOCK_BYTES);
  let [minByte, maxByte, minY, maxY] = [rowBytes, 0, height, 0];
  for (let y = 0; y < height; y++) {
    const rowOffset = y * rowBytes;
    let first = 0;
    while (first < lastBlock && isZeroBlock(view, rowOffset + first, byteLength))
      first += BLOCK_BYTES;
    let last = lastBlock;
    if (first >= last && isZeroBlock(view, rowOffset + last, byteLength)) continue;
    while (last > first && isZeroBlock(view, rowOffset + last, byteLength)) last -= BLOCK_BYTES;
    minByte = Math.min(minByte, first);
    maxByte = Math.max(maxByte, last);
    minY = Math.min(minY, y);
    maxY = y;
  }
  if (minY === height) return { left: 0, top: 0, width: 0, height: 0 };
  const margin = Math.ceil(Math.min(padding, width + height));
  const [left, top] = [Math.max(0, minByte / pixelBytes - margin), Math.max(0, minY - margin)];
  const right = Math.min(width, (maxByte + BLOCK_BYTES) / pixelBytes + margin);
  const bottom = Math.min(height, maxY + 1 + margin);
  return { left, top, width: right - left, height: bottom - top };
}
