import { greatestIndex, sum } from 'd3-array';
import { analyseMasked, describeGarment, type GarmentAnalysis } from '../garment';
import { cropped, cutOut } from '../garment/cutout/placed';
import { refineMask } from '../garment/cutout/refine';
import { asOnePart } from '../garment/readLoose';
import { resizeMask, toPicture, toSharp } from '../raster';
import { closeUpOf, type CloseUp } from './closeUp';
import type { Track } from './follow';
import { HUNG_CATEGORIES } from './vocabulary';

export interface ScannedPiece extends GarmentAnalysis {
  /** True where it was seen edge-on, behind others or cut off, which is too little to try it on. */
  needsFrontPhoto: boolean;
}

const LEAST_SHOWN = 0.8;
const OUTLINE_SIDE = 512;

/** Larger sightings count for more. */
function weighed(track: Track, valueOf: (sighting: Track[number]) => number): number {
  return sum(track, seen => seen.area * valueOf(seen)) / sum(track, ({ area }) => area);
}

/** A sliver would pass for a tie or a scarf, so the rail network says what kind of thing it is. */
async function readGlimpse(track: Track, { picture, mask }: CloseUp): Promise<GarmentAnalysis> {
  const scores = HUNG_CATEGORIES.map((_, i) => weighed(track, seen => seen.categoryScores[i]));
  const category = HUNG_CATEGORIES[greatestIndex(scores) ?? 0];
  const small = await toPicture(
    toSharp(picture).resize(OUTLINE_SIDE, OUTLINE_SIDE, { fit: 'inside' }),
  );
  const outline = await refineMask(small, await resizeMask(mask, small));
  const { cutout } = cropped(await cutOut(picture, outline.mask));
  const description = await describeGarment(cutout, { category });
  return {
    description,
    reading: { category, subtype: description.subtype, cutout, ...asOnePart(cutout), worn: null },
    photoMask: outline.mask,
    handles: {},
    wornPieces: [],
    placement: 'undrawable',
  };
}

export async function readPiece(track: Track): Promise<ScannedPiece> {
  const closeUp = await closeUpOf(track);
  const facesCamera = closeUp.isWhole && weighed(track, ({ shown }) => shown) > LEAST_SHOWN;
  const analysis = await (facesCamera
    ? analyseMasked(closeUp.picture, closeUp.mask)
    : readGlimpse(track, closeUp));
  return { ...analysis, needsFrontPhoto: analysis.placement === 'undrawable' };
}
