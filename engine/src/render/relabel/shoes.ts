import { between, distanceToPath, SIDES } from '../../geometry';
import { Region } from '../../person/reading';
import { blurCoarsely, boxAround, colourGap, islandsOf, listPixels } from '../../raster';
import { sampleCoarse, selectLabels } from '../../raster';
import type { Body } from '../body/body';
import { computeMedianColour, getPixelColour, sampleRegion } from '../regionColour';
import type { Stage } from '../stage';

const FOOT_RADIUS_CM = 6;
const SMOOTHING_CM = 3;
const MAX_SHOE_COLOUR_GAP = 60;

/** A patch of dark trousers that is labelled as a shoe would stay on a redrawn shin. */
export function relabelDetachedShoes({ regions, pose }: Stage): void {
  const ankleY = Math.min(pose.ankle.left.y, pose.ankle.right.y);
  for (const island of islandsOf(selectLabels(regions, Region.shoes))) {
    if (island.some(pixel => pixel / regions.width > ankleY)) continue;
    const isOnBareLeg = regions.data[island[0] - regions.width] === Region.skin;
    if (!isOnBareLeg) for (const pixel of island) regions.data[pixel] = Region.lower;
  }
}

/** The parser labels parts of a bare foot, or of shoes in the trousers' colour, as trousers. */
export function relabelShoeUppers(stage: Stage, { pixelsPerCm, levels }: Body): void {
  const { photo, regions, pose } = stage;
  const footColours = [Region.shoes, Region.skin]
    .map(region => sampleRegion(stage, region, levels.ankle))
    .filter(pixels => pixels.length > 0)
    .map(pixels => computeMedianColour(photo, pixels));
  for (const side of SIDES) {
    const [ankle, heel, toe] = [pose.ankle[side], pose.heel[side], pose.toe[side]];
    const foot = [heel, toe, between(ankle, toe, 0.4)];
    const box = boxAround(foot, FOOT_RADIUS_CM * pixelsPerCm, regions);
    for (let y = Math.round(ankle.y + 1.5 * pixelsPerCm); y < box.top + box.height; y++) {
      for (let x = box.left; x < box.left + box.width; x++) {
        const pixel = y * regions.width + x;
        const isShoe =
          regions.data[pixel] === Region.lower &&
          distanceToPath({ x, y }, foot) < FOOT_RADIUS_CM * pixelsPerCm &&
          footColours.some(
            colour => colourGap(getPixelColour(photo, pixel), colour) < MAX_SHOE_COLOUR_GAP,
          );
        if (isShoe) regions.data[pixel] = Region.shoes;
      }
    }
  }
}

/** Between like colours the parser's border is ragged, which shows once the trousers are erased. */
export function relabelRaggedShoeTops({ regions }: Stage, { pixelsPerCm }: Body): void {
  const width = regions.width | 0;
  const masks = [Region.shoes, Region.lower].map(region => selectLabels(regions, region));
  const [shoeDensity, lowerDensity] = masks.map(mask =>
    blurCoarsely(mask, SMOOTHING_CM * pixelsPerCm),
  );
  const pixels = listPixels(masks[0]);
  for (let index = 0; index < pixels.length; index++) {
    const x = pixels[index] % width;
    const y = (pixels[index] / width) | 0;
    const isOutnumbered = sampleCoarse(lowerDensity, x, y) > sampleCoarse(shoeDensity, x, y);
    if (isOutnumbered) regions.data[pixels[index]] = Region.lower;
  }
}
