import { mean } from 'd3-array';
import { add, between, clamp, distanceToPath, evenSteps, mix, SIDES } from '../../geometry';
import { distance, smoothstep, type Point, type Side } from '../../geometry';
import { Region } from '../../person/reading';
import { boxAround, valueAt, type Picture, type Rgb } from '../../raster';
import { computeMedianColour, sampleRegion } from '../regionColour';
import type { Wearer } from '../wearer';

const SHOE_RADIUS_CM = 4.2;
const OPENING_RADIUS_CM = 3;
const SOLE_CM = 1;
const SHADOW_CM = 2.5;
const DEFAULT_SHOE_COLOUR: Rgb = [44, 40, 40];
const MIN_HIDDEN_SHARE = 0.6;

/** Draws a flat shoe on each foot that a floor-length hem hid, in the colour of any visible shoe. */
export function paintHiddenShoes(patch: Picture, wearer: Wearer): void {
  const { stage, body } = wearer;
  const visible = sampleRegion(stage, Region.shoes, body.levels.ankle);
  const colour =
    visible.length > 20 && SIDES.some(side => body.isFootVisible[side])
      ? computeMedianColour(stage.photo, visible)
      : DEFAULT_SHOE_COLOUR;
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
  const axis = [heel, between(ankle, toe, 0.92), between(ankle, toe, 0.5)];
  const opening = [between(ankle, toe, -1), ankle, between(ankle, toe, 0.4)];
  const getInsetCm = (point: Point) => {
    const toeTaperCm =
      1.3 * smoothstep(7, 2, distance(point, between(ankle, toe, 1.15)) / pixelsPerCm);
    return SHOE_RADIUS_CM - toeTaperCm - distanceToPath(point, axis) / pixelsPerCm;
  };
  const highlight = between(ankle, toe, 0.85);
  const box = boxAround(axis, (SHOE_RADIUS_CM + SHADOW_CM) * pixelsPerCm, patch);

  for (let y = box.top; y < box.top + box.height; y++) {
    for (let x = box.left; x < box.left + box.width; x++) {
      const insetCm = getInsetCm({ x, y });
      if (insetCm < -SHADOW_CM) continue;
      const fromOpeningCm = distanceToPath({ x, y }, opening) / pixelsPerCm - OPENING_RADIUS_CM;
      const alpha = clamp(Math.min(insetCm, fromOpeningCm) * pixelsPerCm * 0.7 + 0.5, 0, 1);
      const gloss = 34 * smoothstep(2.4, 0, distance({ x, y }, highlight) / pixelsPerCm);
      const upwardSlope = getInsetCm({ x, y: y + pixelsPerCm }) - insetCm;
      const shadow = 0.5 * smoothstep(-SHADOW_CM, 0.5, insetCm) * smoothstep(0, -0.6, upwardSlope);
      const isSole = getInsetCm({ x, y: y + SOLE_CM * pixelsPerCm }) < 0;
      const gain = isSole ? 0.5 : 0.7 + 0.4 * Math.sqrt(Math.max(0, insetCm) / SHOE_RADIUS_CM);
      for (let channel = 0, index = (y * patch.width + x) * 4; channel < 3; channel++, index++) {
        const lit = (colour[channel] + 30) * gain - 30 + gloss;
        patch.data[index] = mix(patch.data[index] * (1 - shadow), lit, alpha);
      }
    }
  }
}
