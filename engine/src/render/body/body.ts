import { ASSUMED_HEIGHT_CM, type BodyMeasures } from '@hemline/domain';
import { pairOf, type Pair } from '../../geometry';
import type { Path } from '../../geometry';
import { measurePerson } from '../../measure';
import { Region, type PersonReading } from '../../person/reading';
import type { Pose } from '../../pose/pose';
import type { KnownBody } from '../request';
import { poseArms, type PosedArms } from './arms';
import { findFootBase } from './extremities';
import { attachLimb } from './limbPose';
import { fitArm, fitLeg, type Limb } from './limbs';
import { findNeckEdges } from './neck';
import { traceShoulders } from './shoulders';
import { readStature, type Stature } from './stature';
import { fitFlanks, type Flanks } from './trunk';

/** The body under the clothes, as outlines in the photo's pixels. */
export interface Body extends Stature, PosedArms {
  pose: Pose;
  measures: BodyMeasures;
  flanks: Flanks;
  /** From the side of the neck, over the shoulder, to where the arm's outer edge begins. */
  shoulders: Pair<Path>;
  /** The x of each side of the neck at the chin. */
  neckEdges: Pair<number>;
  legs: Pair<Limb>;
  isFootVisible: Pair<boolean>;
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
  const posedArms = poseArms(person, stature, fittedArms, flanks);
  const feet = pairOf(side => findFootBase(person, stature.pixelsPerCm, side));
  const legs = pairOf(side => {
    const leg = fitLeg(person, stature, flanks, side);
    const isCoveredToAnkle = leg.covering.at(-2) === Region.lower;
    const foot = isCoveredToAnkle ? feet[side] : null;
    return foot ? attachLimb(leg, foot, stature, side) : leg;
  });
  const shoulders = traceShoulders(person, stature, posedArms.arms);
  const neckEdges = findNeckEdges(person, stature, shoulders);
  return {
    heightCm,
    pixelsPerCm: stature.pixelsPerCm,
    levels: stature.levels,
    ...posedArms,
    pose: person.pose,
    measures,
    flanks,
    shoulders,
    neckEdges,
    legs,
    isFootVisible: pairOf(side => feet[side] !== null),
  };
}
