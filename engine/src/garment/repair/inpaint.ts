// Exemplar-based inpainting: each gap is covered with the patches of known cloth that best match its
// surroundings, so stripes, checks and prints continue across it.
import { range, sort } from 'd3-array';
import { clamp, mix, smoothstep } from '../../geometry';
import { distanceTo, maskWhere, valueAt, type Mask, type Picture } from '../../raster';
import { growThrough } from './grow';

export interface Inpainting {
  /** The pixels that must have a colour afterwards: any non-zero value. */
  region: Mask;
  /** The pixels whose colour is already right. */
  known: Mask;
  /** The subset of `known` that may be copied. */
  source: Mask;
  /** Half the side of a patch, in pixels. */
  patchRadius: number;
}

const MIN_RADIUS = 3;
const CELLS_PER_RADIUS = 8;
const CONTEXT_SAMPLE_COUNT = 200;
const MAX_CANDIDATE_COUNT = 400;
const REFINEMENT_STEPS = [8, 4, 3, 2, 1, 1];
/** The offsets of this many recent patches are tried first, so that neighbours stay coherent. */
const RECENT_OFFSET_COUNT = 12;
/** The cost, in squared levels a sample, of each patch radius between a patch and its source. */
const DISTANCE_COST = 6;
const MAX_COLOUR_SHIFT = 20;
/** Below 1, so that a shadow at the border of a large gap fades out instead of filling it. */
const COLOUR_SHIFT_DAMPING = 0.8;
/** Gaps shallower than this fraction of `patchRadius` take the nearest known colour instead. */
const MIN_GAP_DEPTH = 0.3;

/** Samples `filled` in a square around `centre`. Rows are staggered, so a one-pixel shift is seen. */
function sampleContext({ width, height, data }: Mask, centre: number, radius: number): number[] {
  const [x, y] = [centre % width, Math.floor(centre / width)];
  const stride = Math.ceil((2 * radius) ** 2 / CONTEXT_SAMPLE_COUNT);
  const context: number[] = [];
  for (let row = Math.max(0, y - radius); row <= Math.min(height - 1, y + radius); row++) {
    const start = Math.max(0, x - radius) + Math.floor(((row * 0.618) % 1) * stride);
    for (let column = start; column <= Math.min(width - 1, x + radius); column += stride) {
      if (data[row * width + column]) context.push(row * width + column);
    }
  }
  return context;
}

/** The sum of squared differences between `context` and its copy at `offset`. Stops at `limit`. */
function measureMismatch({ data }: Picture, context: number[], offset: number, limit: number) {
  let total = 0;
  for (let i = 0; i < context.length && total < limit; i++) {
    for (let byte = context[i] * 4; byte < context[i] * 4 + 3; byte++) {
      total += (data[byte] - data[byte + offset * 4]) ** 2;
    }
  }
  return total;
}

/** The pixel offset from `centre` to the best source patch: the best of `offsets`, refined locally. */
function findSourceOffset(
  picture: Picture,
  { centre, radius, context }: Patch,
  offsets: number[],
  isSourceCentre: (pixel: number) => boolean,
): number {
  const { width } = picture;
  let [bestOffset, bestCost] = [0, Infinity];
  const tryOffset = (offset: number) => {
    if (!isSourceCentre(centre + offset)) return;
    const columnGap = Math.abs(((centre + offset) % width) - (centre % width));
    const penalty =
      (DISTANCE_COST * context.length * (columnGap + Math.abs(offset / width))) / radius;
    const cost = penalty + measureMismatch(picture, context, offset, bestCost - penalty);
    if (cost < bestCost) [bestOffset, bestCost] = [offset, cost];
  };
  offsets.forEach(tryOffset);
  const neighbours = [1, width - 1, width, width + 1].flatMap(offset => [-offset, offset]);
  for (const step of REFINEMENT_STEPS) {
    const start = bestOffset;
    for (const neighbour of neighbours) tryOffset(start + step * neighbour);
  }
  return bestOffset;
}

interface Patch {
  centre: number;
  radius: number;
  /** The pixels in the patch that already have a colour. */
  context: number[];
}

