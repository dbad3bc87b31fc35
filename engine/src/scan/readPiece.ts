import { maxIndex, sum } from 'd3-array';
import { analyseMasked, describeGarment, strictEmbedding, type GarmentAnalysis } from '../garment';
import { cropped, cutOut } from '../garment/cutout/placed';
import { refineMask } from '../garment/cutout/refine';
import { salientMask } from '../garment/cutout/saliency';
import { areaOf, blankMask, INSIDE, maskWhere, resizeMask, toPicture, toSharp } from '../raster';
import type { Picture } from '../raster';
import { closeUpOf, type CloseUp } from './closeUp';
import type { Track } from './follow';
import { HUNG_CATEGORIES } from './vocabulary';

export interface ScannedPiece extends GarmentAnalysis {
  /** True where it was seen edge-on, behind others or cut off, which is too little to try it on. */
  needsFrontPhoto: boolean;
}

/** How much of its front a piece must show: where it hangs free, and where others may cover it. */
const LEAST_SHOWN = { free: 0.5, crowded: 0.8 };
const OUTLINE_SIDE = 512;

/** Larger sightings count for more. */
function weighed(track: Track, valueOf: (sighting: Track[number]) => number): number {
  return sum(track, seen => seen.area * valueOf(seen)) / sum(track, ({ area }) => area);
}

const downscalePicture = (picture: Picture) =>
  toPicture(toSharp(picture).resize(OUTLINE_SIDE, OUTLINE_SIDE, { fit: 'inside' }));

/** U²-Net's mask is finer than the rail network's, and is used if both cover the same garment. */
async function readFront(closeUp: CloseUp): Promise<GarmentAnalysis> {
  const small = await downscalePicture(closeUp.picture);
  const [salient, mask, neighbours] = await Promise.all([
    salientMask(small),
    resizeMask(closeUp.mask, small),
    resizeMask(closeUp.neighbours, small),
  ]);
  neighbours.data.forEach((coverage, pixel) => (salient.data[pixel] *= 1 - coverage / 255));
  const intersection = areaOf(
    maskWhere(mask, pixel => Math.min(mask.data[pixel], salient.data[pixel]) >= INSIDE),
  );
  const isSameGarment = intersection > 0.92 * areaOf(mask) && intersection > 0.6 * areaOf(salient);
  return analyseMasked(closeUp.picture, isSameGarment ? salient : mask);
}

/** A sliver would pass for a tie or a scarf, so there the rail network says what kind it is. */
async function readGlimpse(track: Track, { picture, mask }: CloseUp): Promise<GarmentAnalysis> {
  const small = await downscalePicture(picture);
  const outline = await refineMask(small, await resizeMask(mask, small));
  const { cutout } = cropped(await cutOut(picture, outline.mask));

  const scores = HUNG_CATEGORIES.map((_, i) => weighed(track, seen => seen.categoryScores[i]));
  const isSliver = cutout.width < 0.36 * cutout.height;
  const unaided = isSliver ? null : await describeGarment(cutout);
  const description =
    unaided && HUNG_CATEGORIES.includes(unaided.category)
      ? unaided
      : await describeGarment(cutout, { category: HUNG_CATEGORIES[maxIndex(scores)] });
  const { category, subtype, embedding } = description;
  return {
    description: { ...description, embedding: isSliver ? strictEmbedding(embedding) : embedding },
    // It is never drawn, so it needs no parts.
    reading: {
      category,
      subtype,
      cutout,
      parts: blankMask(cutout),
      shape: { kind: 'solid' },
      worn: null,
    },
    photoMask: outline.mask,
    handles: {},
    wornPieces: [],
    placement: 'undrawable',
  };
}

export async function readPiece(track: Track): Promise<ScannedPiece> {
  const closeUp = await closeUpOf(track);
  const leastShown = LEAST_SHOWN[closeUp.crowding < 0.1 ? 'free' : 'crowded'];
  const facesCamera = closeUp.isWhole && weighed(track, ({ shown }) => shown) > leastShown;
  const analysis = await (facesCamera ? readFront(closeUp) : readGlimpse(track, closeUp));
  return { ...analysis, needsFrontPhoto: analysis.placement === 'undrawable' };
}
