import { max, mean, median, range } from 'd3-array';
import { curveThrough, evenSteps, mix, OUTWARD, pairOf, rolling, SIDES } from '../../geometry';
import { Region } from '../../person/reading';
import { colourGap, meanColour, valueAt, type Rgb } from '../../raster';
import type { Body } from '../body/body';
import { middleAt, type Flanks } from '../body/trunk';
import type { Stage } from '../stage';

/** What the person wears in the photo. */
export interface OldClothes {
  /** The edges of their trousers or skirt at the hips, as far as a top would press them in. */
  hips: Flanks;
  /** The y where their trousers or skirt end. */
  hem: number;
  /** A jumper or jacket that hangs to the hips, which nobody would tuck in. */
  wornOut: boolean;
  /** The mean colour of their trousers or skirt. */
  lowerColour: Rgb;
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
      side => valueAt(regions, mix(flanks[side](y), middleAt(flanks, y), 0.4), y) === Region.upper,
    );
  const longSleeves = SIDES.some(side => body.arms[side].covering.at(-8) === Region.upper);
  const lowerColour = colourOf(stage, Region.lower, 0);
  // Between like colours the hem is a guess, and a ragged one.
  const hemShows = colourGap(lowerColour, colourOf(stage, Region.upper, levels.waist)) > 30;
  const wornOut =
    longSleeves &&
    hemShows &&
    topAt(mix(levels.waistband, levels.hip, 0.5)) &&
    !topAt(levels.midThigh);
  return {
    hips,
    hem: lowest ?? levels.midThigh,
    wornOut,
    lowerColour,
  };
}

function colourOf({ photo, regions }: Stage, region: Region, fromY: number): Rgb {
  const pixels = range(Math.round(fromY) * regions.width, regions.data.length, 7);
  return meanColour(
    photo,
    pixels.filter(pixel => regions.data[pixel] === region),
  );
}
