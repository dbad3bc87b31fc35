import { pairOf, type Pair } from '../../../src/geometry';
import type { Detail, Dice, HemCut, LimbPose, NeckCut, SleeveCut } from '../drawing';

export type Family = 'top' | 'dress' | 'jacket';

export function someOf(chances: Partial<Record<Detail, number>>, dice: Dice): Detail[] {
  return (Object.entries(chances) as [Detail, number][])
    .filter(([, share]) => dice.chance(share))
    .map(([detail]) => detail);
}

export function randomNeck(finish: NeckCut['finish'], hasSleeves: boolean, dice: Dice): NeckCut {
  const neck = { finish, width: dice.within(6.5, 10), backDepth: 0, squareness: 2 };
  switch (finish) {
    case 'band': {
      const [width, depth, squareness] = {
        crew: [dice.within(6.5, 10), dice.within(4, 10), dice.within(1.7, 2.2)],
        scoop: [dice.within(8, 12), dice.within(9, hasSleeves ? 18 : 22), dice.within(1.7, 2.6)],
        vee: [dice.within(7, 11), dice.within(10, 21), dice.within(1, 1.35)],
        plunge: [dice.within(7, 10), dice.within(20, 32), dice.within(1, 1.25)],
        boat: [dice.within(11, 14), dice.within(2.5, 7), dice.within(1.6, 2)],
        square: [dice.within(9, 12), dice.within(9, 17), dice.within(3.5, 8)],
      }[
        dice.weighted({
          crew: hasSleeves ? 8 : 5,
          scoop: 4,
          vee: 3,
          plunge: 1.5,
          boat: 1.2,
          square: 1.3,
        })
      ];
      const backDepth =
        Math.min(depth - 1.5, dice.within(0.3, 3.5)) +
        (depth > 9
          ? dice.sometimes(squareness > 3 || !hasSleeves ? 0.6 : 0.12, 2, 1.5 * Math.min(depth, 18))
          : 0);
      return {
        finish,
        width,
        depth,
        squareness,
        backDepth,
        height: dice.within(0.6, depth > 20 ? 4 : 2.8),
      };
    }
    case 'stand':
      return dice.chance(0.5)
        ? { ...neck, height: dice.within(2.5, 9), depth: dice.within(1, 4.5) }
        : {
            ...neck,
            height: dice.within(2, 7),
            depth: dice.within(7, 18),
            squareness: dice.within(1, 1.8),
          };
    case 'collar':
      return {
        ...neck,
        height: dice.within(2.5, 5.5),
        depth: dice.chance(0.6) ? dice.within(3, 8) : dice.within(8, 17),
      };
    case 'lapel':
      return { ...neck, height: dice.within(2, 5), depth: dice.within(13, 42) };
    case 'hood':
      return {
        ...neck,
        width: dice.within(8.5, 12),
        height: dice.chance(0.6) ? dice.within(6, 16) : dice.within(16, 30),
        depth: dice.within(2, 9),
      };
  }
}

export function randomPose(
  angle: number,
  bend: number,
  untidiness: number,
  dice: Dice,
): Pair<LimbPose> {
  return pairOf(() => ({
    angle: angle + Math.abs(dice.around(untidiness)),
    bend: bend + dice.around(2 * untidiness),
  }));
}

/** How a long sleeve lies: its angle at the shoulder and its bend at the elbow. */
function randomLie(isFlat: boolean, dice: Dice): [number, number] {
  const lie = dice.weighted(
    isFlat
      ? { hanging: 2, beside: 5, spread: 2, folded: 1 }
      : { hanging: 5, beside: 1.2, spread: 0, folded: 0 },
  );
  const angle = {
    hanging: dice.within(0, 12),
    beside: dice.within(11, 27),
    spread: dice.within(25, 45) + dice.sometimes(0.35, 0, 35),
    folded: dice.within(14, 40),
  }[lie];
  return [
    angle,
    lie === 'folded'
      ? -angle - dice.within(15, 65)
      : -angle * dice.within(0, 1.6) - dice.within(0, 6),
  ];
}

export function randomSleeve(
  family: Family,
  isFlat: boolean,
  isPuffed: boolean,
  dice: Dice,
): SleeveCut {
  const reach =
    family === 'jacket' ? 'long' : dice.weighted({ cap: 1.2, short: 3.6, mid: 1.2, long: 5.5 });
  const length = {
    cap: dice.within(7, 14),
    short: dice.within(15, 27),
    mid: dice.within(28, 48),
    long: dice.within(50, 70),
  }[reach];
  const isLong = length > 40;
  const [angle, bend] = isLong
    ? randomLie(isFlat, dice)
    : [isFlat ? dice.within(18, 75) : dice.within(6, 32), 0];
  return {
    length,
    taper: isLong
      ? dice.within(0.45, 0.85) + dice.sometimes(0.08, 0.2, 0.7)
      : dice.within(isPuffed ? 0.65 : 0.8, 1.05),
    cuffBand: isLong && dice.chance(0.6) ? dice.within(3.5, 7) : dice.within(1, 3),
    pose: randomPose(angle, bend, isFlat ? dice.within(2, 13) : 1.5, dice),
    fullness: isLong ? dice.sometimes(isFlat ? 0.8 : 0.4, 0, isFlat ? 7 : 4) : 0,
    puff: isPuffed ? dice.within(1, 4.5) : 0,
    raglan: dice.chance(0.14),
    inFront: dice.chance(isLong ? 0.5 : 0.25),
  };
}

export function randomHem(flare: number, dice: Dice): HemCut {
  return {
    dip:
      dice.within(-1.2, 2) + Math.max(0, flare) * dice.within(5, 28) + dice.sometimes(0.15, 2, 8),
    tail: dice.sometimes(0.14, 1, 5) + dice.sometimes(0.04, 3, 10),
    ripple: flare > 0.1 ? dice.sometimes(0.6, 0.2, 1.3) : 0,
  };
}

export function randomDetails(family: Family, finish: NeckCut['finish'], dice: Dice): Detail[] {
  const isTailored = finish === 'collar' || finish === 'lapel';
  const fastening =
    family === 'jacket'
      ? dice.weighted({
          buttons: 3,
          doubleButtons: isTailored ? 2 : 0,
          zip: finish === 'lapel' ? 0.5 : 4,
        })
      : dice.weighted({ buttons: 4, placket: 2, zip: 1 });
  const extras = {
    top: {
      chestPocket: isTailored ? 0.5 : 0.06,
      pouch: finish === 'hood' ? 0.6 : 0,
      darts: 0.05,
      cowl: 0.04,
      ties: 0.04,
      wrap: 0.03,
    },
    dress: {
      waistSeam: 0.5,
      belt: 0.2,
      pleats: 0.55,
      ties: 0.05,
      tiers: 0.2,
      darts: 0.15,
      wrap: 0.1,
      cowl: 0.05,
      quilting: 0.04,
    },
    jacket: { chestPocket: 0.35, hipPockets: 0.6, belt: 0.15, quilting: 0.25, darts: 0.3 },
  }[family];
  const isFastened = family === 'jacket' || dice.chance(isTailored ? 0.95 : 0.18);
  return [
    ...someOf({ panel: 0.14, yoke: 0.12, ...extras }, dice),
    ...(isFastened ? [fastening] : []),
  ];
}
