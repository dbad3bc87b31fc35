import { evenSteps, type Path } from '../../../src/geometry';
import { Label } from '../../../src/garment/parts/vocabulary';
import type { TorsoShape } from '../../../src/garment/reading';
import type { Dice } from '../../common/dice';
import { arc, at, oblong, onBothSides, scoop, strip, symmetric } from './lines';
import type { Piece, Sketch } from './sketch';

const solid = (outline: Path): Piece => ({
  outline,
  label: Label.hanger,
  cloth: 'hanger',
  edges: [outline],
});

function hook(foot: number, dice: Dice): Path {
  const radius = dice.within(1.8, 3);
  const centre = foot - dice.within(4, 9) - radius;
  const curl = evenSteps(1.2, dice.within(-3.8, -1), 10).map(angle =>
    at(radius * Math.cos(angle) - 0.5, centre + radius * Math.sin(angle)),
  );
  return strip([at(0, foot + 1), at(0, centre + radius + 1), ...curl], dice.within(0.5, 1.4));
}

function coatHanger({ neck, shoulder, hangsFrom }: TorsoShape, dice: Dice): Path[] {
  if (dice.chance(0.12)) {
    const dummysNeck = scoop(at(dice.within(4, 5.5), -dice.within(5, 10)), -12, 4);
    return [symmetric([at(neck.right.x, 24), at(neck.right.x, 0.5), at(5.5, -2), ...dummysNeck])];
  }
  const peak = -dice.within(0.5, 5);
  const overhang = hangsFrom === 'shoulders' ? -1 : dice.within(2, 9);
  const tip = at(
    shoulder.right.x + overhang,
    shoulder.right.y + 0.6 + Math.max(0, overhang) * 0.35,
  );
  const arm = [
    tip,
    ...arc(at(neck.right.x, 0.5), at(2.5, peak * dice.within(0.2, 1)), at(0.5, peak)),
  ];
  const bar = dice.chance(0.35) ? [oblong(-tip.x + 2, tip.y + 2, 2 * tip.x - 4, 0.9)] : [];
  return [hook(peak, dice), strip(symmetric(arm), -dice.within(0.7, 4)), ...bar];
}

/** Tops hang on a hanger that passes between their back and front; the rest are clipped to a bar. */
export function hang({ pieces, shape }: Sketch, dice: Dice): Sketch {
  if (shape.kind === 'torso') {
    if (shape.hangsFrom === 'bust') return { pieces, shape };
    const front = pieces.findIndex(({ printed }) => printed);
    return { shape, pieces: pieces.toSpliced(front, 0, ...coatHanger(shape, dice).map(solid)) };
  }
  const reach = shape.waist.right.x * dice.within(0.7, 1.2);
  const height = -dice.within(1, 5);
  const clip = oblong(
    Math.min(reach, shape.waist.right.x) - dice.within(3, 5),
    height - 1,
    dice.within(1.5, 3),
    3 - height,
  );
  const frame = [hook(height, dice), oblong(-reach, height, 2 * reach, dice.within(0.6, 2.5))];
  return { shape, pieces: [...frame.map(solid), ...pieces, ...onBothSides(clip).map(solid)] };
}
