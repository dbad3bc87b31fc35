import { mix, type Path, type Point } from '../../../src/geometry';
import { Label } from '../../../src/garment/parts/vocabulary';
import type { TorsoCut } from './cuts';
import type { Dice } from '../../common/dice';
import { arc, at, onBothSides, scoop, strip, symmetric } from './lines';
import { drawNeck, type Neck } from './necks';
import type { Piece } from './sketch';

/** The right half of a garment above its armpits. */
export interface Bodice extends Neck {
  neck: Point;
  shoulder: Point;
  /** The front panel's edge from the end of its top edge down to the armpit. */
  armhole: Path;
}

const lining = (outline: Path): Piece => ({ outline, label: Label.innerBack, cloth: 'lining' });

function onShoulders(cut: TorsoCut, dice: Dice): Bodice {
  const neck = drawNeck(cut.neck, dice);
  const shoulder = at(cut.shoulder, cut.shoulderDrop);
  const armpit = at(cut.chest, cut.armpitDepth);
  const hollow =
    cut.hangsFrom === 'neck'
      ? mix(cut.shoulder, cut.chest, dice.within(0.2, 0.6))
      : Math.min(cut.shoulder, cut.chest) - dice.within(0, cut.sleeve ? 2.5 : 3.5);
  const pull = at(hollow, cut.armpitDepth * dice.within(0.65, 0.9));
  const armhole = arc(shoulder, pull, armpit);
  const bodice = { ...neck, neck: neck.edge[0], shoulder, armhole };
  if (cut.sleeve) return bodice;

  const backArmhole = arc(shoulder, at(pull.x + dice.sometimes(0.5, 1, 5), pull.y - 1), armpit);
  const showing = [...backArmhole, ...arc(armpit, at(pull.x - 2, pull.y + 2), shoulder)];
  const binding = strip(armhole, Math.min(cut.neck.height, 1.4));
  return {
    ...bodice,
    behind: [...onBothSides(showing).map(lining), ...neck.behind],
    patches: [
      ...neck.patches,
      ...onBothSides(binding).map(outline => ({ outline, cloth: 'trim' as const })),
    ],
  };
}

function onStraps({ neck, shoulder, chest, armpitDepth }: TorsoCut, dice: Dice): Bodice {
  const width = shoulder - neck.width;
  const rise = neck.squareness > 3 ? dice.within(0, 1.5) : dice.within(2, 9);
  const foot = at(
    Math.min(neck.width + dice.within(-3.5, 1.5), chest - width - 1),
    Math.min(neck.depth - rise, armpitDepth - 2),
  );
  const armpit = at(chest, armpitDepth);
  const strapTo = ({ x, y }: Point): Path => [
    at(neck.width, 0),
    at(shoulder, 0.2),
    at(x + width, y + 1),
    at(x, y + 1),
  ];
  const backTop = armpitDepth + dice.within(-5, 4);
  const edge = scoop(foot, neck.depth, Math.min(2, neck.squareness));
  const binding = strip([at(chest, foot.y - 1), ...edge], -neck.height);
  const backFoot = at(foot.x - dice.sometimes(0.35, 1, 4), backTop);
  const back = symmetric([
    at(chest - 1, armpitDepth + 8),
    at(chest - 0.3, armpitDepth),
    ...scoop(at(foot.x, backTop), backTop + 1),
  ]);
  return {
    neck: at(neck.width, 0),
    shoulder: at(shoulder, 0.2),
    edge,
    armhole: arc(
      at(foot.x + width, foot.y),
      at(mix(foot.x + width, chest, 0.35), mix(foot.y, armpitDepth, 0.75)),
      armpit,
    ),
    lowest: neck.depth,
    behind: [back, ...onBothSides(strapTo(backFoot))].map(lining),
    inFront: onBothSides(strapTo(foot)).map(outline => ({
      outline,
      label: Label.body,
      cloth: 'trim',
    })),
    patches: onBothSides(binding).map(outline => ({ outline, cloth: 'trim' })),
  };
}

function onBust({ chest, armpitDepth }: TorsoCut, dice: Dice): Bodice {
  const corner = at(chest, armpitDepth - 2);
  const cup = dice.sometimes(0.55, 3, 10);
  const lowest = corner.y + dice.within(-1.5, 3);
  const back = symmetric([
    at(chest - 2, corner.y + 6),
    ...scoop(corner, corner.y + dice.within(-2, 3)),
  ]);
  return {
    neck: corner,
    shoulder: corner,
    edge: arc(corner, at(chest / 2, cup ? corner.y - cup : lowest), at(0, lowest)),
    armhole: [corner, at(chest, armpitDepth)],
    lowest,
    behind: [lining(back)],
    inFront: [],
    patches: [],
  };
}

const BODICES = { shoulders: onShoulders, neck: onShoulders, straps: onStraps, bust: onBust };

export const drawBodice = (cut: TorsoCut, dice: Dice): Bodice => BODICES[cut.hangsFrom](cut, dice);
