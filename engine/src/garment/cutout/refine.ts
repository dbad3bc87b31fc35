import { blankMask, boundsOf, boxBlur, distanceTo, islandsOf, maskWhere } from '../../raster';
import type { Field, Mask, Picture } from '../../raster';
import { PLAIN, readBackdrop } from './backdrop';
import { backdropColoured, findFalseHoles, findSlits } from './gaps';
import { growToEdges, UNDECIDED } from './grow';
import { fitColourModel, weighByColour, type ColourModel } from './palette';
import { shadowsFrom, withShadows } from './shadows';

export interface Outline {
  mask: Mask;
  /** Against a plain backdrop the outline can be trusted to hold nothing but the subject. */
  isCertain: boolean;
  /** Set where the outline is not certain. */
  colourModel?: ColourModel;
}

/** How far a rough mask's edge may be from the true one, as a share of the picture's long side. */
const SLACK = 0.006;
const SURELY_INSIDE = 200;
const SURELY_OUTSIDE = 25;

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

function seedsOf(rough: Mask, gaps: Mask | null, doubts: Mask | null): Mask {
  const slack = Math.max(2, SLACK * Math.max(rough.width, rough.height));
  const [depth, clearance] = [distanceTo(rough, 'outside'), distanceTo(rough)];
  const nearDoubt = doubts && boxBlur(doubts, 1).data;
  const seeds = blankMask(rough);
  for (let pixel = 0; pixel < seeds.data.length; pixel++) {
    const chance = rough.data[pixel];
    if (chance >= SURELY_INSIDE && !nearDoubt?.[pixel] && isCore(depth, pixel, slack))
      seeds.data[pixel] = 255;
    else if (chance <= SURELY_OUTSIDE && isCore(clearance, pixel, slack)) seeds.data[pixel] = 0;
    else seeds.data[pixel] = chance < SURELY_INSIDE && gaps?.data[pixel] ? 0 : UNDECIDED;
  }
  return seeds;
}

function paint(mask: Mask, patches: Int32Array[], value: number): void {
  for (const patch of patches) for (const pixel of patch) mask.data[pixel] = value;
}

function openSlits(picture: Picture, mask: Mask, slits: Int32Array[], difference: Field): void {
  const opened = blankMask(mask);
  paint(opened, slits, 255);
  const shadows = shadowsFrom(opened, difference).data;
  boxBlur(
    maskWhere(mask, pixel => opened.data[pixel] + shadows[pixel] > 0),
    2,
  ).data.forEach((share, pixel) => {
    if (share > 1 && mask.data[pixel]) mask.data[pixel] = UNDECIDED;
  });
  paint(mask, slits, 0);
  growToEdges(picture, mask);
}

/** Where cloth and backdrop are much alike, the edge that was found follows noise. */
function calmFaintEdges(mask: Mask, rough: Mask, contrast: Field, faint: number): void {
  const smooth = boxBlur(mask, Math.max(mask.width, mask.height) / 140).data;
  for (let pixel = 0; pixel < smooth.length; pixel++) {
    if (contrast.data[pixel] > faint) continue;
    mask.data[pixel] = 0.72 * smooth[pixel] + 0.28 * rough.data[pixel] > 132 ? 255 : 0;
  }
}

/** Moves a rough mask's edge on to the picture's, opens the gaps that it filled and fills its holes. */
export async function refineMask(picture: Picture, given: Mask): Promise<Outline> {
  const spread = boxBlur(given, 3).data;
  const outside = maskWhere(given, pixel => spread[pixel] < 4);
  const backdrop = await readBackdrop(picture, outside);
  const isCertain = backdrop.texture <= PLAIN;
  const colourModel = isCertain ? undefined : fitColourModel(picture, given, outside);
  const rough = colourModel ? weighByColour(picture, given, colourModel) : given;
  const nearby = boxBlur(backdrop.difference, 3);
  const alike = backdropColoured(backdrop, nearby, rough);

  const doubts =
    alike && isCertain ? withShadows(alike, outside, rough, backdrop.difference) : alike;
  const mask = seedsOf(rough, alike, doubts);
  growToEdges(picture, mask, rough);
  calmFaintEdges(mask, rough, nearby, 10 + backdrop.texture);
  const pieces = islandsOf(mask);
  paint(
    mask,
    pieces.filter(({ length }) => length < LEAST_PIECE * pieces[0].length),
    0,
  );

  const box = boundsOf(mask);
  if (box) paint(mask, findFalseHoles(mask, given, isCertain ? alike : null, box), 255);
  const slits = box && alike ? findSlits(backdrop, nearby, alike, mask, box) : [];
  if (slits.length > 0) openSlits(picture, mask, slits, backdrop.difference);
  return { mask, isCertain, colourModel };
}
