import { between, middleOf, SIDES, type Point } from '../geometry';
import { meanColour, type Rgb } from '../raster/colour';
import { lumaAt, type Picture } from '../raster/raster';
import { torsoLength, type Pose } from './pose';

/** The skin of the cheeks and nose, or null where the face is out of the picture. */
export function faceColour(picture: Picture, pose: Pose): Rgb | null {
  const spots = [
    between(middleOf(pose.eye), pose.nose, 0.7),
    ...SIDES.map(side => between(pose.eye[side], pose.mouth[side], 0.55)),
  ];
  const pixels = spots
    .flatMap(spot => pixelsAround(picture, spot, torsoLength(pose) * 0.012))
    .sort((a, b) => lumaAt(picture, a) - lumaAt(picture, b));
  if (pixels.length < 20) return null;
  // Glasses, nostrils and beards are darker than skin, and only glints are lighter.
  return meanColour(picture, pixels.slice(pixels.length * 0.35, pixels.length * 0.85));
}

/** Those of a five-by-five grid of pixels that lie in the picture. */
export function pixelsAround(
  { width, height, data }: Picture,
  centre: Point,
  spacing: number,
): number[] {
  const steps = [-2, -1, 0, 1, 2].map(step => step * spacing);
  const within = (limit: number) => (value: number) => value >= 0 && value < limit;
  const columns = steps.map(step => Math.round(centre.x + step)).filter(within(width));
  const rows = steps.map(step => Math.round(centre.y + step)).filter(within(height));
  return rows.flatMap(y => columns.map(x => y * width + x)).filter(at => data[at * 4 + 3] > 0);
}
