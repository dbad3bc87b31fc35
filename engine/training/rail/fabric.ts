import { range } from 'd3-array';
import { fieldOf, type Field, type Rgb } from '../../src/raster';
import type { Dice } from '../common/dice';
import { clouds } from '../garment/photograph';
import { clothTone, darkTone, paleTone } from '../person/palette';

/** A block of another colour, where `start` < `slopeX` × across + `slopeY` × down < `end`. */
export interface Band {
  slopeX: number;
  slopeY: number;
  start: number;
  end: number;
  colour: Rgb;
}

/** A repeating relief, such as a knit or lace, which the small source photos do not resolve. */
export interface Texture {
  tile: Field;
  amplitude: number;
}

const TILE = { width: 64, height: 64 };

export function findBand(bands: Band[], across: number, down: number): Band | undefined {
  return bands.find(({ slopeX, slopeY, start, end }) => {
    const position = slopeX * across + slopeY * down;
    return position > start && position < end;
  });
}

/** Colour blocking, whose boundaries look like those between two pieces. */
export function generateBands(neighbourColour: Rgb | null, dice: Dice): Band[] {
  const chooseColour = () =>
    neighbourColour && dice.chance(0.25)
      ? neighbourColour
      : dice.pick([clothTone, clothTone, paleTone, darkTone])(dice);
  const slope = { slopeX: dice.chance(0.3) ? dice.around(0.9) : 0, slopeY: 1 };
  const colour = chooseColour();
  const start = dice.within(0.15, 0.6);
  switch (dice.weighted({ two: 3, three: 3, stripes: 2.5, belt: 1.5, panel: 1 })) {
    case 'two':
      return [
        {
          ...slope,
          colour,
          ...dice.pick([
            { start, end: 2 },
            { start: -1, end: start },
          ]),
        },
      ];
    case 'three': {
      const end = start + dice.within(0.12, 0.35);
      return [
        { ...slope, colour, start, end },
        { ...slope, colour: chooseColour(), start: end, end: 2 },
      ];
    }
    case 'stripes': {
      const period = dice.within(0.15, 0.55);
      return range(start - 1, 1.4, period).map(top => ({
        ...slope,
        colour,
        start: top,
        end: top + period / 2,
      }));
    }
    case 'belt': {
      const top = dice.pick([0, start]);
      return [{ ...slope, slopeX: 0, colour, start: top, end: top + dice.within(0.03, 0.1) }];
    }
    case 'panel':
      return [{ slopeX: 1, slopeY: dice.around(0.1), colour, start: -start / 3, end: start / 3 }];
  }
}

export function generateTexture(dice: Dice): Texture {
  const [columnCount, rowCount] = [dice.whole(8, 26), dice.whole(8, 26)];
  const noise = clouds(TILE, columnCount, rowCount, dice).data;
  const wave = (position: number, count: number) =>
    Math.sin((2 * Math.PI * count * position) / TILE.width);
  const rib = (pixel: number) => wave(pixel + noise[pixel], columnCount);
  const knit = (pixel: number) => rib(pixel) * wave(pixel / TILE.width, rowCount) + noise[pixel];
  const lace = (pixel: number) => (Math.abs(noise[pixel]) < 0.08 ? -2 : 0.3);
  const marl = () => dice.around(1.5);
  return {
    tile: fieldOf(TILE, dice.pick([rib, knit, lace, marl])),
    amplitude: dice.within(0.03, 0.22),
  };
}

export function sampleTexture({ tile, amplitude }: Texture, x: number, y: number): number {
  return amplitude * tile.data[(y & (TILE.height - 1)) * TILE.width + (x & (TILE.width - 1))];
}
