import { range } from 'd3-array';
import { clamp, evenSteps, middleOf, OUTWARD, pairOf, pointAlong, SIDES } from '../../geometry';
import { spanOf, type Curve, type Pair, type Point, type Side } from '../../geometry';
import { Region } from '../../person/reading';
import { armOf, strokes } from '../../person/skeleton';
import { valueAt } from '../../raster';
import { Part } from '../reading';
import { extendFarSide, measureFrontOffset, pinCentreFront } from './centreFront';
import { fillConcavities, findFirst, fitEdge } from './edges';
import { findHemCornerY, measureHem, pinCrossEdge } from './hem';
import { averageSides, closeOutline, getLast, pinSides } from './panel';
import type { Edge, FlatGarment, Panel } from './panel';
import { flattenSleeves } from './sleevePanels';
import { measureSleeves, type Sleeve } from './sleeves';
import type { Upright } from './upright';
import { traceYoke } from './yoke';

type PointTest = (x: number, y: number) => boolean;

const ARMHOLE_DEPTH_CM = 14;
/** A top that goes into a waistband reaches at least this near the hip joints. */
const TUCKED_HEM_CM = 9;
/** The largest extension of a tucked top, as a fraction of its visible side seam. */
const MAX_TUCK_EXTENSION = 0.35;
/** A sleeve longer than this can lie in front of the body. */
const LONG_SLEEVE_CM = 26;
const SLEEVE_RADIUS_CM = 5;
/** Below this, the arm is behind the body of a turned model. */
const MIN_ELBOW_VISIBILITY = 0.5;
/** Below the hip joints. */
const MIN_SKIRT_CM = 20;
const MAX_HEM_SAG = 0.3;
const SEAM_FRACTIONS = evenSteps(0, 1, 13);

/** Tests whether a sleeve lies in front of the body at a point. */
function createSleeveTest({ pose, regions, cm }: Upright, sleeves: Pair<Sleeve> | null): PointTest {
  if (!sleeves) return () => false;
  const paths = SIDES.filter(side => pose.elbow[side].visibility > MIN_ELBOW_VISIBILITY).map(side =>
    evenSteps(0, sleeves[side].length, 7).map(length => pointAlong(armOf(pose, side), length)),
  );
  const mask = strokes(regions, paths, SLEEVE_RADIUS_CM * cm);
  return (x, y) => valueAt(mask, x, y) > 0;
}

/** The x of one side seam for each y between `top` and `bottom`. */
function measureSideSeam(
  { pose, regions, cm, isCloth }: Upright,
  isOnArm: PointTest,
  side: Side,
  [top, bottom]: [number, number],
): Curve {
  const centre = regions.width / 2;
  const toX = (offset: number) => centre + OUTWARD[side] * offset;
  const usualHalfWidth = 0.47 * spanOf(pose.shoulder);

  const measureHalfWidth = (y: number) => {
    const isBackground = (offset: number) => valueAt(regions, toX(offset), y) === Region.background;
    const silhouette = findFirst(6 * cm, centre, isBackground) ?? centre;
    const isUncovered = (offset: number) => isCloth(toX(offset), y) && !isOnArm(toX(offset), y);
    // Narrow cloth just beyond an arm is the border of its sleeve.
    const isBody = (offset: number) =>
      [0, 2, 4].every(insetCm => isUncovered(offset - insetCm * cm));
    const edge = findFirst(silhouette, 6 * cm, isBody);
    if (edge === null) return null;
    return silhouette - edge < cm || edge > 0.7 * usualHalfWidth ? edge : null;
  };
  const measured = fitEdge([top, bottom - 2 * cm], 1.5 * cm, measureHalfWidth, usualHalfWidth);
  const halfWidth = fillConcavities(measured, range(pose.hip[side].y - 10 * cm, bottom, cm));
  return y => toX(halfWidth(y));
}

/** The length of cloth that a waistband hides below `hem`. */
function estimateTuckedLength({ pose, regions, cm }: Upright, hem: Curve, armpitY: number): number {
  const centre = regions.width / 2;
  if (valueAt(regions, centre, hem(centre) + 2 * cm) !== Region.lower) return 0;
  const hidden = middleOf(pose.hip).y - TUCKED_HEM_CM * cm - hem(centre);
  return clamp(hidden, 0, MAX_TUCK_EXTENSION * (hem(centre) - armpitY));
}

