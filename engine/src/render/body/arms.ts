import { pairOf, type Pair } from '../../geometry';
import type { PersonReading } from '../../person/reading';
import { findHandBase } from './extremities';
import { attachLimb, bendArmBehindBack } from './limbPose';
import type { Limb } from './limbs';
import { findSleeveEnd, FULL_SLEEVE, MIN_LONG_SLEEVE } from './sleeveEnd';
import type { Stature } from './stature';
import type { Flanks } from './trunk';

export interface PosedArms {
  /** The arms to draw. A long-sleeved arm with no visible hand is posed behind the back. */
  arms: Pair<Limb>;
  /** The arms as they are posed in the photo. */
  observedArms: Pair<Limb>;
  /** The share of each arm that the old sleeve covers. */
  sleeveEnd: Pair<number>;
  isHandVisible: Pair<boolean>;
  isArmBehindBack: Pair<boolean>;
}

export function poseArms(
  person: PersonReading,
  stature: Stature,
  fitted: Pair<Limb>,
  flanks: Flanks,
): PosedArms {
  const hands = pairOf(side => findHandBase(person, stature.pixelsPerCm, side, flanks));
  const isHandVisible = pairOf(side => hands[side] !== null);
  const sleeveEnd = pairOf(side => findSleeveEnd(person, fitted[side], isHandVisible[side]));
  const observedArms = pairOf(side => {
    const hand = hands[side];
    return hand && sleeveEnd[side] === FULL_SLEEVE
      ? attachLimb(fitted[side], hand, stature, side)
      : fitted[side];
  });
  const isArmBehindBack = pairOf(side => !isHandVisible[side] && sleeveEnd[side] > MIN_LONG_SLEEVE);
  const arms = pairOf(side =>
    isArmBehindBack[side]
      ? bendArmBehindBack(observedArms[side], flanks, stature, side)
      : observedArms[side],
  );
  return { arms, observedArms, sleeveEnd, isHandVisible, isArmBehindBack };
}
