import type { Cut, Dice, SkirtCut, TrousersCut } from '../drawing';
import { randomHem, randomPose, someOf } from './elements';
import { randomTorso } from './torso';

function randomWaist(dice: Dice) {
  return { waist: dice.within(14, 21), band: dice.within(2, 6), sag: dice.sometimes(0.55, 0.6, 4) };
}

export function randomTrousers(isFlat: boolean, dice: Dice): TrousersCut {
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
    inseam: isShort ? dice.within(1.7, 5.3) ** 2 : dice.within(50, 84),
    taper: [knee, knee * dice.within(0.62, 1.05) + dice.sometimes(0.15, 0.1, 0.4)],
    cuffBand: dice.within(1, 2.5) + dice.sometimes(0.25, 1, 3),
    pose: randomPose(angle, isShort ? 0 : dice.around(4) - angle * 0.4, isFlat ? 4 : 0.7, dice),
    details: someOf({ zip: 0.62, ties: 0.15, hipPockets: 0.1, panel: 0.04 }, dice),
  };
}

export function randomSkirt(dice: Dice): SkirtCut {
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
  const family = dice.weighted({ top: 40, dress: 18, jacket: 26, trousers: 14, skirt: 5 });
  if (family === 'trousers') return randomTrousers(isFlat, dice);
  return family === 'skirt' ? randomSkirt(dice) : randomTorso(family, isFlat, dice);
}
