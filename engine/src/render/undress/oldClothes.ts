import { max, mean, median } from 'd3-array';
import { curveThrough, evenSteps, mix, OUTWARD, pairOf, rolling, SIDES } from '../../geometry';
import { Region } from '../../person/reading';
import { colourGap, meanColour, valueAt, type Rgb } from '../../raster';
import type { Body } from '../body/body';
import { MIN_LONG_SLEEVE } from '../body/sleeveEnd';
import { middleAt, type Flanks } from '../body/trunk';
import { computeMedianColour, sampleRegion } from '../regionColour';
import type { RowSpans } from '../rowSpans';
import type { Stage } from '../stage';
import { findLegwearLimits } from './legwearLimits';

/** What the person wears in the photo. */
export interface OldClothes {
  /** The edges of their trousers or skirt at the hips, as far as a top would press them in. */
  hips: Flanks;
  /** The furthest that their trousers or skirt can reach on each row. */
  legwearLimits: RowSpans;
  /** The y where their trousers or skirt end. */
  hem: number;
  /** A jumper, jacket or coat that covers the waistband, which nobody would tuck in. */
  wornOut: boolean;
  /** False where top and bottom share a colour, so that the parser's border is a ragged guess. */
  isTopHemVisible: boolean;
  /** Whether the top reaches below the crotch. */
  isTopLong: boolean;
  /** The mean colour of their trousers or skirt. */
  lowerColour: Rgb;
  /** Whether colour is useless for telling the shoes from the trousers. */
  shoesMatchLower: boolean;
}

const MAX_BULK_CM = 2.5;
const MIN_JACKET_BULK = 1.25;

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
  const getMedianColour = (region: Region, fromY: number, toY: number) =>
    computeMedianColour(stage.photo, sampleRegion(stage, region, fromY, toY));
  const lowerColour = getMeanColour(Region.lower, 0);
  const toeColour = getMeanColour(Region.shoes, mix(levels.ankle, levels.floor, 0.5));
  const isTopHemVisible =
    colourGap(
      getMedianColour(Region.lower, levels.waist, levels.midThigh),
      getMedianColour(Region.upper, levels.chest, levels.midThigh),
    ) > 30;
  const isBulky = SIDES.every(side => body.arms[side].bulk > MIN_JACKET_BULK);
  const coversWaistband = [mix(levels.waistband, levels.hip, 0.5), levels.crotch].some(topAt);
  const wornOut = longSleeves && (isTopHemVisible ? coversWaistband : isBulky);
  return {
    hips,
    legwearLimits: findLegwearLimits(stage, body),
    hem: lowest ?? levels.midThigh,
    wornOut,
    isTopHemVisible,
    isTopLong: topAt(mix(levels.crotch, levels.midThigh, 0.5)),
    lowerColour,
    shoesMatchLower: colourGap(toeColour, lowerColour) < 50,
  };
}
