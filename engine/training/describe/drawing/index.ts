import type { SUBTYPES } from '@hemline/domain';
import type { Picture } from '../../../src/raster';
import { Dice, type Fabric } from '../../garment/drawing';
import { fillStyleOf } from '../../garment/drawing/fabrics';
import { paintIn } from '../../garment/drawing/paint';
import { backpack, clutch, hobo, satchel, tote } from './bags';
import { coiledBelt, fastenedBelt, rolledBelt, straightBelt } from './belts';
import { anyOf, Brush, type Design } from './brush';
import { boot, court, derby, sandal, sportsShoe, trainer } from './footwear';
import { brimmedHat, glasses } from './headwear';
import {
  foldedScarf,
  foldedTie,
  knottedTie,
  loopedScarf,
  necklace,
  statementNecklace,
} from './neckwear';

export type Accessory = (typeof SUBTYPES)['shoes' | 'accessory'][number];

/** Each design stays within `reach` centimetres of the point `middle` below the origin. */
const DESIGNS: Record<Accessory, { draw: Design; reach: number; middle?: number }> = {
  shoes: { draw: derby, reach: 20, middle: -5 },
  trainers: { draw: anyOf(sportsShoe, sportsShoe, trainer), reach: 20, middle: -6 },
  boots: { draw: boot, reach: 28, middle: -18 },
  heels: { draw: court, reach: 18, middle: -8 },
  sandals: { draw: sandal, reach: 19, middle: -5 },
  bag: { draw: anyOf(tote, tote, satchel, satchel, clutch, hobo, backpack), reach: 38 },
  hat: { draw: brimmedHat, reach: 24, middle: -3 },
  glasses: { draw: glasses, reach: 9 },
  necklace: { draw: anyOf(statementNecklace, necklace), reach: 18 },
  tie: { draw: anyOf(knottedTie, foldedTie), reach: 34 },
  belt: { draw: anyOf(fastenedBelt, straightBelt, coiledBelt, rolledBelt, rolledBelt), reach: 38 },
  scarf: { draw: anyOf(loopedScarf, foldedScarf), reach: 38 },
};

export interface AccessoryLook {
  fabric: Fabric;
  /** Chooses the design and its proportions. */
  seed: number;
  /** Of the square picture, in pixels. */
  side: number;
  /** Draws a second one behind the first, as shops show shoes. */
  isPair?: boolean;
}

/** Shoes or an accessory, alone on transparency. */
export function paintAccessory(name: Accessory, look: AccessoryLook): Picture {
  const { fabric, seed, side, isPair } = look;
  const { draw, reach, middle = 0 } = DESIGNS[name];
  const view = { left: -reach, top: middle - reach, width: 2 * reach, height: 2 * reach };
  return paintIn({ view, size: { width: side, height: side } }, pen => {
    const cloth = fillStyleOf(pen, fabric, side / view.width);
    for (const shift of isPair ? [1, -1] : [0]) {
      const dice = new Dice(seed);
      const metal = dice.chance(0.6) ? '#cfa94f' : '#c3c6cb';
      const brush = new Brush(pen, { colour: fabric.colour, cloth, metal });
      brush.moved(
        () => pen.translate(2 * shift, -1.6 * shift),
        () => draw(brush, dice),
      );
    }
  });
}
