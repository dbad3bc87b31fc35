import { OUTWARD } from '../../geometry';
import type { Body } from '../body/body';
import { findCoatHems } from '../body/coatHems';
import { computeLegsOutline } from '../body/trunk';
import { buildRowSpans, type RowSpans } from '../rowSpans';
import type { Stage } from '../stage';

const EASE_CM = 1;
/** Below a coat's hem, the limit widens by this much for each row. */
const FLARE_SLOPE = 0.15;

/** Beside a coat's tails, whatever stands off the legs is more of the coat, whatever its label. */
export function findLegwearLimits({ regions }: Stage, body: Body): RowSpans {
  const { levels, pixelsPerCm } = body;
  const legs = computeLegsOutline(body.legs);
  const hems = findCoatHems(regions, body);
  return buildRowSpans(regions.height, (side, y) => {
    const margin =
      y < levels.hip ? Infinity : EASE_CM * pixelsPerCm + FLARE_SLOPE * Math.max(0, y - hems[side]);
    return legs[side](y) + OUTWARD[side] * margin;
  });
}
