import { mean } from 'd3-array';
import { evenSteps, mix, SIDES, smoothstep, type Side } from '../../geometry';
import { Region } from '../../person/reading';
import { valueAt } from '../../raster';
import type { Body } from '../body/body';
import { measureTrouserEase } from '../body/coatHems';
import { computeLegsOutline, middleAt } from '../body/trunk';
import { getSpanInset } from '../rowSpans';
import type { Stage } from '../stage';
import type { Wearer } from '../wearer';

const EASE_CM = { min: 0.4, max: 4 };
const GAP_SLOPE = 0.2;

/** How many pixels a point lies inside the outline of the old trousers or skirt, hidden parts included. */
export function modelLegwearOutline({ stage, body, figure, oldClothes }: Wearer) {
  const { levels, pixelsPerCm } = body;
  const legs = computeLegsOutline(body.legs);
  const ease = Math.min(
    EASE_CM.max * pixelsPerCm,
    mean(SIDES, side => measureTrouserEase(stage.regions, body, side, 0)) ?? 0,
  );
  const isSkirt =
    oldClothes.hem < levels.knee ||
    (!oldClothes.isTopLong && hasClothBetweenLegs(stage, body, oldClothes.hem));
  const rows = Array.from({ length: stage.photo.height }, (_, y) => {
    const margin = mix(EASE_CM.min * pixelsPerCm, ease, smoothstep(levels.hip, levels.knee, y));
    const getEdge = (side: Side) =>
      mix(oldClothes.hips[side](y), legs[side](y), smoothstep(levels.hip, levels.crotch, y));
    // The gap between the legs narrows to a point at the crotch.
    const gapNarrowing =
      isSkirt || y < levels.crotch ? Infinity : GAP_SLOPE * Math.max(0, levels.midThigh - y);
    return { margin, gapNarrowing, left: getEdge('left'), right: getEdge('right') };
  });
  return (x: number, y: number): number => {
    const { margin, gapNarrowing, left, right } = rows[y];
    const insideLeg = figure.core.inset.data[y * stage.photo.width + x] + margin;
    const inset = Math.max(insideLeg, Math.min(insideLeg + gapNarrowing, x - left, right - x));
    return Math.min(inset, getSpanInset(oldClothes.legwearLimits, x, y));
  };
}

function hasClothBetweenLegs({ regions }: Stage, body: Body, hemY: number): boolean {
  const legs = computeLegsOutline(body.legs);
  const visible = evenSteps(body.levels.midThigh, Math.min(hemY, body.levels.knee), 12)
    .map(y => valueAt(regions, middleAt(legs, y), y))
    .filter(region => region === Region.lower || region === Region.background);
  return visible[0] === Region.lower;
}
