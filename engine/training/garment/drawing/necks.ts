import { between, type Path } from '../../../src/geometry';
import { Label } from '../../../src/garment/parts/vocabulary';
import type { NeckCut } from './cuts';
import type { Dice } from '../../common/dice';
import {
  arc,
  at,
  beside,
  lastOf,
  oblong,
  onBothSides,
  scoop,
  shift,
  strip,
  symmetric,
} from './lines';
import type { Patch, Piece } from './sketch';

export interface Neck {
  /** The right half of the front panel's top edge, from the shoulder seam to the middle. */
  edge: Path;
  /** The height of the lowest point of the opening. */
  lowest: number;
  behind: Piece[];
  inFront: Piece[];
  patches: Patch[];
}

/** The inside of the back, hanging from the right half of its top edge. */
function insideBelow(top: Path, bottom: number, band: number, dice: Dice): Piece {
  const edge = symmetric(top);
  const tagWidth = dice.within(2, 6);
  const tag = oblong(
    -tagWidth / 2,
    lastOf(top).y + band + dice.within(0, 2),
    tagWidth,
    dice.within(1, 3.5),
  );
  const patches: Patch[] = [];
  if (dice.chance(0.8)) patches.push({ outline: strip(edge, -band), cloth: 'trim' });
  if (dice.chance(0.65)) patches.push({ outline: tag, cloth: 'tag' });
  return {
    outline: symmetric([at(top[0].x + 0.5, bottom), ...top]),
    label: Label.innerBack,
    cloth: 'lining',
    patches,
    seams: dice.several(0, 2, () => shift(edge, 0, band + dice.within(0.5, 7))),
  };
}

const leaf = (outline: Path): Piece => ({
  outline,
  label: Label.body,
  cloth: 'trim',
  edges: [outline],
  seams: [outline],
});

function band({ width, depth, backDepth, squareness, height }: NeckCut, dice: Dice): Neck {
  const edge = scoop(at(width, 0), depth, squareness);
  const back = scoop(
    at(width + 0.2, 0),
    backDepth,
    backDepth > 5 ? squareness : dice.within(1.5, 2),
  );
  return {
    edge,
    lowest: depth,
    behind: [insideBelow(back, Math.max(depth, backDepth) + 2, height, dice)],
    inFront: [],
    patches: onBothSides([...strip([at(width, -2), ...edge, at(-0.2, depth)], -height)]).map(
      outline => ({ outline, cloth: 'trim' }),
    ),
  };
}

/** A roll neck where `depth` is small, and a stand collar that parts in front where it is not. */
function stand({ width, depth, squareness, height }: NeckCut, dice: Dice): Neck {
  const top = at(width * dice.within(0.72, 1.05), -height);
  const lowest = depth - height;
  const base = Math.max(lowest + dice.within(0.5, 3), dice.within(3, 7));
  const opening = scoop(top, lowest, squareness);
  const edge = scoop(at(width, 0), base, Math.max(squareness, 1.6));
  const side = arc(at(width + 0.4, 0.3), at(top.x, -height * 0.3), at(top.x + 0.5, top.y));
  const outline = symmetric([...beside(edge, -0.4).toReversed(), ...side, ...opening]);
  return {
    edge,
    lowest,
    behind: [insideBelow(scoop(top, top.y + dice.within(-1.2, 0.8)), base, height, dice)],
    inFront: [leaf(outline)],
    patches: [],
  };
}

function collar({ finish, width, depth, height }: NeckCut, dice: Dice): Neck {
  const top = at(width * dice.within(0.6, 0.9), -height);
  const meeting = at(0, depth);
  const roll = arc(
    top,
    at(top.x * dice.within(0.75, 1.15), depth * dice.within(0.1, 0.4)),
    meeting,
  );
  const onShoulder = at(width + dice.within(0.6, 2.5), dice.within(0.5, 1.5));
  const leafEnd = Math.max(
    3,
    roll.findLastIndex(({ y }) => y < 9),
  );
  const notch = roll[leafEnd];
  const tip = at(notch.x + dice.within(4, 8), notch.y + dice.within(0.5, 6));
  const leaves: Path[] = [
    [...roll.slice(0, leafEnd + 1), tip, onShoulder, at(top.x + 0.7, top.y), top],
  ];
  if (finish === 'lapel') {
    const peak = at(tip.x + dice.within(-1, 3), tip.y + dice.within(0.5, 3));
    const outer = arc(at(0, depth + 2), at(peak.x * 0.7, (depth + peak.y) / 2), peak);
    leaves.push([...roll.slice(leafEnd), ...outer, between(notch, tip, 0.55), notch]);
  }
  return {
    edge: [at(width, 0), ...roll.filter(({ y }) => y > 0.5)],
    lowest: depth,
    behind: [insideBelow(scoop(top, top.y + dice.around(0.9)), depth + 1, height, dice)],
    inFront: leaves.flatMap(onBothSides).map(leaf),
    patches: [],
  };
}

function hood({ width, depth, height }: NeckCut, dice: Dice): Neck {
  const widest = at(width + dice.within(0.5, 6.5), -height * dice.within(0.2, 0.5));
  const crown = scoop(widest, -height, dice.within(1.6, 3));
  const jaw = scoop(widest, depth + dice.within(1.5, 4), dice.within(2, 2.6));
  const cheek = at(widest.x * dice.within(0.4, 0.85), widest.y * dice.within(0.6, 1));
  const brow = cheek.y + (-height + 0.6 - cheek.y) * dice.within(0.15, 1);
  const opening = symmetric([
    ...scoop(cheek, brow).toReversed(),
    ...scoop(cheek, depth, dice.within(1.1, 1.9)),
  ]);
  const outline = symmetric([...crown.toReversed(), ...jaw]);
  const cord = arc(
    at(dice.within(2, 4), depth),
    at(dice.within(2, 6), depth + 9),
    at(dice.within(2, 6), depth + dice.within(12, 24)),
  );
  const inside: Piece = {
    outline: opening,
    label: Label.innerBack,
    cloth: 'lining',
    edges: [opening, opening],
    seams: [opening, [at(0, brow), at(0, 0)], symmetric(scoop(at(width, -1), 1))],
    folds: dice.several(1, 4, () =>
      arc(at(dice.around(9), brow), at(dice.around(9), cheek.y), at(dice.around(4), depth)),
    ),
  };
  return {
    edge: scoop(at(width, 0), 0.5),
    lowest: depth,
    behind: [],
    inFront: [{ ...leaf(outline), seams: [beside(opening, -2)] }, inside],
    patches: dice.chance(0.6)
      ? onBothSides(strip(cord, 0.6)).map(outline => ({ outline, cloth: 'tag' }))
      : [],
  };
}

const FINISHES = { band, stand, collar, lapel: collar, hood };

export const drawNeck = (cut: NeckCut, dice: Dice): Neck => FINISHES[cut.finish](cut, dice);
