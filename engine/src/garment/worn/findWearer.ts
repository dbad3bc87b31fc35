import type { WornPiece } from '@hemline/domain';
import { cross, mean, min, range } from 'd3-array';
import { between, evenSteps, middleOf, SIDES, spanOf, type Point } from '../../geometry';
import { poseNetworks } from '../../models/litert';
import { Region, type PersonReading } from '../../person/reading';
import { readFigure } from '../../person/readPerson';
import { stanceFailures } from '../../pose/checks/stance';
import { findHeadlessFigure, findPeople } from '../../pose/findPeople';
import type { Figure } from '../../pose/locate';
import {
  areaOf,
  boundsOf,
  colourGap,
  hueGap,
  lumaAt,
  maskWhere,
  meanColour,
  valueAt,
  type Picture,
  type Rgb,
} from '../../raster';
import { detectTrousers } from './legs';
import { completeFromLegs } from './legsOnly';
import { relabelLegwear } from './legwear';
import { listPieces } from './pieces';
import { pixelsOf } from './swatch';

export interface Wearer extends PersonReading {
  /** What can be lifted off them, the likeliest product first. Never empty. */
  pieces: WornPiece[];
  /** Whether the lower garment has two legs. */
  hasTrousers: boolean;
}

const MIN_CONFIDENCE = 0.9;
/** The RGB distance within which two pixels are the same backdrop. */
const BACKDROP_TOLERANCE = 14;
/** A studio backdrop varies less than this near its corners. Most floors and beds vary more. */
const MAX_MARGIN_VARIATION = 30;
/** As a fraction of the photo's height. A person in a print is smaller. */
const MIN_FIGURE_HEIGHT = 0.55;
/** In squared distances between the eyes. */
const MIN_FACE_AREA = 6;

/** The model in a product photo, or null where the garment lies flat, hangs or fills a mannequin. */
export async function findWearer(picture: Picture): Promise<Wearer | null> {
  const networks = await poseNetworks();
  const found =
    (await findPeople(picture, networks))?.main ??
    (crossesTopEdge(picture) ? await findHeadlessFigure(picture, networks) : null);
  const figure = found && completeFromLegs(found, picture);
  if (!figure || !isPosing(figure, picture)) return null;

  const parsed = await readFigure(picture, figure);
  if (!hasHead(parsed) && !isFlesh(parsed) && !isWholeOutfit(parsed)) return null;
  const person = { ...parsed, regions: relabelLegwear(parsed) };
  const hasTrousers = await detectTrousers(person);
  const pieces = listPieces(person, hasTrousers);
  return pieces.length > 0 ? { ...person, pieces, hasTrousers } : null;
}

function isPosing({ pose, confidence }: Figure, { width }: Picture): boolean {
  const isCentral = Math.abs(middleOf(pose.shoulder).x / width - 0.5) < 0.3;
  const isUpright = !stanceFailures(pose, false).includes('not_standing');
  return confidence > MIN_CONFIDENCE && isCentral && isUpright;
}

/** Whether something at least as wide as a neck crosses the top edge of an even backdrop. */
function crossesTopEdge(picture: Picture): boolean {
  const sampleTopRow = (start: number, end: number, count: number) =>
    evenSteps(start, end, count).map(fraction =>
      meanColour(picture, [Math.floor(fraction * picture.width)]),
    );
  const margins = [sampleTopRow(0.02, 0.1, 8), sampleTopRow(0.98, 0.9, 8)];
  const [leftCorner, rightCorner] = margins.map(([corner]) => corner);
  const isEven = (colours: Rgb[]) =>
    colours.every(colour => colourGap(colour, colours[0]) <= MAX_MARGIN_VARIATION);
  if (!margins.every(isEven) || colourGap(leftCorner, rightCorner) > 60) return false;
  const isForeground = (colour: Rgb) =>
    Math.min(colourGap(colour, leftCorner), colourGap(colour, rightCorner)) > BACKDROP_TOLERANCE;
  return (mean(sampleTopRow(0.2, 0.8, 60), colour => Number(isForeground(colour))) ?? 0) > 0.08;
}

/** Whether a figure that spans most of the photo has hair and a face with eyes darker than its cheeks. */
function hasHead({ photo, regions, matte, pose }: PersonReading): boolean {
  if ((boundsOf(matte)?.height ?? 0) < MIN_FIGURE_HEIGHT * photo.height) return false;
  const cheeks = SIDES.map(side => between(pose.eye[side], pose.mouth[side], 0.5));
  const isSkin = ({ x, y }: Point) => valueAt(regions, x, y) === Region.skin;
  const hasHairOrHat = [Region.hair, Region.hat].some(region => regions.data.includes(region));
  if (![pose.nose, ...cheeks].every(isSkin) || !hasHairOrHat) return false;
  // A label inside a collar can pass for a face, but is much smaller than one.
  const skin = maskWhere(regions, pixel => regions.data[pixel] === Region.skin);
  if (areaOf(skin) < MIN_FACE_AREA * spanOf(pose.eye) ** 2) return false;

  const offsets = evenSteps(-0.2, 0.2, 7).map(fraction => fraction * spanOf(pose.eye));
  const sampleLumas = ({ x, y }: Point) =>
    cross(offsets, offsets, (dx, dy) =>
      lumaAt(photo, Math.round(y + dy) * photo.width + Math.round(x + dx)),
    );
  const cheekLuma = mean(cheeks.flatMap(sampleLumas)) ?? 0;
  return SIDES.every(side => (min(sampleLumas(pose.eye[side])) ?? Infinity) < 0.6 * cheekLuma);
}

/** The networks also see people in empty coats and in prints. A real one is tall and shows skin. */
function isFlesh({ photo, regions, matte }: PersonReading): boolean {
  const skin = pixelsOf(regions, [Region.skin]);
  const cloth = pixelsOf(regions, [Region.upper, Region.lower]);
  const bounds = boundsOf(matte);
  if (!bounds || bounds.height < MIN_FIGURE_HEIGHT * photo.height) return false;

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
  // The inside of an empty top's collar can pass for a little skin.
  const minSkinRatio = regions.data.includes(Region.lower) ? 0.012 : 0.08;
  return (
    skin.length > minSkinRatio * cloth.length &&
    red > green + 8 &&
    red > blue + 12 &&
    (alike ?? 1) < 0.4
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
