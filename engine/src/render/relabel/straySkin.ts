import { middleOf, SIDES } from '../../geometry';
import { Region } from '../../person/reading';
import { islandsOf, selectLabels } from '../../raster';
import type { Body } from '../body/body';
import type { Stage } from '../stage';

const NECK_HALF_WIDTH_CM = 9;

/** On a sleeved top, skin that touches neither the neck nor an arm is a skin-coloured patch of cloth. */
export function relabelStraySkin({ regions, pose }: Stage, body: Body): void {
  if (SIDES.some(side => body.sleeveEnd[side] < 0.5)) return;
  const { width, data } = regions;
  const neckX = middleOf(pose.ear).x;
  const maxY = Math.min(...SIDES.flatMap(side => [pose.elbow[side].y, pose.knuckles[side].y]));
  const isConnected = (pixel: number) =>
    pixel / width > maxY ||
    pixel / width < pose.nose.y ||
    Math.abs((pixel % width) - neckX) < NECK_HALF_WIDTH_CM * body.pixelsPerCm;

  const upperBody = { ...regions, height: Math.max(1, Math.ceil(maxY) + 2) };
  for (const island of islandsOf(selectLabels(upperBody, Region.skin))) {
    if (island.some(isConnected)) continue;
    for (const pixel of island) data[pixel] = Region.upper;
  }
}
