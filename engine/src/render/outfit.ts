import type { Category, Subtype } from '@hemline/domain';
import { max, sort } from 'd3-array';
import type { GarmentReading } from '../garment/reading';
import { OUTWARD, pairOf, SIDES } from '../geometry';
import type { Flanks } from './body/trunk';
import { middleAt } from './body/trunk';
import { drapeSkirt, drapeTrousers } from './drape/bottoms';
import type { Draped } from './drape/draped';
import { readPattern } from './drape/pattern';
import { likelyCmPerPixel } from './drape/scale';
import { drapeTop } from './drape/tops';
import type { Panel } from './mesh';
import type { Piece } from './request';
import { placeSolid } from './solid/place';
import type { Wearer } from './wearer';

/** A piece in its place on the body. */
export interface Worn {
  piece: Piece;
  panels: Panel[];
  /** Null for shoes and accessories. */
  draped: Draped | null;
}

// prettier-ignore
const INSIDE_OUT: (Category | Subtype)[] = [
  'shoes', 'bottom', 'dress', 'top', 'belt', 'necklace', 'tie', 'cardigan', 'jacket', 'coat', 'scarf',
  'bag', 'glasses', 'hat',
];

function depthOf({ category, subtype }: GarmentReading): number {
  return INSIDE_OUT.indexOf(INSIDE_OUT.includes(subtype) ? subtype : category);
}

/** Puts the pieces on from the inside out, each clear of those under it. */
export function putOn(pieces: Piece[], wearer: Wearer): Worn[] {
  const { body, oldClothes } = wearer;
  const keepsBottom = !pieces.some(({ garment }) => ['bottom', 'dress'].includes(garment.category));
  const outfit: Worn[] = [];

  for (const piece of sort(pieces, ({ garment }) => depthOf(garment))) {
    const inner = outfit.flatMap(({ draped }) => draped ?? []);
    const beneath: Flanks = pairOf(side => y => {
      const edges = inner
        .filter(({ cut, hem }) => y > cut.top && y < hem)
        .map(({ outline }) => outline[side](y));
      const least = keepsBottom ? oldClothes.hips[side](y) : middleAt(body.flanks, y);
      return OUTWARD[side] * (max([least, ...edges], x => OUTWARD[side] * x) ?? 0);
    });
    const draped = drape(piece, wearer, beneath);
    const { panels } = draped ?? placeSolid(piece.garment, wearer, beneath);
    outfit.push({ piece, draped, panels });
  }
  return outfit.map((worn, i) => withoutHiddenSleeves(worn, outfit.slice(i + 1)));
}

/** Roughly how many stage pixels each pixel of the cut-out will span, in any size. */
export function estimateScale(garment: GarmentReading, wearer: Wearer): number {
  const { shape } = garment;
  const { body } = wearer;
  if (shape.kind === 'solid') return placeSolid(garment, wearer, body.flanks).scale;
  const clothing = { ...garment, shape };
  return likelyCmPerPixel(clothing, readPattern(clothing), body) * body.pixelsPerCm;
}

function drape({ garment, size }: Piece, { body }: Wearer, beneath: Flanks): Draped | null {
  const { shape } = garment;
  switch (shape.kind) {
    case 'torso':
      return drapeTop({ ...garment, shape }, size, body, beneath);
    case 'skirt':
      return drapeSkirt({ ...garment, shape }, size, body, beneath);
    case 'trousers':
      return drapeTrousers({ ...garment, shape }, size, body, beneath);
    case 'solid':
      return null;
  }
}

/** A wide sleeve inside a narrow one would otherwise show on either side of it. */
function withoutHiddenSleeves(worn: Worn, outer: Worn[]): Worn {
  const sleeves = worn.draped?.sleeves ?? 0;
  const hidden = sleeves > 0 && outer.some(({ draped }) => (draped?.sleeves ?? 0) > sleeves * 0.9);
  return hidden ? { ...worn, panels: worn.panels.slice(0, -SIDES.length) } : worn;
}
