import { extent, mean } from 'd3-array';
import { sigmoid, subtract, type Point } from '../geometry';
import { blankMask, lumaAt, type Box, type Mask, type Picture } from '../raster';
import { brightnessOf, shiftBetween, type Brightness } from './motion';
import { separatePieces } from './separate';
import { survey, viewOf, type Survey } from './survey';

export interface Frame {
  index: number;
  /** The full-size JPEG. */
  path: string;
  view: Picture;
  /** Where the view's top left corner lies along the rail, in the view's pixels. */
  origin: Point;
  /** Each pixel's sighting, by its label; 0 for none. */
  labels: Mask;
  sightings: Sighting[];
}

/** What looks like one piece in one frame. */
export interface Sighting {
  frame: Frame;
  label: number;
  area: number;
  bounds: Box;
  /** An even sample of its pixels. */
  sample: number[];
  /** How much of its front faces the camera uncovered, from 0 to 1. */
  shown: number;
  categoryScores: number[];
  certainty: number;
  sharpness: number;
}

const SAMPLE_SIZE = 200;
const GOLDEN = (Math.sqrt(5) - 1) / 2;

/** As a share of the frame. It also keeps a frame's labels within a byte. */
const LEAST_AREA = 1 / 250;

function sightingOf(frame: Frame, pixels: number[], label: number, seen: Survey): Sighting {
  const { view } = frame;
  const [left = 0, right = 0] = extent(pixels, pixel => pixel % view.width);
  const [top = 0, bottom = 0] = extent(pixels, pixel => Math.floor(pixel / view.width));
  const sample = Array.from(
    { length: SAMPLE_SIZE },
    (_, i) => pixels[Math.floor(((i * GOLDEN) % 1) * pixels.length)],
  );
  const average = (valueAt: (pixel: number) => number) => mean(sample, valueAt) ?? 0;
  const contrastAt = (pixel: number) =>
    (lumaAt(view, pixel) - lumaAt(view, Math.max(0, pixel - 1))) ** 2;
  return {
    frame,
    label,
    sample,
    area: pixels.length,
    bounds: { left, top, width: right - left + 1, height: bottom - top + 1 },
    shown: average(pixel => sigmoid(seen.shown[pixel])),
    categoryScores: seen.categories.map(scores => average(pixel => scores[pixel])),
    certainty: average(pixel => seen.cloth.data[pixel]),
    sharpness: Math.sqrt(mean(pixels, contrastAt) ?? 0),
  };
}

/** Finds the pieces in each frame, and how far along the rail the camera had moved by then. */
export async function watchFrames(paths: string[]): Promise<Frame[]> {
  const frames: Frame[] = [];
  let before: Brightness | undefined;
  let origin = { x: 0, y: 0 };
  let shift = origin;

  for (const [index, view] of (await Promise.all(paths.map(viewOf))).entries()) {
    const seen = await survey(view);
    const brightness = brightnessOf(view);
    if (before) shift = shiftBetween(before, brightness, shift);
    [before, origin] = [brightness, subtract(origin, shift)];

    const frame: Frame = {
      index,
      path: paths[index],
      view,
      origin,
      labels: blankMask(view),
      sightings: [],
    };
    frame.sightings = separatePieces(seen.cloth, seen.edge)
      .filter(({ length }) => length > LEAST_AREA * view.width * view.height)
      .map((pixels, place) => {
        for (const pixel of pixels) frame.labels.data[pixel] = place + 1;
        return sightingOf(frame, pixels, place + 1, seen);
      });
    frames.push(frame);
  }
  return frames;
}
