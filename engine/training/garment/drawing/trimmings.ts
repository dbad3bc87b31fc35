import { range } from 'd3-array';
import {
  between,
  clamp,
  evenSteps,
  pointAt,
  type Curve,
  type Path,
  type Point,
} from '../../../src/geometry';
import type { Detail, HemCut } from './cuts';
import type { Dice } from '../../common/dice';
import { arc, at, oblong, onBothSides, oval, scoop, strip, symmetric } from './lines';
import { gather, type Cloth, type Trimmings } from './sketch';

/** The front of a garment, as heights down its middle and its width at any of them. */
export interface Front {
  top: number;
  waist: number;
  bottom: number;
  widthAt: Curve;
}

/** Wider than any garment: what is sewn on is cut off at the outline. */
const REACH = 60;

const sewnOn = (cloth: Cloth, outlines: Path[]): Trimmings => ({
  patches: outlines.map(outline => ({ outline, cloth })),
});
const across = ({ widthAt }: Front, y: number, dip = 1.5): Path =>
  arc(at(-widthAt(y) - 3, y), at(0, y + 2 * dip), at(widthAt(y) + 3, y));
const down = ({ widthAt }: Front, share: number, from: number, to: number): Path =>
  evenSteps(from, to, 7).map(y => at(share * widthAt(y), y));
const buttonsDown = (x: number, from: number, to: number, dice: Dice): Path[] => {
  const size = dice.within(0.5, 1);
  return range(from + 2, to - 2, dice.within(6, 11)).map(y => oval(at(x, y), size));
};

function buttoned(top: number, bottom: number, dice: Dice): Trimmings {
  const width = dice.within(2.4, 5);
  return gather(
    sewnOn(dice.chance(0.7) ? 'trim' : 'main', [oblong(-width / 2, top, width, bottom - top)]),
    sewnOn('button', buttonsDown(0, top, bottom, dice)),
  );
}

const DETAILS: Record<Detail, (front: Front, dice: Dice) => Trimmings> = {
  buttons: ({ top, bottom }, dice) => buttoned(top, bottom + 8, dice),
  placket: ({ top }, dice) => buttoned(top, top + dice.within(9, 17), dice),
  doubleButtons: ({ top, waist, bottom }, dice) => ({
    ...sewnOn(
      'button',
      buttonsDown(5.5, top, Math.max(waist, top + 10) + 12, dice).flatMap(onBothSides),
    ),
    seams: [[at(0, top), at(-8, top + 5), at(-8, bottom + 8)]],
  }),
  zip: ({ top, bottom }) => sewnOn('button', [oblong(-0.35, top, 0.7, bottom + 8)]),
  chestPocket: ({ widthAt }, dice) =>
    sewnOn(
      'main',
      onBothSides(oblong(widthAt(20) * 0.28, dice.within(15, 20), 9, 10.5)).slice(
        0,
        dice.whole(1, 2),
      ),
    ),
  hipPockets: ({ waist, bottom, widthAt }, dice) => {
    const y = Math.min(waist + 12, bottom - 18);
    return sewnOn(
      'main',
      onBothSides(oblong(widthAt(y) * 0.38, y, widthAt(y) * 0.48, dice.within(3, 14))),
    );
  },
  pouch: ({ bottom }) =>
    sewnOn('main', [
      symmetric([
        at(0, bottom - 24),
        ...arc(at(9, bottom - 24), at(10, bottom - 16), at(15, bottom - 13)),
        at(14, bottom - 6),
      ]),
    ]),
  belt: (front, dice) =>
    gather(
      sewnOn('trim', [strip(across(front, front.waist - 2, 0.5), dice.within(2, 5))]),
      sewnOn('button', [strip(oblong(-2, front.waist - 2, 4, 5), 0.7)]),
    ),
  waistSeam: front => ({ seams: [across(front, front.waist, 0.7)] }),
  yoke: (front, dice) => ({ seams: [across(front, dice.within(6, 18), 0)] }),
  panel: ({ bottom }, dice) =>
    sewnOn('panel', [
      oblong(-REACH, dice.within(-0.2, 0.7) * bottom, 2 * REACH, dice.within(0.1, 0.8) * bottom),
    ]),
  darts: (front, dice) => ({
    seams: onBothSides(down(front, dice.within(0.35, 0.65), 4, front.bottom + 8)),
  }),
  quilting: (front, dice) => {
    const rows = range(4, front.bottom, dice.within(5, 12)).map(y => across(front, y, 0.6));
    return { seams: rows, folds: rows };
  },
  pleats: (front, dice) => ({
    folds: evenSteps(-0.9, 0.9, dice.whole(6, 16)).map(share =>
      down(front, share + dice.around(0.05), front.waist + dice.within(0, 8), front.bottom + 25),
    ),
  }),
  tiers: (front, dice) => ({
    seams: range(front.waist + 14, front.bottom, dice.within(12, 28)).map(y =>
      across(front, y, 2.5),
    ),
  }),
  wrap: ({ top, waist, widthAt }) => ({
    seams: [arc(at(0, top), at(-6, top + 9), at(-widthAt(waist), waist + 6))],
  }),
  cowl: ({ top }, dice) => ({
    folds: dice.several(3, 5, i => symmetric(scoop(at(9 + i, 2 + i), top + 2 + 3 * i, 1.7))),
  }),
  ties: ({ top }, dice) =>
    sewnOn(
      dice.chance(0.5) ? 'tag' : 'trim',
      dice.several(2, 4, () =>
        strip(
          arc(
            at(0, top + 2),
            at(dice.around(12), top + 5),
            at(dice.around(8), top + dice.within(8, 20)),
          ),
          0.8,
        ),
      ),
    ),
};

export function drawDetails(details: Detail[], front: Front, dice: Dice): Trimmings {
  return gather(...details.map(detail => DETAILS[detail](front, dice)));
}

/** Folds in cloth that lies between two edges, some along it and some across. */
export function creasesBetween(one: Path, other: Path, count: number, dice: Dice): Path[] {
  const spot = (along: number, share: number) =>
    between(pointAt(one, clamp(along, 0, 1)), pointAt(other, clamp(along, 0, 1)), share);
  return dice.several(count / 2, count * 1.3, () => {
    const [along, share] = [dice.roll(), dice.roll()];
    const [run, drift] = dice.chance(0.6)
      ? [dice.within(0.1, 0.35), dice.around(0.15)]
      : [dice.around(0.12), dice.within(0.1, 0.4)];
    return arc(
      spot(along - run, share - drift),
      spot(along + dice.around(0.05), share + dice.around(0.1)),
      spot(along + run, share + drift),
    );
  });
}

/** From the right corner to the middle. */
export function drawHem(corner: Point, { dip, ripple = 0 }: HemCut, dice: Dice): Path {
  const waves = dice.within(8, 20);
  const roundness = dice.within(1.7, 2.8);
  return evenSteps(0, 1, ripple ? 24 : 10).map(share =>
    at(
      corner.x * (1 - share),
      corner.y + dip * (1 - (1 - share) ** roundness) + ripple * Math.sin(share * waves),
    ),
  );
}
