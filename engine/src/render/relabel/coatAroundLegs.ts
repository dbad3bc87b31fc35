import { range, sum } from 'd3-array';
import { pairOf, pointAt, SIDES, type Pair } from '../../geometry';
import { Region } from '../../person/reading';
import { colourGap, valueAt, type Mask } from '../../raster';
import type { Body } from '../body/body';
import { findCoatHems, measureTrouserEase } from '../body/coatHems';
import { shareAtLevel } from '../body/limbs';
import { MIN_LONG_SLEEVE } from '../body/sleeveEnd';
import { computeMedianColour, sampleRegion } from '../regionColour';
import type { Stage } from '../stage';

const EASE_CM = 1;
const HEM_SLANT_CM = 5;
const MIN_TROUSERS_LENGTH_CM = 12;
const MIN_HEM_STEP_CM = 10;

/** A long coat in the trousers' colour is labelled as trousers, beside the legs and between them. */
export function relabelCoatAroundLegs(stage: Stage, body: Body): void {
  const { regions } = stage;
  const { levels, pixelsPerCm } = body;
  const hemY = findGapTop(regions, body);
  if (hemY === undefined || hemY < levels.midThigh || !hasTrousersBelow(body, hemY)) return;
  const labelledHems = findCoatHems(regions, body);
  const isLabelled = SIDES.some(side => labelledHems[side] > levels.midThigh);
  if (!isLabelled && !isCoatHem(stage, body, hemY)) return;

  const ease = EASE_CM * pixelsPerCm;
  const outerEase = pairOf(side => measureTrouserEase(regions, body, side, hemY));
  for (let y = Math.round(levels.crotch); y < hemY + HEM_SLANT_CM * pixelsPerCm; y++) {
    const [outer, inner] = [getLegEdges(body, 'outer', y), getLegEdges(body, 'inner', y)];
    for (let x = 0, pixel = y * regions.width; x < regions.width; x++, pixel++) {
      const isBeside = x < outer.left - outerEase.left || x > outer.right + outerEase.right;
      const isBetween = x > inner.left + ease && x < inner.right - ease;
      if ((isBeside || isBetween) && regions.data[pixel] === Region.lower)
        regions.data[pixel] = Region.upper;
    }
  }
}

function getLegEdges({ legs }: Body, edge: 'outer' | 'inner', y: number): Pair<number> {
  return pairOf(side => pointAt(legs[side][edge], shareAtLevel(legs[side][edge], y)).x);
}

/** The first row where the background shows between the legs. */
function findGapTop(regions: Mask, body: Body): number | undefined {
  return range(body.levels.crotch, body.levels.ankle, body.pixelsPerCm).find(y => {
    const { left, right } = getLegEdges(body, 'inner', y);
    return valueAt(regions, (left + right) / 2, y) === Region.background;
  });
}

/** A skirt fills the gap too, but no cloth carries on down the legs below it. */
function hasTrousersBelow({ legs, pixelsPerCm }: Body, hemY: number): boolean {
  const minY = hemY + MIN_TROUSERS_LENGTH_CM * pixelsPerCm;
  return SIDES.every(side =>
    legs[side].bone.some(({ y }, index) => y > minY && legs[side].covering[index] === Region.lower),
  );
}

/** Whether cloth in the colour of a long-sleeved top ends abruptly at `hemY`. */
function isCoatHem(stage: Stage, { levels, pixelsPerCm, sleeveEnd }: Body, hemY: number): boolean {
  if (SIDES.every(side => sleeveEnd[side] < MIN_LONG_SLEEVE)) return false;
  const { regions } = stage;
  const [widthAbove, widthBelow] = [-HEM_SLANT_CM, HEM_SLANT_CM].map(cm =>
    sum(range(regions.width), x =>
      Number(valueAt(regions, x, hemY + cm * pixelsPerCm) === Region.lower),
    ),
  );
  const [topColour, tailColour] = [Region.upper, Region.lower].map(region =>
    computeMedianColour(stage.photo, sampleRegion(stage, region, levels.chest, hemY)),
  );
  return (
    widthAbove - widthBelow > MIN_HEM_STEP_CM * pixelsPerCm && colourGap(topColour, tailColour) < 30
  );
}
