import { mean } from 'd3-array';
import { add, between, clamp, distanceToPath, evenSteps, mix, SIDES } from '../../geometry';
import { smoothstep, type Point, type Side } from '../../geometry';
import { Region } from '../../person/reading';
import { padBox, valueAt, type Picture, type Rgb } from '../../raster';
import { computeMedianColour, sampleRegion } from '../regionColour';
import type { Wearer } from '../wearer';

const SHOE_RADIUS_CM = 3.8;
const SOLE_CM = 1;
const SHADOW_CM = 2.5;
const DEFAULT_SHOE_COLOUR: Rgb = [44, 40, 40];
const MIN_HIDDEN_SHARE = 0.6;

/** Draws a plain shoe on each foot that a floor-length hem hid, in the colour of any visible shoe. */
export function paintHiddenShoes(patch: Picture, wearer: Wearer): void {
  const { stage, body } = wearer;
  const visible = sampleRegion(stage, Region.shoes, body.levels.ankle);
  const colour =
    visible.length > 20 ? computeMedianColour(stage.photo, visible) : DEFAULT_SHOE_COLOUR;
  for (const side of SIDES) {
    if (isFootHidden(wearer, side)) paintShoe(patch, wearer, side, colour);
  }
}

function isFootHidden({ stage, body }: Wearer, side: Side): boolean {
  const { pose, regions } = stage;
  if (body.isFootVisible[side]) return false;
  const hiddenShare = mean(evenSteps(0.3, 1, 8), share => {
    const { x, y } = between(pose.ankle[side], pose.toe[side], share);
    const region = valueAt(regions, x, y);
    return Number(region === Region.lower || region === Region.upper);
  });
  return (hiddenShare ?? 0) > MIN_HIDDEN_SHARE;
}

function paintShoe(patch: Picture, { body }: Wearer, side: Side, colour: Rgb): void {
  const { pose, pixelsPerCm } = body;
  const [ankle, toe] = [pose.ankle[side], pose.toe[side]];
  const heel = add(ankle, { x: 0, y: Math.min(5 * pixelsPerCm, toe.y - ankle.y) });
  const axis = [heel, between(ankle, toe, 0.85), between(ankle, toe, 0.4)];
  const getInsetCm = (point: Point) => SHOE_RADIUS_CM - distanceToPath(point, axis) / pixelsPerCm;
  const box = padBox({ left: ankle.x, top: ankle.y, width: 1, height: 1 }, 30 * pixelsPerCm, patch);

  for (let y = box.top; y < box.top + box.height; y++) {
    for (let x = box.left; x < box.left + box.width; x++) {
      const insetCm = getInsetCm({ x, y });
      if (insetCm < -SHADOW_CM) continue;
      const alpha = clamp(insetCm * pixelsPerCm * 0.7 + 0.5, 0, 1);
      const upwardSlope = getInsetCm({ x, y: y + pixelsPerCm }) - insetCm;
      const shadow =
        0.5 * smoothstep(-SHADOW_CM, 0.5, insetCm) * smoothstep(0.3, -0.6, upwardSlope);
      const isSole = getInsetCm({ x, y: y + SOLE_CM * pixelsPerCm }) < 0;
      const gain = isSole ? 0.5 : 0.7 + 0.4 * Math.sqrt(Math.max(0, insetCm) / SHOE_RADIUS_CM);
      for (let channel = 0, index = (y * patch.width + x) * 4; channel < 3; channel++, index++) {
        const lit = (colour[channel] + 30) * gain - 30;
        patch.data[index] = mix(patch.data[index] * (1 - shadow), lit, alpha);
      }
    }
  }
}
