import { Region } from '../../person/reading';
import { distanceTo, fillFrom, maskWhere, type Mask, type Picture } from '../../raster';
import type { Wearer } from '../wearer';
import { softMask } from './softMask';

/** Behind the old clothes there is the wall, or long hair where that is nearer. */
export function fillBackdrop(patch: Picture, wearer: Wearer, shown: Mask, halo: number): void {
  const { stage, body, figure } = wearer;
  const { photo, regions, matte } = stage;
  const grain = 1.6 * body.pixelsPerCm;
  const core = figure.core.inset.data;
  const fromPerson = distanceTo(matte).data;
  const known = maskWhere(regions, pixel => fromPerson[pixel] >= halo);
  const wanted = softMask(shown, pixel => (core[pixel] > 2 ? 0 : 1));
  fillFrom(photo, patch, { known, wanted, along: 'rows', grain });

  // Hair that hangs behind a shoulder carries on down to the new shoulder line.
  const { width } = photo;
  const reach = 4 * body.pixelsPerCm;
  for (let x = 0; x < width; x++) {
    let end = -Infinity;
    for (let y = Math.max(0, Math.round(body.pose.nose.y)); y < body.levels.armpit; y++) {
      const pixel = y * width + x;
      if (shown.data[pixel] === 0) end = regions.data[pixel] === Region.hair ? y : -Infinity;
      if (shown.data[pixel] === 0 || y - end > reach) continue;
      const mirrored = Math.max(0, 2 * end - y) * width + x;
      if (regions.data[mirrored] !== Region.hair) continue;
      patch.data.set(photo.data.subarray(mirrored * 4, mirrored * 4 + 3), pixel * 4);
    }
  }
}
