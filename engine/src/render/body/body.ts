import { ASSUMED_HEIGHT_CM, type BodyMeasures } from '@hemline/domain';
import { pairOf, type Pair } from '../../geometry';
import type { Path } from '../../geometry';
import { measurePerson } from '../../measure';
import type { PersonReading } from '../../person/reading';
import type { Pose } from '../../pose/pose';
import type { KnownBody } from '../request';
import { attachArmToHand, bendArmBehindBack } from './armPose';
import { findHandBase } from './hands';
import { fitArm, fitLeg, type Limb } from './limbs';
import { traceShoulders } from './shoulders';
import { findSleeveEnd, FULL_SLEEVE, MIN_LONG_SLEEVE } from './sleeveEnd';
import { readStature, type Stature } from './stature';
import { fitFlanks, type Flanks } from './trunk';

/** The body under the clothes, as outlines in the photo's pixels. */
export interface Body extends Stature {
  pose: Pose;
  measures: BodyMeasures;
  flanks: Flanks;
  /** From the side of the neck, over the shoulder, to where the arm's outer edge begins. */
  shoulders: Pair<Path>;
  /** The arms to draw. A long-sleeved arm with no visible hand is posed behind the back. */
  arms: Pair<Limb>;
  /** The arms as they are posed in the photo. */
  observedArms: Pair<Limb>;
  /** The share of each arm that the old sleeve covers. */
  sleeveEnd: Pair<number>;
  isHandVisible: Pair<boolean>;
  isArmBehindBack: Pair<boolean>;
  legs: Pair<Limb>;
}

export function modelBody(person: PersonReading, known: KnownBody): Body {
  const { heightCm = ASSUMED_HEIGHT_CM } = known;
  const stature = readStature(person, heightCm);
  const seen = measurePerson(person, heightCm);
  const measures: BodyMeasures = {
    shouldersCm: known.shouldersCm ?? seen.shouldersCm,
    chestCm: known.chestCm ?? seen.chestCm,
    waistCm: known.waistCm ?? seen.waistCm,
    hipsCm: known.hipsCm ?? seen.hipsCm,
    legCm: known.legCm ?? seen.legCm,
  };
  // Outlines follow what the photo shows, so that a typed measure never reshapes the person.
  const fittedArms = pairOf(side => fitArm(person, stature, seen, side));
  const flanks = fitFlanks(person, stature, seen, fittedArms);
  const hands = pairOf(side => findHandBase(person, stature.pixelsPerCm, side));
  const isHandVisible = pairOf(side => hands[side] !== null);
  const sleeveEnd = pairOf(side => findSleeveEnd(person, fittedArms[side], isHandVisible[side]));
  const observedArms = pairOf(side => {
    const hand = hands[side];
    return hand && sleeveEnd[side] === FULL_SLEEVE
      ? attachArmToHand(fittedArms[side], hand, stature, side)
      : fittedArms[side];
  });
  const isArmBehindBack = pairOf(side => !isHandVisible[side] && sleeveEnd[side] > MIN_LONG_SLEEVE);
  const arms = pairOf(side =>
    isArmBehindBack[side]
      ? bendArmBehindBack(observedArms[side], flanks, stature, side)
      : observedArms[side],
  );
  const legs = pairOf(side => fitLeg(person, stature, flanks, side));
  const shoulders = traceShoulders(person, stature, arms);
  return {
    ...stature,
    pose: person.pose,
    measures,
    flanks,
    shoulders,
    arms,
    observedArms,
    sleeveEnd,
    isHandVisible,
    isArmBehindBack,
    legs,
  };
}
