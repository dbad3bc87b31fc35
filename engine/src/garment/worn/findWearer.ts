import type { WornPiece } from '@hemline/domain';
import { mean, range } from 'd3-array';
import { evenSteps, middleOf } from '../../geometry';
import { poseNetworks } from '../../models/litert';
import { Region, type PersonReading } from '../../person/reading';
import { readFigure } from '../../person/readPerson';
import { stanceFailures } from '../../pose/checks/stance';
import { findHeadlessFigure, findPeople } from '../../pose/findPeople';
import type { Figure } from '../../pose/locate';
import { boundsOf, colourGap, hueGap, meanColour, type Picture } from '../../raster';
import { completeFromLegs } from './legsOnly';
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
  const found =
    (await findPeople(picture, networks))?.main ??
    (runsOffTheTop(picture) ? await findHeadlessFigure(picture, networks) : null);
  const figure = found && completeFromLegs(found, picture);
  if (!figure || !isPosing(figure, picture)) return null;

  const person = await readFigure(picture, figure);
  const pieces = isFlesh(person) || isWholeOutfit(person) ? piecesOf(person) : [];
  return pieces.length > 0 ? { ...person, pieces } : null;
}

function isPosing({ pose, confidence }: Figure, { width }: Picture): boolean {
  const isCentral = Math.abs(middleOf(pose.shoulder).x / width - 0.5) < 0.3;
  const isUpright = !stanceFailures(pose, false).includes('not_standing');
  return confidence > MIN_CONFIDENCE && isCentral && isUpright;
}

/** Whether something at least as wide as a neck crosses the top edge of an even backdrop. */
function runsOffTheTop(picture: Picture): boolean {
  const colourAt = (share: number) => meanColour(picture, [Math.floor(share * picture.width)]);
  const corners = [colourAt(0.02), colourAt(0.98)] as const;
  if (colourGap(...corners) > 60) return false;
  const standsOut = (share: number) =>
    corners.every(corner => colourGap(colourAt(share), corner) > 14);
  return (mean(evenSteps(0.2, 0.8, 60), share => Number(standsOut(share))) ?? 0) > 0.08;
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
  // Tan cloth passes for skin, so with no hair in sight the two must differ in hue.
  const hair = pixelsOf(regions, [Region.hair]);
  const hasHair =
    hair.length > 0.01 * cloth.length &&
    colourGap(meanColour(photo, hair), meanColour(photo, cloth)) > 90;
  if (!hasHair && hueGap([red, green, blue], meanColour(photo, cloth)) < 0.06) return false;
  return (
    skin.length > 0.012 * cloth.length && red > green + 8 && red > blue + 12 && (alike ?? 1) < 0.4
  );
}

/** With head and hands out of sight: a top that runs out of the picture, a bottom and shoes. */
function isWholeOutfit({ photo, regions, pose }: PersonReading): boolean {
  const lower = pixelsOf(regions, [Region.lower]);
  const standsOut = (region: Region) => {
    const pixels = pixelsOf(regions, [region]);
    const gap = colourGap(meanColour(photo, pixels), meanColour(photo, lower));
    return pixels.length > 0.03 * lower.length && gap > 40;
  };
  return middleOf(pose.shoulder).y < 0 && standsOut(Region.upper) && standsOut(Region.shoes);
}
