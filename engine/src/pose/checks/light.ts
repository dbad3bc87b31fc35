// Light is judged by highlights, never by averages: dark skin and black cloth still catch the
// light, and a white wall says nothing about the person in front of it.
import type { PhotoFailure } from '@hemline/domain';
import { cross, mean, quantile } from 'd3-array';
import { between, evenSteps, middleOf, SIDES, type Point } from '../../geometry';
import { lumaAt, type Picture } from '../../raster/raster';
import { faceColour, pixelsAround } from '../face';
import { covers, type Figure } from '../locate';
import { torsoLength, type Pose } from '../pose';

/** Out of 255. In fair light, the picture's and the person's highlights reach at least these. */
const LIT_ROOM = 110;
const LIT_PERSON = 92;
/** Red over blue. Dark skin in good light keeps this much colour; any skin in shadow turns grey. */
const LIT_SKIN_WARMTH = 34;
const BRIGHT_BACKDROP = 150;
const BURNT = 250;

export function lightFailures(picture: Picture, figure: Figure | null): PhotoFailure[] {
  const lumaOf = ({ x, y }: Point) => lumaAt(picture, y * picture.width + x);
  const grid = gridOver(picture);
  const dimRoom = (quantile(grid, 0.98, lumaOf) ?? 0) < LIT_ROOM;
  if (!figure && dimRoom) return ['too_dark'];
  if (!figure) return burntShare(grid.map(lumaOf)) > 0.5 ? ['too_bright'] : [];

  const { pose } = figure;
  const peaksAt = (spots: Point[]) =>
    spots
      .flatMap(spot => pixelsAround(picture, spot, torsoLength(pose) * 0.012))
      .map(pixel => Math.max(...picture.data.subarray(pixel * 4, pixel * 4 + 3)));
  const face = peaksAt(faceSpots(pose));
  const skin = faceColour(picture, pose);
  const backdrop = grid.filter(spot => !covers(figure, spot)).map(lumaOf);
  const highlight = Math.max(
    quantile(face, 0.95) ?? 0,
    quantile(peaksAt(bodySpots(pose)), 0.9) ?? 0,
  );

  if (dimRoom && highlight < LIT_ROOM) return ['too_dark'];
  if (!skin) return [];
  if (highlight < LIT_PERSON && skin[0] - skin[2] < LIT_SKIN_WARMTH) {
    return [(quantile(backdrop, 0.7) ?? 0) > BRIGHT_BACKDROP ? 'backlit' : 'too_dark'];
  }
  return burntShare(face) + 0.3 * burntShare(backdrop) > 0.55 ? ['too_bright'] : [];
}

const burntShare = (values: number[]) => mean(values, value => Number(value >= BURNT)) ?? 0;

function gridOver({ width, height }: Picture): Point[] {
  const steps = (length: number) => evenSteps(0, length - 1, 48).map(Math.round);
  return cross(steps(width), steps(height), (x, y) => ({ x, y }));
}

function faceSpots({ nose, eye, mouth }: Pose): Point[] {
  const forehead = between(middleOf(mouth), middleOf(eye), 1.35);
  const cheeks = SIDES.map(side => between(between(eye[side], mouth[side], 0.5), nose, 0.15));
  return [forehead, between(middleOf(eye), nose, 0.7), ...cheeks];
}

function bodySpots({ shoulder, hip, knee }: Pose): Point[] {
  return SIDES.flatMap(side =>
    evenSteps(0.2, 0.8, 6).flatMap(share => [
      between(shoulder[side], middleOf(hip), share),
      between(hip[side], knee[side], share),
    ]),
  );
}
