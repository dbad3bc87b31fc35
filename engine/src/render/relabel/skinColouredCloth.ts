import { between, distance, evenSteps, middleOf, SIDES } from '../../geometry';
import { likeness } from '../../person/likeness';
import { Region } from '../../person/reading';
import { pixelsAround } from '../../pose/face';
import { torsoLength } from '../../pose/pose';
import { blankField, boxBlur, viewAsPacked } from '../../raster';
import { computeMedianColour, sampleRegion } from '../regionColour';
import type { Stage } from '../stage';

const REFERENCE_COUNT = 48;
const MIN_LIKENESS_RATIO = 1.3;
const PIXEL_STRIDE = 7;

/** The parser labels folds of a beige or pink top as skin. Nearest-neighbour colour tells them apart. */
export function relabelSkinColouredCloth(stage: Stage): void {
  const { photo, regions, pose } = stage;
  const top = sampleRegion(stage, Region.upper);
  const [red, green, blue] = computeMedianColour(photo, top);
  if (red < green + 4 || red < blue + 4) return;

  const spacing = 0.025 * torsoLength(pose);
  const hands = SIDES.map(side => between(pose.wrist[side], pose.knuckles[side], 0.8));
  const isOnHand = (pixel: number) =>
    hands.some(
      hand => distance(hand, { x: pixel % regions.width, y: pixel / regions.width }) < 8 * spacing,
    );
  const skin = [middleOf(pose.mouth), ...hands]
    .flatMap(point => pixelsAround(photo, point, spacing))
    .filter(pixel => regions.data[pixel] === Region.skin);
  if (skin.length === 0) return;
  const cloth = evenSteps(0, top.length - 1, REFERENCE_COUNT).map(index => top[Math.round(index)]);

  const colours = viewAsPacked(photo).data;
  const votes = blankField(regions);
  const firstPixel = Math.round(middleOf(pose.shoulder).y) * regions.width;
  for (let pixel = firstPixel; pixel < top[top.length - 1]; pixel += PIXEL_STRIDE) {
    if (regions.data[pixel] !== Region.skin) continue;
    const isCloth =
      findBestLikeness(colours, pixel, cloth) >
      MIN_LIKENESS_RATIO * findBestLikeness(colours, pixel, skin);
    votes.data[pixel] = isCloth ? 1 : -1;
  }
  const majority = boxBlur(votes, spacing).data;
  for (let pixel = firstPixel; pixel < majority.length; pixel++) {
    if (majority[pixel] > 0 && regions.data[pixel] === Region.skin && !isOnHand(pixel))
      regions.data[pixel] = Region.upper;
  }
}

function findBestLikeness(colours: Int32Array, pixel: number, references: number[]): number {
  let best = 0;
  for (const reference of references)
    best = Math.max(best, likeness(colours[pixel], colours[reference]));
  return best;
}
