import type { PhotoAdvice } from '@hemline/domain';
import { between, middleOf, mix, OUTWARD, SIDES, type Point, type Side } from '../../geometry';
import { colourGap, hueGap, meanColour } from '../../raster/colour';
import type { Picture } from '../../raster/raster';
import { faceColour, pixelsAround } from '../face';
import { covers, type Figure } from '../locate';
import { torsoLength } from '../pose';

export function adviceFor(picture: Picture, figure: Figure): PhotoAdvice[] {
  const { eye, ear, mouth, shoulder, elbow, wrist, knuckles, hip } = figure.pose;
  const torso = torsoLength(figure.pose);
  const colourAt = (spot: Point) => meanColour(picture, pixelsAround(picture, spot, torso * 0.01));
  const beside = ({ x, y }: Point, side: Side, torsos: number) => ({
    x: x + OUTWARD[side] * torsos * torso,
    y,
  });
  const skin = faceColour(picture, figure.pose);
  const hair = colourAt({ x: middleOf(ear).x, y: middleOf(eye).y - 0.18 * torso });
  const throat = { x: middleOf(ear).x, y: mix(middleOf(mouth).y, middleOf(shoulder).y, 0.35) };

  // A bare arm is never bulky, however large.
  const hasThickSleeve = (side: Side) => {
    const forearm = between(elbow[side], wrist[side], 0.4);
    const bare = skin && hueGap(colourAt(forearm), skin) < 0.07;
    return !bare && covers(figure, beside(forearm, side, 0.1));
  };
  const hasLooseHair = (side: Side) => {
    const spot = beside(throat, side, 0.17);
    return covers(figure, spot) && colourGap(colourAt(spot), hair) < 60;
  };
  const hasHandOnBody = (side: Side) =>
    OUTWARD[side] * (knuckles[side].x - hip[side].x) < 0.1 * torso;

  const advice: PhotoAdvice[] = [];
  if (SIDES.every(hasThickSleeve)) advice.push('bulky_clothes');
  if (SIDES.some(hasLooseHair)) advice.push('hair_over_shoulders');
  if (SIDES.some(hasHandOnBody)) advice.push('hands_on_body');
  return advice;
}
