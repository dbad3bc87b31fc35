import type { Dice, TorsoCut } from '../drawing';
import { randomDetails, randomHem, randomNeck, randomSleeve, type Family } from './elements';

export function randomTorso(family: Family, isFlat: boolean, dice: Dice): TorsoCut {
  const isJacket = family === 'jacket';
  const hasSleeves = dice.chance({ top: 0.76, dress: 0.48, jacket: 0.88 }[family]);
  const hangsFrom =
    hasSleeves || isJacket
      ? 'shoulders'
      : dice.weighted({ shoulders: 5, straps: 3.2, neck: 1.7, bust: 1 });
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
    hasSleeves,
    dice,
  );
  const isSlim = !isJacket && dice.chance(family === 'dress' || !hasSleeves ? 0.85 : 0.35);
  const chest =
    (isSlim ? dice.within(15, 19) : dice.within(18, 25)) * (isFlat ? dice.within(1.05, 1.28) : 1);
  if (hangsFrom === 'neck') neck.width = dice.within(4.5, 7.5);
  if (hangsFrom === 'straps') neck.depth = dice.within(11, 25);
  neck.width = Math.min(neck.width, chest - 5);

  const shoulder = {
    shoulders: hasSleeves
      ? chest * dice.within(0.82, 1.06)
      : Math.min(
          chest * 0.97,
          neck.width + (neck.finish === 'band' ? dice.within(2, 9) : dice.within(7, 13)),
        ),
    straps: neck.width + dice.within(0.5, 1.2) + dice.sometimes(0.3, 0.5, 2.5),
    neck: neck.width + dice.within(0.8, 2.5),
    bust: chest,
  }[hangsFrom];
  const shoulderDrop =
    (shoulder - neck.width) * dice.within(isFlat ? 0.15 : 0.28, isFlat ? 0.58 : 0.68);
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
  const isOpen = dice.chance(isJacket ? 0.38 : hasSleeves && family === 'top' ? 0.06 : 0);
  const isPuffed = !isJacket && dice.chance(neck.squareness > 3 ? 0.6 : 0.11);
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
    sleeve: hasSleeves ? randomSleeve(family, isFlat, isPuffed, dice) : null,
    opening: isOpen
      ? {
          from: dice.chance(0.5) ? 0 : dice.within(0.3, 0.8),
          gap: dice.within(2, 11),
        }
      : undefined,
    details: randomDetails(family, neck.finish, dice),
  };
}
