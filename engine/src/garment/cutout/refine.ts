import { mean } from 'd3-array';
import {
  areaOf,
  blankMask,
  boundsOf,
  boxBlur,
  distanceTo,
  INSIDE,
  islandsOf,
  maskWhere,
} from '../../raster';
import type { Box, Field, Mask, Picture } from '../../raster';
import { backdropColoured, PLAIN, readBackdrop } from './backdrop';
import { growToEdges, UNDECIDED } from './grow';

export interface Outline {
  mask: Mask;
  /** Against a plain backdrop the outline can be trusted to hold nothing but the subject. */
  isCertain: boolean;
}

/** How far a rough mask's edge may be from the true one, as a share of the picture's long side. */
const SLACK = 0.006;
const SURELY_INSIDE = 200;
const SURELY_OUTSIDE = 25;

/** With more of the backdrop's colour than this in it, a garment is partly that colour. */
const MOST_GAPS = 0.09;

/** Smaller than this share of the largest, a separate piece is no second shoe. */
const LEAST_PIECE = 0.2;

/** Deep in a region, or along the middle of one too thin to have depth, such as a strap. */
function isCore({ width, data }: Field, pixel: number, slack: number): boolean {
  const depth = data[pixel];
  if (depth > slack) return true;
  return (
    depth >= Math.max(data[pixel - 1], data[pixel + 1], data[pixel - width], data[pixel + width])
  );
}

function seedsOf(rough: Mask, gaps: Mask | null): Mask {
  const slack = Math.max(2, SLACK * Math.max(rough.width, rough.height));
  const [depth, clearance] = [distanceTo(rough, 'outside'), distanceTo(rough)];
  const nearGap = gaps && boxBlur(gaps, 1).data;
  const seeds = blankMask(rough);
  for (let pixel = 0; pixel < seeds.data.length; pixel++) {
    const chance = rough.data[pixel];
    if (chance >= SURELY_INSIDE && !nearGap?.[pixel] && isCore(depth, pixel, slack))
      seeds.data[pixel] = 255;
    else if (chance <= SURELY_OUTSIDE && isCore(clearance, pixel, slack)) seeds.data[pixel] = 0;
    else seeds.data[pixel] = chance < SURELY_INSIDE && gaps?.data[pixel] ? 0 : UNDECIDED;
  }
  return seeds;
}

function dropScraps(mask: Mask): void {
  const islands = islandsOf(mask);
  for (const island of islands) {
    if (island.length < LEAST_PIECE * islands[0].length)
      for (const pixel of island) mask.data[pixel] = 0;
  }
}

function isCentral(pixel: number, width: number, box: Box): boolean {
  const across = ((pixel % width) - box.left) / box.width;
  return Math.abs(across - 0.5) < 0.2 && pixel / width > box.top + 0.25 * box.height;
}

/** Prints and pale panels get lost as holes. Real ones lie under an arm or inside a handle. */
function fillFalseHoles(mask: Mask, rough: Mask, gaps: Mask | null): void {
  const box = boundsOf(mask);
  if (!box) return;
  const { width, data } = mask;
  const onBorder = (pixel: number) =>
    pixel < width || pixel >= data.length - width || (pixel + 1) % width < 2;
  for (const hole of islandsOf(maskWhere(mask, pixel => data[pixel] === 0))) {
    if (hole.some(onBorder)) continue;
    const average = (valueOf: (pixel: number) => number) => mean(hole, valueOf) ?? 0;
    const showsBackdrop = gaps !== null && average(pixel => gaps.data[pixel]) > INSIDE;
    const isClearlySeen =
      average(pixel => rough.data[pixel]) < 50 &&
      average(pixel => Number(isCentral(pixel, width, box))) < 0.5;
    const isSpeck = hole.length < 0.0004 * box.width * box.height;
    if (isSpeck || !(showsBackdrop || isClearlySeen)) for (const pixel of hole) data[pixel] = 255;
  }
}

/** Moves a rough mask's edge on to the picture's, opens the gaps that it filled and fills its holes. */
export async function refineMask(picture: Picture, rough: Mask): Promise<Outline> {
  const spread = boxBlur(rough, 3).data;
  const backdrop = await readBackdrop(
    picture,
    maskWhere(rough, pixel => spread[pixel] < 4),
  );
  const alike = backdropColoured(backdrop);
  const within = areaOf(
    maskWhere(rough, pixel => alike.data[pixel] > 0 && rough.data[pixel] >= INSIDE),
  );
  const gaps = within < MOST_GAPS * areaOf(rough) ? alike : null;

  const mask = seedsOf(rough, gaps);
  growToEdges(picture, mask);
  dropScraps(mask);
  fillFalseHoles(mask, rough, gaps);
  return { mask, isCertain: backdrop.texture <= PLAIN };
}
