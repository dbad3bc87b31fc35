import {
  add,
  between,
  curveThrough,
  evenSteps,
  pairOf,
  rotate,
  SIDES,
  smoothPath,
  smoothstep,
} from '../../../src/geometry';
import type { Path } from '../../../src/geometry';
import { Label } from '../../../src/garment/parts/vocabulary';
import type { LimbPose, SkirtCut, TrousersCut } from './cuts';
import type { Dice } from '../../common/dice';
import {
  arc,
  at,
  DEGREE,
  flip,
  lastOf,
  mirrorPair,
  oblong,
  onBothSides,
  onSide,
  oval,
  scoop,
  shift,
  strip,
  symmetric,
} from './lines';
import { gather, movePiece, type Piece, type Sketch, type Trimmings } from './sketch';
import { creasesBetween, drawDetails, drawHem } from './trimmings';

const HIP_DEPTH = 18;
const KNEE = 34;
const ANKLE = 78;

function drawWaist({ waist, band, sag }: TrousersCut | SkirtCut, dice: Dice) {
  const backDip = dice.within(-1.2, 1.5);
  const edge = scoop(at(waist, 0), backDip + sag, 1.6);
  const back: Piece = {
    outline: symmetric([at(waist - 1, 8), ...scoop(at(waist - 0.2, 0.2), backDip + 0.2, 1.6)]),
    label: Label.innerBack,
    cloth: 'lining',
    patches: dice.chance(0.5) ? [{ outline: oblong(-2, backDip + 1, 4, 2), cloth: 'tag' }] : [],
  };
  const trimmings: Trimmings = {
    patches: [
      {
        outline: strip(symmetric([at(waist + 4, -0.5), ...shift(edge, 0, -0.5)]), -band - 0.5),
        cloth: 'trim',
      },
    ],
  };
  return { edge, behind: sag > 0 ? [back] : [], trimmings };
}

/** A fly, belt loops and pockets, or the gathers of an elastic waist. */
function fastening(
  { waist, band, rise, details }: TrousersCut,
  top: number,
  dice: Dice,
): Trimmings {
  if (!details.includes('zip')) {
    return {
      folds: dice
        .several(0, 16, () => dice.within(-waist, waist))
        .map(x => arc(at(x, 0), at(x, band), at(x * 1.1, band + 8))),
    };
  }
  const mouth = waist * dice.within(0.5, 0.75);
  const pocket = arc(
    at(mouth, top + band),
    at(mouth + dice.within(0, 4), band + 9),
    at(waist + 4, band + dice.within(8, 15)),
  );
  const loops = onBothSides(oblong(waist * 0.48, top * 0.8, 1, band + 1));
  return {
    seams: [
      ...onBothSides(pocket),
      [at(3.2, top + band), ...arc(at(3.2, rise * 0.55), at(3.2, rise * 0.72), at(0, rise * 0.74))],
    ],
    patches: [
      ...loops.map(outline => ({ outline, cloth: 'main' as const })),
      { outline: oval(at(0.8, top + band / 2), 0.85), cloth: 'button' },
    ],
  };
}

/** The edges of a right leg, from the waist and from the crotch down to its cuff. */
function legEdges({ waist, hips, rise, inseam, taper }: TrousersCut, { angle, bend }: LimbPose) {
  const widthAt = curveThrough([
    [0, hips],
    [KNEE, hips * taper[0]],
    [ANKLE, hips * taper[1]],
  ]);
  const crotch = at(0, rise);
  const count = 12;
  let centre = add(crotch, rotate(at(hips / 2, 0), -angle * DEGREE));
  const rungs = evenSteps(0, inseam, count).map(along => {
    const turn = -(angle + bend * smoothstep(KNEE - 10, KNEE + 10, along)) * DEGREE;
    if (along > 0) centre = add(centre, rotate(at(0, inseam / (count - 1)), turn));
    return [1, -1].map(way => add(centre, rotate(at((way * widthAt(along)) / 2, 0), turn)));
  });
  const thigh = rungs[0][0];
  const hip = arc(
    at(waist, 0),
    at(Math.max(waist, thigh.x - Math.tan(angle * DEGREE) * thigh.y * 0.5), thigh.y * 0.5),
    thigh,
  );
  return {
    outer: smoothPath([...hip, ...rungs.slice(1).map(([outer]) => outer)], 1),
    inner: rungs.map(([, inner]) => at(Math.max(inner.x, -1.5), inner.y)),
  };
}

