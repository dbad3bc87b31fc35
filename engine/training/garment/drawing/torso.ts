import { curveThrough, evenSteps, mix, pairOf, SIDES } from '../../../src/geometry';
import type { Curve, Path, Side } from '../../../src/geometry';
import { Label } from '../../../src/garment/parts/vocabulary';
import { drawBodice, type Bodice } from './bodices';
import type { TorsoCut } from './cuts';
import { Dice } from '../../common/dice';
import {
  arc,
  at,
  flip,
  lastOf,
  mirrorPair,
  oblong,
  onBothSides,
  onSide,
  shift,
  strip,
  symmetric,
} from './lines';
import { gather, movePiece, type Piece, type Sketch, type Trimmings } from './sketch';
import { drawSleeve } from './sleeves';
import { creasesBetween, drawDetails, drawHem } from './trimmings';

const WAIST_TO_HIPS = 19;

/** Shoulder seams shorter than this count as straps. */
const WIDEST_STRAP = 4;

function widthCurve({ chest, armpitDepth, waist, waistDepth, flare }: TorsoCut): Curve {
  const hips = waist + flare[0] * WAIST_TO_HIPS;
  return curveThrough([
    [armpitDepth, chest],
    [waistDepth, waist],
    [waistDepth + WAIST_TO_HIPS, hips],
    [waistDepth + WAIST_TO_HIPS + 100, hips + flare[1] * 100],
  ]);
}

function sleevesOf({ sleeve, length }: TorsoCut, { armhole }: Bodice, widthAt: Curve, dice: Dice) {
  if (!sleeve) return null;
  // Both sleeves roll the same dice, so that they differ only in how they lie.
  const seed = dice.roll();
  return pairOf((side: Side) => {
    const { piece, cuff, inFront } = drawSleeve(
      sleeve,
      sleeve.pose[side],
      armhole,
      y => (y > length ? 0 : widthAt(y)),
      new Dice(seed),
    );
    const place = onSide(side);
    return {
      piece: movePiece({ ...piece, label: Label[`${side}Limb`] }, place),
      cuff: { outer: place(cuff.outer), inner: place(cuff.inner) },
      inFront,
    };
  });
}

function shoulderSeams({ sleeve }: TorsoCut, { edge, armhole }: Bodice): Trimmings {
  if (!sleeve?.raglan) {
    const seams = onBothSides(shift(armhole, -0.15, 0));
    return { seams, folds: seams };
  }
  const armpit = lastOf(armhole);
  const yoke = [
    ...arc(edge[2], at(armpit.x * 0.75, armpit.y * 0.5), armpit),
    at(armpit.x + 12, armpit.y),
    at(armpit.x + 12, -3),
    at(edge[2].x, -3),
  ];
  return { patches: onBothSides(yoke).map(outline => ({ outline, cloth: 'sleeve' })) };
}

/** The right front's lower edge: along the hem, then up the opening if it has one. */
function lowerEdge({ opening }: TorsoCut, hem: Path, neckline: number, dice: Dice): Path {
  if (!opening) return hem;
  const gap = Math.min(opening.gap * dice.within(0.3, 1.5), hem[0].x * 0.7);
  const kept = hem.filter(({ x }) => x > gap);
  const corner = at(gap, lastOf(kept).y);
  const parting = at(0, mix(neckline, corner.y, opening.from));
  return [
    ...kept,
    ...arc(
      corner,
      at(gap * dice.within(-0.1, 1.2), mix(parting.y, corner.y, dice.within(0.3, 0.9))),
      parting,
    ),
  ];
}

export function drawTorso(cut: TorsoCut, dice: Dice): Sketch {
  const widthAt = widthCurve(cut);
  const bodice = drawBodice(cut, dice);
  const side = evenSteps(cut.armpitDepth, cut.length, 18).map(y => at(widthAt(y), y));
  const hem = drawHem(lastOf(side), cut.hem, dice);
  const apart = cut.opening?.from === 0 ? cut.opening.gap * dice.within(0.15, 0.7) : 0;
  const parted = (path: Path) => path.map(({ x, y }) => at(Math.max(x, apart), y));
  const top = parted(bodice.edge);
  const lower = pairOf(which =>
    [...side, ...parted(lowerEdge(cut, hem, bodice.lowest, dice))].map(onSide(which)),
  );
  const { left, right } = pairOf(which => [
    ...[...top.toReversed(), ...bodice.armhole].map(onSide(which)),
    ...lower[which],
  ]);
  const sleeves = sleevesOf(cut, bodice, widthAt, dice);

  const flank = [bodice.shoulder, ...side.filter((_, i) => i % 4 === 1)];
  const trimmings = gather(
    shoulderSeams(cut, bodice),
    drawDetails(
      cut.details,
      { top: bodice.lowest, waist: cut.waistDepth, bottom: cut.length, widthAt },
      dice,
    ),
    { patches: bodice.patches, folds: creasesBetween(flank, flank.map(flip), 9, dice) },
    cut.hem.band
      ? {
          patches: [
            {
              outline: strip(symmetric([at(hem[0].x + 4, hem[0].y), ...hem]), cut.hem.band),
              cloth: 'trim',
            },
          ],
        }
      : { seams: [shift(symmetric(hem), 0, -2)] },
  );
  const fronts = (apart ? [left, right] : [[...right, ...left.toReversed()]]).map(
    (outline): Piece => ({
      outline,
      label: Label.body,
      cloth: 'main',
      printed: true,
      edges: [...onBothSides([...top.toReversed(), bodice.armhole[0]]), lower.left, lower.right],
      ...trimmings,
    }),
  );
  const backHem = hem.map(({ x, y }, i) =>
    at(x * 0.98, y - 0.6 + (cut.hem.tail ?? 0) * Math.min(1, (4 * i) / hem.length) ** 0.5),
  );
  const backTop = Math.max(bodice.lowest, cut.neck.backDepth) + 0.5;
  const back: Piece = {
    outline: symmetric([
      at(cut.neck.width, backTop),
      ...shift(
        side.filter(({ y }) => y > backTop),
        -1,
        0,
      ),
      ...backHem,
    ]),
    label: Label.innerBack,
    cloth: 'lining',
    folds: creasesBetween(flank, flank.map(flip), 4, dice),
  };
  // Collars and hoods are drawn whole, so an open front is laid over them.
  const parting = { ...back, outline: oblong(-apart, bodice.lowest - 3, 2 * apart, 10) };
  const sleevesLying = (inFront: boolean) =>
    SIDES.flatMap(which => (sleeves?.[which].inFront === inFront ? sleeves[which].piece : []));
  const isNarrow =
    !sleeves && cut.hangsFrom === 'shoulders' && cut.shoulder - cut.neck.width < WIDEST_STRAP;

  return {
    pieces: [
      ...sleevesLying(false),
      ...(cut.opening || cut.hem.tail ? [back] : []),
      ...bodice.behind,
      ...fronts,
      ...sleevesLying(true),
      ...bodice.inFront,
      ...(apart ? [parting] : []),
    ],
    shape: {
      kind: 'torso',
      hangsFrom: isNarrow ? 'straps' : cut.hangsFrom,
      neck: mirrorPair(bodice.neck),
      neckline: at(0, bodice.lowest),
      shoulder: mirrorPair(bodice.shoulder),
      armpit: mirrorPair(side[0]),
      hem: mirrorPair(hem[0]),
      cuffs: sleeves && pairOf(which => sleeves[which].cuff),
    },
  };
}
