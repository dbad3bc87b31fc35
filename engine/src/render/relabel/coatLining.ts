import { range } from 'd3-array';
import { pairOf, pointAt, SIDES } from '../../geometry';
import { Region } from '../../person/reading';
import { valueAt } from '../../raster';
import type { Body } from '../body/body';
import { findCoatHems } from '../body/coatHems';
import { shareAtLevel } from '../body/limbs';
import type { Stage } from '../stage';

const EASE_CM = 1;
const MIN_TROUSERS_LENGTH_CM = 12;

/** The back of a long coat shows between the legs, where the parser labels it as trousers. */
export function relabelCoatLining({ regions }: Stage, body: Body): void {
  const { legs, levels, pixelsPerCm } = body;
  const hems = findCoatHems(regions, body);
  if (Math.max(hems.left, hems.right) < levels.midThigh) return;
  const getInnerEdges = (y: number) =>
    pairOf(side => pointAt(legs[side].inner, shareAtLevel(legs[side].inner, y)).x);
  const rows = range(Math.round(levels.crotch), levels.ankle);
  const liningEnd = rows.find(y => {
    const { left, right } = getInnerEdges(y);
    return valueAt(regions, (left + right) / 2, y) === Region.background;
  });
  if (liningEnd === undefined) return;
  // A skirt fills the gap too, but no cloth carries on down the legs below it.
  const hasTrousersBelow = SIDES.every(side =>
    legs[side].bone.some(
      ({ y }, index) =>
        y > liningEnd + MIN_TROUSERS_LENGTH_CM * pixelsPerCm &&
        legs[side].covering[index] === Region.lower,
    ),
  );
  if (!hasTrousersBelow || liningEnd < levels.midThigh) return;

  for (const y of rows.filter(row => row < liningEnd + 4 * pixelsPerCm)) {
    const { left, right } = getInnerEdges(y);
    for (let x = Math.ceil(left + EASE_CM * pixelsPerCm); x < right - EASE_CM * pixelsPerCm; x++) {
      if (valueAt(regions, x, y) === Region.lower)
        regions.data[y * regions.width + x] = Region.upper;
    }
  }
}
