import { sort } from 'd3-array';
import { clamp, type Point } from '../../src/geometry';
import type { Rgb, Size } from '../../src/raster';
import type { Dice } from '../common/dice';
import { clothTone, near } from '../person/palette';
import { generateBands, generateTexture } from './fabric';
import type { Hanging } from './hang';
import type { Cloth } from './stock';

export const ARRANGEMENT_WEIGHTS = {
  apart: 10,
  overlapping: 35,
  angled: 12,
  pinnedUp: 6,
  empty: 7,
};
export type Arrangement = keyof typeof ARRANGEMENT_WEIGHTS;

/** The range of the step to the next piece, as a share of a piece's width. */
const STEPS: Record<Arrangement, [number, number]> = {
  apart: [0.92, 1.4],
  overlapping: [0.22, 0.9],
  angled: [0.16, 0.7],
  pinnedUp: [0.97, 1.1],
  empty: [0.1, 1.5],
};

export interface RowPiece extends Hanging {
  /** The share of its front that its angle lets the camera see. */
  facing: number;
  hook: Point;
  /** A photo that stands in for a picture printed on its chest. */
  motif: Cloth | null;
}

export interface RowOptions {
  arrangement: Arrangement;
  size: Size;
  /** A typical piece's height and the y of its top, at the middle of the image. */
  length: number;
  level: number;
  wall: Rgb;
  cloths: Cloth[];
}

type Appearance = Pick<Hanging, 'cloth' | 'dye' | 'bands' | 'texture' | 'exposure'>;

function chooseAppearance(
  { cloths, wall, length }: RowOptions,
  neighbourDye: Rgb | null,
  dice: Dice,
): Appearance {
  return {
    cloth: dice.pick(cloths),
    dye: dice.chance(0.42) ? near(dice.chance(0.12) ? wall : clothTone(dice), 0.04, dice) : null,
    bands: dice.chance(0.17) ? generateBands(neighbourDye, dice) : [],
    texture: dice.chance(length > 180 ? 0.4 : 0.08) ? generateTexture(dice) : null,
    exposure: dice.within(0.8, 1.35),
  };
}

/** Shops hang copies together, and people sort their clothes by colour. */
function* generateAppearances(options: RowOptions, dice: Dice): Generator<Appearance, never> {
  const copyRate = dice.sometimes(0.03, 0.2, 0.75);
  const sameColourRate = dice.sometimes(0.25, 0.2, 0.6);
  let current = chooseAppearance(options, null, dice);
  for (;;) {
    yield { ...current, exposure: current.exposure * dice.within(0.95, 1.05) };
    if (dice.chance(copyRate)) continue;
    const dye = current.bands.at(0)?.colour ?? current.dye;
    current = chooseAppearance(options, dye, dice);
    if (dye && dice.chance(sameColourRate)) current.dye = near(dye, 0.12, dice);
  }
}

function sortBackToFront(pieces: RowPiece[], convergence: number, dice: Dice) {
  const isShuffled = dice.chance(0.2);
  const direction = Math.sign(convergence) || (isShuffled ? 0 : dice.pick([-1, 1]));
  return sort(pieces, ({ piece }) => direction * piece + dice.roll() / 2);
}

/** Places the pieces of one rail, numbered along it from `firstPiece` and sorted back to front. */
export function layOutRow(options: RowOptions, firstPiece: number, dice: Dice) {
  const { arrangement, size, length, level } = options;
  const isFlat = arrangement !== 'angled';
  const hasPerspective = dice.chance(arrangement === 'angled' ? 0.6 : 0.12);
  const convergence = hasPerspective ? dice.around(0.9) : 0;
  const slope = dice.around(hasPerspective ? 1.4 : 0.06);
  const droop = dice.sometimes(isFlat ? 0.3 : 0.7, 0.03, 0.25);
  const tilt = isFlat && !hasPerspective ? 0 : dice.around(0.3);
  const [step, turn] = [dice.within(...STEPS[arrangement]), dice.within(0.3, 0.8)];
  const shadow = isFlat ? dice.sometimes(0.3, 0.05, 0.45) : dice.sometimes(0.9, 0.12, 0.75);
  const drop = isFlat ? dice.within(0.04, 0.16) : dice.within(0.08, 0.3);
  const [isEven, gapRate] = [dice.chance(0.3), dice.sometimes(0.4, 0.03, 0.2)];

  const getLength = (x: number) =>
    length * clamp(1 + convergence * (x / size.width - 0.5), 0.5, 1.6);
  const getTop = (x: number) => level + slope * (x - size.width / 2);
  const getRailPoint = (x: number): Point => ({ x, y: getTop(x) - drop * getLength(x) });

  const pieces: RowPiece[] = [];
  const appearances = generateAppearances(options, dice);
  const margin = length * dice.within(0.2, 0.6);
  const end = dice.chance(0.15) ? size.width * dice.within(0.4, 0.9) : size.width + margin;
  let x = dice.chance(0.15) ? size.width * dice.within(0.1, 0.5) : -margin;
  while (x < end) {
    const appearance = appearances.next().value;
    const aspect = appearance.cloth.bounds.width / appearance.cloth.bounds.height;
    const height = getLength(x) * (isEven ? 1 : dice.within(0.85, 1.1) * (0.8 / aspect) ** 0.4);
    const facing = isFlat ? 1 : turn * dice.within(0.8, 1.2);
    const width = height * aspect * facing * dice.within(0.75, 1);
    const photoWidth = (appearance.cloth.photo.width * height) / appearance.cloth.bounds.height;
    const extent = arrangement === 'pinnedUp' ? photoWidth : width;
    // A piece's share of the step varies, so a narrow one can be mostly hidden by a wide one.
    const [advance, lead] = [extent * step * dice.within(0.9, 1.1), dice.within(0.35, 0.65)];
    x += advance * lead;
    pieces.push({
      ...appearance,
      piece: firstPiece + pieces.length,
      width,
      height,
      facing,
      shadow,
      motif: dice.chance(0.3) ? dice.pick(options.cloths) : null,
      hook: getRailPoint(x + dice.around(2)),
      top: { x, y: getTop(x) + length * dice.around(0.03) },
      lean: dice.around(0.05),
      shear: height * tilt,
      droop: droop * height,
      folds: isFlat ? dice.sometimes(0.4, 0, 0.35) : dice.within(0.08, 0.6),
    });
    x += advance * (1 - lead) + length * dice.sometimes(gapRate, 0.05, 0.4);
  }
  const rail: [Point, Point] = [getRailPoint(0), getRailPoint(size.width)];
  return { rail, pieces: sortBackToFront(pieces, convergence, dice) };
}
