import { blankMask, type Mask } from './raster';

/** Consecutive pixel indices. `end` is exclusive. */
interface Run {
  start: number;
  end: number;
}

/** The runs of pixels that have `label`. A Buffer searches natively, unlike a Uint8Array. */
export function findLabelRuns({ width, height, data }: Mask, label: number): Run[] {
  const pixelCount = Math.min(data.length, width * height) | 0;
  const buffer = Buffer.from(data.buffer, data.byteOffset, pixelCount);
  const view = new DataView(data.buffer, data.byteOffset, pixelCount);
  const fourLabels = Math.imul(label, 0x01010101);
  const runs: Run[] = [];
  let start = buffer.indexOf(label);
  while (start >= 0) {
    let end = start + 1;
    while (end + 4 <= pixelCount && view.getInt32(end) === fourLabels) end += 4;
    while (end < pixelCount && buffer[end] === label) end++;
    runs.push({ start, end });
    start = buffer.indexOf(label, end);
  }
  return runs;
}

/** The pixels whose label is from `first` to `last`. */
export function selectLabels(labels: Mask, first: number, last = first): Mask {
  const mask = blankMask(labels);
  for (let label = first; label <= last; label++) {
    for (const { start, end } of findLabelRuns(labels, label)) mask.data.fill(255, start, end);
  }
  return mask;
}
