import { ASSUMED_HEIGHT_CM, type BodyMeasures } from '@hemline/domain';
import { pairOf, type Pair } from '../../geometry';
import type { Path } from '../../geometry';
import { measurePerson } from '../../measure';
import type { PersonReading } from '../../person/reading';
import type { Pose } from '../../pose/pose';
import type { KnownBody } from '../request';
import { fitArm, fitLeg, type Limb } from './limbs';
import { traceShoulders } from './shoulders';
import { readStature, type Stature } from './stature';
import { fitFlanks, type Flanks } from './trunk';

/** The body under the clothes, as outlines in the photo's pixels. */
export interface Body extends Stature {
  pose: Pose;
  measures: BodyMeasures;
  flanks: Flanks;
  /** From the side of the neck, over the shoulder, to where the arm's outer edge begins. */
  shoulders: Pair<Path>;
  arms: Pair<Limb>;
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
  const arms = pairOf(side => fitArm(person, stature, seen, side));
  const flanks = fitFlanks(person, stature, seen, arms);
  const legs = pairOf(side => fitLeg(person, stature, flanks, side));
  const shoulders = traceShoulders(person, stature, arms);
  return { ...stature, pose: person.pose, measures, flanks, shoulders, arms, legs };
}
