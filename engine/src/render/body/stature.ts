import { middleOf, mix } from '../../geometry';
import { standingScale } from '../../measure';
import type { PersonReading } from '../../person/reading';

type Level =
  | 'chin'
  | 'shoulder'
  | 'armpit'
  | 'chest'
  | 'waist'
  | 'waistband'
  | 'hip'
  | 'crotch'
  | 'midThigh'
  | 'knee'
  | 'ankle'
  | 'floor';

export interface Stature {
  heightCm: number;
  pixelsPerCm: number;
  /** The y of each level of the body. */
  levels: Record<Level, number>;
}

export function readStature({ pose }: PersonReading, heightCm: number): Stature {
  const eyes = middleOf(pose.eye).y;
  const { floor, pixelsPerCm } = standingScale(pose, heightCm);
  const shoulder = middleOf(pose.shoulder).y;
  const hip = middleOf(pose.hip).y;
  const knee = middleOf(pose.knee).y;
  const crotch = mix(shoulder, hip, 1.17);
  return {
    heightCm,
    pixelsPerCm,
    levels: {
      chin: mix(eyes, middleOf(pose.mouth).y, 1.68),
      shoulder,
      armpit: mix(shoulder, hip, 0.19),
      chest: mix(shoulder, hip, 0.3),
      waist: mix(shoulder, hip, 0.62),
      waistband: mix(shoulder, hip, 0.72),
      hip,
      crotch,
      midThigh: mix(crotch, knee, 0.5),
      knee,
      ankle: middleOf(pose.ankle).y,
      floor,
    },
  };
}
