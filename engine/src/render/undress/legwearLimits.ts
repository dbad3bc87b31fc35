import { mix, OUTWARD, pairOf, smoothstep } from '../../geometry';
import type { Body } from '../body/body';
import { findCoatHems, measureTrouserEase } from '../body/coatHems';
import { computeLegsOutline } from '../body/trunk';
import { buildRowSpans, type RowSpans } from '../rowSpans';
import type { Stage } from '../stage';

/** Below a coat's hem, the limit widens by this much for each row. */
const FLARE_SLOPE = 0.15;

/** Beside a coat's tails, whatever stands off the legs is more of the coat, whatever its label. */
export function findLegwearLimits({ regions }: Stage, body: Body): RowSpans {
  const { levels, pixelsPerCm } = body;
  const legs = computeLegsOutline(body.legs);
  const hems = findCoatHems(regions, body);
  const ease = pairOf(side => measureTrouserEase(regions, body, side, hems[side]));
  return buildRowSpans(regions.height, (side, y) => {
    const margin =
      y < levels.hip
        ? Infinity
        : mix(pixelsPerCm, ease[side], smoothstep(levels.hip, levels.knee, y)) +
          FLARE_SLOPE * Math.max(0, y - hems[side]);
    return legs[side](y) + OUTWARD[side] * margin;
  });
}
