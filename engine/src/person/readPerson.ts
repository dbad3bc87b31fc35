import { Refusal } from '@hemline/domain';
import { poseNetworks } from '../models/litert';
import { findPeople } from '../pose';
import type { Figure } from '../pose/locate';
import type { Picture } from '../raster';
import { enlargeRegions } from './enlarge';
import { parsePerson } from './parse';
import type { PersonReading } from './reading';
import { likeliestRegions, settleByColour } from './settle';
import { removeStrays } from './tidy';

/** Finds the most prominent person, with their outline and what covers each part of them. */
export async function readPerson(photo: Picture): Promise<PersonReading> {
  const people = await findPeople(photo, await poseNetworks());
  if (!people) throw new Refusal('no_person', 'There is nobody in the photo.');
  return readFigure(photo, people.main);
}

export async function readFigure(photo: Picture, figure: Figure): Promise<PersonReading> {
  const parse = await parsePerson(photo, figure);
  const cells = settleByColour(parse, likeliestRegions(parse));
  removeStrays(cells, parse);
  return { photo, pose: figure.pose, ...enlargeRegions(photo, parse, cells) };
}
