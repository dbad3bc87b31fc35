import { sum } from 'd3-array';
import { between, middleOf, SIDES, type Point } from '../geometry';
import { lumaAt, type Picture } from '../raster/raster';
import { torsoLength, type Pose } from './pose';

export type Rgb = readonly [red: number, green: number, blue: number];

export function meanColour({ data }: Picture, pixels: ArrayLike<number>): Rgb {
  let [red, green, blue] = [0, 0, 0];
  for (let i = 0; i < pixels.length; i++) {
    red += data[pixels[i] * 4];
    green += data[pixels[i] * 4 + 1];
    blue += data[pixels[i] * 4 + 2];
  }
  const count = Math.max(1, pixels.length);
  return [red / count, green / count, blue / count];
}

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

/** How far apart two colours are once brightness is set aside. One person's skin stays under 0.06. */
export function hueGap(a: Rgb, b: Rgb): number {
  const shares = (colour: Rgb) => colour.map(value => (value + 8) / (sum(colour) + 24));
  const [first, second] = [shares(a), shares(b)];
  return Math.hypot(...first.map((share, channel) => share - second[channel]));
}

export const colourGap = (a: Rgb, b: Rgb): number =>
  Math.hypot(a[0] - b[0], a[1] - b[1], a[2] - b[2]);
