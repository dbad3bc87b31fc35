import { Region } from '../../person/reading';
import {
  copyMask,
  fillFrom,
  findOccupiedBox,
  listPixels,
  listRings,
  selectLabels,
} from '../../raster';
import { subtractMasks, type Mask, type Picture } from '../../raster';
import type { Wearer } from '../wearer';
import type { Erasure } from './erasure';

/** Behind the old clothes there is the wall, or long hair where that is nearer. */
export function fillBackdrop(
  patch: Picture,
  wearer: Wearer,
  { erased, shown, halo }: Erasure,
): void {
  const { photo, regions, matte } = wearer.stage;
  const known = subtractMasks(selectLabels(regions, Region.background), erased);
  const wanted = dropBodyPixels(wearer, shown);
  const grain = 1.6 * wearer.body.pixelsPerCm;
  // Only the rows near the gap say anything about it.
  const rows = findOccupiedBox(wanted, 4 * grain);
  known.data.fill(0, 0, rows.top * known.width).fill(0, (rows.top + rows.height) * known.width);
  for (const ring of listRings(matte, Math.ceil(halo) - 1)) {
    for (const pixel of ring) known.data[pixel] = 0;
  }
  fillFrom(photo, patch, { known, wanted, along: 'rows', grain });
  extendHair(patch, wearer, shown);
}

function dropBodyPixels({ figure }: Wearer, mask: Mask): Mask {
  const inset = figure.core.inset.data;
  const result = copyMask(mask);
  const pixels = listPixels(mask);
  for (let index = 0; index < pixels.length; index++) {
    if (inset[pixels[index]] > 2) result.data[pixels[index]] = 0;
  }
  return result;
}

/** Hair that hangs behind a shoulder carries on down to the new shoulder line. */
function extendHair(patch: Picture, { stage, body, head }: Wearer, shown: Mask): void {
  const { photo, regions } = stage;
  const { width } = photo;
  const reach = 4 * body.pixelsPerCm;
  const box = findOccupiedBox(head.hair.alpha);
  const lastY = Math.min(body.levels.armpit, box.top + box.height + reach);
  for (let x = box.left; x < box.left + box.width; x++) {
    let end = -Infinity;
    for (let y = Math.max(0, Math.round(body.pose.nose.y)); y < lastY; y++) {
      const pixel = y * width + x;
      if (shown.data[pixel] === 0) end = regions.data[pixel] === Region.hair ? y : -Infinity;
      if (shown.data[pixel] === 0 || y - end > reach) continue;
      const mirrored = Math.max(0, 2 * end - y) * width + x;
      if (regions.data[mirrored] !== Region.hair) continue;
      patch.data.set(photo.data.subarray(mirrored * 4, mirrored * 4 + 3), pixel * 4);
    }
  }
}
