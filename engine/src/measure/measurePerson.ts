import type { BodyMeasures } from '@hemline/domain';
import type { PersonReading } from '../person/reading';
import { inferBody } from './infer';
import { sightingsOf } from './sightings';
import { stanceOfPerson } from './stance';

export function measurePerson(person: PersonReading, heightCm: number): BodyMeasures {
  return inferBody(sightingsOf(stanceOfPerson(person, heightCm)), heightCm).measures;
}
