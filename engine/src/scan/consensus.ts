import { clamp } from '../geometry';
import { blankField, type Field, type Picture } from '../raster';
import type { PlacedFrame } from './camera';
import type { Survey } from './survey';

/** One frame, with what the network made of it alone. */
export interface Look extends PlacedFrame {
  seen: Survey;
}

const NEIGHBOURS = 2;
/** Frames that align worse than this would blur each other's outlines. */
const MIN_CORRELATION = 0.85;
const TONES = 32;

/** In levels of 255. Past this, the other frame shows something else in that place. */
const MOST_CHANGE = 30;

const colourAt = ({ data }: Picture, pixel: number) =>
  ((data[pixel * 4] >> 3) * TONES + (data[pixel * 4 + 1] >> 3)) * TONES +
  (data[pixel * 4 + 2] >> 3);

/** What each colour does to the odds of cloth, going by what it was over the whole video. */
function colourOdds(looks: Look[]): Float32Array {
  const [cloth, room] = [0, 0].map(() => new Float32Array(TONES ** 3).fill(10));
  for (const { view, seen } of looks) {
    for (let pixel = 0; pixel < seen.cloth.data.length; pixel += 3) {
      cloth[colourAt(view, pixel)] += seen.cloth.data[pixel];
      room[colourAt(view, pixel)] += 1 - seen.cloth.data[pixel];
    }
  }
  // Limited, or a white shirt on a white wall would stand no chance.
  return cloth.map((count, colour) => clamp((2.5 * count) / room[colour], 0.3, 4));
}

/** Averages over frames. Each counts least near its sides, where the network sees half a piece. */
function averaged(look: Look, others: Look[]): Record<'cloth' | 'edge', Field> {
  const { width, height, data: colours } = look.view;
  const [cloth, edge, weights] = [0, 0, 0].map(() => blankField(look.view));
  for (const { view, origin, seen } of others) {
    const [across, down] = [
      Math.round(look.origin.x - origin.x),
      Math.round(look.origin.y - origin.y),
    ];
    const [left, right] = [Math.max(0, -across), Math.min(width, width - across)];
    for (let y = Math.max(0, -down); y < Math.min(height, height - down); y++) {
      for (let x = left, pixel = y * width + x; x < right; x++, pixel++) {
        const there = pixel + down * width + across;
        if (Math.abs(view.data[there * 4 + 1] - colours[pixel * 4 + 1]) > MOST_CHANGE) continue;
        const weight = Math.min(x + across + 1, width - x - across, 60);
        cloth.data[pixel] += weight * seen.cloth.data[there];
        edge.data[pixel] += weight * seen.edge.data[there];
        weights.data[pixel] += weight;
      }
    }
  }
  weights.data.forEach((weight, pixel) => {
    cloth.data[pixel] /= weight;
    edge.data[pixel] /= weight;
  });
  return { cloth, edge };
}

export const isAligned = ({ correlation }: Pick<Look, 'correlation'>): boolean =>
  correlation > MIN_CORRELATION;

/** The frame at `index` and the neighbours that align with it. */
function listAlignedFrames(looks: Look[], index: number): Look[] {
  let [first, last] = [index, index];
  while (first > Math.max(0, index - NEIGHBOURS) && isAligned(looks[first])) first--;
  while (last < Math.min(looks.length - 1, index + NEIGHBOURS) && isAligned(looks[last + 1]))
    last++;
  return looks.slice(first, last + 1);
}

/** Gives a frame's survey as corrected by its neighbours and by the colours of the whole video. */
export function consensusOf(looks: Look[]): (index: number) => Survey {
  const odds = colourOdds(looks);
  return index => {
    const look = looks[index];
    const { cloth, edge } = averaged(look, listAlignedFrames(looks, index));
    cloth.data.forEach((chance, pixel) => {
      const favoured = chance * odds[colourAt(look.view, pixel)];
      cloth.data[pixel] = favoured / (favoured + 1 - chance);
    });
    return { ...look.seen, cloth, edge };
  };
}