/** Copies a disc from `offset` away, matched in mean colour and feathered over earlier patches. */
function pastePatch(picture: Picture, patch: Patch, offset: number, known: Mask, filled: Mask) {
  const { width, height, data } = picture;
  const { centre, radius, context } = patch;
  const shifts = [0, 1, 2].map(channel => {
    let total = 0;
    for (const pixel of context) {
      total += data[pixel * 4 + channel] - data[(pixel + offset) * 4 + channel];
    }
    return clamp(
      (COLOUR_SHIFT_DAMPING * total) / Math.max(1, context.length),
      -MAX_COLOUR_SHIFT,
      MAX_COLOUR_SHIFT,
    );
  });
  const [centreX, centreY] = [centre % width, Math.floor(centre / width)];
  for (let y = Math.max(0, centreY - radius); y < Math.min(height, centreY + radius); y++) {
    for (let x = Math.max(0, centreX - radius); x < Math.min(width, centreX + radius); x++) {
      const pixel = y * width + x;
      const fromCentre = Math.sqrt((x - centreX) ** 2 + (y - centreY) ** 2);
      if (known.data[pixel] || fromCentre > radius) continue;
      const weight = filled.data[pixel] ? smoothstep(0.8 * radius, 0.5 * radius, fromCentre) : 1;
      for (let channel = 0, byte = pixel * 4; channel < 3; channel++, byte++) {
        data[byte] = mix(data[byte], data[byte + offset * 4] + shifts[channel], weight);
      }
      filled.data[pixel] = 255;
    }
  }
}

/** The approximate distance from a pixel to one side of `mask`, computed on cells of `cellSide`. */
function createDistanceLookup(mask: Mask, side: 'inside' | 'outside', cellSide: number) {
  // The last row and column lie beyond the mask, so its border counts as outside.
  const [width, height] = [mask.width, mask.height].map(length => Math.ceil(length / cellSide) + 1);
  const cells = maskWhere(
    { width, height },
    cell => valueAt(mask, (cell % width) * cellSide, Math.floor(cell / width) * cellSide) > 0,
  );
  const distances = distanceTo(cells, side);
  return (pixel: number) =>
    cellSide *
    valueAt(distances, (pixel % mask.width) / cellSide, Math.floor(pixel / mask.width) / cellSide);
}

function fillWithPatches(picture: Picture, inpainting: Inpainting, filled: Mask): void {
  const { region, known, source } = inpainting;
  const radius = Math.max(MIN_RADIUS, Math.round(inpainting.patchRadius));
  const cellSide = Math.ceil(radius / CELLS_PER_RADIUS);
  const getGapDepth = createDistanceLookup(known, 'inside', cellSide);
  const gapPixels: number[] = [];
  for (let pixel = 0; pixel < region.data.length; pixel += cellSide) {
    if (!region.data[pixel] || known.data[pixel]) continue;
    if (getGapDepth(pixel) > MIN_GAP_DEPTH * radius) gapPixels.push(pixel);
  }
  if (gapPixels.length === 0) return;

  const getSourceDepth = createDistanceLookup(source, 'outside', cellSide);
  const isSourceCentre = (pixel: number) => getSourceDepth(pixel) > 1.1 * radius + cellSide;
  const sourceCentres = range(0, source.data.length, 7 * cellSide ** 2).filter(isSourceCentre);
  if (sourceCentres.length === 0) {
    if (radius > MIN_RADIUS)
      fillWithPatches(picture, { ...inpainting, patchRadius: radius / 2 }, filled);
    return;
  }
  const stride = Math.ceil(sourceCentres.length / MAX_CANDIDATE_COUNT);
  const candidates = sourceCentres.filter((_, i) => i % stride === 0);

  const usedOffsets: number[] = [];
  for (const centre of sort(gapPixels, getGapDepth)) {
    if (filled.data[centre]) continue;
    const patch = { centre, radius, context: sampleContext(filled, centre, radius) };
    const offsets = [
      ...usedOffsets.slice(-RECENT_OFFSET_COUNT),
      ...candidates.map(pixel => pixel - centre),
    ];
    const offset = findSourceOffset(picture, patch, offsets, isSourceCentre);
    pastePatch(picture, patch, offset, known, filled);
    usedOffsets.push(offset);
  }
}

/** Repaints, in place, the pixels of `region` that are not `known`. Alpha is unchanged. */
export function inpaintCloth(picture: Picture, inpainting: Inpainting): void {
  const filled = { ...inpainting.known, data: inpainting.known.data.slice() };
  fillWithPatches(picture, inpainting, filled);
  growThrough(filled, inpainting.region, (pixel, neighbour) => {
    picture.data.copyWithin(pixel * 4, neighbour * 4, neighbour * 4 + 3);
  });
}
