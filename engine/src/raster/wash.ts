import { findOccupiedRows } from './box';
import { blankField, INSIDE, type Field, type Mask, type Picture } from './raster';
import { sampleAt } from './sample';

/** A picture's colours without their detail, as red, green or blue (0, 1, 2) at any point. */
export type Wash = (x: number, y: number, channel: number) => number;

/** Colour sums for each cell, and how much of the cell they come from. */
interface Level {
  colours: Field[];
  weights: Field;
}

/** Averages the known pixels over cells of a given side, and carries them on smoothly beyond. */
export function washOf(picture: Picture, known: Mask, side: number): Wash {
  const { width, height, data } = picture;
  const cell = Math.max(2, Math.round(side));
  const level = blankLevel(Math.ceil(width / cell), Math.ceil(height / cell));
  const [reds, greens, blues] = level.colours.map(field => field.data);
  const weight = 2 / cell ** 2;
  const { top, bottom } = findOccupiedRows(known);
  for (let y = top, pixel = top * width; y < bottom; y++) {
    const row = Math.floor(y / cell) * level.weights.width;
    for (let x = 0; x < width; x++, pixel++) {
      if (known.data[pixel] < INSIDE) continue;
      const at = row + Math.floor(x / cell);
      reds[at] += data[pixel * 4] * weight;
      greens[at] += data[pixel * 4 + 1] * weight;
      blues[at] += data[pixel * 4 + 2] * weight;
      level.weights.data[at] += weight;
    }
  }
  const colours = pushAndPull(level);
  return (x, y, channel) =>
    sampleAt(colours[channel], (x + 0.5) / cell - 0.5, (y + 0.5) / cell - 0.5);
}

function blankLevel(width: number, height: number): Level {
  const blank = () => blankField({ width, height });
  return { colours: [blank(), blank(), blank()], weights: blank() };
}

/** Gives each cell its own mean where it has one, and otherwise that of an ever coarser copy. */
function pushAndPull({ colours, weights }: Level): Field[] {
  const { width, height } = weights;
  const coarse = blankLevel(Math.ceil(width / 2), Math.ceil(height / 2));
  for (let at = 0; at < width * height; at++) {
    const weight = weights.data[at];
    if (weight === 0) continue;
    const above = (Math.floor(at / width) >> 1) * coarse.weights.width + ((at % width) >> 1);
    const trust = Math.min(1, weight);
    coarse.weights.data[above] += trust;
    for (let channel = 0; channel < 3; channel++) {
      colours[channel].data[at] /= weight;
      coarse.colours[channel].data[above] += colours[channel].data[at] * trust;
    }
  }
  if (width * height === 1) return colours;

  const broad = pushAndPull(coarse);
  for (let at = 0; at < width * height; at++) {
    const weight = weights.data[at];
    if (weight >= 1) continue;
    const x = (at % width) / 2 - 0.25;
    const y = Math.floor(at / width) / 2 - 0.25;
    for (let channel = 0; channel < 3; channel++) {
      const { data } = colours[channel];
      data[at] = data[at] * weight + sampleAt(broad[channel], x, y) * (1 - weight);
    }
  }
  return colours;
}
