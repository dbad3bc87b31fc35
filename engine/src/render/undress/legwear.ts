import { median } from 'd3-array';
import { clamp, evenSteps, mix, SIDES, smoothstep, type Side } from '../../geometry';
import { Region } from '../../person/reading';
import { valueAt } from '../../raster';
import type { Body } from '../body/body';
import { probe } from '../body/probe';
import { middleAt } from '../body/trunk';
import { computeLegsOutline } from '../drape/trunk';
import type { Stage } from '../stage';
import type { Wearer } from '../wearer';

const EASE_CM = { min: 0.4, max: 2.5 };

/** How many pixels a point lies inside the outline of the old trousers or skirt, hidden parts included. */
export function modelLegwearOutline({ stage, body, figure, oldClothes }: Wearer) {
  const { levels, pixelsPerCm } = body;
  const legs = computeLegsOutline(body);
  const ease = measureEaseCm(stage, body) * pixelsPerCm;
  const isSkirt = oldClothes.hem < levels.knee || hasClothBetweenLegs(stage, body, oldClothes.hem);
  const rows = Array.from({ length: stage.photo.height }, (_, y) => {
    const margin = mix(EASE_CM.min * pixelsPerCm, ease, smoothstep(levels.hip, levels.knee, y));
    const getEdge = (side: Side) =>
      mix(oldClothes.hips[side](y), legs[side](y), smoothstep(levels.hip, levels.crotch, y));
    const spansLegs = y < levels.crotch || isSkirt;
    return { margin, left: spansLegs ? getEdge('left') : Infinity, right: getEdge('right') };
  });
  return (x: number, y: number): number => {
    const { margin, left, right } = rows[y];
    const insideBody = figure.core.inset.data[y * stage.photo.width + x];
    return Math.max(insideBody + margin, Math.min(x - left, right - x));
  };
}

/** How far the cloth stands off the outside of the legs, where that is visible. */
function measureEaseCm({ regions }: Stage, { legs, pixelsPerCm }: Body): number {
  const distances = SIDES.flatMap(side => {
    const { outer, outward, covering } = legs[side];
    const isPastCloth = (region: number) => region !== Region.lower;
    return outer.flatMap((point, index) =>
      covering[index] === Region.lower
        ? (probe(regions, point, outward[index], 6 * pixelsPerCm, isPastCloth) ?? [])
        : [],
    );
  });
  return clamp((median(distances) ?? 0) / pixelsPerCm, EASE_CM.min, EASE_CM.max);
}

function hasClothBetweenLegs({ regions }: Stage, body: Body, hemY: number): boolean {
  const legs = computeLegsOutline(body);
  const visible = evenSteps(body.levels.midThigh, Math.min(hemY, body.levels.knee), 12)
    .map(y => valueAt(regions, middleAt(legs, y), y))
    .filter(region => region === Region.lower || region === Region.background);
  return visible[0] === Region.lower;
}