/** Pins each side seam from the armpit to the hem. A tucked top is stretched, mostly near its hem. */
function pinSideSeams(upright: Upright, isOnArm: PointTest, armpitY: number, hem: Curve) {
  const { pose, cm } = upright;
  const observed = pairOf(side => {
    const seam = measureSideSeam(upright, isOnArm, side, [armpitY, hem(pose.shoulder[side].x)]);
    const hemY = hem(seam(Infinity));
    const hasSkirt = hemY > pose.hip[side].y + MIN_SKIRT_CM * cm;
    const cornerY = hasSkirt ? findHemCornerY(seam, side, armpitY, hemY) : hemY;
    const length = Math.max(cornerY - armpitY, 6 * cm);
    return SEAM_FRACTIONS.map(fraction => armpitY + fraction * length).map(y => ({
      x: seam(y),
      y,
    }));
  });
  const tuckedLength = estimateTuckedLength(upright, hem, armpitY);
  const flat = averageSides(observed).map(({ x, y }, i) => ({
    x,
    y: y + tuckedLength * SEAM_FRACTIONS[i] ** 2,
  }));
  return pinSides(observed, flat);
}

/** Where a shoulder seam meets the neck. A collar rises above the line that the seam's outer half sets. */
function findCollarBase(shoulder: Edge): Point {
  const [top, middle] = [shoulder[0].from, shoulder[Math.floor(shoulder.length / 2)].from];
  return { x: top.x, y: Math.max(top.y, middle.y - 0.6 * Math.abs(middle.x - top.x)) };
}

/** Rebuilds a top, jacket or dress as a front panel and its sleeves. */
export function flattenTorso(upright: Upright): FlatGarment {
  const { pose, regions, cm, isCloth } = upright;
  const sleeves = measureSleeves(upright);
  const isOnArm = createSleeveTest(upright, sleeves);
  const armpitY = middleOf(pose.shoulder).y + ARMHOLE_DEPTH_CM * cm;
  const hem = measureHem(upright, armpitY, isOnArm);
  const seams = pinSideSeams(upright, isOnArm, armpitY, hem);

  const armpits = pairOf(side => seams[side][0].to);
  const yoke = traceYoke(upright, armpits, hem(regions.width / 2), sleeves !== null);
  const neckline = pinSides(yoke.neckline);
  const shoulders = pinSides(yoke.shoulder);
  const armholes = pinSides(yoke.armhole);
  const { offset, hasPrint } = measureFrontOffset(upright, armpits, neckline.left[0].to);
  const hasLongSleeves = sleeves !== null && sleeves.left.length > LONG_SLEEVE_CM * cm;
  const front: Panel = {
    part: Part.body,
    outline: closeOutline([
      neckline,
      shoulders,
      ...extendFarSide(armholes, seams, hasPrint ? offset : 0),
      pinCrossEdge(seams, hem, MAX_HEM_SAG),
    ]),
    interiorPins: pinCentreFront(seams, offset).filter(
      ({ from }) => from.y > neckline.left[0].from.y + 4 * cm,
    ),
    isVisible: (x, y) => isCloth(x, y) && !(hasLongSleeves && y > armpitY && isOnArm(x, y)),
  };
  const flatSleeves = sleeves && flattenSleeves(upright, sleeves, armholes, seams.right);
  return {
    panels: flatSleeves ? [front, flatSleeves.left.panel, flatSleeves.right.panel] : [front],
    shape: {
      kind: 'torso',
      hangsFrom: yoke.hangsFrom,
      neck: pairOf(side => findCollarBase(shoulders[side])),
      neckline: neckline.left[0].from,
      shoulder: pairOf(side => armholes[side][0].from),
      armpit: pairOf(side => seams[side][0].from),
      hem: pairOf(side => getLast(seams[side]).from),
      cuffs: flatSleeves && pairOf(side => flatSleeves[side].cuff),
    },
  };
}
