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

/** Where hips and crown lie, as shares of the height, when a photo runs from the neck down. */
const HEADLESS_GUESSES = {
  toFeet: { hips: 0.38, crown: -0.2 },
  toThighs: { hips: 0.78, crown: -0.4 },
};

/** The detector needs a face, so a body whose head is above the picture is looked for blindly. */
export async function findHeadlessFigure(
  picture: Picture,
  networks: PoseNetworks,
  x = picture.width / 2,
): Promise<Figure | null> {
  const at = (share: number) => ({ x, y: share * picture.height });
  const found: Figure[] = [];
  for (const { hips, crown } of Object.values(HEADLESS_GUESSES)) {
    const figure = await findFigure(picture, { hips: at(hips), crown: at(crown) }, networks);
    if (figure && figure.pose.nose.y < 0.25 * torsoLength(figure.pose)) found.push(figure);
  }
  return greatest(found, figure => figure.confidence) ?? null;
}
