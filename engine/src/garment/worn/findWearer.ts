import type { WornPiece } from '@hemline/domain';
import { mean, range } from 'd3-array';
import { distance, evenSteps, middleOf, mix } from '../../geometry';
import { poseNetworks } from '../../models/litert';
import { Region, type PersonReading } from '../../person/reading';
import { readFigure } from '../../person/readPerson';
import { findHeadlessFigure, findPeople } from '../../pose/findPeople';
import type { Figure } from '../../pose/locate';
import { movePose, torsoLength } from '../../pose/pose';
import { boundsOf, colourGap, meanColour, type Picture } from '../../raster';
import { piecesOf } from './pieces';
import { pixelsOf } from './swatch';

export interface Wearer extends PersonReading {
  /** What can be lifted off them, the likeliest product first. Never empty. */
  pieces: WornPiece[];
}

const MIN_CONFIDENCE = 0.9;

/** The model in a product photo, or null where the garment lies flat, hangs or fills a mannequin. */
export async function findWearer(picture: Picture): Promise<Wearer | null> {
  const networks = await poseNetworks();
  const figure =
    (await findPeople(picture, networks))?.main ??
    (runsOffTheTop(picture) ? await findHeadlessFigure(picture, networks) : null);
  if (!figure || figure.confidence < MIN_CONFIDENCE) return null;

  const person = await readFigure(picture, withWholeTorso(figure));
  const pieces = isFlesh(person) ? piecesOf(person) : [];
  return pieces.length > 0 ? { ...person, pieces } : null;
}

/** Whether something at least as wide as a neck crosses the picture's top edge. */
function runsOffTheTop(picture: Picture): boolean {
  const colourAt = (share: number) => meanColour(picture, [Math.floor(share * picture.width)]);
  const standsOut = (share: number) =>
    [0.02, 0.98].every(corner => colourGap(colourAt(share), colourAt(corner)) > 14);
  return (mean(evenSteps(0.2, 0.8, 60), share => Number(standsOut(share))) ?? 0) > 0.08;
}

/** From the waist down, the landmark model squeezes the body that it cannot see. The legs know better. */
function withWholeTorso(figure: Figure): Figure {
  const { pose } = figure;
  const hips = middleOf(pose.hip);
  const stretch = (0.63 * distance(hips, middleOf(pose.ankle))) / torsoLength(pose);
  if (pose.nose.y > 0 || stretch < 1.25) return figure;
  const raised = (y: number) => Math.min(y, mix(hips.y, y, stretch));
  return { ...figure, pose: movePose(pose, ({ x, y }) => ({ x, y: raised(y) })) };
}

/** The networks also see people in empty coats and in prints. A real one is tall and shows skin. */
function isFlesh({ photo, regions, matte }: PersonReading): boolean {
  const skin = pixelsOf(regions, [Region.skin]);
  const cloth = pixelsOf(regions, [Region.upper, Region.lower]);
  const bounds = boundsOf(matte);
  if (!bounds || bounds.height < 0.55 * photo.height) return false;

  const [red, green, blue] = meanColour(photo, skin);
  const alike = mean(range(0, cloth.length, 20), i =>
    Number(colourGap(meanColour(photo, [cloth[i]]), [red, green, blue]) < 30),
  );
  return (
    skin.length > 0.012 * cloth.length && red > green + 8 && red > blue + 12 && (alike ?? 1) < 0.4
  );
}
