import { pairOf, type Pair } from '../../src/geometry';
import type {
  Cut,
  Detail,
  Dice,
  HemCut,
  LimbPose,
  NeckCut,
  SkirtCut,
  SleeveCut,
  TorsoCut,
  TrousersCut,
} from './drawing';

type Family = 'top' | 'dress' | 'jacket';

function someOf(chances: Partial<Record<Detail, number>>, dice: Dice): Detail[] {
  return (Object.entries(chances) as [Detail, number][])
    .filter(([, share]) => dice.chance(share))
    .map(([detail]) => detail);
}

function randomNeck(finish: NeckCut['finish'], dice: Dice): NeckCut {
  const neck = { finish, width: dice.within(6.5, 10), backDepth: 0, squareness: 2 };
  switch (finish) {
    case 'band': {
      const [width, depth, squareness] = {
        crew: [dice.within(6.5, 10), dice.within(4, 10), dice.within(1.7, 2.2)],
        scoop: [dice.within(8, 12), dice.within(9, 19), dice.within(1.7, 2.6)],
        vee: [dice.within(7, 11), dice.within(10, 21), dice.within(1, 1.35)],
        plunge: [dice.within(7, 10), dice.within(20, 32), dice.within(1, 1.25)],
        boat: [dice.within(11, 14), dice.within(2.5, 7), dice.within(1.6, 2)],
        square: [dice.within(9, 12), dice.within(9, 17), dice.within(3.5, 8)],
      }[dice.weighted({ crew: 9, scoop: 4, vee: 3, plunge: 1.5, boat: 1.2, square: 1.3 })];
      const backDepth =
        Math.min(depth - 1.5, dice.within(0.3, 3.5)) +
        (depth > 9 ? dice.sometimes(0.25, 0, Math.min(depth, 17)) : 0);
      return { finish, width, depth, squareness, backDepth, height: dice.within(0.6, 2.8) };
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

function randomPose(angle: number, bend: number, untidiness: number, dice: Dice): Pair<LimbPose> {
  return pairOf(() => ({
    angle: angle + Math.abs(dice.around(untidiness)),
    bend: bend + dice.around(2 * untidiness),
  }));
}

function randomSleeve(family: Family, isFlat: boolean, dice: Dice): SleeveCut {
  const reach =
    family === 'jacket' ? 'long' : dice.weighted({ cap: 1.3, short: 4, mid: 1.2, long: 5 });
  const length = {
    cap: dice.within(7, 14),
    short: dice.within(15, 27),
    mid: dice.within(28, 48),
    long: dice.within(52, 72),
  }[reach];
  const isLong = length > 40;
  const isSpread = isFlat && dice.chance(isLong ? 0.45 : 0.85);
  const angle = isSpread
    ? dice.within(isLong ? 18 : 30, isLong && dice.chance(0.7) ? 45 : 80)
    : dice.within(isLong ? 0 : 8, isLong ? 13 : 32);
  const folded = isSpread && isLong ? dice.sometimes(0.25, 20, 90) : 0;
  return {
    length,
    taper: isLong
      ? dice.within(isSpread ? 0.4 : 0.55, 0.85) + dice.sometimes(0.08, 0.2, 0.7)
      : dice.within(0.8, 1.05),
    cuffBand: isLong && dice.chance(0.6) ? dice.within(3.5, 7) : dice.within(1, 3),
    pose: randomPose(
      angle,
      isLong ? -angle * dice.within(0, 1.3) - folded - dice.within(0, 6) : 0,
      isFlat ? 12 : 1.5,
      dice,
    ),
    puff: family === 'jacket' ? 0 : dice.sometimes(0.14, 1, 4.5),
    raglan: dice.chance(0.14),
    inFront: dice.chance(isLong ? 0.45 : 0.25),
  };
}

function randomHem(flare: number, dice: Dice): HemCut {
  return {
    dip:
      dice.within(-0.7, 2) + Math.max(0, flare) * dice.within(5, 28) + dice.sometimes(0.15, 2, 8),
    tail: dice.sometimes(0.18, 1, 6),
    ripple: flare > 0.1 ? dice.sometimes(0.6, 0.2, 1.3) : 0,
  };
}

function randomDetails(family: Family, finish: NeckCut['finish'], dice: Dice): Detail[] {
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

function randomTorso(family: Family, isFlat: boolean, dice: Dice): TorsoCut {
  const isJacket = family === 'jacket';
  const hasSleeves = dice.chance({ top: 0.76, dress: 0.48, jacket: 0.9 }[family]);
  const hangsFrom =
    hasSleeves || isJacket
      ? 'shoulders'
      : dice.weighted({ shoulders: 5, straps: 3.2, neck: 1.3, bust: 1 });
  const finishes = isJacket
    ? { band: 1, stand: 2.5, collar: 3, lapel: 3.5, hood: 2.2 }
    : {
        band: hasSleeves ? 6 : 14,
        stand: 1,
        collar: 2.2,
        lapel: 0.2,
        hood: family === 'top' ? 0.9 : 0.1,
      };
  const neck = randomNeck(
    hangsFrom === 'shoulders'
      ? dice.weighted(finishes)
      : hangsFrom === 'neck' && dice.chance(0.5)
        ? 'stand'
        : 'band',
    dice,
  );
  const isSlim = !isJacket && dice.chance(family === 'dress' || !hasSleeves ? 0.85 : 0.35);
  const chest = (isSlim ? dice.within(15, 19) : dice.within(18, 25)) * (isFlat ? 1.2 : 1);
  if (hangsFrom === 'neck') neck.width = dice.within(4.5, 7.5);
  if (hangsFrom === 'straps') neck.depth = dice.within(14, 25);
  neck.width = Math.min(neck.width, chest - 5);

  const shoulder = {
    shoulders: hasSleeves
      ? chest * dice.within(0.86, 1.08)
      : Math.min(
          chest * 0.97,
          neck.width + (neck.finish === 'band' ? dice.within(2, 9) : dice.within(7, 13)),
        ),
    straps: neck.width + dice.within(0.5, 1.2) + dice.sometimes(0.3, 0.5, 2.5),
    neck: neck.width + dice.within(0.8, 2.5),
    bust: chest,
  }[hangsFrom];
  const shoulderDrop =
    (shoulder - neck.width) * dice.within(isFlat ? 0.12 : 0.28, isFlat ? 0.45 : 0.6);
  const armpitDepth = Math.max(
    shoulderDrop + (isSlim ? dice.within(14, 19) : dice.within(17, 24)),
    hasSleeves ? 0 : dice.within(19, 27),
  );
  const isFitted = dice.chance(isSlim ? 0.75 : 0.2);
  const waist =
    chest *
    (isFitted ? dice.within(family === 'dress' ? 0.7 : 0.8, 0.95) : dice.within(0.94, 1.07));
  const swing =
    family === 'dress' ? dice.sometimes(0.65, 0.06, 0.42) : dice.sometimes(0.15, 0.03, 0.2);
  const length = {
    top: dice.chance(0.12) ? dice.within(36, 50) : dice.within(52, 76),
    dress: dice.within(76, 140),
    jacket: dice.chance(0.7) ? dice.within(50, 78) : dice.within(78, 118),
  }[family];
  const isOpen = dice.chance(isJacket ? 0.45 : hasSleeves && family === 'top' ? 0.06 : 0);
  const canPart = neck.finish !== 'hood' && neck.finish !== 'stand';
  const isBodysuit = family === 'top' && isSlim && !isOpen && dice.chance(0.04);

  return {
    kind: 'torso',
    hangsFrom,
    neck,
    shoulder,
    shoulderDrop,
    chest,
    armpitDepth,
    waist,
    waistDepth: Math.max(armpitDepth + 8, dice.within(32, 44)),
    flare: [
      swing * 1.2 + (isFitted ? dice.within(0.1, 0.28) : dice.within(-0.08, 0.08)),
      swing || dice.within(-0.05, 0.05),
    ],
    length: isBodysuit ? 54 : Math.max(length, neck.depth + 14, armpitDepth + 10),
    hem: isBodysuit
      ? { dip: dice.within(14, 22) }
      : { ...randomHem(swing, dice), band: family === 'dress' ? 0 : dice.sometimes(0.28, 3, 7) },
    sleeve: hasSleeves ? randomSleeve(family, isFlat, dice) : null,
    opening: isOpen
      ? {
          from: dice.chance(0.5) ? (canPart ? 0 : 0.02) : dice.within(0.3, 0.8),
          gap: dice.within(2, 10),
        }
      : undefined,
    details: randomDetails(family, neck.finish, dice),
  };
}

function randomWaist(dice: Dice) {
  return { waist: dice.within(14, 21), band: dice.within(2, 6), sag: dice.sometimes(0.55, 0.6, 4) };
}

function randomTrousers(isFlat: boolean, dice: Dice): TrousersCut {
  const top = randomWaist(dice);
  const isShort = dice.chance(0.38);
  const knee = isShort ? dice.within(0.65, 1.1) : dice.within(0.56, 1);
  const closed = -Math.atan(((1 - knee) * top.waist) / 90) * (180 / Math.PI);
  const angle = isShort
    ? dice.within(0, isFlat ? 22 : 12)
    : dice.chance(0.55)
      ? closed + dice.within(-1, 4)
      : dice.within(0, isFlat ? 12 : 5);
  return {
    kind: 'trousers',
    ...top,
    hips: top.waist * dice.within(1.08, 1.42),
    rise: dice.within(20, 35),
    inseam: isShort ? dice.within(5, 28) : dice.within(50, 84),
    taper: [knee, knee * dice.within(0.62, 1.05) + dice.sometimes(0.15, 0.1, 0.4)],
    cuffBand: dice.within(1, 2.5) + dice.sometimes(0.25, 1, 3),
    pose: randomPose(angle, isShort ? 0 : dice.around(4) - angle * 0.4, isFlat ? 4 : 0.7, dice),
    details: someOf({ zip: 0.62, ties: 0.15, hipPockets: 0.1, panel: 0.04 }, dice),
  };
}

function randomSkirt(dice: Dice): SkirtCut {
  const top = randomWaist(dice);
  const length = dice.within(30, 92);
  const flare = dice.chance(0.35)
    ? dice.within(-0.06, 0.06)
    : dice.within(0.08, length > 60 ? 0.4 : 0.65);
  return {
    kind: 'skirt',
    ...top,
    hips: top.waist + Math.max(dice.within(2.5, 6.5), flare * dice.within(15, 24)),
    length,
    flare,
    hem: randomHem(flare, dice),
    slit: dice.sometimes(0.12, 5, length * 0.3),
    details: someOf(
      {
        panel: 0.12,
        pleats: flare > 0.1 ? 0.8 : 0.1,
        tiers: 0.2,
        darts: 0.25,
        buttons: 0.12,
        zip: 0.08,
        hipPockets: 0.12,
        ties: 0.08,
        belt: 0.1,
      },
      dice,
    ),
  };
}

/** A garment laid flat is wider, and lies less tidily, than one on a hanger or a ghost mannequin. */
export function randomCut(isFlat: boolean, dice: Dice): Cut {
  const family = dice.weighted({ top: 40, dress: 18, jacket: 23, trousers: 14, skirt: 5 });
  if (family === 'trousers') return randomTrousers(isFlat, dice);
  return family === 'skirt' ? randomSkirt(dice) : randomTorso(family, isFlat, dice);
}