/** The path down to a height, or the whole of it if it ends above that. */
function downTo(path: Path, y: number): Path {
  const below = path.findIndex(point => point.y > y);
  if (below < 0) return path;
  const [from, to] = [path[below - 1], path[below]];
  return [...path.slice(0, below), between(from, to, (y - from.y) / (to.y - from.y))];
}

export function drawTrousers(cut: TrousersCut, dice: Dice): Sketch {
  const waist = drawWaist(cut, dice);
  const crotch = at(0, cut.rise);
  const top = lastOf(waist.edge).y;
  const front = { top, waist: cut.rise, bottom: cut.rise + cut.inseam, widthAt: () => cut.hips };
  const shared = gather(
    waist.trimmings,
    fastening(cut, top, dice),
    drawDetails(
      cut.details.filter(detail => detail !== 'zip'),
      front,
      dice,
    ),
  );
  const isPressed = dice.chance(0.25);

  const legs = pairOf(side => {
    const { outer, inner } = legEdges(cut, cut.pose[side]);
    const place = onSide(side);
    const [outerEnd, innerEnd] = [lastOf(outer), lastOf(inner)];
    const edge = [...outer, ...inner.toReversed()];
    const crease = arc(
      at(cut.waist / 2, cut.band),
      at(cut.hips / 2, cut.rise),
      between(outerEnd, innerEnd, 0.5),
    );
    const leg = movePiece(
      {
        outline: [at(-0.3, top), ...waist.edge.toReversed(), ...edge, at(-0.3, cut.rise - 0.3)],
        label: Label[`${side}Limb`],
        cloth: 'main',
        edges: [edge],
        seams: [[at(0, top), crotch]],
        folds: [
          ...creasesBetween(outer.slice(6), inner, 3 + cut.inseam / 10, dice),
          ...(isPressed ? [crease] : []),
        ],
        patches: [
          {
            outline: strip(
              [between(outerEnd, innerEnd, -0.3), between(outerEnd, innerEnd, 1.3)],
              cut.cuffBand,
            ),
            cloth: cut.cuffBand > 3 ? 'trim' : 'main',
          },
        ],
      },
      place,
    );
    return {
      piece: { ...leg, ...gather(leg, shared) },
      hip: downTo(outer, Math.min(cut.rise, outerEnd.y - 2)).map(place),
      cuff: { outer: place(outerEnd), inner: place(innerEnd) },
    };
  });
  const seat: Piece = {
    outline: [...symmetric(waist.edge), ...legs.left.hip, crotch, ...legs.right.hip.toReversed()],
    label: Label.body,
    cloth: null,
  };
  return {
    pieces: [...waist.behind, ...SIDES.map(side => legs[side].piece), seat],
    shape: {
      kind: 'trousers',
      waist: mirrorPair(waist.edge[0]),
      crotch,
      cuffs: pairOf(side => legs[side].cuff),
    },
  };
}

export function drawSkirt(cut: SkirtCut, dice: Dice): Sketch {
  const waist = drawWaist(cut, dice);
  const widthAt = curveThrough([
    [0, cut.waist],
    [cut.band, cut.waist + 0.4],
    [HIP_DEPTH, cut.hips],
    [HIP_DEPTH + 100, cut.hips + 100 * cut.flare],
  ]);
  const side = evenSteps(0, 1, 18)
    .map(share => cut.length * share ** 1.5)
    .map(y => at(widthAt(y), y));
  const hem = drawHem(lastOf(side), cut.hem, dice);
  const slit = cut.slit ? [at(1.2, lastOf(hem).y), at(0, lastOf(hem).y - cut.slit)] : [lastOf(hem)];
  const edge = symmetric([...side, ...hem.slice(0, -1), ...slit]);
  const back: Piece = {
    outline: symmetric([
      at(0, 10),
      ...hem.map(({ x, y }) =>
        at(x * 0.97, y - 0.8 + (cut.hem.tail ?? 0) * (1 - (x / hem[0].x) ** 2)),
      ),
    ]),
    label: Label.innerBack,
    cloth: 'lining',
  };
  const front: Piece = {
    outline: [...edge, ...symmetric(waist.edge).toReversed()],
    label: Label.body,
    cloth: 'main',
    edges: [edge],
    ...gather(
      drawDetails(
        cut.details,
        { top: lastOf(waist.edge).y, waist: cut.band, bottom: cut.length, widthAt },
        dice,
      ),
      waist.trimmings,
      {
        seams: [shift(symmetric(hem), 0, -2)],
        folds: creasesBetween(side, side.map(flip), 6, dice),
      },
    ),
  };
  return {
    pieces: [...waist.behind, back, front],
    shape: { kind: 'skirt', waist: mirrorPair(side[0]), hem: mirrorPair(hem[0]) },
  };
}
