import { mean } from 'd3-array';
import { subtract } from '../geometry';
import { blankMask, lumaAt, type Mask } from '../raster';
import { consensusOf, type Look } from './consensus';
import { gatherPieces } from './gather';
import { brightnessOf, shiftBetween, type Brightness } from './motion';
import type { Region } from './region';
import { separatePieces } from './separate';
import { survey, viewOf, type Survey } from './survey';

export interface Frame extends Omit<Look, 'seen'> {
  index: number;
  /** The full-size JPEG. */
  path: string;
  /** Each pixel's sighting, by its label; 0 for none. */
  labels: Mask;
  sightings: Sighting[];
}

/** What looks like one piece in one frame. */
export interface Sighting extends Pick<Region, 'bounds' | 'sample' | 'shown'> {
  frame: Frame;
  label: number;
  area: number;
  /** The mean red, green and blue. */
  colour: number[];
  categoryScores: number[];
  certainty: number;
  sharpness: number;
}

/** A weight from 0 to 1 that falls steeply for frames filmed during a zoom or a jerk. */
export const getSteadiness = ({ correlation }: Frame): number => Math.max(0, correlation) ** 3;

function sightingOf(frame: Frame, region: Region, label: number, seen: Survey): Sighting {
  const { pixels, bounds, sample, shown } = region;
  const average = (valueAt: (pixel: number) => number) => mean(sample, valueAt) ?? 0;
  let contrast = 0;
  for (const pixel of pixels) {
    frame.labels.data[pixel] = label;
    contrast += (lumaAt(frame.view, pixel) - lumaAt(frame.view, Math.max(0, pixel - 1))) ** 2;
  }
  return {
    frame,
    label,
    bounds,
    sample,
    colour: [0, 1, 2].map(channel => average(pixel => frame.view.data[pixel * 4 + channel])),
    shown,
    area: pixels.length,
    categoryScores: seen.categories.map(average),
    certainty: average(pixel => seen.cloth.data[pixel]),
    sharpness: Math.sqrt(contrast / pixels.length),
  };
}

/** Surveys each frame, and works out how far along the rail the camera had moved by then. */
async function lookThrough(paths: string[]): Promise<Look[]> {
  const looks: Look[] = [];
  let before: Brightness | undefined;
  let origin = { x: 0, y: 0 };
  let shift = { ...origin, correlation: 1 };
  for (const view of await Promise.all(paths.map(viewOf))) {
    const brightness = brightnessOf(view);
    if (before) shift = shiftBetween(before, brightness, shift);
    [before, origin] = [brightness, subtract(origin, shift)];
    looks.push({ view, origin, correlation: shift.correlation, seen: await survey(view) });
  }
  return looks;
}

/** Finds the pieces in each frame. */
export async function watchFrames(paths: string[]): Promise<Frame[]> {
  const looks = await lookThrough(paths);
  const surveyOf = consensusOf(looks);
  return looks.map(({ view, origin, correlation }, index) => {
    const seen = surveyOf(index);
    const frame: Frame = {
      index,
      path: paths[index],
      view,
      origin,
      correlation,
      labels: blankMask(view),
      sightings: [],
    };
    const pieces = gatherPieces(separatePieces(seen.cloth, seen.edge), { view, seen });
    frame.sightings = pieces.map((piece, place) => sightingOf(frame, piece, place + 1, seen));
    return frame;
  });
}
