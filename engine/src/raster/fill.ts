import { clamp, mix, smoothstep } from '../geometry';
import { findOccupiedBox } from './occupied';
import { getChannel } from './packed';
import { INSIDE, type Mask, type Picture } from './raster';
import { buildColourGrid, sampleColourGrid, type ColourGrid } from './wash';

export interface Filling {
  /** The pixels of the source to carry on from. */
  known: Mask;
  /** How fully each pixel of the target is painted. */
  wanted: Mask;
  /** The direction in which texture is mirrored; lines that run this way stay unbroken. */
  along: 'rows' | 'columns';
  /** Anything finer than this many pixels counts as texture. */
  grain: number;
}

/** Stronger than this, mirrored detail reads as a second copy of something. */
const MAX_DETAIL = 48;

/** A shorter run of known pixels has no usable texture. */
const MIN_RUN = 3;

interface FillContext {
  source: Picture;
  target: Picture;
  filling: Filling;
  colours: ColourGrid;
  /** The index offset from one pixel of a line to the next. */
  step: number;
  /** Scratch space for one pixel's RGB. */
  rgb: Float32Array;
}

/** Paints the target with the source's nearby colours, and with its texture mirrored into the gap. */
export function fillFrom(source: Picture, target: Picture, filling: Filling): void {
  const { width, height } = source;
  const box = findOccupiedBox(filling.wanted);
  const colours = buildColourGrid(source, filling.known, filling.grain);
  const step = filling.along === 'rows' ? 1 : width | 0;
  const context = { source, target, filling, colours, step, rgb: new Float32Array(3) };
  if (filling.along === 'rows') {
    for (let y = box.top; y < box.top + box.height; y++) fillLine(context, (y * width) | 0, width);
  } else {
    for (let x = box.left; x < box.left + box.width; x++) fillLine(context, x | 0, height);
  }
}

function fillLine(context: FillContext, firstPixel: number, length: number): void {
  const { filling, step } = context;
  const known = filling.known.data;
  // The positions where gaps start and end, in turn.
  const edges = [0];
  let wasKnown = true;
  for (let position = 0; position < length; position++) {
    const isKnown = known[firstPixel + position * step] >= INSIDE;
    if (isKnown !== wasKnown) edges.push(position);
    wasKnown = isKnown;
  }
  edges.push(length | 0, length | 0);

  const maxRun = Math.ceil(8 * filling.grain);
  for (let index = 1; index + 2 < edges.length; index += 2) {
    fillGap(context, {
      firstPixel: firstPixel + edges[index] * step,
      length: edges[index + 1] - edges[index],
      runBefore: Math.min(maxRun, edges[index] - edges[index - 1]),
      runAfter: Math.min(maxRun, edges[index + 2] - edges[index + 1]),
    });
  }
}

/** A run of unknown pixels, and how many known ones on each side are mirrored into it. */
interface Gap {
  firstPixel: number;
  length: number;
  runBefore: number;
  runAfter: number;
}

function fillGap(context: FillContext, { firstPixel, length, runBefore, runAfter }: Gap): void {
  const { target, filling, step, rgb } = context;
  const alphas = filling.wanted.data;
  for (let depth = 0, pixel = firstPixel; depth < length; depth++, pixel += step) {
    if (alphas[pixel] === 0) continue;
    const base = getSmoothColour(context, pixel);
    for (let channel = 0; channel < 3; channel++) rgb[channel] = getChannel(base, channel);

    const afterWeight =
      runBefore < MIN_RUN ? 1 : runAfter < MIN_RUN ? 0 : smoothstep(0.35, 0.65, depth / length);
    if (afterWeight < 1) {
      addDetail(context, firstPixel - (1 + reflect(depth, runBefore)) * step, 1 - afterWeight);
    }
    if (afterWeight > 0 && runAfter >= MIN_RUN) {
      const offset = length + reflect(length - 1 - depth, runAfter);
      addDetail(context, firstPixel + offset * step, afterWeight);
    }
    for (let channel = 0, index = pixel * 4; channel < 3; channel++, index++) {
      target.data[index] = mix(target.data[index], rgb[channel], alphas[pixel] / 255);
    }
  }
}

/** A triangle wave from 0 to `run` − 1 and back. */
function reflect(depth: number, run: number): number {
  const phase = depth % (2 * run);
  return phase < run ? phase : 2 * run - 1 - phase;
}

function getSmoothColour({ colours, source }: FillContext, pixel: number): number {
  const y = (pixel / source.width) | 0;
  return sampleColourGrid(colours, (pixel - y * source.width) | 0, y);
}

function addDetail(context: FillContext, pixel: number, weight: number): void {
  const smooth = getSmoothColour(context, pixel);
  for (let channel = 0; channel < 3; channel++) {
    const detail = context.source.data[pixel * 4 + channel] - getChannel(smooth, channel);
    context.rgb[channel] += weight * clamp(detail, -MAX_DETAIL, MAX_DETAIL);
  }
}
