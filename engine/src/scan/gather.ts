import { greatest, sort } from 'd3-array';
import type { Box, Picture } from '../raster';
import type { Survey } from './survey';

/** A stretch of cloth within one outline. */
export interface Region {
  pixels: number[];
  bounds: Box;
  /** An even sample of the pixels. */
  sample: number[];
  /** How many of the sample have each of a few colours. */
  palette: Float32Array;
  shown: number;
}

const SAMPLE_SIZE = 200;
const GOLDEN = (Math.sqrt(5) - 1) / 2;
const TONES = 5;

/** As a share of the frame. It also keeps a frame's pieces countable in a byte. */
const LEAST_AREA = 1 / 250;

function paletteOf({ data }: Picture, sample: number[]): Float32Array {
  const palette = new Float32Array(TONES ** 3);
  sample.forEach((pixel, i) => {
    // Dithered, so that a colour on the line between two tones counts for both.
    const toneOf = (channel: number) =>
      Math.floor((data[pixel * 4 + channel] / 256) * (TONES - 1) + ((i * Math.SQRT2) % 1));
    palette[(toneOf(0) * TONES + toneOf(1)) * TONES + toneOf(2)]++;
  });
  return palette;
}

function regionOf(pixels: number[], view: Picture, seen: Survey): Region {
  let [left, right, first, last] = [view.width, 0, Infinity, 0];
  for (const pixel of pixels) {
    left = Math.min(left, pixel % view.width);
    right = Math.max(right, pixel % view.width);
    first = Math.min(first, pixel);
    last = Math.max(last, pixel);
  }
  const [top, bottom] = [Math.floor(first / view.width), Math.floor(last / view.width)];
  const sample = Array.from(
    { length: SAMPLE_SIZE },
    (_, i) => pixels[Math.floor(((i * GOLDEN) % 1) * pixels.length)],
  );
  return {
    pixels,
    sample,
    bounds: { left, top, width: right - left + 1, height: bottom - top + 1 },
    palette: paletteOf(view, sample),
    shown: sample.reduce((total, pixel) => total + seen.shown(pixel), 0) / SAMPLE_SIZE,
  };
}

/** From 0 for no colour in common to 1 for the same cloth. */
function likeness(one: Region, other: Region): number {
  return (
    one.palette.reduce((total, count, i) => total + Math.sqrt(count * other.palette[i]), 0) /
    SAMPLE_SIZE
  );
}

/** How many columns two boxes share; negative for a gap. */
const sharedWidth = (one: Box, other: Box) =>
  Math.min(one.left + one.width, other.left + other.width) - Math.max(one.left, other.left);

/** Every piece hangs from the rail, so what begins well down another's side is no piece itself. */
function beginsBelow({ bounds: part }: Region, { bounds: piece }: Region): boolean {
  const drop = (part.top - piece.top) / Math.max(piece.height, part.top + part.height - piece.top);
  return sharedWidth(part, piece) > -2 && drop > 0.22 && part.top <= piece.top + piece.height + 2;
}

/** Such as a sleeve, a trouser leg or one front of a jacket: together they are no wider than one. */
function isOtherHalf(part: Region, piece: Region): boolean {
  const shared = sharedWidth(part.bounds, piece.bounds);
  const width = part.bounds.width + piece.bounds.width - shared;
  const height = Math.max(part.bounds.height, piece.bounds.height);
  const faces = Math.min(part.shown, piece.shown) > 0.4;
  return faces && shared >= 0 && width < 1.05 * height && likeness(part, piece) > 0.9;
}

/** Such as a print, a collar or a band of another colour. */
function liesOn(part: Region, piece: Region): boolean {
  const narrower = Math.min(part.bounds.width, piece.bounds.width);
  const touches = part.bounds.top <= piece.bounds.top + piece.bounds.height + 2;
  const faces = Math.min(part.shown, piece.shown) > 0.7;
  return faces && touches && sharedWidth(part.bounds, piece.bounds) > 0.85 * narrower;
}

/** Puts together the regions that belong to one piece, and drops stray glimpses of hidden ones. */
export function gatherPieces(patches: number[][], view: Picture, seen: Survey): Region[] {
  const leastArea = LEAST_AREA * view.width * view.height;
  const regions = patches
    .filter(({ length }) => length > leastArea / 8)
    .map(pixels => regionOf(pixels, view, seen));
  const pieces: Region[] = [];
  for (const part of sort(regions, ({ bounds, pixels }) =>
    pixels.length > leastArea ? bounds.top : Infinity,
  )) {
    const above = pieces.filter(piece => beginsBelow(part, piece));
    const owners = pieces.filter(
      piece =>
        isOtherHalf(part, piece) ||
        liesOn(part, piece) ||
        (above.includes(piece) && likeness(part, piece) > 0.75),
    );
    const owner = greatest(owners, piece => likeness(part, piece));
    if (owner)
      pieces[pieces.indexOf(owner)] = regionOf(owner.pixels.concat(part.pixels), view, seen);
    else if (above.length === 0 && part.pixels.length > leastArea) pieces.push(part);
  }
  return pieces;
}
