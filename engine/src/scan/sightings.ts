import { mean } from 'd3-array';
import { blankMask, lumaAt, type Mask } from '../raster';
import type { PlacedFrame } from './camera';
import { consensusOf, type Look } from './consensus';
import { gatherPieces } from './gather';
import type { Region } from './region';
import { separatePieces } from './separate';
import { survey, type Survey } from './survey';

export interface Frame extends PlacedFrame {
  index: number;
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

/** Finds the pieces in each frame. */
export async function watchFrames(placedFrames: PlacedFrame[]): Promise<Frame[]> {
  const looks: Look[] = [];
  for (const placed of placedFrames) looks.push({ ...placed, seen: await survey(placed.view) });
  const surveyOf = consensusOf(looks);
  return placedFrames.map((placed, index) => {
    const { view } = placed;
    const seen = surveyOf(index);
    const frame: Frame = { ...placed, index, labels: blankMask(view), sightings: [] };
    const pieces = gatherPieces(separatePieces(seen.cloth, seen.edge), { view, seen });
    frame.sightings = pieces.map((piece, place) => sightingOf(frame, piece, place + 1, seen));
    return frame;
  });
}
