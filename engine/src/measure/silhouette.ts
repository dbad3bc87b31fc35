import { Refusal } from '@hemline/domain';
import { greatest, least, mean, range, sum } from 'd3-array';
import { mix, OUTWARD, pairOf, SIDES, type Side } from '../geometry';
import { Region } from '../person/reading';
import { blankMask, INSIDE, islandsOf, lumaAt, maskWhere, valueAt } from '../raster';
import type { Mask, Picture } from '../raster';
import { ARM_RADIUS_CM, type Stance } from './stance';
import { levelSeen, tiltShowing } from './tilt';

/** An unbroken stretch of the body along a row. */
interface Run {
  middle: number;
  width: number;
}

/** The levels where the leg is narrowest, the thighs part, and the outline widens to shoulders. */
const LEVELS = { ankle: 0.07, fork: 0.44, shoulders: 0.825 };
/** Toes are nearer the camera than the body is, so they appear below the floor under it. */
const TOE_LEVEL = -0.05;

function refuse(): never {
  const message = 'The picture is not the silhouette of a whole standing person, white on black.';
  throw new Refusal('no_person', message);
}

function runsOn(regions: Mask, y: number): Run[] {
  const runs: Run[] = [];
  for (let x = 0, width = 0; x <= regions.width; x++) {
    if (valueAt(regions, x, y) !== Region.background) width++;
    else if (width > 0) {
      runs.push({ middle: x - (width + 1) / 2, width });
      width = 0;
    }
  }
  return runs;
}

function largestShape(picture: Picture) {
  const { width, height, data } = picture;
  const white = maskWhere(picture, at => lumaAt(picture, at) * data[at * 4 + 3] >= INSIDE * 255);
  const pixels = islandsOf(white).at(0) ?? refuse();
  const regions = blankMask(picture);
  for (const pixel of pixels) regions.data[pixel] = Region.skin;
  const crown = Math.floor(regions.data.indexOf(Region.skin) / width);
  const toes = Math.floor(regions.data.lastIndexOf(Region.skin) / width);
  const stoutness = pixels.length / (toes - crown) ** 2;
  if (toes - crown < height / 5 || stoutness < 0.08 || stoutness > 0.35) refuse();
  return { regions, crown, toes };
}

/** The pose model finds nobody in a bare silhouette, so the outline has to give the levels. */
export function stanceOfSilhouette(picture: Picture, heightCm: number): Stance {
  const { regions, crown, toes } = largestShape(picture);
  const rows = (low: number, high: number) => range(mix(toes, crown, high), mix(toes, crown, low));
  const widest = (y: number) => greatest(runsOn(regions, y), run => run.width) ?? refuse();
  const spine = mean(rows(0.55, 0.65), y => widest(y).middle) ?? refuse();
  const outward = (side: Side, run: Run) => (run.middle - spine) * OUTWARD[side];
  const outermost = (side: Side, y: number) =>
    greatest(runsOn(regions, y), run => outward(side, run)) ?? refuse();
  const legOn = (side: Side, y: number) =>
    least(
      runsOn(regions, y).filter(run => outward(side, run) > -run.width / 4),
      run => outward(side, run),
    );

  const neck = least(rows(0.78, 0.92), y => widest(y).width) ?? refuse();
  const acrossArms = widest(neck + (toes - crown) / 10).width;
  if (widest(neck).width > 0.62 * acrossArms) refuse();
  const shoulders = range(neck, toes).find(y => widest(y).width > 0.62 * acrossArms) ?? refuse();
  const fork = rows(0.3, 0.55).find(y => valueAt(regions, spine, y) === Region.background);
  const ankle = mean(SIDES, side => {
    const shin = rows(0.05, 0.18).map(y => ({ y, width: legOn(side, y)?.width ?? Infinity }));
    const narrowest = Math.min(...shin.map(({ width }) => width));
    return mean(shin, ({ y, width }) => (width <= narrowest * 1.06 ? y : undefined));
  });

  // The ankles and the toes each place the floor, with independent errors, so the two are averaged.
  const getFloorFrom = (y: number, level: number) => crown + (y - crown) / (1 - level);
  const floorFromAnkles = Math.min(toes, getFloorFrom(ankle ?? toes, LEVELS.ankle));
  const floor = (floorFromAnkles + getFloorFrom(toes, TOE_LEVEL)) / 2;
  const pixelsPerCm = (floor - crown) / heightCm;
  // Bodies differ in their proportions too, so each landmark is only partly believed.
  const tiltAt = (y: number, level: number) => tiltShowing(level, (floor - y) / (floor - crown));
  const tilt = sum([
    tiltAt(shoulders, LEVELS.shoulders) / 2,
    fork && tiltAt(fork, LEVELS.fork) / 4,
  ]);
  const rowAt = (level: number) => mix(floor, crown, levelSeen(level, tilt));

  const isHeldOut = pairOf(side =>
    rows(0.5, 0.8).some(y => outward(side, outermost(side, y)) > 0.17 * (floor - crown)),
  );
  return {
    regions,
    pixelsPerCm,
    tilt,
    rowAt,
    spineAt: () => spine,
    armAt(side, y) {
      if (y > rowAt(isHeldOut[side] ? 0.56 : 0.45)) return null;
      const { middle, width } = outermost(side, y);
      return middle + OUTWARD[side] * Math.max(0, width / 2 - ARM_RADIUS_CM * pixelsPerCm);
    },
    legAt: (side, y) => legOn(side, y)?.middle ?? null,
    lengths: [],
  };
}
