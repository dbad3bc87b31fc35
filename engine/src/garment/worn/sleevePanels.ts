import { range } from 'd3-array';
import { add, between, curveThrough, distance, evenSteps, mix, pairOf } from '../../geometry';
import { rotate, smoothPath, smoothstep, subtract } from '../../geometry';
import type { Pair, Path, Point } from '../../geometry';
import { Part, type Cuff } from '../reading';
import { averageSides, getLast, pinSides, type Edge, type Panel } from './panel';
import type { Sleeve } from './sleeves';
import type { Upright } from './upright';

type EdgeName = keyof Cuff;

/** How far down the arm each edge starts. */
const EDGE_START_CM = { outer: -3, inner: 13 };
/** The distance over which each edge blends from the armhole into its measured position. */
const BLEND_CM = { outer: 5, inner: 12 };
/** Points are denser near the armhole, where the edges curve most. */
const EDGE_FRACTIONS = evenSteps(0, 1, 14).map(fraction => fraction ** 1.4);
/** The angles from vertical, in radians, at which a flat sleeve may lie. */
const SPREAD_ANGLES = range(0.24, 1.1, 0.04);

/** One edge of a sleeve in arm coordinates: x across the bone, and y along it. */
function sampleEdge(sleeve: Sleeve, name: EdgeName, cm: number): Path {
  const getAcross = (along: number) => (name === 'outer' ? 1 : -1) * sleeve[name](along);
  const start = EDGE_START_CM[name] * cm;
  const cuff = sleeve.length + sleeve.cuffSlope * getAcross(sleeve.length);
  const end = Math.max(cuff, start + (name === 'outer' ? 6 : 1.5) * cm);
  return EDGE_FRACTIONS.map(fraction => mix(start, end, fraction)).map(y => ({
    x: getAcross(y),
    y,
  }));
}

/** Moves the start of `path` to `anchor`, with an influence that fades out over `blendLength`. */
function attachPath(path: Path, anchor: Point, blendLength: number): Path {
  const offset = subtract(anchor, path[0]);
  return path.map(point =>
    between(add(point, offset), point, smoothstep(0, blendLength, distance(point, path[0]))),
  );
}

/** Lays both sleeves out straight and equal, at the smallest angle that clears `rightSeam`. */
export function flattenSleeves(
  { pose, cm, isCloth }: Upright,
  sleeves: Pair<Sleeve>,
  armholes: Pair<Edge>,
  rightSeam: Edge,
): Pair<{ panel: Panel; cuff: Cuff }> {
  const getAnchor = (armhole: Edge, name: EdgeName) =>
    name === 'outer' ? armhole[0] : getLast(armhole);
  const [flatJoint] = averageSides(pairOf(side => [pose.shoulder[side]]));

  const layEdge = (name: EdgeName, spread: number) => {
    const { left, right } = pairOf(side => sampleEdge(sleeves[side], name, cm));
    const path = left.map((point, i) =>
      add(flatJoint, rotate(between(point, right[i], 0.5), -spread)),
    );
    return smoothPath(
      attachPath(path, getAnchor(armholes.right, name).from, BLEND_CM[name] * cm),
      1,
    );
  };
  const seamX = curveThrough(rightSeam.map(({ from }) => [from.y, from.x]));
  const armpitY = rightSeam[0].from.y;
  const clearsBody = (spread: number) =>
    layEdge('inner', spread)
      .slice(1)
      .every(({ x, y }) => x - seamX(y) > 0.06 * (y - armpitY) - 0.3 * cm);
  const spread = SPREAD_ANGLES.find(clearsBody) ?? getLast(SPREAD_ANGLES);

  const pinEdge = (name: EdgeName) => {
    const observed = pairOf(side => {
      const sleeve = sleeves[side];
      const path = sampleEdge(sleeve, name, cm).map(({ x, y }) => sleeve.toUpright(y, x));
      return attachPath(path, getAnchor(armholes[sleeve.side], name).to, BLEND_CM[name] * cm);
    });
    return pinSides(observed, layEdge(name, spread));
  };
  const [outer, inner] = [pinEdge('outer'), pinEdge('inner')];
  return pairOf(side => ({
    panel: {
      part: Part[`${side}Limb`],
      outline: [
        outer[side],
        inner[side].toReversed(),
        armholes[side]
          .map(({ from }, i) => ({ from, to: armholes[sleeves[side].side][i].to }))
          .reverse(),
      ],
      interiorPins: [],
      isVisible: isCloth,
    },
    cuff: { outer: getLast(outer[side]).from, inner: getLast(inner[side]).from },
  }));
}
