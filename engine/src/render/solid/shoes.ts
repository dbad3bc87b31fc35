import type { GarmentReading } from '../../garment/reading';
import { clamp, distance, OUTWARD, SIDES } from '../../geometry';
import type { Wearer } from '../wearer';
import { solidPlacement } from './placement';
import { pinnedAt, sheetOf, whole, type Placed } from './sheet';

/** A shoe's length and width, as shares of its wearer's height. */
const SHOE = { length: 0.165, width: 0.062 };

export function placeShoes(garment: GarmentReading, wearer: Wearer): Placed {
  return (solidPlacement(garment) === 'onBody' ? onFeet : besideFeet)(garment, wearer);
}

function onFeet({ cutout, subtype }: GarmentReading, { body }: Wearer): Placed {
  const { pose, heightCm, pixelsPerCm } = body;
  const half = cutout.width / 2;
  const scale = (SHOE.width * heightCm * pixelsPerCm) / half;
  const panels = SIDES.map((side, i) => {
    const [ankle, toe] = [pose.ankle[side], pose.toe[side]];
    const tip = { x: toe.x, y: toe.y + 2.5 * pixelsPerCm };
    // Seen from above a shoe is at full length, but on a foot it points at the camera.
    const tall =
      subtype === 'boots'
        ? scale
        : Math.min(scale * 1.2, (distance(ankle, tip) + 2 * pixelsPerCm) / cutout.height);
    const turn =
      clamp(Math.atan2(ankle.x - tip.x, tip.y - ankle.y), -0.7, 0.7) *
      (subtype === 'boots' ? 0.4 : 1);
    const from = { x: half * (i + 0.5), y: cutout.height };
    return sheetOf(
      { ...whole(cutout), left: half * i, width: half },
      pinnedAt(from, tip, { x: scale, y: tall }, turn),
    );
  });
  return { panels, scale };
}

function besideFeet({ cutout }: GarmentReading, { body, stage }: Wearer): Placed {
  const { pose, levels, heightCm, pixelsPerCm } = body;
  const width = SHOE.length * heightCm * pixelsPerCm;
  const scale = Math.min(width / cutout.width, (1.8 * width) / cutout.height);
  const gap = (cutout.width * scale) / 2 + 9 * pixelsPerCm;
  const feet = SIDES.flatMap(side => [pose.toe[side].x, pose.heel[side].x]);
  const side = stage.origin.x + Math.min(...feet) > gap + width / 2 ? 'left' : 'right';
  const x = (side === 'left' ? Math.min(...feet) : Math.max(...feet)) + OUTWARD[side] * gap;
  const sole = { x: cutout.width / 2, y: cutout.height };
  return {
    panels: [
      sheetOf(whole(cutout), pinnedAt(sole, { x, y: levels.floor + 2 * pixelsPerCm }, scale)),
    ],
    scale,
  };
}
