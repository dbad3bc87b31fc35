import { greatest } from 'd3-array';
import type { Picture } from '../raster/raster';
import { detectPeople, type Detection } from './detect';
import { locateFigure, type BodyCircle, type Figure } from './locate';
import type { PoseNetworks } from './networks';
import { torsoLength } from './pose';

export interface People {
  /** The most prominent person. */
  main: Figure;
  /** Other heads that the detector saw. The landmark model has not confirmed them. */
  others: Detection[];
}

const MIN_CONFIDENCE = 0.5;
const MAX_TRIES = 3;

export async function findPeople(picture: Picture, networks: PoseNetworks): Promise<People | null> {
  const prominence = ({ score, faceSize }: Detection) => score * faceSize;
  const detections = await detectPeople(picture, networks);
  detections.sort((a, b) => prominence(b) - prominence(a));

  for (const [index, detection] of detections.slice(0, MAX_TRIES).entries()) {
    const main = await findFigure(picture, detection, networks);
    if (main) return { main, others: detections.slice(index + 1) };
  }
  return null;
}

/** Looks twice, since the first look gives a much better circle than a guess does. */
export async function findFigure(
  picture: Picture,
  guess: BodyCircle,
  networks: PoseNetworks,
): Promise<Figure | null> {
  const first = await locateFigure(picture, guess, networks);
  if (first.confidence < MIN_CONFIDENCE) return null;
  const second = await locateFigure(picture, first.circle, networks);
  return second.confidence < MIN_CONFIDENCE ? null : second;
}

/** Where hips and crown lie, as shares of the height, in the usual ways of cropping off a head. */
const HEADLESS_GUESSES = {
  neckToFeet: { hips: 0.38, crown: -0.2 },
  neckToThighs: { hips: 0.78, crown: -0.4 },
  waistToFeet: { hips: 0.2, crown: -0.55 },
};

/** The detector needs a face, so a body whose head is above the picture is looked for blindly. */
export async function findHeadlessFigure(
  picture: Picture,
  networks: PoseNetworks,
): Promise<Figure | null> {
  const at = (share: number) => ({ x: picture.width / 2, y: share * picture.height });
  const looks: Figure[] = [];
  for (const { hips, crown } of Object.values(HEADLESS_GUESSES)) {
    looks.push(await locateFigure(picture, { hips: at(hips), crown: at(crown) }, networks));
  }
  const best = greatest(looks, look => look.confidence);
  if (!best || best.confidence < MIN_CONFIDENCE) return null;
  const figure = await findFigure(picture, best.circle, networks);
  return figure && figure.pose.nose.y < 0.2 * torsoLength(figure.pose) ? figure : null;
}
