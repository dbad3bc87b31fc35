import { max, mean, median } from 'd3-array';
import { curveThrough, evenSteps, mix, OUTWARD, pairOf, rolling, SIDES } from '../../geometry';
import { Region } from '../../person/reading';
import { colourGap, meanColour, valueAt, type Rgb } from '../../raster';
import type { Body } from '../body/body';
import { MIN_LONG_SLEEVE } from '../body/sleeveEnd';
import { middleAt, type Flanks } from '../body/trunk';
import { sampleRegion } from '../regionColour';
import type { Stage } from '../stage';

/** What the person wears in the photo. */
export interface OldClothes {
  /** The edges of their trousers or skirt at the hips, as far as a top would press them in. */
  hips: Flanks;
  /** The y where their trousers or skirt end. */
  hem: number;
  /** A jumper, jacket or coat that covers the waistband, which nobody would tuck in. */
  wornOut: boolean;
  /** Whether the top reaches below the crotch. */
  isTopLong: boolean;
  /** The mean colour of their trousers or skirt. */
  lowerColour: Rgb;
  /** Whether colour is useless for telling the shoes from the trousers. */
  shoesMatchLower: boolean;
}

const MAX_BULK_CM = 2.5;

export function readOldClothes(stage: Stage, body: Body): OldClothes {
  const { regions } = stage;
  const { levels, flanks, legs, pixelsPerCm } = body;
  const rows = evenSteps(levels.waist, levels.midThigh, 20);
  const hips = pairOf(side => {
    const bulks = rows.map(y => {
      const lowerAt = (cm: number) =>
        valueAt(regions, flanks[side](y) + OUTWARD[side] * cm * pixelsPerCm, y) === Region.lower;
      return evenSteps(MAX_BULK_CM, 0, 11).find(lowerAt) ?? 0;
    });
    const smooth = rolling(rolling([0, ...bulks.slice(1)], 1, median), 2, mean);
    const bulk = curveThrough(rows.map((y, i) => [y, smooth[i] * pixelsPerCm]));
    return (y: number) =>
      y > levels.midThigh ? middleAt(flanks, y) : flanks[side](y) + OUTWARD[side] * bulk(y);
  });
  const lowest = max(SIDES, side => {
    const { bone, covering } = legs[side];
    return bone.findLast((_, i) => covering[i] === Region.lower)?.y;
  });
  const topAt = (y: number) =>
    SIDES.every(
      side => valueAt(regions, mix(flanks[side](y), middleAt(flanks, y), 0.25), y) === Region.upper,
    );
  const longSleeves = SIDES.some(side => body.sleeveEnd[side] > MIN_LONG_SLEEVE);
  const getMeanColour = (region: Region, fromY: number) =>
    meanColour(stage.photo, sampleRegion(stage, region, fromY));
  const lowerColour = getMeanColour(Region.lower, 0);
  const toeColour = getMeanColour(Region.shoes, mix(levels.ankle, levels.floor, 0.5));
  // Between like colours the hem is a guess, and a ragged one.
  const hemShows = colourGap(lowerColour, getMeanColour(Region.upper, levels.waist)) > 30;
  const wornOut = longSleeves && hemShows && topAt(mix(levels.waistband, levels.hip, 0.5));
  return {
    hips,
    hem: lowest ?? levels.midThigh,
    wornOut,
    isTopLong: topAt(mix(levels.crotch, levels.midThigh, 0.5)),
    lowerColour,
    shoesMatchLower: colourGap(toeColour, lowerColour) < 50,
  };
}
