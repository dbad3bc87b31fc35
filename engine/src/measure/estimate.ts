import { ASSUMED_HEIGHT_CM, RENDER_SIDE, type MeasurementsEstimate } from '@hemline/domain';
import { readPerson } from '../person';
import { decodeOpaquePicture, decodePicture } from '../raster';
import { inferBody } from './infer';
import { sightingsOf } from './sightings';
import { stanceOfSilhouette } from './silhouette';
import { stanceOfPerson, type Stance } from './stance';

/** The standard deviation of adults' heights, as a share of their mean. */
const ASSUMED_HEIGHT_DOUBT = 0.055;

function estimate(
  stanceAt: (heightCm: number) => Stance,
  givenCm: number | null,
): MeasurementsEstimate {
  const heightCm = givenCm ?? ASSUMED_HEIGHT_CM;
  const heightAssumed = givenCm === null;
  const doubt = heightAssumed ? ASSUMED_HEIGHT_DOUBT : 0;
  return {
    ...inferBody(sightingsOf(stanceAt(heightCm)), heightCm, doubt),
    heightCm,
    heightAssumed,
  };
}

export async function estimateMeasurements(
  photo: Uint8Array,
  heightCm: number | null = null,
): Promise<MeasurementsEstimate> {
  const person = await readPerson(await decodeOpaquePicture(photo, RENDER_SIDE.standard));
  return estimate(cm => stanceOfPerson(person, cm), heightCm);
}

/** The picture is the person's matte, white on black. */
export async function estimateFromSilhouette(
  silhouette: Uint8Array,
  heightCm: number | null = null,
): Promise<MeasurementsEstimate> {
  const picture = await decodePicture(silhouette, RENDER_SIDE.standard);
  return estimate(cm => stanceOfSilhouette(picture, cm), heightCm);
}
